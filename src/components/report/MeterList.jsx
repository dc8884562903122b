import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import useEntranceProgress from '../../hooks/useEntranceProgress';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import { createReportStyles } from '../../styles/report.styles';
import { isCompactLayout } from '../../theme/breakpoints';
import AppText from '../common/AppText';

const MeterBar = ({ fraction, color, style }) => {
  const styles = useStyles(createReportStyles);
  const { colors } = useTheme();
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    transformOrigin: 'left',
    transform: [{ scaleX: progress.get() }],
  }));
  const fillStyle = { width: `${100 * fraction}%`, backgroundColor: colors[color] };
  return (
    <View style={[styles.meterTrack, style]}>
      {fraction > 0 && <Animated.View style={[styles.meterFill, fillStyle, entranceStyle]} />}
    </View>
  );
};

/** Draws a bar for each `{ label, detail, fraction, color, valueText, spokenText }`. */
const MeterList = ({ meters }) => {
  const styles = useStyles(createReportStyles);
  const isCompact = isCompactLayout(useWindowDimensions());

  return (
    <View style={styles.meters}>
      {meters.map(({ label, detail, fraction, color, valueText, spokenText }) => (
        <View key={label} accessible aria-label={spokenText} style={styles.meter}>
          <View
            style={[
              styles.meterLabel,
              isCompact ? styles.compactMeterLabel : styles.regularMeterLabel,
            ]}
          >
            <AppText variant="captionStrong">{label}</AppText>
            <AppText variant="footnote" color="textMuted">
              {detail}
            </AppText>
          </View>
          {!isCompact && (
            <MeterBar fraction={fraction} color={color} style={styles.regularMeterTrack} />
          )}
          <AppText variant="numeralTiny" style={styles.meterValue}>
            {valueText}
          </AppText>
          {isCompact && (
            <MeterBar fraction={fraction} color={color} style={styles.compactMeterTrack} />
          )}
        </View>
      ))}
    </View>
  );
};

export default MeterList;
