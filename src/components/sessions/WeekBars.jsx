import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { WEEKDAY_NAMES } from '../../constants/labels.constants';
import { formatInteger } from '../../helpers/format.helper';
import useEntranceProgress from '../../hooks/useEntranceProgress';
import useStyles from '../../hooks/useStyles';
import { createSessionsStyles } from '../../styles/sessions.styles';
import AppText from '../common/AppText';

const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 52;

const describeDays = (days) => {
  const descriptions = days.flatMap(({ sessionCount, swingCount }, index) =>
    sessionCount > 0 ? `${WEEKDAY_NAMES[index]} ${formatInteger(swingCount)}` : [],
  );
  return `Swings per day: ${descriptions.join(', ') || 'no sessions this week'}`;
};

const DayBar = ({ height }) => {
  const styles = useStyles(createSessionsStyles);
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    transformOrigin: 'bottom',
    transform: [{ scaleY: progress.get() }],
  }));
  return <Animated.View style={[styles.weekBar, { height }, entranceStyle]} />;
};

const WeekBars = ({ days, todayIndex }) => {
  const styles = useStyles(createSessionsStyles);

  const maxSwingCount = Math.max(1, ...days.map((day) => day.swingCount));
  const calculateHeight = (swingCount) =>
    Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * swingCount) / maxSwingCount);

  return (
    <View accessible role="img" aria-label={describeDays(days)} style={styles.weekBars}>
      {days.map(({ sessionCount, swingCount }, index) => (
        <View key={WEEKDAY_NAMES[index]} style={styles.weekDay}>
          {sessionCount > 0 ? (
            <DayBar height={calculateHeight(swingCount)} />
          ) : (
            <View style={styles.restDayBar} />
          )}
          <AppText
            variant="footnoteStrong"
            color={index === todayIndex ? 'accent' : 'textMuted'}
            allowFontScaling={false}
          >
            {WEEKDAY_NAMES[index][0]}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export default WeekBars;
