import { createWatchCore } from '../../watch/core/watchCore.js';

const FIRST_EPOCH_MS = Date.UTC(2026, 11, 31, 23, 58, 20, 7) + 0.625;
const UTC_OFFSETS_MINUTES = [0, -210, 345];

/**
 * A shell around the JavaScript core, with files in memory. It records every event with the core's
 * output, which the other hosts must reproduce.
 */
export class SimulatedWatch {
  steps = [];
  swingCount = 0;
  view = null;
  timeMs = 0;
  epochMs = FIRST_EPOCH_MS;
  journals = new Map();
  payloadSessionIds = new Set();
  preferences = null;
  sessionId = null;
  /** Platform replies that wait for `deliverReplies`. */
  pendingReplies = [];
  isDiskFull = false;
  isMotionGranted = true;
  isHeartRateGranted = true;
  isWorkoutStartFailing = false;
  isWorkoutReattached = false;
  #core = null;
  #workoutCount = 0;

  constructor(name) {
    this.name = name;
  }

  /** Starts a new process, as after a crash: only the files and the wall clock carry over. */
  launch({ downtimeMs = 0 } = {}) {
    this.#core = createWatchCore();
    this.timeMs = 0;
    this.epochMs += downtimeMs;
    this.pendingReplies = [];
    this.dispatch('launch', {
      epochMs: this.epochMs,
      preferences: this.preferences,
      journals: [...this.journals].map(([sessionId, text]) => ({ sessionId, text })),
      payloadSessionIds: [...this.payloadSessionIds],
    });
  }

  advanceClock(durationMs) {
    this.timeMs += durationMs;
    this.epochMs += durationMs;
  }

  tickAfter(durationMs) {
    this.advanceClock(durationMs);
    this.dispatch('tick');
  }

  dispatch(type, fields = {}) {
    const event = { type, timeMs: this.timeMs, ...fields };
    const output = this.#core.dispatch(event);
    this.steps.push({ event, output });
    if (type === 'motion' && output.view) {
      this.swingCount += output.view.session.swingCount - this.view.session.swingCount;
    }
    this.view = output.view ?? this.view;
    for (const effect of output.effects) this.#performEffect(effect);
  }

  deliverNextReply() {
    const reply = this.pendingReplies.shift();
    if (reply) this.dispatch(...reply);
  }

  deliverReplies() {
    while (this.pendingReplies.length > 0) this.deliverNextReply();
  }

  startSession() {
    this.dispatch('startPressed');
    this.deliverReplies();
  }

  endSession() {
    this.dispatch('endPressed');
    this.dispatch('endConfirmed');
    this.deliverReplies();
  }

  /** Removes the end of the current journal, as a crash during a write does. */
  truncateJournal(characterCount) {
    const text = this.journals.get(this.sessionId);
    if (text) this.journals.set(this.sessionId, text.slice(0, -characterCount));
  }

  #performEffect({ type, sessionId, text, preferences }) {
    if (type === 'requestPermissions') this.#requestPermissions();
    if (type === 'startWorkout') this.#startWorkout();
    if (type === 'appendJournal') this.#appendJournal(sessionId, text);
    if (type === 'savePayload') this.#savePayload(sessionId);
    if (type === 'deleteJournal') this.journals.delete(sessionId);
    if (type === 'deletePayload') this.payloadSessionIds.delete(sessionId);
    if (type === 'savePreferences') this.preferences = preferences;
  }

  #requestPermissions() {
    const { isMotionGranted, isHeartRateGranted } = this;
    this.pendingReplies.push(['permissionsResolved', { isMotionGranted, isHeartRateGranted }]);
  }

  #startWorkout() {
    this.#workoutCount += 1;
    const fields = {
      sessionId: `00000000-0000-4000-8000-${String(this.#workoutCount).padStart(12, '0')}`,
      epochMs: this.epochMs,
      utcOffsetMinutes: UTC_OFFSETS_MINUTES[this.#workoutCount % UTC_OFFSETS_MINUTES.length],
      isReattached: this.isWorkoutReattached,
    };
    this.pendingReplies.push(
      this.isWorkoutStartFailing ? ['workoutFailed'] : ['workoutStarted', fields],
    );
  }

  #appendJournal(sessionId, text) {
    this.sessionId = sessionId;
    const writtenText = this.isDiskFull ? text.slice(0, text.length / 2) : text;
    this.journals.set(sessionId, (this.journals.get(sessionId) ?? '') + writtenText);
    if (this.isDiskFull) this.pendingReplies.push(['journalWriteFailed', { sessionId }]);
  }

  #savePayload(sessionId) {
    if (!this.isDiskFull) this.payloadSessionIds.add(sessionId);
    const type = this.isDiskFull ? 'payloadSaveFailed' : 'payloadSaved';
    this.pendingReplies.push([type, { sessionId }]);
  }
}
