import { View } from 'react-native';
import AppText from '../../src/components/common/AppText';
import useStyles from '../../src/hooks/useStyles';
import { createPageStyles } from './page.styles';
import ScenarioLinks from './ScenarioLinks';

const ScenarioError = ({ name, error }) => {
  const styles = useStyles(createPageStyles);
  return (
    <View style={styles.page}>
      <View style={styles.message}>
        <AppText role="heading" variant="title">{`Cannot open the scenario “${name}”`}</AppText>
        <AppText color="textMuted">{error.message}</AppText>
        <ScenarioLinks />
      </View>
    </View>
  );
};

export default ScenarioError;
