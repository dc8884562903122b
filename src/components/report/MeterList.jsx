import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import useEntranceProgress from '../../hooks/useEntranceProgress';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import { createReportStyles } from '../../styles/report.styles';
import AppText from '../common/AppText';

/** Draws a bar for each `{ label, detail, fraction, color, valueText, spokenText }`. */
const MeterList = ({ meters }) => {
  const styles = useStyles(createReportStyles);
  const { colors } = useTheme();
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    transformOrigin: 'left',
    transform: [{ scaleX: progress.get() }],
  }));

  return (
    <View style={styles.meters}>
      {meters.map(({ label, detail, fraction, color, valueText, spokenText }) => (
        <View key={label} accessible aria-label={spokenText} style={styles.meter}>
          <View style={styles.meterLabel}>
            <AppText variant="captionStrong">{label}</AppText>
            <AppText variant="footnote" color="textMuted">
              {detail}
            </AppText>
          </View>
          <View style={styles.meterTrack}>
            {fraction > 0 && (
              <Animated.View
                style={[
                  styles.meterFill,
                  { width: `${100 * fraction}%`, backgroundColor: colors[color] },
                  entranceStyle,
                ]}
              />
            )}
          </View>
          <AppText variant="numeralTiny" style={styles.meterValue}>
            {valueText}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export default MeterList;
