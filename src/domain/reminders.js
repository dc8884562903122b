import { z } from 'zod';
import { DAYS_PER_WEEK } from './localDay';

const DEFAULT_TIME = '18:00';

const reminderSchema = z.object({
  weekday: z.int().min(1).max(DAYS_PER_WEEK),
  time: z.iso.time({ precision: -1 }),
  enabled: z.boolean(),
  notificationId: z.string().nullable(),
});

const hasUniqueWeekdays = (reminders) =>
  new Set(reminders.map((reminder) => reminder.weekday)).size === reminders.length;

export const remindersSchema = z
  .array(reminderSchema)
  .refine(hasUniqueWeekdays, 'each weekday must appear at most once');

/** Returns one reminder per weekday, from 1 (Monday) to 7. A missing one is disabled. */
export const normalizeReminders = (reminders) =>
  Array.from({ length: DAYS_PER_WEEK }, (_, index) => ({
    weekday: index + 1,
    time: DEFAULT_TIME,
    enabled: false,
    notificationId: null,
    ...reminders.find((reminder) => reminder.weekday === index + 1),
  }));

export const DEFAULT_REMINDERS = normalizeReminders([]);

export const hasEnabledReminder = (reminders) => reminders.some((reminder) => reminder.enabled);

export const editReminder = (reminders, weekday, changes) =>
  reminders.map((reminder) =>
    reminder.weekday === weekday ? { ...reminder, ...changes } : reminder,
  );

/** Converts "18:05" to `{ hour: 18, minute: 5 }`. */
export const parseTime = (time) => {
  const [hour, minute] = time.split(':').map(Number);
  return { hour, minute };
};
