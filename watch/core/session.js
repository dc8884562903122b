import {
  ASSUMED_BODY_MASS_KG,
  BADMINTON_MET,
  MAX_SESSION_MS,
  MAX_SWING_COUNT,
  MIN_SESSION_MS,
} from './core.constants.js';

const MS_PER_HOUR = 3600000;

/** Every time in a session is a whole number of milliseconds since its start, pauses included. */
export const createSession = ({ id, startEpochMs, utcOffsetMinutes }) => ({
  id,
  startEpochMs,
  utcOffsetMinutes,
  elapsedMs: 0,
  isEnded: false,
  pauseStartMs: null,
  // A recovered session can span several platform workouts, each counting energy from zero.
  earlierWorkoutsKcal: 0,
  currentWorkoutKcal: 0,
  swings: [],
  hrSamples: [],
  pauses: [],
  // Running totals keep the cost of a view independent of the session's length.
  pausedMs: 0,
  forehandCount: 0,
  pronationCorrectCount: 0,
  maxSpeedKmh: 0,
});

export const isPronationOk = (swing) => swing.side === 'forehand' && swing.verdict === 'correct';

export const addSwing = (session, swing) => {
  session.swings.push(swing);
  if (swing.side === 'forehand') session.forehandCount += 1;
  if (isPronationOk(swing)) session.pronationCorrectCount += 1;
  session.maxSpeedKmh = Math.max(session.maxSpeedKmh, swing.speedKmh);
};

export const addPause = (session, pause) => {
  session.pauses.push(pause);
  session.pausedMs += pause.endMs - pause.startMs;
};

export const isPaused = (session) => session.pauseStartMs !== null;

export const openPause = (session) => {
  if (!isPaused(session)) session.pauseStartMs = session.elapsedMs;
};

export const closePause = (session) => {
  if (!isPaused(session)) return;
  if (session.elapsedMs > session.pauseStartMs) {
    addPause(session, { startMs: session.pauseStartMs, endMs: session.elapsedMs });
  }
  session.pauseStartMs = null;
};

const getActiveMs = (session) => (session.pauseStartMs ?? session.elapsedMs) - session.pausedMs;

export const getActiveSeconds = (session) => Math.floor(getActiveMs(session) / 1000);

export const calculateCalories = (session) => {
  const measuredKcal = session.earlierWorkoutsKcal + session.currentWorkoutKcal;
  if (measuredKcal > 0) return measuredKcal;
  return (BADMINTON_MET * ASSUMED_BODY_MASS_KG * getActiveMs(session)) / MS_PER_HOUR;
};

export const isBelowMinimum = (session) =>
  session.swings.length === 0 && getActiveMs(session) < MIN_SESSION_MS;

export const hasReachedLimit = (session) =>
  session.elapsedMs >= MAX_SESSION_MS || session.swings.length >= MAX_SWING_COUNT;
