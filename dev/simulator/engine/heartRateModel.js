const READY_BPM = 96;
const MAX_EFFORT_BPM = 78;
const EFFORT_PER_SWING_BPM = 9;
const EFFORT_DECAY_MS = 22000;
const RESPONSE_MS = 7000;
const VARIATION_BPM = 2;
const VARIATION_PERIOD_MS = 9000;

/** A heart rate that climbs with each swing and falls back at rest. */
export const createHeartRateModel = (startTimeMs) => {
  let previousTimeMs = startTimeMs;
  let effortBpm = 0;
  let bpm = READY_BPM;

  return {
    addSwing: () => {
      effortBpm = Math.min(effortBpm + EFFORT_PER_SWING_BPM, MAX_EFFORT_BPM);
    },
    measureBpm: (timeMs) => {
      const intervalMs = timeMs - previousTimeMs;
      previousTimeMs = timeMs;
      effortBpm *= Math.exp(-intervalMs / EFFORT_DECAY_MS);
      bpm += (READY_BPM + effortBpm - bpm) * (1 - Math.exp(-intervalMs / RESPONSE_MS));
      return bpm + VARIATION_BPM * Math.sin((2 * Math.PI * timeMs) / VARIATION_PERIOD_MS);
    },
  };
};
