import useStyles from '../../hooks/useStyles';
import { createCommonStyles } from '../../styles/common.styles';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, label, color, size, disabled, onPress }) => {
  const styles = useStyles(createCommonStyles);
  return (
    <Touchable aria-label={label} disabled={disabled} style={styles.iconButton} onPress={onPress}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
};

export default IconButton;
