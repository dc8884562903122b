import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createFirstRunStyles } from '../../styles/firstRun.styles';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const StepNote = ({ icon, iconColor = 'accent', text }) => {
  const styles = useStyles(createFirstRunStyles);
  return (
    <View accessible aria-live="polite" style={styles.note}>
      <Icon name={icon} size={19} color={iconColor} />
      <AppText variant="caption" style={styles.fill}>
        {text}
      </AppText>
    </View>
  );
};

export default StepNote;
