import { enqueueSession } from './outbox.js';
import { savePreferences } from './preferences.js';
import { writeJournalEntry } from './recording.js';
import { closePause, isBelowMinimum } from './session.js';

const markSessionEnded = (session) => {
  closePause(session);
  session.isEnded = true;
};

/** Queues `session` and shows its summary, or discards it if it is below the minimum. */
export const finalizeSession = (state, session) => {
  markSessionEnded(session);
  if (isBelowMinimum(session)) {
    state.effects.push({ type: 'deleteJournal', sessionId: session.id });
    return;
  }
  enqueueSession(state, session);
  state.endedSession = session;
  state.preferences.lastSwingCount = session.swings.length;
  savePreferences(state);
};

export const endRecording = (state) => {
  const { session } = state.recording;
  markSessionEnded(session);
  writeJournalEntry(state);
  finalizeSession(state, session);
  // Last, because the platform may suspend the app once its workout stops.
  state.effects.push({ type: 'stopWorkout' });
  state.workoutStatus = 'stopped';
  state.recording = null;
  state.notice = null;
};

export const handleEndPressed = ({ recording }) => {
  if (recording) recording.isEndRequested = true;
};

export const handleEndCancelled = ({ recording }) => {
  if (recording) recording.isEndRequested = false;
};

export const handleEndConfirmed = (state) => {
  if (state.recording?.isEndRequested) endRecording(state);
};

export const handleDonePressed = (state) => {
  if (!state.endedSession) return;
  state.endedSession = null;
  state.notice = null;
};
