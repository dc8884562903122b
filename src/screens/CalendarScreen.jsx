import { useMemo } from 'react';
import DaySessions from '../components/calendar/DaySessions';
import MonthCard from '../components/calendar/MonthCard';
import StreakCards from '../components/calendar/StreakCards';
import TodayButton from '../components/calendar/TodayButton';
import SessionsLoadScreen from '../components/common/SessionsLoadScreen';
import TabScreen from '../components/common/TabScreen';
import { ROUTES } from '../constants/navigation.constants';
import { calculateStreaks } from '../domain/streaks';
import useCalendar from '../hooks/useCalendar';
import useRecords from '../hooks/useRecords';
import useSessions from '../hooks/useSessions';
import useToday from '../hooks/useToday';

const CalendarScreen = ({ navigation }) => {
  const { status, sessions, reload } = useSessions();
  const { badgesBySessionId } = useRecords();
  const today = useToday();
  const calendar = useCalendar(sessions, today);

  const streaks = useMemo(() => calculateStreaks(sessions, today), [sessions, today]);

  const handleOpenSession = (sessionId) => navigation.navigate(ROUTES.REPORT, { sessionId });

  if (status !== 'ready') {
    return <SessionsLoadScreen title="Calendar" status={status} onRetry={reload} />;
  }

  return (
    <TabScreen
      title="Calendar"
      accessory={
        calendar.selectedDay !== today && <TodayButton onPress={() => calendar.selectDay(today)} />
      }
    >
      <StreakCards {...streaks} />
      <MonthCard
        month={calendar.month}
        today={today}
        selectedDay={calendar.selectedDay}
        hasNextMonth={calendar.hasNextMonth}
        onSelectDay={calendar.selectDay}
        onPreviousMonth={calendar.showPreviousMonth}
        onNextMonth={calendar.showNextMonth}
      />
      <DaySessions
        day={calendar.selectedDay}
        today={today}
        sessions={calendar.selectedSessions}
        currentStreak={streaks.currentStreak}
        badgesBySessionId={badgesBySessionId}
        onOpenSession={handleOpenSession}
      />
    </TabScreen>
  );
};

export default CalendarScreen;
