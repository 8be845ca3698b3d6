import { hasWeightHeader, type ColumnMapping, type ImportField } from './importColumns';
import type { ImportTable } from './importTable';
import { readPresentation, readProduct, type ImportedProduct } from './readProduct';
import { RowReader } from './RowReader';
import { detectDecimalSeparator } from './sheetNumbers';
import { getSkipCause, SkipError, type SkipCause, type SkippedRow } from './skippedRow';
import { groupBy } from '../core/arrays';
import { foldText } from '../core/text';

const MONEY_FIELDS = ['price', 'cost'] as const;
const QUANTITY_FIELDS = ['stock', 'lowStock'] as const;

export interface ProductRows {
  product: ImportedProduct;
  /** The product's own row, then one per further presentation. */
  readers: RowReader[];
}

/** Lists all of a product's rows: `failedReader`'s with `cause`, and the others as depending on it. */
export function skipRows(
  readers: RowReader[],
  cause: SkipCause,
  failedReader = readers[0],
): SkippedRow[] {
  const relatedCause: SkipCause = {
    reason: 'related_row_skipped',
    otherRow: failedReader?.source.row,
  };
  return readers.map((reader) => ({
    ...(reader === failedReader ? cause : relatedCause),
    row: reader.source.row,
    name: reader.getText('name') ?? '',
  }));
}

function createReaders({ rows }: ImportTable, mapping: ColumnMapping): RowReader[] {
  const detectSeparator = (fields: readonly ImportField[]) =>
    detectDecimalSeparator(
      fields
        .flatMap((field) => mapping[field] ?? [])
        .flatMap((columnIndex) => rows.map(({ cells }) => cells[columnIndex] ?? '')),
    );
  const fileSeparator = detectSeparator([...MONEY_FIELDS, ...QUANTITY_FIELDS]);
  // People who write prices with a point can still write weights with a comma.
  const weightSeparator = fileSeparator ?? detectSeparator(QUANTITY_FIELDS);
  const separators = { money: fileSeparator, piece: fileSeparator, kg: weightSeparator };
  return rows.map((row) => new RowReader(row, mapping, separators));
}

/** An export has one row per presentation, and the rows of a product share its id and name. */
function getProductKey(reader: RowReader): string | number {
  const productId = reader.getText('productId');
  return productId ? `${productId}\n${reader.getText('name')}` : reader.source.row;
}

/** Returns a check that throws when a product repeats the codes or the name of one that it has passed. */
function createDuplicateCheck() {
  const rowsByKey = new Map<string, number>();
  return ({ row, sourceId, fields, barcodes, presentations }: ImportedProduct) => {
    if (fields.isArchived) return;
    const codes = [...barcodes, ...presentations.flatMap(({ barcode }) => barcode ?? [])];
    const entries: [key: string, cause: SkipCause][] = codes.map((value) => [
      `barcode:${value}`,
      { reason: 'duplicate_code', field: 'barcode', value },
    ]);
    if (typeof fields.scaleCode === 'number')
      entries.push([
        `scale:${fields.scaleCode}`,
        { reason: 'duplicate_code', field: 'scaleCode', value: String(fields.scaleCode) },
      ]);
    // Without a barcode, only the SKU or else the name tells two products apart.
    if (!sourceId && codes.length === 0 && fields.sku)
      entries.push([
        `sku:${fields.sku}`,
        { reason: 'duplicate_code', field: 'sku', value: fields.sku },
      ]);
    else if (!sourceId && codes.length === 0 && fields.name)
      entries.push([`name:${foldText(fields.name)}`, { reason: 'duplicate_product' }]);

    for (const [key, cause] of entries)
      if (rowsByKey.has(key)) throw new SkipError({ ...cause, otherRow: rowsByKey.get(key) });
    for (const [key] of entries) rowsByKey.set(key, row);
  };
}

/** Reads a table's products. Every row ends in `products` or in `skippedRows`. */
export function readProducts(table: ImportTable, mapping: ColumnMapping) {
  const allReaders = createReaders(table, mapping);
  const readersByModel = groupBy(allReaders, (reader) => reader.getWord('groupKey') ?? reader);
  const headerUnit = hasWeightHeader(table.headers, mapping) ? 'kg' : undefined;
  const checkDuplicate = createDuplicateCheck();
  const products: ProductRows[] = [];
  const skippedRows: SkippedRow[] = [];

  for (const readers of groupBy(allReaders, getProductKey).values()) {
    const [firstReader, ...otherReaders] = readers as [RowReader, ...RowReader[]];
    let currentReader = firstReader;
    try {
      // An export repeats every field, so a blank there is not an omission.
      const groupKey = firstReader.getText('productId')
        ? undefined
        : firstReader.getWord('groupKey');
      const product = readProduct(
        firstReader,
        readersByModel.get(groupKey ?? '')?.[0] ?? firstReader,
        headerUnit,
      );
      for (currentReader of otherReaders)
        product.presentations.push(readPresentation(currentReader));
      checkDuplicate(product);
      products.push({ product, readers });
    } catch (error) {
      skippedRows.push(...skipRows(readers, getSkipCause(error), currentReader));
    }
  }
  return { products, skippedRows };
}
