// A sample is `{ timeMs, ax, ay, az, gx, gy, gz }`, in g and rad/s.
// A candidate is `{ peak, samples }`: the sample at an acceleration peak and those around it.

export const calculateMagnitude = (x, y, z) => Math.sqrt(x * x + y * y + z * z);

export const getAccelerationG = (sample) => calculateMagnitude(sample.ax, sample.ay, sample.az);

export const getGyroRadS = (sample) => calculateMagnitude(sample.gx, sample.gy, sample.gz);

/** Returns the samples from `window.startMs` to `window.endMs` after the peak, inclusive. */
export const selectSamples = (candidate, window) => {
  const startTimeMs = candidate.peak.timeMs + window.startMs;
  const endTimeMs = candidate.peak.timeMs + window.endMs;
  return candidate.samples.filter(({ timeMs }) => timeMs >= startTimeMs && timeMs <= endTimeMs);
};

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

export const calculateMeanRotation = (samples) => ({
  gx: calculateMean(samples, (sample) => sample.gx),
  gy: calculateMean(samples, (sample) => sample.gy),
  gz: calculateMean(samples, (sample) => sample.gz),
});

export const calculateRotationDotProduct = (first, second) =>
  first.gx * second.gx + first.gy * second.gy + first.gz * second.gz;

/** The arm's rotation through space, without the forearm's rotation about its own axis. */
export const getSweepRadS = (rotation) => calculateMagnitude(0, rotation.gy, rotation.gz);
