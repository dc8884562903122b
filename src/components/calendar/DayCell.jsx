import { View } from 'react-native';
import { convertDayToDate } from '../../domain/localDay';
import { formatCount } from '../../helpers/format.helper';
import useStyles from '../../hooks/useStyles';
import { createCalendarStyles } from '../../styles/calendar.styles';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

const MAX_DOT_COUNT = 3;
/** Seven columns share the width, so a date scales only as far as its tile allows. */
const MAX_DATE_FONT_SCALE = 1.3;

/** `joinsPrevious` and `joinsNext` draw the band that links consecutive training days. */
const DayCell = ({ cell, today, isSelected, joinsPrevious, joinsNext, onSelect }) => {
  const styles = useStyles(createCalendarStyles);

  const { day, dayOfMonth, sessions } = cell;
  const hasSessions = sessions.length > 0;
  const labelParts = [
    day === today && 'Today',
    convertDayToDate(day).format('dddd D MMMM'),
    hasSessions ? formatCount(sessions.length, 'session') : 'no sessions',
  ];
  const unselectedColor = day > today && !hasSessions ? 'textMuted' : 'text';

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      style={styles.cell}
      onPress={() => onSelect(day)}
    >
      {joinsPrevious && <View style={[styles.streakBand, styles.leadingBand]} />}
      {joinsNext && <View style={[styles.streakBand, styles.trailingBand]} />}
      <View
        style={[
          styles.tile,
          hasSessions && styles.trainingTile,
          day === today && styles.todayTile,
          isSelected && styles.selectedTile,
        ]}
      >
        <AppText
          variant={hasSessions || isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onButton' : unselectedColor}
          maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}
        >
          {dayOfMonth}
        </AppText>
        <View style={styles.dots}>
          {sessions.slice(0, MAX_DOT_COUNT).map(({ id }) => (
            <View
              key={id}
              testID="session-dot"
              style={[styles.dot, isSelected && styles.selectedDot]}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
};

export default DayCell;
