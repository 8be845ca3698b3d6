// A product's stock is unknown until someone enters a quantity. Its sales still add up meanwhile, because they
// count if its starting stock arrives later, as that of a rejected creation does.
import type { StockDelta } from './stockChanges';
import { sumMilli, ZERO_MILLI, type Milli } from '../core/units';
import type { Stock, StockMovementReason } from '../shapes/inventory';

/** What a missing stock document means. */
export const UNKNOWN_STOCK: Stock = {
  quantityMilli: ZERO_MILLI,
  countedAtMs: null,
  isUnknown: true,
};

export const SALE_REASONS: StockMovementReason[] = [
  'sale',
  'void',
  'return',
  'layaway',
  'layawayCancellation',
];

/** Undefined until someone has entered a quantity. */
export const getKnownQuantity = (stock: Stock | undefined): Milli | undefined =>
  stock?.isUnknown ? undefined : stock?.quantityMilli;

/** What an adjustment leaves. A loss leaves an unknown quantity unknown. */
export function getAdjustedQuantity(quantityMilli: Milli | undefined, deltaMilli: Milli) {
  if (quantityMilli !== undefined) return sumMilli([quantityMilli, deltaMilli]);
  return deltaMilli > 0 ? deltaMilli : undefined;
}

/** Returns the stock after a movement that starts it or precedes its start, and undefined for any other. */
export function applyStockStart(stock: Stock, delta: StockDelta): Stock | undefined {
  const { reason, deltaMilli, createdAtMs } = delta;
  const { isUnknown, start, ...knownStock } = stock;
  if (reason === 'initial' && (isUnknown || start)) {
    const quantitiesMilli = [stock.quantityMilli, start?.omittedMilli ?? 0, deltaMilli];
    return { ...knownStock, quantityMilli: sumMilli(quantitiesMilli) };
  }

  const isSale = SALE_REASONS.includes(reason);
  // A loss does not determine the remaining quantity, so only an inflow initializes the stock.
  if (isUnknown && !isSale && deltaMilli > 0)
    return {
      ...knownStock,
      quantityMilli: deltaMilli,
      start: { startedAtMs: createdAtMs, omittedMilli: stock.quantityMilli },
    };
  if (start && isSale && createdAtMs < start.startedAtMs)
    return {
      ...stock,
      start: { ...start, omittedMilli: sumMilli([start.omittedMilli, deltaMilli]) },
    };
  return undefined;
}
