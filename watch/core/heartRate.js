import { HEART_RATE_STALE_MS, MAX_HEART_RATE_BPM, MIN_HEART_RATE_BPM } from './core.constants.js';

const getWholeSeconds = (elapsedMs) => Math.floor(elapsedMs / 1000);

/** Keeps at most one plausible sample a second, in time order. */
export const addHeartRateSample = (session, elapsedMs, bpm) => {
  const isPlausible = bpm >= MIN_HEART_RATE_BPM && bpm <= MAX_HEART_RATE_BPM;
  if (!isPlausible || !(elapsedMs >= 0)) return;
  const lastSample = session.hrSamples.at(-1);
  if (lastSample && getWholeSeconds(elapsedMs) <= getWholeSeconds(lastSample.elapsedMs)) return;
  session.hrSamples.push({ elapsedMs, bpm: Math.round(bpm) });
};

export const getCurrentHeartRate = (session) => {
  const lastSample = session.hrSamples.at(-1);
  if (!lastSample || session.elapsedMs - lastSample.elapsedMs > HEART_RATE_STALE_MS) return null;
  return lastSample.bpm;
};

const isDuringPause = (session, sample) =>
  session.pauses.some(
    (pause) => sample.elapsedMs >= pause.startMs && sample.elapsedMs < pause.endMs,
  );

/** Samples arrive in late batches, so a sample's own time decides whether it was paused. */
export const calculateAverageHeartRate = (session) => {
  const activeSamples = session.hrSamples.filter((sample) => !isDuringPause(session, sample));
  if (activeSamples.length === 0) return null;
  const bpmSum = activeSamples.reduce((sum, sample) => sum + sample.bpm, 0);
  return Math.round(bpmSum / activeSamples.length);
};

export const findMaxHeartRate = (session) => {
  if (session.hrSamples.length === 0) return null;
  return session.hrSamples.reduce((maxBpm, sample) => Math.max(maxBpm, sample.bpm), 0);
};
