import { View } from 'react-native';
import AppText from '../../../src/components/common/AppText';
import Icon from '../../../src/components/common/Icon';
import { typography } from '../../../src/theme/typography';
import { COUNT_WIDTH, watchStyles as styles } from '../styles/watch.styles';
import VerdictStatus from './VerdictStatus';
import WatchNotice from './WatchNotice';
import WatchValue from './WatchValue';

const DIGIT_WIDTH_EM = 0.5;
const MIN_DIGIT_COUNT = 3;

const getCountStyle = (swingCount) => {
  const digitCount = Math.max(String(swingCount).length, MIN_DIGIT_COUNT);
  const fittedSize = COUNT_WIDTH / (digitCount * DIGIT_WIDTH_EM);
  const fontSize = Math.min(typography.numeralGiant.fontSize, fittedSize);
  return { fontSize, lineHeight: fontSize };
};

const LivePage = ({ view: { session, notice, isHeartRateDenied } }) => {
  const sideVariant = session.swingCount < 1000 ? 'numeral' : 'numeralSmall';
  return (
    <View style={styles.page}>
      <View style={styles.row}>
        <AppText variant="numeral" color="speed">
          {session.activeTimeText}
        </AppText>
        <View style={styles.inline}>
          <Icon name={isHeartRateDenied ? 'heart-off' : 'heart'} size={18} color="heartRate" />
          {isHeartRateDenied ? (
            <AppText variant="caption" color="textMuted">
              No access
            </AppText>
          ) : (
            <WatchValue label="Heart rate" value={session.heartRateBpm} />
          )}
        </View>
      </View>
      <View style={styles.countRow}>
        <WatchValue
          label="Swings"
          value={session.swingCount}
          variant="numeralGiant"
          style={getCountStyle(session.swingCount)}
        />
        <View style={styles.sideCounts}>
          <WatchValue
            label="Forehands"
            value={session.forehandCount}
            unit="FH"
            variant={sideVariant}
            color="forehand"
          />
          <WatchValue
            label="Backhands"
            value={session.backhandCount}
            unit="BH"
            variant={sideVariant}
            color="backhand"
          />
        </View>
      </View>
      <View style={styles.verdictArea}>
        {notice ? <WatchNotice notice={notice} /> : <VerdictStatus session={session} />}
      </View>
      <View style={styles.row}>
        <WatchValue label="Last speed" value={session.lastSwing?.speedKmh ?? null} unit="km/h" />
        <WatchValue label="Calories" value={session.calories} unit="kcal" />
      </View>
    </View>
  );
};

export default LivePage;
