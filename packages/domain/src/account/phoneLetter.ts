/** Returns the receipt prefix of a store's phone by registration index: A … Z, AA, AB … */
export function getPhoneLetter(phoneIndex: number): string {
  const prefix = phoneIndex < 26 ? '' : getPhoneLetter(Math.floor(phoneIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (phoneIndex % 26));
}

/** The inverse of `getPhoneLetter`. */
export const getPhoneIndex = (phoneLetter: string) =>
  [...phoneLetter].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0) - 1;

export function formatReceiptNumber(phoneLetter: string, counter: number): string {
  return `${phoneLetter}-${String(counter).padStart(4, '0')}`;
}
