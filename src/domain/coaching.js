export const MIN_COACHED_FOREHAND_COUNT = 20;

const CONSISTENT_MIN_PERCENT = 80;
const DEVELOPING_MIN_PERCENT = 40;
const MIN_CHANGE_PERCENT_POINTS = 15;
const MIN_CHANGE_STANDARD_ERRORS = 2;

/** A two-proportion z-test, so that a chance difference between a few swings is not reported. */
const isChangeSignificant = (first, last) => {
  if (Math.abs(last.percent - first.percent) < MIN_CHANGE_PERCENT_POINTS) return false;
  const pooledRate = (first.correctCount + last.correctCount) / (first.count + last.count);
  const variance = pooledRate * (1 - pooledRate) * (1 / first.count + 1 / last.count);
  const rateDifference = last.correctCount / last.count - first.correctCount / first.count;
  return Math.abs(rateDifference) >= MIN_CHANGE_STANDARD_ERRORS * Math.sqrt(variance);
};

/** Returns what the result of `analyzePronation` supports saying, or null for too few forehands. */
export const selectCoachingTopic = (pronation) => {
  const { forehandCount, correctCount, forehandPercent, thirds, turnSpeeds } = pronation;
  if (forehandCount < MIN_COACHED_FOREHAND_COUNT) return null;

  const [first, , last] = thirds;
  if (isChangeSignificant(first, last)) {
    return last.percent > first.percent ? 'improved' : 'declined';
  }
  if (forehandPercent >= CONSISTENT_MIN_PERCENT) return 'consistent';
  if (turnSpeeds && 2 * turnSpeeds.nearMissCount >= forehandCount - correctCount) return 'nearMiss';
  return forehandPercent >= DEVELOPING_MIN_PERCENT ? 'developing' : 'beginning';
};
