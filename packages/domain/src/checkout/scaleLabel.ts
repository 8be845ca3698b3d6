import { setLineAmount, setLineQuantity, type CartEntry } from './cartEntry';
import { hasValidCheckDigit, normalizeBarcode } from '../core/barcode';
import { toCents } from '../core/units';
import type { ScaleLabelLayout } from '../shapes/account';

/** GS1 reserves the prefixes 02 and 20 to 29 for in-store use. */
const IN_STORE_BARCODE = /^(02|2\d)\d{11}$/;
const CHECK_DIGIT_INDEX = 12;

export interface ScaleLabel {
  itemCode: number;
  valueType: ScaleLabelLayout['valueType'];
  /** Grams on a weight label, centavos on a price label. */
  value: number;
}

/** Returns undefined unless `text` is an in-store EAN-13 with a valid check digit. */
export function parseScaleLabel(text: string, layout: ScaleLabelLayout): ScaleLabel | undefined {
  const barcode = normalizeBarcode(text);
  if (!IN_STORE_BARCODE.test(barcode) || !hasValidCheckDigit(barcode)) return undefined;
  const valueIndex = CHECK_DIGIT_INDEX - layout.valueLength;
  return {
    itemCode: Number(barcode.slice(layout.prefixLength, valueIndex)),
    valueType: layout.valueType,
    value: Number(barcode.slice(valueIndex, CHECK_DIGIT_INDEX)),
  };
}

/** A price label charges its printed price and derives the weight. Returns undefined when it gives no weight. */
export function applyScaleLabel(line: CartEntry, label: ScaleLabel): CartEntry | undefined {
  return label.valueType === 'weight'
    ? setLineQuantity(line, label.value)
    : setLineAmount(line, toCents(label.value));
}
