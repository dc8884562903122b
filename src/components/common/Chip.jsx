import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createCommonStyles } from '../../styles/common.styles';
import AppText from './AppText';
import Icon from './Icon';

const Chip = ({ label, icon }) => {
  const styles = useStyles(createCommonStyles);
  return (
    <View style={styles.chip}>
      {icon && <Icon name={icon} size={14} color="warning" />}
      {label && (
        <AppText variant="footnoteStrong" color="warning" style={styles.shrinkable}>
          {label}
        </AppText>
      )}
    </View>
  );
};

export default Chip;
