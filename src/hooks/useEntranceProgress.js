import { useEffect } from 'react';
import { Easing, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

const TIMING_CONFIG = { duration: 700, easing: Easing.out(Easing.cubic) };

/** Returns a shared value that runs from 0 to 1 on mount. With reduced motion it starts at 1. */
const useEntranceProgress = (isAnimated = true) => {
  const shouldAnimate = !useReducedMotion() && isAnimated;
  const progress = useSharedValue(shouldAnimate ? 0 : 1);

  useEffect(() => {
    if (shouldAnimate) progress.set(withTiming(1, TIMING_CONFIG));
  }, [progress, shouldAnimate]);

  return progress;
};

export default useEntranceProgress;
