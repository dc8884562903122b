import { isJournalEntryDue } from './journal.js';
import { handleLaunch } from './launch.js';
import * as outbox from './outbox.js';
import * as preferences from './preferences.js';
import * as recording from './recording.js';
import { hasReachedLimit } from './session.js';
import * as sessionEnd from './sessionEnd.js';
import { createState } from './state.js';
import { buildView } from './view.js';
import * as workout from './workout.js';

const EVENT_HANDLERS = {
  launch: handleLaunch,
  // A tick only advances the clock.
  tick: () => {},
  startPressed: workout.handleStartPressed,
  permissionsResolved: workout.handlePermissionsResolved,
  workoutStarted: workout.handleWorkoutStarted,
  workoutFailed: workout.handleWorkoutFailed,
  pausePressed: workout.handlePausePressed,
  resumePressed: workout.handleResumePressed,
  heartRate: recording.handleHeartRate,
  energy: recording.handleEnergy,
  journalWriteFailed: recording.handleJournalWriteFailed,
  endPressed: sessionEnd.handleEndPressed,
  endCancelled: sessionEnd.handleEndCancelled,
  endConfirmed: sessionEnd.handleEndConfirmed,
  donePressed: sessionEnd.handleDonePressed,
  feedbackToggled: preferences.handleFeedbackToggled,
  settingsReceived: preferences.handleSettingsReceived,
  wristChanged: preferences.handleWristChanged,
  linkChanged: outbox.handleLinkChanged,
  payloadSaved: outbox.handlePayloadSaved,
  payloadSaveFailed: outbox.handlePayloadSaveFailed,
  transferFailed: outbox.handleTransferFailed,
  payloadAcknowledged: outbox.handlePayloadAcknowledged,
  payloadRejected: outbox.handlePayloadRejected,
};

const advanceClock = (state, timeMs) => {
  if (!Number.isFinite(timeMs) || timeMs <= state.nowMs) return;
  state.nowMs = timeMs;
  if (state.recording) recording.advanceSessionClock(state.recording, timeMs);
};

const runScheduledWork = (state) => {
  if (state.recording) {
    const { session, journalCursor } = state.recording;
    if (hasReachedLimit(session)) sessionEnd.endRecording(state);
    else if (isJournalEntryDue(session, journalCursor)) recording.writeJournalEntry(state);
  }
  outbox.processOutbox(state);
};

const handleEvent = (state, event) => {
  state.effects = [];
  advanceClock(state, event.timeMs);

  // Motion arrives up to 100 times a second, so a batch without a swing builds no view.
  if (event.type === 'motion') {
    const swingCount = recording.handleMotion(state, event);
    return { view: swingCount > 0 ? buildView(state) : null, effects: state.effects };
  }

  if (!Object.hasOwn(EVENT_HANDLERS, event.type)) {
    throw new Error(`event.type must name a core event, got ${event.type}`);
  }
  EVENT_HANDLERS[event.type](state, event);
  runScheduledWork(state);
  return { view: buildView(state), effects: state.effects };
};

/** The events, effects and view are described in docs/watch-core.md. */
export const createWatchCore = () => {
  const state = createState();
  return { dispatch: (event) => handleEvent(state, event) };
};
