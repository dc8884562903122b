import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onForeground` each time the app returns to the foreground; not on mount. */
const useForegroundEffect = (onForeground) => {
  const handleAppStateChange = useEffectEvent((appState) => {
    if (appState === 'active') onForeground();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      handleAppStateChange(appState),
    );
    return () => subscription.remove();
  }, []);
};

export default useForegroundEffect;
