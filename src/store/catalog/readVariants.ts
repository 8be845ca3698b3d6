import { sortVariants, type StoreDocument } from '@marchante/domain';

import type { Workspace } from '../Workspace';

type Product = StoreDocument<'products'>;

/** Every variant of the model of `product`, archived ones included. It reads the whole catalog. */
export function readVariants(workspace: Workspace, product: Product | undefined): Product[] {
  const groupId = product?.variant?.groupId;
  if (!groupId) return [];
  const products = workspace.documents.getDocuments('products');
  return sortVariants(products.filter(({ variant }) => variant?.groupId === groupId));
}
