import { RecordingError } from '../../../scripts/recordings/parseRecording';
import { saveProfileChanges } from '../../../src/storage/profileStorage';
import { createRecordingClip, createStrokeClip } from './clips';
import { pickRecordingFile } from './pickRecordingFile';
import { isDetecting } from './sensors';
import { createStore } from './store';
import { EMPTY_TRACE } from './swingTrace';
import { createWatchHost, isPhoneReachable } from './watchHost';

const INITIAL_STATE = {
  /** The core's view, or null while the watch app is not running. */
  view: null,
  handedness: 'right',
  tapCount: 0,
  playback: null,
  speed: 1,
  trace: EMPTY_TRACE,
  /** Whether the last stroke was refused because the watch was not counting. */
  wasStrokeRefused: false,
  errorMessage: null,
  phoneLaunchCount: 0,
  conditions: {
    isPhoneOff: false,
    isMotionDenied: false,
    isHeartRateDenied: false,
    isStartFailing: false,
    isStorageFull: false,
    isTransferCorrupt: false,
    isWristWrong: false,
  },
};

/** Resolves to the state and actions of a running watch that is linked to the phone's services. */
export const startSimulator = async ({ watchLink, keyValueStore }) => {
  const isPaired = (await watchLink.getPairingStatus()) === 'paired';
  const store = createStore({ ...INITIAL_STATE, isPaired });
  const watch = createWatchHost({ store, watchSide: watchLink.watchSide });

  const clearMessages = () => store.updateState({ wasStrokeRefused: false, errorMessage: null });

  const pressWatchButton = (eventType) => {
    clearMessages();
    watch.dispatch({ type: eventType });
  };

  const playStrokes = (strokes) => {
    clearMessages();
    if (isDetecting(store.getState().view)) {
      watch.sensors.enqueueClips(strokes.map(createStrokeClip));
    } else {
      store.updateState({ wasStrokeRefused: true });
    }
  };

  const loadRecording = async () => {
    clearMessages();
    try {
      const file = await pickRecordingFile();
      if (file) watch.sensors.enqueueClips([createRecordingClip(file.text, file.name)]);
    } catch (error) {
      const prefix = error instanceof RecordingError ? '' : 'The file could not be read: ';
      store.updateState({ errorMessage: prefix + error.message });
    }
  };

  const applyConditions = () => {
    watchLink.watchSide.setReachable(isPhoneReachable(store.getState()));
    watch.applyConditions();
  };

  const toggleCondition = (name) => {
    const { conditions } = store.getState();
    store.updateState({ conditions: { ...conditions, [name]: !conditions[name] } });
    applyConditions();
  };

  const pairWatch = () => {
    watchLink.watchSide.setPairingStatus('paired');
    store.updateState({ isPaired: true });
    applyConditions();
  };

  // The phone owns handedness, so this edits its stored profile and relaunches it to read that.
  const toggleHandedness = async () => {
    clearMessages();
    const handedness = store.getState().handedness === 'left' ? 'right' : 'left';
    try {
      await saveProfileChanges(keyValueStore, { handedness });
      await watchLink.sendSettings({ handedness });
      store.updateState({ phoneLaunchCount: store.getState().phoneLaunchCount + 1 });
    } catch (error) {
      store.updateState({ errorMessage: `The phone’s profile was not saved: ${error.message}` });
    }
  };

  watch.launchApp();

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    terminateWatch: watch.terminateApp,
    crashWatch: watch.crashApp,
    interruptWorkout: () => watch.dispatch({ type: 'workoutFailed' }),
    pressWatchButton,
    playStrokes,
    loadRecording,
    setSpeed: (speed) => store.updateState({ speed }),
    skipToEnd: watch.sensors.skipToEnd,
    stopPlayback: watch.sensors.clearQueue,
    toggleCondition,
    pairWatch,
    toggleHandedness,
  };
};
