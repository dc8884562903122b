import Banner from '../components/common/Banner';
import LoadingState from '../components/common/LoadingState';
import StackScreen from '../components/common/StackScreen';
import MissingSession from '../components/report/MissingSession';
import CardChooser from '../components/share/CardChooser';
import useRecords from '../hooks/useRecords';
import useSessionDetail from '../hooks/useSessionDetail';
import useSessions from '../hooks/useSessions';

const ShareCardScreen = ({ navigation, route }) => {
  const { sessionId } = route.params;
  const { sessions } = useSessions();
  const { badgesBySessionId } = useRecords();
  const { status, detail, reload } = useSessionDetail(sessionId);

  const session = sessions.find(({ id }) => id === sessionId);

  if (!session) return <MissingSession onBack={navigation.goBack} />;

  if (status === 'loading') {
    return (
      <StackScreen title="Share card" onBack={navigation.goBack}>
        <LoadingState label="Preparing your cards" />
      </StackScreen>
    );
  }

  return (
    <StackScreen title="Share card" onBack={navigation.goBack}>
      {status === 'error' && (
        <Banner
          title="Chart not loaded"
          message="You can still share."
          action={{ label: 'Retry', onPress: reload }}
        />
      )}
      <CardChooser session={session} detail={detail} badges={badgesBySessionId.get(sessionId)} />
    </StackScreen>
  );
};

export default ShareCardScreen;
