import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { getSessionEpochMs } from './sessionTime';

dayjs.extend(utc);

/*
 * A "day" is a calendar date as the number of days since 1 January 1970. Consecutive dates
 * differ by exactly 1, also across a daylight-saving change.
 */

const MS_PER_MINUTE = 60000;
const MS_PER_DAY = 86400000;
const WEEKDAY_INDEX_OF_DAY_ZERO = 3;

export const DAYS_PER_WEEK = 7;

const shiftToWallClock = (epochMs, utcOffsetMinutes) =>
  epochMs + (utcOffsetMinutes ?? -new Date(epochMs).getTimezoneOffset()) * MS_PER_MINUTE;

/** Without `utcOffsetMinutes`, the phone's time zone applies. */
export const getLocalDay = (epochMs, utcOffsetMinutes) =>
  Math.floor(shiftToWallClock(epochMs, utcOffsetMinutes) / MS_PER_DAY);

/** Returns the day on which the session started, where it was played. */
export const getSessionDay = (session) =>
  getLocalDay(getSessionEpochMs(session), session.utcOffsetMinutes);

/** Returns a dayjs value, for formatting, of the court's clock `elapsedS` into the session. */
export const getSessionTime = (session, elapsedS = 0) =>
  dayjs.utc(shiftToWallClock(getSessionEpochMs(session, elapsedS), session.utcOffsetMinutes));

/** Returns 0 for Monday to 6 for Sunday. */
export const getWeekdayIndex = (day) => (day + WEEKDAY_INDEX_OF_DAY_ZERO) % DAYS_PER_WEEK;

export const getWeekStartDay = (day) => day - getWeekdayIndex(day);

export const convertDayToDate = (day) => dayjs.utc(day * MS_PER_DAY);

export const getMonthStartDay = (day) => day - convertDayToDate(day).date() + 1;
