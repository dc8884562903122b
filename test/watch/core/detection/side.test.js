import { buildRows, detectInPulses, detectInRows } from './motionBuilders';

const ARM_SWING = { timeMs: 600, ax: 4, gy: -12 };
const PALM_FIRST = { timeMs: 430, durationMs: 260, az: -4 };

const detectSide = (...pulses) => detectInPulses(pulses)[0].side;

describe('the side', () => {
  it.each([
    ['right', 9, 'forehand'],
    ['right', -9, 'backhand'],
    ['left', 9, 'backhand'],
    ['left', -9, 'forehand'],
  ])('of a %s-hander with gx at %d rad/s is %s', (handedness, gx, expectedSide) => {
    const [swing] = detectInRows(buildRows([{ timeMs: 600, ax: 4, gx }]), handedness);
    expect(swing.side).toBe(expectedSide);
  });

  it('is forehand for a beginner who leads with the palm and supinates a little', () => {
    expect(detectSide({ ...ARM_SWING, gx: -3 }, PALM_FIRST)).toBe('forehand');
  });

  it('is backhand for the same turn without the palm leading', () => {
    expect(detectSide({ ...ARM_SWING, gx: -3 })).toBe('backhand');
  });

  it('follows a decisive turn about one axis, whichever way the palm faces', () => {
    expect(detectSide({ timeMs: 600, ax: 4, gx: -9 }, PALM_FIRST)).toBe('backhand');
  });

  it('does not take gravity on a display that faces down for a leading palm', () => {
    const [swing] = detectInPulses([{ ...ARM_SWING, gx: -4 }], { gravity: [0, 0, -1] });
    expect(swing.side).toBe('backhand');
  });

  it.each([
    [14, 'forehand'],
    [-14, 'backhand'],
  ])('follows an early turn of %d rad/s despite an opposite gyro bias', (gx, expectedSide) => {
    const bias = { timeMs: 600, durationMs: 2000, gx: -0.05 * Math.sign(gx) };
    expect(detectSide({ timeMs: 460, durationMs: 100, gx }, ARM_SWING, bias)).toBe(expectedSide);
  });

  it('is backhand when a wind-up pronates faster than the stroke supinates', () => {
    expect(detectSide({ timeMs: 430, gx: 14 }, { ...ARM_SWING, gx: -9 })).toBe('backhand');
  });

  it('is forehand when the pronation comes early and is never reversed', () => {
    expect(detectSide({ timeMs: 480, gx: 14 }, ARM_SWING)).toBe('forehand');
  });
});
