import {
  convertDayToDate,
  DAYS_PER_WEEK,
  getMonthStartDay,
  getSessionDay,
  getWeekdayIndex,
} from './localDay';

const arrangeInWeeks = (cells) => {
  const leadingCount = getWeekdayIndex(cells[0].day);
  const weekCount = Math.ceil((leadingCount + cells.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_cell, weekdayIndex) =>
        cells[weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCount] ?? null,
    ),
  );
};

/**
 * Returns the month that contains `day`. `cells` has one `{ day, dayOfMonth, sessions }` per date.
 * `weeks` has the same cells in rows from Monday to Sunday, padded with null.
 */
export const buildCalendarMonth = (sessions, day) => {
  const firstDay = getMonthStartDay(day);
  const lastDay = firstDay + convertDayToDate(day).daysInMonth() - 1;
  const cells = Array.from({ length: lastDay - firstDay + 1 }, (_cell, index) => ({
    day: firstDay + index,
    dayOfMonth: index + 1,
    sessions: [],
  }));
  let sessionCount = 0;
  let activeSeconds = 0;
  for (const session of sessions) {
    const sessionDay = getSessionDay(session);
    if (sessionDay >= firstDay && sessionDay <= lastDay) {
      cells[sessionDay - firstDay].sessions.push(session);
      sessionCount += 1;
      activeSeconds += session.activeSeconds;
    }
  }
  return { firstDay, lastDay, cells, weeks: arrangeInWeeks(cells), sessionCount, activeSeconds };
};

/** Returns the day to select on opening `month`: today, its last training day, or its first day. */
export const findInitialDay = (month, today) => {
  if (today >= month.firstDay && today <= month.lastDay) return today;
  return month.cells.findLast((cell) => cell.sessions.length > 0)?.day ?? month.firstDay;
};

/** A session played in a time zone that is ahead of the phone's can be dated after `today`. */
export const findLastSelectableDay = (sessions, today) =>
  sessions.reduce((lastDay, session) => Math.max(lastDay, getSessionDay(session)), today);
