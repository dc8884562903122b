import { matchSwings } from './matchSwings.js';
import {
  calculateMean,
  calculatePercent,
  calculateQuantile,
  calculateSpearmanCorrelation,
  sumBy,
} from './statistics.js';

const MS_PER_HOUR = 3600000;

export const selectDataset = (recordings, dataset) =>
  recordings.filter((recording) => recording.dataset === dataset);

const listMatches = (results) => results.flatMap((result) => result.matches);

const calculateF1Percent = (results) =>
  (200 * listMatches(results).length) /
  sumBy(results, ({ swings, swingTimes }) => swings.length + swingTimes.length);

const getDurationMs = ({ rows }) => (rows.length === 0 ? 0 : rows.at(-1)[0] - rows[0][0]);

const calculateSwingsPerHour = (results) =>
  (MS_PER_HOUR * sumBy(results, ({ swings }) => swings.length)) / sumBy(results, getDurationMs);

const calculateSidePercent = (results, side) =>
  calculatePercent(
    listMatches(results.filter((result) => result.expectedSide === side)),
    ({ swing }) => swing.side === side,
  );

/** One recording is one player. A player with no matched swing was never tapped. */
const calculateTapPercent = ({ matches }) =>
  matches.length === 0 ? 0 : calculatePercent(matches, ({ swing }) => swing.pronationOk);

const calculateCoachMetrics = (clears) => {
  const players = clears.filter((result) => Number.isFinite(result.coachWristRating));
  const calculateMeanTapPercent = (rating) =>
    calculateMean(
      players.filter((player) => player.coachWristRating === rating).map(calculateTapPercent),
    );
  return {
    coachCorrelation: calculateSpearmanCorrelation(
      players.map((player) => player.coachWristRating),
      players.map(calculateTapPercent),
    ),
    ratedFiveTapPercent: calculateMeanTapPercent(5),
    ratedOneTapPercent: calculateMeanTapPercent(1),
  };
};

const getLatencyMs = ({ swing, labelTimeS }) =>
  Math.round((swing.detectionTimeS - labelTimeS) * 1000);

/** `recordings` are manifest entries with their `rows` and the `swings` detected in them. */
export const calculateAccuracyMetrics = (recordings) => {
  const results = recordings.map((recording) => ({
    ...recording,
    matches: matchSwings(recording.swings, recording.swingTimes),
  }));
  const clears = selectDataset(results, 'clear');
  const drives = selectDataset(results, 'drive');
  const clearForehandPercent = calculateSidePercent(clears, 'forehand');

  return {
    clearF1: calculateF1Percent(clears),
    driveF1: calculateF1Percent(drives),
    liftF1: calculateF1Percent(selectDataset(results, 'lift')),
    splicedDriveF1: calculateF1Percent(selectDataset(results, 'spliced_drive')),
    appleClearF1: calculateF1Percent(selectDataset(results, 'apple_clear')),
    falseSwingsPerHour: calculateSwingsPerHour(selectDataset(results, 'no_swing')),
    clearForehandPercent,
    balancedSidePercent:
      clearForehandPercent / 4 +
      calculateSidePercent(drives, 'forehand') / 4 +
      calculateSidePercent(drives, 'backhand') / 2,
    ...calculateCoachMetrics(clears),
    latencyP95Ms: calculateQuantile(listMatches(clears).map(getLatencyMs), 0.95),
  };
};
