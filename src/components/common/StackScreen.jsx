import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useStyles from '../../hooks/useStyles';
import { createCommonStyles } from '../../styles/common.styles';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/typography';
import AppText from './AppText';
import IconButton from './IconButton';

const BOTTOM_GAP = 16;

/** A pushed screen: a bar with Back, the title and `actions`, over scrolling content. */
const StackScreen = ({ title, actions, onBack, children }) => {
  const styles = useStyles(createCommonStyles);
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: insets.bottom + BOTTOM_GAP };
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.navigationBar}>
        <View style={styles.navigationBarSide}>
          <IconButton icon="chevron-left" label="Back" size={30} onPress={onBack} />
        </View>
        <AppText
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          style={styles.navigationBarTitle}
        >
          {title}
        </AppText>
        <View style={styles.navigationBarActions}>{actions}</View>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.screenContent, bottomPadding]}
      >
        {children}
      </ScrollView>
    </View>
  );
};

export default StackScreen;
