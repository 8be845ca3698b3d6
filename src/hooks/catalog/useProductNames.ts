import { isEditedProduct, type ProductFormContext } from '@marchante/domain';
import { useMemo } from 'react';

import { useDocuments } from '../useDocuments';

/** The names of the unarchived products and models, except the one that `context` edits. */
export function useProductNames(context?: ProductFormContext): string[] {
  const products = useDocuments('products');
  return useMemo(
    () =>
      products
        .filter((product) => !product.isArchived && !(context && isEditedProduct(product, context)))
        .map(({ name, variant }) => variant?.groupName ?? name),
    [products, context],
  );
}
