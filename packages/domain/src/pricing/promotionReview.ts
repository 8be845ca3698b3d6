import {
  coversPresentation,
  getProductTargetKeys,
  getTargetKey,
  isScheduledOn,
} from './promotionCoverage';
import { getItemBusinessDate } from '../account/storeTime';
import { hasChangedFields } from '../core/changedFields';
import { addBusinessDays, DAY_MS } from '../core/time';
import { getListPrice } from '../customers/unitPrice';
import { HISTORY_DAY_COUNT } from '../documents/collections';
import type { DocumentReader } from '../documents/types';
import type { Item } from '../shapes/item';
import type { SalePayment } from '../shapes/payments';
import type { LinePromotion, Promotion } from '../shapes/promotion';
import type { SaleLineInput } from '../shapes/saleLine';

type SaleItem = Item<{
  customerId: string | null;
  lines: SaleLineInput[];
  payments: SalePayment[];
}>;

/** A cart can be filled before midnight, and a first payment fixes its prices for as long as it is held. */
function listPricingDates(item: SaleItem, documents: DocumentReader): string[] {
  const saleDate = getItemBusinessDate(item, documents);
  const earlierDayCount = item.payload.payments.length > 1 ? HISTORY_DAY_COUNT : 1;
  return Array.from({ length: earlierDayCount + 1 }, (_, age) => addBusinessDays(saleDate, -age));
}

/** An offline phone does not receive a removal, so a removed promotion stays valid for HISTORY_DAY_COUNT days. */
function wasAvailable(promotion: Promotion, item: SaleItem, documents: DocumentReader): boolean {
  return (
    item.createdAtMs <= (promotion.removedAtMs ?? Infinity) + HISTORY_DAY_COUNT * DAY_MS &&
    listPricingDates(item, documents).some((date) => isScheduledOn(promotion, date))
  );
}

function isValidClaim(
  claim: LinePromotion,
  line: SaleLineInput,
  item: SaleItem,
  documents: DocumentReader,
): boolean {
  const { productId, presentationId, presentationKind: kind, factorMilli } = line;
  if (!productId || !presentationId) return false;
  const promotion = documents.getDocument('promotions', claim.id);
  const product = documents.getDocument('products', productId);
  const { customerId } = item.payload;
  const listPriceCents = getListPrice({ productId, presentationId, customerId }, documents);
  if (!promotion || !product || line.unitPriceCents === listPriceCents) return false;
  return (
    !hasChangedFields(promotion, { rule: claim.rule }) &&
    getProductTargetKeys(product).includes(getTargetKey(promotion.target)) &&
    coversPresentation(promotion, { kind, factorMilli }) &&
    wasAvailable(promotion, item, documents)
  );
}

/** Whether the sale claims a promotion that the owner did not offer for that line. */
export function hasUnmatchedPromotion(item: SaleItem, documents: DocumentReader): boolean {
  // Every claim is checked before returning, so that the server loads its documents in one batch.
  return item.payload.lines
    .flatMap((line) => line.promotions?.map((claim) => isValidClaim(claim, line, item, documents)))
    .includes(false);
}
