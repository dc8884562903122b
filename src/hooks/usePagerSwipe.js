import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DRAG_THRESHOLD = 8;
const MAX_OVERSCROLL_PAGES = 0.15;
/** A released drag is projected this far ahead, so that a short flick also turns the page. */
const PROJECTION_DURATION_S = 0.2;
const SPRING_CONFIG = { duration: 300, dampingRatio: 1 };

/**
 * Returns the pan `gesture` of a pager and the `rowStyle` that moves its row of pages.
 * `pageStride` is the distance between page starts. One swipe moves at most one page.
 */
const usePagerSwipe = ({ pageCount, pageStride, selectedIndex, isEnabled, onSelect }) => {
  const position = useSharedValue(selectedIndex);
  const lastIndex = pageCount - 1;

  useEffect(() => {
    position.set(withSpring(selectedIndex, SPRING_CONFIG));
  }, [position, selectedIndex]);

  const gesture = Gesture.Pan()
    .withTestId('pager-swipe')
    .enabled(isEnabled)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationX }) => {
      const draggedPosition = selectedIndex - translationX / pageStride;
      position.set(clamp(draggedPosition, -MAX_OVERSCROLL_PAGES, lastIndex + MAX_OVERSCROLL_PAGES));
    })
    .onEnd(({ translationX, velocityX }) => {
      const projectedPages = -(translationX + velocityX * PROJECTION_DURATION_S) / pageStride;
      const index = clamp(selectedIndex + clamp(Math.round(projectedPages), -1, 1), 0, lastIndex);
      position.set(withSpring(index, SPRING_CONFIG));
      scheduleOnRN(onSelect, index);
    });

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * pageStride }],
  }));

  return { gesture, rowStyle };
};

export default usePagerSwipe;
