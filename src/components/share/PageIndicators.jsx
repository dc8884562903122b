import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createShareScreenStyles } from '../../styles/shareCard.styles';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

const PageIndicators = ({ names, selectedIndex, isEnabled, onSelect }) => {
  const styles = useStyles(createShareScreenStyles);
  return (
    <View role="radiogroup" aria-label="Card layout" style={styles.indicators}>
      {names.map((name, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={`${name} layout`}
            aria-checked={isSelected}
            disabled={!isEnabled}
            style={styles.indicator}
            onPress={() => onSelect(index)}
          >
            <View style={[styles.indicatorMark, isSelected && styles.selectedIndicatorMark]} />
            <AppText variant="footnoteStrong" color={isSelected ? 'text' : 'textMuted'}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

export default PageIndicators;
