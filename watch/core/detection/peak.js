import {
  ACCELERATION_THRESHOLD_G,
  GYRO_THRESHOLD_RAD_S,
  PEAK_CONFIRMATION_MS,
} from './detection.constants.js';
import { getAccelerationG, getGyroRadS, getSweepRadS } from './sampleWindow.js';

/** The impact stops the rotation, so the gyro threshold may be met one 100 Hz sample earlier. */
const GYRO_LEAD_MS = 15;

/** Bounds the wait for a stroke that is still gaining speed; shorter than the lockout. */
const MAX_CONFIRMATION_MS = 250;

/** `previousSample` is null for the first sample. */
export const isAboveThresholds = (sample, previousSample) => {
  if (getAccelerationG(sample) <= ACCELERATION_THRESHOLD_G) return false;
  if (getGyroRadS(sample) > GYRO_THRESHOLD_RAD_S) return true;
  return (
    previousSample !== null &&
    sample.timeMs - previousSample.timeMs <= GYRO_LEAD_MS &&
    getGyroRadS(previousSample) > GYRO_THRESHOLD_RAD_S
  );
};

/** While the arm sweeps faster than it did at `peak`, the impact is still to come. */
export const isPeakConfirmed = (peak, sample) => {
  const elapsedMs = sample.timeMs - peak.timeMs;
  if (elapsedMs < PEAK_CONFIRMATION_MS) return false;
  if (elapsedMs >= MAX_CONFIRMATION_MS) return true;
  return getSweepRadS(sample) <= Math.max(GYRO_THRESHOLD_RAD_S, getSweepRadS(peak));
};
