import AppText from '../../../src/components/common/AppText';
import Icon from '../../../src/components/common/Icon';
import Touchable from '../../../src/components/common/Touchable';
import useStyles from '../../../src/hooks/useStyles';
import { createSimulatorStyles } from '../styles/simulator.styles';

/** A button, or a switch if `isChecked` is given. */
const ControlChip = ({ label, icon, isChecked, disabled, style, onPress }) => {
  const styles = useStyles(createSimulatorStyles);
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      style={[styles.chip, isChecked && styles.checkedChip, style]}
      onPress={onPress}
    >
      <Icon
        name={isChecked ? 'check' : icon}
        size={18}
        color={isChecked ? 'onButton' : 'textMuted'}
      />
      <AppText
        variant="captionStrong"
        color={isChecked ? 'onButton' : 'text'}
        style={styles.shrinking}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

export default ControlChip;
