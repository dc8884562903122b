import { View } from 'react-native';
import App from '../../App';
import AppText from '../../src/components/common/AppText';
import Button from '../../src/components/common/Button';
import Icon from '../../src/components/common/Icon';
import ThemeContext from '../../src/context/Theme.context';
import { darkTheme } from '../../src/theme/themes';
import useSimulatorState from '../simulator/useSimulatorState';
import { createPageStyles } from './page.styles';

const styles = createPageStyles(darkTheme);

/** The app, which is unmounted while the phone is off and launches again from its storage. */
const Phone = ({ services, simulator }) => {
  const isOff = useSimulatorState(simulator, (state) => state.conditions.isPhoneOff);
  const launchCount = useSimulatorState(simulator, (state) => state.phoneLaunchCount);

  if (!isOff) return <App key={launchCount} services={services} />;

  return (
    <ThemeContext value={darkTheme}>
      <View style={styles.phoneOff}>
        <Icon name="power" size={48} color="textMuted" />
        <AppText color="textMuted">The phone is off</AppText>
        <Button
          label="Turn on"
          variant="secondary"
          onPress={() => simulator.toggleCondition('isPhoneOff')}
        />
      </View>
    </ThemeContext>
  );
};

export default Phone;
