import { getDetailKey, getSummaryKey } from '../../../src/storage/storageKeys';
import { TOMBSTONE } from '../../../src/storage/summaryRecords';
import { RESEND_DELAY_MS } from '../../../watch/core/core.constants';
import { flushPromises } from '../../support/sessionHarness';
import { createPhoneHost } from './phoneHost';
import { createWatchHost } from './watchHost';

const NOTE = 'Edited on the phone';

/** Removes and returns one message, or returns it and leaves it in transit as a duplicate. */
const takeMessage = (messages, { index, isDuplicated }) => {
  if (messages.length === 0) return null;
  const wrappedIndex = index % messages.length;
  return isDuplicated ? messages[wrappedIndex] : messages.splice(wrappedIndex, 1)[0];
};

/** A watch and a phone joined by a link that loses, repeats and reorders messages. */
export const createSyncSystem = () => {
  const payloadsInTransit = [];
  const receiptsInTransit = [];
  const record = {
    droppedUnstoredIds: [],
    requestedDeletionIds: new Set(),
    confirmedDeletionIds: new Set(),
    confirmedNoteIds: new Set(),
  };

  const phone = createPhoneHost({ onSendReceipt: (receipt) => receiptsInTransit.push(receipt) });

  const isStoredOrDeleted = (sessionId) => {
    const summary = phone.disk.entries.get(getSummaryKey(sessionId));
    if (summary === TOMBSTONE) return record.requestedDeletionIds.has(sessionId);
    return summary !== undefined && phone.disk.entries.has(getDetailKey(sessionId));
  };

  const watch = createWatchHost({
    startEpochMs: Date.UTC(2027, 0, 10),
    onSendPayload: (json, sessionId) => payloadsInTransit.push({ json, sessionId }),
    onDeletePayload: (sessionId) => {
      if (!isStoredOrDeleted(sessionId)) record.droppedUnstoredIds.push(sessionId);
    },
  });

  const pickListedId = (index) => {
    const sessionIds = phone.getApp().listSessionIds();
    return sessionIds[index % sessionIds.length];
  };

  /** Does not wait, so that later steps overlap the action. A rejected action confirms nothing. */
  const recordOnSuccess = async (action, confirmedIds, sessionIds) => {
    const [{ status }] = await Promise.allSettled([action]);
    if (status === 'fulfilled') sessionIds.forEach((sessionId) => confirmedIds.add(sessionId));
  };

  const steps = {
    playSwings: ({ sides }) => watch.playSwings(sides),
    playSession: ({ sides }) => {
      watch.playSwings(sides);
      watch.endSession();
    },
    pauseSession: () => watch.dispatch({ type: 'pausePressed' }),
    advanceTime: ({ index }) => watch.advanceTime(index * 60000),
    setLink: ({ isEnabled }) => watch.setLinkAvailable(isEnabled),
    deliverPayload: (step) => {
      const message = takeMessage(payloadsInTransit, step);
      if (message) phone.receivePayload(message);
    },
    deliverReceipt: (step) => {
      const message = takeMessage(receiptsInTransit, step);
      if (message) watch.receiveReceipt(message);
    },
    losePayload: ({ index }) => takeMessage(payloadsInTransit, { index }),
    loseReceipt: ({ index }) => takeMessage(receiptsInTransit, { index }),
    restartWatch: () => watch.launch(),
    restartPhone: () => phone.launch(),
    crashWatchAtWrite: ({ index }) => Object.assign(watch.faults, { writesUntilCrash: index }),
    crashPhoneAtWrite: ({ index }) => Object.assign(phone.faults, { stepsUntilCrash: index }),
    failPhoneRead: ({ index }) => Object.assign(phone.faults, { readsUntilFailure: index % 3 }),
    fillWatchDisk: ({ isEnabled }) => Object.assign(watch.faults, { isDiskFull: isEnabled }),
    fillPhoneDisk: ({ isEnabled }) => Object.assign(phone.faults, { isDiskFull: isEnabled }),
    editNote: ({ index }) => {
      const id = pickListedId(index);
      if (id) recordOnSuccess(phone.getApp().updateNote(id, NOTE), record.confirmedNoteIds, [id]);
    },
    deleteSession: ({ index }) => {
      const id = pickListedId(index);
      if (!id) return;
      record.requestedDeletionIds.add(id);
      recordOnSuccess(phone.getApp().deleteSession(id), record.confirmedDeletionIds, [id]);
    },
    deleteAllSessions: () => {
      const app = phone.getApp();
      // The request also covers sessions that are stored and not listed, or being imported.
      for (const id of watch.startedIds) {
        const isOnPhone = phone.inbox.has(id) || phone.disk.entries.has(getSummaryKey(id));
        if (isOnPhone) record.requestedDeletionIds.add(id);
      }
      recordOnSuccess(app.deleteAllSessions(), record.confirmedDeletionIds, app.listSessionIds());
    },
  };

  /** Ends every fault and the session in progress, then delivers everything. Nothing restarts. */
  const recover = async () => {
    Object.assign(watch.faults, { isDiskFull: false, writesUntilCrash: Infinity });
    Object.assign(phone.faults, {
      isDiskFull: false,
      stepsUntilCrash: Infinity,
      readsUntilFailure: Infinity,
    });
    await flushPromises();
    await phone.getApp().reload();
    watch.setLinkAvailable(true);
    watch.endSession();
    watch.advanceTime(RESEND_DELAY_MS);
    payloadsInTransit.splice(0).forEach(phone.receivePayload);
    await flushPromises();
    receiptsInTransit.splice(0).forEach(watch.receiveReceipt);
  };

  return { watch, phone, record, recover, runStep: (step) => steps[step.type](step) };
};
