import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Scheduling an identifier again replaces its notification. */
const getIdentifier = (weekday) => `reminder-${weekday}`;

/** The app counts weekdays from Monday; the library counts them from Sunday. */
const convertToLibraryWeekday = (weekday) => (weekday % 7) + 1;

// Android 13 reports the status "denied" before the first prompt, and `granted` with that status
// when the permission is held but notifications are switched off.
const convertToPermission = ({ status, granted, canAskAgain }) => {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
};

const createChannel = async () => {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Training reminders',
    importance: AndroidImportance.HIGH,
  });
};

const getPermission = async () => convertToPermission(await getPermissionsAsync());

/** Prompts only if the system still allows it. */
const requestPermission = async () => {
  const permission = await getPermission();
  if (permission !== 'undetermined') return permission;
  // Android 13 shows no prompt until the app has a channel.
  await createChannel();
  return convertToPermission(
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
};

const scheduleWeekly = async ({ weekday, hour, minute, title, body }) => {
  await createChannel();
  return scheduleNotificationAsync({
    identifier: getIdentifier(weekday),
    content: { title, body, sound: true },
    trigger: {
      type: SchedulableTriggerInputTypes.WEEKLY,
      channelId: CHANNEL_ID,
      weekday: convertToLibraryWeekday(weekday),
      hour,
      minute,
    },
  });
};

/** A permission is 'granted', 'denied' or 'undetermined'. `weekday` runs from 1 (Monday) to 7. */
export const createNotifications = () => {
  setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return {
    getPermission,
    requestPermission,
    scheduleWeekly,
    cancelWeekly: (weekday) => cancelScheduledNotificationAsync(getIdentifier(weekday)),
  };
};
