import { generateStroke } from '../../../dev/motion/generateMotion';
import { calculateAccuracyMetrics } from '../../../scripts/evaluation/accuracyMetrics';
import { detectFirstPeaks } from '../../../scripts/evaluation/firstPeakBaseline';
import { matchSwings } from '../../../scripts/evaluation/matchSwings';
import { METRICS } from '../../../scripts/evaluation/metrics.constants';
import { listRegressions } from '../../../scripts/evaluation/report';
import { calculateSpliceMetrics } from '../../../scripts/evaluation/spliceMetrics';
import { calculateSpearmanCorrelation } from '../../../scripts/evaluation/statistics';
import { replayRecording } from '../../../scripts/recordings/replayRecording';
import { buildRows, shiftRows } from '../../watch/core/detection/motionBuilders';

/** A recording whose `swings` are 2 s apart and all labelled. */
const createResult = (fields, swings) => ({
  rows: [],
  swings: swings.map((swing, index) => ({ ...swing, t: 2 * index })),
  swingTimes: swings.map((_, index) => 2 * index),
  ...fields,
});

const createDrive = (expectedSide, strokeOptions) => ({
  expectedSide,
  handedness: 'right',
  swingTimes: Array.from({ length: 10 }, (_, index) => 2 * index + 0.55),
  rows: Array.from({ length: 10 }).flatMap((_, index) =>
    shiftRows(generateStroke(strokeOptions), 2000 * index),
  ),
});

describe('matchSwings', () => {
  it('uses each label once, nearest first, up to 0.4 s away', () => {
    const matches = matchSwings([{ t: 1.3 }, { t: 1.4 }, { t: 1.5 }, { t: 5.41 }], [1, 1.5, 5]);
    expect(matches.map((match) => match.labelTimeS)).toEqual([1.5, 1]);
  });
});

describe('calculateSpearmanCorrelation', () => {
  it('gives tied values their mean rank', () => {
    // The ranks are (0.5, 0.5, 2) and (1, 0, 2): 1.5 ÷ √(1.5 × 2).
    expect(calculateSpearmanCorrelation([1, 1, 5], [20, 10, 90])).toBeCloseTo(1.5 / Math.sqrt(3));
  });
});

describe('calculateAccuracyMetrics', () => {
  it('divides false swings by the recorded hours', () => {
    const result = createResult({ dataset: 'no_swing', rows: [[0], [1800000]] }, [{}, {}, {}]);
    expect(calculateAccuracyMetrics([result]).falseSwingsPerHour).toBe(6);
  });

  it('weights backhand drives by a half in the side accuracy', () => {
    const [forehand, backhand] = [{ side: 'forehand' }, { side: 'backhand' }];
    const { balancedSidePercent } = calculateAccuracyMetrics([
      createResult({ dataset: 'clear', expectedSide: 'forehand' }, [forehand]),
      createResult({ dataset: 'drive', expectedSide: 'forehand' }, [forehand]),
      createResult({ dataset: 'drive', expectedSide: 'backhand' }, [forehand, backhand]),
    ]);
    expect(balancedSidePercent).toBe(25 + 25 + 25);
  });

  it('averages tap rates by player, not by swing', () => {
    const fields = { dataset: 'clear', coachWristRating: 5 };
    const { ratedFiveTapPercent } = calculateAccuracyMetrics([
      createResult(fields, [{ pronationOk: true }]),
      createResult(fields, Array(3).fill({ pronationOk: false })),
    ]);
    expect(ratedFiveTapPercent).toBe(50);
  });
});

describe('calculateSpliceMetrics', () => {
  it('counts the pairings that read 15/10/5, whichever way each player wore the watch', () => {
    const drives = [
      createDrive('forehand', { stroke: 'pronatedForehand', isCrownTowardElbow: true }),
      createDrive('backhand', { stroke: 'backhand' }),
      createDrive('backhand', { stroke: 'flatPush' }),
    ];
    expect(calculateSpliceMetrics(drives, replayRecording)).toEqual({
      splicedTotalPercent: 100,
      splicedCountsPercent: 50,
    });
  });
});

describe('detectFirstPeaks', () => {
  it('takes the wind-up for the stroke', () => {
    const rows = buildRows([
      { timeMs: 500, durationMs: 80, ax: 3, gx: -9 },
      { timeMs: 600, durationMs: 80, ax: 5, gx: 20 },
    ]);
    expect(detectFirstPeaks(rows, 'right')).toMatchObject([{ t: 0.5, side: 'backhand' }]);
  });
});

describe('listRegressions', () => {
  const floors = Object.fromEntries(METRICS.map(({ key, floor }) => [key, floor]));

  it('lists the metrics that are worse than their floor or have no data', () => {
    const regressions = listRegressions({
      ...floors,
      clearF1: floors.clearF1 - 0.1,
      driveF1: NaN,
      falseSwingsPerHour: floors.falseSwingsPerHour + 1,
      latencyP95Ms: floors.latencyP95Ms - 10,
    });
    expect(regressions.map(({ key }) => key)).toEqual(['clearF1', 'driveF1', 'falseSwingsPerHour']);
  });
});
