import { convertDayToDate } from '../../domain/localDay';
import useStyles from '../../hooks/useStyles';
import { createCalendarStyles } from '../../styles/calendar.styles';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import SessionRow from '../SessionRow';

const describeEmptyDay = (day, today, currentStreak) => {
  if (day < today) return 'No sessions on this day.';
  if (day > today) return 'This day is still to come.';
  return currentStreak > 0
    ? 'No session yet today. Play one to keep your streak going.'
    : 'No session yet today. Start one on your watch to begin a streak.';
};

const DaySessions = ({ day, today, sessions, currentStreak, badgesBySessionId, onOpenSession }) => {
  const styles = useStyles(createCalendarStyles);
  return (
    <>
      <AppText role="heading" variant="label" color="textMuted" style={styles.dayHeading}>
        {convertDayToDate(day).format('dddd D MMMM')}
      </AppText>
      {sessions.map((session) => (
        <SessionRow
          key={session.id}
          session={session}
          today={today}
          hasRecord={badgesBySessionId.has(session.id)}
          onPress={() => onOpenSession(session.id)}
        />
      ))}
      {sessions.length === 0 && (
        <Card style={styles.emptyDay}>
          <Icon name={day === today ? 'watch' : 'calendar-blank-outline'} color="textMuted" />
          <AppText color="textMuted" style={styles.emptyDayText}>
            {describeEmptyDay(day, today, currentStreak)}
          </AppText>
        </Card>
      )}
    </>
  );
};

export default DaySessions;
