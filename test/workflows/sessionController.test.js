import { createStoredEntries } from '../../dev/sampleData/storedEntries';
import { DETAIL_KEY_PREFIX, getDetailKey, getSummaryKey } from '../../src/storage/storageKeys';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { buildPayload } from '../support/builders';
import { launchSessionHarness } from '../support/sessionHarness';

// 11:00 at UTC+5 is 06:00 UTC: the earlier session, although its text sorts later.
const older = buildPayload({ startedAt: '2027-01-10T11:00:00+05:00' });
const newer = buildPayload({ startedAt: '2027-01-10T09:00:00Z' });
const olderId = older.session.id;
const newerId = newer.session.id;

const launchWithSessions = (prepareStore = () => {}) => {
  const keyValueStore = createFakeKeyValueStore(createStoredEntries([older, newer]));
  prepareStore(keyValueStore);
  return launchSessionHarness({ keyValueStore });
};

const restart = ({ keyValueStore }) => launchSessionHarness({ keyValueStore });

describe('loading sessions', () => {
  it('lists them newest first', async () => {
    expect((await launchWithSessions()).listSessionIds()).toEqual([newerId, olderId]);
  });

  it('reads no detail key', async () => {
    const { keyValueStore } = await launchWithSessions();
    const keys = keyValueStore.calls.flatMap((call) => call.keys);
    expect(keys.filter((key) => key.startsWith(DETAIL_KEY_PREFIX))).toEqual([]);
  });

  it.each([
    ['is damaged', (store) => store.entries.set(getSummaryKey(olderId), '{"id":5}')],
    [
      'fails to read',
      (store) => store.failWhen(({ keys }) => keys.includes(getSummaryKey(olderId))),
    ],
  ])('lists the others when one summary %s', async (_, prepareStore) => {
    const { state, keyValueStore } = await launchWithSessions(prepareStore);

    expect(state).toMatchObject({ sessions: [newer.session], unreadableIds: [olderId] });
    expect(keyValueStore.entries.size).toBe(4);
  });

  it('reports an error and changes nothing when storage cannot be read', async () => {
    const { state, keyValueStore } = await launchWithSessions((store) => store.failReads());

    expect(state).toMatchObject({ status: 'error', sessions: [] });
    expect(Object.fromEntries(keyValueStore.entries)).toEqual(createStoredEntries([older, newer]));
  });

  it('lists them on a retry after a failed read', async () => {
    const app = await launchWithSessions((store) => store.failReads());
    app.keyValueStore.clearFailures();
    await app.reload();

    expect(app.state).toMatchObject({ status: 'ready', sessions: [newer.session, older.session] });
  });

  it('keeps the identity of a summary that did not change', async () => {
    const app = await launchWithSessions();
    const [summary] = app.state.sessions;
    await app.updateNote(olderId, 'Doubles');
    await app.reload();

    expect(app.state.sessions[0]).toBe(summary);
  });

  it('rejects the detail of a session whose record is missing', async () => {
    const app = await launchWithSessions((store) => store.entries.delete(getDetailKey(olderId)));
    await expect(app.loadDetail(olderId)).rejects.toThrow('has no detail record');
  });
});

describe('receiving a stored session again', () => {
  it('repairs its damaged detail record before the watch drops its copy', async () => {
    const app = await launchWithSessions((store) => store.entries.set(getDetailKey(olderId), '{'));
    await app.sendPayload(older);

    expect((await app.loadDetail(olderId)).swings).toHaveLength(15);
  });
});

describe('changing a session', () => {
  it('keeps both of two simultaneous changes', async () => {
    const app = await launchWithSessions();
    await Promise.all([app.updateNote(newerId, 'Doubles'), app.markHealthSynced([newerId])]);

    const [summary] = (await restart(app)).state.sessions;
    expect(summary).toMatchObject({ note: 'Doubles', healthSynced: true });
  });

  it('refuses a note that would make the summary invalid', async () => {
    const app = await launchWithSessions();
    await expect(app.updateNote(newerId, 'a'.repeat(201))).rejects.toThrow('at most 200');
  });

  it.each(['failReads', 'failWrites'])('rejects and changes nothing after %s', async (failure) => {
    const app = await launchWithSessions();
    app.keyValueStore[failure]();
    await expect(app.updateNote(newerId, 'Doubles')).rejects.toThrow('Injected');

    app.keyValueStore.clearFailures();
    expect(app.state.sessions[0].note).toBe('');
    expect((await restart(app)).state.sessions[0].note).toBe('');
  });

  it('does not bring back a session that was deleted meanwhile', async () => {
    const app = await launchWithSessions();
    await Promise.all([app.deleteSession(newerId), app.markHealthSynced([newerId])]);

    expect((await restart(app)).listSessionIds()).toEqual([olderId]);
  });
});

describe('deleting sessions', () => {
  it.each([
    ['deleteSession', [olderId]],
    ['deleteAllSessions', []],
  ])('acknowledges and ignores a redelivery after %s', async (action, expectedIds) => {
    const app = await launchWithSessions();
    await app[action](newerId);
    const restarted = await restart(app);
    await restarted.sendPayload(newer);

    expect(restarted.listSessionIds()).toEqual(expectedIds);
    expect(restarted.watchLink.receipts).toEqual([{ sessionId: newerId, receipt: 'stored' }]);
  });

  it('leaves only tombstones after deleting all', async () => {
    const app = await launchWithSessions((store) => store.entries.set(getSummaryKey(olderId), '{'));
    await app.deleteAllSessions();

    expect([...app.keyValueStore.entries.values()]).toEqual(Array(2).fill('{"isDeleted":true}'));
    expect(app.state).toMatchObject({ sessions: [], unreadableIds: [] });
  });

  it('removes the rejected payloads when deleting all', async () => {
    const app = await launchSessionHarness();
    await app.sendJson('{', newerId);
    expect([...app.watchLink.rejectedSessionIds]).toEqual([newerId]);

    await app.deleteAllSessions();

    expect([...app.watchLink.rejectedSessionIds]).toEqual([]);
  });

  it('deletes the sessions and reports a failure to remove the rejected payloads', async () => {
    const app = await launchWithSessions();
    app.watchLink.clearRejectedPayloads = () => Promise.reject(new Error('I/O error'));
    await expect(app.deleteAllSessions()).rejects.toThrow('I/O error');

    expect(app.listSessionIds()).toEqual([]);
  });

  it('keeps the session whole when the tombstone cannot be written', async () => {
    const app = await launchWithSessions((store) => store.failWrites());
    await expect(app.deleteSession(newerId)).rejects.toThrow('Injected');

    expect(app.listSessionIds()).toEqual([newerId, olderId]);
    expect((await app.loadDetail(newerId)).swings).toHaveLength(15);
  });

  it('removes at the next launch a detail record that the deletion left', async () => {
    const app = await launchWithSessions();
    app.keyValueStore.failWhen(({ operation }) => operation === 'multiRemove');
    await app.deleteSession(newerId);
    app.keyValueStore.clearFailures();
    await restart(app);

    expect(app.keyValueStore.entries.has(getDetailKey(newerId))).toBe(false);
  });

  it('lists what is left when deleting all fails partway', async () => {
    const app = await launchWithSessions();
    app.keyValueStore.failWhen(
      ({ operation, keys }) => operation === 'multiSet' && keys[0] === getSummaryKey(newerId),
    );
    await expect(app.deleteAllSessions()).rejects.toThrow('Injected');

    expect(app.listSessionIds()).toEqual([newerId]);
  });
});
