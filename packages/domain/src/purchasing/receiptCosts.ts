import { addDelivery, calculateHistoryCost, getCostHistory, removeDelivery } from './costHistory';
import { buildPurchaseCost, calculateBaseUnitCost, calculateOrderLineTotal } from './orderLines';
import type { NewCost } from '../catalog/productItems';
import { getDefaultPresentation } from '../catalog/productLists';
import { groupBy } from '../core/arrays';
import { deriveId } from '../core/derivedId';
import { calculateBaseQuantity, sumMilli, ZERO_CENTS, ZERO_MILLI, type Milli } from '../core/units';
import {
  createDocument,
  includesItem,
  updateDocument,
  type DocumentChange,
} from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { buildCostVersionFields, calculateAverageCost } from '../inventory/averageCost';
import { getBaseUnitCost, getStockQuantity } from '../inventory/stockFigures';
import type { CostHistory } from '../shapes/catalog';
import type { ItemHeader } from '../shapes/item';
import type { OrderLine } from '../shapes/purchasing';

// The server averages each delivery over its own stock and cost, so receipts from offline phones add up.

/** By product id. Goods without a cost enter the stock at the average. */
function summarizeDeliveries(lines: readonly OrderLine[]) {
  const costedLines = lines.filter(
    (line) => line.unitCostCents !== null && calculateBaseQuantity(line) > 0,
  );
  return [...groupBy(costedLines, (line) => line.productId)].map(([productId, productLines]) => {
    const paidLines = productLines.filter((line) => calculateOrderLineTotal(line) > 0);
    return {
      productId,
      receivedMilli: sumMilli(productLines.map(calculateBaseQuantity)),
      receivedCostCents: calculateBaseUnitCost(productLines),
      purchase:
        paidLines.length > 0
          ? buildPurchaseCost(calculateBaseUnitCost(paidLines), paidLines.at(-1))
          : null,
    };
  });
}

/** By product id, the averages as this phone sees them. Its later sales keep them if the receipt is rejected. */
export function buildReceiptCosts(
  lines: readonly OrderLine[],
  documents: DocumentReader,
  createId: () => string,
): Record<string, NewCost> {
  const costs: Record<string, NewCost> = {};
  for (const { productId, ...delivery } of summarizeDeliveries(lines)) {
    const product = documents.getDocument('products', productId);
    if (!product) continue;
    const costCents = calculateAverageCost({
      ...delivery,
      stockMilli: product.tracksStock ? getStockQuantity(productId, documents) : ZERO_MILLI,
      costCents: getBaseUnitCost(product, documents) ?? null,
    });
    costs[productId] = { versionId: createId(), costCents };
  }
  return costs;
}

/** A retry averages again, and the version of its rejected attempt cannot change. */
export const getAttemptVersionId = (item: ItemHeader, { versionId }: NewCost) =>
  item.originalId ? deriveId(`${item.id}/${versionId}`) : versionId;

/** The product's version before `item`, also on a phone that has downloaded the product with it. */
function getReplacedVersionId(item: ItemHeader, productId: string, documents: DocumentReader) {
  const product = documents.getDocument('products', productId);
  const versionId = includesItem(product, item)
    ? product?.replacedCostVersionId
    : product?.costVersionId;
  return versionId ?? null;
}

function getVersionChanges(
  { productId, versionId }: { productId: string; versionId: string },
  history: CostHistory | undefined,
): DocumentChange[] {
  const cost = history && calculateHistoryCost(history);
  // A member who cannot read costs has no `history`, but their sales must still name the new version.
  const costVersionId = history && !cost ? null : versionId;
  return [
    ...(cost ? [createDocument('costVersions', versionId, { productId, ...cost, history })] : []),
    updateDocument('products', productId, (product) => ({
      ...buildCostVersionFields(product, costVersionId),
      replacedCostVersionId: product.costVersionId,
    })),
  ];
}

interface ReceivedGoods {
  lines: readonly OrderLine[];
  /** By product id. A product without an entry keeps its cost. */
  costs: Record<string, NewCost>;
  /** By product id. A product without an entry takes the delivery's cost. */
  stockBefore: ReadonlyMap<string, Milli>;
}

/** `item.entityId` is the order id. */
export function getReceiptCostChanges(
  item: ItemHeader,
  { lines, costs, stockBefore }: ReceivedGoods,
  documents: DocumentReader,
): DocumentChange[] {
  return summarizeDeliveries(lines).flatMap(({ productId, ...delivery }) => {
    const cost = costs[productId];
    if (!cost) return [];
    const product = documents.getDocument('products', productId);
    const replacedId = getReplacedVersionId(item, productId, documents);
    const replaced = replacedId ? documents.getDocument('costVersions', replacedId) : undefined;
    const history = addDelivery(getCostHistory(replaced), {
      ...delivery,
      orderId: item.entityId,
      stockMilli: stockBefore.get(productId) ?? ZERO_MILLI,
      priceCents: product ? getDefaultPresentation(product).priceCents : ZERO_CENTS,
    });
    return getVersionChanges({ productId, versionId: getAttemptVersionId(item, cost) }, history);
  });
}

/** Takes the delivery of the order `item.entityId` out of its products' costs. */
export function getReversalCostChanges(
  item: ItemHeader,
  lines: readonly OrderLine[],
  documents: DocumentReader,
): DocumentChange[] {
  return summarizeDeliveries(lines).flatMap(({ productId }) => {
    const replacedId = getReplacedVersionId(item, productId, documents);
    if (!replacedId) return [];
    const replaced = documents.getDocument('costVersions', replacedId);
    return getVersionChanges(
      { productId, versionId: deriveId(`${item.id}/${productId}`) },
      replaced && removeDelivery(getCostHistory(replaced), item.entityId),
    );
  });
}
