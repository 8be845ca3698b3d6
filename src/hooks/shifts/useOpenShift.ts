import type { StoreDocument } from '@marchante/domain';
import { useSyncExternalStore } from 'react';

import { createOpenShiftTracker } from '@/store/shifts/openShiftTracker';

import { useWorkspace } from '../appContext';

/** The active member's open shift on this phone. */
export function useOpenShift(): StoreDocument<'shifts'> | undefined {
  const tracker = useWorkspace().getSingleton(createOpenShiftTracker);
  return useSyncExternalStore(tracker.subscribe, tracker.getOpenShift);
}
