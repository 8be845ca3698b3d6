import { isInStoreBarcode } from './inStoreBarcode';
import { groupBy } from '../../core/arrays';
import { calculateBaseQuantity, sumMilli } from '../../core/units';
import type { DocumentReader, StoreDocument } from '../../documents/types';
import { isMeasuredUnit } from '../../shapes/measuredUnits';
import type { OrderLine } from '../../shapes/purchasing';
import { getDefaultPresentation } from '../productLists';

type Product = StoreDocument<'products'>;

/** Of one print: 50 sheets. */
export const MAX_LABEL_COUNT = 1500;

/** Printable ASCII, which Code 128 holds, of a length that fits a label and 58 mm paper. */
const PRINTABLE_BARCODE = /^[ -~]{1,14}$/;

/** The number of labels by product id. */
export type LabelCounts = ReadonlyMap<string, number>;

/** A top-up or a bill has nothing to put a label on. */
export const canHaveLabel = (product: Product) => !product.isArchived && !product.isBillPayment;

/** The product's codes that fit a label. A label is for the default presentation, so a box's code is not among them. */
export function listLabelBarcodes(product: Product): string[] {
  const { barcode } = getDefaultPresentation(product);
  return [...(barcode ? [barcode] : []), ...product.barcodes].filter((candidate) =>
    PRINTABLE_BARCODE.test(candidate),
  );
}

function countDeliveredLabels(product: Product, lines: OrderLine[]): number {
  const hasMakerBarcode = !listLabelBarcodes(product).every(isInStoreBarcode);
  if (hasMakerBarcode || isMeasuredUnit(product.baseUnit)) return 1;
  const baseMilli = sumMilli(lines.map(calculateBaseQuantity));
  return Math.ceil(baseMilli / getDefaultPresentation(product).factorMilli);
}

/** One label for each piece that came without its maker's barcode, and one for the shelf of anything else. */
export function getDeliveryLabelCounts(
  lines: readonly OrderLine[],
  documents: DocumentReader,
): LabelCounts {
  const counts = new Map<string, number>();
  for (const [productId, productLines] of groupBy(lines, (line) => line.productId)) {
    const product = documents.getDocument('products', productId);
    if (product && canHaveLabel(product))
      counts.set(productId, countDeliveredLabels(product, productLines));
  }
  return counts;
}
