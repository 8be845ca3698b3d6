import type { Assumption, AssumptionKind, ImportAnswers } from './assumptions';
import { listColumnAssumptions, omitFields } from './columnAssumptions';
import { findRepeatedNames, removeDuplicateCodes } from './duplicates';
import type { ImportField } from './importColumns';
import { createProductIdAllocator, matchProducts } from './matchProducts';
import { createDetailsMerger, type MergeContext } from './mergeDetails';
import { createWholesalePlanner, type PlannedWholesale } from './planWholesale';
import { ProductRowCache } from './ProductRowCache';
import type { ImportedProduct } from './readProduct';
import type { ImportInput } from './RowReader';
import type { SkippedRow, SkipReason } from './skippedRow';
import { createStageListener, forEachInSlices, ignoreSlice, type SliceListener } from './slices';
import { calculateUnitLoss } from '../catalog/pricing';
import {
  buildNewCost,
  buildProductCreate,
  buildProductUpdates,
  type CreateId,
} from '../catalog/productChanges';
import type { ProductChange } from '../catalog/productItems';
import { getDefaultPresentation } from '../catalog/productLists';
import { deriveId } from '../core/derivedId';
import { foldText, getNameKey } from '../core/text';
import type { Cents, Milli } from '../core/units';
import type { StoreDocument } from '../documents/types';
import type { ProductDetails } from '../shapes/product';

type Product = StoreDocument<'products'>;

export interface ImportContext extends MergeContext {
  promotions: readonly StoreDocument<'promotions'>[];
  suppliers: readonly StoreDocument<'suppliers'>[];
  /** The fields that the member's permissions or the store's plan do not allow. Their columns are not read. */
  lockedFields: readonly ImportField[];
  canCountStock: boolean;
  getCost(product: Product): Cents | null;
  getStock(product: Product): Milli | null;
  createId: CreateId;
}

export interface PlannedProduct {
  row: number;
  productId: string;
  /** The product as it will be after the import. */
  details: ProductDetails;
  /** Undefined for a new product. */
  current: Product | undefined;
  currentCostCents: Cents | null;
  /** Undefined when the store already has the product as the file describes it. */
  change: ProductChange | undefined;
  /** The count that replaces an existing product's stock. */
  count: { currentMilli: Milli | null; countedMilli: Milli } | undefined;
  wholesale: PlannedWholesale | undefined;
  /** The supplier that the product gains. */
  supplier: { id: string; name: string } | undefined;
}

export const isProductChanged = ({ change, count, wholesale }: PlannedProduct) =>
  Boolean(change ?? count ?? wholesale);

/** Whether the import saves the product with a price that its cost, new or current, exceeds. */
export function isPlannedBelowCost({ change, details, currentCostCents }: PlannedProduct): boolean {
  const costCents = change?.cost?.costCents ?? currentCostCents;
  if (!change || costCents === null || details.isOpenPrice) return false;
  return Object.values(details.presentations).some(
    (price) => calculateUnitLoss(price, costCents) > 0,
  );
}

/** What the review shows of any import, besides its records. */
export interface ImportReview {
  assumptions: Assumption[];
  skippedRows: SkippedRow[];
}

export interface ProductImportPlan extends ImportReview {
  products: PlannedProduct[];
}

export interface PlanningOptions {
  onSlice?: SliceListener;
  /** Shared between the plans of one file. */
  rowCache?: ProductRowCache;
}

/** The share of a first plan's time at which each stage ends. */
const READING_END_RATIO = 0.5;
const MATCHING_END_RATIO = 0.6;

/** An existing product keeps its unit and its tracking, so these are not assumed of it. */
const NEW_PRODUCT_KINDS: AssumptionKind[] = [
  'fractional_stock',
  'fractional_pieces',
  'unknown_unit',
];

/** A price by the dozen or by the kilo must not replace that of a product sold by the piece. */
function hasOtherUnit({ unit, fields, presentations }: ImportedProduct, current: Product): boolean {
  // Format 1 imported litres and metres as pieces with that label.
  const isSameLabel =
    foldText(getDefaultPresentation(current).label) === foldText(unit?.label ?? '');
  if (isSameLabel && presentations[0].label === undefined) return false;
  if (unit?.kind === 'multiple' && presentations[0].label === undefined) return true;
  return fields.baseUnit !== undefined && fields.baseUnit !== current.baseUnit;
}

/** Returns `imported` without the cells that cannot apply to the existing product `current`. */
function restrictToProduct(imported: ImportedProduct, current: Product): ImportedProduct {
  const [reader] = imported.readers;
  reader.assumptions = reader.assumptions
    .filter(({ kind }) => !NEW_PRODUCT_KINDS.includes(kind))
    .filter(({ kind }) => kind !== 'stock_text' || current.tracksStock)
    .map((other) => (other.kind === 'stock_text' ? { ...other, kind: 'unreadable_cell' } : other));
  if (!hasOtherUnit(imported, current)) return imported;

  reader.addAssumption('unit_mismatch', 'unit');
  const { lowStockMilli: _lowStockMilli, ...fields } = imported.fields;
  const unitValues = { costCents: undefined, stockMilli: undefined, wholesale: undefined };
  return { ...imported, ...unitValues, fields, presentations: [{}] };
}

/** Returns a function that gives a supplier's name the store's supplier, or the id that a new one gets. */
function createSupplierResolver(suppliers: ImportContext['suppliers']) {
  const suppliersByKey = new Map(
    [...suppliers]
      .sort((first, second) => Number(second.isArchived) - Number(first.isArchived))
      .map(({ id, name }) => [getNameKey(name), { id, name }]),
  );
  return (name: string) => {
    const key = getNameKey(name);
    const supplier = suppliersByKey.get(key) ?? { id: deriveId(`supplier:${key}`), name };
    suppliersByKey.set(key, supplier);
    return supplier;
  };
}

function planCount(
  { stockMilli, readers: [reader] }: ImportedProduct,
  current: Product,
  answer: ImportAnswers['different_stock'],
  { canCountStock, getStock }: ImportContext,
): PlannedProduct['count'] {
  const currentMilli = getStock(current);
  if (!canCountStock || stockMilli === undefined || stockMilli === currentMilli) return undefined;
  reader.addAssumption('different_stock', 'stock');
  if (answer === 'keep') return undefined;
  if (stockMilli < 0) return reader.addAssumption('omitted_value', 'stock');
  return { currentMilli, countedMilli: stockMilli };
}

function buildChange(
  { costCents, stockMilli }: ImportedProduct,
  planned: Omit<PlannedProduct, 'change'>,
  createId: CreateId,
): ProductChange | undefined {
  const { productId, details, current, supplier } = planned;
  const supplierLink = supplier && { suppliers: { [supplier.id]: true } };
  if (!current) {
    const product = { details, costCents: costCents ?? null, stockMilli: stockMilli ?? null };
    // The cost version's id stays random: cashiers read it, and could recover the cost from a derived one.
    return {
      ...buildProductCreate(product, createId, productId),
      ...supplierLink,
      isImported: true,
    };
  }
  const isCostChanged = costCents !== undefined && costCents !== planned.currentCostCents;
  const cost = isCostChanged ? buildNewCost(costCents, createId) : null;
  const [update] = buildProductUpdates(current, details, cost);
  if (!supplierLink) return update;
  return {
    ...(update ?? { op: 'update', productId, details: {}, presentations: {}, cost: null }),
    ...supplierLink,
  };
}

/** Decides what importing a file of products does to the store. Importing it again changes nothing. */
export async function planProductImport(
  input: ImportInput,
  context: ImportContext,
  { onSlice = ignoreSlice, rowCache = new ProductRowCache() }: PlanningOptions = {},
): Promise<ProductImportPlan> {
  const { answers } = input;
  const mapping = omitFields(input.mapping, context.lockedFields);
  const { index, products, skippedRows } = await rowCache.readRows(
    { ...input, mapping },
    context.products,
    createStageListener(onSlice, 0, READING_END_RATIO),
  );
  const repeatedProducts = findRepeatedNames(products);
  await onSlice(READING_END_RATIO);
  removeDuplicateCodes(products, index, answers.duplicate_code);
  const matches = await matchProducts(
    products,
    index,
    answers.reused_key,
    createStageListener(onSlice, READING_END_RATIO, MATCHING_END_RATIO),
  );
  const allocateProductId = createProductIdAllocator(index);
  const mergeDetails = createDetailsMerger(matches, answers, context);
  const planWholesale = createWholesalePlanner(context.promotions, answers.wholesale_minimum);
  const resolveSupplier = createSupplierResolver(context.suppliers);

  /** Asks the questions whose answer can leave a new product out. */
  function isDeclined(imported: ImportedProduct): boolean {
    const [reader] = imported.readers;
    const isRepeated = repeatedProducts.has(imported);
    if (isRepeated) reader.addAssumption('duplicate_name');
    if (isRepeated && answers.duplicate_name === 'skip') return true;
    const lacksPrice =
      imported.presentations[0].priceCents === undefined && !imported.fields.isOpenPrice;
    if (lacksPrice) reader.addAssumption('missing_price');
    return lacksPrice && answers.missing_price === 'skip';
  }

  function planProduct(source: ImportedProduct): PlannedProduct | SkipReason {
    const current = matches.get(source);
    const name = source.fields.name ?? current?.name;
    if (!name) return 'missing_name';
    if (!current && isDeclined(source)) return 'declined';

    const imported = current ? restrictToProduct(source, current) : source;
    const productId = current?.id ?? allocateProductId(imported);
    const details = mergeDetails(imported, { productId, name, current });
    const supplier = imported.supplierName ? resolveSupplier(imported.supplierName) : undefined;
    const planned = {
      row: imported.readers[0].source.row,
      productId,
      details,
      current,
      currentCostCents: current ? context.getCost(current) : null,
      count:
        current && details.tracksStock
          ? planCount(imported, current, answers.different_stock, context)
          : undefined,
      wholesale: planWholesale(imported, { productId, details }),
      supplier: supplier && !current?.supplierIds?.includes(supplier.id) ? supplier : undefined,
    };
    return { ...planned, change: buildChange(imported, planned, context.createId) };
  }

  const plannedProducts: PlannedProduct[] = [];
  const assumptions = listColumnAssumptions(input, context.lockedFields);
  await forEachInSlices(
    products,
    createStageListener(onSlice, MATCHING_END_RATIO, 1),
    (imported) => {
      const planned = planProduct(imported);
      const isSkipped = typeof planned === 'string';
      if (!isSkipped) plannedProducts.push(planned);
      const name = isSkipped ? imported.fields.name : planned.details.name;
      for (const reader of imported.readers) {
        if (isSkipped) skippedRows.push(reader.buildSkippedRow(planned));
        if (name) assumptions.push(...reader.assumptions.map((other) => ({ ...other, name })));
      }
    },
  );
  return {
    products: plannedProducts,
    assumptions,
    skippedRows: skippedRows.sort((first, second) => first.row - second.row),
  };
}
