import { noteSchema } from '../domain/payload';
import { parseValue } from '../domain/validation';
import { createSessionStorage } from '../storage/sessionStorage';
import { importSession } from './importSession';
import { serializeOperations } from './serializeOperations';

/**
 * Returns the `actions` on sessions, which report to the sessions reducer through `dispatch`, and
 * `startSync`, which loads the summaries, receives payloads and returns a function that stops.
 */
export const createSessionController = (services, dispatch) => {
  const { watchLink, backupFiles, logger } = services;
  const sessionStorage = createSessionStorage(services);
  let unsubscribeFromPayloads = null;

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

  const removeExportedFiles = () =>
    backupFiles
      .removeExportedFiles()
      .catch((error) => logger.logError('Removing exported backup files failed', error));

  const updateSummaries = async (sessionIds, changes) => {
    const sessions = await sessionStorage.updateSummaries(sessionIds, changes);
    if (sessions.length > 0) dispatch({ type: 'SESSIONS_UPDATED', sessions });
  };

  const updateNote = (sessionId, note) =>
    updateSummaries([sessionId], { note: parseValue(noteSchema, note, 'note') });

  const markHealthSynced = (sessionIds) => updateSummaries(sessionIds, { healthSynced: true });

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

  // Operations read before they write, so no two may interleave.
  const { enqueueLoad, enqueueImport, ...actions } = serializeOperations({
    enqueueLoad: loadSessions,
    enqueueImport: importPayload,
    readAllSessions: sessionStorage.readAllSessions,
    readWorkout: sessionStorage.readWorkout,
    dismissImportFailure,
    updateNote,
    markHealthSynced,
    deleteSession,
    deleteAllSessions,
    restoreSessions,
  });

  /** A new subscription delivers the inbox again, which retries each payload that was not saved. */
  const reload = () => {
    const loadPromise = enqueueLoad();
    unsubscribeFromPayloads?.();
    unsubscribeFromPayloads = watchLink.onPayload(enqueueImport);
    return loadPromise;
  };

  const startSync = () => {
    reload();
    removeExportedFiles();
    return () => unsubscribeFromPayloads();
  };

  return { startSync, actions: { ...actions, reload, loadDetail: sessionStorage.loadDetail } };
};
