import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

const ENTRANCE_DURATION_MS = 700;

/** Returns a shared value that runs from 0 to 1 on mount. With reduced motion it jumps to 1. */
const useEntranceProgress = (isAnimated = true) => {
  const progress = useSharedValue(isAnimated ? 0 : 1);

  useEffect(() => {
    progress.set(
      withTiming(1, { duration: ENTRANCE_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);

  return progress;
};

export default useEntranceProgress;
