import { createRandom } from '../../dev/random/createRandom.js';
import { playRandomRally } from './randomMotion.js';
import { SimulatedWatch } from './simulatedWatch.js';

const SCENARIO_COUNT = 120;
const ACTION_COUNT = 200;

const BUTTON_EVENT_TYPES = [
  'startPressed',
  'pausePressed',
  'resumePressed',
  'endPressed',
  'endCancelled',
  'endConfirmed',
  'donePressed',
  'feedbackToggled',
];
const SESSION_EVENT_TYPES = [
  'payloadSaved',
  'payloadSaveFailed',
  'journalWriteFailed',
  'transferFailed',
  'payloadAcknowledged',
  'payloadRejected',
];

const pressAnyButton = (watch, random) => watch.dispatch(random.drawItem(BUTTON_EVENT_TYPES));

/** Keeps the walk inside running sessions, where most of the rules apply. */
const continuePlaying = (watch) => {
  const typeByScreen = { start: 'startPressed', live: 'resumePressed', summary: 'donePressed' };
  watch.dispatch(typeByScreen[watch.view.screen]);
};

const endSession = (watch) => {
  watch.dispatch('endPressed');
  watch.dispatch('endConfirmed');
};

const passTime = (watch, random) =>
  watch.tickAfter(random.drawItem([0, 0.5, 1000, 1000, 5000, 15000, 300000]));

const sendLateTick = (watch) => watch.dispatch('tick', { timeMs: Math.max(watch.timeMs - 900, 0) });

const sendHeartRate = (watch, random) =>
  watch.dispatch('heartRate', {
    sampleTimeMs: watch.timeMs + random.drawUniform(-4000, 500),
    bpm: random.drawUniform(0, 270),
  });

const sendEnergy = (watch, random) =>
  watch.dispatch('energy', { activeKcal: random.drawUniform(-20, 400) });

const sendSettings = (watch, random) =>
  watch.dispatch('settingsReceived', { handedness: random.drawItem(['left', 'right', 'both']) });

const changeWrist = (watch, random) =>
  watch.dispatch('wristChanged', { wrist: random.drawItem(['left', 'right']) });

const changeLink = (watch, random) =>
  watch.dispatch('linkChanged', { isAvailable: random.drawBoolean(0.7) });

/** Also covers replies that are repeated, unrequested or meant for another session. */
const sendSessionEvent = (watch, random) => {
  const sessionIds = [...watch.payloadSessionIds, watch.sessionId ?? 'unknown'];
  const sessionId = random.drawItem(sessionIds);
  watch.dispatch(random.drawItem(SESSION_EVENT_TYPES), { sessionId });
};

const repeatWorkoutReply = (watch, random) => {
  const replies = watch.steps.filter(({ event }) =>
    ['permissionsResolved', 'workoutStarted'].includes(event.type),
  );
  if (replies.length === 0 || watch.view.isStarting) return;
  const { type, timeMs, ...fields } = random.drawItem(replies).event;
  watch.dispatch(type, fields);
};

const interruptWorkout = (watch) => watch.dispatch('workoutFailed');

const changeConditions = (watch, random) => {
  watch.isDiskFull = random.drawBoolean(0.2);
  watch.isMotionGranted = random.drawBoolean(0.85);
  watch.isHeartRateGranted = random.drawBoolean(0.7);
  watch.isWorkoutStartFailing = random.drawBoolean(0.15);
  watch.isWorkoutReattached = random.drawBoolean(0.5);
};

const crashAndRelaunch = (watch, random) => {
  if (random.drawBoolean(0.5)) watch.truncateJournal(random.drawInteger(1, 600));
  watch.launch({ downtimeMs: random.drawItem([0, 2500.25, 90000, -5000, 3600000, -3600000]) });
};

/** `[action, relative frequency]` */
const WEIGHTED_ACTIONS = [
  [passTime, 8],
  [sendHeartRate, 6],
  [continuePlaying, 6],
  [pressAnyButton, 6],
  [playRandomRally, 4],
  [sendSessionEvent, 4],
  [changeConditions, 2],
  [changeLink, 2],
  [crashAndRelaunch, 2],
  [endSession, 2],
  [sendEnergy, 2],
  [changeWrist, 1],
  [interruptWorkout, 1],
  [repeatWorkoutReply, 1],
  [sendLateTick, 1],
  [sendSettings, 1],
];
const ACTIONS = WEIGHTED_ACTIONS.flatMap(([action, weight]) => Array(weight).fill(action));

export const generateRandomScenario = (seed) => {
  const random = createRandom(seed);
  const watch = new SimulatedWatch(`random walk, seed ${seed}`);
  watch.launch();
  for (let index = 0; index < ACTION_COUNT; index += 1) {
    random.drawItem(ACTIONS)(watch, random);
    // A reply that stays pending races with the next action.
    while (watch.pendingReplies.length > 0 && random.drawBoolean(0.75)) watch.deliverNextReply();
  }
  return watch;
};

export const generateRandomScenarios = () =>
  Array.from({ length: SCENARIO_COUNT }, (_, seed) => generateRandomScenario(seed));
