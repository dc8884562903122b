import {
  DEFAULT_REMINDERS,
  editReminder,
  hasEnabledReminder,
  normalizeReminders,
} from '../domain/reminders';
import { deleteReminders, loadReminders, saveReminders } from '../storage/remindersStorage';
import { rescheduleReminders } from './rescheduleReminders';
import { serializeOperations } from './serializeOperations';

const haveSameNotificationIds = (first, second) =>
  first.every((reminder, index) => reminder.notificationId === second[index].notificationId);

/**
 * Returns the operations on reminders. They run one at a time, so rapid edits cannot interleave,
 * and pass the changed fields of the state to `updateState`.
 */
export const createReminderActions = ({ keyValueStore, notifications, logger }, updateState) => {
  const readPermission = async () => {
    const permission = await notifications.getPermission();
    updateState({ permission });
    return permission;
  };

  const synchronizeNotifications = async (storedReminders) => {
    const permission = await readPermission();
    const reminders = await rescheduleReminders(notifications, storedReminders, permission);
    if (haveSameNotificationIds(reminders, storedReminders)) return;
    await saveReminders(keyValueStore, reminders);
    updateState({ reminders });
  };

  /** Also makes the notifications match the stored reminders and the current permission. */
  const reload = async () => {
    try {
      const reminders = await loadReminders(keyValueStore);
      updateState({ status: 'ready', reminders });
      await synchronizeNotifications(reminders).catch((error) =>
        logger.logError('Rescheduling the reminders failed', error),
      );
    } catch (error) {
      logger.logError('Loading the reminders failed', error);
      updateState({ status: 'error' });
    }
  };

  const requestPermission = async () => {
    const permission = await notifications.requestPermission();
    await reload();
    return permission;
  };

  const commitReminders = async (editedReminders) => {
    try {
      const permission = await readPermission();
      const reminders = await rescheduleReminders(notifications, editedReminders, permission);
      await saveReminders(keyValueStore, reminders);
      updateState({ status: 'ready', reminders });
    } catch (error) {
      // The notifications may be ahead of the stored reminders.
      await reload();
      throw error;
    }
  };

  /** Resolves to false, with nothing enabled, if the user refuses notifications. */
  const updateReminder = async (weekday, changes) => {
    if (changes.enabled && (await notifications.requestPermission()) !== 'granted') {
      await readPermission();
      return false;
    }
    await commitReminders(editReminder(await loadReminders(keyValueStore), weekday, changes));
    return true;
  };

  const replaceReminders = async (reminders) => {
    if (hasEnabledReminder(reminders)) await notifications.requestPermission();
    await commitReminders(normalizeReminders(reminders));
  };

  const resetReminders = async () => {
    await deleteReminders(keyValueStore);
    updateState({ status: 'ready', reminders: DEFAULT_REMINDERS });
    await synchronizeNotifications(DEFAULT_REMINDERS);
  };

  return serializeOperations({
    reload,
    requestPermission,
    updateReminder,
    replaceReminders,
    resetReminders,
  });
};
