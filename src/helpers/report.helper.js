import { selectCoachingTopic } from '../domain/coaching';
import { NEAR_MISS_MIN_RAD_S, PRONATION_THRESHOLD_RAD_S } from '../domain/pronation';
import { formatInteger } from './format.helper';

const COACHING_SENTENCES = {
  improved: ({ thirds: [first, , last] }) =>
    `You went from ${first.percent}% correct in your first third of forehands to ${last.percent}% in the last, so warm up with a few shadow swings to get there sooner.`,
  declined: ({ thirds: [first, , last] }) =>
    `You went from ${first.percent}% correct in your first third of forehands to ${last.percent}% in the last, so take a break and loosen your grip when the taps thin out.`,
  consistent: ({ forehandPercent }) =>
    `With ${forehandPercent}% of your forehands correct the turn is reliable, so try holding it at a faster pace.`,
  nearMiss: ({ forehandCount, correctCount, turnSpeeds }) =>
    `${formatInteger(turnSpeeds.nearMissCount)} of your ${formatInteger(forehandCount - correctCount)} slow turns were within ${PRONATION_THRESHOLD_RAD_S - NEAR_MISS_MIN_RAD_S}\u00a0rad/s of the line, so stay loose and turn a little more sharply into the hit.`,
  developing: ({ forehandPercent }) =>
    `${forehandPercent}% of your forehands had the turn, so repeat it on easy clears and aim for a tap on every one.`,
  beginning: ({ forehandPercent }) =>
    `${forehandPercent}% of your forehands had the turn, so practise without a shuttle: lead with the racket’s edge, then turn it square as you would a door handle.`,
};

/** Takes the result of `analyzePronation`. Returns null for too few forehands. */
export const formatCoachingSentence = (pronation) => {
  const topic = selectCoachingTopic(pronation);
  return topic && COACHING_SENTENCES[topic](pronation);
};

export const formatTurnSpeed = (radS) => radS.toFixed(1);
