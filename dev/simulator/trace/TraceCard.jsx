import { View } from 'react-native';
import AppText from '../../../src/components/common/AppText';
import Card from '../../../src/components/common/Card';
import useStyles from '../../../src/hooks/useStyles';
import {
  GYRO_THRESHOLD_RAD_S,
  PRONATION_THRESHOLD_RAD_S,
} from '../../../watch/core/detection/detection.constants';
import { createTraceStyles } from '../styles/trace.styles';
import useSimulatorState from '../useSimulatorState';
import { explainSwing } from './explainSwing';
import LiveStrip from './LiveStrip';
import SwingPlot from './SwingPlot';

const SIDE_LABELS = { forehand: 'Forehand', backhand: 'Backhand' };

const INTRODUCTION =
  `A swing is an acceleration peak with the wrist moving at over ${GYRO_THRESHOLD_RAD_S} rad/s. ` +
  `The watch taps if the forearm passes ${PRONATION_THRESHOLD_RAD_S} rad/s in the shaded window.`;

const TraceCard = ({ simulator }) => {
  const styles = useStyles(createTraceStyles);
  const swing = useSimulatorState(simulator, (state) => state.trace.lastSwing);

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.header}>
          <AppText role="heading" variant="heading">
            Why this verdict
          </AppText>
          {swing && (
            <AppText variant="captionStrong" color={swing.side}>
              {`${SIDE_LABELS[swing.side]} · ${Math.round(swing.speedKmh)} km/h`}
            </AppText>
          )}
        </View>
        <AppText variant="caption" color={swing ? 'text' : 'textMuted'} style={styles.explanation}>
          {swing ? explainSwing(swing) : INTRODUCTION}
        </AppText>
      </View>
      <SwingPlot swing={swing} />
      <LiveStrip simulator={simulator} />
    </Card>
  );
};

export default TraceCard;
