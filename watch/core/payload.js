import { PAYLOAD_VERSION } from './core.constants.js';
import { roundToTenth } from './detection/rounding.js';
import { calculateAverageHeartRate, findMaxHeartRate } from './heartRate.js';
import { calculateCalories, getActiveSeconds, isPronationOk } from './session.js';

const calculateAverageSpeed = (swings) => {
  if (swings.length === 0) return null;
  const speedSumKmh = swings.reduce((sum, swing) => sum + swing.speedKmh, 0);
  return roundToTenth(speedSumKmh / swings.length);
};

export const describeSwing = (swing) => ({
  t: swing.elapsedMs / 1000,
  side: swing.side,
  speedKmh: swing.speedKmh,
  pronationOk: isPronationOk(swing),
  pronationRadS: swing.pronationRadS,
  peakGyroRadS: swing.peakGyroRadS,
});

export const buildPayload = (session) => ({
  version: PAYLOAD_VERSION,
  session: {
    id: session.id,
    startedAt: new Date(session.startEpochMs).toISOString(),
    endedAt: new Date(session.startEpochMs + session.elapsedMs).toISOString(),
    utcOffsetMinutes: session.utcOffsetMinutes,
    activeSeconds: getActiveSeconds(session),
    pauses: session.pauses.map((pause) => ({
      startT: pause.startMs / 1000,
      endT: pause.endMs / 1000,
    })),
    swingCount: session.swings.length,
    forehandCount: session.forehandCount,
    backhandCount: session.swings.length - session.forehandCount,
    pronationCorrectCount: session.pronationCorrectCount,
    avgSpeedKmh: calculateAverageSpeed(session.swings),
    maxSpeedKmh: session.maxSpeedKmh,
    avgHr: calculateAverageHeartRate(session),
    maxHr: findMaxHeartRate(session),
    calories: roundToTenth(calculateCalories(session)),
    // Zones depend on the profile, which only the phone has.
    zoneSeconds: [0, 0, 0, 0, 0],
    healthSynced: false,
    note: '',
    source: 'watch',
  },
  swings: session.swings.map((swing, index) => ({
    id: `${session.id}-${index + 1}`,
    sessionId: session.id,
    ...describeSwing(swing),
  })),
  hr: session.hrSamples.map((sample) => ({
    sessionId: session.id,
    t: Math.floor(sample.elapsedMs / 1000),
    bpm: sample.bpm,
  })),
});
