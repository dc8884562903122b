import { useRef, useState } from 'react';
import {
  describeImportFailure,
  describeImportResult,
  describeIncompleteExport,
  EXPORT_FAILURE_MESSAGE,
} from '../helpers/backupMessages.helper';
import { exportBackup, importBackup } from '../workflows/backup';
import useProfile from './useProfile';
import useReminders from './useReminders';
import useServices from './useServices';
import useSessions from './useSessions';
import useToast from './useToast';

// A toast with an action stays longer, which these messages need.
const ACKNOWLEDGE_ACTION = { label: 'OK' };

/** Returns `{ isBusy, exportBackup, importBackup }`. Both functions report to the user themselves. */
const useBackup = () => {
  const { backupFiles, logger } = useServices();
  const { readAllSessions, restoreSessions } = useSessions();
  const { status: profileStatus, profile, restoreProfile } = useProfile();
  const { status: remindersStatus, reminders, replaceReminders } = useReminders();
  const { showToast } = useToast();
  const [isBusy, setIsBusy] = useState(false);
  // A second press can arrive before `isBusy` has disabled the control.
  const isRunningRef = useRef(false);

  const runExclusively = async (task) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    await task();
    isRunningRef.current = false;
    setIsBusy(false);
  };

  const runExport = async () => {
    try {
      const incompleteCount = await exportBackup({
        backupFiles,
        readAllSessions,
        // The defaults shown after a failed read must not replace real settings on import.
        profile: profileStatus === 'ready' ? profile : null,
        reminders: remindersStatus === 'ready' ? reminders : null,
        nowMs: Date.now(),
      });
      if (incompleteCount > 0) {
        showToast(describeIncompleteExport(incompleteCount), ACKNOWLEDGE_ACTION);
      }
    } catch (error) {
      logger.logError('Exporting the backup failed', error);
      showToast(EXPORT_FAILURE_MESSAGE, ACKNOWLEDGE_ACTION);
    }
  };

  const runImport = async () => {
    try {
      const options = { backupFiles, restoreSessions, restoreProfile, replaceReminders };
      const result = await importBackup(options);
      if (result) showToast(describeImportResult(result));
    } catch (error) {
      logger.logError('Importing the backup failed', error);
      showToast(describeImportFailure(error), ACKNOWLEDGE_ACTION);
    }
  };

  return {
    isBusy,
    exportBackup: () => runExclusively(runExport),
    importBackup: () => runExclusively(runImport),
  };
};

export default useBackup;
