import { useCallback } from 'react';
import EmptyState from '../components/common/EmptyState';
import SessionsLoadScreen from '../components/common/SessionsLoadScreen';
import TabScreen from '../components/common/TabScreen';
import DeleteSessionDialog from '../components/sessions/DeleteSessionDialog';
import SessionList from '../components/sessions/SessionList';
import SyncBanners from '../components/sessions/SyncBanners';
import WatchStatus from '../components/sessions/WatchStatus';
import WeekSummary from '../components/sessions/WeekSummary';
import { ROUTES } from '../constants/navigation.constants';
import useRecords from '../hooks/useRecords';
import useSessionDeletion from '../hooks/useSessionDeletion';
import useSessions from '../hooks/useSessions';
import useToday from '../hooks/useToday';
import useWatchStatus from '../hooks/useWatchStatus';

const SessionsScreen = ({ navigation }) => {
  const { status, sessions, reload, ...sync } = useSessions();
  const { badgesBySessionId } = useRecords();
  const { pairingStatus, isReachable } = useWatchStatus();
  const { requestDeletion, dialogProps } = useSessionDeletion();
  const today = useToday();

  const isPaired = pairingStatus === 'paired';
  const hasSessions = sessions.length > 0;

  const handleOpen = useCallback(
    (session) => navigation.navigate(ROUTES.REPORT, { sessionId: session.id }),
    [navigation],
  );

  if (status !== 'ready') {
    return <SessionsLoadScreen title="Sessions" status={status} onRetry={reload} />;
  }

  const banners = (
    <SyncBanners
      pairingStatus={pairingStatus}
      isWaitingForData={
        isPaired && (sync.isImporting || !(sync.hasReceivedSession || sync.hasSaveFailed))
      }
      hasImportFailed={sync.hasImportFailed}
      hasSaveFailed={sync.hasSaveFailed}
      unreadableCount={sync.unreadableCount}
      onRetry={reload}
      onDismissImportFailure={sync.dismissImportFailure}
    />
  );

  return (
    <TabScreen
      title="Sessions"
      accessory={isPaired && <WatchStatus isReachable={isReachable} />}
      isScrollable={!hasSessions}
    >
      {hasSessions ? (
        <SessionList
          sessions={sessions}
          badgesBySessionId={badgesBySessionId}
          today={today}
          header={
            <>
              {banners}
              <WeekSummary sessions={sessions} today={today} />
            </>
          }
          onOpen={handleOpen}
          onDelete={requestDeletion}
        />
      ) : (
        <>
          {banners}
          <EmptyState
            title="No sessions yet — start one on your watch."
            message="Wear it on your racket arm. It taps your wrist each time you pronate well."
          />
        </>
      )}
      <DeleteSessionDialog today={today} {...dialogProps} />
    </TabScreen>
  );
};

export default SessionsScreen;
