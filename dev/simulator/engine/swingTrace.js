import { getElbowSign, getPronationSign } from '../../../watch/core/detection/forearmAxis';
import { calculateMagnitude } from '../../../watch/core/detection/sampleWindow';
import {
  clearSampleHistory,
  createSwingDetector,
  detectSwings,
} from '../../../watch/core/detection/swingDetector';

export const LIVE_WINDOW_MS = 6000;
export const SWING_WINDOW = { startMs: -450, endMs: 250 };

export const EMPTY_TRACE = { samples: [], swings: [], lastSwing: null };

/** Clips have the crown toward the hand; this holds until the detector has seen a swing. */
const INITIAL_ELBOW_SIGN = -1;

const selectSwingSamples = (samples, { peakTimeMs }) =>
  samples
    .map((sample) => ({ ...sample, timeMs: sample.timeMs - peakTimeMs }))
    .filter(({ timeMs }) => timeMs >= SWING_WINDOW.startMs && timeMs <= SWING_WINDOW.endMs);

/**
 * Keeps the recent motion and the last swing for drawing. The core's view has neither the peak's
 * time nor the forearm's direction, so a second detector runs on the same events to supply them.
 * A sample is `{ timeMs, accelerationG, turnRadS }`, where positive `turnRadS` is pronation.
 */
export const createSwingTrace = () => {
  const detector = createSwingDetector();
  let readings = [];
  let swings = [];
  let lastSwing = null;

  const listSamples = (handedness) => {
    const elbowSign = lastSwing ? getElbowSign(detector.elbowEvidenceG) : INITIAL_ELBOW_SIGN;
    const pronationSign = getPronationSign(elbowSign, handedness);
    return readings.map(({ gx, ...reading }) => ({ ...reading, turnRadS: gx * pronationSign }));
  };

  return {
    /** The core does the same when a session resumes. */
    clearHistory: () => clearSampleHistory(detector),
    /** Returns the number of swings in the motion `event`. */
    addMotion: (event, { handedness, pronationFeedback }) => {
      event.accelerometer.forEach(([timeMs, x, y, z], index) => {
        const gx = event.gyroscope[index][1];
        readings.push({ timeMs, accelerationG: calculateMagnitude(x, y, z), gx });
      });
      const detections = detectSwings(detector, event, handedness);
      if (detections.length > 0) lastSwing = { ...detections.at(-1), pronationFeedback };

      const batchStartMs = event.accelerometer[0][0];
      const isWindowOpen = lastSwing && batchStartMs <= lastSwing.peakTimeMs + SWING_WINDOW.endMs;
      if (isWindowOpen || detections.length > 0) {
        const samples = selectSwingSamples(listSamples(handedness), lastSwing);
        lastSwing = { ...lastSwing, samples };
      }

      const windowStartMs = readings.at(-1).timeMs - LIVE_WINDOW_MS;
      readings = readings.filter(({ timeMs }) => timeMs >= windowStartMs);
      swings = [...swings, ...detections].filter(({ peakTimeMs }) => peakTimeMs >= windowStartMs);
      return detections.length;
    },
    getSnapshot: (handedness) => ({ samples: listSamples(handedness), swings, lastSwing }),
  };
};
