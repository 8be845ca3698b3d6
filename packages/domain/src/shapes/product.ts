import { z } from 'zod';

import { normalizeBarcode } from '../core/barcode';
import { idSchema, nameSchema } from '../core/fieldSchemas';
import { nonNegativeQuantitySchema, positiveQuantitySchema, priceSchema } from '../core/units';

export const MAX_PRESENTATION_COUNT = 12;
export const MAX_BARCODE_COUNT = 20;
export const MAX_CODE_LENGTH = 64;
export const MAX_CATEGORY_LENGTH = 60;
export const MAX_IEPS_BASIS_POINTS = 20_000;
export const MAX_VARIANT_OPTION_LENGTH = 40;

export const baseUnitSchema = z.enum(['piece', 'kg', 'm', 'l']);
export type BaseUnit = z.infer<typeof baseUnitSchema>;

export const taxRateSchema = z.enum(['iva16', 'iva8', 'iva0', 'exempt']);
export type TaxRate = z.infer<typeof taxRateSchema>;

/** The IEPS rate included in the price, in hundredths of a percent: 800 is 8%. */
export const iepsBasisPointsSchema = z.int().min(0).max(MAX_IEPS_BASIS_POINTS);

export const barcodeSchema = z
  .string()
  .transform(normalizeBarcode)
  .pipe(z.string().min(1, 'required').max(MAX_CODE_LENGTH, 'too_long'));

/** `kilo`, `meter` and `liter` are measured; every other kind is counted. */
export const presentationKindSchema = z.enum([
  'piece',
  'kilo',
  'halfKilo',
  'meter',
  'liter',
  'box',
  'other',
]);
export type PresentationKind = z.infer<typeof presentationKindSchema>;

export const BASE_PRESENTATION_KINDS = {
  piece: 'piece',
  kg: 'kilo',
  m: 'meter',
  l: 'liter',
} as const;

export const presentationSchema = z.object({
  kind: presentationKindSchema,
  label: nameSchema,
  /** Base units per sale unit. */
  factorMilli: positiveQuantitySchema,
  priceCents: priceSchema,
  barcode: barcodeSchema.nullable(),
  /** The lowest is the default presentation. */
  sortIndex: z.int().min(0),
});
export type Presentation = z.infer<typeof presentationSchema>;

/** The product fields that a member edits. */
export const productDetailsSchema = z.object({
  /** Includes a variant's size and colour. */
  name: nameSchema,
  /** Empty when uncategorized. */
  category: z.string().trim().max(MAX_CATEGORY_LENGTH, 'too_long'),
  barcodes: z.array(barcodeSchema).max(MAX_BARCODE_COUNT),
  sku: z.string().max(MAX_CODE_LENGTH).nullable(),
  /** The item code on scale labels. */
  scaleCode: z.int().min(0).max(9_999_999).nullable(),
  baseUnit: baseUnitSchema,
  /** Null until a member chooses or confirms it. Only an invoice needs it. */
  taxRate: taxRateSchema.nullable(),
  iepsBasisPoints: iepsBasisPointsSchema,
  lowStockMilli: nonNegativeQuantitySchema.nullable(),
  presentations: z
    .record(idSchema, presentationSchema)
    .refine((presentations) => Object.keys(presentations).length > 0, 'required')
    .refine(
      (presentations) => Object.keys(presentations).length <= MAX_PRESENTATION_COUNT,
      'too_long',
    ),
  /** Each variant is a product; the variants of one model share `groupId`. */
  variant: z
    .object({
      groupId: idSchema,
      groupName: nameSchema,
      size: z.string().max(MAX_VARIANT_OPTION_LENGTH),
      color: z.string().max(MAX_VARIANT_OPTION_LENGTH),
    })
    .nullable(),
  /** A pictogram's name, `NO_PICTOGRAM` for letters, or null to choose from the product's name. */
  pictogram: z.string().max(MAX_CODE_LENGTH).nullable(),
  /** Names a document of `photos`. The variants of one colour share it. */
  photoId: idSchema.nullable(),
  tracksStock: z.boolean(),
  isOpenPrice: z.boolean(),
  /** A top-up or bill payment: the cashier types its amount, and its price is the shop's commission. */
  isBillPayment: z.boolean().optional(),
  /** The deposit for the container of one piece. Null or absent when it is not returnable. */
  depositCents: priceSchema.min(1).nullish(),
  isFavorite: z.boolean(),
  isArchived: z.boolean(),
  /** It was archived by undoing the import that created it. */
  isImportUndone: z.boolean().optional(),
  isPublished: z.boolean(),
  /** Null selects the invoice defaults. */
  satProductKey: z
    .string()
    .regex(/^\d{8}$/, 'invalid_sat_product_key')
    .nullable(),
  satUnitKey: z
    .string()
    .regex(/^[A-Z\d]{1,3}$/, 'invalid_sat_unit_key')
    .nullable(),
});
export type ProductDetails = z.infer<typeof productDetailsSchema>;

export const DEFAULT_PRODUCT_DETAILS: Omit<ProductDetails, 'name' | 'presentations'> = {
  category: '',
  barcodes: [],
  sku: null,
  scaleCode: null,
  baseUnit: 'piece',
  taxRate: null,
  iepsBasisPoints: 0,
  lowStockMilli: null,
  variant: null,
  pictogram: null,
  photoId: null,
  tracksStock: true,
  isOpenPrice: false,
  isFavorite: false,
  isArchived: false,
  isPublished: false,
  satProductKey: null,
  satUnitKey: null,
};

export type IdentifiedPresentation = Presentation & { id: string };

/** Returns the presentations in display order. A product always has at least one. */
export function getPresentations(product: Pick<ProductDetails, 'presentations'>) {
  return Object.entries(product.presentations)
    .map(([id, presentation]) => ({ ...presentation, id }))
    .sort((first, second) => first.sortIndex - second.sortIndex) as [
    IdentifiedPresentation,
    ...IdentifiedPresentation[],
  ];
}
