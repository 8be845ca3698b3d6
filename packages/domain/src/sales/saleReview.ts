import type { SaleInput } from './saleCreate';
import { getUnitPrice } from '../customers/unitPrice';
import type { DocumentReader } from '../documents/types';
import { priceCart, sumManualDiscounts } from '../pricing/priceCart';
import { hasUnmatchedPromotion } from '../pricing/promotionReview';
import { matchesFixedAmount } from '../pricing/saleByAmount';
import type { ReviewReason } from '../shapes/account';
import type { Item } from '../shapes/item';
import type { SaleLineInput } from '../shapes/saleLine';
import { getShiftReviewReasons } from '../shifts/shiftTotals';
import { hasUnmatchedCharge } from '../terminals/chargeAttachment';

function getLineReasons(
  line: SaleLineInput,
  customerId: string | null,
  documents: DocumentReader,
): ReviewReason[] {
  if (!line.productId) return [];
  if (!line.presentationId) return ['missing_product'];
  const product = documents.getDocument('products', line.productId);
  const presentation = product?.presentations[line.presentationId];
  if (!product || !presentation) return ['missing_product'];

  const reasons: ReviewReason[] = [];
  const catalogPriceCents = getUnitPrice(
    {
      productId: product.id,
      presentation: { ...presentation, id: line.presentationId },
      customerId,
    },
    documents,
  );
  const hasExpectedPrice = line.isPriceTyped || line.unitPriceCents === catalogPriceCents;
  if (!product.isOpenPrice && !(hasExpectedPrice && matchesFixedAmount(line)))
    reasons.push('price_mismatch');
  if (line.factorMilli !== presentation.factorMilli || line.tracksStock !== product.tracksStock)
    reasons.push('factor_mismatch');
  return reasons;
}

/** Without the reasons of `getAccountReviewReasons`. */
export function getSaleReviewReasons(
  item: Item<SaleInput>,
  documents: DocumentReader,
): ReviewReason[] {
  const { authorId, payload: sale } = item;
  const reasons = [
    ...getShiftReviewReasons(sale.shiftId, documents),
    ...sale.lines.flatMap((line) => getLineReasons(line, sale.customerId, documents)),
  ];
  const mayDiscount = documents
    .getDocument('members', authorId)
    ?.permissions.includes('applyDiscounts');
  const hasTypedPrice = sale.lines.some((line) => line.isPriceTyped);
  if (!mayDiscount && (hasTypedPrice || sumManualDiscounts(priceCart(sale).lines) > 0))
    reasons.push('discount_not_permitted');
  if (hasUnmatchedPromotion(item, documents)) reasons.push('promotion_mismatch');
  if (hasUnmatchedCharge(sale.payments, documents)) reasons.push('terminal_charge_mismatch');
  return reasons;
}
