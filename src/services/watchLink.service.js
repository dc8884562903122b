import { watchLinkModule } from '../../modules/watch-link';
import { MAX_PAYLOAD_BYTES } from '../domain/payload';

const subscribeToEvent = (nativeModule, eventName, listener) => {
  const subscription = nativeModule.addListener(eventName, listener);
  return () => subscription.remove();
};

/** A payload whose delivery fails stays in the inbox and does not block the others. */
const deliverPayload = async (nativeModule, subscriber, sessionId) => {
  try {
    const json = await nativeModule.readPayload(sessionId, MAX_PAYLOAD_BYTES);
    if (subscriber.isActive) await subscriber.listener(json ?? null, sessionId);
  } catch (error) {
    console.warn(`Delivery of the payload with sessionId ${sessionId} failed`, error);
  }
};

const deliverInbox = async (nativeModule, subscriber) => {
  for (const sessionId of await nativeModule.listInboxSessionIds()) {
    if (!subscriber.isActive) return;
    await deliverPayload(nativeModule, subscriber, sessionId);
  }
};

const subscribeToSettings = (nativeModule, listener) => {
  let isStoredReportNeeded = true;
  const unsubscribe = subscribeToEvent(nativeModule, 'settingsReceived', (report) => {
    isStoredReportNeeded = false;
    listener({ pronationFeedback: report.pronationFeedback });
  });

  nativeModule
    .getWatchSettings()
    .then((report) => {
      if (report && isStoredReportNeeded) listener({ pronationFeedback: report.pronationFeedback });
    })
    .catch((error) => console.warn('Reading the watch settings failed', error));

  return () => {
    isStoredReportNeeded = false;
    unsubscribe();
  };
};

/** The `WatchLink` service of docs/watch-link.md, over the native module. */
export const createWatchLink = (nativeModule = watchLinkModule) => {
  // One chain for all subscribers: a resubscription must not repeat an import in progress.
  let deliveryChain = Promise.resolve();

  const subscribeToPayloads = (listener) => {
    const subscriber = { listener, isActive: true };
    const scheduleDelivery = () => {
      deliveryChain = deliveryChain
        .then(() => deliverInbox(nativeModule, subscriber))
        .catch((error) => console.warn('Listing the watch inbox failed', error));
    };

    const unsubscribe = subscribeToEvent(nativeModule, 'payloadReceived', scheduleDelivery);
    scheduleDelivery();
    return () => {
      subscriber.isActive = false;
      unsubscribe();
    };
  };

  return {
    onPayload: subscribeToPayloads,
    ack: (sessionId) => nativeModule.acknowledgePayload(sessionId),
    rejectPayload: (sessionId) => nativeModule.rejectPayload(sessionId),
    clearRejectedPayloads: () => nativeModule.clearRejectedPayloads(),
    getPairingStatus: () => nativeModule.getPairingStatus(),
    isReachable: () => nativeModule.isReachable(),
    onStatusChange: (listener) => subscribeToEvent(nativeModule, 'statusChanged', () => listener()),
    sendSettings: ({ handedness }) => nativeModule.sendSettings(handedness),
    onSettings: (listener) => subscribeToSettings(nativeModule, listener),
  };
};
