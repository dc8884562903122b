import dayjs from 'dayjs';
import { BackupError, formatBackup, MAX_BACKUP_BYTES, parseBackup } from '../domain/backup';

/** Opens the share sheet. Resolves to the number of sessions that are missing or lack detail. */
export const exportBackup = async ({ backupFiles, readAllSessions, profile, reminders, nowMs }) => {
  const { entries, unreadableCount } = await readAllSessions();
  const exportedAt = new Date(nowMs).toISOString();
  const text = formatBackup({ exportedAt, profile, reminders, sessions: entries });
  await backupFiles.shareFile(`Featherturn-backup-${dayjs(nowMs).format('YYYY-MM-DD')}.json`, text);
  return unreadableCount + entries.filter((entry) => entry.detail === null).length;
};

/**
 * Asks for a file and writes nothing unless all of it is valid. Resolves to
 * `{ sessionCount, addedCount }`, or to null if the user cancelled.
 */
export const importBackup = async ({
  backupFiles,
  restoreSessions,
  restoreProfile,
  replaceReminders,
}) => {
  const file = await backupFiles.pickFile(MAX_BACKUP_BYTES);
  if (file === null) return null;
  if (file.text === null) {
    throw new BackupError('tooLarge', `backup must be at most ${MAX_BACKUP_BYTES} bytes`);
  }

  const { sessions, profile, reminders } = parseBackup(file.text);
  const addedCount = await restoreSessions(sessions);
  if (profile) await restoreProfile(profile);
  if (reminders) await replaceReminders(reminders);
  return { sessionCount: sessions.length, addedCount };
};
