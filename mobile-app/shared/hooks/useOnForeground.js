import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` whenever the app returns from the background. */
export function useOnForeground(callback) {
  const handleAppState = useEffectEvent((appState) => {
    if (appState === 'active') callback();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      handleAppState(appState),
    );
    return () => subscription.remove();
  }, []);
}
