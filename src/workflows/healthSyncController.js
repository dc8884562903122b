import pLimit from 'p-limit';
import { syncHealthStore } from './syncHealthStore';

/**
 * Keeps the health store up to date with the sessions last given to `syncSessions`, until
 * `stopSync`. Passes `failedIds` and `disabledReason` to `updateState` when they change.
 */
export const createHealthSyncController = (dependencies, updateState) => {
  const { healthStore, logger, updateProfile, onAccessLost } = dependencies;
  const limit = pLimit(1);
  let sessions = null;
  let failedIds = new Set();
  let latestRequestId = 0;

  const isStopped = () => sessions === null;

  const setFailedIds = (ids) => {
    failedIds = new Set(ids);
    updateState({ failedIds });
  };

  const writePendingSessions = async () => {
    if (isStopped()) return;
    const pendingIds = sessions
      .filter((session) => !session.healthSynced && !failedIds.has(session.id))
      .map((session) => session.id);
    const result = await syncHealthStore(dependencies, pendingIds, isStopped);
    if (result.failedIds.length > 0) setFailedIds([...failedIds, ...result.failedIds]);
    if (result.writeStatus === 'granted' || isStopped()) return;

    updateState({ disabledReason: result.writeStatus === 'denied' ? 'revoked' : 'unavailable' });
    onAccessLost();
    await updateProfile({ healthSyncEnabled: false });
  };

  const enqueueTask = (task) => {
    limit(task).catch((error) => logger.logError('Syncing the health store failed', error));
  };

  const syncSessions = (latestSessions) => {
    sessions = latestSessions;
    // A task that is already waiting reads the latest sessions when it starts.
    if (limit.pendingCount === 0) enqueueTask(writePendingSessions);
  };

  const stopSync = () => {
    sessions = null;
  };

  const retryWrites = () =>
    enqueueTask(() => {
      setFailedIds([]);
      return writePendingSessions();
    });

  /** When enabling, resolves to the store's answer: 'granted', 'denied' or 'unavailable'. */
  const setEnabled = async (shouldEnable) => {
    latestRequestId += 1;
    const requestId = latestRequestId;
    const writeStatus = shouldEnable ? await healthStore.requestWrite() : null;
    if (requestId !== latestRequestId) return writeStatus;

    const isGranted = writeStatus === 'granted';
    updateState({ disabledReason: isGranted ? null : writeStatus });
    if (isGranted) retryWrites();
    await updateProfile({ healthSyncEnabled: isGranted });
    return writeStatus;
  };

  return { syncSessions, stopSync, retryWrites, setEnabled };
};
