import { MAX_SESSION_MS, MAX_SWING_COUNT } from './core.constants.js';
import { createSwingDetector, detectSwings } from './detection/swingDetector.js';
import { addHeartRateSample } from './heartRate.js';
import { createJournalCursor, formatJournalEntry, rewindJournalCursor } from './journal.js';
import { addSwing, isPaused, isPronationOk } from './session.js';

/** A recording is a session in progress, with the state that does not survive a crash. */
export const createRecording = (session, nowMs) => ({
  session,
  startTimeMs: nowMs - session.elapsedMs,
  detector: createSwingDetector(),
  journalCursor: createJournalCursor(session),
  hasJournalWriteFailed: false,
  isEndRequested: false,
});

export const advanceSessionClock = (recording, nowMs) => {
  recording.session.elapsedMs = Math.min(Math.round(nowMs - recording.startTimeMs), MAX_SESSION_MS);
};

/** Converts a sensor timestamp to session time. A sensor clock that runs ahead is capped. */
const getSampleElapsedMs = (recording, sampleTimeMs) =>
  Math.min(Math.round(sampleTimeMs - recording.startTimeMs), recording.session.elapsedMs);

export const writeJournalEntry = (state) => {
  const { recording } = state;
  const { session } = recording;
  const text = formatJournalEntry(session, recording.journalCursor);
  state.effects.push({ type: 'appendJournal', sessionId: session.id, text });
  recording.journalCursor = createJournalCursor(session);
  recording.hasJournalWriteFailed = false;
};

export const handleJournalWriteFailed = ({ recording }, { sessionId }) => {
  if (recording?.session.id !== sessionId) return;
  recording.journalCursor = rewindJournalCursor(recording.journalCursor);
  recording.hasJournalWriteFailed = true;
};

const recordSwing = (state, { peakTimeMs, ...measurements }) => {
  const { session } = state.recording;
  if (session.swings.length >= MAX_SWING_COUNT) return;
  const earliestMs = session.swings.at(-1)?.elapsedMs ?? 0;
  const elapsedMs = Math.max(getSampleElapsedMs(state.recording, peakTimeMs), earliestMs);
  const swing = { elapsedMs, ...measurements };
  addSwing(session, swing);
  state.notice = null;
  if (isPronationOk(swing) && state.preferences.pronationFeedback) {
    state.effects.push({ type: 'playHaptic' });
  }
};

/** Returns the number of swings that the batch completed. */
export const handleMotion = (state, batch) => {
  const { recording } = state;
  if (!recording || isPaused(recording.session)) return 0;
  const detections = detectSwings(recording.detector, batch, state.preferences.handedness);
  for (const detection of detections) recordSwing(state, detection);
  return detections.length;
};

export const handleHeartRate = ({ recording }, { sampleTimeMs, bpm }) => {
  if (!recording) return;
  addHeartRateSample(recording.session, getSampleElapsedMs(recording, sampleTimeMs), bpm);
};

export const handleEnergy = ({ recording, workoutStatus }, { activeKcal }) => {
  if (!recording || workoutStatus !== 'active' || !Number.isFinite(activeKcal)) return;
  recording.session.currentWorkoutKcal = Math.max(activeKcal, 0);
};
