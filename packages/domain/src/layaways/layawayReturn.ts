import { allocateCents, sumCents, toCents } from '../core/units';
import { addCentsByMethod, sumPayments } from '../payment/paymentTotals';
import { isIncomeLine } from '../sales/income';
import type { Layaway, LayawayCancellation } from '../shapes/layaways';
import type { SaleReturn } from '../shapes/sales';

/** States a cancellation as the return that an invoice must credit: all the goods, less the money that the shop keeps. */
export function buildLayawayReturn(
  { lines, totalCents, instalments }: Layaway,
  { keptCents, refunds }: Pick<LayawayCancellation, 'keptCents' | 'refunds'>,
): Pick<SaleReturn, 'lines' | 'refunds'> {
  const incomeCents = lines.map((line) => (isIncomeLine(line) ? line.totalCents : 0));
  const keptShares = allocateCents(
    toCents(Math.min(keptCents, sumCents(incomeCents))),
    incomeCents,
  );
  const unpaidCents = toCents(totalCents - sumPayments(instalments));
  return {
    lines: lines.map((line, lineIndex) => ({
      lineIndex,
      quantityMilli: line.quantityMilli,
      refundCents: toCents(line.totalCents - (keptShares[lineIndex] ?? 0)),
    })),
    refunds: addCentsByMethod(refunds, { credit: unpaidCents }),
  };
}
