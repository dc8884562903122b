import { getSessionDay } from './localDay';

/** A streak is current if its last day is yesterday or later; travel can make it tomorrow. */
export const calculateStreaks = (sessions, today) => {
  const days = [...new Set(sessions.map(getSessionDay))].sort((first, second) => first - second);
  let streak = 0;
  let currentStreak = 0;
  let longestStreak = 0;
  days.forEach((day, index) => {
    streak = day - 1 === days[index - 1] ? streak + 1 : 1;
    longestStreak = Math.max(longestStreak, streak);
    if (Math.abs(day - today) <= 1) currentStreak = streak;
  });
  return { currentStreak, longestStreak };
};
