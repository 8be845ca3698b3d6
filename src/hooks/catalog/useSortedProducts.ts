import type { StoreDocument } from '@marchante/domain';

import { createProductSorter } from '@/store/catalog/productSorter';

import { useWorkspace } from '../appContext';
import { useDocuments } from '../useDocuments';

/** Every product by name, archived ones included. All screens share one sort. */
export function useSortedProducts(): StoreDocument<'products'>[] {
  return useWorkspace().getSingleton(createProductSorter)(useDocuments('products'));
}
