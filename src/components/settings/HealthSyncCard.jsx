import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { formatCount } from '../../helpers/format.helper';
import { describeHealthSyncProblem } from '../../helpers/settingsMessages.helper';
import useOptimisticSetting from '../../hooks/useOptimisticSetting';
import useStyles from '../../hooks/useStyles';
import { createSettingsStyles } from '../../styles/settings.styles';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Card from '../common/Card';
import SettingRow from './SettingRow';

const HealthSyncCard = ({
  storeName,
  isEnabled,
  disabledReason,
  failedCount,
  onChange,
  onRetry,
}) => {
  const styles = useStyles(createSettingsStyles);
  const [isChecked, selectEnabled] = useOptimisticSetting(isEnabled, onChange);
  return (
    <Card>
      <SettingRow
        role="switch"
        aria-checked={isChecked}
        icon="heart-pulse"
        title="Health sync"
        caption={`Save workouts to ${storeName}`}
        onPress={() => selectEnabled(!isChecked)}
      >
        <View aria-hidden style={styles.switchIndicator}>
          <Switch value={isChecked} />
        </View>
      </SettingRow>
      <AppText variant="caption" color="textMuted">
        Adds each session as a badminton workout, with duration, calories and heart rate. This app
        reads nothing back.
      </AppText>
      {disabledReason && <Banner {...describeHealthSyncProblem(disabledReason, storeName)} />}
      {isEnabled && failedCount > 0 && (
        <Banner
          title={`${formatCount(failedCount, 'session')} not saved yet`}
          message="Featherturn will try again the next time you open it."
          action={{ label: 'Try now', onPress: onRetry }}
        />
      )}
    </Card>
  );
};

export default HealthSyncCard;
