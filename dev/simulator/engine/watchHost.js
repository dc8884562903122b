import { createWatchDisk } from '../watchDisk';
import { launchWatchShell } from '../watchShell';
import { createClock } from './clock';
import { createSensors } from './sensors';

const RELAUNCH_DELAY_MS = 1000;
const OPPOSITE_WRISTS = { left: 'right', right: 'left' };

// Hermes has no crypto.randomUUID, and neither has a page that is not a secure context.
const createSessionId = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );

export const isPhoneReachable = ({ isPaired, conditions }) => isPaired && !conditions.isPhoneOff;

/** The simulated watch: a shell with its disk and sensors, under the store's `conditions`. */
export const createWatchHost = ({ store, watchSide }) => {
  const disk = createWatchDisk();
  const clock = createClock();
  const getConditions = () => store.getState().conditions;
  let shell = null;

  const dispatch = (event) => shell?.dispatch(event);
  const sensors = createSensors({ store, clock, dispatch });

  const platform = {
    getPermissions: () => ({
      isMotionGranted: !getConditions().isMotionDenied,
      isHeartRateGranted: !getConditions().isHeartRateDenied,
    }),
    canStartWorkout: () => !getConditions().isStartFailing,
    playHaptic: () => store.updateState({ tapCount: store.getState().tapCount + 1 }),
  };

  const sendPayload = (json, sessionId) =>
    watchSide.sendPayload(getConditions().isTransferCorrupt ? json.slice(0, -1) : json, sessionId);

  const reportWrist = () => {
    const { handedness, conditions } = store.getState();
    const wrist = conditions.isWristWrong ? OPPOSITE_WRISTS[handedness] : handedness;
    dispatch({ type: 'wristChanged', wrist });
  };

  const handleView = (view) => {
    const { view: previousView, handedness: previousHandedness } = store.getState();
    const handedness = view?.handedness ?? previousHandedness;
    store.updateState({ view, handedness });
    sensors.handleViewChange(previousView, view);
    if (handedness !== previousHandedness) reportWrist();
  };

  const applyConditions = () => {
    disk.isFull = getConditions().isStorageFull;
    dispatch({ type: 'linkChanged', isAvailable: isPhoneReachable(store.getState()) });
    reportWrist();
  };

  const launchApp = () => {
    shell = launchWatchShell({
      disk,
      watchSide: { ...watchSide, sendPayload },
      clock,
      createSessionId,
      platform,
      isLinkAvailable: isPhoneReachable(store.getState()),
      onView: handleView,
    });
    reportWrist();
  };

  const terminateApp = () => {
    shell?.terminate();
    shell = null;
    handleView(null);
  };

  const crashApp = () => {
    if (!shell) return;
    terminateApp();
    setTimeout(launchApp, RELAUNCH_DELAY_MS);
  };

  return { sensors, dispatch, applyConditions, launchApp, terminateApp, crashApp };
};
