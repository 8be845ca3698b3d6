import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useId } from 'react';

/** Keeps the display on while the screen is focused. `useKeepAwake` would hold it for a mounted background tab. */
export function useFocusedKeepAwake(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      // Both calls reject while the app has no visible window, and then there is nothing to keep on.
      const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    }, [tag]),
  );
}
