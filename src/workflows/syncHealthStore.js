/**
 * Writes each of `sessions` that is not synced and not in `attemptedIds`, one at a time, and adds
 * its id to that set. Stops after the current write once `signal` is aborted.
 * Returns the store's `writeStatus` and the `failedIds` of this run.
 */
export const syncHealthStore = async (
  { healthStore, logger, loadDetail, markHealthSynced },
  { sessions, attemptedIds, signal },
) => {
  const failedIds = [];
  let writeStatus = await healthStore.getWriteStatus();

  for (const session of sessions) {
    if (signal.aborted || writeStatus !== 'granted') break;
    if (session.healthSynced || attemptedIds.has(session.id)) continue;
    attemptedIds.add(session.id);
    try {
      const { hr } = await loadDetail(session.id);
      await healthStore.writeWorkout(session, hr);
      await markHealthSynced(session.id);
    } catch (error) {
      logger.logError(`Writing session ${session.id} to the health store failed`, error);
      failedIds.push(session.id);
      // A revoked permission first shows as a failed write.
      writeStatus = await healthStore.getWriteStatus();
    }
  }
  return { writeStatus, failedIds };
};
