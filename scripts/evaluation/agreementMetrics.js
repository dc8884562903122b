import { isDeepStrictEqual } from 'node:util';
import { mirrorRow, reverseCrown } from '../../dev/motion/wearPosition.js';
import { getAccelerometerReading, getGyroscopeReading } from '../recordings/coreEvents.js';
import { replayRecording } from '../recordings/replayRecording.js';
import { matchSwings } from './matchSwings.js';
import { calculatePercent, sumBy } from './statistics.js';

const BATCH_SIZE = 4;
const GYROSCOPE_DELAY_SAMPLE_COUNT = 6;

const halveSampleRate = (rows) => rows.filter((_, index) => index % 2 === 0);

/** The gyroscope is sampled halfway between accelerometer readings and arrives 60 ms later. */
function* createSeparateSensorEvents(rows) {
  const midpointRows = rows
    .slice(1)
    .map((row, rowIndex) => row.map((value, index) => (value + rows[rowIndex][index]) / 2));

  for (let start = 0; start < rows.length + GYROSCOPE_DELAY_SAMPLE_COUNT; start += BATCH_SIZE) {
    const end = start + BATCH_SIZE;
    const timeMs = rows[Math.min(end, rows.length) - 1][0];
    const accelerometer = rows.slice(start, end).map(getAccelerometerReading);
    const gyroscope = midpointRows
      .slice(
        Math.max(0, start - GYROSCOPE_DELAY_SAMPLE_COUNT),
        Math.max(0, end - GYROSCOPE_DELAY_SAMPLE_COUNT),
      )
      .map(getGyroscopeReading);
    yield { type: 'motion', timeMs, accelerometer, gyroscope: [] };
    yield { type: 'motion', timeMs, accelerometer: [], gyroscope };
  }
}

const compareWithVariant = (recordings, replayVariant) => {
  const variants = recordings.map(replayVariant);
  const pairs = recordings.flatMap(({ swings }, index) =>
    matchSwings(
      variants[index],
      swings.map((swing) => swing.t),
    ).map(({ swing, labelIndex }) => [swing, swings[labelIndex]]),
  );
  const swingCount = sumBy(recordings, ({ swings }) => swings.length);
  const variantSwingCount = sumBy(variants, (swings) => swings.length);
  return {
    countErrorPercent: (100 * Math.abs(variantSwingCount - swingCount)) / swingCount,
    verdictPercent: calculatePercent(pairs, ([first, second]) => first.verdict === second.verdict),
  };
};

const isIdenticalInEveryWearPosition = ({ rows, handedness, swings }) => {
  const otherHandedness = handedness === 'left' ? 'right' : 'left';
  const mirroredRows = rows.map(mirrorRow);
  return [
    replayRecording(rows.map(reverseCrown), handedness),
    replayRecording(mirroredRows, otherHandedness),
    replayRecording(mirroredRows.map(reverseCrown), otherHandedness),
  ].every((variantSwings) => isDeepStrictEqual(variantSwings, swings));
};

/** Compares the `swings` of 100 Hz `recordings` with those of the same motion, delivered otherwise. */
export const calculateAgreementMetrics = (recordings) => {
  const halfRate = compareWithVariant(recordings, ({ rows, handedness }) =>
    replayRecording(halveSampleRate(rows), handedness),
  );
  const separateSensors = compareWithVariant(recordings, ({ rows, handedness }) =>
    replayRecording(rows, handedness, createSeparateSensorEvents),
  );
  return {
    halfRateCountErrorPercent: halfRate.countErrorPercent,
    halfRateVerdictPercent: halfRate.verdictPercent,
    separateSensorCountErrorPercent: separateSensors.countErrorPercent,
    separateSensorVerdictPercent: separateSensors.verdictPercent,
    wearPositionPercent: calculatePercent(recordings, isIdenticalInEveryWearPosition),
  };
};
