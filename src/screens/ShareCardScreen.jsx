import { View } from 'react-native';
import Banner from '../components/common/Banner';
import LoadingState from '../components/common/LoadingState';
import StackScreen from '../components/common/StackScreen';
import MissingSession from '../components/report/MissingSession';
import CardChooser from '../components/share/CardChooser';
import useRecords from '../hooks/useRecords';
import useSessionDetail from '../hooks/useSessionDetail';
import useSessions from '../hooks/useSessions';
import useStyles from '../hooks/useStyles';
import { createShareScreenStyles } from '../styles/shareCard.styles';

const ShareCardScreen = ({ navigation, route }) => {
  const { sessionId } = route.params;
  const styles = useStyles(createShareScreenStyles);
  const { sessions } = useSessions();
  const { badgesBySessionId } = useRecords();
  const { status, detail, reload } = useSessionDetail(sessionId);

  const session = sessions.find(({ id }) => id === sessionId);
  const screenProps = { title: 'Share card', isScrollable: false, onBack: navigation.goBack };

  if (!session) return <MissingSession onBack={navigation.goBack} />;

  if (status === 'loading') {
    return (
      <StackScreen {...screenProps}>
        <LoadingState label="Preparing your cards" />
      </StackScreen>
    );
  }

  return (
    <StackScreen {...screenProps}>
      {status === 'error' && (
        <View style={styles.banner}>
          <Banner
            icon="alert-outline"
            title="Chart not loaded"
            message="You can still share."
            action={{ label: 'Retry', onPress: reload }}
          />
        </View>
      )}
      <CardChooser session={session} detail={detail} badges={badgesBySessionId.get(sessionId)} />
    </StackScreen>
  );
};

export default ShareCardScreen;
