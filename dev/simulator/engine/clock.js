/** Real time plus the time skipped by fast playback, in whole milliseconds. */
export const createClock = () => {
  let skippedMs = 0;
  return {
    getTimeMs: () => Math.round(performance.now() + skippedMs),
    getEpochMs: () => Math.round(Date.now() + skippedMs),
    skipTime: (durationMs) => {
      skippedMs += durationMs;
    },
  };
};
