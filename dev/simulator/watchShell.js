import { createWatchCore } from '../../watch/core/watchCore';
import { DiskFullError } from './watchDisk';

const DEFAULT_PLATFORM = {
  getPermissions: () => ({ isMotionGranted: true, isHeartRateGranted: true }),
  canStartWorkout: () => true,
  playHaptic: () => {},
};

const RECEIPT_EVENT_TYPES = { stored: 'payloadAcknowledged', rejected: 'payloadRejected' };

/** Returns whether `write` succeeded. */
const attemptWrite = (write) => {
  try {
    write();
    return true;
  } catch (error) {
    if (error instanceof DiskFullError) return false;
    throw error;
  }
};

/** One handler per effect of docs/watch-core.md. `reply` dispatches an event to the core. */
const createEffectHandlers = ({ disk, watchSide, clock, createSessionId, platform, reply }) => ({
  requestPermissions: () => reply({ type: 'permissionsResolved', ...platform.getPermissions() }),
  startWorkout: () =>
    reply(
      platform.canStartWorkout()
        ? {
            type: 'workoutStarted',
            sessionId: createSessionId(),
            epochMs: clock.getEpochMs(),
            utcOffsetMinutes: 0 - new Date(clock.getEpochMs()).getTimezoneOffset(),
            isReattached: false,
          }
        : { type: 'workoutFailed' },
    ),
  // The caller supplies the sensor samples, so there is no platform workout to control.
  pauseWorkout: () => {},
  resumeWorkout: () => {},
  stopWorkout: () => {},
  playHaptic: () => platform.playHaptic(),
  appendJournal: ({ sessionId, text }) => {
    const isWritten = attemptWrite(() => disk.appendJournal(sessionId, text));
    if (!isWritten) reply({ type: 'journalWriteFailed', sessionId });
  },
  savePayload: ({ sessionId, text }) => {
    const isWritten = attemptWrite(() => disk.savePayload(sessionId, text));
    reply({ type: isWritten ? 'payloadSaved' : 'payloadSaveFailed', sessionId });
  },
  deleteJournal: ({ sessionId }) => disk.journals.delete(sessionId),
  deletePayload: ({ sessionId }) => disk.payloads.delete(sessionId),
  sendPayload: ({ sessionId }) => watchSide.sendPayload(disk.payloads.get(sessionId), sessionId),
  savePreferences: ({ preferences }) => {
    disk.preferences = preferences;
  },
  sendSettings: ({ pronationFeedback }) => watchSide.sendSettings({ pronationFeedback }),
});

/**
 * Launches a watch core on `disk` (see watchDisk.js) and performs its effects on that disk and on
 * `watchSide`, the watch's end of the fake link. `clock` has `getTimeMs` (monotonic) and
 * `getEpochMs`; `platform` overrides members of DEFAULT_PLATFORM. `dispatch` adds `timeMs` to an
 * event. After `terminate`, which stands for a crash, the shell ignores every event.
 */
export const launchWatchShell = ({
  disk,
  watchSide,
  clock,
  createSessionId,
  platform,
  isLinkAvailable = true,
  onView = () => {},
}) => {
  const core = createWatchCore();
  const pendingEvents = [];
  let view = null;
  let isDispatching = false;
  let isTerminated = false;

  // An event raised by an effect waits until the remaining effects of its cause are performed.
  const dispatch = (event) => {
    pendingEvents.push(event);
    if (isDispatching) return;
    isDispatching = true;
    const previousView = view;
    try {
      while (pendingEvents.length > 0) handleEvent(pendingEvents.shift());
    } finally {
      isDispatching = false;
    }
    if (view !== previousView) onView(view);
  };

  const effectHandlers = createEffectHandlers({
    disk,
    watchSide,
    clock,
    createSessionId,
    platform: { ...DEFAULT_PLATFORM, ...platform },
    reply: dispatch,
  });

  const handleEvent = (event) => {
    if (isTerminated) return;
    const result = core.dispatch({ timeMs: clock.getTimeMs(), ...event });
    view = result.view ?? view;
    for (const effect of result.effects) {
      if (!isTerminated) effectHandlers[effect.type](effect);
    }
  };

  dispatch({
    type: 'launch',
    epochMs: clock.getEpochMs(),
    preferences: disk.preferences,
    journals: [...disk.journals].map(([sessionId, text]) => ({ sessionId, text })),
    payloadSessionIds: [...disk.payloads.keys()],
  });
  const unsubscribeFunctions = [
    watchSide.onReceipt(({ sessionId, receipt }) =>
      dispatch({ type: RECEIPT_EVENT_TYPES[receipt], sessionId }),
    ),
    watchSide.onSettings(({ handedness }) => dispatch({ type: 'settingsReceived', handedness })),
  ];
  dispatch({ type: 'linkChanged', isAvailable: isLinkAvailable });

  return {
    dispatch,
    getView: () => view,
    terminate: () => {
      isTerminated = true;
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
};
