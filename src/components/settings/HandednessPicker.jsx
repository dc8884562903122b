import { View } from 'react-native';
import useOptimisticSetting from '../../hooks/useOptimisticSetting';
import useStyles from '../../hooks/useStyles';
import { createSettingsStyles } from '../../styles/settings.styles';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const OPTIONS = [
  { value: 'left', label: 'Left', icon: 'hand-back-left' },
  { value: 'right', label: 'Right', icon: 'hand-back-right' },
];

const HandednessPicker = ({ handedness, onChange }) => {
  const styles = useStyles(createSettingsStyles);
  const [selectedValue, selectValue] = useOptimisticSetting(handedness, onChange);
  return (
    <View role="radiogroup" aria-label="Racket hand" style={styles.segments}>
      {OPTIONS.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={`${label}-handed`}
            aria-checked={isSelected}
            style={[styles.segment, isSelected && styles.selectedSegment]}
            onPress={() => selectValue(value)}
          >
            <Icon name={icon} size={20} color={color} />
            <AppText variant="bodyStrong" color={color} style={styles.segmentLabel}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

export default HandednessPicker;
