import { View } from 'react-native';
import { calculateSideRatio } from '../../domain/report';
import { formatCount, formatInteger, formatPercent } from '../../helpers/format.helper';
import useStyles from '../../hooks/useStyles';
import { createReportStyles } from '../../styles/report.styles';
import AppText from '../common/AppText';
import Card from '../common/Card';

const SideTotals = ({ side, percent, count, averageKmh, style }) => (
  <View accessible style={style}>
    <AppText variant="numeral" color={percent === null ? 'textMuted' : side}>
      {formatPercent(percent)}
    </AppText>
    <AppText variant="caption">{formatCount(count, side)}</AppText>
    {averageKmh > 0 && (
      <AppText variant="caption" color="textMuted">
        {`${formatInteger(averageKmh)} km/h average`}
      </AppText>
    )}
  </View>
);

/** `averageSpeedsKmh` comes from the detail record and is absent while that is not loaded. */
const SidesCard = ({ session, averageSpeedsKmh }) => {
  const styles = useStyles(createReportStyles);
  const { swingCount, forehandCount, backhandCount } = session;
  const { forehandPercent, backhandPercent } = calculateSideRatio(session);
  const ratioText =
    swingCount > 0 ? `${forehandPercent}% forehand, ${backhandPercent}% backhand` : 'no swings';

  return (
    <Card title="Forehand and backhand">
      <View accessible role="img" aria-label={`Ratio: ${ratioText}`} style={styles.ratioBar}>
        {forehandCount > 0 && <View style={[styles.forehandSegment, { flex: forehandCount }]} />}
        {backhandCount > 0 && <View style={[styles.backhandSegment, { flex: backhandCount }]} />}
        {swingCount === 0 && <View style={styles.emptySegment} />}
      </View>
      <View style={styles.sides}>
        <SideTotals
          side="forehand"
          percent={forehandPercent}
          count={forehandCount}
          averageKmh={averageSpeedsKmh?.forehand}
        />
        <SideTotals
          side="backhand"
          percent={backhandPercent}
          count={backhandCount}
          averageKmh={averageSpeedsKmh?.backhand}
          style={styles.backhandSide}
        />
      </View>
      {swingCount > 0 && (
        <AppText variant="caption" color="textMuted">
          Speeds are estimates for your racket, not the shuttle.
        </AppText>
      )}
    </Card>
  );
};

export default SidesCard;
