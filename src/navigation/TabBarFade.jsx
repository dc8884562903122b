import { LinearGradient } from 'expo-linear-gradient';
import useStyles from '../hooks/useStyles';
import useTabBarLayout from '../hooks/useTabBarLayout';
import useTheme from '../hooks/useTheme';
import { createTabBarStyles } from '../styles/tabBar.styles';

const GRADIENT_LOCATIONS = [0, 0.45];

/** Fades scrolling content into the background, so that none shows beside or below the tab bar. */
const TabBarFade = () => {
  const styles = useStyles(createTabBarStyles);
  const { colors } = useTheme();
  const { clearance } = useTabBarLayout();
  return (
    <LinearGradient
      testID="tab-bar-fade"
      colors={[`${colors.background}00`, colors.background]}
      locations={GRADIENT_LOCATIONS}
      style={[styles.fade, { height: clearance }]}
    />
  );
};

export default TabBarFade;
