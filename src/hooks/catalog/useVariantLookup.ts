import { sortVariants, type StoreDocument } from '@marchante/domain';
import { useCallback } from 'react';

import { createVariantIndex } from '@/store/catalog/productIndex';

import { useWorkspace } from '../appContext';

/** Finds a model's unarchived variants, ordered by colour and size. */
export function useVariantLookup(): (groupId: string) => StoreDocument<'products'>[] {
  const workspace = useWorkspace();
  return useCallback(
    (groupId) => sortVariants(workspace.getSingleton(createVariantIndex)(groupId)),
    [workspace],
  );
}
