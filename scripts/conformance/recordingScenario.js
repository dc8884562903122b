import { playRows } from './playMotion.js';
import { SimulatedWatch } from './simulatedWatch.js';

/** One whole session, so that its payload holds every swing of the recording. */
export const generateRecordingScenario = ({ file, handedness, rows }) => {
  const watch = new SimulatedWatch(file);
  watch.launch();
  watch.dispatch('settingsReceived', { handedness });
  watch.startSession();
  playRows(watch, rows);
  watch.endSession();
  return watch;
};
