import { useState } from 'react';
import useReportedAction from './useReportedAction';

/** Returns the `action` and `skipAction` of a first-run step. Either answer leads to `onNext`. */
const usePermissionStep = ({ isGranted, requestPermission, onNext }) => {
  const [isBusy, setIsBusy] = useState(false);
  const runRequest = useReportedAction(requestPermission);

  const handleAllow = async () => {
    setIsBusy(true);
    if (await runRequest()) await onNext();
    setIsBusy(false);
  };

  if (isGranted && !isBusy) return { action: { label: 'Continue', onPress: onNext } };
  return {
    action: { label: 'Allow', isBusy, onPress: handleAllow },
    skipAction: { label: 'Not now', disabled: isBusy, onPress: onNext },
  };
};

export default usePermissionStep;
