import { isPricedInProportion } from './pricing';
import type { ProductFormValues, VariantCell } from './productForm';
import { getDefaultPresentation } from './productLists';
import { createOptionRenamer, sortSizes, type VariantOptions } from './variants';
import { groupBy } from '../core/arrays';
import { formatMoneyInput, formatQuantityInput } from '../core/numberText';
import type { Cents } from '../core/units';
import type { StoreDocument } from '../documents/types';
import { DEFAULT_PRODUCT_DETAILS, getPresentations } from '../shapes/product';

/** A product as it was when the editor opened. `costCents` is null when unset or hidden from the member. */
export interface EditedProduct {
  product: StoreDocument<'products'>;
  costCents: Cents | null;
}

export interface ProductFormContext {
  /** Undefined for a new product. */
  edited?: EditedProduct;
  /** Every variant of the edited product's model, archived ones included. */
  variants: EditedProduct[];
}

/** Whether `product` is the edited product or a variant of the edited model. */
export function isEditedProduct(product: EditedProduct['product'], { edited }: ProductFormContext) {
  const groupId = edited?.product.variant?.groupId;
  return groupId ? product.variant?.groupId === groupId : product.id === edited?.product.id;
}

const formatCost = (costCents: Cents | null) =>
  costCents === null ? '' : formatMoneyInput(costCents);

const getPrice = ({ product }: EditedProduct) => getDefaultPresentation(product).priceCents;

/** The first of the most frequent values. */
function getMode<Value>(values: readonly Value[]): Value | undefined {
  const groups = [...groupBy(values, (value) => value).values()];
  return groups.sort((first, second) => second.length - first.length)[0]?.[0];
}

/** A model's price and cost are those of most of its variants, whichever of them opened the editor. */
function getModelPricing({ edited, variants }: ProductFormContext) {
  const offered = variants.filter(({ product }) => !product.isArchived);
  const products = offered.length > 0 ? offered : edited ? [edited] : [];
  const costs = products.map(({ costCents }) => costCents);
  // In a tie, a known cost takes precedence over no cost.
  costs.sort((first, second) => Number(first === null) - Number(second === null));
  return { priceCents: getMode(products.map(getPrice)), costCents: getMode(costs) ?? null };
}

function buildSavedCell(saved: EditedProduct, context: ProductFormContext) {
  const model = getModelPricing(context);
  return {
    productId: saved.product.id,
    barcode: saved.product.barcodes[0] ?? '',
    price: getPrice(saved) === model.priceCents ? '' : formatMoneyInput(getPrice(saved)),
    cost: saved.costCents === model.costCents ? '' : formatCost(saved.costCents),
    lacksCost: saved.costCents === null && model.costCents !== null,
  };
}

const NEW_CELL = { productId: null, barcode: '', price: '', cost: '', lacksCost: false };

/** The cell of the saved variant that has `options`, archived or not, unless one of `otherCells` holds it. */
function buildVariantCell(
  options: VariantOptions,
  context: ProductFormContext,
  otherCells: readonly VariantCell[],
): VariantCell {
  const matches = context.variants.filter(
    ({ product: { id, variant } }) =>
      variant?.size === options.size &&
      variant.color === options.color &&
      !otherCells.some(({ productId }) => productId === id),
  );
  const saved = matches.find(({ product }) => !product.isArchived) ?? matches[0];
  const fields = saved ? buildSavedCell(saved, context) : NEW_CELL;
  return { ...options, ...fields, isOffered: true, startingStock: '' };
}

/**
 * Returns one cell per colour and size. A cell that is already in `values.variants` keeps its product and what was
 * typed, also when its size or colour is renamed, or the model gains its first one or loses its last.
 */
export function buildVariantGrid(
  { sizes, colors, variants }: Pick<ProductFormValues, 'sizes' | 'colors' | 'variants'>,
  context: ProductFormContext,
): VariantCell[] {
  if (sizes.length + colors.length === 0) return [];
  const gridSizes = sizes.length > 0 ? sizes : [''];
  const gridColors = colors.length > 0 ? colors : [''];
  const renameSize = createOptionRenamer(
    variants.map(({ size }) => size),
    gridSizes,
  );
  const renameColor = createOptionRenamer(
    variants.map(({ color }) => color),
    gridColors,
  );
  const keptCells = variants
    .map((cell) => ({ ...cell, size: renameSize(cell.size), color: renameColor(cell.color) }))
    .filter(({ size, color }) => gridSizes.includes(size) && gridColors.includes(color));
  return gridColors.flatMap((color) =>
    gridSizes.map(
      (size) =>
        keptCells.find((cell) => cell.size === size && cell.color === color) ??
        buildVariantCell({ size, color }, context, keptCells),
    ),
  );
}

function buildVariantValues(context: ProductFormContext) {
  const products = context.variants
    .map(({ product }) => product)
    .filter((product) => !product.isArchived);
  const options = products.flatMap(({ variant }) => variant ?? []);
  // An imported model can mix blank and named options, so a blank stays unless it is the only one.
  const listOptions = (name: keyof VariantOptions) =>
    options.some((option) => option[name])
      ? [...new Set(options.map((option) => option[name]))]
      : [];
  const axes = { sizes: sortSizes(listOptions('size')), colors: listOptions('color') };
  const variants = buildVariantGrid({ ...axes, variants: [] }, context).map((cell) => ({
    ...cell,
    isOffered: products.some(({ id }) => id === cell.productId),
  }));
  return { ...axes, variants };
}

function buildPresentationValues(product: EditedProduct['product'], modelPriceCents?: Cents) {
  const base = getDefaultPresentation(product);
  return getPresentations(product).map((presentation) => {
    const { id, kind, label, factorMilli, barcode } = presentation;
    const priceCents = (id === base.id ? modelPriceCents : undefined) ?? presentation.priceCents;
    return {
      presentationId: id,
      kind,
      label,
      factor: formatQuantityInput(factorMilli),
      price: product.isOpenPrice && priceCents === 0 ? '' : formatMoneyInput(priceCents),
      barcode,
      followsPrice: isPricedInProportion(presentation, base),
    };
  });
}

/** The photo of each saved colour. An archived variant's counts only when no size of its colour is on sale. */
function listColorPhotos({ edited, variants }: ProductFormContext) {
  if (!edited) return [];
  const products = (edited.product.variant ? variants : [edited]).map(({ product }) => product);
  return [...groupBy(products, ({ variant }) => variant?.color ?? '')].map(([color, sizes]) => {
    const offeredSizes = sizes.filter(({ isArchived }) => !isArchived);
    const source = (offeredSizes.length > 0 ? offeredSizes : sizes).find(({ photoId }) => photoId);
    return { color, photoId: source?.photoId ?? null };
  });
}

/** `newProduct` fills the form when `context` has no edited product. */
export function buildProductFormValues(
  context: ProductFormContext,
  newProduct: { presentationId: string; presentationLabel: string; barcode?: string },
): ProductFormValues {
  const product = context.edited?.product;
  const details = product ?? DEFAULT_PRODUCT_DETAILS;
  const model = getModelPricing(context);
  const presentations = product
    ? buildPresentationValues(product, model.priceCents)
    : [
        {
          presentationId: newProduct.presentationId,
          kind: 'piece' as const,
          label: newProduct.presentationLabel,
          factor: '1',
          price: '',
          barcode: null,
          followsPrice: true,
        },
      ];
  const barcodes = details.barcodes.length > 0 ? details.barcodes : [newProduct.barcode ?? ''];
  return {
    name: product?.variant?.groupName ?? product?.name ?? '',
    category: details.category,
    baseUnit: details.baseUnit,
    pictogram: details.pictogram,
    colorPhotos: listColorPhotos(context),
    taxRate: details.taxRate,
    iepsBasisPoints: details.iepsBasisPoints,
    tracksStock: details.tracksStock,
    isOpenPrice: details.isOpenPrice,
    isBillPayment: details.isBillPayment ?? false,
    deposit: details.depositCents ? formatMoneyInput(details.depositCents) : '',
    isFavorite: details.isFavorite,
    isPublished: details.isPublished,
    barcodes: barcodes.map((text) => ({ text })),
    presentations,
    cost: formatCost(model.costCents),
    startingStock: '',
    lowStock: details.lowStockMilli === null ? '' : formatQuantityInput(details.lowStockMilli),
    sku: details.sku ?? '',
    scaleCode: String(details.scaleCode ?? ''),
    satProductKey: details.satProductKey ?? '',
    satUnitKey: details.satUnitKey ?? '',
    hasVariants: details.variant !== null,
    ...buildVariantValues(context),
  };
}
