import { STROKE_SHAPES } from './strokeShapes.js';
import { mirrorRow, reverseCrown } from './wearPosition.js';

export const SAMPLE_INTERVAL_MS = 10;
export const STROKE_DURATION_MS = 1000;
export const IMPACT_TIME_MS = 550;

const GRAVITY_G = 1;

const listSampleTimes = (durationMs) =>
  Array.from(
    { length: Math.ceil(durationMs / SAMPLE_INTERVAL_MS) },
    (_, index) => index * SAMPLE_INTERVAL_MS,
  );

const sumPulses = (pulses, offsetMs) =>
  pulses.reduce(
    (sum, [amplitude, centreMs, widthMs]) =>
      sum + amplitude * Math.exp(-0.5 * ((offsetMs - centreMs) / widthMs) ** 2),
    0,
  );

// Adding 0 turns -0 into 0, so rows are unchanged by a JSON round trip.
const roundToSensorResolution = (value) => Math.round(value * 1000) / 1000 + 0;

/** Returns 100 Hz rows `[timeMs, ax, ay, az, gx, gy, gz]` of a still wrist, display up. */
export const generateRest = ({ durationMs }) =>
  listSampleTimes(durationMs).map((timeMs) => [timeMs, 0, 0, GRAVITY_G, 0, 0, 0]);

/**
 * Returns one second of 100 Hz rows `[timeMs, ax, ay, az, gx, gy, gz]`, from rest to rest.
 * `intensity` scales the arm's motion and not the forearm's rotation, so from 0.8 to 2 it changes
 * the speed and keeps the side and the verdict.
 */
export const generateStroke = ({
  stroke,
  handedness = 'right',
  isCrownTowardElbow = false,
  intensity = 1,
}) => {
  const shape = STROKE_SHAPES[stroke];
  if (!shape) {
    const strokeNames = Object.keys(STROKE_SHAPES).join(', ');
    throw new RangeError(`stroke must be one of ${strokeNames}, got ${stroke}`);
  }

  return listSampleTimes(STROKE_DURATION_MS)
    .map((timeMs) => {
      const offsetMs = timeMs - IMPACT_TIME_MS;
      return [
        timeMs,
        intensity * sumPulses(shape.ax, offsetMs),
        intensity * sumPulses(shape.ay, offsetMs),
        intensity * sumPulses(shape.az, offsetMs) + GRAVITY_G,
        sumPulses(shape.gx, offsetMs),
        intensity * sumPulses(shape.gy, offsetMs),
        intensity * sumPulses(shape.gz, offsetMs),
      ];
    })
    .map((row) => (handedness === 'left' ? mirrorRow(row) : row))
    .map((row) => (isCrownTowardElbow ? row : reverseCrown(row)))
    .map((row) => row.map(roundToSensorResolution));
};
