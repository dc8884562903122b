import { bisector } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { MAX_HEART_RATE_INTERVAL_S } from '../domain/zones';
import { buildTimeAxis } from './timeAxis';

const BUCKET_WIDTH = 4;
const BPM_MARGIN = 3;
const BPM_TICK_COUNT = 4;
const PATH_DIGITS = 1;

const timeBisector = bisector((sample) => sample.t);

/** A gap narrower than one point is invisible; ignoring it bounds the number of segments. */
const splitAtGaps = (hr, secondsPerPoint) => {
  const maxIntervalS = Math.max(MAX_HEART_RATE_INTERVAL_S, secondsPerPoint);
  const segments = [];
  let startIndex = 0;
  for (let index = 1; index <= hr.length; index += 1) {
    if (index === hr.length || hr[index].t - hr[index - 1].t > maxIntervalS) {
      segments.push(hr.slice(startIndex, index));
      startIndex = index;
    }
  }
  return segments;
};

/** Keeps both ends and, for each `bucketS` seconds, the lowest and the highest sample. */
const downsampleSegment = (samples, bucketS) => {
  const keptSamples = new Set([samples[0]]);
  let index = 0;
  while (index < samples.length) {
    const bucketEndT = samples[index].t + bucketS;
    let lowest = samples[index];
    let highest = lowest;
    for (; index < samples.length && samples[index].t <= bucketEndT; index += 1) {
      const sample = samples[index];
      if (sample.bpm < lowest.bpm) lowest = sample;
      else if (sample.bpm > highest.bpm) highest = sample;
    }
    if (lowest.t < highest.t) keptSamples.add(lowest).add(highest);
    else keptSamples.add(highest).add(lowest);
  }
  return [...keptSamples.add(samples.at(-1))];
};

const createBpmScale = (samples, height) => {
  const bpms = samples.map((sample) => sample.bpm);
  const domain = [Math.max(0, Math.min(...bpms) - BPM_MARGIN), Math.max(...bpms) + BPM_MARGIN];
  return scaleLinear(domain, [height, 0]).nice();
};

/**
 * Returns the heart-rate line for a plot of `width` by `height` points, with one subpath per run
 * of samples. `hr` is in time order; without samples the paths are empty. A run of one sample
 * has zero length, so it shows only with a round line cap.
 */
export const buildHeartRateGeometry = ({ hr, pauses, durationS, width, height }) => {
  const timeAxis = buildTimeAxis({ durationS, pauses, width });
  const secondsPerPoint = durationS / Math.max(width, 1);
  const segments = splitAtGaps(hr, secondsPerPoint).map((samples) =>
    downsampleSegment(samples, secondsPerPoint * BUCKET_WIDTH),
  );
  const scaleY = createBpmScale(segments.flat(), height);
  const getX = (sample) => timeAxis.scaleX(sample.t);
  const getY = (sample) => scaleY(sample.bpm);
  const drawLine = line(getX, getY).digits(PATH_DIGITS);
  const drawArea = area(getX, height, getY).digits(PATH_DIGITS);
  return {
    ...timeAxis,
    scaleY,
    segments,
    linePath: segments.map((samples) => drawLine(samples)).join(''),
    areaPath: segments.map((samples) => drawArea(samples)).join(''),
    valueTicks: scaleY.ticks(BPM_TICK_COUNT).map((value) => ({ value, y: scaleY(value) })),
  };
};

/** Returns the sample nearest to `x`, drawn or not, with its position. `hr` must not be empty. */
export const findNearestSample = ({ scaleX, scaleY }, hr, x) => {
  const sample = hr[timeBisector.center(hr, scaleX.invert(x))];
  return { sample, x: scaleX(sample.t), y: scaleY(sample.bpm) };
};
