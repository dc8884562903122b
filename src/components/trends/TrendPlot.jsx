import Svg from 'react-native-svg';
import { buildBarGeometry, buildLineGeometry } from '../../charts/trendGeometry';
import { formatColumnValue } from '../../helpers/trends.helper';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import { createTrendsStyles, PLOT_HEIGHT } from '../../styles/trends.styles';
import ColumnLabel from './ColumnLabel';
import TrendBars from './TrendBars';
import TrendLine from './TrendLine';

/** Draws one metric's marks, each with its value above it. */
const TrendPlot = ({ metric, weeks, selectedIndex, width }) => {
  const styles = useStyles(createTrendsStyles);
  const { colors } = useTheme();

  const values = weeks.map((week) => week[metric.field]);
  const [buildGeometry, Marks, labelGap] = metric.minSpan
    ? [buildLineGeometry, TrendLine, 7]
    : [buildBarGeometry, TrendBars, 3];
  const geometry = buildGeometry({ values, width, height: PLOT_HEIGHT, minSpan: metric.minSpan });

  return (
    <>
      <Svg width={width} height={PLOT_HEIGHT}>
        <Marks geometry={geometry} color={colors[metric.color]} selectedIndex={selectedIndex} />
      </Svg>
      {geometry.points.map(
        (point, index) =>
          point && (
            <ColumnLabel
              key={index}
              isSelected={index === selectedIndex}
              style={[
                styles.valueLabel,
                {
                  left: point.x - styles.valueLabel.width / 2,
                  bottom: PLOT_HEIGHT - point.y + labelGap,
                },
              ]}
            >
              {formatColumnValue(metric, values[index])}
            </ColumnLabel>
          ),
      )}
    </>
  );
};

export default TrendPlot;
