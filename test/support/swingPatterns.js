import { buildSwings } from './builders';

const SWING_FIELDS = {
  C: { pronationRadS: 12 },
  N: { pronationOk: false, pronationRadS: 9 },
  S: { pronationOk: false, pronationRadS: 3 },
  B: { side: 'backhand' },
};

/** Returns a swing a second per letter: a Correct, Near-miss or Slow forehand, or a Backhand. */
export const parseSwingPattern = (pattern) =>
  [...pattern].map((letter, t) => ({ ...buildSwings(1, SWING_FIELDS[letter])[0], t }));

export const omitTurnSpeeds = (swings) => swings.map(({ pronationRadS, ...swing }) => swing);
