import { MAX_SAMPLE_INTERVAL_MS } from './detection.constants.js';

/** Far above the range of any watch sensor, in g and in rad/s. */
const MAX_READING_VALUE = 1000;

/** A shorter step back is a repeated delivery; a longer one is a clock reset. */
const MAX_REDELIVERY_MS = 10000;

/** Bounds memory while the other sensor is silent: 10 s at 200 Hz. */
const MAX_QUEUE_LENGTH = 2000;

const createStream = () => ({ queue: [], acceptedTimeMs: null, receivedTimeMs: 0 });

export const createSensorPairing = () => ({
  accelerometer: createStream(),
  gyroscope: createStream(),
});

const isValidValue = (value) =>
  typeof value === 'number' && value < MAX_READING_VALUE && value > -MAX_READING_VALUE;

/**
 * Queues the valid readings in ascending time. A jump of the clock is accepted only when the next
 * reading continues from it, so one wrong timestamp costs one reading.
 */
const enqueueReadings = (stream, readings) => {
  for (let index = 0; index < readings.length; index += 1) {
    const reading = readings[index];
    const timeMs = reading[0];
    if (!Number.isFinite(timeMs)) continue;
    if (!isValidValue(reading[1]) || !isValidValue(reading[2]) || !isValidValue(reading[3])) {
      continue;
    }

    const receivedIntervalMs = timeMs - stream.receivedTimeMs;
    stream.receivedTimeMs = timeMs;

    if (stream.acceptedTimeMs !== null) {
      const intervalMs = timeMs - stream.acceptedTimeMs;
      if (intervalMs > MAX_SAMPLE_INTERVAL_MS || intervalMs < -MAX_REDELIVERY_MS) {
        if (receivedIntervalMs <= 0 || receivedIntervalMs > MAX_SAMPLE_INTERVAL_MS) continue;
        if (intervalMs < 0) stream.queue = [];
      } else if (intervalMs <= 0) {
        continue;
      }
    }
    stream.acceptedTimeMs = timeMs;
    stream.queue.push(reading);
  }
};

const dequeueReadings = (stream, consumedCount) => {
  stream.queue.splice(0, Math.max(consumedCount, stream.queue.length - MAX_QUEUE_LENGTH));
};

const interpolateReading = (before, after, timeMs) => {
  const fraction = (timeMs - before[0]) / (after[0] - before[0]);
  return [
    timeMs,
    before[1] + (after[1] - before[1]) * fraction,
    before[2] + (after[2] - before[2]) * fraction,
    before[3] + (after[3] - before[3]) * fraction,
  ];
};

const createSample = (acceleration, rotation) => ({
  timeMs: acceleration[0],
  ax: acceleration[1],
  ay: acceleration[2],
  az: acceleration[3],
  gx: rotation[1],
  gy: rotation[2],
  gz: rotation[3],
});

/**
 * Takes `[timeMs, x, y, z]` readings and returns one sample for each accelerometer reading that
 * the gyroscope has reached. Only rotation is interpolated, which keeps acceleration peaks sharp.
 */
export const pairSensorReadings = (pairing, accelerometer, gyroscope) => {
  enqueueReadings(pairing.accelerometer, accelerometer);
  enqueueReadings(pairing.gyroscope, gyroscope);

  const accelerations = pairing.accelerometer.queue;
  const rotations = pairing.gyroscope.queue;
  const samples = [];
  let accelerationIndex = 0;
  let rotationIndex = 0;

  while (accelerationIndex < accelerations.length && rotations.length > 0) {
    const acceleration = accelerations[accelerationIndex];
    const timeMs = acceleration[0];
    while (rotationIndex + 1 < rotations.length && rotations[rotationIndex + 1][0] <= timeMs) {
      rotationIndex += 1;
    }

    const before = rotations[rotationIndex];
    if (before[0] === timeMs) {
      samples.push(createSample(acceleration, before));
    } else if (before[0] < timeMs) {
      if (rotationIndex + 1 === rotations.length) break;
      const after = rotations[rotationIndex + 1];
      if (after[0] - before[0] <= MAX_SAMPLE_INTERVAL_MS) {
        samples.push(createSample(acceleration, interpolateReading(before, after, timeMs)));
      }
    }
    accelerationIndex += 1;
  }

  dequeueReadings(pairing.accelerometer, accelerationIndex);
  dequeueReadings(pairing.gyroscope, rotationIndex);
  return samples;
};
