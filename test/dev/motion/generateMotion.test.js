import { generateRest, generateStroke } from '../../../dev/motion/generateMotion';
import { detectInRows, shiftRows } from '../../watch/core/detection/motionBuilders';

const STROKE_RESULTS = [
  ['pronatedForehand', 'forehand', 'correct'],
  ['almostForehand', 'forehand', 'nearThreshold'],
  ['flatPush', 'forehand', 'belowThreshold'],
  ['backhand', 'backhand', 'correct'],
];
const STROKES = STROKE_RESULTS.map(([stroke]) => stroke);

describe('generateStroke', () => {
  it.each(STROKE_RESULTS)('makes a %s one %s, %s, at any intensity', (stroke, side, verdict) => {
    for (const intensity of [0.8, 1, 2]) {
      expect(detectInRows(generateStroke({ stroke, intensity }))).toMatchObject([
        { side, verdict },
      ]);
    }
  });

  it.each(STROKES)('starts and ends a %s at rest', (stroke) => {
    const rows = generateStroke({ stroke });
    for (const [, ...readings] of [rows[0], rows.at(-1)]) {
      expect(readings).toEqual([0, 0, 1, 0, 0, 0].map((value) => expect.closeTo(value, 1)));
    }
  });

  it('is counted straight after any much harder stroke', () => {
    for (const firstStroke of STROKES) {
      for (const secondStroke of STROKES) {
        const firstRows = generateStroke({ stroke: firstStroke, intensity: 2 });
        const secondRows = generateStroke({ stroke: secondStroke, intensity: 0.8 });
        expect(detectInRows([...firstRows, ...shiftRows(secondRows, 1000)])).toHaveLength(2);
      }
    }
  });

  it('is faster at a higher intensity', () => {
    const [gentleSwing] = detectInRows(generateStroke({ stroke: 'pronatedForehand' }));
    const [hardSwing] = detectInRows(
      generateStroke({ stroke: 'pronatedForehand', intensity: 1.2 }),
    );
    expect(hardSwing.speedKmh).toBeGreaterThan(gentleSwing.speedKmh);
  });

  it('names an unknown stroke', () => {
    expect(() => generateStroke({ stroke: 'smash' })).toThrow(/stroke must be one of .*got smash/);
  });
});

describe('generateRest', () => {
  it('returns gravity alone at 100 Hz from time 0', () => {
    expect(generateRest({ durationMs: 20 })).toEqual([
      [0, 0, 0, 1, 0, 0, 0],
      [10, 0, 0, 1, 0, 0, 0],
    ]);
  });
});
