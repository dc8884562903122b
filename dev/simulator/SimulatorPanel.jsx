import { View } from 'react-native';
import useStyles from '../../src/hooks/useStyles';
import ConditionsCard from './components/ConditionsCard';
import StrokesCard from './components/StrokesCard';
import WatchStage from './components/WatchStage';
import { createSimulatorStyles } from './styles/simulator.styles';
import TraceCard from './trace/TraceCard';

const SimulatorPanel = ({ simulator, hasTwoColumns = false }) => {
  const styles = useStyles(createSimulatorStyles);
  const stage = <WatchStage simulator={simulator} />;
  const strokes = <StrokesCard simulator={simulator} />;
  const trace = <TraceCard simulator={simulator} />;
  const conditions = <ConditionsCard simulator={simulator} />;

  if (!hasTwoColumns) {
    return (
      <View role="region" aria-label="Simulator" style={styles.stack}>
        {stage}
        {strokes}
        {trace}
        {conditions}
      </View>
    );
  }

  return (
    <View role="region" aria-label="Simulator" style={styles.columns}>
      <View style={styles.watchColumn}>
        {stage}
        {conditions}
      </View>
      <View style={styles.strokeColumn}>
        {strokes}
        {trace}
      </View>
    </View>
  );
};

export default SimulatorPanel;
