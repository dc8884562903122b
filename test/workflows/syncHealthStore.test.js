import { createStoredEntries } from '../../dev/sampleData/storedEntries';
import { getDetailKey } from '../../src/storage/storageKeys';
import { syncHealthStore } from '../../src/workflows/syncHealthStore';
import { createFakeHealthStore } from '../fakes/fakeHealthStore';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { buildPayload } from '../support/builders';
import { launchSessionHarness } from '../support/sessionHarness';

const createFixture = async (sessionCount) => {
  const payloads = Array.from({ length: sessionCount }, () => buildPayload());
  const sessionIds = payloads.map((payload) => payload.session.id);
  const keyValueStore = createFakeKeyValueStore(createStoredEntries(payloads));
  const app = await launchSessionHarness({ keyValueStore });
  const healthStore = createFakeHealthStore();
  const runSync = (shouldStop = () => false) =>
    syncHealthStore({ ...app, healthStore }, sessionIds, shouldStop);
  const listSyncedIds = () =>
    app.state.sessions.filter((session) => session.healthSynced).map((session) => session.id);
  return { app, healthStore, sessionIds, runSync, listSyncedIds };
};

describe('syncHealthStore', () => {
  it('writes no session that was synced since it was listed', async () => {
    const { app, healthStore, sessionIds, runSync, listSyncedIds } = await createFixture(2);
    await app.markHealthSynced([sessionIds[0]]);

    await runSync();

    expect(healthStore.workouts).toMatchObject([{ sessionId: sessionIds[1] }]);
    expect(listSyncedIds()).toEqual(sessionIds);
  });

  it('skips the sessions that are deleted during a write, without a failure', async () => {
    const { app, healthStore, runSync } = await createFixture(3);
    const writeWorkout = jest
      .spyOn(healthStore, 'writeWorkout')
      .mockImplementation(() => app.deleteAllSessions());

    expect(await runSync()).toEqual({ writeStatus: 'granted', failedIds: [] });

    expect(writeWorkout).toHaveBeenCalledTimes(1);
    expect(app.state.sessions).toEqual([]);
  });

  it('leaves a session for a retry when the read of its detail record fails', async () => {
    const { app, healthStore, sessionIds, runSync } = await createFixture(2);
    app.keyValueStore.failWhen(({ keys }) => keys[0] === getDetailKey(sessionIds[0]));

    expect(await runSync()).toEqual({ writeStatus: 'granted', failedIds: [sessionIds[0]] });

    expect(healthStore.workouts).toMatchObject([{ sessionId: sessionIds[1] }]);
  });

  it('writes a session that has no detail record without heart rate', async () => {
    const { app, healthStore, sessionIds, runSync } = await createFixture(1);
    app.keyValueStore.entries.delete(getDetailKey(sessionIds[0]));

    await runSync();

    expect(healthStore.workouts).toMatchObject([{ sessionId: sessionIds[0], hrSamples: [] }]);
  });

  it('counts a session as failed when it cannot be marked', async () => {
    const { app, sessionIds, runSync } = await createFixture(1);
    app.keyValueStore.failWrites();

    expect((await runSync()).failedIds).toEqual(sessionIds);
  });

  it('marks 45 sessions in batches of 20, 20 and 5', async () => {
    const { app, runSync } = await createFixture(45);
    const markHealthSynced = jest.spyOn(app, 'markHealthSynced');

    await runSync();

    expect(markHealthSynced.mock.calls.map(([ids]) => ids.length)).toEqual([20, 20, 5]);
  });

  it('stops at the first failure after the permission is revoked', async () => {
    const { healthStore, runSync } = await createFixture(3);
    jest.spyOn(healthStore, 'writeWorkout').mockImplementationOnce(async () => {
      healthStore.permission = 'denied';
    });

    expect((await runSync()).writeStatus).toBe('denied');

    expect(healthStore.writeWorkout).toHaveBeenCalledTimes(2);
  });

  it('marks what it has written when it is stopped', async () => {
    const { healthStore, sessionIds, runSync, listSyncedIds } = await createFixture(2);

    await runSync(() => healthStore.writeCount === 1);

    expect(listSyncedIds()).toEqual([sessionIds[0]]);
  });
});
