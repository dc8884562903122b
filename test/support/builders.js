const SWING_INTERVAL_S = 2;

let sessionNumber = 0;

const createSessionId = () => {
  sessionNumber += 1;
  return `00000000-0000-4000-8000-${String(sessionNumber).padStart(12, '0')}`;
};

const calculateMean = (values) =>
  values.length > 0 ? values.reduce((sum, value) => sum + value, 0) / values.length : null;

/** Returns `count` equal swings; by default correct forehands at 60 km/h. */
export const buildSwings = (count, fields) =>
  Array.from({ length: count }, () => ({
    side: 'forehand',
    speedKmh: 60,
    pronationOk: fields?.side !== 'backhand',
    pronationRadS: fields?.pronationOk === false ? 5 : 12,
    peakGyroRadS: 18.52,
    ...fields,
  }));

/** Returns a valid payload whose totals follow from `swings` and `hr`. Other fields go to `session`. */
export const buildPayload = ({
  id = createSessionId(),
  startedAt = '2027-01-10T09:00:00.000Z',
  activeSeconds = 1800,
  pauses = [],
  swings = [...buildSwings(10), ...buildSwings(5, { side: 'backhand' })],
  hr = [
    { t: 0, bpm: 120 },
    { t: 10, bpm: 140 },
    { t: 20, bpm: 160 },
  ],
  ...sessionFields
} = {}) => {
  const pausedSeconds = pauses.reduce((sum, pause) => sum + pause.endT - pause.startT, 0);
  const speeds = swings.map((swing) => swing.speedKmh);
  const bpms = hr.map((sample) => sample.bpm);
  const forehandCount = swings.filter((swing) => swing.side === 'forehand').length;
  const intervalS = Math.min(SWING_INTERVAL_S, activeSeconds / swings.length);
  return {
    version: 1,
    session: {
      id,
      startedAt,
      endedAt: new Date(
        Date.parse(startedAt) + (activeSeconds + pausedSeconds) * 1000,
      ).toISOString(),
      activeSeconds,
      pauses,
      swingCount: swings.length,
      forehandCount,
      backhandCount: swings.length - forehandCount,
      pronationCorrectCount: swings.filter((swing) => swing.pronationOk).length,
      avgSpeedKmh: calculateMean(speeds),
      maxSpeedKmh: Math.max(0, ...speeds),
      avgHr: hr.length > 0 ? Math.round(calculateMean(bpms)) : null,
      maxHr: hr.length > 0 ? Math.max(...bpms) : null,
      calories: 200,
      zoneSeconds: [0, 0, 0, 0, 0],
      healthSynced: false,
      note: '',
      source: 'watch',
      ...sessionFields,
    },
    swings: swings.map((swing, index) => ({
      id: `${id}-${index + 1}`,
      sessionId: id,
      t: index * intervalS,
      ...swing,
    })),
    hr: hr.map((sample) => ({ sessionId: id, ...sample })),
  };
};

/** Returns a session summary, for rules that never read the swings. */
export const buildSession = (fields) => buildPayload(fields).session;
