import { isLayawayCreation } from './layawayModel';

// What each item means for stock and credit, computed from payloads without the domain's rules.

const getBaseQuantity = (line, quantityMilli) => (quantityMilli * line.factorMilli) / 1000;
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const sumCredit = (payments) =>
  sumValues(
    payments.filter(({ method }) => method === 'credit').map(({ amountCents }) => amountCents),
  );

const findSale = (items, saleId) =>
  items.find((item) => item.entity === 'sale' && item.entityId === saleId).payload;
const findReceipt = (items, orderId) =>
  items.find((item) => item.entity === 'goodsReceipt' && item.entityId === orderId);
const findReturns = (items, saleId) =>
  items.filter((item) => item.entity === 'saleReturn' && item.payload.saleId === saleId);

/** `items` holds the sale of a return or void, and the returns that precede a void. */
export function getStockDelta(item, productId, items) {
  const sumLines = (lines, getDelta) =>
    sumValues(lines.filter((line) => line.productId === productId).map(getDelta));
  const sumSold = (sale) =>
    sumLines(sale.lines, (line) => getBaseQuantity(line, line.quantityMilli));
  const { entity, entityId, payload } = item;

  if (entity === 'sale' || isLayawayCreation(item)) return -sumSold(payload);
  if (entity === 'layawayCancellation')
    return sumSold(
      items.find((other) => isLayawayCreation(other) && other.entityId === entityId).payload,
    );
  if (entity === 'goodsReceipt') return sumSold(payload);
  if (entity === 'receiptReversal') return -sumSold(findReceipt(items, entityId).payload);
  if (entity === 'waste') return -sumLines(payload.lines, (line) => line.quantityMilli);
  if (entity === 'stockAdjustment') return sumLines([payload], (line) => line.deltaMilli);
  if (entity === 'saleReturn') {
    const saleLines = findSale(items, payload.saleId).lines;
    return sumSold({
      lines: payload.lines.map(({ lineIndex, quantityMilli }) => ({
        ...saleLines[lineIndex],
        quantityMilli,
      })),
    });
  }
  if (entity === 'saleVoid') {
    return (
      sumSold(findSale(items, entityId)) -
      sumValues(
        findReturns(items, entityId).map((saleReturn) =>
          getStockDelta(saleReturn, productId, items),
        ),
      )
    );
  }
  return 0;
}

export const findCountedQuantity = (item, productId) =>
  ['count', 'productCount'].includes(item.entity)
    ? item.payload.lines.find((line) => line.productId === productId)
    : undefined;

/** The latest count plus the movements after it, or the starting stock plus every movement. */
export function calculateStock(items, productId, startingMilli) {
  const counts = items.flatMap((item) => findCountedQuantity(item, productId) ?? []);
  const [lastCount = { quantityMilli: startingMilli, countedAtMs: 0 }] = counts.sort(
    (first, second) => second.countedAtMs - first.countedAtMs,
  );
  // A reversal takes effect at the time of its receipt.
  const getTimeMs = (item) =>
    (item.entity === 'receiptReversal' ? findReceipt(items, item.entityId) : item).createdAtMs;
  const laterItems = items.filter((item) => getTimeMs(item) > lastCount.countedAtMs);
  return (
    lastCount.quantityMilli +
    sumValues(laterItems.map((item) => getStockDelta(item, productId, items)))
  );
}

export function calculateBalance(items, openingCents) {
  const getDelta = ({ entity, entityId, payload }) => {
    if (entity === 'sale') return sumCredit(payload.payments);
    if (entity === 'customerPayment') return -payload.amountCents;
    if (entity === 'saleReturn') return -(payload.refunds.credit ?? 0);
    if (entity === 'saleVoid')
      return (
        -sumCredit(findSale(items, entityId).payments) -
        sumValues(findReturns(items, entityId).map(getDelta))
      );
    return 0;
  };
  return openingCents + sumValues(items.map(getDelta));
}
