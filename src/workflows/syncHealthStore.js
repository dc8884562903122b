/**
 * Marking sessions re-derives every screen from the whole history, so a backlog is marked in
 * batches. A workout whose mark is lost is written again, which replaces it.
 */
const BATCH_SIZE = 20;

const writeWorkout = async ({ healthStore, readWorkout }, sessionId) => {
  // The session may have been deleted or synced since it was listed.
  const workout = await readWorkout(sessionId);
  if (workout === null || workout.session.healthSynced) return;
  await healthStore.writeWorkout(workout.session, workout.hrSamples);
};

/**
 * Writes the workout of each of `sessionIds`, one at a time, until `shouldStop` returns true.
 * Returns the store's `writeStatus` and the `failedIds` of this run.
 */
export const syncHealthStore = async (dependencies, sessionIds, shouldStop) => {
  const { healthStore, logger, markHealthSynced } = dependencies;
  const failedIds = [];
  const unmarkedIds = [];
  let writeStatus = await healthStore.getWriteStatus();

  const markBatch = async () => {
    const batchIds = unmarkedIds.splice(0);
    await markHealthSynced(batchIds).catch((error) => {
      logger.logError(`Marking ${batchIds.length} sessions as synced failed`, error);
      failedIds.push(...batchIds);
    });
  };

  for (const sessionId of sessionIds) {
    if (shouldStop() || writeStatus !== 'granted') break;
    try {
      await writeWorkout(dependencies, sessionId);
      unmarkedIds.push(sessionId);
    } catch (error) {
      logger.logError(`Writing session ${sessionId} to the health store failed`, error);
      failedIds.push(sessionId);
      // A revoked permission first shows as a failed write.
      writeStatus = await healthStore.getWriteStatus();
    }
    if (unmarkedIds.length === BATCH_SIZE) await markBatch();
  }
  if (unmarkedIds.length > 0) await markBatch();
  return { writeStatus, failedIds };
};
