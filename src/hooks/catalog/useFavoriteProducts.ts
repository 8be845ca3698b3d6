import { sortByName, type StoreDocument } from '@marchante/domain';
import { useMemo } from 'react';

import { useDocuments } from '../useDocuments';

/** The unarchived favourites, by name. Every variant of a favourite model is included. */
export function useFavoriteProducts(): StoreDocument<'products'>[] {
  const products = useDocuments('products');
  return useMemo(
    () => sortByName(products.filter((product) => product.isFavorite && !product.isArchived)),
    [products],
  );
}
