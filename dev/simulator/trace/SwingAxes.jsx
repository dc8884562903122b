import { G, Line, Rect } from 'react-native-svg';
import useTheme from '../../../src/hooks/useTheme';
import {
  ACCELERATION_THRESHOLD_G,
  PRONATION_THRESHOLD_RAD_S,
  PRONATION_WINDOW_MS,
} from '../../../watch/core/detection/detection.constants';
import { PRONATION_TOLERANCE_MS } from '../../../watch/core/detection/pronation';
import PlotLabel from './PlotLabel';

const TIME_TICKS_MS = [-400, -PRONATION_WINDOW_MS, 0, 150];
const TEXT_CENTER_OFFSET = 4;
const LABEL_GAP = 6;

const formatSigned = (value) => String(value).replace('-', '−');

const formatTimeTick = (timeMs) =>
  timeMs === 0 ? 'peak' : `${timeMs > 0 ? '+' : ''}${formatSigned(timeMs)} ms`;

const Gridline = ({ geometry: { left, right }, value, y, thresholdLabel, isLabelBelow }) => {
  const { colors } = useTheme();
  const labelOffset = isLabelBelow ? 14 : -LABEL_GAP;
  return (
    <G>
      <Line
        x1={left}
        x2={right}
        y1={y}
        y2={y}
        stroke={thresholdLabel ? colors.textMuted : colors.border}
        strokeDasharray={thresholdLabel ? [4, 4] : undefined}
      />
      <PlotLabel x={left - LABEL_GAP} y={y + TEXT_CENTER_OFFSET} textAnchor="end">
        {formatSigned(value)}
      </PlotLabel>
      {thresholdLabel && (
        <PlotLabel x={left + LABEL_GAP} y={y + labelOffset}>
          {thresholdLabel}
        </PlotLabel>
      )}
    </G>
  );
};

/** The scales, the thresholds and the pronation window of the swing plot. */
const SwingAxes = ({ geometry }) => {
  const { colors } = useTheme();
  const { top, bottom, turnTop, xScale, accelerationScale, turnScale } = geometry;
  const windowX = xScale(-PRONATION_WINDOW_MS);
  const windowWidth = xScale(PRONATION_TOLERANCE_MS) - windowX;

  const gridlines = [
    ...accelerationScale.domain().map((value) => ({ value, y: accelerationScale(value) })),
    ...[0, ...turnScale.domain()].map((value) => ({ value, y: turnScale(value) })),
    {
      value: ACCELERATION_THRESHOLD_G,
      y: accelerationScale(ACCELERATION_THRESHOLD_G),
      thresholdLabel: 'swing threshold',
    },
    {
      value: PRONATION_THRESHOLD_RAD_S,
      y: turnScale(PRONATION_THRESHOLD_RAD_S),
      thresholdLabel: 'forehand: inward',
    },
    {
      value: -PRONATION_THRESHOLD_RAD_S,
      y: turnScale(-PRONATION_THRESHOLD_RAD_S),
      thresholdLabel: 'backhand: outward',
      isLabelBelow: true,
    },
  ];

  return (
    <G>
      <Rect
        x={windowX}
        y={turnTop}
        width={windowWidth}
        height={bottom - turnTop}
        fill={colors.accent}
        fillOpacity={0.1}
      />
      {gridlines.map((gridline, index) => (
        <Gridline key={index} geometry={geometry} {...gridline} />
      ))}
      <Line x1={xScale(0)} x2={xScale(0)} y1={top} y2={bottom} stroke={colors.textMuted} />
      <PlotLabel x={0} y={top - 11} variant="footnoteStrong" color="speed">
        Acceleration, g
      </PlotLabel>
      <PlotLabel x={0} y={turnTop - 11} variant="footnoteStrong" color="accent">
        Forearm rotation, rad/s
      </PlotLabel>
      <PlotLabel x={xScale(0) - LABEL_GAP} y={bottom - LABEL_GAP} color="accent" textAnchor="end">
        {`${PRONATION_WINDOW_MS} ms window`}
      </PlotLabel>
      {TIME_TICKS_MS.map((timeMs) => (
        <PlotLabel key={timeMs} x={xScale(timeMs)} y={bottom + 16} textAnchor="middle">
          {formatTimeTick(timeMs)}
        </PlotLabel>
      ))}
    </G>
  );
};

export default SwingAxes;
