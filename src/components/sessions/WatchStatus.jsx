import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createSessionsStyles } from '../../styles/sessions.styles';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const WatchStatus = ({ isReachable }) => {
  const styles = useStyles(createSessionsStyles);
  const statusText = isReachable ? 'Connected' : 'Not connected';
  return (
    <View accessible aria-label={`Watch: ${statusText}`} style={styles.watchStatus}>
      <Icon name="watch" size={18} color={isReachable ? 'accent' : 'textMuted'} />
      <AppText variant="caption" color="textMuted">
        {statusText}
      </AppText>
    </View>
  );
};

export default WatchStatus;
