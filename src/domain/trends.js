import { sum } from 'd3-array';
import { DAYS_PER_WEEK, getSessionDay, getWeekStartDay } from './localDay';

export const TREND_WEEK_COUNT = 8;

/** Skips sessions whose `valueField` is null. Returns null if no weight remains. */
const calculateWeightedMean = (sessions, valueField, weightField) => {
  const measuredSessions = sessions.filter((session) => session[valueField] !== null);
  const totalWeight = sum(measuredSessions, (session) => session[weightField]);
  if (totalWeight === 0) return null;
  return (
    sum(measuredSessions, (session) => session[valueField] * session[weightField]) / totalWeight
  );
};

const calculateWeekMetrics = (startDay, sessions) => {
  const swingCount = sum(sessions, (session) => session.swingCount);
  const correctCount = sum(sessions, (session) => session.pronationCorrectCount);
  return {
    startDay,
    sessionCount: sessions.length,
    swingCount: sessions.length > 0 ? swingCount : null,
    avgSpeedKmh: calculateWeightedMean(sessions, 'avgSpeedKmh', 'swingCount'),
    avgHr: calculateWeightedMean(sessions, 'avgHr', 'activeSeconds'),
    pronationPercent: swingCount > 0 ? (100 * correctCount) / swingCount : null,
  };
};

/**
 * Returns TREND_WEEK_COUNT weeks, oldest first, ending with the week of `today`. Values are not
 * rounded. A metric is null, never 0, in a week that has no data for it.
 */
export const calculateWeeklyTrends = (sessions, today) => {
  const firstDay = getWeekStartDay(today) - (TREND_WEEK_COUNT - 1) * DAYS_PER_WEEK;
  const sessionsByWeek = Array.from({ length: TREND_WEEK_COUNT }, () => []);
  for (const session of sessions) {
    const weekIndex = Math.floor((getSessionDay(session) - firstDay) / DAYS_PER_WEEK);
    if (weekIndex >= 0 && weekIndex < TREND_WEEK_COUNT) sessionsByWeek[weekIndex].push(session);
  }
  return sessionsByWeek.map((weekSessions, weekIndex) =>
    calculateWeekMetrics(firstDay + weekIndex * DAYS_PER_WEEK, weekSessions),
  );
};
