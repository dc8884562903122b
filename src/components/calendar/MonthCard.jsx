import { useWindowDimensions, View } from 'react-native';
import { convertDayToDate } from '../../domain/localDay';
import { formatCount, formatDuration } from '../../helpers/format.helper';
import useStyles from '../../hooks/useStyles';
import { createCalendarStyles } from '../../styles/calendar.styles';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import MonthGrid from './MonthGrid';

/** Below this window width, seven touch targets fit only if the card spans the screen. */
const MIN_INSET_CARD_WINDOW_WIDTH = 348;

const describeTotals = ({ sessionCount, activeSeconds }) =>
  sessionCount > 0
    ? `${formatCount(sessionCount, 'session')} · ${formatDuration(activeSeconds)}`
    : 'No sessions';

const MonthCard = ({ month, hasNextMonth, onPreviousMonth, onNextMonth, ...gridProps }) => {
  const styles = useStyles(createCalendarStyles);
  const isFullWidth = useWindowDimensions().width < MIN_INSET_CARD_WINDOW_WIDTH;
  return (
    <Card style={[styles.monthCard, isFullWidth && styles.fullWidthMonthCard]}>
      <View style={styles.monthHeader}>
        <IconButton icon="chevron-left" label="Previous month" onPress={onPreviousMonth} />
        <View aria-live="polite" style={styles.monthTitles}>
          <AppText role="heading" variant="heading" style={styles.centeredText}>
            {convertDayToDate(month.firstDay).format('MMMM YYYY')}
          </AppText>
          <AppText variant="caption" color="textMuted" style={styles.centeredText}>
            {describeTotals(month)}
          </AppText>
        </View>
        <IconButton
          icon="chevron-right"
          label="Next month"
          disabled={!hasNextMonth}
          onPress={onNextMonth}
        />
      </View>
      <MonthGrid weeks={month.weeks} {...gridProps} />
    </Card>
  );
};

export default MonthCard;
