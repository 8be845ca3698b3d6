import type { StoreDocument } from '@marchante/domain';
import { useCallback } from 'react';

import { createScaleCodeIndex } from '@/store/catalog/productIndex';

import { useWorkspace } from '../appContext';

/** Finds the unarchived product that has a scale label's item code. */
export function useScaleCodeLookup(): (code: number) => StoreDocument<'products'> | undefined {
  const workspace = useWorkspace();
  return useCallback((code) => workspace.getSingleton(createScaleCodeIndex)(code)[0], [workspace]);
}
