import { foldText } from '../core/text';

/** The columns that people's files have, in the order that the mapping shows them. */
export const COMMON_IMPORT_FIELDS = [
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
] as const;

export const IMPORT_FIELDS = [
  ...COMMON_IMPORT_FIELDS,
  'isSoldByWeight',
  'tracksStock',
  'isOpenPrice',
  'isFavorite',
  'isPublished',
  'isArchived',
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

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The column index of each field that the file has. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

/** In order of priority: a field takes the first free column that matches, and keeps it. */
const HEADER_PATTERNS: [ImportField, string][] = [
  ['productId', 'id marchante|marchante id'],
  [
    'name',
    'nombre|name|(nombre|descripcion) (producto|articulo)|(item|product) name|producto nombre',
  ],
  ['name', 'productos?|articulos?|product|item'],
  ['name', 'descripcion|description|concepto'],
  ['price', '(precio|p) (venta|publico)|precio venta publico|pvp|(sale|selling|retail) price'],
  ['price', 'precios?|price'],
  ['price', 'default price|precio (defecto|predeterminado)'],
  [
    'price',
    '(precio|price|precio venta) 1|precio (unitario|menudeo|neto|con iva|kg|kilo)|unit price|venta',
  ],
  ['cost', 'cost[oe]?|(precio|p) (cost[oe]|compra)|(default )?unit cost|cost price'],
  ['cost', 'costo (unitario|compra|promedio)|ultimo costo|purchase cost|compra'],
  ['barcode', '(codigos?|cod) barras?|bar ?codes?|gtin|ean( 13)?|upc'],
  ['barcode', 'codigo|cod|code|codigo (producto|articulo)'],
  ['sku', 'sku|ref|referencia|codigo interno'],
  ['sku', 'clave|clave (producto|articulo)|codigo'],
  ['stock', 'existencias?|(in )?stock|(existencias?|stock|inventario) (actual|inicial)'],
  ['stock', 'inventario'],
  ['stock', 'cantidad|quantity|qty|current quantity.*'],
  [
    'lowStock',
    '(inv|inventario|existencias?|stock) (minim[oa]s?|baj[oa]s?)|minimo|low stock|stock alert count.*',
  ],
  ['category', 'categorias?|category|reporting category'],
  ['category', 'departamento|depto|categories|department|familia|linea'],
  ['isSoldByWeight', 'vendido peso|sold by weight|granel'],
  ['unit', 'tipo venta|se vende|sold by|unit and precision'],
  ['unit', 'unidad|unidad (medida|venta)|unit|um'],
  ['tracksStock', '(seguir|seguimiento|llevar|controla|usa) (inventario|existencias)|track stock'],
  ['size', 'tallas?|size|variation name|nombre variacion|variante|opcion 1 valor|option 1 value'],
  ['color', 'colou?r|opcion 2 valor|option 2 value'],
  ['thirdOption', 'opcion 3 valor|option 3 value'],
  ['firstOptionName', 'opcion 1 nombre|option 1 name'],
  ['groupKey', 'handle|id modelo|model id'],
  ['groupName', 'nombre modelo|model name'],
  ['taxRate', '(tasa )?iva|iva rate|(impuesto |tax )?iva 16'],
  ['ieps', '(tasa )?ieps|ieps rate'],
  ['satProductKey', 'clave (producto )?sat|clave prod serv|sat product key'],
  ['satUnitKey', 'clave unidad( sat)?|unidad sat|sat unit key'],
  ['scaleCode', 'codigo bascula|plu|scale code'],
  ['isOpenPrice', 'precio libre|open price'],
  ['isFavorite', 'favorito|favou?rite'],
  ['isPublished', 'publicado|published'],
  ['isArchived', 'archivado|archived'],
  ['presentationLabel', 'nombre presentacion|selling unit name'],
  ['presentationKind', 'tipo presentacion|selling unit type'],
  ['factor', 'contenido presentacion|selling unit contents'],
  ['presentationBarcode', 'codigo presentacion|selling unit barcode'],
];

const HEADER_MATCHERS = HEADER_PATTERNS.map(
  ([field, pattern]) => [field, new RegExp(`^(${pattern})$`)] as const,
);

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

/** Recognises the headers of Loyverse, eleventa, Square, this app's export and ordinary spreadsheets. */
export function detectColumns(headers: readonly string[]): ColumnMapping {
  const freeHeaders: (string | undefined)[] = headers.map(normalizeHeader);
  const mapping: ColumnMapping = {};
  for (const [field, matcher] of HEADER_MATCHERS) {
    if (field in mapping) continue;
    const columnIndex = freeHeaders.findIndex((header) => header && matcher.test(header));
    if (columnIndex < 0) continue;
    mapping[field] = columnIndex;
    freeHeaders[columnIndex] = undefined;
  }
  return mapping;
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

/** Whether the mapping can create products. Updating them takes only a code or a name. */
export const hasRequiredColumns = ({ name, price }: ColumnMapping) =>
  name !== undefined && price !== undefined;
