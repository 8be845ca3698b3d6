import { isNumeral } from './words';

interface Unit {
  /** The smallest unit of the same dimension. */
  symbol: string;
  factor: number;
}

/** An amount in a list of words, with the unit after it: `1.5 L`, `litro y medio`, `tres`. */
export interface Measure {
  startIndex: number;
  /** The index after its last word. */
  endIndex: number;
  amount: number;
  unit: Unit | undefined;
}

const UNIT_ROWS: [spellings: string, factor: number, symbol: string][] = [
  ['ml mls mililitro mililitros', 1, 'ml'],
  ['l lt lts ltr litro litros', 1000, 'ml'],
  ['mg miligramo miligramos', 1, 'mg'],
  ['g gr grs gramo gramos', 1000, 'mg'],
  ['k kg kgs kilo kilos kilogramo kilogramos', 1_000_000, 'mg'],
  ['mm milimetro milimetros', 1, 'mm'],
  ['cm cms centimetro centimetros', 10, 'mm'],
  ['m mt mts metro metros', 1000, 'mm'],
  ['oz onza onzas', 1, 'oz'],
  ['p pz pzs pza pzas pieza piezas', 1, 'pz'],
  ['w watt watts', 1, 'w'],
];
const UNITS = new Map(
  UNIT_ROWS.flatMap(([spellings, factor, symbol]) =>
    spellings.split(' ').map((spelling): [string, Unit] => [spelling, { symbol, factor }]),
  ),
);

/** These mean one of the unit without an amount: `leche de litro`. */
const STANDALONE_UNITS = new Set(['kilo', 'litro', 'metro']);

const listNumberWords = (words: string, firstValue: number, step: number) =>
  words.split(' ').map((word, index): [string, number] => [word, firstValue + index * step]);

const NUMBER_WORDS = new Map([
  ...Object.entries({ medio: 0.5, media: 0.5, cuarto: 0.25, cuartos: 0.25 }),
  ...Object.entries({ un: 1, una: 1, ciento: 100 }),
  ...listNumberWords('uno dos tres cuatro cinco seis siete ocho nueve', 1, 1),
  ...listNumberWords('once doce trece catorce quince dieciseis diecisiete dieciocho', 11, 1),
  ...listNumberWords('diecinueve veinte veintiuno veintidos veintitres veinticuatro', 19, 1),
  ...listNumberWords('veinticinco veintiseis veintisiete veintiocho veintinueve', 25, 1),
  ...listNumberWords('diez veinte treinta cuarenta cincuenta sesenta setenta ochenta', 10, 10),
  ...listNumberWords('noventa cien', 90, 10),
  ...listNumberWords('doscientos trescientos cuatrocientos quinientos seiscientos', 200, 100),
  ...listNumberWords('setecientos ochocientos novecientos mil', 700, 100),
]);

/** The value of `1.5`, `1/2` or `dos`. */
function parseNumber(word = ''): number | undefined {
  if (!isNumeral(word)) return NUMBER_WORDS.get(word);
  const [numerator, denominator = 1] = word.split('/');
  return Number(numerator) / Number(denominator);
}

/** Returns `measure` with the words that continue its amount, or `measure` itself. */
function extendAmount(words: readonly string[], measure: Measure): Measure {
  const { amount, endIndex, unit } = measure;
  const hasConjunction = words[endIndex] === 'y';
  const index = hasConjunction ? endIndex + 1 : endIndex;
  const word = words[index] ?? '';
  const value = parseNumber(word);
  if (!value) return measure;
  const extend = (nextAmount: number) =>
    extendAmount(words, { ...measure, amount: nextAmount, endIndex: index + 1 });

  // `dos y medio`, `litro y cuarto`.
  if (hasConjunction && value < 1) return extend(amount + value);
  if (unit) return measure;
  // `1 1/2`, but not `Aceite 123 1/2 L`.
  if (word.includes('/') && amount < 100) return extend(amount + value);
  if (isNumeral(word) || isNumeral(words[endIndex - 1] ?? '')) return measure;
  // `tres cuartos`.
  if (value < 1) return extend(amount * value);
  // `trescientos cincuenta y cinco`.
  return value < amount && amount % 10 === 0 ? extend(amount + value) : measure;
}

function readMeasure(words: readonly string[], startIndex: number): Measure | undefined {
  const word = words[startIndex] ?? '';
  const firstWord = { startIndex, endIndex: startIndex + 1 };
  if (STANDALONE_UNITS.has(word))
    return extendAmount(words, { ...firstWord, amount: 1, unit: UNITS.get(word) });

  const amount = parseNumber(word);
  if (amount === undefined) return undefined;
  const measure = extendAmount(words, { ...firstWord, amount, unit: undefined });
  const unitIndex = measure.endIndex + (words[measure.endIndex] === 'de' ? 1 : 0);
  const unit = UNITS.get(words[unitIndex] ?? '');
  return unit ? extendAmount(words, { ...measure, unit, endIndex: unitIndex + 1 }) : measure;
}

export function findMeasures(words: readonly string[]): Measure[] {
  const measures: Measure[] = [];
  let index = 0;
  while (index < words.length) {
    const measure = readMeasure(words, index);
    if (measure) measures.push(measure);
    index = measure?.endIndex ?? index + 1;
  }
  return measures;
}

/** Returns the first unit name that starts with `word`, or `word` itself: `lit` gives `litro`. */
export function completeUnitName(word: string): string {
  if (UNITS.has(word)) return word;
  return [...UNITS.keys()].find((spelling) => spelling.startsWith(word)) ?? word;
}

/** Equal measures have one term: `1.5 L` and `1500 ml` give `=1500ml`. No word starts with its `=`. */
export function getMeasureTerm({ amount, unit }: Pick<Measure, 'amount' | 'unit'>): string {
  return unit ? `=${Math.round(amount * unit.factor)}${unit.symbol}` : `=${amount}`;
}

/** The terms that a name can have for the same size when it, or the query, omits the unit. */
export function getImpliedMeasureTerms({ amount, unit }: Measure): string[] {
  const impliedUnits = unit ? [undefined] : [UNITS.get('l'), UNITS.get('kg')];
  return impliedUnits.map((impliedUnit) => getMeasureTerm({ amount, unit: impliedUnit }));
}
