import AppText from '../../../src/components/common/AppText';
import { EMPTY_VALUE } from '../../../src/constants/labels.constants';

/** A number with its unit. `label` is what a screen reader says before the number. */
const WatchValue = ({ label, value, unit, variant = 'numeral', color, style }) => {
  const text = value === null ? EMPTY_VALUE : String(Math.round(value));
  return (
    <AppText aria-label={`${label}: ${text}`} variant={variant} color={color} style={style}>
      {text}
      {unit && <AppText variant="caption" color="textMuted">{` ${unit}`}</AppText>}
    </AppText>
  );
};

export default WatchValue;
