import { z } from 'zod';

import { formatVariantName, MAX_VARIANT_COUNT } from './variants';
import { normalizeBarcode } from '../core/barcode';
import { allowBlank, moneyTextSchema, nameSchema, quantityTextSchema } from '../core/fieldSchemas';
import { ONE_UNIT, type Milli } from '../core/units';
import { isMeasuredUnit } from '../shapes/measuredUnits';
import {
  barcodeSchema,
  baseUnitSchema,
  MAX_CODE_LENGTH,
  presentationKindSchema,
  productDetailsSchema,
} from '../shapes/product';

/** Returns the name of the product, outside the form, that already has a code. */
export interface CodeOwners {
  findBarcodeOwner(text: string): string | undefined;
  findScaleCodeOwner(scaleCode: number): string | undefined;
}

const { shape } = productDetailsSchema;
const trimmedTextSchema = z.string().trim();
/** `normalizeBarcodes` has already run, and left the saved codes as they are. */
const blankBarcodeSchema = allowBlank(barcodeSchema.out);

export const scaleCodeTextSchema = trimmedTextSchema
  .regex(/^\d{1,7}$/, 'invalid_scale_code')
  .transform(Number);

const fieldsSchema = z.object({
  ...productDetailsSchema.pick({
    name: true,
    category: true,
    pictogram: true,
    taxRate: true,
    iepsBasisPoints: true,
    tracksStock: true,
    isOpenPrice: true,
    isFavorite: true,
    isPublished: true,
  }).shape,
  baseUnit: baseUnitSchema,
  isBillPayment: z.boolean(),
  deposit: allowBlank(moneyTextSchema),
  barcodes: z.array(z.object({ text: blankBarcodeSchema })),
  /** The first is the default presentation. */
  presentations: z.array(
    z.object({
      presentationId: z.string(),
      kind: presentationKindSchema,
      label: nameSchema,
      factor: quantityTextSchema.refine((milli) => milli > 0, 'zero_factor'),
      price: moneyTextSchema,
      barcode: blankBarcodeSchema,
      /** It is priced in proportion to the default presentation, and changes with that price. */
      followsPrice: z.boolean(),
    }),
  ),
  cost: allowBlank(moneyTextSchema),
  startingStock: allowBlank(quantityTextSchema),
  lowStock: allowBlank(quantityTextSchema),
  sku: allowBlank(trimmedTextSchema.max(MAX_CODE_LENGTH, 'too_long')),
  scaleCode: allowBlank(scaleCodeTextSchema),
  satProductKey: allowBlank(trimmedTextSchema.pipe(shape.satProductKey.unwrap())),
  satUnitKey: allowBlank(trimmedTextSchema.toUpperCase().pipe(shape.satUnitKey.unwrap())),
  /** Read with `getColorPhotoId`. */
  colorPhotos: z.array(z.object({ color: z.string(), photoId: shape.photoId })),
  hasVariants: z.boolean(),
  sizes: z.array(z.string()),
  colors: z.array(z.string()),
  /** One cell per size and colour. */
  variants: z.array(
    z.object({
      /** Null for a variant that is not saved yet. */
      productId: z.string().nullable(),
      size: z.string(),
      color: z.string(),
      isOffered: z.boolean(),
      startingStock: allowBlank(quantityTextSchema),
      barcode: blankBarcodeSchema,
      /** Blank, like `cost`, selects the model's. */
      price: allowBlank(moneyTextSchema),
      cost: allowBlank(moneyTextSchema),
      /** The saved variant has no cost although the model has one, so a blank `cost` leaves it without. */
      lacksCost: z.boolean(),
    }),
  ),
});

export type ProductFormValues = z.input<typeof fieldsSchema>;
export type ProductForm = z.output<typeof fieldsSchema>;
export type VariantCell = ProductFormValues['variants'][number];

/** Only a single product that is sold by the piece can be a top-up or bill payment. */
export const canBeBillPayment = (values: Pick<ProductFormValues, 'baseUnit' | 'hasVariants'>) =>
  values.baseUnit === 'piece' && !values.hasVariants;

/** A top-up has a commission in place of a price, and no stock, container or storefront listing. */
function clearBillPaymentFields(values: ProductFormValues): ProductFormValues {
  if (!values.isBillPayment || !canBeBillPayment(values))
    return { ...values, isBillPayment: false };
  return {
    ...values,
    presentations: values.presentations.slice(0, 1),
    tracksStock: false,
    isOpenPrice: false,
    isPublished: false,
    deposit: null,
  };
}

/** Clears what the editor hides, so that an invisible field can neither block the save nor be saved. */
function clearHiddenFields(values: ProductFormValues): ProductFormValues {
  const { hasVariants, tracksStock, isOpenPrice } = values;
  return {
    ...values,
    barcodes: hasVariants ? [] : values.barcodes,
    presentations: values.presentations
      .slice(0, hasVariants ? 1 : undefined)
      .map((entry) => (isOpenPrice && !entry.price.trim() ? { ...entry, price: '0' } : entry)),
    startingStock: tracksStock && !hasVariants ? values.startingStock : null,
    lowStock: tracksStock ? values.lowStock : null,
    deposit: values.baseUnit === 'piece' ? values.deposit : null,
    sku: hasVariants ? null : values.sku,
    scaleCode: hasVariants ? null : values.scaleCode,
    variants: values.variants
      .filter(() => hasVariants)
      .map((cell) =>
        cell.isOffered
          ? { ...cell, startingStock: tracksStock ? cell.startingStock : null }
          : { ...cell, startingStock: null, barcode: null, price: null, cost: null },
      ),
  };
}

/** Format 1 stored a GS1 code as it was scanned. A saved code stays so, since another may have its plain form. */
function normalizeBarcodes(
  values: ProductFormValues,
  savedBarcodes: readonly string[],
): ProductFormValues {
  const normalize = (text: string | null) =>
    text === null || savedBarcodes.includes(text) ? text : normalizeBarcode(text);
  const normalizeEntry = <Entry extends { barcode: string | null }>(entry: Entry) => ({
    ...entry,
    barcode: normalize(entry.barcode),
  });
  return {
    ...values,
    barcodes: values.barcodes.map(({ text }) => ({ text: normalize(text) })),
    presentations: values.presentations.map(normalizeEntry),
    variants: values.variants.map(normalizeEntry),
  };
}

type AddIssue = (message: string, ...path: (string | number)[]) => void;

function checkCodes(form: ProductForm, owners: CodeOwners, addIssue: AddIssue): void {
  const barcodes = new Set<string>();
  const checkBarcode = (barcode: string | null, ...path: (string | number)[]) => {
    if (!barcode) return;
    if (owners.findBarcodeOwner(barcode)) addIssue('code_in_use', ...path);
    else if (barcodes.has(barcode)) addIssue('barcode_repeated', ...path);
    barcodes.add(barcode);
  };
  form.barcodes.forEach(({ text }, index) => checkBarcode(text, 'barcodes', index, 'text'));
  for (const list of ['presentations', 'variants'] as const)
    form[list].forEach(({ barcode }, index) => checkBarcode(barcode, list, index, 'barcode'));
  if (form.scaleCode !== null && owners.findScaleCodeOwner(form.scaleCode))
    addIssue('code_in_use', 'scaleCode');
}

function checkVariants(form: ProductForm, addIssue: AddIssue): void {
  const offeredCells = form.variants.filter((cell) => cell.isOffered);
  if (form.hasVariants && offeredCells.length === 0) addIssue('variants_required', 'sizes');
  if (offeredCells.length > MAX_VARIANT_COUNT) addIssue('too_many_variants', 'sizes');
  if (
    offeredCells.some((cell) => !nameSchema.safeParse(formatVariantName(form.name, cell)).success)
  )
    addIssue('too_long', 'name');
}

function checkWholePieces(form: ProductForm, addIssue: AddIssue): void {
  if (isMeasuredUnit(form.baseUnit)) return;
  const checkStock = (stockMilli: Milli | null, ...path: (string | number)[]) => {
    if (stockMilli && stockMilli % ONE_UNIT !== 0)
      addIssue('quantity_not_whole', ...path, 'startingStock');
  };
  checkStock(form.startingStock);
  form.variants.forEach((cell, index) => checkStock(cell.startingStock, 'variants', index));
}

export function createProductFormSchema(owners: CodeOwners, savedBarcodes: readonly string[] = []) {
  return z
    .custom<ProductFormValues>()
    .transform((values) =>
      normalizeBarcodes(clearHiddenFields(clearBillPaymentFields(values)), savedBarcodes),
    )
    .pipe(fieldsSchema)
    .superRefine((form, context) => {
      const addIssue: AddIssue = (message, ...path) =>
        context.addIssue({ code: 'custom', message, path });
      checkCodes(form, owners, addIssue);
      checkVariants(form, addIssue);
      checkWholePieces(form, addIssue);
    });
}
