import { Gesture } from 'react-native-gesture-handler';

const SCRUB_ACTIVATION_DISTANCE = 6;
const SCROLL_ACTIVATION_DISTANCE = 10;
const MAX_TAP_DURATION_MS = 5000;

/**
 * Calls `onTouch({ x, y })` for a tap and throughout a sideways drag. A vertical drag scrolls
 * instead, provided that the GestureDetector has `touchAction="pan-y"`.
 */
export const createChartGesture = (onTouch) => {
  const handleTouch = ({ x, y }) => onTouch({ x, y });
  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
    .onUpdate(handleTouch);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SCROLL_ACTIVATION_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(handleTouch);
  return Gesture.Race(scrub, tap);
};
