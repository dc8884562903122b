import { generateStroke } from '../../dev/motion/generateMotion.js';
import { getAccelerometerReading, getGyroscopeReading } from '../recordings/coreEvents.js';

const BATCH_ROW_COUNT = 25;

const keepReadings = (readings) => readings;

/**
 * Dispatches `rows` in batches, with their times moved to the clock of `watch`. The two `alter`
 * functions take and return the readings of one batch.
 */
export const playRows = (
  watch,
  rows,
  { alterAccelerometer = keepReadings, alterGyroscope = keepReadings } = {},
) => {
  if (rows.length === 0) return;
  const offsetMs = watch.timeMs + 10 - rows[0][0];
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    const batch = rows
      .slice(index, index + BATCH_ROW_COUNT)
      .map(([timeMs, ...values]) => [timeMs + offsetMs, ...values]);
    watch.advanceClock(Math.max(batch.at(-1)[0] - watch.timeMs, 0));
    watch.dispatch('motion', {
      accelerometer: alterAccelerometer(batch.map(getAccelerometerReading)),
      gyroscope: alterGyroscope(batch.map(getGyroscopeReading)),
    });
  }
};

export const playStroke = (watch, stroke = 'pronatedForehand') =>
  playRows(watch, generateStroke({ stroke }));
