import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import useStyles from '../../../src/hooks/useStyles';
import useTheme from '../../../src/hooks/useTheme';
import { createTraceStyles } from '../styles/trace.styles';
import { formatTurnRate } from './explainSwing';
import PlotLabel from './PlotLabel';
import SwingAxes from './SwingAxes';
import { buildSwingGeometry } from './traceGeometry';

const Curve = ({ path, point, color, label, isLabelBelow = false }) => {
  const { colors } = useTheme();
  const labelProps = {
    x: point.x + 12,
    y: point.y + (isLabelBelow ? 16 : -6),
    variant: 'captionStrong',
    children: label,
  };
  return (
    <G>
      <Path d={path} fill="none" stroke={colors[color]} strokeWidth={2.5} strokeLinejoin="round" />
      <Circle
        cx={point.x}
        cy={point.y}
        r={5}
        fill={colors.text}
        stroke={colors.surface}
        strokeWidth={2}
      />
      <PlotLabel {...labelProps} stroke={colors.surface} strokeWidth={4} strokeLinejoin="round" />
      <PlotLabel {...labelProps} color="text" />
    </G>
  );
};

/** Holds `swing` until the next one. Without a swing it shows only the scales and thresholds. */
const SwingPlot = ({ swing }) => {
  const styles = useStyles(createTraceStyles);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const geometry = buildSwingGeometry({ swing, width, height });
  const { curves } = geometry;
  const peakText = curves && `${curves.peak.accelerationG.toFixed(1)} g`;
  const summary = swing
    ? `Last swing: acceleration peak ${peakText}, forearm rotation ${formatTurnRate(swing.pronationRadS)}`
    : 'Last swing: none yet';

  return (
    <View
      role="img"
      aria-label={summary}
      style={styles.swingPlot}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={styles.canvas}>
          <SwingAxes geometry={geometry} />
          {curves && (
            <>
              <Curve
                path={curves.accelerationPath}
                point={curves.peak}
                color="speed"
                label={peakText}
              />
              <Curve
                path={curves.turnPath}
                point={curves.turn}
                color="accent"
                label={formatTurnRate(swing.pronationRadS)}
                isLabelBelow={swing.side === 'backhand'}
              />
            </>
          )}
        </Svg>
      )}
    </View>
  );
};

export default SwingPlot;
