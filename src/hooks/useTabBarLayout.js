import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../theme/themes';

const MIN_BOTTOM_OFFSET = 12;
const CONTENT_GAP = 16;

/** `bottomOffset` positions the floating bar; `clearance` is the padding that content needs. */
const useTabBarLayout = () => {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_OFFSET);
  return { bottomOffset, clearance: bottomOffset + TAB_BAR_HEIGHT + CONTENT_GAP };
};

export default useTabBarLayout;
