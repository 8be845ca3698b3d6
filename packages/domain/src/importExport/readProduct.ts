import { NO_PATTERN, YES_PATTERN, type Keywords, type RowReader } from './RowReader';
import { restoreBarcodes } from './sheetCodes';
import {
  getBaseUnit,
  readStockQuantity,
  readStockUnit,
  readUnit,
  type SheetUnit,
} from './sheetUnits';
import { SkipError } from './skippedRow';
import { scaleCodeTextSchema } from '../catalog/productForm';
import { formatVariantName, type VariantOptions } from '../catalog/variants';
import { hasValidCheckDigit } from '../core/barcode';
import { nameSchema } from '../core/fieldSchemas';
import { foldText } from '../core/text';
import { MAX_QUANTITY_MILLI, ZERO_CENTS, type Cents, type Milli } from '../core/units';
import {
  MAX_CATEGORY_LENGTH,
  MAX_CODE_LENGTH,
  MAX_IEPS_BASIS_POINTS,
  MAX_VARIANT_OPTION_LENGTH,
  productDetailsSchema,
  type Presentation,
  type PresentationKind,
  type ProductDetails,
  type TaxRate,
} from '../shapes/product';

export type ImportedPresentation = Partial<Omit<Presentation, 'sortIndex'>>;

/** What a file says about one product. A field that the file leaves blank is absent. */
export interface ImportedProduct {
  row: number;
  /** The product's id in the store that exported it. */
  sourceId: string | undefined;
  fields: Partial<Omit<ProductDetails, 'barcodes' | 'presentations' | 'variant'>>;
  barcodes: string[];
  /** What one piece is, when the file names something else: a roll, a dozen, a litre. */
  unit: { kind: SheetUnit; label: string } | undefined;
  variant: (VariantOptions & { groupKey: string; groupName: string }) | undefined;
  presentations: [ImportedPresentation, ...ImportedPresentation[]];
  costCents: Cents | undefined;
  stockMilli: Milli | undefined;
}

const { shape } = productDetailsSchema;
const MAX_NAME_LENGTH = nameSchema.maxLength ?? Infinity;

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

function readBarcodes(reader: RowReader, field: 'barcode' | 'presentationBarcode'): string[] {
  const codes = (reader.readCode(field)?.split(BARCODE_SEPARATOR) ?? [])
    .map((code) => code.trim())
    .filter(Boolean);
  const barcodes = [...new Set(codes.flatMap(restoreBarcodes))];
  for (const barcode of barcodes) reader.readText(field, MAX_CODE_LENGTH, barcode);
  return barcodes;
}

function readOptions(reader: RowReader, modelReader: RowReader): VariantOptions {
  // Square names the only variation of a plain item "Regular".
  const isPlainItem = reader.getWord('size') === 'regular' && !reader.getText('groupKey');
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
  const ownName = reader.readText('name', MAX_NAME_LENGTH);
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

export function readPresentation(reader: RowReader): ImportedPresentation {
  if (reader.source.hasExtraCells) throw new SkipError({ reason: 'extra_cells' });
  return omitUndefined({
    label: reader.readText('presentationLabel', MAX_NAME_LENGTH),
    kind: reader.readKeyword('presentationKind', KIND_KEYWORDS),
    factorMilli: reader.readQuantity('factor', 'kg', 1),
    priceCents: hasVariablePrice(reader) ? ZERO_CENTS : reader.readMoney('price'),
    barcode: readBarcodes(reader, 'presentationBarcode')[0],
  });
}

/** `modelReader` is the first row of the product's model: Loyverse writes the shared fields only there. */
export function readProduct(
  reader: RowReader,
  modelReader: RowReader,
  headerUnit: 'kg' | undefined,
): ImportedProduct {
  const presentation = readPresentation(reader);
  const { name, variant } = readIdentity(reader, modelReader);
  const unit = readUnit(reader) ?? readUnit(modelReader) ?? readStockUnit(reader);
  const baseUnit = unit ? getBaseUnit(unit.kind, presentation.kind) : headerUnit;
  const sourceId = reader.getText('productId');
  const sku = reader.readText('sku', MAX_CODE_LENGTH, reader.readCode('sku'));
  const barcodes = readBarcodes(reader, 'barcode');
  // Square and many spreadsheets keep the barcode in the SKU column.
  if (!sourceId && barcodes.length === 0 && sku && sku.length >= 12 && hasValidCheckDigit(sku))
    barcodes.push(...restoreBarcodes(sku));
  if (
    barcodes.length === 0 &&
    !sku &&
    /^((gran |sub ?)?total(es)?( general)?|suma):?$/i.test(name ?? '')
  )
    throw new SkipError({ reason: 'total_row' });

  // eleventa writes N/A as the stock of an untracked product.
  const isStockInapplicable = reader.getWord('stock') === 'n/a';
  const readStock = (field: 'stock' | 'lowStock', minMilli: number) =>
    isStockInapplicable
      ? undefined
      : readStockQuantity(reader, field, unit?.kind ?? headerUnit, minMilli);

  return {
    row: reader.source.row,
    sourceId,
    barcodes,
    unit: unit?.label ? { kind: unit.kind, label: unit.label } : undefined,
    variant,
    presentations: [presentation],
    // Other programs export an unknown cost as 0.
    costCents: reader.readMoney('cost') || undefined,
    stockMilli: readStock('stock', -MAX_QUANTITY_MILLI),
    fields: omitUndefined({
      name,
      sku,
      baseUnit,
      category: reader.readText(
        'category',
        MAX_CATEGORY_LENGTH,
        reader.getText('category') ?? modelReader.getText('category'),
      ),
      lowStockMilli: readStock('lowStock', 0),
      taxRate:
        reader.readKeyword('taxRate', TAX_KEYWORDS) ??
        modelReader.readKeyword('taxRate', TAX_KEYWORDS),
      iepsBasisPoints: reader.readBasisPoints('ieps', MAX_IEPS_BASIS_POINTS),
      scaleCode: reader.readValue('scaleCode', scaleCodeTextSchema),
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
      tracksStock: isStockInapplicable
        ? false
        : (reader.readBoolean('tracksStock') ?? modelReader.readBoolean('tracksStock')),
      isOpenPrice: hasVariablePrice(reader) || reader.readBoolean('isOpenPrice'),
      isFavorite: reader.readBoolean('isFavorite'),
      isPublished: reader.readBoolean('isPublished'),
      isArchived: reader.readBoolean('isArchived'),
    }),
  };
}
