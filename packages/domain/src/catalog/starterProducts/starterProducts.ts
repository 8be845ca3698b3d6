import { z } from 'zod';

import { GROCERIES, PRODUCE } from './foodTrades';
import { CLOTHING, HARDWARE } from './goodsTrades';
import type { StarterCategory, StarterLanguage, StarterUnit, Trade } from './types';
import { moneyTextSchema } from '../../core/fieldSchemas';
import { ONE_UNIT, type Cents } from '../../core/units';
import {
  BASE_PRESENTATION_KINDS,
  DEFAULT_PRODUCT_DETAILS,
  type BaseUnit,
  type ProductDetails,
  type TaxRate,
} from '../../shapes/product';
import { matchPictogram } from '../pictograms';
import { buildProductCreate, type CreateId } from '../productChanges';
import type { ProductChange } from '../productItems';
import { formatVariantName } from '../variants';

const CATEGORIES_BY_TRADE: Record<Trade, StarterCategory[]> = {
  groceries: GROCERIES,
  produce: PRODUCE,
  clothing: CLOTHING,
  hardware: HARDWARE,
};

export const TRADES = Object.keys(CATEGORIES_BY_TRADE) as Trade[];

/** SAT's unit key for a pair. */
const PAIR_UNIT_KEY = 'PR';

export interface StarterProduct extends Pick<
  ProductDetails,
  'name' | 'category' | 'pictogram' | 'photoId'
> {
  unit: StarterUnit;
  /** The screen must show it, since saving the product chooses it. */
  taxRate: TaxRate;
  /** Empty unless it is a model. */
  sizes: readonly string[];
}

/** Null when the shown name gives the same pictogram, so that the picture follows a later change of name. */
function getStoredPictogram(spanishName: string, shown: { name: string; category: string }) {
  const pictogram = matchPictogram({ name: spanishName, category: '' });
  return pictogram && pictogram !== matchPictogram(shown) ? pictogram : null;
}

/** The usual products of `trades`, by category. */
export function listStarterProducts(
  trades: readonly Trade[],
  language: StarterLanguage,
): StarterProduct[] {
  return trades
    .flatMap((trade) => CATEGORIES_BY_TRADE[trade])
    .flatMap((category) =>
      category.rows.map(([spanishName, englishName, unit, options]) => {
        const name = language === 'es' ? spanishName : englishName;
        const shown = { name, category: category.name[language] };
        return {
          ...shown,
          unit,
          pictogram: getStoredPictogram(spanishName, shown),
          photoId: null,
          taxRate: options?.taxRate ?? category.taxRate,
          sizes: options?.sizes ?? [],
        };
      }),
    );
}

const starterPriceSchema = moneyTextSchema.refine((cents) => cents > 0, 'quantity_not_positive');

/** One row for each starter product. Its output is the price of a ticked row, and null for any other. */
export const starterFormSchema = z.object({
  rows: z.array(
    z
      .object({ isTicked: z.boolean(), price: z.string() })
      .transform(({ isTicked, price }) => ({ price: isTicked ? price : null }))
      .pipe(z.object({ price: starterPriceSchema.nullable() })),
  ),
});
export type StarterFormValues = z.input<typeof starterFormSchema>;
export type StarterForm = z.output<typeof starterFormSchema>;

const getBaseUnit = (unit: StarterUnit): BaseUnit =>
  unit === 'bunch' || unit === 'pair' ? 'piece' : unit;

/** Creates the product, or one variant for each of its sizes, with unknown stock and cost. */
export function buildStarterChanges(
  { unit, sizes, ...fields }: StarterProduct,
  { priceCents, unitLabel }: { priceCents: Cents; unitLabel: string },
  createId: CreateId,
): ProductChange[] {
  const baseUnit = getBaseUnit(unit);
  const groupId = createId();
  const variants = sizes.map((size) => ({ groupId, groupName: fields.name, size, color: '' }));
  return (variants.length > 0 ? variants : [null]).map((variant) => {
    const presentation = {
      kind: BASE_PRESENTATION_KINDS[baseUnit],
      label: unitLabel,
      factorMilli: ONE_UNIT,
      priceCents,
      barcode: null,
      sortIndex: 0,
    };
    const details = {
      ...DEFAULT_PRODUCT_DETAILS,
      ...fields,
      name: variant ? formatVariantName(fields.name, variant) : fields.name,
      variant,
      baseUnit,
      satUnitKey: unit === 'pair' ? PAIR_UNIT_KEY : null,
      presentations: { [createId()]: presentation },
    };
    return buildProductCreate({ details, costCents: null, stockMilli: null }, createId);
  });
}
