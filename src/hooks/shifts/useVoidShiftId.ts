import { getVoidShiftId, type VoidTarget } from '@marchante/domain';

import { useOpenShift } from './useOpenShift';
import { useWorkspace } from '../appContext';

/** Returns a lookup of the shift that pays a void. It gives null when neither candidate shift is open. */
export function useVoidShiftId(target: VoidTarget): () => string | null {
  const { documents } = useWorkspace();
  const openShiftId = useOpenShift()?.id ?? null;
  return () => getVoidShiftId(target, openShiftId, documents);
}
