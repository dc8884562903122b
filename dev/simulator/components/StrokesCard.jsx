import { View } from 'react-native';
import Card from '../../../src/components/common/Card';
import useStyles from '../../../src/hooks/useStyles';
import { RALLY_STROKES } from '../engine/clips';
import { createSimulatorStyles } from '../styles/simulator.styles';
import ControlChip from './ControlChip';
import SpeedControl from './SpeedControl';
import StatusLine from './StatusLine';
import StrokeButton from './StrokeButton';

/** The row wraps between the pairs on a narrow screen. */
const STROKE_PAIRS = [
  ['pronatedForehand', 'almostForehand'],
  ['flatPush', 'backhand'],
];

const StrokesCard = ({ simulator }) => {
  const styles = useStyles(createSimulatorStyles);
  return (
    <Card title="Swing the racket" style={styles.card}>
      <View style={styles.buttonRow}>
        {STROKE_PAIRS.map((strokes) => (
          <View key={strokes[0]} style={styles.strokePair}>
            {strokes.map((stroke) => (
              <StrokeButton
                key={stroke}
                stroke={stroke}
                onPress={() => simulator.playStrokes([stroke])}
              />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.buttonRow}>
        <ControlChip
          label="Rally"
          icon="badminton"
          style={styles.clipChip}
          onPress={() => simulator.playStrokes(RALLY_STROKES)}
        />
        <ControlChip
          label="Load CSV"
          icon="file-upload-outline"
          style={styles.clipChip}
          onPress={simulator.loadRecording}
        />
        <SpeedControl simulator={simulator} />
      </View>
      <StatusLine simulator={simulator} />
    </Card>
  );
};

export default StrokesCard;
