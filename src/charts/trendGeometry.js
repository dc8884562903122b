import { extent, max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

/** Room above the highest mark for its value label. */
export const LABEL_CLEARANCE = 26;
/** Room below a line's lowest point, so that it does not read as zero. */
export const BASELINE_CLEARANCE = 16;
export const MIN_BAR_HEIGHT = 2;

/** Centres each value in one of equal columns. A null value has a null point. */
const buildPoints = (values, width, getY) =>
  values.map((value, index) =>
    value === null ? null : { x: ((index + 0.5) * width) / values.length, y: getY(value) },
  );

/** Returns the top centre of each bar. Bars rise from zero at `height`. */
export const buildBarGeometry = ({ values, width, height }) => {
  const yScale = scaleLinear([0, max(values) || 1], [height, LABEL_CLEARANCE]);
  const getY = (value) => Math.min(yScale(value), height - MIN_BAR_HEIGHT);
  return { points: buildPoints(values, width, getY) };
};

/** The scale covers at least `minSpan`, so that a trivial change does not look like a large one. */
export const buildLineGeometry = ({ values, width, height, minSpan }) => {
  const [minValue = 0, maxValue = 0] = extent(values);
  const padding = Math.max(0, minSpan - (maxValue - minValue)) / 2;
  const yScale = scaleLinear(
    [minValue - padding, maxValue + padding],
    [height - BASELINE_CLEARANCE, LABEL_CLEARANCE],
  );
  const points = buildPoints(values, width, yScale);
  const getX = (point) => point.x;
  const getY = (point) => point.y;
  return {
    points,
    linePath: line(getX, getY).defined(Boolean)(points) ?? '',
    areaPath: area(getX, height, getY).defined(Boolean)(points) ?? '',
  };
};

/** Returns the index of the column under `x`, or of the nearest one if `x` is outside `width`. */
export const findColumnIndex = (x, width, columnCount) =>
  Math.min(columnCount - 1, Math.max(0, Math.floor((x * columnCount) / width)));
