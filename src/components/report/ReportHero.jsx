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
import useLayoutWidth from '../../hooks/useLayoutWidth';
import useStyles from '../../hooks/useStyles';
import { createReportStyles } from '../../styles/report.styles';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import HeroCard from '../common/HeroCard';
import ProgressRing from '../common/ProgressRing';
import Quantity from '../common/Quantity';
import Stat from '../common/Stat';

const MIN_WIDE_LAYOUT_WIDTH = 320;
const RING_SIZES = { narrow: 104, wide: 120 };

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
  const [width, handleLayout] = useLayoutWidth();

  const { swingCount, pronationCorrectCount } = session;
  const percent = calculatePronationPercent(session);
  const percentText = percent === null ? 'none' : `${percent}% of all swings`;
  const isNarrow = width > 0 && width < MIN_WIDE_LAYOUT_WIDTH;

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
      <View style={styles.heroTotals} onLayout={handleLayout}>
        <View accessible role="img" aria-label={`Pronation: ${percentText}`}>
          <ProgressRing
            isAnimated
            percent={percent}
            size={isNarrow ? RING_SIZES.narrow : RING_SIZES.wide}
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
      <View style={isNarrow ? styles.statGrid : styles.statRow}>
        {listStats(session).map((stat) => (
          <Stat
            key={stat.label}
            unitVariant="footnote"
            style={isNarrow && styles.statGridCell}
            {...stat}
          />
        ))}
      </View>
    </HeroCard>
  );
};

export default ReportHero;
