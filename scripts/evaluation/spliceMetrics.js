import { mirrorRow, reverseCrown } from '../../dev/motion/wearPosition.js';
import { calculatePercent, sumBy } from './statistics.js';

const FOREHAND_COUNT = 10;
const BACKHAND_COUNT = 5;

/** Labels are at least 1.5 s apart, so a clip of that length holds one swing. */
const CLIP_DURATION_MS = 1500;
const STROKE_DURATION_MS = 200;

/** Returns the rows centred on `timeS`, with times from 0. */
const cutClip = (rows, timeS, durationMs) => {
  const startMs = Math.round(timeS * 1000) - durationMs / 2;
  return rows
    .filter(([timeMs]) => timeMs >= startMs && timeMs < startMs + durationMs)
    .map((row) => row.with(0, row[0] - startMs));
};

/** Two players' clips make one session only if both wear the watch the same way. */
const normalizeWearPosition = ({ rows, swingTimes, handedness }) => {
  const strokeRows = swingTimes.flatMap((timeS) => cutClip(rows, timeS, STROKE_DURATION_MS));
  const isXTowardElbow = sumBy(strokeRows, (row) => row[1]) >= 0;
  const rightArmRows = handedness === 'left' ? rows.map(mirrorRow) : rows;
  return isXTowardElbow ? rightArmRows : rightArmRows.map(reverseCrown);
};

/** Returns the first `swingCount` clips of each recording of `side` that has as many. */
const listClipSets = (drives, side, swingCount) =>
  drives
    .filter(
      ({ expectedSide, swingTimes }) => expectedSide === side && swingTimes.length >= swingCount,
    )
    .map((drive) => {
      const rows = normalizeWearPosition(drive);
      const timesS = drive.swingTimes.slice(0, swingCount);
      return timesS.map((timeS) => cutClip(rows, timeS, CLIP_DURATION_MS));
    });

const joinClips = (clips) =>
  clips.flatMap((clip, index) => clip.map((row) => row.with(0, row[0] + index * CLIP_DURATION_MS)));

const hasExpectedTotal = (swings) => swings.length === FOREHAND_COUNT + BACKHAND_COUNT;

const hasExpectedCounts = (swings) =>
  hasExpectedTotal(swings) &&
  swings.filter((swing) => swing.side === 'forehand').length === FOREHAND_COUNT;

/** Plays 10 forehands and 5 backhands through `findSwings`, for every pairing of `drives`. */
export const calculateSpliceMetrics = (drives, findSwings) => {
  const backhandClipSets = listClipSets(drives, 'backhand', BACKHAND_COUNT);
  const sessions = listClipSets(drives, 'forehand', FOREHAND_COUNT).flatMap((forehandClips) =>
    backhandClipSets.map((backhandClips) =>
      findSwings(joinClips([...forehandClips, ...backhandClips]), 'right'),
    ),
  );
  return {
    splicedTotalPercent: calculatePercent(sessions, hasExpectedTotal),
    splicedCountsPercent: calculatePercent(sessions, hasExpectedCounts),
  };
};
