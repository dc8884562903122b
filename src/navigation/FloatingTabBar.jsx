import { View } from 'react-native';
import AppText from '../components/common/AppText';
import Icon from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import { ROUTES } from '../constants/navigation.constants';
import ThemeContext from '../context/Theme.context';
import useServices from '../hooks/useServices';
import useTabBarLayout from '../hooks/useTabBarLayout';
import { createTabBarStyles } from '../styles/tabBar.styles';
import { darkTheme } from '../theme/themes';

const TAB_ICONS = {
  [ROUTES.SESSIONS]: 'badminton',
  [ROUTES.TRENDS]: 'chart-line',
  [ROUTES.CALENDAR]: 'calendar-month',
  [ROUTES.RECORDS]: 'trophy',
  [ROUTES.SETTINGS]: 'cog',
};

// The bar is dark in both colour schemes.
const styles = createTabBarStyles(darkTheme);

const FloatingTabBar = ({ state, navigation }) => {
  const { haptics } = useServices();
  const { bottomOffset } = useTabBarLayout();

  const handleTabPress = (route, isSelected) => {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (isSelected) return;
    haptics.playSelection();
    navigation.navigate(route.name);
  };

  return (
    <ThemeContext value={darkTheme}>
      <View role="tablist" style={[styles.bar, { bottom: bottomOffset }]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={route.name}
              style={[styles.tab, isSelected && styles.selectedTab]}
              onPress={() => handleTabPress(route, isSelected)}
            >
              <Icon name={TAB_ICONS[route.name]} color={color} />
              <AppText variant="tabLabel" color={color} allowFontScaling={false}>
                {route.name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ThemeContext>
  );
};

export default FloatingTabBar;
