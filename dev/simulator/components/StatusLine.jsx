import { View } from 'react-native';
import AppText from '../../../src/components/common/AppText';
import Icon from '../../../src/components/common/Icon';
import Touchable from '../../../src/components/common/Touchable';
import useStyles from '../../../src/hooks/useStyles';
import { createSimulatorStyles } from '../styles/simulator.styles';
import useSimulatorState from '../useSimulatorState';
import { describeStatus } from './describeStatus';

const APPEARANCES = {
  hint: { icon: 'arrow-right-circle', color: 'accent' },
  playing: { icon: 'play-circle', color: 'accent' },
  waiting: { icon: 'pause-circle', color: 'warning', styleName: 'warningBar' },
  notPaired: { icon: 'link-variant-off', color: 'warning', styleName: 'warningBar' },
  refused: { icon: 'alert', color: 'warning', styleName: 'warningBar' },
  error: { icon: 'alert-circle', color: 'destructive', styleName: 'errorBar' },
};

const listActions = (kind, simulator) => {
  const stopAction = { label: 'Stop', onPress: simulator.stopPlayback };
  if (kind === 'playing')
    return [{ label: 'Skip to end', onPress: simulator.skipToEnd }, stopAction];
  if (kind === 'waiting') return [stopAction];
  return kind === 'notPaired' ? [{ label: 'Pair', onPress: simulator.pairWatch }] : [];
};

const getProgressPercent = ({ playback }) =>
  playback ? Math.round((100 * playback.positionMs) / Math.max(playback.durationMs, 1)) : 0;

const StatusLine = ({ simulator }) => {
  const styles = useStyles(createSimulatorStyles);
  const kind = useSimulatorState(simulator, (state) => describeStatus(state).kind);
  const text = useSimulatorState(simulator, (state) => describeStatus(state).text);
  const progressPercent = useSimulatorState(simulator, getProgressPercent);
  const { icon, color, styleName } = APPEARANCES[kind];
  return (
    <View style={[styles.statusBar, styles[styleName]]}>
      <Icon name={icon} size={18} color={color} />
      <AppText
        role={kind === 'error' || kind === 'refused' ? 'alert' : undefined}
        variant="caption"
        style={styles.statusText}
      >
        {text}
      </AppText>
      {listActions(kind, simulator).map(({ label, onPress }) => (
        <Touchable key={label} aria-label={label} style={styles.statusAction} onPress={onPress}>
          <AppText variant="captionStrong" color="accent">
            {label}
          </AppText>
        </Touchable>
      ))}
      <View style={[styles.progress, { width: `${progressPercent}%` }]} />
    </View>
  );
};

export default StatusLine;
