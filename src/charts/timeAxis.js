import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';

const TICK_STEPS_S = [5, 10, 15, 30, 60, 120, 300, 600, 900, 1200, 1800, 3600, 7200, 14400, 28800];
const MIN_TICK_SPACING = 56;
const MIN_BAND_WIDTH = 2;

/** Pauses that touch on screen become one band, which bounds the number of bands by the width. */
const buildPauseBands = (pauses, scaleX) => {
  const bands = [];
  for (const { startT, endT } of pauses) {
    const startX = scaleX(startT);
    const endX = Math.max(scaleX(endT), startX + MIN_BAND_WIDTH);
    const previousBand = bands.at(-1);
    if (previousBand && startX <= previousBand.endX) previousBand.endX = endX;
    else bands.push({ startX, endX });
  }
  return bands;
};

/** Returns the horizontal axis of a session's chart, in seconds since the start, pauses included. */
export const buildTimeAxis = ({ durationS, pauses = [], width }) => {
  const endT = Math.max(durationS, 1);
  const scaleX = scaleLinear([0, endT], [0, width]).clamp(true);
  const stepS = TICK_STEPS_S.find((step) => (step / endT) * width >= MIN_TICK_SPACING) ?? endT;
  return {
    scaleX,
    timeTicks: range(0, endT + 1, stepS).map((t) => ({ t, x: scaleX(t) })),
    pauseBands: buildPauseBands(pauses, scaleX),
  };
};
