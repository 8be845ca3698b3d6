import { findKeyword, type Keywords, type RowReader } from './RowReader';
import { MAX_QUANTITY_MILLI, type Milli } from '../core/units';
import { isMeasuredUnit } from '../shapes/measuredUnits';
import type { BaseUnit } from '../shapes/product';

/** What a unit column can name. A `package` (a box, a roll) and a `multiple` (a dozen) are stocked as pieces. */
export type SheetUnit = BaseUnit | 'package' | 'multiple';

const MAX_UNIT_LABEL_LENGTH = 40;

const KILO_WORDS = 'kg|kgm|kilo|kilogramo?|granel|peso|weight';
const PIECE_WORDS =
  'p[zc]a?|pieza|piece|h87|unidad|unit|u|und?|uni|unid|ud|each|ea|item|elemento|servicio|e48';
const PACKAGE_WORDS = [
  'paq|pqt|paquete|pack|xpk|kit|juego|jgo|set|par|pair|pr|caja|cja?|box|xbx|case|cajetilla|carton|reja',
  'bolsa|bag|costal|saco|bulto|botella|bottle|lata|can|frasco|jar|bote|cubeta|garrafa|garrafon|tubo|vaso',
  'sobre|rollo|roll|xro|tira|barra|blister|charola|cono|manojo|atado|ramo|racimo|bunch|hoja|pliego|rebanada',
  'gal|galon|gallon|yarda|yard|yd',
].join('|');
const MULTIPLE_WORDS = 'docena|doc|dozen|dzn?|media docena|decena|ciento|millar|gruesa';
const LITER_WORDS = 'l|lt|ltr|litro|litre|liter';
const METER_WORDS = 'm|mt|mtr|metro|metre|meter';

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
  ['l', buildPattern(LITER_WORDS)],
  ['m', buildPattern(METER_WORDS)],
];

export const getBaseUnit = (unit: SheetUnit): BaseUnit =>
  unit === 'package' || unit === 'multiple' ? 'piece' : unit;

export interface RowUnit {
  kind: SheetUnit;
  /** The file's own word, when a unit column has one. */
  label?: string;
}

function formatUnitLabel(text: string): string {
  const word = text.replace(/^(a|por|per) | (0?\.0*1|1\.0+)$/gi, '');
  return (word.charAt(0).toUpperCase() + word.slice(1).toLowerCase())
    .slice(0, MAX_UNIT_LABEL_LENGTH)
    .trim();
}

/** An unknown word becomes the name of a package, so that its price stays the price of one of those. */
export function readUnit(reader: RowReader): RowUnit | undefined {
  const isSoldByWeight = reader.readBoolean('isSoldByWeight');
  if (isSoldByWeight !== undefined) return { kind: isSoldByWeight ? 'kg' : 'piece' };
  const text = reader.getText('unit');
  if (text === undefined) return undefined;
  const kind = findKeyword(reader.getWord('unit'), UNIT_KEYWORDS);
  if (!kind) reader.addAssumption('unknown_unit', 'unit');
  return { kind: kind ?? 'package', label: formatUnitLabel(text) };
}

type QuantityField = 'stock' | 'lowStock' | 'wholesaleMinimum';

const MIN_QUANTITIES_MILLI: Record<QuantityField, number> = {
  stock: -MAX_QUANTITY_MILLI,
  lowStock: 0,
  wholesaleMinimum: 0,
};

/** Splits a cell such as `12.5 kg` into its number and its unit. */
function splitQuantity(reader: RowReader, field: QuantityField) {
  const [, number, word] = /^(.*\d) ?([a-z]+)\.?$/i.exec(reader.getText(field) ?? '') ?? [];
  const kind = findKeyword(word?.toLowerCase(), UNIT_KEYWORDS);
  return kind && { number, kind };
}

/**
 * The base unit written in a quantity's cell. Any other unit there (`3 cajas`) does not say what the price is
 * for, and leaves the cell unreadable.
 */
export function readQuantityUnit(reader: RowReader, field: QuantityField): BaseUnit | undefined {
  const kind = splitQuantity(reader, field)?.kind;
  return kind === 'package' || kind === 'multiple' ? undefined : kind;
}

/** Reads a quantity that can end in the row's own `unit`. */
export function readUnitQuantity(
  reader: RowReader,
  field: QuantityField,
  unit: SheetUnit = 'piece',
): Milli | undefined {
  const parts = splitQuantity(reader, field);
  const text = parts?.kind === unit ? parts.number : undefined;
  const numberKind = isMeasuredUnit(getBaseUnit(unit)) ? 'kg' : 'piece';
  return reader.readQuantity(field, numberKind, MIN_QUANTITIES_MILLI[field], text);
}
