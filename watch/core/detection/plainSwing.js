import { PEAK_CONFIRMATION_MS } from './detection.constants.js';
import {
  calculateMean,
  calculateRotationDotProduct,
  getAccelerationG,
  getGyroRadS,
  selectSamples,
} from './sampleWindow.js';

const GRAVITY_G = 1;

/** Long enough to reach back before the wind-up. */
const REST_WINDOW = { startMs: -500, endMs: 0 };

/** Above sensor noise, and below the slowest moment of a running or clapping arm. */
const MAX_REST_GYRO_RAD_S = 0.25;
const MAX_REST_ACCELERATION_ERROR_G = 0.1;

/** Starts halfway to a swing 0.5 s earlier, so that the two do not mix. */
export const SWING_WINDOW = { startMs: -250, endMs: PEAK_CONFIRMATION_MS };

/** Leaves room for sensor noise; daily movement wanders between axes far more. */
const MIN_SINGLE_AXIS_ENERGY_RATIO = 0.98;

export const isFromRest = (candidate) =>
  selectSamples(candidate, REST_WINDOW).some(
    (sample) =>
      getGyroRadS(sample) < MAX_REST_GYRO_RAD_S &&
      Math.abs(getAccelerationG(sample) - GRAVITY_G) < MAX_REST_ACCELERATION_ERROR_G,
  );

/** True when nearly all of the squared rotation is about the axis of the peak sample. */
export const isSingleAxisRotation = (candidate) => {
  const { peak } = candidate;
  const samples = selectSamples(candidate, SWING_WINDOW);
  const energy = calculateMean(samples, (sample) => calculateRotationDotProduct(sample, sample));
  const projectedEnergy = calculateMean(samples, (sample) => {
    const projection = calculateRotationDotProduct(sample, peak);
    return projection * projection;
  });
  const peakEnergy = calculateRotationDotProduct(peak, peak);
  return projectedEnergy > MIN_SINGLE_AXIS_ENERGY_RATIO * energy * peakEnergy;
};
