import { mean } from 'd3-array';
import { roundToTenth } from '../../watch/core/detection/rounding';
import { createRandom } from '../random/createRandom';
import { generateHeartRate, isWithinRanges } from './sampleHeartRate';
import { generateSwings } from './sampleSwings';

const DEFAULT_START_MS = Date.UTC(2026, 5, 10, 17);
const SECONDS_PER_SWING = 6;

const findMax = (values) => values.reduce((max, value) => Math.max(max, value), 0);

export const calculateDurationS = ({ activeSeconds, pauses = [] }) =>
  pauses.reduce((total, pause) => total + pause.endT - pause.startT, activeSeconds);

const createSampleId = (seed) => `5a3b1e00-0000-4000-8000-${String(seed).padStart(12, '0')}`;

const summarizeSwings = (swings) => {
  const speedsKmh = swings.map((swing) => swing.speedKmh);
  const forehandCount = swings.filter((swing) => swing.side === 'forehand').length;
  return {
    swingCount: swings.length,
    forehandCount,
    backhandCount: swings.length - forehandCount,
    pronationCorrectCount: swings.filter((swing) => swing.pronationOk).length,
    avgSpeedKmh: swings.length > 0 ? roundToTenth(mean(speedsKmh)) : null,
    maxSpeedKmh: findMax(speedsKmh),
  };
};

const summarizeHeartRate = (hr, pauses) => {
  const activeBpms = hr.filter(({ t }) => !isWithinRanges(pauses, t)).map(({ bpm }) => bpm);
  return {
    avgHr: activeBpms.length > 0 ? Math.round(mean(activeBpms)) : null,
    maxHr: hr.length > 0 ? findMax(hr.map(({ bpm }) => bpm)) : null,
  };
};

/**
 * Returns `{ session, swings, hr }` without the ids that a payload repeats in every item.
 * `seed` decides the id and every random value. `skill` runs from 0 (beginner) to 1.
 * `pauses` and `hrGaps` are lists of `{ startT, endT }`. `hrIntervalS: null` gives no heart rate.
 */
export const createSampleSession = ({
  seed = 1,
  startMs = DEFAULT_START_MS,
  activeSeconds = 45 * 60,
  swingCount = Math.round(activeSeconds / SECONDS_PER_SWING),
  skill = 0.6,
  pauses = [],
  hrIntervalS = 5,
  hrGaps = [],
  note = '',
  healthSynced = false,
} = {}) => {
  const random = createRandom(seed);
  const durationS = calculateDurationS({ activeSeconds, pauses });
  const swings = generateSwings(random, { swingCount, activeSeconds, pauses, skill });
  const hr =
    hrIntervalS === null
      ? []
      : generateHeartRate(random, { swings, durationS, hrIntervalS, hrGaps });
  const session = {
    id: createSampleId(seed),
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + durationS * 1000).toISOString(),
    // Subtracting from 0 avoids -0, which a JSON round trip would change.
    utcOffsetMinutes: 0 - new Date(startMs).getTimezoneOffset(),
    activeSeconds,
    pauses,
    ...summarizeSwings(swings),
    ...summarizeHeartRate(hr, pauses),
    calories: roundToTenth((activeSeconds / 60) * random.drawUniform(6.8, 8.4)),
    zoneSeconds: [0, 0, 0, 0, 0],
    healthSynced,
    note,
    source: 'watch',
  };
  return { session, swings, hr };
};

/** Returns a valid payload. The options are those of `createSampleSession`. */
export const createSamplePayload = (options) => {
  const { session, swings, hr } = createSampleSession(options);
  const sessionId = session.id;
  return {
    version: 1,
    session,
    swings: swings.map((swing, index) => ({
      id: `${sessionId}-${index + 1}`,
      sessionId,
      ...swing,
    })),
    hr: hr.map((sample) => ({ sessionId, ...sample })),
  };
};

/** Returns `payload` without the optional fields of version 1. */
export const omitOptionalFields = (payload) => {
  const { pauses, utcOffsetMinutes, ...session } = payload.session;
  return { ...payload, session, swings: payload.swings.map(({ pronationRadS, ...rest }) => rest) };
};
