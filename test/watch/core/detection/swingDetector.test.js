import * as fc from 'fast-check';
import { generateRest, generateStroke } from '../../../../dev/motion/generateMotion';
import {
  clearSampleHistory,
  createSwingDetector,
  detectSwings,
} from '../../../../watch/core/detection/swingDetector';
import {
  buildRows,
  createBatch,
  detectInRows,
  listPeakTimesMs,
  PROPERTY_OPTIONS,
  shiftRows,
} from './motionBuilders';

const RALLY_ROWS = ['pronatedForehand', 'backhand', 'almostForehand', 'flatPush'].flatMap(
  (stroke, index) => shiftRows(generateStroke({ stroke }), 1000 * index),
);
const RALLY_VERDICTS = ['correct', 'correct', 'nearThreshold', 'belowThreshold'];
const SWING_ROWS = buildRows([{ timeMs: 500, ax: 4, gx: 15 }]);

const detectRowByRow = (rows, detector = createSwingDetector()) =>
  rows.flatMap((row) => detectSwings(detector, createBatch([row]), 'right'));

const listVerdicts = (swings) => swings.map((swing) => swing.verdict);

describe('detectSwings', () => {
  it('gives the same swings however the two sensors are batched and interleaved', () => {
    const expectedSwings = detectInRows(RALLY_ROWS);
    const batchSizesArbitrary = fc.array(fc.tuple(fc.nat(40), fc.nat(40)), { size: 'medium' });
    fc.assert(
      fc.property(batchSizesArbitrary, (batchSizes) => {
        const detector = createSwingDetector();
        const { accelerometer, gyroscope } = createBatch(RALLY_ROWS);
        const swings = [...batchSizes, [Infinity, Infinity]].flatMap(([firstSize, secondSize]) => {
          const batch = {
            accelerometer: accelerometer.splice(0, firstSize),
            gyroscope: gyroscope.splice(0, secondSize),
          };
          return detectSwings(detector, batch, 'right');
        });
        expect(swings).toEqual(expectedSwings);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the same verdicts when the sensors sample alternately at 50 Hz', () => {
    const { accelerometer } = createBatch(RALLY_ROWS.filter((_, index) => index % 2 === 0));
    const { gyroscope } = createBatch(RALLY_ROWS.filter((_, index) => index % 2 === 1));
    const swings = detectSwings(createSwingDetector(), { accelerometer, gyroscope }, 'right');
    expect(listVerdicts(swings)).toEqual(RALLY_VERDICTS);
  });

  it('does not count the swings of a batch that is delivered twice', () => {
    expect(detectRowByRow([...RALLY_ROWS, ...RALLY_ROWS])).toHaveLength(4);
  });

  it('does not confirm a peak across a gap', () => {
    const rows = [...SWING_ROWS.slice(0, 48), ...shiftRows(SWING_ROWS.slice(70), 5000)];
    expect(detectRowByRow(rows)).toEqual([]);
  });

  it('counts a stroke once when a gap splits it', () => {
    const rows = [...SWING_ROWS.slice(0, 48), ...shiftRows(SWING_ROWS.slice(48), 5000)];
    expect(detectRowByRow(rows)).toHaveLength(1);
  });

  it('loses no swing to one wrong timestamp after the first', () => {
    const indexArbitrary = fc.integer({ min: 1, max: RALLY_ROWS.length - 1 });
    const timeArbitrary = fc.oneof(fc.double(), fc.integer({ min: -20000, max: 20000 }));
    fc.assert(
      fc.property(indexArbitrary, timeArbitrary, (index, timeMs) => {
        const rows = RALLY_ROWS.with(index, RALLY_ROWS[index].with(0, timeMs));
        expect(detectRowByRow(rows)).toHaveLength(4);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('goes on detecting after a whole stroke with wrong timestamps', () => {
    const swings = detectRowByRow([...shiftRows(SWING_ROWS, 9e12), ...RALLY_ROWS]);
    expect(listVerdicts(swings.slice(1))).toEqual(RALLY_VERDICTS);
  });

  it('creates no swing from samples that are not finite', () => {
    const rows = generateRest({ durationMs: 2000 }).map((row, index) =>
      index % 7 === 0 ? [row[0], Infinity, NaN, 9, 20, -Infinity, 0] : row,
    );
    expect(detectRowByRow(rows)).toEqual([]);
  });

  it('returns only finite numbers for arbitrary readings', () => {
    const valueArbitrary = fc.oneof(fc.integer({ min: -30, max: 30 }), fc.double());
    const stepArbitrary = fc.constantFrom(10, 10, 10, 10, 10, 10, 90, 0, -30, 400, -20000);
    const rowArbitrary = fc.tuple(stepArbitrary, ...Array(6).fill(valueArbitrary));
    fc.assert(
      fc.property(fc.array(rowArbitrary, { minLength: 100, maxLength: 200 }), (steppedRows) => {
        let timeMs = 0;
        const rows = steppedRows.map((row) => row.with(0, (timeMs += row[0])));
        for (const { side, verdict, ...numbers } of detectRowByRow(rows)) {
          expect(Object.values(numbers).every(Number.isFinite)).toBe(true);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('clearSampleHistory', () => {
  it('discards a peak that was not yet confirmed', () => {
    const detector = createSwingDetector();
    detectRowByRow(SWING_ROWS.slice(0, 60), detector);
    clearSampleHistory(detector);
    expect(detectRowByRow(SWING_ROWS.slice(60), detector)).toEqual([]);
  });

  it('accepts timestamps that start again', () => {
    const detector = createSwingDetector();
    detectRowByRow(SWING_ROWS, detector);
    clearSampleHistory(detector);
    expect(listPeakTimesMs(detectRowByRow(SWING_ROWS, detector))).toEqual([500]);
  });
});
