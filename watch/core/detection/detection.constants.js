// Specified values. A value that refines the specification is declared beside its rule.
export const ACCELERATION_THRESHOLD_G = 2.5;
export const GYRO_THRESHOLD_RAD_S = 8;
export const LOCKOUT_MS = 400;
export const PRONATION_THRESHOLD_RAD_S = 10;
export const NEAR_PRONATION_THRESHOLD_RAD_S = 7;
export const PRONATION_WINDOW_MS = 150;
export const EFFECTIVE_LEVER_M = 0.9;
export const KMH_PER_M_S = 3.6;
export const MIN_SPEED_KMH = 20;
export const MAX_SPEED_KMH = 420;

// Values that several rules share.

/** The wind-up has its own, lower acceleration peak, so the detector waits for a higher one. */
export const PEAK_CONFIRMATION_MS = 120;

/** A longer interval between samples could hide a whole stroke, so it is a gap. */
export const MAX_SAMPLE_INTERVAL_MS = 100;

/** The fast part of a stroke, relative to the acceleration peak. */
export const STROKE_WINDOW = { startMs: -100, endMs: 100 };
