import { useEffect, useMemo, useReducer } from 'react';
import SessionsContext from '../context/Sessions.context';
import useForegroundEffect from '../hooks/useForegroundEffect';
import useServices from '../hooks/useServices';
import { INITIAL_SESSIONS_STATE, sessionsReducer } from '../reducers/sessions.reducer';
import { createSessionController } from '../workflows/sessionController';

const SessionsProvider = ({ children }) => {
  const services = useServices();
  const [state, dispatch] = useReducer(sessionsReducer, INITIAL_SESSIONS_STATE);
  const { startSync, actions } = useMemo(
    () => createSessionController(services, dispatch),
    [services],
  );

  useEffect(() => startSync(), [startSync]);

  useForegroundEffect(() => {
    if (state.status === 'error' || state.unsavedIds.length > 0) actions.reload();
  });

  const contextValue = useMemo(() => {
    const { unreadableIds, unsavedIds, ...values } = state;
    return {
      ...values,
      unreadableCount: unreadableIds.length,
      hasSaveFailed: unsavedIds.length > 0,
      ...actions,
    };
  }, [state, actions]);

  return <SessionsContext value={contextValue}>{children}</SessionsContext>;
};

export default SessionsProvider;
