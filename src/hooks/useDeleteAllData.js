import useProfile from './useProfile';
import useReminders from './useReminders';
import useReportedAction from './useReportedAction';
import useSessions from './useSessions';
import useToast from './useToast';

const useDeleteAllData = () => {
  const { resetReminders } = useReminders();
  const { deleteAllSessions } = useSessions();
  const { resetProfile } = useProfile();
  const { showToast } = useToast();

  return useReportedAction(async () => {
    await resetReminders();
    await deleteAllSessions();
    // Last, because it returns the app to first run, from where a failure could not be retried.
    await resetProfile();
    showToast('All data was deleted.');
  }, 'Some data could not be deleted. Please try again.');
};

export default useDeleteAllData;
