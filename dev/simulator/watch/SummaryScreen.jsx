import { View } from 'react-native';
import AppText from '../../../src/components/common/AppText';
import Icon from '../../../src/components/common/Icon';
import ProgressRing from '../../../src/components/common/ProgressRing';
import { formatDuration, formatPercent, pluralizeNoun } from '../../../src/helpers/format.helper';
import { watchStyles as styles } from '../styles/watch.styles';
import WatchButton from './WatchButton';
import WatchNotice from './WatchNotice';
import WatchValue from './WatchValue';

const SYNC_STATUSES = {
  queued: { icon: 'clock-outline', color: 'warning', label: 'Queued' },
  sent: { icon: 'check', color: 'accent', label: 'Sent' },
  rejected: { icon: 'alert', color: 'destructive', label: 'Not accepted. Kept on watch.' },
};

const SummaryScreen = ({ view: { session, syncStatus, notice }, onEvent }) => {
  const { swingCount, pronationPercent } = session;
  const { icon, color, label } = SYNC_STATUSES[syncStatus];
  // A notice takes its height from the numbers.
  const variant = notice ? 'numeralTiny' : 'numeral';
  return (
    <View style={styles.summaryScreen}>
      <View style={styles.row}>
        <View>
          <WatchValue
            label="Swings"
            value={swingCount}
            variant={notice ? 'numeral' : 'numeralLarge'}
          />
          <AppText variant="caption" color="textMuted">
            {`${pluralizeNoun(swingCount, 'swing')} · ${formatDuration(session.activeSeconds)}`}
          </AppText>
        </View>
        <ProgressRing percent={pronationPercent} size={notice ? 56 : 70} strokeWidth={6}>
          <AppText
            aria-label={`Pronation: ${formatPercent(pronationPercent)}`}
            variant={notice ? 'numeralTiny' : 'numeralSmall'}
          >
            {formatPercent(pronationPercent)}
          </AppText>
        </ProgressRing>
      </View>
      <View style={styles.row}>
        <WatchValue
          label="Forehands"
          value={session.forehandCount}
          unit="FH"
          variant={variant}
          color="forehand"
        />
        <WatchValue
          label="Backhands"
          value={session.backhandCount}
          unit="BH"
          variant={variant}
          color="backhand"
        />
      </View>
      <View style={styles.row}>
        <WatchValue
          label="Maximum speed"
          value={session.maxSpeedKmh}
          unit="km/h max"
          variant={variant}
        />
        <WatchValue label="Calories" value={session.calories} unit="kcal" variant={variant} />
      </View>
      <View role="status" style={styles.inline}>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="caption">{label}</AppText>
      </View>
      {notice && <WatchNotice notice={notice} />}
      <WatchButton label="Done" onPress={() => onEvent('donePressed')} />
    </View>
  );
};

export default SummaryScreen;
