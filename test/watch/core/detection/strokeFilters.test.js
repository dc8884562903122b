import { addArmMovement, buildRows, detectInRows, listPeakTimesMs } from './motionBuilders';

// A 200 ms half sine averages about 0.6 of its peak over ±100 ms, so 11 rad/s is a slow candidate.
const GENTLE_STROKE = { timeMs: 1000, ax: 3, gy: -11 };
const FIRM_STROKE = { timeMs: 1000, ax: 5, gy: -22 };

const detectPeakTimesMs = (...pulses) =>
  listPeakTimesMs(detectInRows(addArmMovement(buildRows(pulses))));

describe('on an arm that is never still', () => {
  it('a gentle stroke counts', () => {
    expect(detectPeakTimesMs(GENTLE_STROKE)).toEqual([1000]);
  });

  it('a gentle arm swing after a harder jolt is running', () => {
    expect(detectPeakTimesMs({ timeMs: 650, ay: 4 }, GENTLE_STROKE)).toEqual([]);
  });

  it('a firm stroke counts after a hard lunge', () => {
    expect(detectPeakTimesMs({ timeMs: 650, ay: 8 }, FIRM_STROKE)).toEqual([1000]);
  });

  it('a gentle stroke counts 0.5 s after a harder one', () => {
    expect(detectPeakTimesMs(FIRM_STROKE, { ...GENTLE_STROKE, timeMs: 1500 })).toEqual([
      1000, 1500,
    ]);
  });

  it('a twist that sweeps no arc is not a stroke', () => {
    expect(detectPeakTimesMs({ timeMs: 1000, ax: 3, gx: 11 })).toEqual([]);
  });

  it('a knock with little pull toward the elbow is not a stroke', () => {
    const knock = { timeMs: 1000, durationMs: 40, ax: 2, ay: 3 };
    expect(detectPeakTimesMs(knock, { timeMs: 1000, gy: -11 })).toEqual([]);
  });

  it('a backswing does not lock out the stroke that follows it', () => {
    expect(detectPeakTimesMs({ timeMs: 700, ax: 3, gy: 11 }, FIRM_STROKE)).toEqual([1000]);
  });

  it('a slower movement in another direction within 1 s is a recovery', () => {
    expect(detectPeakTimesMs(FIRM_STROKE, { timeMs: 1700, ax: 3, gz: -12 })).toEqual([1000]);
  });

  it('the same movement after 1 s is a stroke', () => {
    expect(detectPeakTimesMs(FIRM_STROKE, { timeMs: 2000, ax: 3, gz: -12 })).toEqual([1000, 2000]);
  });

  it('a slower stroke in the same direction within 1 s counts', () => {
    expect(detectPeakTimesMs(FIRM_STROKE, { ...GENTLE_STROKE, timeMs: 1700 })).toEqual([
      1000, 1700,
    ]);
  });

  it('a firm backhand counts within 1 s of a much faster forehand', () => {
    const smash = { timeMs: 1000, ax: 8, gx: 30, gy: -25 };
    const backhand = { timeMs: 1700, ax: 5, gx: -12, gz: -10 };
    expect(detectPeakTimesMs(smash, backhand)).toEqual([1000, 1700]);
  });
});
