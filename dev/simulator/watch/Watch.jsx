import { View } from 'react-native';
import AppText from '../../../src/components/common/AppText';
import Icon from '../../../src/components/common/Icon';
import ThemeContext from '../../../src/context/Theme.context';
import { watchStyles as styles, watchTheme } from '../styles/watch.styles';
import SessionScreen from './SessionScreen';
import StartScreen from './StartScreen';
import SummaryScreen from './SummaryScreen';
import TapPulse from './TapPulse';

const SCREENS = { start: StartScreen, live: SessionScreen, summary: SummaryScreen };

const CrashedScreen = () => (
  <View style={styles.centeredScreen}>
    <Icon name="restart" size={40} color="textMuted" />
    <AppText color="textMuted">Crashed. Relaunching…</AppText>
  </View>
);

/** Renders the core's `view`, which is null while the watch app is not running. */
const Watch = ({ view, tapCount, onEvent }) => {
  const Screen = view ? SCREENS[view.screen] : CrashedScreen;
  return (
    <ThemeContext value={watchTheme}>
      <View>
        <View style={styles.crown} />
        <View style={styles.case}>
          <View role="region" aria-label="Watch" style={styles.display}>
            <Screen view={view} onEvent={onEvent} />
          </View>
        </View>
        <TapPulse tapCount={tapCount} />
      </View>
    </ThemeContext>
  );
};

export default Watch;
