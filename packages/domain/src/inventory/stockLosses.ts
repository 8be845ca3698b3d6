import { getCostVersion } from './averageCost';
import { hasFeature } from '../access/plans';
import { calculateLineTotal, sumCents, sumMilli, type Cents, type Milli } from '../core/units';
import type { DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { PROFILE_ID } from '../shapes/account';
import type { ItemHeader } from '../shapes/item';
import type { LossReason, StockLoss } from '../shapes/summaries';
import { getItemSummaryKey, updateSummary } from '../summaries/summaryChanges';

interface LossLine {
  productId: string;
  /** Negative for a surplus. */
  quantityMilli: Milli;
  /** Null when it is unknown. The default is the product's current cost. */
  costCents?: Cents | null;
}

function calculateCurrentCost({ productId, quantityMilli }: LossLine, documents: DocumentReader) {
  const product = documents.getDocument('products', productId);
  const cost = product && getCostVersion(product, documents);
  return cost ? calculateLineTotal({ unitPriceCents: cost.costCents, quantityMilli }) : null;
}

function addLosses(losses: Record<string, StockLoss> | undefined, lines: Required<LossLine>[]) {
  const sums = { ...losses };
  for (const { productId, quantityMilli, costCents } of lines) {
    const loss = sums[productId];
    sums[productId] = {
      quantityMilli: sumMilli([loss?.quantityMilli ?? 0, quantityMilli]),
      costCents: sumCents([loss?.costCents ?? 0, costCents ?? 0]),
      uncostedMilli: sumMilli([loss?.uncostedMilli ?? 0, costCents === null ? quantityMilli : 0]),
    };
  }
  return sums;
}

/** Adds the lost goods to the summary of the item's author and hour. */
export function getStockLossChanges(
  item: ItemHeader,
  { reason, lines }: { reason: LossReason; lines: readonly LossLine[] },
  documents: DocumentReader,
): DocumentChange[] {
  const costedLines = lines
    .filter((line) => line.quantityMilli !== 0)
    .map((line) => ({
      ...line,
      costCents:
        line.costCents === undefined ? calculateCurrentCost(line, documents) : line.costCents,
    }));
  if (costedLines.length === 0) return [];
  return [
    updateSummary(getItemSummaryKey(item, documents), ({ stockLosses }) => ({
      stockLosses: { ...stockLosses, [reason]: addLosses(stockLosses?.[reason], costedLines) },
    })),
  ];
}

/**
 * Whether a change of `deltaMilli` to `stockMilli` stands for goods that were bought and never received, which
 * are no gain: the stock was unknown or negative, or the plan cannot record deliveries.
 */
export function isUnrecordedDelivery(
  { stockMilli, deltaMilli }: { stockMilli: number | undefined; deltaMilli: number },
  documents: DocumentReader,
): boolean {
  const plan = documents.getDocument('profile', PROFILE_ID)?.plan;
  const recordsDeliveries = plan !== undefined && hasFeature(plan, 'inventory');
  return deltaMilli > 0 && (stockMilli === undefined || stockMilli < 0 || !recordsDeliveries);
}
