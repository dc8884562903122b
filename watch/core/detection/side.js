import { isSingleAxisRotation, SWING_WINDOW } from './plainSwing.js';
import { calculateMean, calculatePeak, selectSamples } from './sampleWindow.js';

/** The forearm turns through the impact and keeps turning after it. */
const TURN_WINDOW = { startMs: -50, endMs: 100 };

/** The forearm turns the opposite way first. */
const WIND_UP_WINDOW = { startMs: -300, endMs: -100 };

/** The hand gains speed, palm first on a forehand, which makes `az` negative. */
const PALM_WINDOW = { startMs: -300, endMs: -50 };

/** Beginners barely turn the forearm, so 1 g toward the palm counts as this much pronation. */
const PALM_WEIGHT_RAD_S_PER_G = 10;

/** A swing about one axis has no wind-up to mislead; with this much turn, its sign decides. */
const DECISIVE_TURN_RAD_S = 6;

/** Gravity plus sensor noise: a display that faces down reads 1 g toward the palm at rest. */
const MAX_STATIC_PALM_G = 1.2;

/** An opposite turn under this fraction of the main one is sensor noise, not a wind-up. */
const MAX_OPPOSITE_TURN_RATIO = 0.2;

const getPalmG = (sample) => -sample.az;

const isPalmLeading = (candidate) =>
  calculatePeak(selectSamples(candidate, PALM_WINDOW), getPalmG) > MAX_STATIC_PALM_G;

/** Returns the signed peak turn rate when the forearm turns in one direction only, or else 0. */
const measureUnidirectionalTurnRadS = (candidate, getPronationRadS) => {
  const samples = selectSamples(candidate, SWING_WINDOW);
  const pronationRadS = calculatePeak(samples, getPronationRadS);
  const supinationRadS = calculatePeak(samples, (sample) => -getPronationRadS(sample));
  if (supinationRadS < MAX_OPPOSITE_TURN_RATIO * pronationRadS) return pronationRadS;
  if (pronationRadS < MAX_OPPOSITE_TURN_RATIO * supinationRadS) return -supinationRadS;
  return 0;
};

/** Positive on a forehand, negative on a backhand. */
const calculateSideScoreRadS = (candidate, pronationSign) => {
  const getPronationRadS = (sample) => sample.gx * pronationSign;
  const unidirectionalTurnRadS = measureUnidirectionalTurnRadS(candidate, getPronationRadS);
  if (unidirectionalTurnRadS !== 0 && !isPalmLeading(candidate)) return unidirectionalTurnRadS;

  const peakTurnRadS = getPronationRadS(candidate.peak);
  if (Math.abs(peakTurnRadS) >= DECISIVE_TURN_RAD_S && isSingleAxisRotation(candidate)) {
    return peakTurnRadS;
  }

  const turnRadS = calculateMean(selectSamples(candidate, TURN_WINDOW), getPronationRadS);
  const earlyTurnRadS = calculateMean(selectSamples(candidate, WIND_UP_WINDOW), getPronationRadS);
  const windUpRadS = turnRadS * earlyTurnRadS < 0 ? earlyTurnRadS : 0;
  const palmG = calculateMean(selectSamples(candidate, PALM_WINDOW), getPalmG);
  return turnRadS - windUpRadS + PALM_WEIGHT_RAD_S_PER_G * Math.max(0, palmG);
};

export const classifySide = (candidate, pronationSign) =>
  calculateSideScoreRadS(candidate, pronationSign) >= 0 ? 'forehand' : 'backhand';
