import { DEFAULT_REMINDERS, normalizeReminders, remindersSchema } from '../domain/reminders';
import { parseJson, parseValue } from '../domain/validation';
import { REMINDERS_KEY } from './storageKeys';

/** Rejects if the stored reminders cannot be read or are invalid. */
export const loadReminders = async (keyValueStore) => {
  const text = await keyValueStore.getItem(REMINDERS_KEY);
  if (text === null) return DEFAULT_REMINDERS;
  return normalizeReminders(parseValue(remindersSchema, parseJson(text, 'reminders'), 'reminders'));
};

export const saveReminders = (keyValueStore, reminders) =>
  keyValueStore.setItem(
    REMINDERS_KEY,
    JSON.stringify(parseValue(remindersSchema, reminders, 'reminders')),
  );

export const deleteReminders = (keyValueStore) => keyValueStore.removeItem(REMINDERS_KEY);
