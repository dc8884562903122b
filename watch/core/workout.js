import { clearSampleHistory } from './detection/swingDetector.js';
import { createRecording, writeJournalEntry } from './recording.js';
import { closePause, createSession, isPaused, openPause } from './session.js';

export const requestWorkout = (state) => {
  if (state.workoutStatus !== 'stopped') return;
  state.workoutStatus = 'requestingPermissions';
  state.effects.push({ type: 'requestPermissions' });
};

const resumeRecording = (state) => {
  closePause(state.recording.session);
  clearSampleHistory(state.recording.detector);
  writeJournalEntry(state);
};

const pauseRecording = (state) => {
  openPause(state.recording.session);
  writeJournalEntry(state);
};

export const handleStartPressed = (state) => {
  if (state.recording || state.endedSession) return;
  state.notice = null;
  requestWorkout(state);
};

export const handlePermissionsResolved = (state, { isMotionGranted, isHeartRateGranted }) => {
  if (state.workoutStatus !== 'requestingPermissions') return;
  state.isHeartRateDenied = !isHeartRateGranted;
  if (isMotionGranted) {
    state.workoutStatus = 'starting';
    state.effects.push({ type: 'startWorkout' });
  } else {
    state.workoutStatus = 'stopped';
    state.notice = 'permissionDenied';
  }
};

export const handleWorkoutStarted = (state, event) => {
  if (state.workoutStatus === 'active') return;
  if (state.workoutStatus !== 'starting') {
    // The session ended while the platform was still starting its workout.
    state.effects.push({ type: 'stopWorkout' });
    return;
  }
  state.workoutStatus = 'active';

  if (!state.recording) {
    const session = createSession({
      id: event.sessionId,
      startEpochMs: Math.floor(event.epochMs),
      utcOffsetMinutes: event.utcOffsetMinutes,
    });
    state.recording = createRecording(session, state.nowMs);
    writeJournalEntry(state);
    return;
  }

  const { session } = state.recording;
  if (!event.isReattached) {
    session.earlierWorkoutsKcal += session.currentWorkoutKcal;
    session.currentWorkoutKcal = 0;
  }
  resumeRecording(state);
};

/** The workout failed to start, or the platform ended it, for example for another app's workout. */
export const handleWorkoutFailed = (state) => {
  if (state.workoutStatus === 'stopped') return;
  state.notice = state.workoutStatus === 'active' ? 'workoutInterrupted' : 'startFailed';
  state.workoutStatus = 'stopped';
  state.effects.push({ type: 'stopWorkout' });
  if (state.recording) pauseRecording(state);
};

export const handlePausePressed = (state) => {
  if (!state.recording || isPaused(state.recording.session)) return;
  state.notice = null;
  state.effects.push({ type: 'pauseWorkout' });
  pauseRecording(state);
};

export const handleResumePressed = (state) => {
  if (!state.recording || !isPaused(state.recording.session)) return;
  state.notice = null;
  if (state.workoutStatus === 'active') {
    state.effects.push({ type: 'resumeWorkout' });
    resumeRecording(state);
  } else {
    requestWorkout(state);
  }
};
