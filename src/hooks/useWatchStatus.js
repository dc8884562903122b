import { useCallback, useEffect, useRef, useState } from 'react';
import useForegroundEffect from './useForegroundEffect';
import useServices from './useServices';

/** Returns `{ pairingStatus, isReachable }`. `pairingStatus` is null until the link has answered. */
const useWatchStatus = () => {
  const { watchLink, logger } = useServices();
  const [status, setStatus] = useState({ pairingStatus: null, isReachable: false });
  const latestRequestRef = useRef(null);

  const refreshStatus = useCallback(() => {
    const request = Promise.all([watchLink.getPairingStatus(), watchLink.isReachable()]);
    latestRequestRef.current = request;
    request.then(
      ([pairingStatus, isReachable]) => {
        if (latestRequestRef.current === request) setStatus({ pairingStatus, isReachable });
      },
      (error) => logger.logError('Reading the watch status failed', error),
    );
  }, [watchLink, logger]);

  useEffect(() => {
    refreshStatus();
    return watchLink.onStatusChange(refreshStatus);
  }, [watchLink, refreshStatus]);

  // Pairing happens in another app, and Wear OS does not always report it.
  useForegroundEffect(refreshStatus);

  return status;
};

export default useWatchStatus;
