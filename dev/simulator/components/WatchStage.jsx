import { View } from 'react-native';
import AppText from '../../../src/components/common/AppText';
import HeroCard from '../../../src/components/common/HeroCard';
import Icon from '../../../src/components/common/Icon';
import { formatCount } from '../../../src/helpers/format.helper';
import useStyles from '../../../src/hooks/useStyles';
import { createSimulatorStyles } from '../styles/simulator.styles';
import useSimulatorState from '../useSimulatorState';
import Watch from '../watch/Watch';

const WatchStage = ({ simulator }) => {
  const styles = useStyles(createSimulatorStyles);
  const view = useSimulatorState(simulator, (state) => state.view);
  const tapCount = useSimulatorState(simulator, (state) => state.tapCount);
  return (
    <HeroCard style={styles.stage}>
      <View style={styles.stageContent}>
        <Watch view={view} tapCount={tapCount} onEvent={simulator.pressWatchButton} />
        <View style={styles.tapCounter}>
          <Icon name="vibrate" size={18} color={tapCount > 0 ? 'accent' : 'textMuted'} />
          <AppText variant="captionStrong">{formatCount(tapCount, 'wrist tap')}</AppText>
        </View>
      </View>
    </HeroCard>
  );
};

export default WatchStage;
