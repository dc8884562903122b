import useServices from './useServices';
import useToast from './useToast';

const DEFAULT_FAILURE_MESSAGE = 'That change could not be saved. Please try again.';

/**
 * Returns `action` wrapped so that it resolves to whether it succeeded. A failure is logged and
 * shown as a toast.
 */
const useReportedAction = (action, failureMessage = DEFAULT_FAILURE_MESSAGE) => {
  const { logger } = useServices();
  const { showToast } = useToast();
  return async (...args) => {
    try {
      await action(...args);
      return true;
    } catch (error) {
      logger.logError(`An action failed and showed "${failureMessage}"`, error);
      showToast(failureMessage);
      return false;
    }
  };
};

export default useReportedAction;
