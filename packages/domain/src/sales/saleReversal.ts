import { getNonIncome } from './income';
import { getInvoiceMarks } from './invoiceMark';
import { sumReturnLines } from './refunds';
import { addToSalesSummary, getSaleSummaryKey } from './salesSummary';
import { scaleInteger, sumCents, toCents, toMilli, type Cents } from '../core/units';
import { getCreditChanges, sumAccountMethods } from '../customers/creditChanges';
import { createDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { getStockChanges } from '../inventory/stockChanges';
import { negateCentsByMethod, sumAllMethods } from '../payment/paymentTotals';
import type { ItemHeader } from '../shapes/item';
import type { ReturnLine, SaleReturn } from '../shapes/sales';
import { describeReturn } from '../shifts/shiftActivity';
import { getShiftChanges, isLateForShift } from '../shifts/shiftTotals';
import { getRefundMarks } from '../terminals/chargeRefund';

interface Reversal extends Pick<
  SaleReturn,
  'type' | 'shiftId' | 'lines' | 'refunds' | 'customerId' | 'exchangeSaleId'
> {
  /** The cash in `refunds` less the cash that was handed over. */
  unmatchedCashCents?: Cents;
}

/** Shares are differences of running totals, so all of a line's returns add up to its quantity and cost. */
function resolveLines(
  sale: StoreDocument<'sales'>,
  returnLines: readonly ReturnLine[],
  documents: DocumentReader,
) {
  const lineCostsCents = documents.getDocument('saleCosts', sale.id)?.lineCostsCents ?? [];
  return returnLines.flatMap(({ lineIndex, quantityMilli, refundCents, isWaste }) => {
    const line = sale.lines[lineIndex];
    if (!line) return [];
    const calculateShare = (lineValue: number) =>
      scaleInteger(lineValue, line.returnedMilli + quantityMilli, line.quantityMilli) -
      scaleInteger(lineValue, line.returnedMilli, line.quantityMilli);
    return {
      productId: line.productId,
      kind: line.kind,
      restoresStock: line.tracksStock && !isWaste,
      refundCents,
      baseQuantityMilli: toMilli(calculateShare(line.baseQuantityMilli)),
      costCents: calculateShare(lineCostsCents[lineIndex] ?? 0),
    };
  });
}

/**
 * The effects that a void and a return share: on stock, credit, the shift and the reports.
 * The `returnedMilli` of `sale`'s lines excludes this reversal.
 */
export function getReversalChanges(
  item: ItemHeader,
  sale: StoreDocument<'sales'>,
  { unmatchedCashCents, ...reversal }: Reversal,
  documents: DocumentReader,
): DocumentChange[] {
  const { id: saleId, receiptNumber } = sale;
  const customerId = sale.customerId ?? reversal.customerId;
  const { type, shiftId, refunds } = reversal;
  const lines = resolveLines(sale, reversal.lines, documents);
  const saleCount = type === 'void' ? -1 : 0;
  const revenue = negateCentsByMethod(refunds);
  const accountCents = sumAccountMethods(revenue);
  const costCents = sumCents(lines.map((line) => -line.costCents));

  const summaryLines = lines.map(({ productId, kind, baseQuantityMilli, refundCents }) => ({
    productId,
    kind,
    baseQuantityMilli: toMilli(-baseQuantityMilli),
    totalCents: toCents(-refundCents),
  }));
  // A void's value includes any centavo that two phones' returns left on a fully returned line.
  const valueCents =
    type === 'void' ? sale.totalCents - sale.refundedCents : sumReturnLines(reversal.lines);
  const nonIncome = getNonIncome(summaryLines, valueCents - sumAllMethods(refunds));
  const stockLines = lines.flatMap(({ productId, restoresStock, baseQuantityMilli }) =>
    productId && restoresStock ? [{ productId, deltaMilli: baseQuantityMilli }] : [],
  );
  const activity = describeReturn({ id: item.entityId, type, refunds, receiptNumber, saleId });
  // A layaway's sale is not in its shift under the methods of `refunds`.
  const removesSaleFromShift = type === 'void' && shiftId === sale.shiftId && !sale.isLayaway;
  const shiftDelta = removesSaleFromShift ? { saleCount, sales: revenue } : { refunds };

  return [
    createDocument('saleReturns', item.entityId, {
      ...reversal,
      saleId,
      receiptNumber,
      memberId: item.authorId,
      isLate: shiftId !== null && isLateForShift(item, shiftId, documents),
    }),
    addToSalesSummary(getSaleSummaryKey(sale, documents), {
      saleCount,
      costCents,
      revenue,
      nonIncome,
      lines: summaryLines,
    }),
    ...getInvoiceMarks(sale, item.entityId, reversal.lines, documents),
    ...getRefundMarks(item, sale, refunds),
    ...getStockChanges(item, { reason: type, lines: stockLines, note: receiptNumber }),
    ...(shiftId
      ? getShiftChanges(
          item,
          shiftId,
          { ...shiftDelta, nonIncome, costCents, unmatchedCashCents, activity },
          documents,
        )
      : []),
    ...(customerId && accountCents < 0
      ? getCreditChanges(item, {
          type,
          customerId,
          deltaCents: accountCents,
          saleId,
          receiptNumber,
        })
      : []),
  ];
}
