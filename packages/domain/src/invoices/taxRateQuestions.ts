import { createTaxRateLookup, type UnratedItem } from './unsetTaxRates';
import { buildProductUpdates } from '../catalog/productChanges';
import { sortByText } from '../catalog/productLists';
import { suggestTaxRate } from '../catalog/taxRateSuggestion';
import { getModelId } from '../catalog/variants';
import { groupBy } from '../core/arrays';
import { AppError } from '../core/errors';
import type { Cents } from '../core/units';
import type { StoreDocument } from '../documents/types';
import { MAX_UNLISTED_TAX_RATE_COUNT, type UnlistedTaxRate } from '../shapes/invoices';
import type { TaxRate } from '../shapes/product';

type Product = StoreDocument<'products'>;

/** One product, one model with its variants, or one item that is not in the catalog. */
export interface TaxRateQuestion {
  id: string;
  name: string;
  /** Null when the item is not in the catalog, and empty when its product is uncategorized. */
  category: string | null;
  unitPriceCents: Cents | null;
  /** The products that take the answer. */
  products: Product[];
  suggestion: TaxRate | null;
}

/** The questions of one category that have the same suggestion, so that one answer is likely to fit them all. */
export interface TaxRateGroup {
  id: string;
  category: string | null;
  questions: TaxRateQuestion[];
}

const NO_DOCUMENTS = { getDocument: () => undefined };

function buildProductQuestions(items: readonly UnratedItem[], products: readonly Product[]) {
  const soldIds = new Set(items.map((item) => item.productId));
  const models = groupBy(
    products.filter((product) => !product.taxRate),
    getModelId,
  );
  return [...models].flatMap(([id, variants]): TaxRateQuestion[] => {
    const sold = variants.find((product) => soldIds.has(product.id));
    if (!sold) return [];
    const name = sold.variant?.groupName ?? sold.name;
    const suggestion = suggestTaxRate(sold);
    return [
      { id, name, category: sold.category, unitPriceCents: null, products: variants, suggestion },
    ];
  });
}

/**
 * Returns what must be answered before `items` can be invoiced. `earlierRates` are the answers of an earlier invoice,
 * which are only suggested: the same name can stand for other goods this time.
 */
export function buildTaxRateQuestions(
  items: readonly UnratedItem[],
  products: readonly Product[],
  earlierRates: readonly UnlistedTaxRate[],
): TaxRateQuestion[] {
  const productIds = new Set<string | null>(products.map((product) => product.id));
  const findEarlierRate = createTaxRateLookup(earlierRates, NO_DOCUMENTS);
  const unlistedQuestions = items
    .filter((item) => !productIds.has(item.productId))
    .map((item) => ({
      id: `${item.productId}/${item.unitPriceCents}/${item.name}`,
      name: item.name,
      category: null,
      unitPriceCents: item.unitPriceCents,
      products: [],
      suggestion: findEarlierRate(item) ?? suggestTaxRate({ name: item.name, category: '' }),
    }));
  return [...buildProductQuestions(items, products), ...unlistedQuestions];
}

/** Groups without a suggestion come first, because only they need an answer before confirming. */
export function groupTaxRateQuestions(questions: readonly TaxRateQuestion[]): TaxRateGroup[] {
  const groups = groupBy(
    sortByText(questions, (question) => question.name),
    ({ suggestion, category }) => JSON.stringify([suggestion !== null, category, suggestion]),
  );
  return sortByText([...groups], ([id]) => id).map(([id, groupQuestions]) => ({
    id,
    category: groupQuestions[0]?.category ?? null,
    questions: groupQuestions,
  }));
}

/** Splits the answers into edits of the catalog and the rates that only the invoice keeps. */
export function buildTaxRateAnswers(answers: readonly [TaxRateQuestion, TaxRate][]) {
  const unlistedTaxRates = answers
    .filter(([question]) => question.products.length === 0)
    .map(([{ name, unitPriceCents }, taxRate]) => ({ name, unitPriceCents, taxRate }));
  if (unlistedTaxRates.length > MAX_UNLISTED_TAX_RATE_COUNT) {
    const parameters = { limit: MAX_UNLISTED_TAX_RATE_COUNT };
    throw new AppError('too_many_unlisted_items', { parameters });
  }
  const productChanges = answers.flatMap(([{ products }, taxRate]) =>
    products.flatMap((product) => buildProductUpdates(product, { taxRate })),
  );
  return { productChanges, unlistedTaxRates };
}
