import { createMotionEvent } from '../../../scripts/recordings/coreEvents';
import { createHeartRateModel } from './heartRateModel';
import { createMotionQueue } from './motionQueue';
import { createSwingTrace, EMPTY_TRACE } from './swingTrace';

const FRAME_INTERVAL_MS = 40;

/** Half a second, so that timer drift never makes the watch's clock skip a second. */
const TICK_INTERVAL_MS = 500;

export const isDetecting = (view) => view?.screen === 'live' && !view.session.isPaused;

const needsTicks = (view) => view?.screen === 'live' || view?.queuedSessionCount > 0;

/**
 * Feeds ticks, heart rate and queued motion to `dispatch`. No timer runs while the watch has neither
 * a session nor a payload to send.
 */
export const createSensors = ({ store, clock, dispatch }) => {
  const getView = () => store.getState().view;
  const getHandedness = () => store.getState().handedness;
  const motionQueue = createMotionQueue(getHandedness);
  let trace = createSwingTrace();
  let heartRateModel = createHeartRateModel(clock.getTimeMs());
  let nextTickTimeMs = 0;
  let timer = null;

  const isPlaying = () => isDetecting(getView()) && !motionQueue.isEmpty();

  const dispatchTick = (timeMs) => {
    nextTickTimeMs = timeMs + TICK_INTERVAL_MS;
    const view = getView();
    if (view?.screen === 'live' && !view.isHeartRateDenied) {
      dispatch({ type: 'heartRate', sampleTimeMs: timeMs, bpm: heartRateModel.measureBpm(timeMs) });
    }
    dispatch({ type: 'tick' });
  };

  const dispatchMotion = (timeMs) => {
    const rows = motionQueue.takeRows(timeMs);
    if (rows.length === 0) return;
    const event = createMotionEvent(rows);
    if (trace.addMotion(event, getView()) > 0) heartRateModel.addSwing();
    dispatch(event);
  };

  const dispatchDueEvents = () => {
    const timeMs = clock.getTimeMs();
    if (timeMs >= nextTickTimeMs) dispatchTick(timeMs);
    if (isPlaying()) dispatchMotion(timeMs);
  };

  const publishPlayback = () =>
    store.updateState({
      playback: motionQueue.getProgress(),
      trace: trace.getSnapshot(getHandedness()),
    });

  const scheduleStep = () => {
    clearTimeout(timer);
    const startTimeMs = clock.getTimeMs();
    if (isPlaying()) timer = setTimeout(() => playFrame(startTimeMs), FRAME_INTERVAL_MS);
    else if (needsTicks(getView())) timer = setTimeout(runTick, TICK_INTERVAL_MS);
  };

  const runTick = () => {
    dispatchTick(clock.getTimeMs());
    scheduleStep();
  };

  const playFrame = (startTimeMs) => {
    clock.skipTime((clock.getTimeMs() - startTimeMs) * (store.getState().speed - 1));
    dispatchDueEvents();
    publishPlayback();
    scheduleStep();
  };

  const clearQueue = () => {
    motionQueue.clearClips();
    store.updateState({ playback: null });
  };

  return {
    enqueueClips: (clips) => {
      const wasPlaying = isPlaying();
      motionQueue.addClips(clips);
      store.updateState({ playback: motionQueue.getProgress() });
      if (!wasPlaying) scheduleStep();
    },
    clearQueue,
    /** Plays the whole queue at once; the watch's clock advances by its duration. */
    skipToEnd: () => {
      while (isPlaying()) {
        clock.skipTime(TICK_INTERVAL_MS);
        dispatchDueEvents();
      }
      publishPlayback();
    },
    /** Either view is null while the watch app is not running. */
    handleViewChange: (previousView, view) => {
      const hasSessionEnded = previousView?.screen === 'live' && view && view.screen !== 'live';
      if (hasSessionEnded) clearQueue();
      if (previousView?.screen !== 'live' && view?.screen === 'live') {
        trace = createSwingTrace();
        if (previousView) {
          heartRateModel = createHeartRateModel(clock.getTimeMs());
          store.updateState({ trace: EMPTY_TRACE, tapCount: 0 });
        }
      }
      const hasDetectionChanged = isDetecting(previousView) !== isDetecting(view);
      if (hasDetectionChanged) {
        motionQueue.suspendPlayback();
        trace.clearHistory();
      }
      if (hasDetectionChanged || needsTicks(previousView) !== needsTicks(view)) scheduleStep();
    },
  };
};
