import { ScrollView, View } from 'react-native';
import AppText from '../../src/components/common/AppText';
import useStyles from '../../src/hooks/useStyles';
import SimulatorPanel from '../simulator/SimulatorPanel';
import { createPageStyles } from './page.styles';
import ScenarioLinks from './ScenarioLinks';

/** The simulator beside the phone, on a wide window. */
const SimulatorPane = ({ simulator, scenarioName, hasTwoColumns }) => {
  const styles = useStyles(createPageStyles);
  return (
    <ScrollView style={styles.fill} contentContainerStyle={styles.simulatorPane}>
      <View style={[styles.simulatorContent, hasTwoColumns && styles.columnsContent]}>
        <View style={styles.header}>
          <AppText role="heading" variant="subtitle">
            Featherturn
          </AppText>
          <AppText variant="caption" color="textMuted" style={styles.tagline}>
            Watch simulator. Each stroke is 100 Hz wrist motion, judged by the watch’s own code.
          </AppText>
        </View>
        <SimulatorPanel simulator={simulator} hasTwoColumns={hasTwoColumns} />
        <ScenarioLinks currentName={scenarioName} />
      </View>
    </ScrollView>
  );
};

export default SimulatorPane;
