import { encodeDetail } from '../domain/detailRecord';
import { parsePayload } from '../domain/payload';

/** A payload without a receipt stays in the inbox and is delivered again. */
const logReceiptFailure = (logger, sessionId) => (error) =>
  logger.logError(`Sending the receipt for session ${sessionId} failed`, error);

const rejectPayload = async ({ sessionStorage, watchLink, logger }, sessionId, cause) => {
  logger.logError(`The payload of session ${sessionId} was rejected: ${cause.message}`, cause);
  // The import may run in the background, so the banner must survive a restart.
  await sessionStorage
    .saveImportFailure()
    .catch((error) => logger.logError('Saving the import failure flag failed', error));
  await watchLink.rejectPayload(sessionId).catch(logReceiptFailure(logger, sessionId));
};

/**
 * Validates, stores, then acknowledges one payload. Never rejects. Resolves to one of:
 *   { outcome: 'stored', session }  new or a duplicate; `session` is the stored summary
 *   { outcome: 'deleted' }          the user deleted it earlier; acknowledged and not stored
 *   { outcome: 'rejected' }         invalid
 *   { outcome: 'saveFailed' }       valid but not stored; not acknowledged
 */
export const importSession = async (services, json, sessionId) => {
  const { sessionStorage, watchLink, logger } = services;

  let payload;
  try {
    payload = parsePayload(json, sessionId);
  } catch (error) {
    await rejectPayload(services, sessionId, error);
    return { outcome: 'rejected' };
  }

  let session;
  try {
    session = await sessionStorage.addSession(payload.session, encodeDetail(payload));
  } catch (error) {
    logger.logError(`Saving session ${sessionId} failed`, error);
    return { outcome: 'saveFailed' };
  }

  await watchLink.ack(sessionId).catch(logReceiptFailure(logger, sessionId));
  return session ? { outcome: 'stored', session } : { outcome: 'deleted' };
};
