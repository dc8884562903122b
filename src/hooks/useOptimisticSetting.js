import { startTransition, useOptimistic } from 'react';
import useServices from './useServices';

/**
 * Returns `[displayedValue, selectValue]`. A selected value shows at once, and gives way to `value`
 * when the promise from `onChange` settles, so a refused or failed change is reverted.
 */
const useOptimisticSetting = (value, onChange) => {
  const { haptics } = useServices();
  const [displayedValue, setDisplayedValue] = useOptimistic(value);

  const selectValue = (selectedValue) => {
    haptics.playSelection();
    startTransition(async () => {
      setDisplayedValue(selectedValue);
      await onChange(selectedValue);
    });
  };

  return [displayedValue, selectValue];
};

export default useOptimisticSetting;
