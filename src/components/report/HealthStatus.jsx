import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createReportStyles } from '../../styles/report.styles';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const describeStatus = ({ isSynced, isEnabled, storeName }) => {
  if (isSynced) return { icon: 'check-circle', color: 'accent', text: `Saved to ${storeName}` };
  if (isEnabled) {
    const text = `Not saved to ${storeName} yet. Featherturn tries again each time it opens.`;
    return { icon: 'clock-outline', color: 'warning', text };
  }
  const text = `Not saved to ${storeName}. Health sync is off in Settings.`;
  return { icon: 'sync-off', color: 'textMuted', text };
};

const HealthStatus = (syncState) => {
  const styles = useStyles(createReportStyles);
  const { icon, color, text } = describeStatus(syncState);
  return (
    <View style={styles.healthStatus}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="caption" color="textMuted" style={styles.healthStatusText}>
        {text}
      </AppText>
    </View>
  );
};

export default HealthStatus;
