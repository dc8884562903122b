import { View } from 'react-native';
import { EMPTY_VALUE } from '../../constants/labels.constants';
import AppText from './AppText';
import Quantity from './Quantity';

/** A Quantity over its label, which a screen reader announces as "label: value unit". */
const Stat = ({ label, value, unit, style, ...quantityProps }) => {
  const spokenValue = value === EMPTY_VALUE ? 'none' : [value, unit].filter(Boolean).join(' ');
  return (
    <View accessible aria-label={`${label}: ${spokenValue}`} style={style}>
      <Quantity value={value} unit={unit} {...quantityProps} />
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
};

export default Stat;
