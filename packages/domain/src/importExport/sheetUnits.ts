import type { Keywords, RowReader } from './RowReader';
import type { Milli } from '../core/units';
import { getSaleUnit } from '../shapes/measuredUnits';
import type { BaseUnit, PresentationKind } from '../shapes/product';

/**
 * What a unit column can name. All but `kg` are stocked as pieces: one piece is one `package` (a box, a
 * roll), one `multiple` (a dozen) or one `measure` (a litre).
 */
export type SheetUnit = 'kg' | 'piece' | 'package' | 'multiple' | 'measure';

const KILO_WORDS = 'kg|kgm|kilo|kilogramo?|granel|peso|weight';
const PIECE_WORDS =
  'p[zc]a?|pieza|piece|h87|unidad|unit|u|und?|uni|unid|ud|each|ea|item|elemento|servicio|e48';
const PACKAGE_WORDS = [
  'paq|pqt|paquete|pack|xpk|kit|juego|jgo|set|par|pair|pr|caja|cja?|box|xbx|case|cajetilla|carton|reja',
  'bolsa|bag|costal|saco|bulto|botella|bottle|lata|can|frasco|jar|bote|cubeta|garrafa|garrafon|tubo|vaso',
  'sobre|rollo|roll|xro|tira|barra|blister|charola|cono|manojo|atado|ramo|racimo|bunch|hoja|pliego|rebanada',
].join('|');
const MULTIPLE_WORDS = 'docena|doc|dozen|dzn?|media docena|decena|ciento|millar|gruesa';
const MEASURE_WORDS =
  'l|lt|ltr|litro|litre|liter|gal|galon|gallon|m|mt|mtr|metro|metre|meter|yarda|yard|yd';

/** Also matches the plural, `por` before the word, and Square's precision after it (`kg 0.001`). */
const buildPattern = (words: string, suffix = ' [\\d.]{1,10}') =>
  new RegExp(`^(a |por |per )?(${words})(e?s)?(${suffix})?$`);

/** Grams and millilitres alone are absent: they name a package's contents as often as what the price is for. */
const UNIT_KEYWORDS: Keywords<SheetUnit> = [
  ['kg', buildPattern(KILO_WORDS)],
  ['piece', buildPattern(PIECE_WORDS)],
  // `caja`, `caja de 12`, `caja c/12`.
  ['package', buildPattern(PACKAGE_WORDS, '\\.? ?(de |con |c/ ?|x ?)?\\d.{0,15}')],
  // `600 ml`, `1/2 kg`.
  [
    'package',
    /^(\d[\d.,/]{0,10} ?(k?gr?|kilo|gramo|ml|lt?|litro|oz|m|cm|pza?|pieza)s?|medio (kilo|litro))$/,
  ],
  ['multiple', buildPattern(MULTIPLE_WORDS)],
  ['measure', buildPattern(MEASURE_WORDS)],
];

/** A `measure` is stocked in metres or litres when its presentation's `kind` says so, as in the app's export. */
export function getBaseUnit(unit: SheetUnit, kind: PresentationKind = 'piece'): BaseUnit {
  if (unit === 'measure') return getSaleUnit(kind);
  return unit === 'kg' ? 'kg' : 'piece';
}

interface RowUnit {
  kind: SheetUnit;
  /** The file's own word. Undefined for a base unit, which the app names. */
  label?: string;
}

function buildRowUnit(kind: SheetUnit, text: string): RowUnit {
  if (kind === 'kg' || kind === 'piece') return { kind };
  const word = text.replace(/^(a|por|per) | 0?\.0*1$/gi, '');
  return { kind, label: word.charAt(0).toUpperCase() + word.slice(1).toLowerCase() };
}

export function readUnit(reader: RowReader): RowUnit | undefined {
  const isSoldByWeight = reader.readBoolean('isSoldByWeight');
  if (isSoldByWeight !== undefined) return { kind: isSoldByWeight ? 'kg' : 'piece' };
  const kind = reader.readKeyword('unit', UNIT_KEYWORDS, 'unsupported_unit');
  return kind && buildRowUnit(kind, reader.getText('unit') ?? '');
}

/** Splits a cell such as `12.5 kg` into its number and its unit. */
function splitQuantity(reader: RowReader, field: 'stock' | 'lowStock') {
  const [, number, word] = /^(.*\d) ?([a-z]+)\.?$/i.exec(reader.getText(field) ?? '') ?? [];
  if (!number || !word) return undefined;
  const kind = UNIT_KEYWORDS.find(([, pattern]) => pattern.test(word.toLowerCase()))?.[0];
  return kind && { number, kind };
}

/**
 * The base unit written in the stock cell. Any other unit there (`3 cajas`) does not say what the price is
 * for, and leaves the cell unreadable.
 */
export function readStockUnit(reader: RowReader): RowUnit | undefined {
  const kind = splitQuantity(reader, 'stock')?.kind;
  return kind === 'kg' || kind === 'piece' ? { kind } : undefined;
}

/** Reads a quantity that can end in the row's own `unit`. */
export function readStockQuantity(
  reader: RowReader,
  field: 'stock' | 'lowStock',
  unit: SheetUnit | undefined,
  minMilli: number,
): Milli | undefined {
  const parts = splitQuantity(reader, field);
  const text = parts && parts.kind === unit ? parts.number : undefined;
  const hasDecimals = unit === 'kg' || unit === 'measure';
  return reader.readQuantity(field, hasDecimals ? 'kg' : 'piece', minMilli, text);
}
