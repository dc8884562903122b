import { View } from 'react-native';
import { RECORD_LABELS } from '../../constants/labels.constants';
import { calculatePronationPercent } from '../../domain/rates';
import {
  formatInteger,
  formatMaxSpeed,
  formatPercent,
  getDurationQuantity,
  pluralizeNoun,
} from '../../helpers/format.helper';
import useStyles from '../../hooks/useStyles';
import { createReportStyles } from '../../styles/report.styles';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import HeroCard from '../common/HeroCard';
import ProgressRing from '../common/ProgressRing';
import Quantity from '../common/Quantity';
import Stat from '../common/Stat';

const ReportHero = ({ session, badges = [] }) => {
  const styles = useStyles(createReportStyles);
  const { swingCount, pronationCorrectCount, activeSeconds, calories } = session;
  const percent = calculatePronationPercent(session);
  const percentText = percent === null ? 'none' : `${percent}% of all swings`;
  const averageSpeedText = formatInteger(swingCount > 0 ? session.avgSpeedKmh : null);

  return (
    <HeroCard>
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map((kind) => (
            <View key={kind} accessible aria-label={`Record: ${RECORD_LABELS[kind]}`}>
              <Chip icon="trophy" label={RECORD_LABELS[kind]} />
            </View>
          ))}
        </View>
      )}
      <View style={styles.heroTotals}>
        <View accessible role="img" aria-label={`Pronation: ${percentText}`}>
          <ProgressRing isAnimated percent={percent} size={116} strokeWidth={11}>
            <AppText variant="title" allowFontScaling={false}>
              {formatPercent(percent)}
            </AppText>
            <AppText variant="footnote" color="textMuted" allowFontScaling={false}>
              pronation
            </AppText>
          </ProgressRing>
        </View>
        <View accessible style={styles.heroSwings}>
          <Quantity
            variant="numeralLarge"
            unitVariant="body"
            value={formatInteger(swingCount)}
            unit={pluralizeNoun(swingCount, 'swing')}
          />
          <AppText variant="caption" color="textMuted">
            {swingCount > 0
              ? `${formatInteger(pronationCorrectCount)} pronated correctly`
              : 'None were detected'}
          </AppText>
        </View>
      </View>
      <View style={styles.heroStats}>
        <View style={styles.statPair}>
          <Stat label="Duration" {...getDurationQuantity(activeSeconds)} style={styles.stat} />
          <Stat label="Average" value={averageSpeedText} unit="km/h" style={styles.stat} />
        </View>
        <View style={styles.statPair}>
          <Stat label="Fastest" value={formatMaxSpeed(session)} unit="km/h" style={styles.stat} />
          <Stat label="Calories" value={formatInteger(calories)} unit="kcal" style={styles.stat} />
        </View>
      </View>
    </HeroCard>
  );
};

export default ReportHero;
