import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useStyles from '../../hooks/useStyles';
import { createCommonStyles } from '../../styles/common.styles';
import AppText from './AppText';
import IconButton from './IconButton';

const BOTTOM_GAP = 16;

/** A pushed screen: a bar with Back, the title and up to two `actions`, over its content. */
const StackScreen = ({ title, actions, isScrollable = true, onBack, children }) => {
  const styles = useStyles(createCommonStyles);
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: insets.bottom + BOTTOM_GAP };
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.navigationBar}>
        <View style={styles.navigationBarSide}>
          <IconButton icon="chevron-left" label="Back" size={30} onPress={onBack} />
        </View>
        <AppText role="heading" variant="heading" style={styles.navigationBarTitle}>
          {title}
        </AppText>
        <View style={styles.navigationBarActions}>{actions}</View>
      </View>
      {isScrollable ? (
        <ScrollView contentContainerStyle={[styles.screenContent, bottomPadding]}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, bottomPadding]}>{children}</View>
      )}
    </View>
  );
};

export default StackScreen;
