import { STROKE_WINDOW } from './detection.constants.js';
import { calculateMean, getGyroRadS, selectSamples } from './sampleWindow.js';

/** About ten swings outvote one odd swing, and a watch that is turned around is learned again. */
const EVIDENCE_RETENTION = 0.9;

/** Weighted by rotation, because gravity outweighs the centripetal force in the slow samples. */
const calculateWeightedAxG = (samples) =>
  calculateMean(samples, (sample) => sample.ax * getGyroRadS(sample)) /
  calculateMean(samples, getGyroRadS);

/**
 * Device x lies along the forearm, in either direction. The centripetal force of a swing points to
 * the elbow, so positive evidence means that x points to the elbow.
 */
export const accumulateElbowEvidence = (elbowEvidenceG, candidate) =>
  elbowEvidenceG * EVIDENCE_RETENTION +
  calculateWeightedAxG(selectSamples(candidate, STROKE_WINDOW));

/** The factor that turns `ax` and `gy` into the values of a watch with x toward the elbow. */
export const getElbowSign = (elbowEvidenceG) => (elbowEvidenceG >= 0 ? 1 : -1);

/** The factor that turns `gx` into pronation (positive) and supination (negative). */
export const getPronationSign = (elbowSign, handedness) =>
  handedness === 'left' ? -elbowSign : elbowSign;
