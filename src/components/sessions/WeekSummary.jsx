import { useMemo } from 'react';
import { View } from 'react-native';
import { getWeekdayIndex } from '../../domain/localDay';
import { calculateStreaks } from '../../domain/streaks';
import { summarizeWeek } from '../../domain/weekSummary';
import {
  formatCount,
  formatInteger,
  getDurationQuantity,
  pluralizeNoun,
} from '../../helpers/format.helper';
import useStyles from '../../hooks/useStyles';
import { createSessionsStyles } from '../../styles/sessions.styles';
import AppText from '../common/AppText';
import HeroCard from '../common/HeroCard';
import Quantity from '../common/Quantity';
import Stat from '../common/Stat';
import WeekBars from './WeekBars';

const MAX_HERO_NUMERAL = 9999;

const WeekSummary = ({ sessions, today }) => {
  const styles = useStyles(createSessionsStyles);
  const week = useMemo(() => summarizeWeek(sessions, today), [sessions, today]);
  const { currentStreak } = useMemo(() => calculateStreaks(sessions, today), [sessions, today]);

  return (
    <HeroCard style={styles.week}>
      <AppText role="heading" variant="label" color="textMuted">
        This week
      </AppText>
      <View style={styles.weekTotals}>
        <View
          accessible
          aria-label={`${formatCount(week.swingCount, 'swing')} this week`}
          style={styles.weekSwings}
        >
          <Quantity
            variant={week.swingCount > MAX_HERO_NUMERAL ? 'numeralLarge' : 'numeralHero'}
            unitVariant="body"
            value={formatInteger(week.swingCount)}
            unit={pluralizeNoun(week.swingCount, 'swing')}
          />
        </View>
        <WeekBars days={week.days} todayIndex={getWeekdayIndex(today)} />
      </View>
      <View style={styles.weekStats}>
        <Stat label="On court" {...getDurationQuantity(week.activeSeconds)} />
        <Stat label="Pronation" value={formatInteger(week.pronationPercent)} unit="%" />
        <Stat
          label="Streak"
          value={formatInteger(currentStreak)}
          unit={pluralizeNoun(currentStreak, 'day')}
        />
      </View>
    </HeroCard>
  );
};

export default WeekSummary;
