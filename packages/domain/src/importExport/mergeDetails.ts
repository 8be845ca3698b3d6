import type { ImportAnswers } from './assumptions';
import { createCodeAssigner } from './codeOwners';
import { isUndoneProduct } from './matchProducts';
import { mergePresentations } from './mergePresentations';
import type { ImportedProduct } from './readProduct';
import { normalizeText } from './RowReader';
import { getPlainBarcode } from './sheetCodes';
import { createCategoryResolver } from '../catalog/categories';
import { getDefaultPresentation } from '../catalog/productLists';
import { suggestTaxRate } from '../catalog/taxRateSuggestion';
import { deriveUnusedId } from '../core/derivedId';
import { foldText } from '../core/text';
import type { StoreDocument } from '../documents/types';
import {
  DEFAULT_PRODUCT_DETAILS,
  MAX_BARCODE_COUNT,
  type BaseUnit,
  type ProductDetails,
} from '../shapes/product';

type Product = StoreDocument<'products'>;

export interface MergeContext {
  /** Every product of the store, archived ones included. */
  products: readonly Product[];
  /** The label of a base unit's own presentation, in the app's language. */
  unitLabels: Record<BaseUnit, string>;
  /** Only a store that can invoice needs tax rates. */
  suggestsTaxRates: boolean;
}

/** Keeps `currentText` when the file's `text` is only its normalized form, so that an export changes nothing. */
const mergeText = <Text extends string | null>(text: Text, currentText: Text | undefined): Text =>
  typeof currentText === 'string' && normalizeText(currentText) === text ? currentText : text;

/** An export lists the rows of one product under one name, so the row that differs is the one that was edited. */
function mergeName(imported: ImportedProduct, name: string, current: Product): string {
  const [reader, ...otherReaders] = imported.readers;
  // A cut or damaged name does not replace a whole one.
  if (reader.assumptions.some(({ field }) => field === 'name')) return current.name;
  const names = [name, ...otherReaders.flatMap((other) => other.readName() ?? [])];
  return names.find((other) => other !== normalizeText(current.name)) ?? current.name;
}

function mergeBarcodes(imported: ImportedProduct, current: Product | undefined): string[] {
  const { barcodes: currentBarcodes = [] } = current ?? {};
  // An export joins the codes with `|`, which a code can also contain.
  const knownBarcodes = [...currentBarcodes, ...currentBarcodes.flatMap((code) => code.split('|'))]
    .map(normalizeText)
    .map(getPlainBarcode);
  const barcodes = [
    ...currentBarcodes,
    ...imported.barcodes.filter((barcode) => !knownBarcodes.includes(barcode)),
  ];
  const firstOmitted = barcodes[MAX_BARCODE_COUNT];
  if (firstOmitted)
    imported.readers[0].addAssumption('omitted_value', 'barcode', { value: firstOmitted });
  return barcodes.slice(0, MAX_BARCODE_COUNT);
}

/** Returns a function that gives one `variant` field to each product, joining the models that the store has. */
function createVariantMerger(matches: Map<ImportedProduct, Product>, products: readonly Product[]) {
  const undoneGroupIds = new Set(
    products.filter(isUndoneProduct).map(({ variant }) => variant?.groupId),
  );
  const groupIdsByKey = new Map<string, string>();
  for (const [{ variant }, product] of matches)
    if (variant && product.variant) groupIdsByKey.set(variant.groupKey, product.variant.groupId);

  return ({ variant }: ImportedProduct, current: Product | undefined) => {
    const saved = current?.variant;
    if (!variant) return saved ?? null;
    const groupId =
      saved?.groupId ??
      groupIdsByKey.get(variant.groupKey) ??
      deriveUnusedId(`model:${variant.groupKey}/${foldText(variant.groupName)}`, (id) =>
        undoneGroupIds.has(id),
      );
    groupIdsByKey.set(variant.groupKey, groupId);
    return {
      groupId,
      groupName: mergeText(variant.groupName, saved?.groupName),
      size: mergeText(variant.size, saved?.size),
      color: mergeText(variant.color, saved?.color),
    };
  };
}

/** A product without a price asks for one at the sale, until a file gives it one. */
function mergeOpenPrice(imported: ImportedProduct, current: Product | undefined): boolean {
  const { isOpenPrice } = imported.fields;
  const { priceCents } = imported.presentations[0];
  if (!current) return Boolean(isOpenPrice) || priceCents === undefined;
  const gainsPrice = Boolean(priceCents) && getDefaultPresentation(current).priceCents === 0;
  return isOpenPrice ?? (current.isOpenPrice && !gainsPrice);
}

function mergeArchived(
  { fields, readers: [reader] }: ImportedProduct,
  current: Product | undefined,
  answer: ImportAnswers['archived_match'],
): boolean {
  if (fields.isArchived !== undefined || !current?.isArchived) return fields.isArchived ?? false;
  reader.addAssumption('archived_match');
  return answer === 'keep';
}

/** Returns a function that gives the details of a product after the import. A blank cell keeps the product's value. */
export function createDetailsMerger(
  matches: Map<ImportedProduct, Product>,
  answers: ImportAnswers,
  { products, unitLabels, suggestsTaxRates }: MergeContext,
) {
  const mergeVariant = createVariantMerger(matches, products);
  const assignCodes = createCodeAssigner(products);
  const resolveCategory = createCategoryResolver(products);

  /** A product keeps its spelling of its own category. */
  function mergeCategory({ fields }: ImportedProduct, current: Product | undefined): string {
    const { category = '' } = current ?? {};
    const importedCategory = resolveCategory(mergeText(fields.category ?? category, category));
    return importedCategory === resolveCategory(category) ? category : importedCategory;
  }

  function getAssumedTaxRate({ readers: [reader] }: ImportedProduct, details: ProductDetails) {
    const taxRate = suggestsTaxRates ? suggestTaxRate(details) : null;
    if (taxRate) reader.addAssumption('missing_tax_rate', 'taxRate', { value: taxRate });
    return answers.missing_tax_rate === 'suggested' ? taxRate : null;
  }

  return (
    imported: ImportedProduct,
    { productId, name, current }: { productId: string; name: string; current: Product | undefined },
  ): ProductDetails => {
    const fields = {
      ...(current ?? { ...DEFAULT_PRODUCT_DETAILS, ...imported.assumedFields }),
      ...imported.fields,
    };
    const baseUnit = current?.baseUnit ?? fields.baseUnit;
    const details = {
      ...fields,
      baseUnit,
      name: current ? mergeName(imported, name, current) : name,
      sku: mergeText(fields.sku, current?.sku),
      category: mergeCategory(imported, current),
      barcodes: mergeBarcodes(imported, current),
      variant: mergeVariant(imported, current),
      isOpenPrice: mergeOpenPrice(imported, current),
      isArchived: mergeArchived(imported, current, answers.archived_match),
      presentations: mergePresentations(imported, {
        productId,
        current,
        baseUnit,
        baseLabel: unitLabels[baseUnit],
      }),
    };
    if (!current) details.taxRate ??= getAssumedTaxRate(imported, details);
    return assignCodes(details, current, imported.readers[0]);
  };
}
