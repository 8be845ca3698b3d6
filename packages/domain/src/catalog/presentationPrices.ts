import { scalePrice } from './pricing';
import type { ProductFormValues } from './productForm';
import { moneyTextSchema, quantityTextSchema } from '../core/fieldSchemas';
import { formatMoneyInput, parseMoney } from '../core/numberText';

type TypedPresentation = Pick<ProductFormValues['presentations'][number], 'price' | 'factor'>;

/** The price text of `factor` base units in proportion to `base`. Blank until all three numbers are valid. */
export function formatProportionalPrice(base: TypedPresentation, factor: string): string {
  const priceCents = moneyTextSchema.safeParse(base.price).data;
  const baseFactorMilli = quantityTextSchema.safeParse(base.factor).data;
  const factorMilli = quantityTextSchema.safeParse(factor).data;
  if (priceCents === undefined || !baseFactorMilli || !factorMilli) return '';
  return formatMoneyInput(scalePrice({ priceCents, factorMilli: baseFactorMilli }, factorMilli));
}

/** `isPricedInProportion` for the editor's texts. A blank price is in proportion to a blank one. */
export const isTypedInProportion = (presentation: TypedPresentation, base: TypedPresentation) =>
  parseMoney(presentation.price) === parseMoney(formatProportionalPrice(base, presentation.factor));
