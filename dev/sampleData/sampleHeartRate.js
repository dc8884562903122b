const RESTING_BPM = 92;
const MAX_EXERTION_BPM = 96;
const EFFORT_WINDOW_S = 25;
const RESPONSE_TIME_S = 40;
const WARM_UP_S = 420;

export const isWithinRanges = (ranges, t) =>
  ranges.some(({ startT, endT }) => t >= startT && t < endT);

/** Heart rate follows the recent swing rate with a lag, so it rises in games and falls in rests. */
export const generateHeartRate = (random, { swings, durationS, hrIntervalS, hrGaps }) => {
  const averageWindowCount = Math.max((swings.length * EFFORT_WINDOW_S) / (durationS + 1), 1);
  const intensity = random.drawUniform(0.88, 1.04);
  const responseRate = 1 - Math.exp(-hrIntervalS / RESPONSE_TIME_S);
  const samples = [];
  let bpm = RESTING_BPM;
  let firstIndex = 0;
  let nextIndex = 0;

  for (let t = 0; t <= durationS; t += hrIntervalS) {
    while (nextIndex < swings.length && swings[nextIndex].t <= t) nextIndex += 1;
    while (firstIndex < nextIndex && swings[firstIndex].t < t - EFFORT_WINDOW_S) firstIndex += 1;
    const effort = Math.min(0.12 + (0.58 * (nextIndex - firstIndex)) / averageWindowCount, 1);
    const warmUp = Math.min(0.5 + (0.5 * t) / WARM_UP_S, 1);
    bpm += (RESTING_BPM + MAX_EXERTION_BPM * effort * warmUp * intensity - bpm) * responseRate;
    if (!isWithinRanges(hrGaps, t)) samples.push({ t, bpm: Math.round(random.drawNear(bpm, 1.5)) });
  }
  return samples;
};
