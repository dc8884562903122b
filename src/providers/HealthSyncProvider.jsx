import pLimit from 'p-limit';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import HealthSyncContext from '../context/HealthSync.context';
import useForegroundEffect from '../hooks/useForegroundEffect';
import useProfile from '../hooks/useProfile';
import useServices from '../hooks/useServices';
import useSessions from '../hooks/useSessions';
import useToast from '../hooks/useToast';
import { syncHealthStore } from '../workflows/syncHealthStore';

const HealthSyncProvider = ({ children }) => {
  const { healthStore, logger } = useServices();
  const { profile, updateProfile } = useProfile();
  const { sessions, loadDetail, markHealthSynced } = useSessions();
  const { showToast } = useToast();
  const [limit] = useState(() => pLimit(1));
  // A new set lets the sessions whose write failed be attempted again.
  const [attemptedIds, setAttemptedIds] = useState(() => new Set());
  const [failedIds, setFailedIds] = useState([]);
  const [disabledReason, setDisabledReason] = useState(null);
  const isEnabled = profile.healthSyncEnabled;

  const retryWrites = useCallback(() => {
    setAttemptedIds(new Set());
    setFailedIds([]);
  }, []);

  useForegroundEffect(retryWrites);

  const applyResult = useEffectEvent(async (result, signal) => {
    if (result.failedIds.length > 0) setFailedIds((ids) => [...ids, ...result.failedIds]);
    if (result.writeStatus === 'granted' || signal.aborted) return;
    setDisabledReason(result.writeStatus === 'denied' ? 'revoked' : 'unavailable');
    showToast(`Health sync was turned off: ${healthStore.name} no longer accepts workouts.`);
    await updateProfile({ healthSyncEnabled: false });
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const dependencies = { healthStore, logger, loadDetail, markHealthSynced };
    limit(async () => {
      if (signal.aborted) return;
      const result = await syncHealthStore(dependencies, { sessions, attemptedIds, signal });
      await applyResult(result, signal);
    }).catch((error) => logger.logError('Syncing the health store failed', error));
    return () => controller.abort();
  }, [isEnabled, sessions, attemptedIds, healthStore, logger, loadDetail, markHealthSynced, limit]);

  /** When enabling, resolves to the store's answer: 'granted', 'denied' or 'unavailable'. */
  const setEnabled = useCallback(
    async (shouldEnable) => {
      const writeStatus = shouldEnable ? await healthStore.requestWrite() : null;
      const isGranted = writeStatus === 'granted';
      setDisabledReason(isGranted ? null : writeStatus);
      retryWrites();
      await updateProfile({ healthSyncEnabled: isGranted });
      return writeStatus;
    },
    [healthStore, retryWrites, updateProfile],
  );

  const failedCount = sessions.filter(
    (session) => !session.healthSynced && failedIds.includes(session.id),
  ).length;
  const storeName = healthStore.name;
  const contextValue = useMemo(
    () => ({ storeName, isEnabled, disabledReason, failedCount, setEnabled, retryWrites }),
    [storeName, isEnabled, disabledReason, failedCount, setEnabled, retryWrites],
  );

  return <HealthSyncContext value={contextValue}>{children}</HealthSyncContext>;
};

export default HealthSyncProvider;
