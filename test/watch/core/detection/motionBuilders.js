import { createSwingDetector, detectSwings } from '../../../../watch/core/detection/swingDetector';

export const PROPERTY_OPTIONS = { seed: 20, numRuns: 200 };

const PULSE_SHAPES = {
  gaussian: (offsetMs, durationMs) => Math.exp(-0.5 * (offsetMs / (durationMs / 5)) ** 2),
  halfSine: (offsetMs, durationMs) =>
    Math.abs(offsetMs) < durationMs / 2 ? Math.cos((Math.PI * offsetMs) / durationMs) : 0,
};

/**
 * Returns rows `[timeMs, ax, ay, az, gx, gy, gz]` that are the sum of `pulses`, each
 * `{ timeMs, durationMs, shape, ax, ay, az, gx, gy, gz }`, over a still wrist with its display up.
 * Positive `ax` puts x toward the elbow, where positive `gx` is a right-hander's pronation.
 */
export const buildRows = (pulses, { intervalMs = 10, gravity = [0, 0, 1] } = {}) => {
  const endMs = Math.max(...pulses.map((pulse) => pulse.timeMs)) + 600;
  return Array.from({ length: Math.floor(endMs / intervalMs) }, (_, rowIndex) => {
    const row = [rowIndex * intervalMs, ...gravity, 0, 0, 0];
    for (const { timeMs, durationMs = 200, shape = 'halfSine', ...amplitudes } of pulses) {
      const level = PULSE_SHAPES[shape](row[0] - timeMs, durationMs);
      ['ax', 'ay', 'az', 'gx', 'gy', 'gz'].forEach((channel, index) => {
        row[index + 1] += level * (amplitudes[channel] ?? 0);
      });
    }
    return row;
  });
};

/** Adds a slow rotation whose axis circles, as on a wrist that is never still. */
export const addArmMovement = (rows) =>
  rows.map(([timeMs, ax, ay, az, gx, gy, gz]) => [
    timeMs,
    ax,
    ay,
    az,
    gx + 2 * Math.sin(timeMs / 30),
    gy,
    gz + 2 * Math.cos(timeMs / 30),
  ]);

export const shiftRows = (rows, offsetMs) => rows.map((row) => row.with(0, row[0] + offsetMs));

export const createBatch = (rows) => ({
  accelerometer: rows.map((row) => row.slice(0, 4)),
  gyroscope: rows.map((row) => [row[0], ...row.slice(4)]),
});

export const detectInRows = (rows, handedness = 'right') =>
  detectSwings(createSwingDetector(), createBatch(rows), handedness);

export const detectInPulses = (pulses, options) => detectInRows(buildRows(pulses, options));

export const listPeakTimesMs = (swings) => swings.map((swing) => swing.peakTimeMs);
