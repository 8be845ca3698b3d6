import { parseQuantity } from '../core/numberText';
import { toMilli, type Milli } from '../core/units';
import { UNIT_SYMBOLS, type MeasuredUnit } from '../shapes/measuredUnits';

/** From `likelyFrom` on, a whole number more likely means the subunit. Cable sells by the hundred metres. */
const SUBUNITS = {
  kg: { symbol: 'g', milli: 1, likelyFrom: 50 },
  l: { symbol: 'ml', milli: 1, likelyFrom: 100 },
  m: { symbol: 'cm', milli: 10, likelyFrom: Infinity },
};
const MIN_AMBIGUOUS_NUMBER = 10;

export interface QuantityReading {
  symbol: string;
  quantityMilli: Milli;
}

/** What keypad text can mean, the likelier first: `750` is 750 g or 750 kg, and `0.75` is only 0.750 kg. */
export function getQuantityReadings(text: string, unit: MeasuredUnit): QuantityReading[] {
  const quantityMilli = parseQuantity(text);
  if (quantityMilli === undefined) return [];
  const inUnit = { symbol: UNIT_SYMBOLS[unit], quantityMilli };
  const number = Number(text);
  if (text.includes('.') || number < MIN_AMBIGUOUS_NUMBER) return [inUnit];

  const { symbol, milli, likelyFrom } = SUBUNITS[unit];
  const inSubunit = { symbol, quantityMilli: toMilli(number * milli) };
  return number >= likelyFrom ? [inSubunit, inUnit] : [inUnit, inSubunit];
}
