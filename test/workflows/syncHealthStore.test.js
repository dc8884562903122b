import { syncHealthStore } from '../../src/workflows/syncHealthStore';
import { createFakeHealthStore } from '../fakes/fakeHealthStore';
import { buildSession } from '../support/builders';

const createFixture = () => {
  const healthStore = createFakeHealthStore();
  const dependencies = {
    healthStore,
    logger: { logError: jest.fn() },
    loadDetail: jest.fn(async () => ({ swings: [], hr: [] })),
    markHealthSynced: jest.fn(async () => {}),
  };
  const attemptedIds = new Set();
  const controller = new AbortController();
  const runSync = (sessions) =>
    syncHealthStore(dependencies, { sessions, attemptedIds, signal: controller.signal });
  return { ...dependencies, controller, runSync };
};

describe('syncHealthStore', () => {
  it('writes and marks only the sessions that are not synced', async () => {
    const { healthStore, markHealthSynced, runSync } = createFixture();
    const newSession = buildSession();

    await runSync([buildSession({ healthSynced: true }), newSession]);

    expect(healthStore.workouts).toMatchObject([{ sessionId: newSession.id }]);
    expect(markHealthSynced.mock.calls).toEqual([[newSession.id]]);
  });

  it('continues after a session whose detail is unreadable', async () => {
    const { healthStore, loadDetail, runSync } = createFixture();
    const sessions = [buildSession(), buildSession()];
    loadDetail.mockRejectedValueOnce(new Error('Unreadable detail'));

    const result = await runSync(sessions);

    expect(result).toEqual({ writeStatus: 'granted', failedIds: [sessions[0].id] });
    expect(healthStore.workouts).toMatchObject([{ sessionId: sessions[1].id }]);
  });

  it('does not repeat an attempt that failed', async () => {
    const { healthStore, runSync } = createFixture();
    const sessions = [buildSession()];
    healthStore.isFailing = true;

    await runSync(sessions);
    await runSync(sessions);

    expect(healthStore.writeCount).toBe(1);
  });

  it('stops at the first failure after the permission is revoked', async () => {
    const { healthStore, markHealthSynced, runSync } = createFixture();
    markHealthSynced.mockImplementation(async () => {
      healthStore.permission = 'denied';
    });

    const { writeStatus } = await runSync([buildSession(), buildSession(), buildSession()]);

    expect(writeStatus).toBe('denied');
    expect(healthStore.writeCount).toBe(2);
  });

  it('finishes the current session and stops when aborted', async () => {
    const { loadDetail, markHealthSynced, controller, runSync } = createFixture();
    loadDetail.mockImplementation(async () => {
      controller.abort();
      return { hr: [] };
    });

    await runSync([buildSession(), buildSession()]);

    expect(markHealthSynced).toHaveBeenCalledTimes(1);
  });
});
