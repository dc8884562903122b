import { createFakeWatchLink } from '../../dev/standIns/fakeWatchLink';
import { getDetailKey, getSummaryKey } from '../../src/storage/storageKeys';
import { buildPayload } from '../support/builders';
import { flushPromises, launchSessionHarness } from '../support/sessionHarness';

const payload = buildPayload();
const { id } = payload.session;

const listWrittenKeys = ({ calls }) =>
  calls.filter(({ operation }) => operation === 'setItem').flatMap(({ keys }) => keys);

describe('importing a valid payload', () => {
  it('writes the detail, then the summary, then the acknowledgement', async () => {
    const app = await launchSessionHarness();
    let keysAtReceipt;
    app.watchLink.watchSide.onReceipt(() => (keysAtReceipt = listWrittenKeys(app.keyValueStore)));
    await app.sendPayload(payload);

    expect(keysAtReceipt).toEqual([getDetailKey(id), getSummaryKey(id)]);
    expect(app.state.sessions).toEqual([payload.session]);
  });

  it('acknowledges a duplicate and keeps the edited note', async () => {
    const app = await launchSessionHarness();
    await app.sendPayload(payload);
    await app.updateNote(id, 'Doubles');
    await app.sendPayload(payload);

    expect(app.state.sessions).toEqual([{ ...payload.session, note: 'Doubles' }]);
    expect(app.watchLink.receipts.map(({ receipt }) => receipt)).toEqual(['stored', 'stored']);
  });

  it('writes once when the link delivers two copies without waiting', async () => {
    const listeners = [];
    const onPayload = (listener) => listeners.push(listener);
    const app = await launchSessionHarness({ watchLink: { ...createFakeWatchLink(), onPayload } });
    await Promise.all([1, 2].map(() => listeners[0](JSON.stringify(payload), id)));

    expect(listWrittenKeys(app.keyValueStore)).toEqual([getDetailKey(id), getSummaryKey(id)]);
  });

  it('touches only the keys of the new session', async () => {
    const app = await launchSessionHarness();
    await app.sendPayload(buildPayload());
    app.keyValueStore.calls.length = 0;
    await app.sendPayload(payload);

    expect(app.keyValueStore.calls.map(({ keys }) => keys)).toEqual([
      [getSummaryKey(id)],
      [getDetailKey(id)],
      [getSummaryKey(id)],
    ]);
  });

  it('lists the session and logs the cause when the acknowledgement fails', async () => {
    const ack = () => Promise.reject(new Error('Unreachable'));
    const app = await launchSessionHarness({ watchLink: { ...createFakeWatchLink(), ack } });
    await app.sendPayload(payload);

    expect(app.listSessionIds()).toEqual([id]);
    expect(app.loggedMessages).toEqual([`Sending the receipt for session ${id} failed`]);
  });

  it('replaces a damaged summary with the copy from the watch', async () => {
    const app = await launchSessionHarness();
    app.keyValueStore.entries.set(getSummaryKey(id), '{"id":');
    await app.reload();
    await app.sendPayload(payload);

    expect(app.state).toMatchObject({ sessions: [payload.session], unreadableIds: [] });
  });
});

describe('importing while storage fails', () => {
  it.each([
    ['detail', getDetailKey(id)],
    ['summary', getSummaryKey(id)],
  ])('sends no receipt after a failed %s write', async (_, failingKey) => {
    const app = await launchSessionHarness();
    app.keyValueStore.failWhen(
      ({ operation, keys }) => operation === 'setItem' && keys[0] === failingKey,
    );
    await app.sendPayload(payload);

    expect(app.watchLink.receipts).toEqual([]);
    expect(app.state).toMatchObject({ sessions: [], unsavedIds: [id], hasImportFailed: false });
  });

  it('stores and acknowledges the payload on a later reload', async () => {
    const app = await launchSessionHarness();
    app.keyValueStore.failWrites();
    await app.sendPayload(payload);
    app.keyValueStore.clearFailures();
    await app.reload();
    await flushPromises();

    expect(app.watchLink.receipts).toEqual([{ sessionId: id, receipt: 'stored' }]);
    expect(app.state).toMatchObject({ sessions: [payload.session], unsavedIds: [] });
  });

  it('writes nothing when it cannot read whether the session is stored', async () => {
    const app = await launchSessionHarness();
    app.keyValueStore.failReads();
    await app.sendPayload(payload);

    expect(listWrittenKeys(app.keyValueStore)).toEqual([]);
    expect(app.watchLink.receipts).toEqual([]);
  });
});

describe('importing an invalid payload', () => {
  const invalidPayload = { ...payload, version: 7 };

  it('rejects it and logs the cause', async () => {
    const app = await launchSessionHarness();
    await app.sendPayload(invalidPayload);

    expect(app.watchLink.receipts).toEqual([{ sessionId: id, receipt: 'rejected' }]);
    expect(app.loggedMessages).toEqual([
      `The payload of session ${id} was rejected: payload.version must be 1, got 7`,
    ]);
  });

  it('does not block the next payload', async () => {
    const next = buildPayload();
    const watchLink = createFakeWatchLink({ payloads: [invalidPayload, next] });
    const app = await launchSessionHarness({ watchLink });

    expect(app.state).toMatchObject({ sessions: [next.session], hasImportFailed: true });
  });

  it('still reports the failure after a restart', async () => {
    const app = await launchSessionHarness();
    await app.sendPayload(invalidPayload);
    const restarted = await launchSessionHarness({ keyValueStore: app.keyValueStore });

    expect(restarted.state.hasImportFailed).toBe(true);
  });

  it('does not report a dismissed failure after a restart', async () => {
    const app = await launchSessionHarness();
    await app.sendPayload(invalidPayload);
    await app.dismissImportFailure();
    const restarted = await launchSessionHarness({ keyValueStore: app.keyValueStore });

    expect([app.state.hasImportFailed, restarted.state.hasImportFailed]).toEqual([false, false]);
  });
});
