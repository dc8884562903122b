import { median } from 'simple-statistics';
import { MAX_SESSION_MS, MAX_SWING_COUNT } from '../../watch/core/core.constants.js';
import { MAX_SAMPLE_INTERVAL_MS } from '../../watch/core/detection/detection.constants.js';
import { RecordingError } from './parseRecording.js';

/** 2,000 rows a second: faster than any watch, slower than 50 Hz with `t` in minutes. */
const MIN_SAMPLE_INTERVAL_MS = 0.5;

/** The core confirms a peak sooner than this. */
const MAX_DETECTION_DELAY_S = 0.5;

const MS_PER_HOUR = 3600000;

/** Throws a RecordingError for `rows` that would replay as no swing whatever motion they hold. */
export const validateSampleTimes = (rows, fileName) => {
  if (rows.length === 0) {
    throw new RecordingError(`${fileName}: the file has a header but no data rows`);
  }
  const intervalsMs = rows
    .slice(1)
    .map((row, index) => row[0] - rows[index][0])
    .filter((intervalMs) => intervalMs > 0);
  if (intervalsMs.length === 0) throw new RecordingError(`${fileName}: column "t" never increases`);

  const medianIntervalMs = median(intervalsMs);
  if (medianIntervalMs < MIN_SAMPLE_INTERVAL_MS || medianIntervalMs > MAX_SAMPLE_INTERVAL_MS) {
    throw new RecordingError(
      `${fileName}: rows are ${Number((medianIntervalMs / 1000).toPrecision(3))} s apart; ` +
        'column "t" must be in seconds, at 50 to 200 rows a second',
    );
  }
};

/** A session clamps swing times to its own span. Throws a RecordingError for a clamped `t`. */
export const validateSwingTimes = (swings, fileName) => {
  const clampedSwing = swings.find(
    ({ t, detectionTimeS }) => detectionTimeS < t || detectionTimeS > t + MAX_DETECTION_DELAY_S,
  );
  if (clampedSwing === undefined) return;
  throw new RecordingError(
    `${fileName}: the swing detected at ${clampedSwing.detectionTimeS} s is outside the session; ` +
      `split the file where column "t" restarts, and after ${MAX_SESSION_MS / MS_PER_HOUR} hours ` +
      `or ${MAX_SWING_COUNT} swings`,
  );
};
