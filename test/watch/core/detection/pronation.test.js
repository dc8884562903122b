import * as fc from 'fast-check';
import { detectInPulses, PROPERTY_OPTIONS } from './motionBuilders';

const PEAK_TIME_MS = 600;
const FOREHAND_ARM = [
  { timeMs: PEAK_TIME_MS, ax: 4, gy: -12 },
  { timeMs: 430, durationMs: 260, az: -3 },
];

/** A forehand whose forearm turns at `gx` for one sample, `offsetMs` after the peak. */
const detectForehand = (gx, offsetMs = 0) =>
  detectInPulses([...FOREHAND_ARM, { timeMs: PEAK_TIME_MS + offsetMs, durationMs: 10, gx }])[0];

describe('the verdict of a forehand', () => {
  it.each([
    [10.01, 'correct'],
    [10, 'nearThreshold'],
    [7, 'nearThreshold'],
    [6.99, 'belowThreshold'],
  ])('at %d rad/s is %s', (pronationRadS, verdict) => {
    expect(detectForehand(pronationRadS)).toMatchObject({ pronationRadS, verdict });
  });

  it.each([
    [-160, 'belowThreshold'],
    [-150, 'correct'],
    [10, 'correct'],
    [20, 'nearThreshold'],
    [120, 'nearThreshold'],
    [130, 'belowThreshold'],
  ])('with a fast turn at %d ms from the peak is %s', (offsetMs, verdict) => {
    expect(detectForehand(15, offsetMs).verdict).toBe(verdict);
  });

  it('ignores supination, so pronationRadS is never negative', () => {
    expect(detectForehand(-12)).toMatchObject({ side: 'forehand', pronationRadS: 0 });
  });

  it('interpolates the turn rate 10 ms after the peak at 50 Hz', () => {
    const lateTurn = { timeMs: PEAK_TIME_MS + 20, durationMs: 10, gx: 22 };
    const [swing] = detectInPulses([...FOREHAND_ARM, lateTurn], { intervalMs: 20 });
    expect(swing).toMatchObject({ pronationRadS: 11, verdict: 'correct' });
  });

  it('is correct exactly when the stored pronationRadS exceeds 10', () => {
    fc.assert(
      fc.property(fc.double({ min: 9.98, max: 10.02, noNaN: true }), (gx) => {
        const { pronationRadS, verdict } = detectForehand(gx);
        expect(verdict === 'correct').toBe(pronationRadS > 10);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('the verdict of a backhand', () => {
  it('is judged on supination and ignores a pronating wind-up', () => {
    const [swing] = detectInPulses([
      { timeMs: 460, durationMs: 80, gx: 14 },
      { timeMs: PEAK_TIME_MS, ax: 4, gx: -8, gz: -10 },
    ]);
    expect(swing).toMatchObject({ side: 'backhand', pronationRadS: 8, verdict: 'nearThreshold' });
  });
});
