import { generateStroke } from '../../dev/motion/generateMotion.js';
import { STROKE_SHAPES } from '../../dev/motion/strokeShapes.js';
import { playRows } from './playMotion.js';

const shiftTimes = (readings, offsetMs) =>
  readings.map(([timeMs, ...values]) => [timeMs + offsetMs, ...values]);

const replaceFirstReading = (readings, valueIndex, value) =>
  readings.with(0, readings[0].with(valueIndex, value));

/** Each takes the readings of one batch of one sensor. */
const SENSOR_FAULTS = [
  () => [],
  (readings) => readings.slice(0, -12),
  (readings) => [...readings, ...readings],
  (readings) => readings.toReversed(),
  (readings) => readings.filter((_, index) => index % 2 === 0),
  (readings) => shiftTimes(readings, 3.5),
  (readings) => shiftTimes(readings, -20000),
  (readings) => shiftTimes(readings, 700),
  (readings) => replaceFirstReading(readings, 0, null),
  (readings) => replaceFirstReading(readings, 0, 1e9),
  (readings) => replaceFirstReading(readings, 1, null),
  (readings) => replaceFirstReading(readings, 3, -1000),
];

const drawStrokeRows = (random) => {
  const rows = generateStroke({
    stroke: random.drawItem(Object.keys(STROKE_SHAPES)),
    handedness: random.drawBoolean(0.2) ? 'left' : 'right',
    isCrownTowardElbow: random.drawBoolean(0.2),
    intensity: random.drawBoolean(0.05) ? 9 : random.drawUniform(0.5, 2),
  });
  const noise = random.drawItem([0, 0.05, 1.5]);
  // Without its quiet ends, a stroke can fall inside the lockout of the previous one.
  const trimmedRowCount = random.drawItem([0, 0, 20, 33]);
  return rows
    .slice(trimmedRowCount, rows.length - trimmedRowCount)
    .map(([timeMs, ...values]) => [
      timeMs,
      ...values.map((value) => value + random.drawUniform(-noise, noise)),
    ]);
};

/** Plays a few strokes of any kind, sometimes through faulty sensors. */
export const playRandomRally = (watch, random) => {
  const faultProbability = random.drawItem([0, 0, 0.3]);
  const alterReadings = (readings) =>
    random.drawBoolean(faultProbability) ? random.drawItem(SENSOR_FAULTS)(readings) : readings;
  const strokeCount = random.drawInteger(1, 3);
  for (let index = 0; index < strokeCount; index += 1) {
    playRows(watch, drawStrokeRows(random), {
      alterAccelerometer: alterReadings,
      alterGyroscope: alterReadings,
    });
  }
};
