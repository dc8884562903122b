import RemindersContext from '../context/Reminders.context';
import useRequiredContext from './useRequiredContext';

const useReminders = () => useRequiredContext(RemindersContext, 'RemindersProvider');

export default useReminders;
