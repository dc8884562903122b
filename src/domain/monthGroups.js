import { convertDayToDate, getSessionDay } from './localDay';

/**
 * Returns `{ firstDay, sessions }` per month of play, newest month first, keeping the order of
 * `sessions`. After travel between time zones, the sessions of a month need not be adjacent.
 */
export const groupSessionsByMonth = (sessions) => {
  const sessionsByFirstDay = new Map();
  for (const session of sessions) {
    const day = getSessionDay(session);
    const firstDay = day - convertDayToDate(day).date() + 1;
    if (!sessionsByFirstDay.has(firstDay)) sessionsByFirstDay.set(firstDay, []);
    sessionsByFirstDay.get(firstDay).push(session);
  }
  return [...sessionsByFirstDay]
    .map(([firstDay, monthSessions]) => ({ firstDay, sessions: monthSessions }))
    .sort((first, second) => second.firstDay - first.firstDay);
};
