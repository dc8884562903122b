import { max } from 'd3-array';
import { curveMonotoneX, line, pointRadial } from 'd3-shape';
import { buildHeartRateGeometry } from './heartRateGeometry';

const DIAL_TICK_COUNT = 60;
export const SPEED_BAR_COUNT = 36;

/** A sparkline has this many times fewer points than the report's chart of the same width. */
const SPARKLINE_STRETCH = 4;
const PATH_DIGITS = 1;

/** Returns a smooth heart-rate line that keeps the peaks and the gaps of `hr`. */
export const buildSparklinePath = ({ hr, durationS, width, height }) => {
  const { segments, scaleX, scaleY } = buildHeartRateGeometry({
    hr,
    durationS,
    width: width / SPARKLINE_STRETCH,
    height,
  });
  const drawLine = line(
    (sample) => scaleX(sample.t) * SPARKLINE_STRETCH,
    (sample) => scaleY(sample.bpm),
  ).curve(curveMonotoneX);
  return segments.map((samples) => drawLine(samples)).join('');
};

/** Returns a path of the first `fraction` of the ticks, clockwise from the top, and one of the rest. */
export const buildDialGeometry = ({ fraction, innerRadius, outerRadius }) => {
  const drawTick = line().digits(PATH_DIGITS);
  const ticks = Array.from({ length: DIAL_TICK_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / DIAL_TICK_COUNT;
    return drawTick([pointRadial(angleRad, innerRadius), pointRadial(angleRad, outerRadius)]);
  });
  const filledCount = Math.round(fraction * DIAL_TICK_COUNT);
  return {
    filledPath: ticks.slice(0, filledCount).join(''),
    trackPath: ticks.slice(filledCount).join(''),
  };
};

/**
 * Divides the time up to the last swing into SPEED_BAR_COUNT intervals and returns a bar
 * `{ x, y }` for the fastest swing of each. An interval without swings has no bar.
 */
export const buildSpeedBars = ({ swings, width, height }) => {
  const lastT = swings.at(-1).t || 1;
  const peaksKmh = new Array(SPEED_BAR_COUNT).fill(null);
  for (const { t, speedKmh } of swings) {
    const index = Math.min(SPEED_BAR_COUNT - 1, Math.floor((t / lastT) * SPEED_BAR_COUNT));
    peaksKmh[index] = Math.max(peaksKmh[index] ?? 0, speedKmh);
  }
  const maxKmh = max(peaksKmh) || 1;
  return peaksKmh.flatMap((peakKmh, index) =>
    peakKmh === null
      ? []
      : { x: ((index + 0.5) * width) / SPEED_BAR_COUNT, y: height * (1 - peakKmh / maxKmh) },
  );
};
