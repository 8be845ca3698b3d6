import { hasValidCheckDigit, isRetailBarcode } from '../core/barcode';

const MULTIPLIER_PREFIX = /^([1-9]\d{0,2})\s*\*\s*/;
/** EAN-13 first, since a 13-digit code is also a valid GTIN-14 after a typed zero. */
const GTIN_LENGTHS = [13, 12, 14, 8];

/** Splits `5*7501055300075` into 5 and the code. `multiplier` is undefined without such a prefix. */
export function splitMultiplier(text: string): { multiplier: number | undefined; rest: string } {
  const match = MULTIPLIER_PREFIX.exec(text.trimStart());
  return match
    ? { multiplier: Number(match[1]), rest: text.trimStart().slice(match[0].length) }
    : { multiplier: undefined, rest: text };
}

/** The barcode that a scanner appended to typed text, such as `agua 600`, which can itself end in digits. */
export function findTrailingBarcode(text: string): string | undefined {
  if (!/\s/.test(text.trim()) && isRetailBarcode(text)) return text.trim();
  const digits = /\d{8,}$/.exec(text.trim())?.[0];
  if (!digits || digits.length <= 13) return digits;
  return GTIN_LENGTHS.map((length) => digits.slice(-length)).find(hasValidCheckDigit) ?? digits;
}

/** Whether search text is a code and not a name. */
export const isTypedBarcode = (text: string) =>
  /^\d{6,}$/.test(text.replace(/\s/g, '')) || isRetailBarcode(text);
