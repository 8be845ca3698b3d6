import { getCategories } from '@marchante/domain';
import { useMemo } from 'react';

import { useDocuments } from '../useDocuments';

export function useCategories(): string[] {
  const products = useDocuments('products');
  return useMemo(() => getCategories(products), [products]);
}
