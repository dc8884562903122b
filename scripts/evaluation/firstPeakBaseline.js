import {
  ACCELERATION_THRESHOLD_G,
  GYRO_THRESHOLD_RAD_S,
  LOCKOUT_MS,
  PRONATION_THRESHOLD_RAD_S,
  PRONATION_WINDOW_MS,
} from '../../watch/core/detection/detection.constants.js';
import { getElbowSign, getPronationSign } from '../../watch/core/detection/forearmAxis.js';
import { sumBy } from './statistics.js';

const getAccelerationG = (row) => Math.hypot(row[1], row[2], row[3]);

const isLocalPeakAboveThresholds = (previousRow, row, nextRow) => {
  const accelerationG = getAccelerationG(row);
  return (
    accelerationG > ACCELERATION_THRESHOLD_G &&
    Math.hypot(row[4], row[5], row[6]) > GYRO_THRESHOLD_RAD_S &&
    accelerationG >= getAccelerationG(previousRow) &&
    accelerationG > getAccelerationG(nextRow)
  );
};

const hasPronated = (rows, peakIndex, pronationSign) => {
  const startMs = rows[peakIndex][0] - PRONATION_WINDOW_MS;
  for (let index = peakIndex; index >= 0 && rows[index][0] >= startMs; index -= 1) {
    if (rows[index][4] * pronationSign > PRONATION_THRESHOLD_RAD_S) return true;
  }
  return false;
};

const findPeakIndexes = (rows) => {
  const peakIndexes = [];
  let lockoutEndMs = -Infinity;
  for (let index = 1; index < rows.length - 1; index += 1) {
    const row = rows[index];
    if (row[0] < lockoutEndMs) continue;
    if (!isLocalPeakAboveThresholds(rows[index - 1], row, rows[index + 1])) continue;
    peakIndexes.push(index);
    lockoutEndMs = row[0] + LOCKOUT_MS;
  }
  return peakIndexes;
};

/**
 * The specification read literally, for comparison: the first local acceleration peak above both
 * thresholds, and the side from the sign of the forearm's rotation at that sample.
 */
export const detectFirstPeaks = (rows, handedness) => {
  const peakIndexes = findPeakIndexes(rows);
  const elbowSign = getElbowSign(sumBy(peakIndexes, (index) => rows[index][1]));
  const pronationSign = getPronationSign(elbowSign, handedness);
  return peakIndexes.map((index) => ({
    t: rows[index][0] / 1000,
    detectionTimeS: rows[index + 1][0] / 1000,
    side: rows[index][4] * pronationSign > 0 ? 'forehand' : 'backhand',
    pronationOk: hasPronated(rows, index, pronationSign),
  }));
};
