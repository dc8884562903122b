import { greatest, max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { PRONATION_WINDOW_MS } from '../../../watch/core/detection/detection.constants';
import { PRONATION_TOLERANCE_MS } from '../../../watch/core/detection/pronation';
import { LIVE_WINDOW_MS, SWING_WINDOW } from '../engine/swingTrace';

// The scales grow only for a swing beyond these limits, so that swings can be compared by eye.
const MIN_ACCELERATION_LIMIT_G = 10;
const MIN_TURN_LIMIT_RAD_S = 30;

const SWING_MARGIN = { top: 24, right: 2, bottom: 20, left: 28 };
const PANEL_GAP = 34;
const ACCELERATION_HEIGHT_RATIO = 0.34;
const MARKER_ROW_HEIGHT = 12;

const buildPath = (samples, xScale, yScale, field) =>
  line(
    (sample) => xScale(sample.timeMs),
    (sample) => yScale(sample[field]),
  ).digits(1)(samples) ?? '';

const findLimit = (samples, field, minLimit) =>
  Math.max(minLimit, 10 * Math.ceil((max(samples, (sample) => Math.abs(sample[field])) ?? 0) / 10));

const createYScales = (samples, accelerationRange, turnRange) => {
  const accelerationLimitG = findLimit(samples, 'accelerationG', MIN_ACCELERATION_LIMIT_G);
  const turnLimitRadS = findLimit(samples, 'turnRadS', MIN_TURN_LIMIT_RAD_S);
  return {
    accelerationScale: scaleLinear([0, accelerationLimitG], accelerationRange),
    turnScale: scaleLinear([-turnLimitRadS, turnLimitRadS], turnRange),
  };
};

const buildPaths = (samples, xScale, { accelerationScale, turnScale }) => ({
  accelerationPath: buildPath(samples, xScale, accelerationScale, 'accelerationG'),
  turnPath: buildPath(samples, xScale, turnScale, 'turnRadS'),
});

/** The last seconds of motion, newest at the right, with a marker above each counted swing. */
export const buildLiveGeometry = ({ samples, swings, width, height }) => {
  const endMs = samples.at(-1)?.timeMs ?? 0;
  const xScale = scaleLinear([endMs - LIVE_WINDOW_MS, endMs], [0, width]);
  const range = [height, MARKER_ROW_HEIGHT];
  const baselineY = height - (height - MARKER_ROW_HEIGHT) / 2;
  const yScales = createYScales(samples, [baselineY, MARKER_ROW_HEIGHT], range);
  return {
    ...buildPaths(samples, xScale, yScales),
    baselineY,
    markers: swings.map(({ peakTimeMs, verdict }) => ({
      peakTimeMs,
      verdict,
      x: xScale(peakTimeMs),
      y: MARKER_ROW_HEIGHT / 2,
    })),
  };
};

const findMeasuredTurn = (swing) => {
  const turnSign = swing.side === 'forehand' ? 1 : -1;
  const sample = greatest(
    swing.samples.filter(
      ({ timeMs }) => timeMs >= -PRONATION_WINDOW_MS && timeMs <= PRONATION_TOLERANCE_MS,
    ),
    ({ turnRadS }) => turnRadS * turnSign,
  );
  const turnRadS = swing.pronationRadS * turnSign;
  // Between samples, the detector interpolates the rate at the end of the window.
  const isInterpolated = swing.pronationRadS - sample.turnRadS * turnSign > 0.01;
  return { timeMs: isInterpolated ? PRONATION_TOLERANCE_MS : sample.timeMs, turnRadS };
};

/** Acceleration above rotation on one time axis, with the peak at 0. `swing` may be null. */
export const buildSwingGeometry = ({ swing, width, height }) => {
  const samples = swing?.samples ?? [];
  const { top, left } = SWING_MARGIN;
  const right = width - SWING_MARGIN.right;
  const bottom = height - SWING_MARGIN.bottom;
  const accelerationBottom = top + (bottom - top - PANEL_GAP) * ACCELERATION_HEIGHT_RATIO;
  const turnTop = accelerationBottom + PANEL_GAP;

  const xScale = scaleLinear([SWING_WINDOW.startMs, SWING_WINDOW.endMs], [left, right]);
  const yScales = createYScales(samples, [accelerationBottom, top], [bottom, turnTop]);
  const geometry = { top, left, right, bottom, turnTop, xScale, ...yScales };
  if (!swing) return { ...geometry, curves: null };

  const { accelerationG } = greatest(samples, ({ timeMs }) => -Math.abs(timeMs));
  const turn = findMeasuredTurn(swing);
  return {
    ...geometry,
    curves: {
      ...buildPaths(samples, xScale, yScales),
      peak: { x: xScale(0), y: yScales.accelerationScale(accelerationG), accelerationG },
      turn: { x: xScale(turn.timeMs), y: yScales.turnScale(turn.turnRadS) },
    },
  };
};
