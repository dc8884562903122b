import { BackupError } from '../domain/backup';
import { formatCount } from './format.helper';

const REFUSAL_MESSAGES = {
  foreign: 'That file is not a Featherturn backup.',
  newer: 'That backup is from a newer Featherturn. Update the app, then import it.',
  damaged: 'That backup is incomplete or damaged. Try another copy.',
  tooLarge: 'That file is too large to import.',
};

export const describeImportFailure = (error) =>
  error instanceof BackupError
    ? `${REFUSAL_MESSAGES[error.reason]} Nothing was changed.`
    : 'The import did not finish. Check that your phone has free space, then import it again.';

export const describeImportResult = ({ sessionCount, addedCount }) => {
  if (addedCount > 0) return `Backup imported: ${formatCount(addedCount, 'session')} added.`;
  if (sessionCount > 0) return 'Backup imported. All of its sessions were already here.';
  return 'Backup imported. It holds settings but no sessions.';
};

export const describeIncompleteExport = (incompleteCount) =>
  `The backup is incomplete: ${formatCount(incompleteCount, 'session')} could not be read in full.`;

export const EXPORT_FAILURE_MESSAGE =
  'The backup could not be made. Check that your phone has free space, then try again.';
