import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { buildSparklinePath, buildSpeedBars } from '../../charts/cardGeometry';
import { calculateDurationS } from '../../domain/sessionTime';
import { formatInteger } from '../../helpers/format.helper';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import { createCardPartStyles } from '../../styles/shareCard.styles';
import CardText from './CardText';
import ShuttleFlight from './ShuttleFlight';

const STROKE_MARGIN = 4;
const MIN_SAMPLE_COUNT = 2;
const CAPTION_HEIGHT = 28;

/** Returns the heart-rate line, else the swing speeds as bars, else null. */
const buildSeries = (session, detail, size) => {
  if (detail?.hr.length >= MIN_SAMPLE_COUNT) {
    const durationS = calculateDurationS(session);
    const path = buildSparklinePath({ hr: detail.hr, durationS, ...size });
    const note = session.maxHr !== null && `Peak ${session.maxHr} bpm`;
    return { title: 'Heart rate', note, path, strokeWidth: 3.5 };
  }
  if (detail?.swings.length >= MIN_SAMPLE_COUNT) {
    const bars = buildSpeedBars({ swings: detail.swings, ...size });
    const path = bars.map(({ x, y }) => `M${x} ${size.height}V${y}`).join('');
    const note = `Average ${formatInteger(session.avgSpeedKmh)} km/h`;
    return { title: 'Swing speed', note, path, strokeWidth: 6 };
  }
  return null;
};

/** Without a series, a drawing of the same size keeps the card's composition. */
const CardSparkline = ({ session, detail, width, height, color }) => {
  const styles = useStyles(createCardPartStyles);
  const { colors } = useTheme();

  const plotHeight = height - CAPTION_HEIGHT;
  const series = buildSeries(session, detail, {
    width: width - 2 * STROKE_MARGIN,
    height: plotHeight - 2 * STROKE_MARGIN,
  });

  if (series === null) return <ShuttleFlight width={width} height={height} size={0.6 * height} />;

  return (
    <View style={[styles.sparkline, { width, height }]}>
      <Svg width={width} height={plotHeight}>
        <G transform={`translate(${STROKE_MARGIN} ${STROKE_MARGIN})`}>
          <Path
            d={series.path}
            fill="none"
            stroke={colors[color]}
            strokeWidth={series.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      </Svg>
      <View style={styles.sparklineHeader}>
        <CardText variant="note" color="textMuted">
          {series.title}
        </CardText>
        <CardText variant="note" color="textMuted">
          {series.note}
        </CardText>
      </View>
    </View>
  );
};

export default CardSparkline;
