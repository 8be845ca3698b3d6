import { getPhoneIndex } from '../../account/phoneLetter';
import { appendCheckDigit } from '../../core/barcode';
import { deriveId } from '../../core/derivedId';

/** GS1 reserves 04 for use within one company. Scale labels start with 02 or with 20 to 29. */
const IN_STORE_PREFIX = '04';
const PHONE_DIGIT_COUNT = 3;
const SERIAL_DIGIT_COUNT = 7;
const SERIAL_COUNT = 10 ** SERIAL_DIGIT_COUNT;
/** The phones from A to ZZ. */
const REGISTERED_PHONE_COUNT = 702;
const SHARED_PHONE_NUMBER_COUNT = 10 ** PHONE_DIGIT_COUNT - REGISTERED_PHONE_COUNT;

export const isInStoreBarcode = (barcode: string) =>
  barcode.length === 13 && barcode.startsWith(IN_STORE_PREFIX);

/** A longer letter, such as the random one of a phone that lost its counters, shares the numbers above ZZ. */
function getPhoneNumber(phoneLetter: string): number {
  const index = getPhoneIndex(phoneLetter);
  if (index < REGISTERED_PHONE_COUNT) return index;
  return REGISTERED_PHONE_COUNT + (index % SHARED_PHONE_NUMBER_COUNT);
}

const formatDigits = (value: number, digitCount: number) => String(value).padStart(digitCount, '0');

/**
 * Returns a function that gives a product an EAN-13 outside `usedBarcodes` and its own earlier results. The code holds the
 * phone's number, so two offline phones never make the same one. Its serial starts from the product's id and not
 * from a counter, so that a code removed from one product does not pass to the next.
 */
export function createBarcodeGenerator(phoneLetter: string, usedBarcodes: Iterable<string>) {
  const prefix = IN_STORE_PREFIX + formatDigits(getPhoneNumber(phoneLetter), PHONE_DIGIT_COUNT);
  const takenBarcodes = new Set(usedBarcodes);
  const buildBarcode = (serial: number) =>
    appendCheckDigit(prefix + formatDigits(serial % SERIAL_COUNT, SERIAL_DIGIT_COUNT));

  return (productId: string): string => {
    let serial = parseInt(deriveId(productId).slice(0, 8), 16);
    let barcode = buildBarcode(serial);
    while (takenBarcodes.has(barcode)) barcode = buildBarcode(++serial);
    takenBarcodes.add(barcode);
    return barcode;
  };
}
