import { hasWeightHeader } from './importColumns';
import type { CatalogIndex } from './matchProducts';
import { readProduct, type ImportedProduct } from './readProduct';
import { createRowReaders, type ImportInput, type RowReader } from './RowReader';
import { isTotalLabel, type SkippedRow, type SkipReason } from './skippedRow';
import { forEachInSlices, type SliceListener } from './slices';
import { groupBy } from '../core/arrays';

type ProductReaders = ImportedProduct['readers'];

/** An export fills the unit only on a product's own row, and not on those of its further presentations. */
const isMainRow = (reader: RowReader) => reader.getText('unit') !== undefined;

function repeatsRow(reader: RowReader, other: RowReader): boolean {
  if (isMainRow(reader) !== isMainRow(other)) return false;
  return (
    isMainRow(reader) || reader.getWord('presentationLabel') === other.getWord('presentationLabel')
  );
}

/**
 * Splits the rows that share an exported id into products. Under another name, a row that repeats one of the
 * product's is a copy made for a new product, and any other row is a rename.
 */
function splitCopies(readers: RowReader[]): RowReader[][] {
  if (readers.length === 1) return [readers];
  const groups: RowReader[][] = [];
  const nameGroups = [...groupBy(readers, (reader) => reader.getText('name')).values()];
  // The name with the most rows is the product's own, wherever a copy was pasted.
  for (const sameName of nameGroups.sort((first, second) => second.length - first.length)) {
    const [ownRows] = groups;
    const repeatsOwnRow = (reader: RowReader) =>
      ownRows?.some((other) => repeatsRow(reader, other));
    if (ownRows && !sameName.some(repeatsOwnRow)) ownRows.push(...sameName);
    else groups.push(sameName);
  }
  return groups.map((group) =>
    group.sort((first, second) => Number(isMainRow(second)) - Number(isMainRow(first))),
  );
}

function getSkipReason({ readers: [reader], ...product }: ImportedProduct): SkipReason | undefined {
  if (product.sourceId || product.barcodes.length > 0 || product.fields.sku) return undefined;
  if (isTotalLabel(product.fields.name)) return 'total_row';
  // Shopify adds a row with only the handle for each further image.
  const isImageRow = !product.fields.name && reader.getText('groupKey') && !reader.getText('price');
  return isImageRow ? 'image_row' : undefined;
}

/** Reads a table's products. Every row ends in `products` or in `skippedRows`. */
export async function readProducts(
  input: ImportInput,
  index: CatalogIndex,
  onSlice: SliceListener,
) {
  const allReaders = createRowReaders(input);
  await onSlice(0);
  const readersByModel = groupBy(allReaders, (reader) => reader.getWord('groupKey') ?? reader);
  const readersById = groupBy(allReaders, (reader) => reader.getText('productId') ?? reader);
  const context = {
    answers: input.answers,
    headerUnit: hasWeightHeader(input.table.headers, input.mapping) ? ('kg' as const) : undefined,
    isStoreBarcode: (barcode: string) => index.byBarcode.has(barcode),
  };
  const products: ImportedProduct[] = [];
  const skippedRows: SkippedRow[] = [];

  const productReaders = [...readersById.values()].flatMap(splitCopies) as ProductReaders[];
  await forEachInSlices(productReaders, onSlice, (readers) => {
    const [reader] = readers;
    // An export repeats every field, so a blank there is not an omission.
    const groupKey = reader.getText('productId') ? undefined : reader.getWord('groupKey');
    const modelReader = readersByModel.get(groupKey ?? '')?.[0] ?? reader;
    const product = readProduct(readers, modelReader, context);
    const skipReason = getSkipReason(product);
    if (skipReason) skippedRows.push(reader.buildSkippedRow(skipReason));
    else products.push(product);
  });
  return { products, skippedRows };
}
