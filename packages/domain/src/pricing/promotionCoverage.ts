import { getNameKey } from '../core/text';
import { ONE_UNIT } from '../core/units';
import type { StoreDocument } from '../documents/types';
import type { Presentation } from '../shapes/product';
import type { PromotionTarget, PromotionTerms, PromotionUnit } from '../shapes/promotion';

type Product = StoreDocument<'products'>;
/** What a promotion's target can name. The storefront's products have no more. */
export type TargetedProduct = Pick<Product, 'id' | 'variant' | 'category'> &
  Partial<Pick<Product, 'isOpenPrice' | 'isBillPayment'>>;
type PresentationSize = Pick<Presentation, 'kind' | 'factorMilli'>;

/** A half kilo counts by its weight, together with kilos. */
export function getPromotionUnit({ kind, factorMilli }: PresentationSize): PromotionUnit {
  return kind === 'halfKilo' ? { kind: 'kilo', factorMilli: ONE_UNIT } : { kind, factorMilli };
}

export const getUnitKey = ({ kind, factorMilli }: PromotionUnit) => `${kind}/${factorMilli}`;

/** A category matches whatever its case and accents. */
export function getTargetKey(target: PromotionTarget): string {
  switch (target.type) {
    case 'product':
      return `product/${target.productId}`;
    case 'model':
      return `model/${target.groupId}`;
    case 'category':
      return `category/${getNameKey(target.category)}`;
  }
}

/** The keys of the targets that include `product`. Without a shelf price for goods, it is in none. */
export function getProductTargetKeys(product: TargetedProduct): string[] {
  const { id: productId, variant, category, isOpenPrice, isBillPayment } = product;
  if (isOpenPrice || isBillPayment) return [];
  return [
    getTargetKey({ type: 'product', productId }),
    ...(variant ? [getTargetKey({ type: 'model', groupId: variant.groupId })] : []),
    getTargetKey({ type: 'category', category }),
  ];
}

export const coversPresentation = (
  { unit }: Pick<PromotionTerms, 'unit'>,
  presentation: PresentationSize,
) => unit === null || getUnitKey(unit) === getUnitKey(getPromotionUnit(presentation));

export const hasSchedule = ({ startDate, endDate, weekdays }: PromotionTerms) =>
  Boolean(startDate ?? endDate ?? weekdays);

export function isScheduledOn(terms: PromotionTerms, businessDate: string): boolean {
  const { startDate, endDate, weekdays } = terms;
  return (
    (startDate === null || startDate <= businessDate) &&
    (endDate === null || businessDate <= endDate) &&
    (weekdays === null || weekdays.includes(new Date(businessDate).getUTCDay()))
  );
}
