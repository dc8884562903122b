import { Switch } from 'react-native-paper';
import { formatCount } from '../../helpers/format.helper';
import { describeHealthSyncProblem } from '../../helpers/settingsMessages.helper';
import useOptimisticSetting from '../../hooks/useOptimisticSetting';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Notice from './Notice';
import SettingRow from './SettingRow';

const SWITCH_HIT_SLOP = 12;

const HealthSyncCard = ({
  storeName,
  isEnabled,
  disabledReason,
  failedCount,
  onChange,
  onRetry,
}) => {
  const [isOn, selectOn] = useOptimisticSetting(isEnabled, onChange);
  return (
    <Card>
      <SettingRow icon="heart-pulse" title="Health sync" caption={`Save workouts to ${storeName}`}>
        <Switch
          aria-label="Health sync"
          hitSlop={SWITCH_HIT_SLOP}
          value={isOn}
          onValueChange={selectOn}
        />
      </SettingRow>
      <AppText variant="caption" color="textMuted">
        Adds each session as a badminton workout, with duration, calories and heart rate. This app
        reads nothing back.
      </AppText>
      {disabledReason && <Notice {...describeHealthSyncProblem(disabledReason, storeName)} />}
      {isEnabled && failedCount > 0 && (
        <Notice
          title={`${formatCount(failedCount, 'session')} not saved yet`}
          message="Featherturn will try again the next time you open it."
          action={{ label: 'Try now', onPress: onRetry }}
        />
      )}
    </Card>
  );
};

export default HealthSyncCard;
