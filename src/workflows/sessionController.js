import pLimit from 'p-limit';
import { noteSchema } from '../domain/payload';
import { parseValue } from '../domain/validation';
import { createSessionStorage } from '../storage/sessionStorage';
import { importSession } from './importSession';

/**
 * Returns the `actions` on sessions, which report to the sessions reducer through `dispatch`, and
 * `startSync`, which loads the summaries, receives payloads and returns a function that stops.
 */
export const createSessionController = (services, dispatch) => {
  const { watchLink, backupFiles, logger } = services;
  const sessionStorage = createSessionStorage(services);
  let unsubscribeFromPayloads = null;

  // Operations read before they write, so they run one at a time, in the order of the calls.
  const limit = pLimit(1);
  const serialize =
    (operation) =>
    (...parameters) =>
      limit(operation, ...parameters);

  const loadSessions = async () => {
    try {
      dispatch({ type: 'SESSIONS_LOADED', ...(await sessionStorage.loadSummaries()) });
    } catch (error) {
      logger.logError('Loading the session summaries failed', error);
      dispatch({ type: 'LOAD_FAILED' });
    }
  };

  const importPayload = async (json, sessionId) => {
    dispatch({ type: 'IMPORT_STARTED' });
    const result = await importSession({ sessionStorage, watchLink, logger }, json, sessionId);
    dispatch({ type: 'IMPORT_FINISHED', sessionId, ...result });
  };

  /** A new subscription delivers the inbox again, which retries each payload that was not saved. */
  const reload = () => {
    const loading = limit(loadSessions);
    unsubscribeFromPayloads?.();
    unsubscribeFromPayloads = watchLink.onPayload(serialize(importPayload));
    return loading;
  };

  const removeExportedFiles = () =>
    backupFiles
      .removeExportedFiles()
      .catch((error) => logger.logError('Removing exported backup files failed', error));

  const startSync = () => {
    reload();
    removeExportedFiles();
    return () => unsubscribeFromPayloads();
  };

  const updateSummary = async (sessionId, changes) => {
    const session = await sessionStorage.updateSummary(sessionId, changes);
    if (session) dispatch({ type: 'SESSION_UPDATED', session });
  };

  const updateNote = (sessionId, note) =>
    updateSummary(sessionId, { note: parseValue(noteSchema, note, 'note') });

  const deleteSession = async (sessionId) => {
    await sessionStorage.deleteSession(sessionId);
    dispatch({ type: 'SESSION_DELETED', sessionId });
  };

  const dismissImportFailure = async () => {
    dispatch({ type: 'IMPORT_FAILURE_DISMISSED' });
    await sessionStorage
      .clearImportFailure()
      .catch((error) => logger.logError('Clearing the import failure flag failed', error));
  };

  // A bulk write can fail partway, so the list is read again in either case.
  const deleteAllSessions = async () => {
    await removeExportedFiles();
    await sessionStorage.deleteAllSessions().finally(loadSessions);
    await watchLink.clearRejectedPayloads();
  };
  const restoreSessions = (entries) =>
    sessionStorage.restoreSessions(entries).finally(loadSessions);

  return {
    startSync,
    actions: {
      reload,
      loadDetail: sessionStorage.loadDetail,
      dismissImportFailure: serialize(dismissImportFailure),
      updateNote: serialize(updateNote),
      markHealthSynced: serialize((sessionId) => updateSummary(sessionId, { healthSynced: true })),
      deleteSession: serialize(deleteSession),
      deleteAllSessions: serialize(deleteAllSessions),
      readAllSessions: serialize(sessionStorage.readAllSessions),
      restoreSessions: serialize(restoreSessions),
    },
  };
};
