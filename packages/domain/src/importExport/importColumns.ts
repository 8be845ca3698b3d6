import { CORRECTABLE_WORDS, HEADER_MATCHERS } from './headerPatterns';
import { isWithinOneEdit } from './spelling';
import { foldText } from '../core/text';

export type ImportKind = 'products' | 'customers';

const COMMON_PRODUCT_FIELDS = [
  'name',
  'price',
  'barcode',
  'cost',
  'stock',
  'lowStock',
  'category',
  'unit',
  'sku',
  'size',
  'color',
  'taxRate',
  'wholesalePrice',
  'wholesaleMinimum',
  'supplier',
] as const;

const OTHER_PRODUCT_FIELDS = [
  'isSoldByWeight',
  'tracksStock',
  'isOpenPrice',
  'isFavorite',
  'isPublished',
  'isArchived',
  'status',
  'scaleCode',
  'ieps',
  'satProductKey',
  'satUnitKey',
  'presentationLabel',
  'presentationKind',
  'factor',
  'presentationBarcode',
  'groupName',
  'groupKey',
  'firstOptionName',
  'thirdOption',
  'productId',
] as const;

const COMMON_CUSTOMER_FIELDS = ['name', 'lastName', 'phoneNumber', 'debt', 'creditLimit'] as const;
const OTHER_CUSTOMER_FIELDS = [
  'rfc',
  'legalName',
  'taxRegime',
  'zip',
  'cfdiUse',
  'isArchived',
] as const;

/** In the order that the mapping shows them. `common` are the columns that people's files have. */
export const IMPORT_FIELDS = {
  products: { common: COMMON_PRODUCT_FIELDS, other: OTHER_PRODUCT_FIELDS },
  customers: { common: COMMON_CUSTOMER_FIELDS, other: OTHER_CUSTOMER_FIELDS },
};

export type ImportField = (typeof IMPORT_FIELDS)[ImportKind]['common' | 'other'][number];

/** The column index of each field that the file has. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

const FILLER_WORDS = new Set(['a', 'al', 'de', 'del', 'el', 'en', 'la', 'por']);

/** Brackets with these words change a column's meaning, as in `Precio (mayoreo)`. Any others hold a remark. */
const QUALIFIER_PATTERN =
  /compra|cost|mayoreo|wholesale|sin iva|oferta|anterior|m[ií]nim|m[aá]xim|\d%/i;

/** `Precio de venta [Mi Tienda]`, `precio_venta` and `PrecioVenta` all become `precio venta`. */
function normalizeHeader(header: string): string {
  const text = header
    .replace(/\[.*\]/g, ' ')
    .replace(/\(.*\)/g, (remark) => (QUALIFIER_PATTERN.test(remark) ? remark : ' '))
    .replace(/([a-z])([A-Z][a-z])/g, '$1 $2');
  return (foldText(text).match(/[a-z]+|\d+/g) ?? [])
    .filter((word) => !FILLER_WORDS.has(word))
    .join(' ');
}

const correctWord = (word: string) =>
  CORRECTABLE_WORDS.includes(word)
    ? word
    : (CORRECTABLE_WORDS.find((known) => isWithinOneEdit(word, known)) ?? word);

const correctHeader = (header: string) => header.replace(/[a-z]{5,}/g, correctWord);

/** Returns `mapping` with the fields that it lacks and that the free columns among `normalizedHeaders` name. */
function matchHeaders(
  normalizedHeaders: string[],
  kind: ImportKind,
  mapping: ColumnMapping = {},
): ColumnMapping {
  const matchedMapping = { ...mapping };
  const usedIndexes = new Set(Object.values(mapping));
  for (const [field, matcher] of HEADER_MATCHERS[kind]) {
    if (field in matchedMapping) continue;
    const columnIndex = normalizedHeaders.findIndex(
      (header, index) => !usedIndexes.has(index) && matcher.test(header),
    );
    if (columnIndex < 0) continue;
    matchedMapping[field] = columnIndex;
    usedIndexes.add(columnIndex);
  }
  return matchedMapping;
}

/** Recognises the headers of Loyverse, eleventa, Square, Shopify, this app's export and ordinary spreadsheets. */
export function detectColumns(headers: readonly string[], kind: ImportKind): ColumnMapping {
  const normalizedHeaders = headers.map(normalizeHeader);
  const exactMapping = matchHeaders(normalizedHeaders, kind);
  const correctedHeaders = normalizedHeaders.map(correctHeader);
  const hasCorrections = correctedHeaders.some(
    (header, index) => header !== normalizedHeaders[index],
  );
  return hasCorrections ? matchHeaders(correctedHeaders, kind, exactMapping) : exactMapping;
}

/** Whether `header` names `field` only after the correction of a typing error. */
export function isMisspeltHeader(header: string, field: ImportField, kind: ImportKind): boolean {
  const matchesField = (text: string) =>
    HEADER_MATCHERS[kind].some(([other, matcher]) => other === field && matcher.test(text));
  const normalizedHeader = normalizeHeader(header);
  return !matchesField(normalizedHeader) && matchesField(correctHeader(normalizedHeader));
}

/** Whether a price or stock header, such as `Precio por kilo`, says that the products are sold by weight. */
export function hasWeightHeader(headers: readonly string[], { price, stock }: ColumnMapping) {
  return headers.some(
    (header, columnIndex) =>
      (columnIndex === price || columnIndex === stock) &&
      /^(?!.*(pz|pieza|unidad|\[)).*\b(kg|kilo)s?\b/i.test(header),
  );
}

/** Points `field` at a column, or at none, and frees that column from the field that had it. */
export function assignColumn(
  mapping: ColumnMapping,
  field: ImportField,
  columnIndex: number | undefined,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(
    ([otherField, otherIndex]) => otherField !== field && otherIndex !== columnIndex,
  );
  return Object.fromEntries(
    columnIndex === undefined ? otherEntries : [...otherEntries, [field, columnIndex]],
  );
}

/** Whether the mapping has the columns that nearly every file has. Without them, the owner is asked first. */
export const hasMainColumns = ({ name, price }: ColumnMapping, kind: ImportKind) =>
  name !== undefined && (kind === 'customers' || price !== undefined);
