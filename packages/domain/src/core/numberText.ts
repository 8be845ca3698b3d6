import { toCents, toMilli, type Cents, type Milli } from './units';

const GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const PLAIN_NUMBER = /^(\d{0,12})(?:[.,](\d*))?$/;

function parseFixedPoint(text: string, decimalCount: number): number | undefined {
  const compactText = text.replace(/[\s$]/g, '');
  const digits = compactText.replace(/^[-−]/, '');
  const match = PLAIN_NUMBER.exec(GROUPED_NUMBER.test(digits) ? digits.replace(/,/g, '') : digits);
  if (!match || !/\d/.test(digits)) return undefined;
  const fraction = (match[2] ?? '').replace(/0+$/, '');
  if (fraction.length > decimalCount) return undefined;
  const magnitude = Number(`${match[1]}${fraction.padEnd(decimalCount, '0')}`);
  if (!Number.isSafeInteger(magnitude)) return undefined;
  return digits === compactText ? magnitude : -magnitude;
}

/** Parses typed pesos: `19`, `$1,234.50`, `12,5`. Returns undefined for other text or a third decimal. */
export function parseMoney(text: string): Cents | undefined {
  const value = parseFixedPoint(text, 2);
  return value === undefined ? undefined : toCents(value);
}

/**
 * Parses a typed quantity: `48`, `.750`, `0,750`. Returns undefined for other text, a fourth decimal,
 * or `1,250`, which reads as both 1.25 and 1250.
 */
export function parseQuantity(text: string): Milli | undefined {
  if (/^[-−]?[1-9]\d{0,2},\d{3}$/.test(text.trim())) return undefined;
  const value = parseFixedPoint(text, 3);
  return value === undefined ? undefined : toMilli(value);
}

const groupThousands = (text: string) =>
  text.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** Formats centavos as an editable number: `1234.50`. */
export const formatMoneyInput = (cents: number) => (cents / 100).toFixed(2);

/** Formats thousandths as an editable number: `48`, `0.75`. */
export const formatQuantityInput = (milli: number) => String(milli / 1000);

/** Formats centavos for display: `$1,234.50`, `−$10.00`. */
export function formatMoney(cents: number): string {
  return `${cents < 0 ? '−' : ''}$${groupThousands(formatMoneyInput(Math.abs(cents)))}`;
}

/** `formatMoney` without the centavos of a whole amount: `$50`, `$12.50`. */
export const formatShortMoney = (cents: number) => formatMoney(cents).replace(/\.00$/, '');

/** Formats thousandths for display, without the unit. Kilograms show their grams, as a scale does: `0.750`. */
export function formatQuantity(milli: number, unit: 'piece' | 'kg' | 'm' | 'l'): string {
  const magnitude = Math.abs(milli);
  const text = unit === 'kg' ? (magnitude / 1000).toFixed(3) : formatQuantityInput(magnitude);
  return `${milli < 0 ? '−' : ''}${groupThousands(text)}`;
}
