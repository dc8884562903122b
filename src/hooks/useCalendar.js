import { useMemo, useState } from 'react';
import { buildCalendarMonth, findInitialDay, findLastSelectableDay } from '../domain/calendar';

/** Holds the selected day and its month. The selection follows `today` until another is chosen. */
const useCalendar = (sessions, today) => {
  const [chosenDay, setChosenDay] = useState(null);

  const selectedDay = chosenDay ?? today;
  const month = useMemo(() => buildCalendarMonth(sessions, selectedDay), [sessions, selectedDay]);
  const lastSelectableDay = useMemo(
    () => findLastSelectableDay(sessions, today),
    [sessions, today],
  );

  const selectDay = (day) => setChosenDay(day === today ? null : day);
  const showMonth = (day) => selectDay(findInitialDay(buildCalendarMonth(sessions, day), today));

  return {
    month,
    selectedDay,
    selectedSessions: month.cells[selectedDay - month.firstDay].sessions,
    hasNextMonth: month.lastDay < lastSelectableDay,
    selectDay,
    showPreviousMonth: () => showMonth(month.firstDay - 1),
    showNextMonth: () => showMonth(month.lastDay + 1),
  };
};

export default useCalendar;
