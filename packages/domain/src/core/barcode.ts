/** Normalizes a barcode for saving and for lookup: a 12-digit UPC-A becomes its 13-digit EAN form. */
export function normalizeBarcode(text: string): string {
  const barcode = text.replace(/[\s\u0000-\u001f\u007f]/g, '').toUpperCase();
  if (/^\d{12}$/.test(barcode)) return `0${barcode}`;
  // Eight digits with a valid EAN-8 check digit are ambiguous; getBarcodeCandidates covers both readings.
  if (hasValidCheckDigit(barcode)) return barcode;
  return expandUpcE(barcode) ?? barcode;
}

/** Whether `barcode` is an EAN-8, UPC-A, EAN-13 or GTIN-14 with the right check digit. */
export function hasValidCheckDigit(barcode: string): boolean {
  if (!/^(\d{8}|\d{12,14})$/.test(barcode)) return false;
  const sum = [...barcode]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 ? 3 : 1), 0);
  return sum % 10 === 0;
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

/** Returns every normalized reading of `text`: eight digits can be both an EAN-8 and a UPC-E. */
export function getBarcodeCandidates(text: string): string[] {
  const barcode = normalizeBarcode(text);
  const expanded = expandUpcE(barcode);
  return expanded ? [barcode, expanded] : [barcode];
}
