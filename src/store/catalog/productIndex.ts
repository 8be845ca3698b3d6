import type { StoreDocument } from '@marchante/domain';

import type { Workspace } from '../Workspace';

type Product = StoreDocument<'products'>;

/**
 * Returns a constant-time lookup of the unarchived products that have a key. It follows the catalog's changes.
 * The oldest product is first, so that all phones agree on a code that two of them created offline.
 */
export function createProductIndex<Key>(
  workspace: Workspace,
  getKeys: (product: Product) => readonly Key[],
): (key: Key) => Product[] {
  const { documents } = workspace;
  // Entries are only added. A lookup checks each candidate against the current product.
  const productIdsByKey = new Map<Key, string[]>();

  function addProduct(product: Product | undefined): void {
    if (!product) return;
    for (const key of getKeys(product)) {
      const productIds = productIdsByKey.get(key);
      if (!productIds) productIdsByKey.set(key, [product.id]);
      else if (!productIds.includes(product.id)) productIds.push(product.id);
    }
  }

  function addProducts(productIds: readonly string[] | undefined): void {
    if (productIds) for (const id of productIds) addProduct(documents.getDocument('products', id));
    else documents.getDocuments('products').forEach(addProduct);
  }

  addProducts(undefined);
  workspace.addCleanup(documents.subscribe('products', addProducts));

  return (key) =>
    (productIdsByKey.get(key) ?? [])
      .flatMap((id) => {
        const product = documents.getDocument('products', id);
        return product && !product.isArchived && getKeys(product).includes(key) ? [product] : [];
      })
      .sort((first, second) => first.createdAtMs - second.createdAtMs);
}

export const createScaleCodeIndex = (workspace: Workspace) =>
  createProductIndex(workspace, ({ scaleCode }) => (scaleCode === null ? [] : [scaleCode]));

export const createVariantIndex = (workspace: Workspace) =>
  createProductIndex(workspace, ({ variant }) => (variant ? [variant.groupId] : []));
