import { useCallback } from 'react';
import { Path } from 'react-native-svg';
import { buildHeartRateGeometry, findNearestSample } from '../../charts/heartRateGeometry';
import { ZONES } from '../../constants/labels.constants';
import { findZoneIndex } from '../../domain/zones';
import { formatDuration } from '../../helpers/format.helper';
import useTheme from '../../hooks/useTheme';
import GradientArea from '../common/GradientArea';
import SessionChart from './SessionChart';

const CHART_HEIGHT = 180;

const describeChart = ({ hr, durationS }) =>
  `Heart-rate chart over ${formatDuration(Math.floor(durationS))}: ` +
  `starts at ${hr[0].bpm} bpm and ends at ${hr.at(-1).bpm} bpm.`;

const describeEffort = ({ t, bpm }, { pauses, zones }) =>
  pauses.some(({ startT, endT }) => t >= startT && t < endT)
    ? 'Paused'
    : ZONES[findZoneIndex(zones, bpm)].label;

const HeartRateChart = ({ report }) => {
  const { colors } = useTheme();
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
      <GradientArea path={areaPath} color={colors.heartRate} />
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
