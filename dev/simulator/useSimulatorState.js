import { useSyncExternalStore } from 'react';

/** Re-renders only when `selectValue(state)` changes, so a trace frame reaches only the trace. */
const useSimulatorState = (simulator, selectValue) =>
  useSyncExternalStore(simulator.subscribe, () => selectValue(simulator.getState()));

export default useSimulatorState;
