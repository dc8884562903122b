import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createFirstRunStyles } from '../../styles/firstRun.styles';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

const StepHeader = ({ stepIndex, stepCount, onBack }) => {
  const styles = useStyles(createFirstRunStyles);
  return (
    <View style={styles.header}>
      {stepIndex > 0 ? (
        <IconButton icon="chevron-left" label="Back" size={30} onPress={onBack} />
      ) : (
        <AppText variant="numeralSmall" color="accent" style={styles.brand}>
          Featherturn
        </AppText>
      )}
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
        style={styles.progress}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[styles.progressDot, index === stepIndex && styles.currentProgressDot]}
          />
        ))}
      </View>
    </View>
  );
};

export default StepHeader;
