import { Pressable } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createCommonStyles } from '../../styles/common.styles';

/** A Pressable with the button role and the app's pressed and disabled appearance. */
const Touchable = ({ style, disabled = false, ...pressableProps }) => {
  const styles = useStyles(createCommonStyles);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
};

export default Touchable;
