import {
  EFFECTIVE_LEVER_M,
  KMH_PER_M_S,
  MAX_SPEED_KMH,
  PEAK_CONFIRMATION_MS,
  PRONATION_WINDOW_MS,
} from './detection.constants.js';
import { roundToTenth } from './rounding.js';
import { calculatePeak, getGyroRadS, selectSamples } from './sampleWindow.js';

/** Rotation peaks before or after the impact. The window contains the pronation window. */
const SPEED_WINDOW = { startMs: -PRONATION_WINDOW_MS, endMs: PEAK_CONFIRMATION_MS };

export const measurePeakGyroRadS = (candidate) =>
  calculatePeak(selectSamples(candidate, SPEED_WINDOW), getGyroRadS);

export const calculateSpeedKmh = (peakGyroRadS) =>
  roundToTenth(Math.min(MAX_SPEED_KMH, peakGyroRadS * EFFECTIVE_LEVER_M * KMH_PER_M_S));
