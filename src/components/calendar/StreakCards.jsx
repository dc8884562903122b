import { View } from 'react-native';
import { formatInteger, pluralizeNoun } from '../../helpers/format.helper';
import useStyles from '../../hooks/useStyles';
import { createCalendarStyles } from '../../styles/calendar.styles';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Stat from '../common/Stat';

const StreakCard = ({ label, dayCount, icon, iconColor }) => {
  const styles = useStyles(createCalendarStyles);
  return (
    <Card style={styles.streak}>
      <View style={styles.streakIcon}>
        <Icon name={icon} color={dayCount > 0 ? iconColor : 'textMuted'} />
      </View>
      <Stat label={label} value={formatInteger(dayCount)} unit={pluralizeNoun(dayCount, 'day')} />
    </Card>
  );
};

const StreakCards = ({ currentStreak, longestStreak }) => {
  const styles = useStyles(createCalendarStyles);
  return (
    <View style={styles.streaks}>
      <StreakCard label="Current streak" dayCount={currentStreak} icon="fire" iconColor="warning" />
      <StreakCard
        label="Longest streak"
        dayCount={longestStreak}
        icon="flag-checkered"
        iconColor="text"
      />
    </View>
  );
};

export default StreakCards;
