import { getSessionTime } from './localDay';
import { analyzePronation } from './pronation';
import { calculatePercent } from './rates';
import { calculateDurationS } from './sessionTime';
import { calculateMaxHeartRate, calculateZoneRanges, calculateZoneSeconds } from './zones';

/** The two percentages add up to 100, or are both null without swings. */
export const calculateSideRatio = ({ forehandCount, swingCount }) => {
  const forehandPercent = calculatePercent(forehandCount, swingCount);
  const backhandPercent = forehandPercent === null ? null : 100 - forehandPercent;
  return { forehandPercent, backhandPercent };
};

const calculateAverageSpeed = (swings, side) => {
  let count = 0;
  let sumKmh = 0;
  for (const swing of swings) {
    if (swing.side !== side) continue;
    count += 1;
    sumKmh += swing.speedKmh;
  }
  return count > 0 ? sumKmh / count : null;
};

/** Returns what the report derives from the detail record. Zones use the age in the year played. */
export const buildReport = ({ session, detail: { swings, hr }, profile }) => {
  const maxHeartRateBpm = calculateMaxHeartRate(profile, getSessionTime(session).year());
  const zoneRanges = calculateZoneRanges(maxHeartRateBpm);
  const pauses = session.pauses ?? [];
  const zoneSeconds = calculateZoneSeconds({ hr, pauses, zoneRanges });
  return {
    durationS: calculateDurationS(session),
    pauses,
    hr,
    maxHeartRateBpm,
    zones: zoneRanges.map((range, index) => ({ ...range, seconds: zoneSeconds[index] })),
    pronation: analyzePronation(swings),
    averageSpeedsKmh: {
      forehand: calculateAverageSpeed(swings, 'forehand'),
      backhand: calculateAverageSpeed(swings, 'backhand'),
    },
  };
};
