import { useWindowDimensions, View } from 'react-native';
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
import { isCompactLayout } from '../../theme/breakpoints';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import HeroCard from '../common/HeroCard';
import ProgressRing from '../common/ProgressRing';
import Quantity from '../common/Quantity';
import Stat from '../common/Stat';

const RING_SIZES = { compact: 104, regular: 120 };

const listStats = (session) => [
  { label: 'Duration', ...getDurationQuantity(session.activeSeconds) },
  {
    label: 'Average',
    value: formatInteger(session.swingCount > 0 ? session.avgSpeedKmh : null),
    unit: 'km/h',
  },
  { label: 'Fastest', value: formatMaxSpeed(session), unit: 'km/h' },
  { label: 'Calories', value: formatInteger(session.calories), unit: 'kcal' },
];

const ReportHero = ({ session, badges = [] }) => {
  const styles = useStyles(createReportStyles);
  const isCompact = isCompactLayout(useWindowDimensions());

  const { swingCount, pronationCorrectCount } = session;
  const percent = calculatePronationPercent(session);
  const percentText = percent === null ? 'none' : `${percent}% of all swings`;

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
          <ProgressRing
            isAnimated
            percent={percent}
            size={isCompact ? RING_SIZES.compact : RING_SIZES.regular}
            strokeWidth={10}
          >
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
      <View style={isCompact ? styles.statGrid : styles.statRow}>
        {listStats(session).map((stat) => (
          <Stat
            key={stat.label}
            unitVariant="footnote"
            style={isCompact && styles.statGridCell}
            {...stat}
          />
        ))}
      </View>
    </HeroCard>
  );
};

export default ReportHero;
