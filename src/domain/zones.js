const DEFAULT_MAX_HEART_RATE_BPM = 190;
const MAX_HEART_RATE_AT_BIRTH_BPM = 220;
const ZONE_LOWER_PERCENTS = [0, 60, 70, 80, 90];

/** Two samples further apart than this have a gap between them, in the zones and the charts. */
export const MAX_HEART_RATE_INTERVAL_S = 30;

export const calculateMaxHeartRate = ({ birthYear, maxHrOverride }, year) => {
  if (maxHrOverride !== null) return maxHrOverride;
  if (birthYear !== null) return MAX_HEART_RATE_AT_BIRTH_BPM - (year - birthYear);
  return DEFAULT_MAX_HEART_RATE_BPM;
};

/** Returns five inclusive ranges, lowest first. The last has `maxBpm` null. */
export const calculateZoneRanges = (maxHeartRateBpm) => {
  const minBpms = ZONE_LOWER_PERCENTS.map((percent) =>
    Math.ceil((maxHeartRateBpm * percent) / 100),
  );
  return minBpms.map((minBpm, index) => ({
    minBpm,
    maxBpm: index + 1 < minBpms.length ? minBpms[index + 1] - 1 : null,
  }));
};

export const findZoneIndex = (zoneRanges, bpm) =>
  zoneRanges.findLastIndex((range) => bpm >= range.minBpm);

/** Sums the overlap of an interval with the pauses from `firstIndex` on. */
const calculatePausedSeconds = (startT, endT, pauses, firstIndex) => {
  let pausedSeconds = 0;
  for (let index = firstIndex; index < pauses.length && pauses[index].startT < endT; index += 1) {
    pausedSeconds += Math.min(endT, pauses[index].endT) - Math.max(startT, pauses[index].startT);
  }
  return pausedSeconds;
};

/**
 * Each sample holds until the next one. Pauses and gaps belong to no zone.
 * `hr` and `pauses` are in time order.
 */
export const calculateZoneSeconds = ({ hr, pauses = [], zoneRanges }) => {
  const zoneSeconds = zoneRanges.map(() => 0);
  let pauseIndex = 0;
  for (let index = 1; index < hr.length; index += 1) {
    const { t: startT, bpm } = hr[index - 1];
    const endT = hr[index].t;
    if (endT - startT > MAX_HEART_RATE_INTERVAL_S) continue;
    while (pauseIndex < pauses.length && pauses[pauseIndex].endT <= startT) pauseIndex += 1;
    zoneSeconds[findZoneIndex(zoneRanges, bpm)] +=
      endT - startT - calculatePausedSeconds(startT, endT, pauses, pauseIndex);
  }
  return zoneSeconds.map(Math.round);
};
