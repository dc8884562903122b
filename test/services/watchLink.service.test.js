import { MAX_PAYLOAD_BYTES } from '../../src/domain/payload';
import { createWatchLink } from '../../src/services/watchLink.service';

jest.mock('expo', () => ({ requireNativeModule: () => null }));

const flushPromises = () => new Promise(setImmediate);

const createDeferred = () => {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
};

const createFakeNativeModule = (payloadsBySessionId) => {
  const inbox = new Map(Object.entries(payloadsBySessionId));
  const subscriptions = new Set();
  const emit = (eventName, body = {}) =>
    subscriptions.forEach((entry) => entry.eventName === eventName && entry.listener(body));

  return {
    emit,
    receivePayload: (sessionId, json) => {
      inbox.set(sessionId, json);
      emit('payloadReceived');
    },
    addListener: (eventName, listener) => {
      const entry = { eventName, listener };
      subscriptions.add(entry);
      return { remove: () => subscriptions.delete(entry) };
    },
    listInboxSessionIds: jest.fn(async () => [...inbox.keys()]),
    readPayload: jest.fn(async (sessionId) => inbox.get(sessionId)),
    acknowledgePayload: async (sessionId) => inbox.delete(sessionId),
    rejectPayload: jest.fn(async (sessionId) => inbox.delete(sessionId)),
    clearRejectedPayloads: jest.fn(async () => {}),
    getPairingStatus: async () => 'appNotInstalled',
    isReachable: async () => true,
    sendSettings: jest.fn(async () => {}),
    getWatchSettings: jest.fn(async () => null),
  };
};

const setUpWatchLink = (payloadsBySessionId = {}) => {
  const nativeModule = createFakeNativeModule(payloadsBySessionId);
  return { nativeModule, watchLink: createWatchLink(nativeModule), listener: jest.fn() };
};

const listDeliveredIds = (listener) => listener.mock.calls.map(([, sessionId]) => sessionId);

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

describe('onPayload', () => {
  it('delivers the payloads that arrived before the subscription, in inbox order', async () => {
    const { watchLink, listener } = setUpWatchLink({ first: '1', second: '2' });
    watchLink.onPayload(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([
      ['1', 'first'],
      ['2', 'second'],
    ]);
  });

  it('delivers a payload that arrives after the subscription', async () => {
    const { nativeModule, watchLink, listener } = setUpWatchLink();
    watchLink.onPayload(listener);
    await flushPromises();
    nativeModule.receivePayload('first', '1');
    await flushPromises();

    expect(listener.mock.calls).toEqual([['1', 'first']]);
  });

  it('reads the next payload only after the listener has settled', async () => {
    const { nativeModule, watchLink } = setUpWatchLink({ first: '1', second: '2' });
    watchLink.onPayload(() => createDeferred().promise);
    nativeModule.receivePayload('third', '3');
    await flushPromises();

    expect(nativeModule.readPayload).toHaveBeenCalledTimes(1);
  });

  it('passes the size limit to the native read', async () => {
    const { nativeModule, watchLink, listener } = setUpWatchLink({ first: '1' });
    watchLink.onPayload(listener);
    await flushPromises();

    expect(nativeModule.readPayload).toHaveBeenCalledWith('first', MAX_PAYLOAD_BYTES);
  });

  it.each([null, undefined])('delivers null when the native read returns %s', async (json) => {
    const { watchLink, listener } = setUpWatchLink({ first: json });
    watchLink.onPayload(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[null, 'first']]);
  });

  it('continues with the next payload when the listener rejects', async () => {
    const { watchLink, listener } = setUpWatchLink({ first: '1', second: '2' });
    watchLink.onPayload(listener.mockRejectedValueOnce(new Error('Disk full')));
    await flushPromises();

    expect(listDeliveredIds(listener)).toEqual(['first', 'second']);
  });

  it('skips a payload whose read fails, so that an I/O error does not reject it', async () => {
    const { nativeModule, watchLink, listener } = setUpWatchLink({ first: '1', second: '2' });
    nativeModule.readPayload.mockRejectedValueOnce(new Error('I/O error'));
    watchLink.onPayload(listener);
    await flushPromises();

    expect(listDeliveredIds(listener)).toEqual(['second']);
  });

  it('keeps delivering after one listing of the inbox fails', async () => {
    const { nativeModule, watchLink, listener } = setUpWatchLink();
    nativeModule.listInboxSessionIds.mockRejectedValueOnce(new Error('I/O error'));
    watchLink.onPayload(listener);
    nativeModule.receivePayload('first', '1');
    await flushPromises();

    expect(listDeliveredIds(listener)).toEqual(['first']);
  });

  it('delivers an unanswered payload again on the next arrival', async () => {
    const { nativeModule, watchLink, listener } = setUpWatchLink({ first: '1' });
    watchLink.onPayload(listener);
    await flushPromises();
    nativeModule.receivePayload('second', '2');
    await flushPromises();

    expect(listDeliveredIds(listener)).toEqual(['first', 'first', 'second']);
  });

  it('delivers an unanswered payload again to the next subscriber', async () => {
    const { watchLink, listener } = setUpWatchLink({ first: '1' });
    const unsubscribe = watchLink.onPayload(() => {});
    await flushPromises();
    unsubscribe();
    watchLink.onPayload(listener);
    await flushPromises();

    expect(listDeliveredIds(listener)).toEqual(['first']);
  });

  it('does not deliver a payload that the previous subscriber is still importing', async () => {
    const { watchLink, listener } = setUpWatchLink({ first: '1' });
    const storage = createDeferred();
    const unsubscribe = watchLink.onPayload(async (json, sessionId) => {
      await storage.promise;
      await watchLink.ack(sessionId);
    });
    await flushPromises();
    unsubscribe();
    watchLink.onPayload(listener);
    await flushPromises();
    storage.resolve();
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  it('stops between payloads once unsubscribed', async () => {
    const { watchLink, listener } = setUpWatchLink({ first: '1', second: '2' });
    const unsubscribe = watchLink.onPayload(listener.mockImplementation(() => unsubscribe()));
    await flushPromises();

    expect(listDeliveredIds(listener)).toEqual(['first']);
  });
});

describe('rejectPayload', () => {
  it('forwards the session id', async () => {
    const { nativeModule, watchLink } = setUpWatchLink({ first: '1' });
    await watchLink.rejectPayload('first');

    expect(nativeModule.rejectPayload).toHaveBeenCalledWith('first');
  });
});

describe('clearRejectedPayloads', () => {
  it('rejects when the native deletion fails', async () => {
    const { nativeModule, watchLink } = setUpWatchLink();
    nativeModule.clearRejectedPayloads.mockRejectedValue(new Error('I/O error'));

    await expect(watchLink.clearRejectedPayloads()).rejects.toThrow('I/O error');
  });
});

describe('getPairingStatus and isReachable', () => {
  it('resolve with the native values', async () => {
    const { watchLink } = setUpWatchLink();

    expect(await watchLink.getPairingStatus()).toBe('appNotInstalled');
    expect(await watchLink.isReachable()).toBe(true);
  });
});

describe('onStatusChange', () => {
  it('calls the listener without arguments until unsubscribed', () => {
    const { nativeModule, watchLink, listener } = setUpWatchLink();
    const unsubscribe = watchLink.onStatusChange(listener);
    nativeModule.emit('statusChanged');
    unsubscribe();
    nativeModule.emit('statusChanged');

    expect(listener.mock.calls).toEqual([[]]);
  });
});

describe('sendSettings', () => {
  it('sends only the handedness', async () => {
    const { nativeModule, watchLink } = setUpWatchLink();
    await watchLink.sendSettings({ handedness: 'left', birthYear: 1990 });

    expect(nativeModule.sendSettings.mock.calls).toEqual([['left']]);
  });
});

describe('onSettings', () => {
  it('delivers the stored report, then each change', async () => {
    const { nativeModule, watchLink, listener } = setUpWatchLink();
    nativeModule.getWatchSettings.mockResolvedValue({ pronationFeedback: false });
    watchLink.onSettings(listener);
    await flushPromises();
    nativeModule.emit('settingsReceived', { pronationFeedback: true });

    expect(listener.mock.calls.flat()).toEqual([
      { pronationFeedback: false },
      { pronationFeedback: true },
    ]);
  });

  it('delivers nothing before the first report', async () => {
    const { watchLink, listener } = setUpWatchLink();
    watchLink.onSettings(listener);
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  it('drops the stored report when a newer one arrives during the read', async () => {
    const { nativeModule, watchLink, listener } = setUpWatchLink();
    nativeModule.getWatchSettings.mockResolvedValue({ pronationFeedback: false });
    watchLink.onSettings(listener);
    nativeModule.emit('settingsReceived', { pronationFeedback: true });
    await flushPromises();

    expect(listener.mock.calls.flat()).toEqual([{ pronationFeedback: true }]);
  });

  it('drops the stored report once unsubscribed', async () => {
    const { nativeModule, watchLink, listener } = setUpWatchLink();
    nativeModule.getWatchSettings.mockResolvedValue({ pronationFeedback: false });
    watchLink.onSettings(listener)();
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });
});
