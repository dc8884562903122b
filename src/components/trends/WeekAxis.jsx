import { View } from 'react-native';
import { convertDayToDate, DAYS_PER_WEEK } from '../../domain/localDay';
import useStyles from '../../hooks/useStyles';
import { createTrendsStyles } from '../../styles/trends.styles';
import ColumnLabel from './ColumnLabel';

/** Labels each week with its Monday, and adds the month wherever that changes. */
const WeekAxis = ({ weeks, selectedIndex }) => {
  const styles = useStyles(createTrendsStyles);
  return (
    <View style={styles.axis}>
      {weeks.map(({ startDay }, index) => {
        const date = convertDayToDate(startDay);
        const isSelected = index === selectedIndex;
        const isCurrentWeek = index === weeks.length - 1;
        const showsMonth = !isCurrentWeek && (index === 0 || date.date() <= DAYS_PER_WEEK);
        return (
          <View key={startDay} style={styles.axisColumn}>
            <ColumnLabel isSelected={isSelected}>{isCurrentWeek ? 'Now' : date.date()}</ColumnLabel>
            {showsMonth && <ColumnLabel isSelected={isSelected}>{date.format('MMM')}</ColumnLabel>}
          </View>
        );
      })}
    </View>
  );
};

export default WeekAxis;
