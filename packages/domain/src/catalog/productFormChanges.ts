import { getColorPhotoId } from './colorPhotos';
import { repricePresentations } from './pricing';
import {
  buildNewCost,
  buildProductCreate,
  buildProductUpdates,
  type CreateId,
} from './productChanges';
import type { ProductForm } from './productForm';
import type { EditedProduct, ProductFormContext } from './productFormValues';
import type { ProductChange } from './productItems';
import { formatVariantName } from './variants';
import { pickChangedFields } from '../core/changedFields';
import { ZERO_CENTS, type Cents } from '../core/units';
import { DEFAULT_PRODUCT_DETAILS, type ProductDetails } from '../shapes/product';

/** The fields that all variants of a model have in common. */
function getSharedFields(form: ProductForm, edited: EditedProduct | undefined) {
  const { isBillPayment, deposit } = form;
  return {
    // These two are absent from a product that never had them.
    ...((isBillPayment || edited?.product.isBillPayment) && { isBillPayment }),
    ...((deposit || edited?.product.depositCents) && { depositCents: deposit || null }),
    category: form.category,
    baseUnit: form.baseUnit,
    pictogram: form.pictogram,
    taxRate: form.taxRate,
    iepsBasisPoints: form.iepsBasisPoints,
    lowStockMilli: form.lowStock,
    tracksStock: form.tracksStock,
    isOpenPrice: form.isOpenPrice,
    isFavorite: form.isFavorite,
    isPublished: form.isPublished,
    satProductKey: form.satProductKey,
    satUnitKey: form.satUnitKey,
  };
}

function buildPresentations(
  entries: ProductForm['presentations'],
): ProductDetails['presentations'] {
  return Object.fromEntries(
    entries.map(({ presentationId, kind, label, factor, price, barcode }, sortIndex) => [
      presentationId,
      { kind, label, factorMilli: factor, priceCents: price, barcode, sortIndex },
    ]),
  );
}

function buildUpdates(
  saved: EditedProduct,
  { costCents, ...fields }: Partial<ProductDetails> & { costCents: Cents | null },
  createId: CreateId,
): ProductChange[] {
  // Cost versions cannot be removed, so a cleared cost becomes 0.
  const isCostChanged = costCents !== saved.costCents;
  const cost = buildNewCost(isCostChanged ? (costCents ?? ZERO_CENTS) : null, createId);
  return buildProductUpdates(saved.product, fields, cost);
}

function buildSingleChanges(
  form: ProductForm,
  { edited }: ProductFormContext,
  createId: CreateId,
): ProductChange[] {
  const fields = {
    ...getSharedFields(form, edited),
    name: form.name,
    barcodes: form.barcodes.flatMap(({ text }) => text ?? []),
    photoId: getColorPhotoId(form.colorPhotos, ''),
    sku: form.sku,
    scaleCode: form.scaleCode,
    presentations: buildPresentations(form.presentations),
  };
  if (edited) return buildUpdates(edited, { ...fields, costCents: form.cost }, createId);
  const details = { ...DEFAULT_PRODUCT_DETAILS, ...fields };
  return [
    buildProductCreate({ details, costCents: form.cost, stockMilli: form.startingStock }, createId),
  ];
}

/** The variants that saving `form` archives. */
export function listDroppedVariants(form: ProductForm, variants: readonly EditedProduct[]) {
  const offeredIds = form.variants.flatMap((cell) => (cell.isOffered ? cell.productId : []));
  return variants
    .map(({ product }) => product)
    .filter(({ id, isArchived }) => !isArchived && !offeredIds.includes(id));
}

function buildVariantChanges(
  form: ProductForm,
  { edited, variants }: ProductFormContext,
  createId: CreateId,
): ProductChange[] {
  const groupId = edited?.product.variant?.groupId ?? createId();
  const sharedFields = getSharedFields(form, edited);
  const changedFields = edited && pickChangedFields<ProductDetails>(edited.product, sharedFields);
  const offeredCells = form.variants.filter((cell) => cell.isOffered);

  const cellChanges = offeredCells.flatMap(({ size, color, ...cell }) => {
    const fields = {
      name: formatVariantName(form.name, { size, color }),
      variant: { groupId, groupName: form.name, size, color },
      photoId: getColorPhotoId(form.colorPhotos, color),
    };
    const barcodes = cell.barcode ? [cell.barcode] : [];
    const costCents = cell.cost ?? (cell.lacksCost ? null : form.cost);
    const priceCents = cell.price ?? form.presentations[0]?.price ?? ZERO_CENTS;
    const saved = variants.find(({ product }) => product.id === cell.productId);

    if (!saved) {
      const presentations = buildPresentations(
        form.presentations.map((entry) => ({
          ...entry,
          presentationId: createId(),
          price: priceCents,
          barcode: null,
        })),
      );
      const details = {
        ...DEFAULT_PRODUCT_DETAILS,
        ...sharedFields,
        ...fields,
        barcodes,
        presentations,
      };
      return buildProductCreate({ details, costCents, stockMilli: cell.startingStock }, createId);
    }

    const updatedFields = {
      ...changedFields,
      ...fields,
      barcodes: [...new Set([...barcodes, ...saved.product.barcodes.slice(1)])],
      presentations: repricePresentations(saved.product, priceCents),
      isArchived: false,
      costCents,
    };
    return buildUpdates(saved, updatedFields, createId);
  });

  const archivings = listDroppedVariants(form, variants).flatMap((product) =>
    buildProductUpdates(product, { isArchived: true }),
  );
  return [...cellChanges, ...archivings];
}

/** Returns what saving the editor changes. A variant that is no longer offered is archived. */
export function buildProductFormChanges(
  form: ProductForm,
  context: ProductFormContext,
  createId: CreateId,
): ProductChange[] {
  return form.hasVariants
    ? buildVariantChanges(form, context, createId)
    : buildSingleChanges(form, context, createId);
}
