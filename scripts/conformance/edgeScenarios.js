import { generateRest, generateStroke } from '../../dev/motion/generateMotion.js';
import * as constants from '../../watch/core/core.constants.js';
import {
  createJournalCursor,
  formatJournalEntry,
  restoreSession,
} from '../../watch/core/journal.js';
import { playRows, playStroke } from './playMotion.js';
import { SimulatedWatch } from './simulatedWatch.js';

/** Ticks 1 ms before, at and 1 ms after `delayMs`, so a host with another limit differs. */
const tickAcross = (watch, delayMs) => {
  for (const durationMs of [delayMs - 1, 1, 1]) watch.tickAfter(durationMs);
};

const crossMinimumDuration = (watch) => {
  watch.dispatch('endPressed');
  tickAcross(watch, constants.MIN_SESSION_MS);
};

const crossJournalInterval = (watch) => tickAcross(watch, constants.JOURNAL_INTERVAL_MS);

const crossDurationLimit = (watch) => tickAcross(watch, constants.MAX_SESSION_MS);

const crossHeartRateLimits = (watch) => {
  const { MIN_HEART_RATE_BPM: minBpm, MAX_HEART_RATE_BPM: maxBpm } = constants;
  for (const bpm of [minBpm - 0.1, minBpm, maxBpm + 0.1, maxBpm, 120.5]) {
    watch.advanceClock(1000);
    watch.dispatch('heartRate', { sampleTimeMs: watch.timeMs, bpm });
  }
  tickAcross(watch, constants.HEART_RATE_STALE_MS);
};

const crossSwingLimit = (watch) => {
  playStroke(watch);
  watch.tickAfter(constants.JOURNAL_INTERVAL_MS);
  const session = restoreSession(watch.sessionId, watch.journals.get(watch.sessionId));
  const emptyCursor = createJournalCursor({ ...session, swings: [] });
  session.swings = Array(constants.MAX_SWING_COUNT - 1).fill(session.swings[0]);
  watch.journals.set(watch.sessionId, formatJournalEntry(session, emptyCursor));
  watch.launch();
  watch.deliverReplies();
  playStroke(watch);
  playStroke(watch);
  watch.tickAfter(1000);
};

const crossOutboxDelays = (watch) => {
  playStroke(watch);
  watch.isDiskFull = true;
  watch.endSession();
  watch.isDiskFull = false;
  tickAcross(watch, constants.RETRY_DELAY_MS);
  watch.deliverReplies();
  watch.dispatch('linkChanged', { isAvailable: true });
  tickAcross(watch, constants.RESEND_DELAY_MS);
  watch.dispatch('transferFailed', { sessionId: watch.sessionId });
  tickAcross(watch, constants.RETRY_DELAY_MS);
};

const fillRecentVerdicts = (watch) => {
  for (let index = 0; index <= constants.RECENT_VERDICT_COUNT; index += 1) {
    playStroke(watch, index % 3 === 0 ? 'flatPush' : 'backhand');
  }
};

const createCrash = (elapsedMs, downtimeMs) => (watch) => {
  playStroke(watch);
  watch.tickAfter(elapsedMs - watch.timeMs);
  watch.launch({ downtimeMs });
  watch.deliverReplies();
};

const recoverSeveralJournals = (watch) => {
  const earlierJournals = [];
  for (let index = 0; index < 2; index += 1) {
    playStroke(watch);
    watch.tickAfter(constants.JOURNAL_INTERVAL_MS);
    earlierJournals.unshift(...watch.journals);
    watch.journals.clear();
    watch.launch();
    watch.startSession();
  }
  const unusableJournals = [
    ['empty', ''],
    ['not-an-entry', '\nnull\n7\n[]'],
    ['future-version', earlierJournals[0][1].replaceAll('"version":1', '"version":2')],
  ];
  watch.journals = new Map([...watch.journals, ...earlierJournals, ...unusableJournals]);
  watch.launch();
  watch.deliverReplies();
};

const overflowSensorQueue = (watch) => {
  playRows(watch, generateRest({ durationMs: 25000 }), { alterGyroscope: () => [] });
  playRows(watch, generateRest({ durationMs: 25000 }), { alterAccelerometer: () => [] });
  playStroke(watch);
};

const swingWithOneSensorLate = (watch) => {
  let heldReadings = [];
  const delayByOneBatch = (readings) => {
    const lateReadings = heldReadings;
    heldReadings = readings;
    return lateReadings;
  };
  const rows = generateStroke({ stroke: 'pronatedForehand' });
  playRows(watch, rows, { alterGyroscope: delayByOneBatch });
};

const keepGainingSpeed = (watch) => {
  const rows = generateRest({ durationMs: 1500 }).map(([timeMs]) => {
    const accelerationG = timeMs === 600 ? 6 : 1;
    return [timeMs, accelerationG, 0, 0, 0, -timeMs / 50, 0];
  });
  playRows(watch, rows);
};

const { MAX_RESUMABLE_DOWNTIME_MS: MAX_DOWNTIME_MS, MAX_SESSION_MS } = constants;

/** Each runs inside a session that started at time 0. */
const SCRIPTS = {
  'minimum duration': crossMinimumDuration,
  'journal interval': crossJournalInterval,
  'duration limit': crossDurationLimit,
  'heart-rate limits': crossHeartRateLimits,
  'swing limit': crossSwingLimit,
  'outbox delays': crossOutboxDelays,
  'recent verdicts': fillRecentVerdicts,
  'longest resumable downtime': createCrash(60000, MAX_DOWNTIME_MS),
  'shortest downtime that ends the session': createCrash(60000, MAX_DOWNTIME_MS + 1),
  'downtime just short of the duration limit': createCrash(MAX_SESSION_MS - 1000, 999),
  'downtime up to the duration limit': createCrash(MAX_SESSION_MS - 1000, 1000),
  'several journals': recoverSeveralJournals,
  'arm that keeps gaining speed after the peak': keepGainingSpeed,
  'silent sensor': overflowSensorQueue,
  'late sensor': swingWithOneSensorLate,
};

/** The exact limits and rare states that a random walk does not reach. */
export const generateEdgeScenarios = () =>
  Object.entries(SCRIPTS).map(([name, runScript]) => {
    const watch = new SimulatedWatch(name);
    watch.launch();
    watch.startSession();
    runScript(watch);
    watch.endSession();
    return watch;
  });
