import { groupBy } from '../core/arrays';
import { calculateLineTotal, sumCents, sumMilli, ZERO_MILLI } from '../core/units';
import type { DocumentReader, StoreDocument } from '../documents/types';
import type { LossReason, SalesSummary, StockLoss } from '../shapes/summaries';
import { getBackfillCost } from '../summaries/uncostedSales';

/** `uncostedMilli` is the part that `costCents` omits, because the product still has no cost. */
export interface ProductLoss extends StockLoss {
  reason: LossReason;
  productId: string;
}

/** False when `lossCents`, the value of `losses`, is 0 while one of them lacks a cost. */
export const isLossValueKnown = (lossCents: number, losses: readonly StockLoss[]) =>
  lossCents !== 0 || losses.every((loss) => loss.uncostedMilli === 0);

function applyBackfillCost(loss: ProductLoss, documents: DocumentReader): ProductLoss {
  const unitPriceCents = getBackfillCost(loss.productId, documents);
  if (unitPriceCents === undefined) return loss;
  const backfillCents = calculateLineTotal({ unitPriceCents, quantityMilli: loss.uncostedMilli });
  return {
    ...loss,
    costCents: sumCents([loss.costCents, backfillCents]),
    uncostedMilli: ZERO_MILLI,
  };
}

const addLosses = (first: ProductLoss, second: ProductLoss): ProductLoss => ({
  ...first,
  quantityMilli: sumMilli([first.quantityMilli, second.quantityMilli]),
  costCents: sumCents([first.costCents, second.costCents]),
  uncostedMilli: sumMilli([first.uncostedMilli, second.uncostedMilli]),
});

/** One entry for each reason and product, costliest first. */
export function listProductLosses(
  summaries: readonly SalesSummary[],
  documents: DocumentReader,
): ProductLoss[] {
  const losses = summaries.flatMap(({ stockLosses = {} }) =>
    Object.entries(stockLosses).flatMap(([reason, lossesByProduct]) =>
      Object.entries(lossesByProduct).map(([productId, loss]) =>
        applyBackfillCost({ ...loss, productId, reason: reason as LossReason }, documents),
      ),
    ),
  );
  return [...groupBy(losses, ({ reason, productId }) => `${reason}_${productId}`).values()]
    .map((group) => group.reduce(addLosses))
    .filter((loss) => loss.quantityMilli !== 0 || loss.costCents !== 0)
    .sort((first, second) => second.costCents - first.costCents);
}

/** The cash that a close lacked, negative when it was over. Without its opening, a shift's difference is unknown. */
export const getCashShortage = ({ close, isOpeningMissing }: StoreDocument<'shifts'>) =>
  close && !isOpeningMissing ? 0 - close.differenceCents : 0;

/** The part of the closes' surplus that late sales explain, less the shortage that late refunds do. */
export const sumLateCash = (summaries: readonly SalesSummary[]) =>
  sumCents(summaries.map((summary) => summary.lateCashCents ?? 0));
