import { z } from 'zod';
import {
  MAX_BPM,
  MAX_HR_SAMPLE_COUNT,
  MAX_ROTATION_RAD_S,
  MAX_SPEED_KMH,
  MAX_SWING_COUNT,
} from './payload';
import { MAX_SESSION_SECONDS } from './payloadConsistency';
import { MS_PER_S } from './sessionTime';
import { createValidationError, parseJson, parseValue } from './validation';

// A detail record holds one column of scaled integers per field, to keep it small.
const SPEED_SCALE = 10;
const ROTATION_SCALE = 100;
const FOREHAND_FLAG = 1;
const PRONATION_OK_FLAG = 2;
const MAX_SCALED_ROTATION = MAX_ROTATION_RAD_S * ROTATION_SCALE;

/** One predicate per column, because a schema per value is many times slower in an interpreter. */
const defineColumn = (maxLength, min, max, { isNullable = false } = {}) => {
  const isValidValue = (value) =>
    Number.isInteger(value) ? value >= min && value <= max : isNullable && value === null;
  return z.custom(
    (column) => Array.isArray(column) && column.length <= maxLength && column.every(isValidValue),
    `at most ${maxLength} integers from ${min} to ${max}`,
  );
};

const recordSchema = z.object({
  swings: z.object({
    intervalMs: defineColumn(MAX_SWING_COUNT, 0, MAX_SESSION_SECONDS * MS_PER_S),
    flags: defineColumn(MAX_SWING_COUNT, 0, FOREHAND_FLAG + PRONATION_OK_FLAG),
    speed: defineColumn(MAX_SWING_COUNT, 0, MAX_SPEED_KMH * SPEED_SCALE),
    peakGyro: defineColumn(MAX_SWING_COUNT, 0, MAX_SCALED_ROTATION),
    pronation: defineColumn(MAX_SWING_COUNT, -MAX_SCALED_ROTATION, MAX_SCALED_ROTATION, {
      isNullable: true,
    }),
  }),
  hr: z.object({
    intervalS: defineColumn(MAX_HR_SAMPLE_COUNT, 0, MAX_SESSION_SECONDS),
    runLength: defineColumn(MAX_HR_SAMPLE_COUNT, 1, MAX_HR_SAMPLE_COUNT),
    bpm: defineColumn(MAX_HR_SAMPLE_COUNT, 1, MAX_BPM),
  }),
});

const sortByTime = (items) => [...items].sort((first, second) => first.t - second.t);

const calculateIntervals = (times) => times.map((time, index) => time - (times[index - 1] ?? 0));

const encodeFlags = (swing) =>
  (swing.side === 'forehand' ? FOREHAND_FLAG : 0) + (swing.pronationOk ? PRONATION_OK_FLAG : 0);

const encodeRotation = (radS) => (radS === undefined ? null : Math.round(radS * ROTATION_SCALE));

const encodeSwings = (swings) => ({
  intervalMs: calculateIntervals(swings.map((swing) => Math.round(swing.t * MS_PER_S))),
  flags: swings.map(encodeFlags),
  speed: swings.map((swing) => Math.round(swing.speedKmh * SPEED_SCALE)),
  peakGyro: swings.map((swing) => encodeRotation(swing.peakGyroRadS)),
  pronation: swings.map((swing) => encodeRotation(swing.pronationRadS)),
});

/** Samples are mostly evenly spaced, so their intervals are run-length encoded. */
const encodeHrSamples = (samples) => {
  const intervalS = [];
  const runLength = [];
  let previousT = 0;
  for (const { t } of samples) {
    const lastIndex = intervalS.length - 1;
    if (intervalS[lastIndex] === t - previousT) {
      runLength[lastIndex] += 1;
    } else {
      intervalS.push(t - previousT);
      runLength.push(1);
    }
    previousT = t;
  }
  return { intervalS, runLength, bpm: samples.map((sample) => sample.bpm) };
};

/** Returns the text of the detail record, at the watch's precision: 1 ms, 0.1 km/h, 0.01 rad/s. */
export const encodeDetail = ({ swings, hr }) =>
  JSON.stringify({ swings: encodeSwings(sortByTime(swings)), hr: encodeHrSamples(sortByTime(hr)) });

const assertEqualLengths = (columns, name) => {
  const rowCount = Object.values(columns)[0].length;
  for (const [columnName, column] of Object.entries(columns)) {
    if (column.length !== rowCount) {
      throw createValidationError(`${name}.${columnName}`, `${rowCount} in length`, column);
    }
  }
};

/** Returns the columns in `text`, or throws a `ValidationError`. */
export const parseDetailRecord = (text, name = 'detail') => {
  const record = parseValue(recordSchema, parseJson(text, name), name);
  assertEqualLengths(record.swings, `${name}.swings`);
  const { bpm, ...runs } = record.hr;
  assertEqualLengths(runs, `${name}.hr`);
  const sampleCount = runs.runLength.reduce((sum, length) => sum + length, 0);
  if (bpm.length !== sampleCount) {
    throw createValidationError(`${name}.hr.bpm`, `${sampleCount} in length`, bpm);
  }
  return record;
};

const decodeSwings = ({ intervalMs, flags, speed, peakGyro, pronation }) => {
  let elapsedMs = 0;
  return intervalMs.map((interval, index) => {
    elapsedMs += interval;
    const swing = {
      t: elapsedMs / MS_PER_S,
      side: flags[index] & FOREHAND_FLAG ? 'forehand' : 'backhand',
      speedKmh: speed[index] / SPEED_SCALE,
      pronationOk: (flags[index] & PRONATION_OK_FLAG) !== 0,
      peakGyroRadS: peakGyro[index] / ROTATION_SCALE,
    };
    if (pronation[index] !== null) swing.pronationRadS = pronation[index] / ROTATION_SCALE;
    return swing;
  });
};

const decodeHrSamples = ({ intervalS, runLength, bpm }) => {
  const samples = [];
  let t = 0;
  runLength.forEach((length, runIndex) => {
    for (let count = 0; count < length; count += 1) {
      t += intervalS[runIndex];
      samples.push({ t, bpm: bpm[samples.length] });
    }
  });
  return samples;
};

/** Returns `{ swings, hr }` in time order, or throws a `ValidationError`. */
export const decodeDetail = (text) => {
  const record = parseDetailRecord(text);
  return { swings: decodeSwings(record.swings), hr: decodeHrSamples(record.hr) };
};
