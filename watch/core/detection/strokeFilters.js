import { STROKE_WINDOW } from './detection.constants.js';
import { isFromRest, isSingleAxisRotation } from './plainSwing.js';
import {
  calculateMean,
  calculateMeanRotation,
  calculatePeak,
  calculateRotationDotProduct,
  getAccelerationG,
  getGyroRadS,
  getSweepRadS,
  selectSamples,
} from './sampleWindow.js';

/** Steps, jolts and backswings rarely keep up this mean rotation over the stroke window. */
const SLOW_GYRO_RAD_S = 9;

/** Before the wind-up of a stroke, and where the previous step, jump or clap falls. */
const PRECEDING_WINDOW = { startMs: -500, endMs: -250 };

/** The approach to the impact; after it the arm slows or rebounds. */
const APPROACH_WINDOW = { startMs: -100, endMs: 30 };

/** A stroke carries the forearm through an arc of at least 15° in the approach. */
const MIN_SWEEP_RAD_S = 2;

/** The mean centripetal acceleration of the gentlest strokes. */
const MIN_ELBOW_ACCELERATION_G = 0.4;

/** Positive `gy` leads with the back of the hand; a backhand leads with its edge. */
const BACKSWING_GY_RAD_S = 3;

/** The arm returns to the ready position within this time. */
const RECOVERY_MS = 1000;

/** A recovery is slower than its stroke; the strokes of an exchange are about as fast as it. */
const MAX_RECOVERY_GYRO_RATIO = 0.85;

/** A recovery has no impact. A backhand straight after a faster forehand has one. */
const MAX_RECOVERY_ACCELERATION_G = 4.5;

/** cos 60°: the strokes of a fast exchange rotate about closer axes than this. */
const MAX_RECOVERY_COSINE = 0.5;

/** Running, jumping, clapping: the pull toward the elbow is weaker than the preceding jolt. */
const isRepetitiveMotion = (candidate, previousMotion, elbowSign) => {
  // The previous swing's own acceleration is not a step.
  const precedingSamples = selectSamples(candidate, PRECEDING_WINDOW).filter(
    (sample) =>
      previousMotion === null || sample.timeMs - previousMotion.peakTimeMs > STROKE_WINDOW.endMs,
  );
  return (
    calculatePeak(selectSamples(candidate, STROKE_WINDOW), (sample) => sample.ax * elbowSign) <
    calculatePeak(precedingSamples, getAccelerationG)
  );
};

/** A knock or a twist: the wrist is jolted, but the forearm does not travel through an arc. */
const isJolt = (candidate, elbowSign) =>
  getSweepRadS(calculateMeanRotation(selectSamples(candidate, APPROACH_WINDOW))) <
    MIN_SWEEP_RAD_S ||
  calculateMean(selectSamples(candidate, STROKE_WINDOW), (sample) => sample.ax * elbowSign) <
    MIN_ELBOW_ACCELERATION_G;

/** The racket is drawn back. Counting this would lock out the stroke that follows. */
const isBackswing = (rotation, elbowSign) => rotation.gy * elbowSign > BACKSWING_GY_RAD_S;

/** The arm returns after a swing: soon, gently and in another direction. */
const isRecovery = (motion, previousMotion) =>
  previousMotion !== null &&
  motion.peakTimeMs - previousMotion.peakTimeMs < RECOVERY_MS &&
  motion.peakAccelerationG < MAX_RECOVERY_ACCELERATION_G &&
  motion.peakGyroRadS < MAX_RECOVERY_GYRO_RATIO * previousMotion.peakGyroRadS &&
  calculateRotationDotProduct(motion.rotation, previousMotion.rotation) <
    MAX_RECOVERY_COSINE * getGyroRadS(motion.rotation) * getGyroRadS(previousMotion.rotation);

/** Returns what the filters need of a candidate, now and when the next one is compared with it. */
export const summarizeMotion = (candidate, peakGyroRadS) => {
  const samples = selectSamples(candidate, STROKE_WINDOW);
  return {
    peakTimeMs: candidate.peak.timeMs,
    peakAccelerationG: getAccelerationG(candidate.peak),
    peakGyroRadS,
    meanGyroRadS: calculateMean(samples, getGyroRadS),
    rotation: calculateMeanRotation(samples),
  };
};

/** `previousMotion` is the summary of the last counted swing, or null. */
export const isStroke = (candidate, motion, previousMotion, elbowSign) => {
  if (isFromRest(candidate) || isSingleAxisRotation(candidate)) return true;
  if (isRecovery(motion, previousMotion)) return false;
  if (motion.meanGyroRadS >= SLOW_GYRO_RAD_S) return true;
  return !(
    isRepetitiveMotion(candidate, previousMotion, elbowSign) ||
    isJolt(candidate, elbowSign) ||
    isBackswing(motion.rotation, elbowSign)
  );
};
