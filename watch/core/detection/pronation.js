import {
  NEAR_PRONATION_THRESHOLD_RAD_S,
  PEAK_CONFIRMATION_MS,
  PRONATION_THRESHOLD_RAD_S,
  PRONATION_WINDOW_MS,
} from './detection.constants.js';
import { roundToHundredth } from './rounding.js';
import { calculatePeak, selectSamples } from './sampleWindow.js';

/** The peak is known only to the nearest 100 Hz sample, and the turn rate is rising steeply. */
export const PRONATION_TOLERANCE_MS = 10;

const PRONATION_WINDOW = { startMs: -PRONATION_WINDOW_MS, endMs: PRONATION_TOLERANCE_MS };

/** A fast turn here was the right movement, made too late. */
const LATE_WINDOW = { startMs: PRONATION_TOLERANCE_MS, endMs: PEAK_CONFIRMATION_MS };

/** Interpolated, so that the window has the same length at any sample rate. */
const interpolateWindowEndGx = (candidate) => {
  const endTimeMs = candidate.peak.timeMs + PRONATION_WINDOW.endMs;
  const afterIndex = candidate.samples.findIndex((sample) => sample.timeMs > endTimeMs);
  const before = candidate.samples[afterIndex - 1];
  const after = candidate.samples[afterIndex];
  const fraction = (endTimeMs - before.timeMs) / (after.timeMs - before.timeMs);
  return before.gx + (after.gx - before.gx) * fraction;
};

/** Judges a forehand on pronation and a backhand on supination. */
export const judgePronation = (candidate, side, pronationSign) => {
  const turnSign = side === 'forehand' ? pronationSign : -pronationSign;
  const getTurnRadS = (sample) => sample.gx * turnSign;
  const pronationRadS = roundToHundredth(
    Math.max(
      calculatePeak(selectSamples(candidate, PRONATION_WINDOW), getTurnRadS),
      interpolateWindowEndGx(candidate) * turnSign,
    ),
  );
  if (pronationRadS > PRONATION_THRESHOLD_RAD_S) return { pronationRadS, verdict: 'correct' };

  const isNear =
    pronationRadS >= NEAR_PRONATION_THRESHOLD_RAD_S ||
    calculatePeak(selectSamples(candidate, LATE_WINDOW), getTurnRadS) > PRONATION_THRESHOLD_RAD_S;
  return { pronationRadS, verdict: isNear ? 'nearThreshold' : 'belowThreshold' };
};
