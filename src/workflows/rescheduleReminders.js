import { parseTime } from '../domain/reminders';

const NOTIFICATION_CONTENT = {
  title: 'Time to train',
  body: 'Put your watch on your racket arm and tap Start.',
};

/**
 * Leaves exactly one weekly notification per enabled reminder, or none without `permission`.
 * Returns the reminders with their `notificationId`.
 */
export const rescheduleReminders = async (notifications, reminders, permission) => {
  const scheduledReminders = [];
  for (const reminder of reminders) {
    const { weekday, time, enabled } = reminder;
    let notificationId = null;
    if (enabled && permission === 'granted') {
      const request = { weekday, ...parseTime(time), ...NOTIFICATION_CONTENT };
      notificationId = await notifications.scheduleWeekly(request);
    } else {
      await notifications.cancelWeekly(weekday);
    }
    scheduledReminders.push({ ...reminder, notificationId });
  }
  return scheduledReminders;
};
