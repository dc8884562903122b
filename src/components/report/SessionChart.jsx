import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line } from 'react-native-svg';
import useChartTouch from '../../hooks/useChartTouch';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import { createSessionChartStyles } from '../../styles/sessionChart.styles';
import AppText from '../common/AppText';
import ChartGrid from './ChartGrid';
import ChartLabels from './ChartLabels';

const MARGINS = { top: 18, right: 6, bottom: 24, left: 30 };

/**
 * A chart over the time of a session: axes, pauses and the value under the finger.
 * - `buildGeometry({ width, height })` must be memoized; it runs again when its identity changes.
 * - `renderPlot(geometry, plot)` returns the SVG content of the plot area.
 * - `findSelection(geometry, point)` returns `{ x, y, color, valueText, detailText }`.
 */
const SessionChart = ({ axisTitle, summary, height, buildGeometry, renderPlot, findSelection }) => {
  const styles = useStyles(createSessionChartStyles);
  const { colors } = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  const { touchPoint, gesture } = useChartTouch();

  const plot = useMemo(
    () => ({
      ...MARGINS,
      width: width - MARGINS.left - MARGINS.right,
      height: height - MARGINS.top - MARGINS.bottom,
    }),
    [width, height],
  );
  const geometry = useMemo(
    () => (plot.width > 0 ? buildGeometry({ width: plot.width, height: plot.height }) : null),
    [buildGeometry, plot],
  );
  const selection =
    geometry &&
    touchPoint &&
    findSelection(geometry, { x: touchPoint.x - plot.left, y: touchPoint.y - plot.top });

  return (
    <View style={styles.chart}>
      <View style={styles.readout}>
        <AppText variant="captionStrong" color={selection?.color ?? 'textMuted'}>
          {selection?.valueText ?? axisTitle}
        </AppText>
        <AppText variant="footnote" color={selection ? 'text' : 'textMuted'}>
          {selection?.detailText ?? 'Touch for values'}
        </AppText>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View accessible role="img" aria-label={summary} style={{ height }} onLayout={handleLayout}>
          {geometry && (
            <>
              <Svg width={width} height={height}>
                <G transform={`translate(${plot.left} ${plot.top})`}>
                  <ChartGrid geometry={geometry} width={plot.width} height={plot.height} />
                  {renderPlot(geometry, plot)}
                  {selection && (
                    <G transform={`translate(${selection.x} 0)`} stroke={colors.text}>
                      <Line y2={plot.height} strokeOpacity={0.4} />
                      <Circle
                        cy={selection.y}
                        r={5.5}
                        strokeWidth={2}
                        fill={colors[selection.color]}
                      />
                    </G>
                  )}
                </G>
              </Svg>
              <ChartLabels geometry={geometry} plot={plot} />
            </>
          )}
        </View>
      </GestureDetector>
    </View>
  );
};

export default SessionChart;
