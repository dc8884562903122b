import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../src/components/common/AppText';
import Icon from '../../src/components/common/Icon';
import useStyles from '../../src/hooks/useStyles';
import useSimulatorState from '../simulator/useSimulatorState';
import { createPageStyles, PHONE_INSETS } from './page.styles';

const SystemBars = ({ simulator }) => {
  const styles = useStyles(createPageStyles);
  const isOff = useSimulatorState(simulator, (state) => state.conditions.isPhoneOff);
  if (isOff) return null;
  return (
    <>
      <View aria-hidden style={styles.statusBar}>
        <View style={styles.statusIcons}>
          <AppText variant="bodyStrong">9:41</AppText>
        </View>
        <View style={styles.island} />
        <View style={styles.statusIcons}>
          <Icon name="signal-cellular-3" size={16} />
          <Icon name="bluetooth" size={16} />
          <Icon name="battery" size={16} />
        </View>
      </View>
      <View style={styles.homeBar} />
    </>
  );
};

/** Both forms have the same element tree, so resizing the window does not restart the app. */
const PhoneFrame = ({ isFramed, simulator, children }) => {
  const styles = useStyles(createPageStyles);
  const windowInsets = useSafeAreaInsets();
  return (
    <View style={isFramed ? styles.phonePane : styles.fill}>
      <View style={isFramed ? styles.phoneCase : styles.fill}>
        <View role="region" aria-label="Phone" style={isFramed ? styles.phoneScreen : styles.fill}>
          <SafeAreaInsetsContext value={isFramed ? PHONE_INSETS : windowInsets}>
            {children}
          </SafeAreaInsetsContext>
          {isFramed && <SystemBars simulator={simulator} />}
        </View>
      </View>
    </View>
  );
};

export default PhoneFrame;
