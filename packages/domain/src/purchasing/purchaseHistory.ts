import { groupBy } from '../core/arrays';
import { calculateBaseQuantity, ZERO_MILLI, type Milli } from '../core/units';
import { updateDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { appendLots } from '../inventory/lots';
import type { Product } from '../shapes/catalog';
import type { OrderLine, PurchaseOrder } from '../shapes/purchasing';

// Phones drop old orders, so a receipt leaves on each product what is needed of it later.

interface Delivery {
  orderId: string;
  supplierId: string | null;
  lines: readonly OrderLine[];
  /** By product id. */
  stockBefore: ReadonlyMap<string, Milli>;
}

const hasSupplier = ({ supplierIds }: Product, supplierId: string | null) =>
  supplierId === null || Boolean(supplierIds?.includes(supplierId));

/** Records each product's supplier, presentation and expiry dates. */
export function getPurchaseHistoryChanges({
  orderId,
  supplierId,
  lines,
  stockBefore,
}: Delivery): DocumentChange[] {
  return [...groupBy(lines, (line) => line.productId)].map(([productId, productLines]) =>
    updateDocument('products', productId, (product) => {
      const newSupplierIds = supplierId && !hasSupplier(product, supplierId) ? [supplierId] : [];
      const newLots = productLines.map((line) => ({
        orderId,
        quantityMilli: calculateBaseQuantity(line),
        expiryDate: line.expiryDate ?? null,
      }));
      return {
        supplierIds: [...(product.supplierIds ?? []), ...newSupplierIds],
        purchasePresentationId: productLines.at(-1)?.presentationId,
        lots: appendLots(product.lots ?? [], stockBefore.get(productId) ?? ZERO_MILLI, newLots),
      };
    }),
  );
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

export interface PurchaseRecords {
  products: readonly StoreDocument<'products'>[];
  /** Every order that the phone holds. */
  orders: readonly StoreDocument<'purchaseOrders'>[];
}

/** The products that a matching supplier has delivered, or was expected to in a delivery. */
export function findSuppliedProductIds(
  { products, orders }: PurchaseRecords,
  isMatch: (supplierId: string) => boolean,
): Set<string> {
  return new Set([
    ...products.filter((product) => product.supplierIds?.some(isMatch)).map(({ id }) => id),
    ...orders
      .filter(
        ({ status, supplierId }) => status === 'received' && supplierId && isMatch(supplierId),
      )
      .flatMap(({ lines, receipt }) => [...lines, ...(receipt?.lines ?? [])])
      .map((line) => line.productId),
  ]);
}
