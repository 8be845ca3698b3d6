import { getNonIncome } from './income';
import { getInvoiceMarks } from './invoiceMark';
import { sumReturnLines } from './refunds';
import { addToSalesSummary, getLaterReversalChanges, getSaleSummaryKey } from './salesSummary';
import { scaleInteger, toCents, toMilli, ZERO_MILLI, type Cents } from '../core/units';
import { getCreditChanges, sumAccountMethods } from '../customers/creditChanges';
import { createDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { getStockChanges } from '../inventory/stockChanges';
import { getStockLossChanges } from '../inventory/stockLosses';
import { sumNonIncome } from '../payment/nonIncome';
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
  const lineCostsCents = documents.getDocument('saleCosts', sale.id)?.lineCostsCents;
  return returnLines.flatMap(({ lineIndex, quantityMilli, refundCents, isWaste }) => {
    const line = sale.lines[lineIndex];
    if (!line) return [];
    const calculateShare = (lineValue: number) =>
      scaleInteger(lineValue, line.returnedMilli + quantityMilli, line.quantityMilli) -
      scaleInteger(lineValue, line.returnedMilli, line.quantityMilli);
    // A phone that may not read the sale's costs shows none.
    const lineCostCents = lineCostsCents ? (lineCostsCents[lineIndex] ?? null) : 0;
    return {
      productId: line.productId,
      kind: line.kind,
      tracksStock: line.tracksStock,
      isWaste,
      refundCents,
      baseQuantityMilli: toMilli(calculateShare(line.baseQuantityMilli)),
      costCents: lineCostCents === null ? null : toCents(calculateShare(lineCostCents)),
    };
  });
}

interface ReturnedGoods extends Pick<SaleReturn, 'type' | 'receiptNumber'> {
  lines: ReturnType<typeof resolveLines>;
}

/** Goods go back to stock, unless they are waste. Their cost is then a loss on the day of the return. */
function getGoodsChanges(
  item: ItemHeader,
  { type, lines, receiptNumber }: ReturnedGoods,
  documents: DocumentReader,
): DocumentChange[] {
  const goods = lines.flatMap(({ productId, kind, baseQuantityMilli, ...line }) =>
    productId && !kind ? [{ ...line, productId, quantityMilli: baseQuantityMilli }] : [],
  );
  const stockLines = goods
    .filter((line) => line.tracksStock)
    .map(({ productId, quantityMilli, isWaste }) =>
      isWaste
        ? { productId, deltaMilli: ZERO_MILLI, wastedMilli: quantityMilli }
        : { productId, deltaMilli: quantityMilli },
    );
  const wasteLines = goods.filter((line) => line.isWaste);
  return [
    ...getStockChanges(item, { reason: type, lines: stockLines, note: receiptNumber }, documents),
    ...getStockLossChanges(item, { reason: 'return', lines: wasteLines }, documents),
  ];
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

  const summaryLines = lines.map(
    ({ productId, kind, baseQuantityMilli, refundCents, costCents }) => ({
      productId,
      kind,
      baseQuantityMilli: toMilli(-baseQuantityMilli),
      totalCents: toCents(-refundCents),
      costCents: costCents && toCents(-costCents),
    }),
  );
  // A void's value includes any centavo that two phones' returns left on a fully returned line.
  const valueCents =
    type === 'void' ? sale.totalCents - sale.refundedCents : sumReturnLines(reversal.lines);
  const nonIncome = getNonIncome(summaryLines, valueCents - sumAllMethods(refunds));
  const saleKey = getSaleSummaryKey(sale, documents);
  const incomeCents = sumAllMethods(refunds) + sumNonIncome(nonIncome);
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
    addToSalesSummary(saleKey, { saleCount, revenue, nonIncome, lines: summaryLines }),
    ...getLaterReversalChanges(item, { saleKey, incomeCents }, documents),
    ...getInvoiceMarks(sale, item.entityId, reversal.lines, documents),
    ...getRefundMarks(item, sale, refunds),
    ...getGoodsChanges(item, { type, lines, receiptNumber }, documents),
    ...(shiftId
      ? getShiftChanges(
          item,
          shiftId,
          { ...shiftDelta, nonIncome, lines: summaryLines, unmatchedCashCents, activity },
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
