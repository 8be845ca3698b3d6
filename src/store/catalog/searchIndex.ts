import { matchesQuery, ProductSearchIndex, type StoreDocument } from '@marchante/domain';

import { createBarcodeIndex } from './barcodeIndex';
import { createDerivedIndex } from '../derivedIndex';
import type { Workspace } from '../Workspace';

type Product = StoreDocument<'products'>;

/** Small enough that a scan never waits noticeably for a slice. */
const SLICE_PRODUCT_COUNT = 100;

/** Replaced whenever its results may have changed. */
interface ProductSearch {
  isIndexComplete: boolean;
  /** `ProductSearchIndex.searchProducts` over the unarchived products. */
  searchProducts(query: string, limit: number): Product[];
}

/** Indexes the catalog in slices between frames, and then follows its changes in place. */
export function createSearchIndex(workspace: Workspace) {
  const { documents } = workspace;
  const productIndex = new ProductSearchIndex<Product>();
  const pendingIds = new Set<string>();
  let sliceTimer: ReturnType<typeof setTimeout> | undefined;

  function indexProduct(id: string): void {
    const product = documents.getDocument('products', id);
    if (product && !product.isArchived) productIndex.setProduct(product);
    else productIndex.removeProduct(id);
    pendingIds.delete(id);
  }

  /** Indexes first the pending products that have the query's barcode or contain its words. */
  function indexPendingMatches(query: string, limit: number): void {
    if (pendingIds.size === 0) return;
    const barcodeMatch = workspace.readIndex(createBarcodeIndex)(query);
    if (barcodeMatch) indexProduct(barcodeMatch.product.id);
    let matchCount = 0;
    for (const id of pendingIds) {
      const product = documents.getDocument('products', id);
      if (!product || product.isArchived || !matchesQuery(product.name, query)) continue;
      indexProduct(id);
      if (++matchCount === limit) return;
    }
  }

  function searchProducts(query: string, limit: number): Product[] {
    indexPendingMatches(query, limit);
    // The index holds the previous version of a pending product.
    return productIndex.searchProducts(query, limit).flatMap(({ id }) => {
      const product = documents.getDocument('products', id);
      return product && !product.isArchived ? [product] : [];
    });
  }

  const index = createDerivedIndex<ProductSearch>(workspace, {
    collections: ['products'],
    onChange: (_collection, changedIds) => handleChanges(changedIds),
    computeValue: () => ({ isIndexComplete: pendingIds.size === 0, searchProducts }),
  });

  function indexSlice(): void {
    let productCount = 0;
    for (const id of pendingIds) {
      if (productCount++ === SLICE_PRODUCT_COUNT) break;
      indexProduct(id);
    }
  }

  function scheduleSlices(): void {
    clearTimeout(sliceTimer);
    if (pendingIds.size === 0) return;
    sliceTimer = setTimeout(() => {
      indexSlice();
      if (pendingIds.size === 0) index.invalidate();
      scheduleSlices();
    });
  }

  function handleChanges(changedIds: readonly string[] | undefined): void {
    if (changedIds) for (const id of changedIds) pendingIds.add(id);
    else for (const { id } of documents.getDocuments('products')) pendingIds.add(id);
    if (pendingIds.size <= SLICE_PRODUCT_COUNT) indexSlice();
    scheduleSlices();
  }

  handleChanges(undefined);
  workspace.addCleanup(() => clearTimeout(sliceTimer));
  return index;
}
