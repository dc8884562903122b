import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

const SCRUB_ACTIVATION_DISTANCE = 6;
const SCROLL_ACTIVATION_DISTANCE = 10;
const MAX_TAP_DURATION_MS = 5000;

/**
 * Returns the last tapped or scrubbed `{ x, y }` in a view, or null, and the gesture for its
 * `<GestureDetector gesture={gesture} touchAction="pan-y">`. A vertical drag scrolls instead. The
 * point outlasts the touch, so that the value can be read once the finger has left the chart.
 */
const useChartTouch = () => {
  const [touchPoint, setTouchPoint] = useState(null);

  const gesture = useMemo(() => {
    const handleTouch = ({ x, y }) => setTouchPoint({ x, y });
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
  }, []);

  return { touchPoint, gesture };
};

export default useChartTouch;
