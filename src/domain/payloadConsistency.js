import { calculateDurationS } from './sessionTime';
import { createValidationError } from './validation';

// A sender may round its totals and drop the fraction of a second from its timestamps.
const TIME_TOLERANCE_S = 1;
const SPEED_TOLERANCE_KMH = 0.5;

export const MAX_SESSION_SECONDS = 24 * 60 * 60;

const assertEqual = (path, value, expected) => {
  if (value !== expected) throw createValidationError(path, JSON.stringify(expected), value);
};

const assertInRange = (path, value, min, max) => {
  if (value === null || value < min || value > max) {
    throw createValidationError(path, `between ${min} and ${max}`, value);
  }
};

/** Throws a `ValidationError` if the fields of `session` contradict each other. */
export const assertSessionConsistency = (session, name) => {
  const durationS = calculateDurationS(session);
  if (!(durationS >= 0 && durationS <= MAX_SESSION_SECONDS)) {
    const expectation = `0 to ${MAX_SESSION_SECONDS} s after startedAt`;
    throw createValidationError(`${name}.endedAt`, expectation, session.endedAt);
  }
  const maxT = durationS + TIME_TOLERANCE_S;
  const { swingCount, forehandCount, backhandCount, pronationCorrectCount } = session;
  assertInRange(`${name}.activeSeconds`, session.activeSeconds, 0, maxT);
  assertEqual(`${name}.swingCount`, swingCount, forehandCount + backhandCount);
  assertInRange(`${name}.pronationCorrectCount`, pronationCorrectCount, 0, swingCount);

  let previousEndT = 0;
  session.pauses?.forEach(({ startT, endT }, index) => {
    assertInRange(`${name}.pauses[${index}].startT`, startT, previousEndT, maxT);
    assertInRange(`${name}.pauses[${index}].endT`, endT, startT, maxT);
    previousEndT = endT;
  });
};

const assertItemsInSession = (items, session, name) => {
  const maxT = calculateDurationS(session) + TIME_TOLERANCE_S;
  const index = items.findIndex((item) => item.sessionId !== session.id || item.t > maxT);
  if (index === -1) return;
  assertEqual(`${name}[${index}].sessionId`, items[index].sessionId, session.id);
  assertInRange(`${name}[${index}].t`, items[index].t, 0, maxT);
};

const assertSpeedNear = (path, speedKmh, expectedKmh) => {
  if (speedKmh === null || Math.abs(speedKmh - expectedKmh) > SPEED_TOLERANCE_KMH) {
    const expectation = `within ${SPEED_TOLERANCE_KMH} of ${expectedKmh.toFixed(1)}`;
    throw createValidationError(path, expectation, speedKmh);
  }
};

const assertSwingTotals = (session, swings, name) => {
  const forehandCount = swings.filter((swing) => swing.side === 'forehand').length;
  const correctCount = swings.filter((swing) => swing.pronationOk).length;
  assertEqual(`${name}.swingCount`, session.swingCount, swings.length);
  assertEqual(`${name}.forehandCount`, session.forehandCount, forehandCount);
  assertEqual(`${name}.pronationCorrectCount`, session.pronationCorrectCount, correctCount);

  if (swings.length === 0) {
    // Without a swing, 0 and null both mean no speed.
    assertEqual(`${name}.avgSpeedKmh`, session.avgSpeedKmh || null, null);
    assertEqual(`${name}.maxSpeedKmh`, session.maxSpeedKmh || null, null);
    return;
  }
  const speedSumKmh = swings.reduce((sum, swing) => sum + swing.speedKmh, 0);
  const maxSpeedKmh = swings.reduce((max, swing) => Math.max(max, swing.speedKmh), 0);
  assertSpeedNear(`${name}.avgSpeedKmh`, session.avgSpeedKmh, speedSumKmh / swings.length);
  assertSpeedNear(`${name}.maxSpeedKmh`, session.maxSpeedKmh, maxSpeedKmh);
};

/** Throws a `ValidationError` if the session's totals contradict its swings or samples. */
export const assertPayloadConsistency = ({ session, swings, hr }) => {
  assertSessionConsistency(session, 'payload.session');
  assertItemsInSession(swings, session, 'payload.swings');
  assertItemsInSession(hr, session, 'payload.hr');
  assertSwingTotals(session, swings, 'payload.session');
  if (session.avgHr !== null && session.maxHr !== null) {
    assertInRange('payload.session.avgHr', session.avgHr, 1, session.maxHr);
  }
};
