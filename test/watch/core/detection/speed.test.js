import { detectInPulses } from './motionBuilders';

describe('the speed', () => {
  it('is the peak gyro magnitude × 0.9 m × 3.6', () => {
    const [swing] = detectInPulses([{ timeMs: 500, ax: 4, gx: 12, gy: -16 }]);
    expect(swing).toMatchObject({ peakGyroRadS: 20, speedKmh: 64.8 });
  });

  it('uses a rotation peak that follows the acceleration peak', () => {
    const [swing] = detectInPulses([
      { timeMs: 500, ax: 4 },
      { timeMs: 550, gx: 25 },
    ]);
    expect(swing).toMatchObject({ peakTimeMs: 500, speedKmh: 81 });
  });

  it('is clamped to 420 km/h', () => {
    expect(detectInPulses([{ timeMs: 500, ax: 4, gx: 200 }])[0].speedKmh).toBe(420);
  });
});
