import type { QuestionKind } from './assumptions';
import { indexCatalog, type CatalogIndex } from './matchProducts';
import type { ImportedProduct } from './readProduct';
import { readProducts } from './readProducts';
import type { ImportInput } from './RowReader';
import type { SkippedRow } from './skippedRow';
import { createStageListener, forEachInSlices, type SliceListener } from './slices';
import type { StoreDocument } from '../documents/types';

/** The answers that change what a cell means. The others apply after the rows are read. */
const READING_QUESTIONS: QuestionKind[] = [
  'fractional_stock',
  'thousands_number',
  'decimal_number',
  'stock_text',
];

const READING_END_RATIO = 0.9;

type Catalog = readonly StoreDocument<'products'>[];

interface ProductRows {
  index: CatalogIndex;
  products: ImportedProduct[];
  skippedRows: SkippedRow[];
}

/** Copies the parts that planning changes in place. */
function copyProduct(product: ImportedProduct): ImportedProduct {
  const [reader, ...otherReaders] = product.readers;
  const [presentation, ...otherPresentations] = product.presentations;
  return {
    ...product,
    readers: [reader.copyReader(), ...otherReaders.map((other) => other.copyReader())],
    presentations: [{ ...presentation }, ...otherPresentations.map((other) => ({ ...other }))],
    fields: { ...product.fields },
  };
}

/** Keeps the last reading of a file's rows, which most changes of an answer leave as it is. */
export class ProductRowCache {
  private last: { dependencies: unknown[]; rows: ProductRows } | undefined;

  /** The caller owns the returned products and skipped rows. */
  async readRows(
    input: ImportInput,
    catalog: Catalog,
    onSlice: SliceListener,
  ): Promise<ProductRows> {
    const rows = await this.readSharedRows(
      input,
      catalog,
      createStageListener(onSlice, 0, READING_END_RATIO),
    );
    const products: ImportedProduct[] = [];
    await forEachInSlices(
      rows.products,
      createStageListener(onSlice, READING_END_RATIO, 1),
      (product) => products.push(copyProduct(product)),
    );
    return { index: rows.index, products, skippedRows: [...rows.skippedRows] };
  }

  private async readSharedRows(input: ImportInput, catalog: Catalog, onSlice: SliceListener) {
    const dependencies = [
      catalog,
      input.table,
      JSON.stringify(input.mapping),
      ...READING_QUESTIONS.map((question) => input.answers[question]),
    ];
    if (this.last?.dependencies.every((value, index) => value === dependencies[index]))
      return this.last.rows;
    const index = indexCatalog(catalog);
    const rows = { index, ...(await readProducts(input, index, onSlice)) };
    this.last = { dependencies, rows };
    return rows;
  }
}
