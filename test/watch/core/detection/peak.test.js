import { createSwingDetector, detectSwings } from '../../../../watch/core/detection/swingDetector';
import { buildRows, createBatch, detectInPulses, listPeakTimesMs } from './motionBuilders';

const WITHOUT_GRAVITY = { gravity: [0, 0, 0] };

describe('the swing thresholds', () => {
  it.each([
    [2.51, 8.01, 1],
    [2.5, 20, 0],
    [6, 8, 0],
  ])('with %d g and %d rad/s give %d swings', (ax, gx, expectedCount) => {
    expect(detectInPulses([{ timeMs: 500, ax, gx }], WITHOUT_GRAVITY)).toHaveLength(expectedCount);
  });

  it('include gravity in the acceleration', () => {
    expect(detectInPulses([{ timeMs: 500, az: 1.6, gx: 9 }])).toHaveLength(1);
  });

  it.each([
    [10, 1],
    [20, 0],
  ])('met %d ms apart give %d swings', (leadMs, expectedCount) => {
    const swings = detectInPulses([
      { timeMs: 500 - leadMs, durationMs: 10, gx: 9 },
      { timeMs: 500, durationMs: 10, ax: 4 },
    ]);
    expect(swings).toHaveLength(expectedCount);
  });
});

describe('the peak', () => {
  it('is the highest acceleration, not the first', () => {
    const swings = detectInPulses([
      { timeMs: 500, durationMs: 80, ax: 3, gy: -10 },
      { timeMs: 600, durationMs: 80, ax: 5, gy: -10 },
    ]);
    expect(listPeakTimesMs(swings)).toEqual([600]);
  });

  it('is confirmed by the sample 120 ms after it', () => {
    const detector = createSwingDetector();
    const decisionRow = buildRows([{ timeMs: 500, ax: 4, gx: 12 }]).find(
      (row) => detectSwings(detector, createBatch([row]), 'right').length > 0,
    );
    expect(decisionRow[0]).toBe(620);
  });

  it('stays open while the arm is still gaining speed', () => {
    const swings = detectInPulses([
      { timeMs: 500, durationMs: 40, ax: 3 },
      { timeMs: 700, durationMs: 40, ax: 5 },
      { timeMs: 700, durationMs: 600, gy: -20 },
    ]);
    expect(listPeakTimesMs(swings)).toEqual([700]);
  });
});

describe('the lockout', () => {
  it.each([
    [390, [500]],
    [400, [500, 900]],
  ])('with a second peak %d ms later leaves peaks at %j', (delayMs, expectedTimesMs) => {
    const pulse = { durationMs: 10, ax: 4, gx: 12 };
    const swings = detectInPulses([
      { ...pulse, timeMs: 500 },
      { ...pulse, timeMs: 500 + delayMs },
    ]);
    expect(listPeakTimesMs(swings)).toEqual(expectedTimesMs);
  });

  it('does not count the falling edge of a peak that it locked out', () => {
    const pulse = { ax: 5, gx: 15 };
    const swings = detectInPulses([
      { ...pulse, timeMs: 500 },
      { ...pulse, timeMs: 890 },
    ]);
    expect(listPeakTimesMs(swings)).toEqual([500]);
  });
});
