import { useEffect, useMemo, useReducer } from 'react';
import HealthSyncContext from '../context/HealthSync.context';
import useForegroundEffect from '../hooks/useForegroundEffect';
import useProfile from '../hooks/useProfile';
import useServices from '../hooks/useServices';
import useSessions from '../hooks/useSessions';
import useToast from '../hooks/useToast';
import { mergeReducer } from '../reducers/merge.reducer';
import { createHealthSyncController } from '../workflows/healthSyncController';

const INITIAL_STATE = { failedIds: new Set(), disabledReason: null };

const HealthSyncProvider = ({ children }) => {
  const { healthStore, logger } = useServices();
  const { profile, updateProfile } = useProfile();
  const { sessions, readWorkout, markHealthSynced } = useSessions();
  const { showToast } = useToast();
  const [{ failedIds, disabledReason }, updateState] = useReducer(mergeReducer, INITIAL_STATE);
  const isEnabled = profile.healthSyncEnabled;
  const storeName = healthStore.name;

  const { syncSessions, stopSync, retryWrites, setEnabled } = useMemo(() => {
    const onAccessLost = () =>
      showToast(`Health sync was turned off: ${healthStore.name} no longer accepts workouts.`);
    return createHealthSyncController(
      { healthStore, logger, readWorkout, markHealthSynced, updateProfile, onAccessLost },
      updateState,
    );
  }, [healthStore, logger, readWorkout, markHealthSynced, updateProfile, showToast]);

  // A change of `sessions` stops and resumes in one step, which a run in progress does not see.
  useEffect(() => {
    if (!isEnabled) return undefined;
    syncSessions(sessions);
    return stopSync;
  }, [isEnabled, sessions, syncSessions, stopSync]);

  useForegroundEffect(retryWrites);

  const failedCount = sessions.filter(
    (session) => !session.healthSynced && failedIds.has(session.id),
  ).length;
  const contextValue = useMemo(
    () => ({ storeName, isEnabled, disabledReason, failedCount, setEnabled, retryWrites }),
    [storeName, isEnabled, disabledReason, failedCount, setEnabled, retryWrites],
  );

  return <HealthSyncContext value={contextValue}>{children}</HealthSyncContext>;
};

export default HealthSyncProvider;
