import { group } from 'd3-array';
import { getSessionEpochMs } from './sessionTime';

const MIN_DURATION_S = 1;

export const getSampleDate = (session, elapsedS) => new Date(getSessionEpochMs(session, elapsedS));

/**
 * Returns the interval of a session's workout. The health stores derive the duration from it and
 * neither library can record a pause, so it ends after the active time rather than at `endedAt`.
 */
export const getWorkoutInterval = (session) => ({
  startDate: getSampleDate(session, 0),
  endDate: getSampleDate(session, Math.max(session.activeSeconds, MIN_DURATION_S)),
});

/** Splits samples in time order into windows of `windowS` seconds, leaving out the empty ones. */
export const groupSamplesByWindow = (samples, windowS) => [
  ...group(samples, (sample) => Math.floor(sample.t / windowS)).values(),
];
