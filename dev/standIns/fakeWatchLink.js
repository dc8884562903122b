const createEmitter = () => {
  const listeners = new Set();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
};

/** Keeps the latest value and gives it to each new listener, as the platforms do for settings. */
const createLatestValueEmitter = () => {
  const emitter = createEmitter();
  let latestValue = null;
  return {
    subscribe: (listener) => {
      if (latestValue) listener(latestValue);
      return emitter.subscribe(listener);
    },
    emit: (value) => {
      latestValue = value;
      emitter.emit(value);
    },
  };
};

/**
 * The `WatchLink` of docs/watch-link.md in memory, with the watch's end as `watchSide`.
 * `payloads` are objects that already wait in the inbox; a repeated one is delivered again.
 * While the watch is unreachable, messages in both directions wait, as in a queued transfer.
 * For tests: `receipts` lists what the phone answered, `rejectedSessionIds` the rejected payloads
 * that it still keeps, and `waitUntilIdle` awaits the deliveries.
 */
export const createFakeWatchLink = ({
  payloads = [],
  pairingStatus = 'paired',
  isReachable = pairingStatus === 'paired',
} = {}) => {
  const status = { pairingStatus, isReachable };
  const inbox = payloads.map((payload) => ({
    json: JSON.stringify(payload),
    sessionId: payload.session.id,
  }));
  const receipts = [];
  const rejectedSessionIds = new Set();
  const queuedMessages = [];
  const arrivalEmitter = createEmitter();
  const receiptEmitter = createEmitter();
  const statusEmitter = createEmitter();
  const phoneSettingsEmitter = createLatestValueEmitter();
  const watchSettingsEmitter = createLatestValueEmitter();
  let deliveryChain = Promise.resolve();

  const transmit = (deliverMessage) => {
    if (status.isReachable) deliverMessage();
    else queuedMessages.push(deliverMessage);
  };

  const subscribeToPayloads = (listener) => {
    let isActive = true;
    const deliverInbox = async () => {
      for (const item of [...inbox]) {
        if (isActive && inbox.includes(item)) await listener(item.json, item.sessionId);
      }
    };
    const scheduleDelivery = () => {
      deliveryChain = deliveryChain.then(deliverInbox);
    };

    const unsubscribe = arrivalEmitter.subscribe(scheduleDelivery);
    scheduleDelivery();
    return () => {
      isActive = false;
      unsubscribe();
    };
  };

  const sendReceipt = async (sessionId, receipt) => {
    const index = inbox.findIndex((item) => item.sessionId === sessionId);
    if (index !== -1) inbox.splice(index, 1);
    receipts.push({ sessionId, receipt });
    transmit(() => receiptEmitter.emit({ sessionId, receipt }));
  };

  const updateStatus = (changes) => {
    Object.assign(status, changes);
    statusEmitter.emit();
    if (status.isReachable) queuedMessages.splice(0).forEach((deliverMessage) => deliverMessage());
  };

  return {
    onPayload: subscribeToPayloads,
    ack: (sessionId) => sendReceipt(sessionId, 'stored'),
    rejectPayload: (sessionId) => {
      rejectedSessionIds.add(sessionId);
      return sendReceipt(sessionId, 'rejected');
    },
    clearRejectedPayloads: async () => rejectedSessionIds.clear(),
    getPairingStatus: async () => status.pairingStatus,
    isReachable: async () => status.isReachable,
    onStatusChange: statusEmitter.subscribe,
    sendSettings: async ({ handedness }) =>
      transmit(() => phoneSettingsEmitter.emit({ handedness })),
    onSettings: watchSettingsEmitter.subscribe,

    receipts,
    rejectedSessionIds,
    waitUntilIdle: () => deliveryChain,
    watchSide: {
      sendPayload: (json, sessionId) =>
        transmit(() => {
          inbox.push({ json, sessionId });
          arrivalEmitter.emit();
        }),
      onReceipt: receiptEmitter.subscribe,
      sendSettings: ({ pronationFeedback }) =>
        transmit(() => watchSettingsEmitter.emit({ pronationFeedback })),
      onSettings: phoneSettingsEmitter.subscribe,
      setReachable: (value) => updateStatus({ isReachable: value }),
      setPairingStatus: (value) => updateStatus({ pairingStatus: value }),
    },
  };
};
