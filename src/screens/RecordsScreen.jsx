import AppText from '../components/common/AppText';
import SessionsLoadScreen from '../components/common/SessionsLoadScreen';
import TabScreen from '../components/common/TabScreen';
import RecordCard from '../components/records/RecordCard';
import { ROUTES } from '../constants/navigation.constants';
import useRecords from '../hooks/useRecords';
import useSessions from '../hooks/useSessions';
import useStyles from '../hooks/useStyles';
import useToday from '../hooks/useToday';
import { createRecordsStyles } from '../styles/records.styles';

const RecordsScreen = ({ navigation }) => {
  const styles = useStyles(createRecordsStyles);
  const { status, sessions, reload } = useSessions();
  const { records } = useRecords();
  const today = useToday();

  const handleOpenSession = (sessionId) => navigation.navigate(ROUTES.REPORT, { sessionId });

  if (status !== 'ready') {
    return <SessionsLoadScreen title="Records" status={status} onRetry={reload} />;
  }

  return (
    <TabScreen title="Records">
      {Object.entries(records).map(([kind, record]) => (
        <RecordCard
          key={kind}
          kind={kind}
          record={record}
          today={today}
          isFeatured={kind === 'fastestSwing'}
          onOpenSession={handleOpenSession}
        />
      ))}
      <AppText variant="caption" color="textMuted" style={styles.footnote}>
        {sessions.length === 0
          ? 'Your first session sets your first records.'
          : 'Speed is estimated racket speed.'}
      </AppText>
    </TabScreen>
  );
};

export default RecordsScreen;
