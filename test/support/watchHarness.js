import { generateStroke, STROKE_DURATION_MS } from '../../dev/motion/generateMotion';
import { createWatchCore } from '../../watch/core/watchCore';

export const SESSION_ID = '3f2c8a4e-7b1d-4c5a-9e6f-0a1b2c3d4e5f';
export const START_EPOCH_MS = Date.parse('2027-01-10T18:00:00Z');

const TICK_INTERVAL_MS = 1000;

/** Launches a core on a manual clock and collects its effects, without performing any. */
export const launchWatch = (launchFields) => {
  const core = createWatchCore();
  const watch = { view: null, effects: [], timeMs: 50000 };

  watch.dispatch = (type, fields) => {
    const { view, effects } = core.dispatch({ type, timeMs: watch.timeMs, ...fields });
    watch.view = view ?? watch.view;
    watch.effects.push(...effects);
    return effects;
  };

  watch.getEffects = (type) => watch.effects.filter((effect) => effect.type === type);

  watch.advanceSeconds = (seconds) => {
    for (let tickIndex = 0; tickIndex < seconds; tickIndex += 1) {
      watch.timeMs += TICK_INTERVAL_MS;
      watch.dispatch('tick');
    }
  };

  watch.playStrokes = (stroke, count = 1, strokeOptions = {}) => {
    for (let strokeIndex = 0; strokeIndex < count; strokeIndex += 1) {
      const startTimeMs = watch.timeMs;
      for (const [offsetMs, ax, ay, az, gx, gy, gz] of generateStroke({
        stroke,
        ...strokeOptions,
      })) {
        const timeMs = startTimeMs + offsetMs;
        watch.timeMs = timeMs;
        watch.dispatch('motion', {
          accelerometer: [[timeMs, ax, ay, az]],
          gyroscope: [[timeMs, gx, gy, gz]],
        });
      }
      watch.timeMs = startTimeMs + STROKE_DURATION_MS;
      watch.dispatch('tick');
    }
  };

  watch.sendHeartRate = (bpm, sampleTimeMs = watch.timeMs) =>
    watch.dispatch('heartRate', { sampleTimeMs, bpm });

  watch.grantPermissions = () =>
    watch.dispatch('permissionsResolved', { isMotionGranted: true, isHeartRateGranted: true });

  watch.confirmWorkoutStart = (fields) =>
    watch.dispatch('workoutStarted', {
      sessionId: SESSION_ID,
      epochMs: START_EPOCH_MS,
      utcOffsetMinutes: 0,
      isReattached: false,
      ...fields,
    });

  watch.endSession = () => {
    watch.dispatch('endPressed');
    watch.dispatch('endConfirmed');
  };

  watch.getPayload = () => JSON.parse(watch.getEffects('savePayload').at(-1).text);

  watch.getJournalText = () =>
    watch
      .getEffects('appendJournal')
      .map((effect) => effect.text)
      .join('');

  watch.dispatch('launch', {
    epochMs: START_EPOCH_MS,
    preferences: null,
    journals: [],
    payloadSessionIds: [],
    ...launchFields,
  });
  return watch;
};

export const startSession = () => {
  const watch = launchWatch();
  watch.dispatch('startPressed');
  watch.grantPermissions();
  watch.confirmWorkoutStart();
  return watch;
};
