import {
  NEAR_PRONATION_THRESHOLD_RAD_S,
  PRONATION_THRESHOLD_RAD_S,
  PRONATION_WINDOW_MS,
} from '../../../watch/core/detection/detection.constants';

const LINE = `the ${PRONATION_THRESHOLD_RAD_S} rad/s line`;
const WINDOW = `in the ${PRONATION_WINDOW_MS} ms up to the peak`;

/** Shows a second decimal only where one would round the rate onto the threshold. */
export const formatTurnRate = (radS) => {
  const isOnThreshold = Number(radS.toFixed(1)) === PRONATION_THRESHOLD_RAD_S;
  return `${radS.toFixed(isOnThreshold ? 2 : 1)} rad/s`;
};

const describeTap = ({ side, pronationFeedback }) => {
  if (side === 'backhand') return 'but a backhand never taps';
  return pronationFeedback ? 'so the watch tapped' : 'but feedback is off, so there was no tap';
};

/** Returns one sentence on why `swing` got its verdict. */
export const explainSwing = (swing) => {
  const { side, verdict, pronationRadS } = swing;
  const turn = `The forearm turned ${side === 'forehand' ? 'inward' : 'outward'}`;
  const rate = formatTurnRate(pronationRadS);

  if (verdict === 'correct') {
    return `${turn} at ${rate} ${WINDOW}, past ${LINE}, ${describeTap(swing)}.`;
  }
  if (verdict === 'belowThreshold') {
    return `${turn} at only ${rate} ${WINDOW}, well short of ${LINE}, so there was no tap.`;
  }
  if (pronationRadS >= NEAR_PRONATION_THRESHOLD_RAD_S) {
    return `${turn} at ${rate} ${WINDOW}, just short of ${LINE}, so there was no tap.`;
  }
  return `${turn} too late: it reached ${rate} ${WINDOW} and passed ${LINE} only afterwards.`;
};
