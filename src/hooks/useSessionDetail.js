import { useCallback, useEffect, useState } from 'react';
import useServices from './useServices';
import useSessions from './useSessions';

/** Returns `{ status, detail, reload }`. `detail` is `{ swings, hr }`, or null until it is ready. */
const useSessionDetail = (sessionId) => {
  const { logger } = useServices();
  const { loadDetail } = useSessions();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const finishLoad = (status, detail) => {
      if (isCurrent) setResult({ sessionId, attempt, status, detail });
    };
    loadDetail(sessionId).then(
      (detail) => finishLoad('ready', detail),
      (error) => {
        logger.logError(`Loading the detail record of session ${sessionId} failed`, error);
        finishLoad('error', null);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [sessionId, attempt, loadDetail, logger]);

  const reload = useCallback(() => setAttempt((previous) => previous + 1), []);

  if (result?.sessionId !== sessionId || result?.attempt !== attempt) {
    return { status: 'loading', detail: null, reload };
  }
  return { status: result.status, detail: result.detail, reload };
};

export default useSessionDetail;
