import { getPackageCostFields } from './orderLines';
import type { NewCost } from '../catalog/productItems';
import { updateDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import type { Product } from '../shapes/catalog';
import type { OrderLine, PurchaseOrder } from '../shapes/purchasing';

// Phones drop old orders, so a receipt leaves on each product what the next order needs to know.

interface Receipt {
  supplierId: string | null;
  lines: readonly OrderLine[];
  /** By product id. */
  costs: Record<string, NewCost>;
}

const hasSupplier = ({ supplierIds }: Product, supplierId: string | null) =>
  supplierId === null || Boolean(supplierIds?.includes(supplierId));

/** Writes no document for a product that arrives as it did last time. Place it after the cost changes. */
export function getPurchaseHistoryChanges(
  { supplierId, lines, costs }: Receipt,
  documents: DocumentReader,
): DocumentChange[] {
  const lastLines = new Map(lines.map((line) => [line.productId, line]));
  return [...lastLines].flatMap(([productId, line]) => {
    const productChange = updateDocument('products', productId, (product) => {
      const isKnownSupplier = hasSupplier(product, supplierId);
      if (isKnownSupplier && product.purchasePresentationId === line.presentationId)
        return undefined;
      const newIds = supplierId && !isKnownSupplier ? [supplierId] : [];
      return {
        supplierIds: [...(product.supplierIds ?? []), ...newIds],
        purchasePresentationId: line.presentationId,
      };
    });
    const versionId =
      costs[productId]?.versionId ?? documents.getDocument('products', productId)?.costVersionId;
    if (!versionId) return [productChange];
    return [
      productChange,
      updateDocument('costVersions', versionId, (version) => getPackageCostFields(version, line)),
    ];
  });
}

/** Whether only `order` tells how a product on sale is bought. That is so for receipts of format 1. */
export function hasUnrecordedPurchase(
  { supplierId, receipt }: PurchaseOrder,
  documents: DocumentReader,
): boolean {
  return (receipt?.lines ?? []).some(({ productId }) => {
    const product = documents.getDocument('products', productId);
    if (!product || product.isArchived) return false;
    return !product.purchasePresentationId || !hasSupplier(product, supplierId);
  });
}
