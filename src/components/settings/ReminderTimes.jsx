import { useState } from 'react';
import { View } from 'react-native';
import { WEEKDAY_NAMES } from '../../constants/labels.constants';
import useServices from '../../hooks/useServices';
import useStyles from '../../hooks/useStyles';
import { createSettingsStyles } from '../../styles/settings.styles';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const getWeekdayName = (reminder) => WEEKDAY_NAMES[reminder.weekday - 1];

/** One row per reminder, which opens the time picker. */
const ReminderTimes = ({ reminders, disabled, onChange }) => {
  const styles = useStyles(createSettingsStyles);
  const { TimePicker } = useServices();
  const [editedReminder, setEditedReminder] = useState(null);

  const handleConfirm = (time) => {
    setEditedReminder(null);
    onChange(editedReminder.weekday, { time });
  };

  return (
    <View style={styles.reminderList}>
      {reminders.map((reminder) => (
        <Touchable
          key={reminder.weekday}
          aria-label={`${getWeekdayName(reminder)} at ${reminder.time}`}
          accessibilityHint="Changes the time"
          disabled={disabled}
          style={styles.reminderRow}
          onPress={() => setEditedReminder(reminder)}
        >
          <View style={styles.reminderText}>
            <AppText>{getWeekdayName(reminder)}</AppText>
            <AppText variant="numeralSmall">{reminder.time}</AppText>
          </View>
          <Icon name="chevron-right" size={20} color="textMuted" />
        </Touchable>
      ))}
      {editedReminder && (
        <TimePicker
          title={`${getWeekdayName(editedReminder)} reminder`}
          time={editedReminder.time}
          onConfirm={handleConfirm}
          onCancel={() => setEditedReminder(null)}
        />
      )}
    </View>
  );
};

export default ReminderTimes;
