import { useMemo, useState } from 'react';
import AppText from '../components/common/AppText';
import EmptyState from '../components/common/EmptyState';
import SessionsLoadScreen from '../components/common/SessionsLoadScreen';
import TabScreen from '../components/common/TabScreen';
import TrendCard from '../components/trends/TrendCard';
import { TREND_METRICS } from '../constants/trends.constants';
import { calculateWeeklyTrends, TREND_WEEK_COUNT } from '../domain/trends';
import { formatWeekName } from '../helpers/trends.helper';
import useSessions from '../hooks/useSessions';
import useToday from '../hooks/useToday';

const TrendsScreen = () => {
  const { status, sessions, reload } = useSessions();
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState(TREND_WEEK_COUNT - 1);

  const weeks = useMemo(() => calculateWeeklyTrends(sessions, today), [sessions, today]);

  if (status !== 'ready') {
    return <SessionsLoadScreen title="Trends" status={status} onRetry={reload} />;
  }

  if (weeks.every((week) => week.sessionCount === 0)) {
    return (
      <TabScreen title="Trends">
        <EmptyState
          icon="chart-timeline-variant"
          title={
            sessions.length === 0
              ? 'No trends yet'
              : `No sessions in the last ${TREND_WEEK_COUNT}\u00a0weeks`
          }
          message="Finish a session on your watch to see your swings, speed, heart rate and pronation week by week."
        />
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title="Trends"
      accessory={
        <AppText variant="captionStrong" color="textMuted">
          {formatWeekName(weeks, selectedIndex)}
        </AppText>
      }
    >
      {TREND_METRICS.map((metric) => (
        <TrendCard
          key={metric.field}
          metric={metric}
          weeks={weeks}
          selectedIndex={selectedIndex}
          onSelectWeek={setSelectedIndex}
        />
      ))}
    </TabScreen>
  );
};

export default TrendsScreen;
