import Button from '../components/common/Button';
import IconButton from '../components/common/IconButton';
import StackScreen from '../components/common/StackScreen';
import HealthStatus from '../components/report/HealthStatus';
import MissingSession from '../components/report/MissingSession';
import NoteCard from '../components/report/NoteCard';
import ReportDetails from '../components/report/ReportDetails';
import ReportHero from '../components/report/ReportHero';
import DeleteSessionDialog from '../components/sessions/DeleteSessionDialog';
import { SHARE_ICON } from '../constants/icons.constants';
import { ROUTES } from '../constants/navigation.constants';
import { getSessionDay } from '../domain/localDay';
import { formatRelativeDay, formatSessionTime } from '../helpers/format.helper';
import useHealthSync from '../hooks/useHealthSync';
import useProfile from '../hooks/useProfile';
import useRecords from '../hooks/useRecords';
import useSessionDeletion from '../hooks/useSessionDeletion';
import useSessionDetail from '../hooks/useSessionDetail';
import useSessions from '../hooks/useSessions';
import useToday from '../hooks/useToday';

const ReportScreen = ({ navigation, route }) => {
  const { sessionId } = route.params;
  const { sessions } = useSessions();
  const { status, detail, reload } = useSessionDetail(sessionId);
  const { badgesBySessionId } = useRecords();
  const { profile } = useProfile();
  const { storeName, isEnabled } = useHealthSync();
  const { requestDeletion, confirmedSession, dialogProps } = useSessionDeletion(navigation.goBack);
  const today = useToday();

  const session = sessions.find(({ id }) => id === sessionId) ?? confirmedSession;

  const handleShare = () => navigation.navigate(ROUTES.SHARE_CARD, { sessionId });
  const handleEditNote = () => navigation.navigate(ROUTES.NOTE, { sessionId });

  if (!session) return <MissingSession onBack={navigation.goBack} />;

  return (
    <StackScreen
      title={`${formatRelativeDay(getSessionDay(session), today)}, ${formatSessionTime(session)}`}
      actions={<IconButton icon={SHARE_ICON} label="Share" onPress={handleShare} />}
      onBack={navigation.goBack}
    >
      <ReportHero session={session} badges={badgesBySessionId.get(sessionId)} />
      <ReportDetails
        session={session}
        profile={profile}
        status={status}
        detail={detail}
        onRetry={reload}
      />
      <NoteCard note={session.note} onEdit={handleEditNote} />
      <HealthStatus isSynced={session.healthSynced} isEnabled={isEnabled} storeName={storeName} />
      <Button label="Share card" icon={SHARE_ICON} onPress={handleShare} />
      <Button
        label="Delete session"
        variant="destructiveText"
        onPress={() => requestDeletion(session)}
      />
      <DeleteSessionDialog today={today} {...dialogProps} />
    </StackScreen>
  );
};

export default ReportScreen;
