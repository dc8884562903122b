import * as fc from 'fast-check';
import { buildRows, detectInPulses, detectInRows, PROPERTY_OPTIONS } from './motionBuilders';

const directionArbitrary = fc
  .tuple(...Array(3).fill(fc.integer({ min: -3, max: 3 })))
  .filter((vector) => vector.some((value) => value !== 0))
  .map((vector) => vector.map((value) => value / Math.hypot(...vector)));

/** A pulse that peaks at 2.55 g, gravity included, and 8.1 rad/s, each in any direction. */
const plainSwingArbitrary = fc
  .record({
    shape: fc.constantFrom('gaussian', 'halfSine'),
    durationMs: fc.integer({ min: 40, max: 450 }),
    intervalMs: fc.constantFrom(5, 10, 20),
    gravity: directionArbitrary,
    accelerationAxis: directionArbitrary,
    rotationAxis: directionArbitrary,
  })
  .map(({ shape, durationMs, intervalMs, gravity, accelerationAxis, rotationAxis }) => {
    const [ax, ay, az] = accelerationAxis.map((value, index) => 2.55 * value - gravity[index]);
    const [gx, gy, gz] = rotationAxis.map((value) => 8.1 * value);
    const pulse = { shape, durationMs, ax, ay, az, gx, gy, gz };
    return { pulse, options: { intervalMs, gravity } };
  });

const repeatEveryHalfSecond = (count, getPulse) =>
  Array.from({ length: count }, (_, index) => ({ ...getPulse(index), timeMs: 500 * (index + 1) }));

const addNoise = (rows) =>
  rows.map((row, rowIndex) =>
    row.map((value, index) =>
      index === 0 ? value : value + (index < 4 ? 0.05 : 0.2) * Math.sin(rowIndex ** 2 * index),
    ),
  );

describe('a plain swing just above the thresholds', () => {
  it('counts in any direction, at any rate and at any time from the first sample on', () => {
    fc.assert(
      fc.property(plainSwingArbitrary, fc.nat(40), ({ pulse, options }, step) => {
        expect(detectInPulses([{ ...pulse, timeMs: 20 * step }], options)).toHaveLength(1);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('counts 20 times when repeated every 0.5 s', () => {
    fc.assert(
      fc.property(plainSwingArbitrary, ({ pulse, options }) => {
        const pulses = repeatEveryHalfSecond(20, () => pulse);
        expect(detectInPulses(pulses, options)).toHaveLength(20);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 60 },
    );
  });

  it('counts 0.5 s after a much faster swing in another direction', () => {
    fc.assert(
      fc.property(plainSwingArbitrary, ({ pulse, options }) => {
        const fastPulse = { timeMs: 500, ax: 8, gx: 25, gy: -15 };
        expect(detectInPulses([fastPulse, { ...pulse, timeMs: 1000 }], options)).toHaveLength(2);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('counts from rest with a wind-up about another axis and sensor noise', () => {
    const rows = buildRows([
      { timeMs: 800, gy: 4, gx: -3 },
      { timeMs: 1000, durationMs: 100, az: 1.7, gx: 8.5 },
    ]);
    expect(detectInRows(addNoise(rows))).toHaveLength(1);
  });

  it('keeps its side when forehands and backhands alternate every 0.5 s', () => {
    const pulses = repeatEveryHalfSecond(6, (index) => ({ ax: 2.6, gx: index % 2 ? -8.1 : 14 }));
    expect(detectInPulses(pulses).map((swing) => swing.side)).toEqual(
      Array(3).fill(['forehand', 'backhand']).flat(),
    );
  });
});
