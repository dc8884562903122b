import { greatest, least, mean, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import { splitIntoBuckets } from '../domain/buckets';
import { PRONATION_THRESHOLD_RAD_S } from '../domain/pronation';
import { buildTimeAxis } from './timeAxis';

export const MAX_POINT_COUNT = 360;
export const MIN_TREND_FOREHAND_COUNT = 60;

const BUCKET_COUNT = 12;
const MIN_TREND_BUCKET_SIZE = 20;
const MIN_SCALE_MAX_RAD_S = 15;
const TICK_STEPS_RAD_S = [5, 10, 20, 50, 100, 200, 500];
const MAX_TICK_INTERVAL_COUNT = 6;
const SPARSE_POINT_COUNT = 80;
const MARKER_RADII = { sparse: 3.5, dense: 2.2 };

const getTurnSpeed = (swing) => swing.pronationRadS;

/** Samples evenly, which keeps the share on each side of the line, and adds each bucket's peaks. */
const downsampleForehands = (forehands) => {
  if (forehands.length <= MAX_POINT_COUNT) return forehands;
  const sampleCount = MAX_POINT_COUNT - 2 * BUCKET_COUNT;
  const evenSample = range(sampleCount).map(
    (index) => forehands[Math.floor((forehands.length * index) / sampleCount)],
  );
  const peaks = splitIntoBuckets(forehands, BUCKET_COUNT).flatMap((bucket) => [
    least(bucket, getTurnSpeed),
    greatest(bucket, getTurnSpeed),
  ]);
  return [...new Set([...evenSample, ...peaks])];
};

/** Every scale starts at 0 and contains the threshold. A turn in the wrong direction sits at 0. */
const buildValueAxis = (forehands, height) => {
  const maxRadS = Math.max(MIN_SCALE_MAX_RAD_S, ...forehands.map(getTurnSpeed));
  const stepRadS = TICK_STEPS_RAD_S.find((step) => maxRadS / step <= MAX_TICK_INTERVAL_COUNT);
  const topRadS = Math.ceil(maxRadS / stepRadS) * stepRadS;
  const scaleY = scaleLinear([0, topRadS], [height, 0]).clamp(true);
  const valueTicks = range(0, topRadS + 1, stepRadS).map((value) => ({
    value,
    y: scaleY(value),
    isThreshold: value === PRONATION_THRESHOLD_RAD_S,
  }));
  return { scaleY, valueTicks };
};

const drawMarkers = (points, radius) => {
  const arc = `a${radius},${radius} 0 1 0`;
  const circle = `${arc} ${2 * radius},0${arc} ${-2 * radius},0`;
  return points.map(({ x, y }) => `M${(x - radius).toFixed(1)},${y.toFixed(1)}${circle}`).join('');
};

/** Joins the means of consecutive forehands. Returns null when there are too few for a trend. */
const drawTrend = (forehands, scaleX, scaleY) => {
  if (forehands.length < MIN_TREND_FOREHAND_COUNT) return null;
  const bucketCount = Math.min(BUCKET_COUNT, Math.floor(forehands.length / MIN_TREND_BUCKET_SIZE));
  const drawLine = line(
    (bucket) => scaleX(mean(bucket, (swing) => swing.t)),
    (bucket) => scaleY(mean(bucket, getTurnSpeed)),
  );
  return drawLine.curve(curveMonotoneX).digits(1)(splitIntoBuckets(forehands, bucketCount));
};

/** Plots `forehands`, in time order and each with `pronationRadS`, as one path per verdict. */
export const buildPronationGeometry = ({ forehands, pauses, durationS, width, height }) => {
  const timeAxis = buildTimeAxis({ durationS, pauses, width });
  const drawnForehands = downsampleForehands(forehands);
  const { scaleY, valueTicks } = buildValueAxis(drawnForehands, height);
  const points = drawnForehands.map((swing) => ({
    swing,
    x: timeAxis.scaleX(swing.t),
    y: scaleY(swing.pronationRadS),
  }));
  const radius = points.length <= SPARSE_POINT_COUNT ? MARKER_RADII.sparse : MARKER_RADII.dense;
  const correctPoints = points.filter(({ swing }) => swing.pronationOk);
  const slowPoints = points.filter(({ swing }) => !swing.pronationOk);
  return {
    ...timeAxis,
    valueTicks,
    points,
    thresholdY: scaleY(PRONATION_THRESHOLD_RAD_S),
    correctPath: drawMarkers(correctPoints, radius),
    slowPath: drawMarkers(slowPoints, radius),
    trendPath: drawTrend(forehands, timeAxis.scaleX, scaleY),
  };
};

export const findNearestPoint = (points, { x, y }) =>
  least(points, (point) => Math.hypot(point.x - x, point.y - y));
