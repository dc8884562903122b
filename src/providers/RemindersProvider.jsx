import { useEffect, useMemo, useReducer } from 'react';
import RemindersContext from '../context/Reminders.context';
import { DEFAULT_REMINDERS } from '../domain/reminders';
import useForegroundEffect from '../hooks/useForegroundEffect';
import useServices from '../hooks/useServices';
import { mergeReducer } from '../reducers/merge.reducer';
import { createReminderActions } from '../workflows/reminderActions';

const INITIAL_STATE = { status: 'loading', reminders: DEFAULT_REMINDERS, permission: null };

const RemindersProvider = ({ children }) => {
  const services = useServices();
  const [state, updateState] = useReducer(mergeReducer, INITIAL_STATE);
  const actions = useMemo(() => createReminderActions(services, updateState), [services]);
  const contextValue = useMemo(() => ({ ...state, ...actions }), [state, actions]);

  useEffect(() => {
    actions.reload();
  }, [actions]);

  // The permission or the time zone may have changed while the app was in the background.
  useForegroundEffect(actions.reload);

  return <RemindersContext value={contextValue}>{children}</RemindersContext>;
};

export default RemindersProvider;
