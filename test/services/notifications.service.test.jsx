import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from '../../src/services/notifications.service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  cancelScheduledNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const REQUEST = { weekday: 2, hour: 18, minute: 0, title: 'Title', body: 'Body' };
const EXPECTED_CHANNEL_CALLS =
  Platform.OS === 'android' ? [['reminders', { name: 'Training reminders', importance: 6 }]] : [];

beforeEach(() => jest.clearAllMocks());

describe('createNotifications', () => {
  it('shows a reminder that fires while the app is open', async () => {
    createNotifications();

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
    expect(await handleNotification()).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });
});

describe('getPermission', () => {
  it.each([
    ['granted', 'a granted permission', GRANTED],
    ['denied', 'a refused permission', DENIED],
    ['undetermined', 'iOS before the prompt', UNDETERMINED],
    ['undetermined', 'Android 13 before the prompt', { ...DENIED, canAskAgain: true }],
    ['denied', 'Android 13 with notifications switched off', { ...GRANTED, status: 'denied' }],
  ])('is %s for %s', async (expectedPermission, _description, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createNotifications().getPermission()).toBe(expectedPermission);
  });
});

describe('requestPermission', () => {
  it('asks for alerts and sound, with a channel on Android', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(UNDETERMINED);
    Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);

    expect(await createNotifications().requestPermission()).toBe('granted');

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(EXPECTED_CHANNEL_CALLS);
    expect(Notifications.requestPermissionsAsync.mock.calls).toEqual([
      [{ ios: { allowAlert: true, allowSound: true } }],
    ]);
  });

  it.each([GRANTED, DENIED])('does not prompt when the status is $status', async (response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createNotifications().requestPermission()).toBe(response.status);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('scheduleWeekly', () => {
  it('schedules Tuesday as weekday 3 under a fixed identifier', async () => {
    Notifications.scheduleNotificationAsync.mockImplementation(
      async ({ identifier }) => identifier,
    );

    expect(await createNotifications().scheduleWeekly(REQUEST)).toBe('reminder-2');

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(EXPECTED_CHANNEL_CALLS);
    expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
      [
        {
          identifier: 'reminder-2',
          content: { title: 'Title', body: 'Body', sound: true },
          trigger: { type: 'weekly', channelId: 'reminders', weekday: 3, hour: 18, minute: 0 },
        },
      ],
    ]);
  });

  it.each([
    ['Saturday', 7, 6],
    ['Sunday', 1, 7],
  ])('schedules %s as weekday %i', async (_name, expectedWeekday, weekday) => {
    await createNotifications().scheduleWeekly({ ...REQUEST, weekday });

    const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.calls[0];
    expect(trigger.weekday).toBe(expectedWeekday);
  });
});

describe('cancelWeekly', () => {
  it('cancels the identifier of that weekday', async () => {
    await createNotifications().cancelWeekly(2);

    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['reminder-2']]);
  });
});
