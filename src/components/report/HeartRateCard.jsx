import { View } from 'react-native';
import { formatInteger } from '../../helpers/format.helper';
import useStyles from '../../hooks/useStyles';
import { createReportStyles } from '../../styles/report.styles';
import Card from '../common/Card';
import Stat from '../common/Stat';
import CardPlaceholder from './CardPlaceholder';
import HeartRateChart from './HeartRateChart';
import ZoneBars from './ZoneBars';

/** With `report` null, the card shows only what the session's summary holds. */
const HeartRateCard = ({ session: { avgHr, maxHr }, report }) => {
  const styles = useStyles(createReportStyles);
  const hasSummary = avgHr !== null || maxHr !== null;
  const hasSamples = report?.hr.length > 0;

  return (
    <Card title="Heart rate">
      {hasSummary && (
        <View style={styles.leadingStatRow}>
          <Stat label="Average" value={formatInteger(avgHr)} unit="bpm" color="heartRate" />
          <Stat label="Maximum" value={formatInteger(maxHr)} unit="bpm" />
        </View>
      )}
      {hasSamples && (
        <>
          <HeartRateChart report={report} />
          <ZoneBars zones={report.zones} maxHeartRateBpm={report.maxHeartRateBpm} />
        </>
      )}
      {!hasSamples && (report || !hasSummary) && (
        <CardPlaceholder
          icon="heart-off-outline"
          title="No heart-rate data"
          message="Wear the watch snugly and allow it to read your heart rate."
        />
      )}
    </Card>
  );
};

export default HeartRateCard;
