import { View } from 'react-native';
import { WEEKDAY_NAMES } from '../../constants/labels.constants';
import useStyles from '../../hooks/useStyles';
import { createCalendarStyles } from '../../styles/calendar.styles';
import AppText from '../common/AppText';
import DayCell from './DayCell';

const hasSessions = (cell) => cell?.sessions.length > 0;

const MonthGrid = ({ weeks, today, selectedDay, onSelectDay }) => {
  const styles = useStyles(createCalendarStyles);
  return (
    <>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_NAMES.map((name) => (
          <AppText key={name} variant="footnoteStrong" color="textMuted" style={styles.weekdayName}>
            {name[0]}
          </AppText>
        ))}
      </View>
      {weeks.map((cells, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {cells.map((cell, index) =>
            cell ? (
              <DayCell
                key={index}
                cell={cell}
                today={today}
                isSelected={cell.day === selectedDay}
                joinsPrevious={hasSessions(cell) && hasSessions(cells[index - 1])}
                joinsNext={hasSessions(cell) && hasSessions(cells[index + 1])}
                onSelect={onSelectDay}
              />
            ) : (
              <View key={index} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </>
  );
};

export default MonthGrid;
