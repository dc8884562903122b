import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import AppDialog from '../components/common/AppDialog';
import { parseTime } from '../domain/reminders';
import useStyles from '../hooks/useStyles';
import useTheme from '../hooks/useTheme';
import { createSettingsStyles } from '../styles/settings.styles';

/** Uses a fixed date, because today may skip an hour for daylight saving. */
const convertTimeToDate = (time) => {
  const { hour, minute } = parseTime(time);
  return new Date(2020, 0, 15, hour, minute);
};

const formatTime = (date) => dayjs(date).format('HH:mm');

// The library's Android component opens its dialog again whenever a callback prop changes.
const AndroidTimePicker = ({ time, onConfirm, onCancel }) => {
  const confirmDate = useEffectEvent((date) => onConfirm(formatTime(date)));
  const cancelSelection = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: convertTimeToDate(time),
      is24Hour: true,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, [time]);

  return null;
};

const IosTimePicker = ({ title, time, onConfirm, onCancel }) => {
  const styles = useStyles(createSettingsStyles);
  const { isDark } = useTheme();
  const [date, setDate] = useState(() => convertTimeToDate(time));
  return (
    <AppDialog
      isVisible
      title={title}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onCancel },
        { label: 'Set time', onPress: () => onConfirm(formatTime(date)) },
      ]}
      onDismiss={onCancel}
    >
      <DateTimePicker
        aria-label="Time"
        mode="time"
        display="spinner"
        locale="en-GB"
        themeVariant={isDark ? 'dark' : 'light'}
        value={date}
        style={styles.timeWheel}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
    </AppDialog>
  );
};

/** Open while mounted. `time` and the argument of `onConfirm` are "HH:mm". */
const TimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

export default TimePicker;
