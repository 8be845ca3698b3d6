import { sortReceivedOrders } from './orderLists';
import { groupBy } from '../core/arrays';
import { deriveId } from '../core/derivedId';
import { calculateBaseQuantity, ONE_UNIT, scaleInteger, sumMilli, toMilli } from '../core/units';
import { isMeasuredLine, isMeasuredUnit } from '../shapes/measuredUnits';
import type { OrderLine, PurchaseOrder } from '../shapes/purchasing';

/** A crate never weighs exactly what was ordered. */
const MEASURED_TOLERANCE = 0.1;

/** The id of the order that keeps this order's shortfall. */
export const getBackorderId = (orderId: string) => deriveId(`${orderId}/backorder`);

const sumBaseQuantities = (lines: readonly OrderLine[]) =>
  sumMilli(lines.map(calculateBaseQuantity));

/** Uses the first of `candidates` that gives `missingMilli` exactly, or else rounds the first one up. */
function buildShortfallLine(
  missingMilli: number,
  candidates: [OrderLine, ...OrderLine[]],
): OrderLine {
  const {
    totalCostCents: _totalCostCents,
    expiryDate: _expiryDate,
    ...line
  } = candidates.find(
    (candidate) => isMeasuredLine(candidate) || missingMilli % candidate.factorMilli === 0,
  ) ?? candidates[0];
  const quantityMilli = isMeasuredLine(line)
    ? Math.max(scaleInteger(missingMilli, ONE_UNIT, line.factorMilli), 1)
    : Math.ceil(missingMilli / line.factorMilli) * ONE_UNIT;
  return { ...line, quantityMilli: toMilli(quantityMilli) };
}

/** One line for each product of which less arrived than was ordered. */
export function calculateShortfall(
  orderedLines: readonly OrderLine[],
  receivedLines: readonly OrderLine[],
): OrderLine[] {
  const receivedByProduct = groupBy(receivedLines, (line) => line.productId);
  return [...groupBy(orderedLines, (line) => line.productId)].flatMap(([productId, ordered]) => {
    const [firstLine] = ordered;
    if (!firstLine) return [];
    const received = receivedByProduct.get(productId) ?? [];
    const orderedMilli = sumBaseQuantities(ordered);
    const missingMilli = orderedMilli - sumBaseQuantities(received);
    const toleranceMilli = isMeasuredUnit(firstLine.baseUnit)
      ? orderedMilli * MEASURED_TOLERANCE
      : 0;
    return missingMilli > toleranceMilli
      ? [buildShortfallLine(missingMilli, [firstLine, ...ordered, ...received])]
      : [];
  });
}

export const getOrderShortfall = ({ status, lines, receipt }: PurchaseOrder): OrderLine[] =>
  status === 'received' && receipt ? calculateShortfall(lines, receipt.lines) : [];

/** By product id, the base quantity that was missing from the latest delivery that concerned the product. */
export function getLatestShortfalls(orders: readonly PurchaseOrder[]): Map<string, number> {
  const shortfalls = new Map<string, number>();
  for (const order of sortReceivedOrders(orders)) {
    for (const line of order.receipt.lines) shortfalls.delete(line.productId);
    for (const line of getOrderShortfall(order))
      shortfalls.set(line.productId, calculateBaseQuantity(line));
  }
  return shortfalls;
}
