import { formatInteger, formatPercent } from '../../helpers/format.helper';
import AppText from '../common/AppText';
import MeterList from './MeterList';

const THIRD_LABELS = ['Early', 'Middle', 'Late'];

const buildMeter = ({ count, correctCount, percent }, index) => {
  const label = THIRD_LABELS[index];
  const detail = `${formatInteger(correctCount)} of ${formatInteger(count)}`;
  return {
    label,
    detail,
    fraction: percent / 100,
    color: 'accent',
    valueText: formatPercent(percent),
    spokenText: `${label} forehands: ${detail} correct`,
  };
};

/** Replaces the chart for a session whose swings carry a verdict but no turn speed. */
const PronationThirds = ({ thirds }) => (
  <>
    <MeterList meters={thirds.map(buildMeter)} />
    <AppText variant="caption" color="textMuted">
      Your watch sent each forehand’s result, but not how fast it turned.
    </AppText>
  </>
);

export default PronationThirds;
