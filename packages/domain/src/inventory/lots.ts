import { getStockQuantity, isInventoryProduct } from './stockFigures';
import { groupBy } from '../core/arrays';
import { addBusinessDays } from '../core/time';
import { sumMilli, toMilli, type Milli } from '../core/units';
import type { DocumentReader, StoreDocument } from '../documents/types';
import type { StockLot } from '../shapes/catalog';

// Sales name no lot, so the oldest goods are assumed to leave first.

export const EXPIRY_WARNING_DAY_COUNT = 7;

/** Bounds a product's document. */
const MAX_LOT_COUNT = 12;

/** What `stockMilli` still holds of `lots`, oldest first. */
function getRemainingLots(lots: readonly StockLot[], stockMilli: number): StockLot[] {
  const remainingLots: StockLot[] = [];
  let unassignedMilli = stockMilli;
  for (const lot of [...lots].reverse()) {
    const quantityMilli = toMilli(Math.min(lot.quantityMilli, unassignedMilli));
    if (quantityMilli > 0) remainingLots.unshift({ ...lot, quantityMilli });
    unassignedMilli -= quantityMilli;
  }
  return remainingLots;
}

/** `stockMilli` is the stock before `newLots` arrived. */
export function appendLots(
  lots: readonly StockLot[],
  stockMilli: Milli,
  newLots: readonly StockLot[],
): StockLot[] {
  const allLots = [...getRemainingLots(lots, stockMilli), ...newLots].slice(-MAX_LOT_COUNT);
  const firstDatedIndex = allLots.findIndex((lot) => lot.expiryDate !== null);
  return firstDatedIndex < 0 ? [] : allLots.slice(firstDatedIndex);
}

type DatedLot = StockLot & { expiryDate: string };

const hasExpiryDate = (lot: StockLot): lot is DatedLot => lot.expiryDate !== null;

function compareExpiry(first: { expiryDate: string }, second: { expiryDate: string }): number {
  if (first.expiryDate === second.expiryDate) return 0;
  return first.expiryDate < second.expiryDate ? -1 : 1;
}

/** Takes `expiredMilli` from the lots that expire first. `stockMilli` still includes it. */
export function removeExpiredGoods(
  lots: readonly StockLot[],
  { stockMilli, expiredMilli }: { stockMilli: Milli; expiredMilli: number },
): StockLot[] {
  const remainingLots = getRemainingLots(lots, stockMilli);
  let unassignedMilli = expiredMilli;
  for (const lot of remainingLots.filter(hasExpiryDate).sort(compareExpiry)) {
    const takenMilli = Math.min(lot.quantityMilli, unassignedMilli);
    lot.quantityMilli = toMilli(lot.quantityMilli - takenMilli);
    unassignedMilli -= takenMilli;
  }
  return remainingLots.filter((lot) => lot.quantityMilli > 0);
}

export interface ExpiringGoods {
  product: StoreDocument<'products'>;
  expiryDate: string;
  quantityMilli: Milli;
}

/** The goods in stock that have expired or will within EXPIRY_WARNING_DAY_COUNT days, soonest first. */
export function listExpiringGoods(
  { products, today }: { products: readonly StoreDocument<'products'>[]; today: string },
  documents: DocumentReader,
): ExpiringGoods[] {
  const lastDate = addBusinessDays(today, EXPIRY_WARNING_DAY_COUNT);
  const isExpiring = (lot: StockLot): lot is DatedLot =>
    hasExpiryDate(lot) && lot.expiryDate <= lastDate;
  return products
    .filter((product) => product.lots?.some(isExpiring) && isInventoryProduct(product))
    .flatMap((product) => {
      const stockMilli = getStockQuantity(product.id, documents);
      const lots = getRemainingLots(product.lots ?? [], stockMilli).filter(isExpiring);
      return [...groupBy(lots, (lot) => lot.expiryDate)].map(([expiryDate, group]) => ({
        product,
        expiryDate,
        quantityMilli: sumMilli(group.map((lot) => lot.quantityMilli)),
      }));
    })
    .sort(compareExpiry);
}
