import { listRestoredProducts, type StoreDocument } from '@marchante/domain';
import { useState } from 'react';

import { readVariants } from '@/store/catalog/readVariants';

import { useProductActions } from './useProductActions';
import { useWorkspace } from '../appContext';

/** Restores an archived product, with the rest of its model when all of that is archived. */
export function useProductRestore(product: StoreDocument<'products'>) {
  const workspace = useWorkspace();
  const { restoreProducts } = useProductActions();
  const [products] = useState(() =>
    listRestoredProducts(product, readVariants(workspace, product)),
  );
  return {
    name: products.length > 1 && product.variant ? product.variant.groupName : product.name,
    productCount: products.length,
    restoreProduct: () => restoreProducts(products),
  };
}
