import { replayRecording } from '../recordings/replayRecording.js';
import { calculateAccuracyMetrics, selectDataset } from './accuracyMetrics.js';
import { calculateAgreementMetrics } from './agreementMetrics.js';
import { detectFirstPeaks } from './firstPeakBaseline.js';
import { calculateSpliceMetrics } from './spliceMetrics.js';

const attachSwings = (recordings, findSwings) =>
  recordings.map((recording) => ({
    ...recording,
    swings: findSwings(recording.rows, recording.handedness),
  }));

/** Returns the metrics of the core and of the first-peak baseline, by the keys of METRICS. */
export const evaluateRecordings = (recordings) => {
  const drives = selectDataset(recordings, 'drive');
  const replayedRecordings = attachSwings(recordings, replayRecording);
  return {
    core: {
      ...calculateAccuracyMetrics(replayedRecordings),
      ...calculateAgreementMetrics(selectDataset(replayedRecordings, 'clear')),
      ...calculateSpliceMetrics(drives, replayRecording),
    },
    baseline: {
      ...calculateAccuracyMetrics(attachSwings(recordings, detectFirstPeaks)),
      ...calculateSpliceMetrics(drives, detectFirstPeaks),
    },
  };
};
