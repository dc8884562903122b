import { generateRest } from '../../dev/motion/generateMotion.js';
import * as constants from '../../watch/core/detection/detection.constants.js';
import { playRows } from './playMotion.js';
import { SimulatedWatch } from './simulatedWatch.js';

const FIRST_PEAK_TIME_MS = 500;

/** Rest, except for one sample with exactly the given values at each of `peakTimesMs`. */
const generateSpikes = ({
  accelerationG = 5,
  turnRadS = 0,
  sweepRadS = 12,
  peakTimesMs = [FIRST_PEAK_TIME_MS],
}) =>
  generateRest({ durationMs: 1500 }).map((row) =>
    peakTimesMs.includes(row[0]) ? [row[0], accelerationG, 0, 0, turnRadS, -sweepRadS, 0] : row,
  );

const listValuesAround = (value, step) => [value - step, value, value + step];

const SPIKES = [
  ...listValuesAround(constants.ACCELERATION_THRESHOLD_G, 0.001).map((accelerationG) => ({
    accelerationG,
  })),
  ...listValuesAround(constants.GYRO_THRESHOLD_RAD_S, 0.001).map((sweepRadS) => ({ sweepRadS })),
  ...[constants.NEAR_PRONATION_THRESHOLD_RAD_S, constants.PRONATION_THRESHOLD_RAD_S]
    .flatMap((thresholdRadS) => listValuesAround(thresholdRadS, 0.01))
    .map((turnRadS) => ({ turnRadS })),
  ...listValuesAround(constants.LOCKOUT_MS, 10).map((intervalMs) => ({
    peakTimesMs: [FIRST_PEAK_TIME_MS, FIRST_PEAK_TIME_MS + intervalMs],
  })),
];

/** Swings just below, at and just above each specified detection threshold. */
export const generateThresholdScenario = () => {
  const watch = new SimulatedWatch('detection thresholds');
  watch.launch();
  watch.startSession();
  for (const spike of SPIKES) playRows(watch, generateSpikes(spike));
  watch.endSession();
  return watch;
};
