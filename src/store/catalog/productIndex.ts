import { sortVariants, type StoreDocument } from '@marchante/domain';

import { createDerivedIndex } from '../derivedIndex';
import type { Workspace } from '../Workspace';

type Product = StoreDocument<'products'>;

/**
 * Returns a constant-time lookup of the unarchived products that have a key. It follows the catalog's changes.
 * The oldest product is first, so that all phones agree on a code that two of them created offline.
 */
export function createProductLookup<Key>(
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

/** For keys that most shops never look up: the catalog is read at the first lookup, not at launch. */
function createLazyProductLookup<Key>(
  workspace: Workspace,
  getKeys: (product: Product) => readonly Key[],
): (key: Key) => Product[] {
  let findProducts: ((key: Key) => Product[]) | undefined;
  return (key) => (findProducts ??= createProductLookup(workspace, getKeys))(key);
}

/** Its value finds the unarchived product that has a scale label's item code. */
export function createScaleCodeIndex(workspace: Workspace) {
  const findProducts = createLazyProductLookup(workspace, ({ scaleCode }) =>
    scaleCode === null ? [] : [scaleCode],
  );
  const findByScaleCode = (code: number): Product | undefined => findProducts(code)[0];
  return createDerivedIndex(workspace, { computeValue: () => findByScaleCode });
}

/** Its value finds a model's unarchived variants, ordered by colour and size. */
export function createVariantIndex(workspace: Workspace) {
  const findProducts = createLazyProductLookup(workspace, ({ variant }) =>
    variant ? [variant.groupId] : [],
  );
  const findVariants = (groupId: string) => sortVariants(findProducts(groupId));
  return createDerivedIndex(workspace, { computeValue: () => findVariants });
}
