import type { StoreDocument } from '@marchante/domain';
import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { createOpenShiftTracker } from '@/store/shifts/openShiftTracker';

import { useWorkspace } from '../appContext';

/** The active member's open shift on this phone. */
export function useOpenShift(): StoreDocument<'shifts'> | undefined {
  const tracker = useWorkspace().getSingleton(createOpenShiftTracker);
  return useSyncExternalStore(tracker.subscribe, tracker.getOpenShift);
}

const subscribeToNothing = () => () => undefined;

/** Like `useOpenShift`, but a screen in the background is not rendered again by every sale. */
export function useFocusedOpenShift(): StoreDocument<'shifts'> | undefined {
  const tracker = useWorkspace().getSingleton(createOpenShiftTracker);
  const subscribe = useIsFocused() ? tracker.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, tracker.getOpenShift);
}
