import { RESEND_DELAY_MS, RETRY_DELAY_MS } from './core.constants.js';
import { buildPayload } from './payload.js';

/*
 * An outbox item leaves only when the phone acknowledges it. Its status is one of:
 *   saving    the payload file is being written; `unsavedText` holds its content
 *   unsaved   the write failed and is repeated at `dueTimeMs`
 *   queued    the file exists and is sent at `dueTimeMs` if the link is available
 *   rejected  the phone refused it; it is sent again after the next launch
 */

const findItem = (state, sessionId) => state.outbox.find((item) => item.sessionId === sessionId);

const savePayload = (state, item) => {
  item.status = 'saving';
  state.effects.push({ type: 'savePayload', sessionId: item.sessionId, text: item.unsavedText });
};

export const enqueueSession = (state, session) => {
  const unsavedText = JSON.stringify(buildPayload(session));
  const item = { sessionId: session.id, status: 'saving', unsavedText, dueTimeMs: state.nowMs };
  state.outbox.push(item);
  savePayload(state, item);
};

export const enqueueSavedPayload = (state, sessionId) => {
  state.outbox.push({ sessionId, status: 'queued', unsavedText: null, dueTimeMs: state.nowMs });
};

export const processOutbox = (state) => {
  for (const item of state.outbox) {
    if (state.nowMs < item.dueTimeMs) continue;
    if (item.status === 'unsaved') {
      savePayload(state, item);
    } else if (item.status === 'queued' && state.isLinkAvailable) {
      item.dueTimeMs = state.nowMs + RESEND_DELAY_MS;
      state.effects.push({ type: 'sendPayload', sessionId: item.sessionId });
    }
  }
};

export const getSyncStatus = (state, sessionId) => {
  const item = findItem(state, sessionId);
  if (!item) return 'sent';
  if (item.status === 'rejected') return 'rejected';
  return 'queued';
};

export const hasUnsavedPayload = (state) => state.outbox.some((item) => item.status === 'unsaved');

export const handlePayloadSaved = (state, { sessionId }) => {
  const item = findItem(state, sessionId);
  if (item?.status !== 'saving') return;
  item.status = 'queued';
  item.unsavedText = null;
  state.effects.push({ type: 'deleteJournal', sessionId });
};

export const handlePayloadSaveFailed = (state, { sessionId }) => {
  const item = findItem(state, sessionId);
  if (item?.status !== 'saving') return;
  item.status = 'unsaved';
  item.dueTimeMs = state.nowMs + RETRY_DELAY_MS;
};

export const handleTransferFailed = (state, { sessionId }) => {
  const item = findItem(state, sessionId);
  if (item?.status === 'queued') item.dueTimeMs = state.nowMs + RETRY_DELAY_MS;
};

export const handleLinkChanged = (state, { isAvailable }) => {
  if (isAvailable && !state.isLinkAvailable) {
    for (const item of state.outbox) item.dueTimeMs = state.nowMs;
  }
  state.isLinkAvailable = isAvailable;
};

export const handlePayloadAcknowledged = (state, { sessionId }) => {
  if (!findItem(state, sessionId)) return;
  state.outbox = state.outbox.filter((item) => item.sessionId !== sessionId);
  // A journal that outlived its payload file would be recovered as an unsent session.
  state.effects.push({ type: 'deleteJournal', sessionId }, { type: 'deletePayload', sessionId });
};

export const handlePayloadRejected = (state, { sessionId }) => {
  const item = findItem(state, sessionId);
  if (item?.status === 'queued') item.status = 'rejected';
};
