import type { ProductFormValues, VariantCell } from './productForm';
import { getDefaultPresentation } from './productLists';
import { sortSizes, type VariantOptions } from './variants';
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

const formatCost = (costCents: Cents | null) =>
  costCents === null ? '' : formatMoneyInput(costCents);

function buildVariantCell(
  options: VariantOptions,
  { edited, variants }: ProductFormContext,
): VariantCell {
  const matches = variants.filter(
    ({ product: { variant } }) => variant?.size === options.size && variant.color === options.color,
  );
  const saved = matches.find(({ product }) => !product.isArchived) ?? matches[0];
  const cell = { ...options, isOffered: true, startingStock: '' };
  if (!saved || !edited) return { ...cell, productId: null, barcode: '', price: '', cost: '' };

  const { priceCents } = getDefaultPresentation(saved.product);
  const hasModelPrice = priceCents === getDefaultPresentation(edited.product).priceCents;
  return {
    ...cell,
    productId: saved.product.id,
    barcode: saved.product.barcodes[0] ?? '',
    price: hasModelPrice ? '' : formatMoneyInput(priceCents),
    cost: saved.costCents === edited.costCents ? '' : formatCost(saved.costCents),
  };
}

/** Returns one cell per colour and size. Cells that are already in `values.variants` keep what was typed. */
export function buildVariantGrid(
  { sizes, colors, variants }: Pick<ProductFormValues, 'sizes' | 'colors' | 'variants'>,
  context: ProductFormContext,
): VariantCell[] {
  if (sizes.length + colors.length === 0) return [];
  return (colors.length > 0 ? colors : ['']).flatMap((color) =>
    (sizes.length > 0 ? sizes : ['']).map(
      (size) =>
        variants.find((cell) => cell.size === size && cell.color === color) ??
        buildVariantCell({ size, color }, context),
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

/** `newProduct` fills the form when `context` has no edited product. */
export function buildProductFormValues(
  context: ProductFormContext,
  newProduct: { presentationId: string; presentationLabel: string; barcode?: string },
): ProductFormValues {
  const product = context.edited?.product;
  const details = product ?? DEFAULT_PRODUCT_DETAILS;
  const presentations = product
    ? getPresentations(product).map(({ id, kind, label, factorMilli, priceCents, barcode }) => ({
        presentationId: id,
        kind,
        label,
        factor: formatQuantityInput(factorMilli),
        price: product.isOpenPrice && priceCents === 0 ? '' : formatMoneyInput(priceCents),
        barcode,
      }))
    : [
        {
          presentationId: newProduct.presentationId,
          kind: 'piece' as const,
          label: newProduct.presentationLabel,
          factor: '1',
          price: '',
          barcode: null,
        },
      ];
  const barcodes = details.barcodes.length > 0 ? details.barcodes : [newProduct.barcode ?? ''];
  return {
    name: product?.variant?.groupName ?? product?.name ?? '',
    category: details.category,
    baseUnit: details.baseUnit,
    taxRate: details.taxRate,
    iepsBasisPoints: details.iepsBasisPoints,
    tracksStock: details.tracksStock,
    isOpenPrice: details.isOpenPrice,
    isFavorite: details.isFavorite,
    isPublished: details.isPublished,
    barcodes: barcodes.map((text) => ({ text })),
    presentations,
    cost: formatCost(context.edited?.costCents ?? null),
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
