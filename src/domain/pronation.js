import { splitIntoBuckets } from './buckets';
import { calculatePercent } from './rates';

/** The watch taps when the forearm turns faster than this. */
export const PRONATION_THRESHOLD_RAD_S = 10;
export const NEAR_MISS_MIN_RAD_S = 8;

const countCorrect = (forehands) => forehands.filter((swing) => swing.pronationOk).length;

/** Backhands do not end a run, since they are never scored. A tie stays with the earlier run. */
const findBestRun = (forehands) => {
  let bestRun = null;
  let count = 0;
  for (let index = 0; index < forehands.length; index += 1) {
    count = forehands[index].pronationOk ? count + 1 : 0;
    if (count > (bestRun?.count ?? 0)) {
      bestRun = { count, startT: forehands[index - count + 1].t, endT: forehands[index].t };
    }
  }
  return bestRun;
};

const summarizeThirds = (forehands) =>
  splitIntoBuckets(forehands, 3).map((part) => {
    const correctCount = countCorrect(part);
    const percent = calculatePercent(correctCount, part.length);
    return { count: part.length, correctCount, percent };
  });

const summarizeTurnSpeeds = (measuredForehands) => {
  if (measuredForehands.length === 0) return null;
  let sumRadS = 0;
  let maxRadS = -Infinity;
  let nearMissCount = 0;
  for (const { pronationRadS, pronationOk } of measuredForehands) {
    sumRadS += pronationRadS;
    if (pronationRadS > maxRadS) maxRadS = pronationRadS;
    if (!pronationOk && pronationRadS >= NEAR_MISS_MIN_RAD_S) nearMissCount += 1;
  }
  return { averageRadS: sumRadS / measuredForehands.length, maxRadS, nearMissCount };
};

/**
 * Takes `swings` in time order. `measuredForehands` are those that carry the optional
 * `pronationRadS`; without any, `turnSpeeds` is null.
 */
export const analyzePronation = (swings) => {
  const forehands = swings.filter((swing) => swing.side === 'forehand');
  const measuredForehands = forehands.filter((swing) => swing.pronationRadS !== undefined);
  const correctCount = countCorrect(forehands);
  return {
    forehandCount: forehands.length,
    correctCount,
    forehandPercent: calculatePercent(correctCount, forehands.length),
    bestRun: findBestRun(forehands),
    thirds: summarizeThirds(forehands),
    measuredForehands,
    turnSpeeds: summarizeTurnSpeeds(measuredForehands),
  };
};
