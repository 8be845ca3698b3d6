import type { ImportAnswers } from './assumptions';
import { readStock, type RowStock } from './readStock';
import {
  MAX_NAME_LENGTH,
  NO_PATTERN,
  YES_PATTERN,
  type Keywords,
  type RowReader,
} from './RowReader';
import { restoreBarcodes } from './sheetCodes';
import {
  getBaseUnit,
  readQuantityUnit,
  readUnit,
  readUnitQuantity,
  type RowUnit,
  type SheetUnit,
} from './sheetUnits';
import { scaleCodeTextSchema } from '../catalog/productForm';
import { formatVariantName, type VariantOptions } from '../catalog/variants';
import { hasValidCheckDigit, normalizeBarcode } from '../core/barcode';
import { foldText } from '../core/text';
import { ZERO_CENTS, type Cents, type Milli } from '../core/units';
import {
  barcodeSchema,
  MAX_CATEGORY_LENGTH,
  MAX_IEPS_BASIS_POINTS,
  MAX_VARIANT_OPTION_LENGTH,
  productDetailsSchema,
  type Presentation,
  type PresentationKind,
  type ProductDetails,
  type TaxRate,
} from '../shapes/product';

export type ImportedPresentation = Partial<Omit<Presentation, 'sortIndex'>>;

/** One product's fields in a file. A field that the file leaves blank is absent. */
export interface ImportedProduct {
  /** The product's own row, then one per further presentation. */
  readers: [RowReader, ...RowReader[]];
  /** The product's id in the store that exported it. */
  sourceId: string | undefined;
  fields: Partial<Omit<ProductDetails, 'barcodes' | 'presentations' | 'variant'>>;
  assumedFields: RowStock['assumedFields'];
  barcodes: string[];
  unit: RowUnit | undefined;
  variant: (VariantOptions & { groupKey: string; groupName: string }) | undefined;
  presentations: [ImportedPresentation, ...ImportedPresentation[]];
  costCents: Cents | undefined;
  stockMilli: Milli | undefined;
  wholesale: { priceCents: Cents; minQuantityMilli: Milli | undefined } | undefined;
  supplierName: string | undefined;
}

export interface ReadContext {
  answers: ImportAnswers;
  /** The unit that a price or stock header names. */
  headerUnit: 'kg' | undefined;
  isStoreBarcode(barcode: string): boolean;
}

const { shape } = productDetailsSchema;

/** A space or a slash can also be part of one code, so it separates only two whole barcodes. */
const BARCODE_SEPARATOR = /[|,;]|(?<=\d{8})[ /]+(?=\d{8})/;

const TAX_KEYWORDS: Keywords<TaxRate> = [
  ['iva16', /^(iva )?(16([.,]0+)? ?%?|0?[.,]160*)$/],
  ['iva8', /^(iva )?(8([.,]0+)? ?%?|0?[.,]080*)$/],
  ['iva0', /^(iva |tasa )?0([.,]0+)? ?%?$/],
  ['exempt', /^(exento|exempt)$/],
  ['iva16', YES_PATTERN],
  ['iva0', NO_PATTERN],
];

const KIND_KEYWORDS: Keywords<PresentationKind> = [
  ['piece', /^(pieza|piece)$/],
  ['kilo', /^kilo$/],
  ['meter', /^(metro|meter)$/],
  ['liter', /^(litro|liter)$/],
  ['halfKilo', /^(medio|half) kilo$/],
  ['box', /^(caja|box)$/],
  ['other', /^(paquete|pack)$/],
];

function omitUndefined<Fields extends object>(fields: Fields): Partial<Fields> {
  const definedFields: Partial<Fields> = {};
  for (const key in fields) if (fields[key] !== undefined) definedFields[key] = fields[key];
  return definedFields;
}

const hasVariablePrice = (reader: RowReader) =>
  /^(variable|libre)$/.test(reader.getWord('price') ?? '');

function readBarcodes(
  reader: RowReader,
  field: 'barcode' | 'presentationBarcode',
  { isStoreBarcode }: ReadContext,
): string[] {
  const text = reader.readCode(field);
  if (text === undefined) return [];
  const isExported = reader.isExportedCode(field);
  const codes = isStoreBarcode(text) ? [text] : text.split(isExported ? '|' : BARCODE_SEPARATOR);
  const barcodes = codes
    .map((code) => code.trim())
    .filter(Boolean)
    // Neither an exported code nor one that the store has can have lost a leading zero.
    .flatMap((code) =>
      isExported || isStoreBarcode(code) ? normalizeBarcode(code) : restoreBarcodes(code),
    )
    .flatMap((barcode) => reader.readValue(field, barcodeSchema, barcode) ?? []);
  return [...new Set(barcodes)];
}

function readOptions(reader: RowReader, modelReader: RowReader): VariantOptions {
  const firstWord = reader.getWord('size');
  // Square names the only variation of a plain item "Regular", and Shopify names it "Default Title".
  const isPlainItem = reader.getText('groupKey')
    ? firstWord === 'default title'
    : firstWord === 'regular';
  const firstOption = isPlainItem ? undefined : reader.getText('size');
  const secondOption = [reader.getText('color'), reader.getText('thirdOption')]
    .filter(Boolean)
    .join(' ');
  const isColorFirst = /^colou?r/.test(modelReader.getWord('firstOptionName') ?? '');
  const [size, color] = isColorFirst ? [secondOption, firstOption] : [firstOption, secondOption];
  return {
    size: reader.readText('size', MAX_VARIANT_OPTION_LENGTH, size ?? '') ?? '',
    color: reader.readText('color', MAX_VARIANT_OPTION_LENGTH, color ?? '') ?? '',
  };
}

function readIdentity(reader: RowReader, modelReader: RowReader) {
  const options = readOptions(reader, modelReader);
  const hasOptions = Boolean(options.size || options.color);
  const ownName = reader.readName();
  const modelName = reader.readText('groupName', MAX_NAME_LENGTH);
  const groupName =
    modelName ?? (hasOptions ? (ownName ?? modelReader.getText('name')) : undefined);
  if (!groupName) return { name: ownName, variant: undefined };
  // With a column for the model's name, the name column already includes the options.
  const name = (modelName && ownName) ?? formatVariantName(groupName, options);
  const groupKey = reader.getWord('groupKey') ?? foldText(groupName);
  return {
    name: reader.readText('name', MAX_NAME_LENGTH, name),
    variant: { ...options, groupKey, groupName },
  };
}

/** Other programs export a missing price as 0. */
function readPrice(reader: RowReader): Cents | undefined {
  if (hasVariablePrice(reader)) return ZERO_CENTS;
  const priceCents = reader.readMoney('price');
  return priceCents === 0 && !reader.getText('productId') ? undefined : priceCents;
}

function readPresentation(reader: RowReader, context: ReadContext): ImportedPresentation {
  return omitUndefined({
    label: reader.readText('presentationLabel', MAX_NAME_LENGTH),
    kind: reader.readKeyword('presentationKind', KIND_KEYWORDS),
    factorMilli: reader.readQuantity('factor', 'kg', 1),
    priceCents: readPrice(reader),
    barcode: readBarcodes(reader, 'presentationBarcode', context)[0],
  });
}

function readWholesale(reader: RowReader, unit: SheetUnit | undefined) {
  const priceCents = reader.readMoney('wholesalePrice');
  if (!priceCents) return undefined;
  const minQuantityMilli = readUnitQuantity(reader, 'wholesaleMinimum', unit) || undefined;
  return { priceCents, minQuantityMilli };
}

/** `Activo` does not count as an instruction to restore a product. */
const hasInactiveStatus = (reader: RowReader) =>
  /^(archived|archivado|draft|borrador|inactivo|baja)$/.test(reader.getWord('status') ?? '');

function readTaxFields(reader: RowReader, modelReader: RowReader) {
  return {
    taxRate:
      reader.readKeyword('taxRate', TAX_KEYWORDS) ??
      modelReader.readKeyword('taxRate', TAX_KEYWORDS),
    iepsBasisPoints: reader.readBasisPoints('ieps', MAX_IEPS_BASIS_POINTS),
    satProductKey: reader.readValue(
      'satProductKey',
      shape.satProductKey,
      reader.readCode('satProductKey')?.replace(/^\d{7}$/, '0$&'),
    ),
    satUnitKey: reader.readValue(
      'satUnitKey',
      shape.satUnitKey,
      reader.getText('satUnitKey')?.toUpperCase(),
    ),
  };
}

/** `modelReader` is the first row of the product's model: Loyverse and Shopify write the shared fields only there. */
export function readProduct(
  readers: ImportedProduct['readers'],
  modelReader: RowReader,
  context: ReadContext,
): ImportedProduct {
  const [reader, ...otherReaders] = readers;
  const getSharedText = (field: 'category' | 'supplier') =>
    reader.getText(field) ?? modelReader.getText(field);
  const { name, variant } = readIdentity(reader, modelReader);
  const unit = readUnit(reader) ?? readUnit(modelReader);
  const unitKind = unit?.kind ?? readQuantityUnit(reader, 'stock') ?? context.headerUnit;
  const stock = readStock(reader, unitKind, context.answers);
  const sourceId = reader.getText('productId');
  const sku = reader.readValue('sku', shape.sku, reader.readCode('sku'));
  const barcodes = readBarcodes(reader, 'barcode', context);
  // Square and many spreadsheets keep the barcode in the SKU column.
  if (!sourceId && barcodes.length === 0 && sku && sku.length >= 12 && hasValidCheckDigit(sku))
    barcodes.push(...restoreBarcodes(sku));

  return {
    readers,
    sourceId,
    barcodes,
    unit,
    variant,
    presentations: [
      readPresentation(reader, context),
      ...otherReaders.map((otherReader) => readPresentation(otherReader, context)),
    ],
    // Other programs export an unknown cost as 0.
    costCents: reader.readMoney('cost') || undefined,
    stockMilli: stock.stockMilli,
    wholesale: readWholesale(reader, unitKind ?? stock.assumedFields.baseUnit),
    supplierName: reader.readText('supplier', MAX_NAME_LENGTH, getSharedText('supplier')),
    assumedFields: stock.assumedFields,
    fields: omitUndefined({
      ...readTaxFields(reader, modelReader),
      name,
      sku,
      baseUnit: unitKind && getBaseUnit(unitKind),
      category: reader.readText('category', MAX_CATEGORY_LENGTH, getSharedText('category')),
      lowStockMilli: stock.lowStockMilli,
      scaleCode: reader.readValue('scaleCode', scaleCodeTextSchema),
      tracksStock:
        stock.tracksStock ??
        reader.readBoolean('tracksStock') ??
        modelReader.readBoolean('tracksStock'),
      isOpenPrice: hasVariablePrice(reader) || reader.readBoolean('isOpenPrice'),
      isFavorite: reader.readBoolean('isFavorite'),
      isPublished: reader.readBoolean('isPublished'),
      isArchived: hasInactiveStatus(modelReader) || reader.readBoolean('isArchived'),
    }),
  };
}
