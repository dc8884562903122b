import { View } from 'react-native';
import { EMPTY_VALUE } from '../../constants/labels.constants';
import useStyles from '../../hooks/useStyles';
import { createCommonStyles } from '../../styles/common.styles';
import AppText from './AppText';

/** A formatted number with a small, muted unit. An empty value shows no unit. */
const Quantity = ({ value, unit, variant = 'numeral', unitVariant = 'caption', color }) => {
  const styles = useStyles(createCommonStyles);
  return (
    <View style={styles.quantity}>
      <AppText variant={variant} color={color}>
        {value}
      </AppText>
      {unit && value !== EMPTY_VALUE && (
        <AppText variant={unitVariant} color="textMuted">
          {unit}
        </AppText>
      )}
    </View>
  );
};

export default Quantity;
