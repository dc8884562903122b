import { View } from 'react-native';
import { formatInteger, formatPercent } from '../../helpers/format.helper';
import { formatTurnSpeed } from '../../helpers/report.helper';
import useStyles from '../../hooks/useStyles';
import { createReportStyles } from '../../styles/report.styles';
import Card from '../common/Card';
import Stat from '../common/Stat';
import CardPlaceholder from './CardPlaceholder';
import CoachingTip from './CoachingTip';
import PronationChart from './PronationChart';
import PronationHelp from './PronationHelp';
import PronationThirds from './PronationThirds';

const PronationCard = ({ report: { pronation, pauses, durationS } }) => {
  const styles = useStyles(createReportStyles);
  const { forehandCount, forehandPercent, bestRun, thirds, turnSpeeds } = pronation;

  if (forehandCount === 0) {
    return (
      <Card title="Pronation" accessory={<PronationHelp />}>
        <CardPlaceholder
          icon="badminton"
          title="No forehands detected"
          message="If you hit some, wear the watch on your racket arm and check your hand in Settings."
        />
      </Card>
    );
  }

  return (
    <Card title="Pronation" accessory={<PronationHelp />}>
      <View style={turnSpeeds ? styles.statRow : styles.leadingStatRow}>
        <Stat label="Of forehands" value={formatPercent(forehandPercent)} color="accent" />
        {turnSpeeds && (
          <Stat
            label="Avg. turn"
            value={formatTurnSpeed(turnSpeeds.averageRadS)}
            unit="rad/s"
            unitVariant="footnote"
          />
        )}
        <Stat
          label="Best run"
          value={formatInteger(bestRun?.count ?? null)}
          unit="in a row"
          unitVariant="footnote"
        />
      </View>
      {turnSpeeds ? (
        <PronationChart pronation={pronation} pauses={pauses} durationS={durationS} />
      ) : (
        <PronationThirds thirds={thirds} />
      )}
      <CoachingTip pronation={pronation} />
    </Card>
  );
};

export default PronationCard;
