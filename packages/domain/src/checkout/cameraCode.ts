import { isRetailBarcode, normalizeBarcode } from '../core/barcode';

const WEB_ADDRESS = /^(https?:\/\/|www\.)/i;

/**
 * Identifies the item behind a code that the camera saw, so that its EAN and its DataMatrix count once. Returns
 * undefined for a web address that is no GS1 Digital Link, such as the QR of a brand's promotion.
 */
export function getCameraCodeKey(text: string): string | undefined {
  return WEB_ADDRESS.test(text) && !isRetailBarcode(text) ? undefined : normalizeBarcode(text);
}
