import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import AppText from '../../../src/components/common/AppText';
import useLayoutWidth from '../../../src/hooks/useLayoutWidth';
import useStyles from '../../../src/hooks/useStyles';
import useTheme from '../../../src/hooks/useTheme';
import { LIVE_WINDOW_MS } from '../engine/swingTrace';
import { createTraceStyles, LIVE_STRIP_HEIGHT } from '../styles/trace.styles';
import useSimulatorState from '../useSimulatorState';
import { buildLiveGeometry } from './traceGeometry';

const WINDOW_S = LIVE_WINDOW_MS / 1000;

const LiveStrip = ({ simulator }) => {
  const styles = useStyles(createTraceStyles);
  const { colors } = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  const { samples, swings } = useSimulatorState(simulator, (state) => state.trace);
  const { accelerationPath, turnPath, baselineY, markers } = buildLiveGeometry({
    samples,
    swings,
    width,
    height: LIVE_STRIP_HEIGHT,
  });

  return (
    <View
      role="img"
      aria-label={`Sensor signal of the last ${WINDOW_S} seconds; swings in it: ${swings.length}`}
      style={styles.liveStrip}
    >
      <View>
        <AppText variant="label">Live</AppText>
        <AppText variant="footnote" color="textMuted">{`last ${WINDOW_S} s`}</AppText>
      </View>
      <View style={styles.livePlot} onLayout={handleLayout}>
        <Svg width={width} height={LIVE_STRIP_HEIGHT} style={styles.canvas}>
          <Line x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={colors.border} />
          <Path d={accelerationPath} fill="none" stroke={colors.speed} strokeWidth={1.25} />
          <Path d={turnPath} fill="none" stroke={colors.accent} strokeWidth={1.25} />
          {markers.map(({ peakTimeMs, verdict, x, y }) => (
            <Circle
              key={peakTimeMs}
              cx={x}
              cy={y}
              r={3.5}
              fill={verdict === 'correct' ? colors.accent : 'none'}
              stroke={verdict === 'correct' ? colors.accent : colors.textMuted}
              strokeWidth={1.5}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
};

export default LiveStrip;
