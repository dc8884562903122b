import { DAYS_PER_WEEK, getSessionDay, getWeekStartDay } from './localDay';
import { calculatePercent } from './rates';

/** Totals the week, Monday to Sunday, that contains `today`. */
export const summarizeWeek = (sessions, today) => {
  const weekStartDay = getWeekStartDay(today);
  const days = Array.from({ length: DAYS_PER_WEEK }, () => ({ sessionCount: 0, swingCount: 0 }));
  let swingCount = 0;
  let correctCount = 0;
  let activeSeconds = 0;
  for (const session of sessions) {
    const day = days[getSessionDay(session) - weekStartDay];
    if (!day) continue;
    day.sessionCount += 1;
    day.swingCount += session.swingCount;
    swingCount += session.swingCount;
    correctCount += session.pronationCorrectCount;
    activeSeconds += session.activeSeconds;
  }
  const pronationPercent = calculatePercent(correctCount, swingCount);
  return { days, swingCount, activeSeconds, pronationPercent };
};
