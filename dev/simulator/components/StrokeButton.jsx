import { line } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import AppText from '../../../src/components/common/AppText';
import Touchable from '../../../src/components/common/Touchable';
import useStyles from '../../../src/hooks/useStyles';
import useTheme from '../../../src/hooks/useTheme';
import { generateStroke, IMPACT_TIME_MS } from '../../motion/generateMotion';
import { STROKE_LABELS } from '../engine/clips';
import { createSimulatorStyles } from '../styles/simulator.styles';

const GLYPH = { width: 60, height: 30, baselineY: 18, durationMs: 560, pointsPerRadS: 0.68 };

const STROKE_COLORS = {
  pronatedForehand: 'accent',
  almostForehand: 'warning',
  flatPush: 'text',
  backhand: 'backhand',
};

/** The forearm rotation that the button sends, in miniature. */
const buildGlyphPath = (stroke) => {
  const startMs = IMPACT_TIME_MS - GLYPH.durationMs * 0.6;
  const rows = generateStroke({ stroke, isCrownTowardElbow: true }).filter(
    ([timeMs]) => timeMs >= startMs && timeMs <= startMs + GLYPH.durationMs,
  );
  return line(
    ([timeMs]) => ((timeMs - startMs) / GLYPH.durationMs) * GLYPH.width,
    ([, , , , gx]) => GLYPH.baselineY - gx * GLYPH.pointsPerRadS,
  )(rows);
};

const StrokeButton = ({ stroke, onPress }) => {
  const styles = useStyles(createSimulatorStyles);
  const { colors } = useTheme();
  const { width, height, baselineY } = GLYPH;
  return (
    <Touchable aria-label={STROKE_LABELS[stroke]} style={styles.strokeButton} onPress={onPress}>
      <Svg width={width} height={height}>
        <Line x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={colors.border} />
        <Path
          d={buildGlyphPath(stroke)}
          fill="none"
          stroke={colors[STROKE_COLORS[stroke]]}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.strokeLabel}>
        <AppText variant="captionStrong" style={styles.centeredText}>
          {STROKE_LABELS[stroke]}
        </AppText>
      </View>
    </Touchable>
  );
};

export default StrokeButton;
