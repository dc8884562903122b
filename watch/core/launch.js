import { MAX_RESUMABLE_DOWNTIME_MS, MAX_SESSION_MS } from './core.constants.js';
import { restoreSession } from './journal.js';
import { enqueueSavedPayload } from './outbox.js';
import { createRecording } from './recording.js';
import { isPaused, openPause } from './session.js';
import { finalizeSession } from './sessionEnd.js';
import { requestWorkout } from './workout.js';

/** The monotonic clock restarts with the watch, so only the wall clock can measure downtime. */
const calculateDowntimeMs = (session, epochMs) =>
  Math.floor(epochMs) - session.startEpochMs - session.elapsedMs;

const isResumable = (session, downtimeMs) =>
  !session.isEnded &&
  Math.abs(downtimeMs) <= MAX_RESUMABLE_DOWNTIME_MS &&
  session.elapsedMs + downtimeMs < MAX_SESSION_MS;

/** The downtime becomes a pause, which ends when the platform's workout runs again. */
const continueSession = (state, session, downtimeMs) => {
  const wasPaused = isPaused(session);
  openPause(session);
  session.elapsedMs += Math.max(downtimeMs, 0);
  state.recording = createRecording(session, state.nowMs);
  state.endedSession = null;
  if (!wasPaused) requestWorkout(state);
};

export const handleLaunch = (state, { epochMs, preferences, journals, payloadSessionIds }) => {
  if (preferences) state.preferences = { ...preferences };
  payloadSessionIds.forEach((sessionId) => enqueueSavedPayload(state, sessionId));

  const sessions = [];
  for (const { sessionId, text } of journals) {
    const session = payloadSessionIds.includes(sessionId) ? null : restoreSession(sessionId, text);
    if (session) sessions.push(session);
    else state.effects.push({ type: 'deleteJournal', sessionId });
  }
  sessions.sort((first, second) => first.startEpochMs - second.startEpochMs);

  for (const session of sessions) {
    const downtimeMs = calculateDowntimeMs(session, epochMs);
    if (session === sessions.at(-1) && isResumable(session, downtimeMs)) {
      continueSession(state, session, downtimeMs);
    } else {
      finalizeSession(state, session);
    }
  }
  if (state.recording || state.endedSession) state.notice = 'recovered';
};
