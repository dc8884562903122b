import { useCallback, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { buildHeartRateGeometry, findNearestSample } from '../../charts/heartRateGeometry';
import { ZONES } from '../../constants/labels.constants';
import { formatDuration } from '../../helpers/format.helper';
import useTheme from '../../hooks/useTheme';
import SessionChart from './SessionChart';

const CHART_HEIGHT = 180;

const describeChart = ({ hr, durationS }) =>
  `Heart-rate chart over ${formatDuration(Math.floor(durationS))}: ` +
  `starts at ${hr[0].bpm} bpm and ends at ${hr.at(-1).bpm} bpm.`;

const describeEffort = ({ t, bpm }, { pauses, zones }) =>
  pauses.some(({ startT, endT }) => t >= startT && t < endT)
    ? 'Paused'
    : ZONES[zones.findLastIndex((zone) => bpm >= zone.minBpm)].label;

const HeartRateChart = ({ report }) => {
  const { colors } = useTheme();
  const gradientId = useId();
  const { hr, pauses, durationS } = report;
  const buildGeometry = useCallback(
    (size) => buildHeartRateGeometry({ hr, pauses, durationS, ...size }),
    [hr, pauses, durationS],
  );

  const findSelection = (geometry, touchPoint) => {
    const { sample, x, y } = findNearestSample(geometry, hr, touchPoint.x);
    return {
      x,
      y,
      color: 'heartRate',
      valueText: `${sample.bpm} bpm · ${describeEffort(sample, report)}`,
      detailText: `at ${formatDuration(sample.t)}`,
    };
  };

  const renderPlot = ({ areaPath, linePath }) => (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.heartRate} stopOpacity={0.3} />
          <Stop offset="1" stopColor={colors.heartRate} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.heartRate}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );

  return (
    <SessionChart
      axisTitle="Beats per minute"
      summary={describeChart(report)}
      height={CHART_HEIGHT}
      buildGeometry={buildGeometry}
      findSelection={findSelection}
      renderPlot={renderPlot}
    />
  );
};

export default HeartRateChart;
