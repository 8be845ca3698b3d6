import { isPublicProduct, MAX_PUBLICATION_PRODUCT_COUNT, splitIntoChunks } from '@marchante/domain';
import { useMemo } from 'react';

import { useWorkspace } from '../appContext';
import { useDocuments } from '../useDocuments';

export function usePublicationCounts() {
  const products = useDocuments('products');
  return useMemo(
    () => ({
      publishedCount: products.filter(isPublicProduct).length,
      totalCount: products.filter((product) => !product.isArchived).length,
    }),
    [products],
  );
}

/** Returns the action that shows or hides products on the storefront. It works offline. */
export function useSetPublished() {
  const workspace = useWorkspace();
  return async (productIds: string[], isPublished: boolean): Promise<void> => {
    for (const batch of splitIntoChunks(productIds, MAX_PUBLICATION_PRODUCT_COUNT)) {
      await workspace.submit('publication.update', workspace.storeId, {
        productIds: batch,
        isPublished,
      });
    }
  };
}
