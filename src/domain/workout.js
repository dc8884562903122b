const MIN_DURATION_S = 1;

export const getSampleDate = (session, elapsedS) =>
  new Date(Date.parse(session.startedAt) + elapsedS * 1000);

/**
 * Returns the interval of a session's workout. The health stores derive the duration from it and
 * neither library can record a pause, so it ends after the active time rather than at `endedAt`.
 */
export const getWorkoutInterval = (session) => ({
  startDate: getSampleDate(session, 0),
  endDate: getSampleDate(session, Math.max(session.activeSeconds, MIN_DURATION_S)),
});

/** Splits samples in time order into windows of `windowS` seconds, leaving out the empty ones. */
export const groupSamplesByWindow = (samples, windowS) => {
  const windows = new Map();
  for (const sample of samples) {
    const windowIndex = Math.floor(sample.t / windowS);
    if (!windows.has(windowIndex)) windows.set(windowIndex, []);
    windows.get(windowIndex).push(sample);
  }
  return [...windows.values()];
};
