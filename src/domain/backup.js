import { z } from 'zod';
import { parseDetailRecord } from './detailRecord';
import { sessionSchema } from './payload';
import { assertSessionConsistency } from './payloadConsistency';
import { profileSchema } from './profile';
import { remindersSchema } from './reminders';
import { createValidationError, parseJson, parseValue, ValidationError } from './validation';

const BACKUP_FORMAT = 'featherturn-backup';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 200 * 1024 * 1024;

const BYTE_ORDER_MARK = '\uFEFF';
const HEADER_LENGTH = 200;

/** `reason` is 'foreign', 'newer', 'damaged' or 'tooLarge'. */
export class BackupError extends Error {
  name = 'BackupError';

  constructor(reason, message, options) {
    super(message, options);
    this.reason = reason;
  }
}

// The other profile fields belong to one phone (a permission, first run) or to the watch.
const portableProfileSchema = z.object({
  birthYear: profileSchema.shape.birthYear,
  maxHrOverride: profileSchema.shape.maxHrOverride,
  handedness: profileSchema.shape.handedness,
});

const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  profile: portableProfileSchema.nullable(),
  reminders: remindersSchema.nullable(),
  sessions: z.array(z.object({ session: sessionSchema, detail: z.string().nullable() })),
});

/**
 * `sessions` lists `{ session, detail }`, where `detail` is the stored text. `profile`, `reminders`
 * and `detail` are null where they could not be read.
 */
export const formatBackup = ({ exportedAt, profile, reminders, sessions }) =>
  JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    profile: profile && portableProfileSchema.parse(profile),
    reminders: reminders && reminders.map((reminder) => ({ ...reminder, notificationId: null })),
    sessions,
  });

const assertEntryConsistency = ({ session, detail }, index) => {
  const name = `backup.sessions[${index}]`;
  assertSessionConsistency(session, `${name}.session`);
  if (detail === null) return;
  const { flags } = parseDetailRecord(detail, `${name}.detail`).swings;
  if (flags.length !== session.swingCount) {
    throw createValidationError(`${name}.session.swingCount`, flags.length, session.swingCount);
  }
};

const parseContent = (json) => {
  const value = parseJson(json, 'backup');
  if (Number.isInteger(value?.version) && value.version > BACKUP_VERSION) {
    const message = `backup.version must be ${BACKUP_VERSION}, got ${value.version}`;
    throw new BackupError('newer', message);
  }
  const backup = parseValue(backupSchema, value, 'backup');
  backup.sessions.forEach(assertEntryConsistency);
  return backup;
};

/** Returns `{ profile, reminders, sessions }` if all of `text` is valid, or throws a `BackupError`. */
export const parseBackup = (text) => {
  // The header tells a truncated backup from another kind of file, and refuses the latter unparsed.
  if (!text.slice(0, HEADER_LENGTH).includes(`"${BACKUP_FORMAT}"`)) {
    throw new BackupError('foreign', `backup must start with the format "${BACKUP_FORMAT}"`);
  }
  try {
    return parseContent(text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text);
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new BackupError('damaged', error.message, { cause: error });
  }
};
