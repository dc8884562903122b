import { groups } from 'd3-array';
import { getMonthStartDay, getSessionDay } from './localDay';

/**
 * Returns `{ firstDay, sessions }` per month of play, newest month first, keeping the order of
 * `sessions`. After travel between time zones, the sessions of a month need not be adjacent.
 */
export const groupSessionsByMonth = (sessions) =>
  groups(sessions, (session) => getMonthStartDay(getSessionDay(session)))
    .map(([firstDay, monthSessions]) => ({ firstDay, sessions: monthSessions }))
    .sort((first, second) => second.firstDay - first.firstDay);
