import { generateStroke, STROKE_DURATION_MS } from '../../../dev/motion/generateMotion';
import { launchWatchShell } from '../../../dev/simulator/watchShell';
import { createMotionEvent } from '../../../scripts/recordings/coreEvents';
import { createFaultyWatchDisk, WatchCrashError } from './faultyWatchDisk';

const BATCH_SIZE = 20;

const STROKE_ROWS = {
  forehand: generateStroke({ stroke: 'pronatedForehand' }),
  backhand: generateStroke({ stroke: 'backhand' }),
};

/**
 * Plays sessions on the real watch core and launches it again after each crash. `endedSwingCounts`
 * maps each session that must reach the phone to the count that the watch showed at its end.
 */
export const createWatchHost = ({ startEpochMs, onSendPayload, onDeletePayload = () => {} }) => {
  const disk = createFaultyWatchDisk({ onDeletePayload });
  const endedSwingCounts = new Map();
  const startedIds = [];
  let shell;
  let receiptListener;
  let timeMs = 0;
  let isLinkAvailable = true;

  const createSessionId = () => {
    startedIds.push(`00000000-0000-4000-8000-${String(startedIds.length).padStart(12, '0')}`);
    return startedIds.at(-1);
  };

  const watchSide = {
    sendPayload: onSendPayload,
    onReceipt: (listener) => {
      receiptListener = listener;
    },
    sendSettings: () => {},
    onSettings: () => {},
  };

  const relaunchOnCrash = (run) => {
    try {
      run();
    } catch (error) {
      if (!(error instanceof WatchCrashError)) throw error;
      launch();
    }
  };

  const launch = () => {
    // An end that never reached the disk cannot survive; the session continues from its journal.
    for (const sessionId of endedSwingCounts.keys()) {
      if (!disk.persistedEndIds.has(sessionId)) endedSwingCounts.delete(sessionId);
    }
    const clock = { getTimeMs: () => timeMs, getEpochMs: () => startEpochMs + timeMs };
    relaunchOnCrash(() => {
      shell = launchWatchShell({ disk, watchSide, clock, createSessionId, isLinkAvailable });
    });
  };

  const dispatch = (event) => relaunchOnCrash(() => shell.dispatch(event));

  const advanceTime = (durationMs) => {
    timeMs += durationMs;
    dispatch({ type: 'tick' });
  };

  const playSwing = (side) => {
    const rows = STROKE_ROWS[side].map((row) => row.with(0, row[0] + timeMs));
    for (let index = 0; index < rows.length; index += BATCH_SIZE) {
      dispatch(createMotionEvent(rows.slice(index, index + BATCH_SIZE)));
    }
    advanceTime(2 * STROKE_DURATION_MS);
    dispatch({ type: 'heartRate', sampleTimeMs: timeMs, bpm: 140 });
  };

  /** Starts a session, or resumes the one in progress, and plays a swing on each of `sides`. */
  const playSwings = (sides) => {
    ['donePressed', 'startPressed', 'resumePressed'].forEach((type) => dispatch({ type }));
    sides.forEach(playSwing);
  };

  const endSession = () => {
    dispatch({ type: 'endPressed' });
    const { prompt, session } = shell.getView();
    if (prompt === 'confirmEnd') endedSwingCounts.set(disk.lastJournalId, session.swingCount);
    dispatch({ type: 'endConfirmed' });
  };

  launch();
  return {
    faults: disk.faults,
    endedSwingCounts,
    startedIds,
    dispatch,
    launch,
    advanceTime,
    playSwings,
    endSession,
    getView: () => shell.getView(),
    countFiles: () => disk.journals.size + disk.payloads.size,
    receiveReceipt: (receipt) => relaunchOnCrash(() => receiptListener(receipt)),
    setLinkAvailable: (isAvailable) => {
      isLinkAvailable = isAvailable;
      dispatch({ type: 'linkChanged', isAvailable });
    },
  };
};
