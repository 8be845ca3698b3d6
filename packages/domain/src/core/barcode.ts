import { findGtin, getSymbolData } from './gs1';

/** Reads `text` as a code of its own, in which a UPC-A or UPC-E becomes its 13-digit EAN form. */
function normalizeLiteralCode(text: string): string {
  const barcode = text.replace(/[\s\u0000-\u001f\u007f]/g, '').toUpperCase();
  if (/^\d{12}$/.test(barcode)) return `0${barcode}`;
  // Eight digits with a valid EAN-8 check digit are ambiguous; getBarcodeCandidates covers both readings.
  if (hasValidCheckDigit(barcode)) return barcode;
  return expandUpcE(barcode) ?? barcode;
}

/**
 * Returns the plain code that a product stores for a scanned or typed `text`. A GTIN becomes its EAN-8 or EAN-13,
 * without any date or lot. A case's GTIN-14, which does not start with 0, is another item and keeps its 14 digits.
 */
export function normalizeBarcode(text: string): string {
  const data = getSymbolData(text);
  const gtin = findGtin(data);
  return gtin && hasValidCheckDigit(gtin)
    ? gtin.replace(/^(?:0{6}|0)/, '')
    : normalizeLiteralCode(data);
}

/** Whether `text` is a whole retail barcode, in any form, rather than a name or the end of a barcode. */
export const isRetailBarcode = (text: string) => hasValidCheckDigit(normalizeBarcode(text));

/** Completes the `digits` of a GTIN. */
export function appendCheckDigit(digits: string): string {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 ? 1 : 3), 0);
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

/** Whether `barcode` is an EAN-8, UPC-A, EAN-13 or GTIN-14 with the right check digit. */
export function hasValidCheckDigit(barcode: string): boolean {
  return /^(\d{8}|\d{12,14})$/.test(barcode) && appendCheckDigit(barcode.slice(0, -1)) === barcode;
}

function expandUpcEBody(digits: string): string {
  const lastDigit = digits.slice(5);
  if (lastDigit <= '2') return `${digits.slice(0, 2)}${lastDigit}0000${digits.slice(2, 5)}`;
  if (lastDigit === '3') return `${digits.slice(0, 3)}00000${digits.slice(3, 5)}`;
  if (lastDigit === '4') return `${digits.slice(0, 4)}00000${digits.slice(4, 5)}`;
  return `${digits.slice(0, 5)}0000${lastDigit}`;
}

/** Returns the 13-digit form of a valid UPC-E, or undefined for any other text. */
export function expandUpcE(barcode: string): string | undefined {
  if (!/^[01]\d{7}$/.test(barcode)) return undefined;
  const expanded = `0${barcode.slice(0, 1)}${expandUpcEBody(barcode.slice(1, 7))}${barcode.slice(7)}`;
  return hasValidCheckDigit(expanded) ? expanded : undefined;
}

/**
 * Returns the stored codes that `text` can stand for, the likeliest first. Eight digits can be both an EAN-8 and a
 * UPC-E. Format 1 stored a GS1 code as it was scanned, so the literal text and the GTIN's long forms are included.
 */
export function getBarcodeCandidates(text: string): string[] {
  const barcode = normalizeBarcode(text);
  const gtin = barcode.padStart(14, '0');
  const longForms = hasValidCheckDigit(barcode) ? [gtin, `01${gtin}`] : [];
  return [
    ...new Set([normalizeLiteralCode(text), barcode, expandUpcE(barcode) ?? barcode, ...longForms]),
  ];
}
