import useStyles from '../../hooks/useStyles';
import { createCalendarStyles } from '../../styles/calendar.styles';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

const TodayButton = ({ onPress }) => {
  const styles = useStyles(createCalendarStyles);
  return (
    <Touchable aria-label="Go to today" style={styles.todayButton} onPress={onPress}>
      <AppText variant="bodyStrong" color="accent">
        Today
      </AppText>
    </Touchable>
  );
};

export default TodayButton;
