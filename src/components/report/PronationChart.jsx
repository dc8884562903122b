import { useCallback } from 'react';
import { View } from 'react-native';
import {
  buildPronationGeometry,
  findNearestPoint,
  MAX_POINT_COUNT,
  MIN_TREND_FOREHAND_COUNT,
} from '../../charts/pronationGeometry';
import { PRONATION_THRESHOLD_RAD_S } from '../../domain/pronation';
import { formatCount, formatDuration, formatInteger } from '../../helpers/format.helper';
import { formatTurnSpeed } from '../../helpers/report.helper';
import useStyles from '../../hooks/useStyles';
import { createSessionChartStyles } from '../../styles/sessionChart.styles';
import AppText from '../common/AppText';
import PronationPlot from './PronationPlot';
import SessionChart from './SessionChart';

const CHART_HEIGHT = 220;

const describeChart = ({ forehandCount, correctCount, turnSpeeds }) =>
  `Pronation chart: ${formatInteger(correctCount)} of ${formatCount(forehandCount, 'forehand')} ` +
  `turned faster than ${PRONATION_THRESHOLD_RAD_S} rad/s. ` +
  `The fastest turn was ${formatTurnSpeed(turnSpeeds.maxRadS)} rad/s.`;

const findSelection = (geometry, touchPoint) => {
  const { swing, x, y } = findNearestPoint(geometry.points, touchPoint);
  const verdict = swing.pronationOk ? 'Correct' : 'Too slow';
  return {
    x,
    y,
    color: swing.pronationOk ? 'accent' : 'textMuted',
    valueText: `${formatTurnSpeed(swing.pronationRadS)} rad/s · ${verdict}`,
    detailText: `${formatInteger(swing.speedKmh)} km/h at ${formatDuration(Math.floor(swing.t))}`,
  };
};

const PronationChart = ({ pronation, pauses, durationS }) => {
  const styles = useStyles(createSessionChartStyles);
  const forehands = pronation.measuredForehands;
  const bestRun = pronation.bestRun?.count > 1 ? pronation.bestRun : null;
  const buildGeometry = useCallback(
    (size) => buildPronationGeometry({ forehands, pauses, durationS, ...size }),
    [forehands, pauses, durationS],
  );

  const legendItems = [
    { label: 'Correct', style: styles.correctSymbol },
    { label: 'Too slow', style: styles.slowSymbol },
    forehands.length >= MIN_TREND_FOREHAND_COUNT && { label: 'Trend', style: styles.trendSymbol },
    bestRun && { label: 'Best run', style: styles.bestRunSymbol },
  ].filter(Boolean);
  const pointsText =
    forehands.length > MAX_POINT_COUNT
      ? `The dots are a sample of your ${formatInteger(forehands.length)} forehands.`
      : 'Each dot is a forehand.';

  return (
    <>
      <SessionChart
        axisTitle="Forearm turn, rad/s"
        summary={describeChart(pronation)}
        height={CHART_HEIGHT}
        buildGeometry={buildGeometry}
        findSelection={findSelection}
        renderPlot={(geometry, plot) => (
          <PronationPlot geometry={geometry} plot={plot} bestRun={bestRun} />
        )}
      />
      <View aria-hidden style={styles.legend}>
        {legendItems.map(({ label, style }) => (
          <View key={label} style={styles.legendItem}>
            <View style={style} />
            <AppText variant="footnote">{label}</AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textMuted">
        {`${pointsText} A turn above the dashed ${PRONATION_THRESHOLD_RAD_S}\u00a0rad/s line earns the tap.`}
      </AppText>
    </>
  );
};

export default PronationChart;
