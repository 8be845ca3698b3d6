import { MINUTE_MS } from '@marchante/domain';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useWorkspace } from './appContext';

/** Minutes since the epoch. It renders a focused screen again as they pass, also after the app was suspended. */
export function useCurrentMinute(): number {
  const { clock } = useWorkspace();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) => {
      if (!isFocused) return () => undefined;
      const interval = setInterval(onChange, MINUTE_MS);
      const subscription = AppState.addEventListener('change', onChange);
      return () => {
        clearInterval(interval);
        subscription.remove();
      };
    },
    [isFocused],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(clock.getTimeMs() / MINUTE_MS));
}
