import type { ImportField, ImportKind } from './importColumns';

/** A field, and a regular expression for the normalized headers that name it. */
type HeaderPattern = [ImportField, string];

const PRODUCT_HEADER_PATTERNS: HeaderPattern[] = [
  ['productId', 'id marchante|marchante id'],
  [
    'name',
    'nombre|name|(nombre|descripcion) (producto|articulo)|(item|product) name|producto nombre',
  ],
  ['name', 'productos?|articulos?|product|item|title|titulo'],
  ['name', 'descripcion|description|concepto'],
  ['price', '(precio|p) (venta|publico)|precio venta publico|pvp|(sale|selling|retail) price'],
  ['price', 'precios?|(variant )?price'],
  ['price', 'default price|precio (defecto|predeterminado)'],
  [
    'price',
    '(precio|price|precio venta) 1|precio (unitario|menudeo|neto|con iva|kg|kilo)|unit price|venta',
  ],
  ['cost', 'cost[oe]?|(precio|p) (cost[oe]|compra)|(default )?unit cost|cost price|cost per item'],
  ['cost', 'costo (unitario|compra|promedio)|ultimo costo|purchase cost|compra'],
  ['barcode', '(codigos?|cod) barras?|(variant )?bar ?codes?|gtin|ean( 13)?|upc'],
  ['barcode', 'codigo|cod|code|codigo (producto|articulo)'],
  ['sku', '(variant )?sku|ref|referencia|codigo interno'],
  ['sku', 'clave|clave (producto|articulo)|codigo'],
  ['stock', 'existencias?|(in )?stock|(existencias?|stock|inventario) (actual|inicial)'],
  ['stock', 'inventario|(variant )?inventory (qty|quantity)'],
  ['stock', 'cantidad|quantity|qty|current quantity.*'],
  [
    'lowStock',
    '(inv|inventario|existencias?|stock) (minim[oa]s?|baj[oa]s?)|minimo|low stock|stock alert count.*',
  ],
  ['category', 'categorias?|category|reporting category'],
  ['category', 'departamento|depto|categories|department|familia|linea|type'],
  ['category', 'product category'],
  ['wholesalePrice', '((precio|p) )?mayoreo( 1)?|wholesale( price)?'],
  [
    'wholesaleMinimum',
    '(cantidad|cant|piezas|unidades|minimo|min)( minima)?( para)? mayoreo( 1)?|mayoreo (desde|partir|minimo)|wholesale (min|minimum)( quantity)?',
  ],
  ['supplier', '(nombre )?proveedor( principal)?|supplier|vendor|(default )?vendor name'],
  ['status', 'status|estatus'],
  ['isSoldByWeight', 'vendido peso|sold by weight|granel'],
  ['unit', 'tipo venta|se vende|sold by|unit and precision'],
  ['unit', 'unidad|unidad (medida|venta)|unit|um'],
  ['tracksStock', '(seguir|seguimiento|llevar|controla|usa) (inventario|existencias)|track stock'],
  ['size', 'tallas?|size|variation name|nombre variacion|variante|opcion 1 valor|option 1 value'],
  ['color', 'colou?r|opcion 2 valor|option 2 value'],
  ['thirdOption', 'opcion 3 valor|option 3 value'],
  ['firstOptionName', 'opcion 1 nombre|option 1 name'],
  ['groupKey', '(url )?handle|id modelo|model id'],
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

const CUSTOMER_HEADER_PATTERNS: HeaderPattern[] = [
  ['name', 'nombres?|name|nombre (cliente|completo)|(customer|full) name'],
  ['name', 'clientes?|customer|first name'],
  ['lastName', 'apellidos?|last name'],
  ['phoneNumber', '(numero )?(celular|whats ?app)|cel|movil|mobile'],
  ['phoneNumber', '(numero )?telefonos?( 1)?|tel|phone( number)?'],
  ['debt', 'debe|deuda|adeudo|saldo( (actual|pendiente|deudor))?|owes|owed|balance|debt'],
  ['debt', 'fiado|cobrar|pendiente'],
  ['creditLimit', 'limite( (credito|fiado))?|credit limit'],
  ['rfc', 'rfc'],
  ['legalName', 'razon social|legal name'],
  ['taxRegime', 'regimen( fiscal)?|tax regime'],
  ['zip', 'codigo postal|c ?p|zip( code)?|postal code'],
  ['cfdiUse', 'uso cfdi|cfdi use'],
  ['isArchived', 'archivado|archived'],
];

const compilePatterns = (patterns: HeaderPattern[]) =>
  patterns.map(([field, pattern]) => [field, new RegExp(`^(${pattern})$`)] as const);

/** In order of priority: a field takes the first free column that matches, and keeps it. */
export const HEADER_MATCHERS: Record<ImportKind, ReturnType<typeof compilePatterns>> = {
  products: compilePatterns(PRODUCT_HEADER_PATTERNS),
  customers: compilePatterns(CUSTOMER_HEADER_PATTERNS),
};

/** The header words that are recognised despite one typing error. */
export const CORRECTABLE_WORDS = [
  'articulo barras cantidad categoria celular cliente codigo credito departamento descripcion existencia existencias',
  'inventario limite mayoreo minimo nombre precio producto proveedor telefono unidad',
].flatMap((words) => words.split(' '));
