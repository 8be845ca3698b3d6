import type { ColumnMapping } from './importColumns';
import type { ImportTable } from './importTable';
import {
  createProductIdAllocator,
  getPlainBarcode,
  indexCatalog,
  matchProducts,
  type CatalogIndex,
} from './matchProducts';
import type { ImportedProduct } from './readProduct';
import { readProducts, skipRows } from './readProducts';
import { getSkipCause, SkipError, type SkippedRow } from './skippedRow';
import { createCategoryResolver } from '../catalog/categories';
import { repricePresentations } from '../catalog/pricing';
import {
  buildNewCost,
  buildProductCreate,
  buildProductUpdates,
  type CreateId,
} from '../catalog/productChanges';
import type { ProductChange } from '../catalog/productItems';
import { getAllBarcodes, getDefaultPresentation } from '../catalog/productLists';
import { deriveId, deriveUnusedId } from '../core/derivedId';
import { formatQuantityInput } from '../core/numberText';
import { foldText } from '../core/text';
import { ONE_UNIT, ZERO_CENTS, type Cents } from '../core/units';
import type { StoreDocument } from '../documents/types';
import {
  BASE_PRESENTATION_KINDS,
  DEFAULT_PRODUCT_DETAILS,
  getPresentations,
  MAX_BARCODE_COUNT,
  MAX_PRESENTATION_COUNT,
  type BaseUnit,
  type ProductDetails,
} from '../shapes/product';

type Product = StoreDocument<'products'>;

export interface ImportContext {
  /** Every product of the store, archived ones included. */
  products: readonly Product[];
  getCost(product: Product): Cents | null;
  createId: CreateId;
  /** The label of a base unit's own presentation, in the app's language. */
  unitLabels: Record<BaseUnit, string>;
}

export interface PlannedProduct {
  row: number;
  /** The product as it will be after the import. */
  details: ProductDetails;
  /** Undefined for a new product. */
  current: Product | undefined;
  /** Undefined when the store already has the product as the file describes it. */
  change: ProductChange | undefined;
}

export interface ImportPlan {
  products: PlannedProduct[];
  skippedRows: SkippedRow[];
}

/** Updates the presentations that have the file's labels and adds the others. It removes none. */
function mergePresentations(
  imported: ImportedProduct,
  { productId, current }: { productId: string; current: Product | undefined },
  { unitLabels }: ImportContext,
): ProductDetails['presentations'] {
  const [{ label, priceCents }] = imported.presentations;
  if (current && label === undefined)
    return priceCents === undefined
      ? current.presentations
      : repricePresentations(current, priceCents);

  const baseUnit = current?.baseUnit ?? imported.fields.baseUnit ?? 'piece';
  const presentations = { ...current?.presentations };
  const unmatched = new Set(current && getPresentations(current));
  let nextSortIndex = Math.max(-1, ...[...unmatched].map(({ sortIndex }) => sortIndex)) + 1;

  for (const fields of imported.presentations) {
    const match = [...unmatched].find(
      (saved) => foldText(saved.label) === foldText(fields.label ?? ''),
    );
    if (match) {
      const { id, ...saved } = match;
      presentations[id] = { ...saved, ...fields };
      unmatched.delete(match);
    } else {
      if (fields.priceCents === undefined && !imported.fields.isOpenPrice)
        throw new SkipError({ reason: 'missing_price' });
      const id = deriveUnusedId(
        `${productId}/${fields.label ?? ''}`,
        (other) => other in presentations,
      );
      presentations[id] = {
        kind: BASE_PRESENTATION_KINDS[baseUnit],
        label: imported.unit?.label ?? unitLabels[baseUnit],
        factorMilli: ONE_UNIT,
        priceCents: ZERO_CENTS,
        barcode: null,
        sortIndex: nextSortIndex++,
        ...fields,
      };
    }
  }
  return presentations;
}

function checkDetails(
  details: ProductDetails,
  current: Product | undefined,
  index: CatalogIndex,
): void {
  if (details.barcodes.length > MAX_BARCODE_COUNT)
    throw new SkipError({ reason: 'too_many_values', field: 'barcode' });
  if (Object.keys(details.presentations).length > MAX_PRESENTATION_COUNT)
    throw new SkipError({ reason: 'too_many_values', field: 'presentationLabel' });
  if (current && details.baseUnit !== current.baseUnit)
    throw new SkipError({ reason: 'unit_mismatch' });
  if (details.isArchived) return;

  function checkCode(code: string | number, owners: Product[] | undefined): void {
    const owner = owners?.find((product) => product !== current && !product.isArchived);
    if (owner)
      throw new SkipError({ reason: 'code_in_use', value: String(code), otherName: owner.name });
  }
  for (const barcode of getAllBarcodes(details)) checkCode(barcode, index.byBarcode.get(barcode));
  if (details.scaleCode !== null)
    checkCode(details.scaleCode, index.byScaleCode.get(details.scaleCode));
}

function buildChange(
  { fields, costCents, stockMilli }: ImportedProduct,
  {
    productId,
    details,
    current,
  }: Pick<PlannedProduct, 'details' | 'current'> & { productId: string },
  { getCost, createId }: ImportContext,
): ProductChange | undefined {
  if (current) {
    const isCostChanged = costCents !== undefined && costCents !== getCost(current);
    return buildProductUpdates(
      current,
      details,
      isCostChanged ? buildNewCost(costCents, createId) : null,
    )[0];
  }
  if (!fields.baseUnit && stockMilli && stockMilli % ONE_UNIT !== 0)
    throw new SkipError({ reason: 'fractional_pieces', value: formatQuantityInput(stockMilli) });
  const creation = buildProductCreate(
    { details, costCents: costCents ?? null, stockMilli: stockMilli ?? null },
    // The cost version's id stays random: cashiers read it, and could recover the cost from a derived one.
    createId,
    productId,
  );
  return { ...creation, isImported: true };
}

/** A price by the dozen must not replace that of a product sold by the piece. */
function checkUnit({ unit, presentations }: ImportedProduct, current: Product | undefined): void {
  if (!current || unit?.kind !== 'multiple' || presentations[0].label !== undefined) return;
  if (foldText(getDefaultPresentation(current).label) !== foldText(unit.label))
    throw new SkipError({ reason: 'unit_mismatch' });
}

function mergeBarcodes(imported: ImportedProduct, current: Product | undefined): string[] {
  const { barcodes = [] } = current ?? {};
  const plainBarcodes = barcodes.map(getPlainBarcode);
  return [...barcodes, ...imported.barcodes.filter((barcode) => !plainBarcodes.includes(barcode))];
}

/** Returns a function that gives one `variant` field to each product, joining the models that the store has. */
function createVariantBuilder(matches: Map<ImportedProduct, Product>) {
  const groupIdsByKey = new Map<string, string>();
  for (const [{ variant }, product] of matches)
    if (variant && product.variant) groupIdsByKey.set(variant.groupKey, product.variant.groupId);

  return (
    { variant }: ImportedProduct,
    current: Product | undefined,
  ): ProductDetails['variant'] => {
    if (!variant) return current?.variant ?? null;
    const { groupKey, ...fields } = variant;
    const groupId =
      current?.variant?.groupId ??
      groupIdsByKey.get(groupKey) ??
      deriveId(`model:${groupKey}/${foldText(fields.groupName)}`);
    groupIdsByKey.set(groupKey, groupId);
    return { ...fields, groupId };
  };
}

/**
 * Decides what importing `table` does to the store. A blank cell keeps the product's value, and stock is set
 * only on new products, so importing a file again changes nothing.
 */
export function planImport(
  table: ImportTable,
  mapping: ColumnMapping,
  context: ImportContext,
): ImportPlan {
  const { products, skippedRows } = readProducts(table, mapping);
  const index = indexCatalog(context.products);
  const matches = matchProducts(
    products.map(({ product }) => product),
    index,
  );
  const buildVariant = createVariantBuilder(matches);
  const allocateProductId = createProductIdAllocator(index);
  const resolveCategory = createCategoryResolver(context.products);

  /** A product keeps its spelling of its own category, so that an unedited export changes nothing. */
  function mergeCategory({ fields }: ImportedProduct, current: Product | undefined): string {
    const { category = '' } = current ?? {};
    const importedCategory = resolveCategory(fields.category ?? category);
    return importedCategory === resolveCategory(category) ? category : importedCategory;
  }

  function planProduct(imported: ImportedProduct): PlannedProduct {
    const current = matches.get(imported);
    const name = imported.fields.name ?? current?.name;
    if (!name) throw new SkipError({ reason: 'missing_name' });
    checkUnit(imported, current);
    const productId = current?.id ?? allocateProductId(imported);
    const details: ProductDetails = {
      ...(current ?? DEFAULT_PRODUCT_DETAILS),
      ...imported.fields,
      name,
      category: mergeCategory(imported, current),
      barcodes: mergeBarcodes(imported, current),
      variant: buildVariant(imported, current),
      presentations: mergePresentations(imported, { productId, current }, context),
    };
    checkDetails(details, current, index);
    return {
      row: imported.row,
      details,
      current,
      change: buildChange(imported, { productId, details, current }, context),
    };
  }

  const plannedProducts: PlannedProduct[] = [];
  for (const { product, readers } of products) {
    try {
      plannedProducts.push(planProduct(product));
    } catch (error) {
      skippedRows.push(...skipRows(readers, getSkipCause(error)));
    }
  }
  return {
    products: plannedProducts,
    skippedRows: skippedRows.sort((first, second) => first.row - second.row),
  };
}
