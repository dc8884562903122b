import { useEffect, useRef } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { watchStyles as styles } from '../styles/watch.styles';

const PULSE_DURATION_MS = 650;
const PULSE_GROWTH = 0.12;

/** Lights up the watch each time `tapCount` rises. With reduced motion it fades without growing. */
const TapPulse = ({ tapCount }) => {
  const previousTapCount = useRef(tapCount);
  const progress = useSharedValue(1);
  const growth = useReducedMotion() ? 0 : PULSE_GROWTH;

  useEffect(() => {
    if (tapCount > previousTapCount.current) {
      progress.set(0);
      progress.set(
        withTiming(1, { duration: PULSE_DURATION_MS, reduceMotion: ReduceMotion.Never }),
      );
    }
    previousTapCount.current = tapCount;
  }, [tapCount, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 1 + growth * progress.get() }],
  }));

  return <Animated.View aria-hidden style={[styles.pulse, animatedStyle]} />;
};

export default TapPulse;
