import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createCommonStyles } from '../../styles/common.styles';
import AppText from './AppText';
import Icon from './Icon';

/** A line of status text after an icon. */
const IconCaption = ({ icon, iconColor = 'accent', text }) => {
  const styles = useStyles(createCommonStyles);
  return (
    <View accessible aria-live="polite" style={styles.iconCaption}>
      <Icon name={icon} size={19} color={iconColor} />
      <AppText variant="caption" color="textMuted" style={styles.fill}>
        {text}
      </AppText>
    </View>
  );
};

export default IconCaption;
