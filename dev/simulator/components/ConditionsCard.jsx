import { View } from 'react-native';
import AppText from '../../../src/components/common/AppText';
import Card from '../../../src/components/common/Card';
import useStyles from '../../../src/hooks/useStyles';
import { isPhoneReachable } from '../engine/watchHost';
import { createSimulatorStyles } from '../styles/simulator.styles';
import useSimulatorState from '../useSimulatorState';
import ControlChip from './ControlChip';

const CONDITIONS = [
  { name: 'isPhoneOff', label: 'Phone off', icon: 'cellphone-off' },
  { name: 'isMotionDenied', label: 'Deny motion', icon: 'lock-outline' },
  { name: 'isHeartRateDenied', label: 'Deny heart rate', icon: 'heart-off-outline' },
  { name: 'isStartFailing', label: 'Start fails', icon: 'alert-outline' },
  { name: 'isWristWrong', label: 'Wrong wrist', icon: 'swap-horizontal' },
  { name: 'isStorageFull', label: 'Storage full', icon: 'database-alert-outline' },
  { name: 'isTransferCorrupt', label: 'Corrupt transfer', icon: 'file-alert-outline' },
];

const describeConditions = (state) => {
  const { isMotionDenied, isHeartRateDenied, isStartFailing } = state.conditions;
  if (isMotionDenied || isHeartRateDenied || isStartFailing) return 'Applies at the next Start';
  if (!isPhoneReachable(state)) return 'Handedness needs the phone';
  return state.handedness === 'left' ? 'The phone is set to left-handed' : null;
};

const ConditionsCard = ({ simulator }) => {
  const styles = useStyles(createSimulatorStyles);
  const conditions = useSimulatorState(simulator, (state) => state.conditions);
  const handedness = useSimulatorState(simulator, (state) => state.handedness);
  const isReachable = useSimulatorState(simulator, isPhoneReachable);
  const hasSession = useSimulatorState(simulator, (state) => state.view?.screen === 'live');
  const note = useSimulatorState(simulator, describeConditions);

  const chips = [
    {
      label: 'Left-handed',
      icon: 'hand-back-left-outline',
      isChecked: handedness === 'left',
      // The setting travels from the phone.
      disabled: !isReachable,
      onPress: simulator.toggleHandedness,
    },
    ...CONDITIONS.map(({ name, ...chip }) => ({
      ...chip,
      isChecked: conditions[name],
      onPress: () => simulator.toggleCondition(name),
    })),
    { label: 'Crash and relaunch', icon: 'restart-alert', onPress: simulator.crashWatch },
    {
      label: 'Interrupt workout',
      icon: 'motion-pause-outline',
      disabled: !hasSession,
      onPress: simulator.interruptWorkout,
    },
  ];

  return (
    <Card
      title="What if…"
      accessory={
        <AppText variant="footnote" color="textMuted">
          {note}
        </AppText>
      }
      style={styles.card}
    >
      <View style={styles.conditionGrid}>
        {chips.map((chip) => (
          <ControlChip key={chip.label} style={styles.conditionChip} {...chip} />
        ))}
      </View>
    </Card>
  );
};

export default ConditionsCard;
