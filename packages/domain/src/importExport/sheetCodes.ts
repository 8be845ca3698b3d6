import { expandUpcE, hasValidCheckDigit, normalizeBarcode } from '../core/barcode';

/** Whether Excel has rounded a long code: `7.50106E+12`, or the `7501060000000` that it becomes next. */
export function isTruncatedCode(code: string): boolean {
  if (/^\d([.,]\d+e\+?|e\+)\d+$/i.test(code)) return true;
  return /^\d{6}0{6,8}$/.test(code) && !hasValidCheckDigit(code);
}

/** Returns the normalized barcodes that `code` stands for, given that Excel drops leading zeros. */
export function restoreBarcodes(code: string): string[] {
  const barcode = normalizeBarcode(code);
  if (!/^[1-9](\d{6}|\d{9,10})$/.test(barcode)) return [barcode];

  const upcA = barcode.padStart(13, '0');
  const restored =
    barcode.length === 7 ? expandUpcE(`0${barcode}`) : hasValidCheckDigit(upcA) && upcA;
  if (!restored) return [barcode];
  // Shops' own codes are often 7 or 10 digits long, and one in ten passes the check, so those keep both forms.
  return barcode.length === 11 ? [restored] : [barcode, restored];
}

/** Format 1 stored a GS1 code as it was scanned, whereas a file's codes are read as plain ones. */
export const getPlainBarcode = (barcode: string) =>
  /^\d{1,13}$/.test(barcode) ? barcode : normalizeBarcode(barcode);

/** Unrelated lists number their products alike, and no manufacturer's barcode is this short. */
export const isShortKey = (code: string) => code.length < 8;
