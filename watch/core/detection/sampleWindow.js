export const calculateMagnitude = (x, y, z) => Math.sqrt(x * x + y * y + z * z);

export const getAccelerationG = (sample) => calculateMagnitude(sample.ax, sample.ay, sample.az);

export const getGyroRadS = (sample) => calculateMagnitude(sample.gx, sample.gy, sample.gz);

/** Returns the samples from `window.startMs` to `window.endMs` after the peak, inclusive. */
export const selectSamples = (history, peakTimeMs, window) =>
  history.filter((sample) => {
    const offsetMs = sample.timeMs - peakTimeMs;
    return offsetMs >= window.startMs && offsetMs <= window.endMs;
  });

/** Returns 0 when `samples` is empty. */
export const calculateMean = (samples, getValue) => {
  let sum = 0;
  for (const sample of samples) sum += getValue(sample);
  return samples.length === 0 ? 0 : sum / samples.length;
};

/** Returns 0 when no value is positive. */
export const calculatePeak = (samples, getValue) => {
  let peak = 0;
  for (const sample of samples) peak = Math.max(peak, getValue(sample));
  return peak;
};
