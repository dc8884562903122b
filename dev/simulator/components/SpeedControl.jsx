import { View } from 'react-native';
import AppText from '../../../src/components/common/AppText';
import Touchable from '../../../src/components/common/Touchable';
import useStyles from '../../../src/hooks/useStyles';
import { createSimulatorStyles } from '../styles/simulator.styles';
import useSimulatorState from '../useSimulatorState';

const SPEEDS = [1, 3, 10];

const SpeedControl = ({ simulator }) => {
  const styles = useStyles(createSimulatorStyles);
  const selectedSpeed = useSimulatorState(simulator, (state) => state.speed);
  return (
    <View role="radiogroup" aria-label="Playback speed" style={styles.speedControl}>
      {SPEEDS.map((speed) => (
        <Touchable
          key={speed}
          role="radio"
          aria-label={`${speed}× speed`}
          aria-checked={speed === selectedSpeed}
          style={[styles.speedOption, speed === selectedSpeed && styles.selectedSpeedOption]}
          onPress={() => simulator.setSpeed(speed)}
        >
          <AppText variant="captionStrong" color={speed === selectedSpeed ? 'accent' : 'textMuted'}>
            {`${speed}×`}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

export default SpeedControl;
