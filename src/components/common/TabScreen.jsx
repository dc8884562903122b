import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useStyles from '../../hooks/useStyles';
import useTabBarLayout from '../../hooks/useTabBarLayout';
import { createCommonStyles } from '../../styles/common.styles';
import AppText from './AppText';

/**
 * A tab's title bar over scrolling content that clears the tab bar. A screen that brings its own
 * list passes `isScrollable={false}` and pads the list with useTabBarLayout.
 */
const TabScreen = ({ title, accessory, isScrollable = true, children }) => {
  const styles = useStyles(createCommonStyles);
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarLayout();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.titleBar}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {accessory}
      </View>
      {isScrollable ? (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.screenContent, { paddingBottom: clearance }]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
};

export default TabScreen;
