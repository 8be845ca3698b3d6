// Usage: npm run --silent catalog:preview -- <file> [--search <text>]
// Prints what importing the file into an empty store creates, using the app's own import and search code.
import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  AppError,
  getDefaultPresentation,
  hasRequiredColumns,
  planImport,
  ProductSearchIndex,
  SEARCH_RESULT_LIMIT,
  type PlannedProduct,
} from '@marchante/domain';

import { i18n } from '@/i18n';
import { getErrorMessage } from '@/i18n/errorMessages';
import { getSkipMessage } from '@/i18n/skipReasons';
import { getUnitLabels } from '@/store/importExport/planStoreImport';
import { readSpreadsheet } from '@/store/importExport/readSpreadsheet';

const t = i18n.getFixedT('es');

function searchProducts(plannedProducts: PlannedProduct[], query: string): PlannedProduct[] {
  const products = plannedProducts
    .filter(({ details }) => !details.isArchived)
    .map((planned, index) => ({ ...planned.details, id: String(index), planned }));
  return new ProductSearchIndex(products)
    .searchProducts(query, SEARCH_RESULT_LIMIT)
    .map(({ planned }) => planned);
}

function describeProduct({ details, change }: PlannedProduct) {
  return {
    name: details.name,
    barcodes: details.barcodes,
    baseUnit: details.baseUnit,
    priceCents: details.isOpenPrice ? null : getDefaultPresentation(details).priceCents,
    stockMilli: details.tracksStock && change?.op === 'create' ? change.startingStockMilli : null,
  };
}

async function previewCatalog(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { search: { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error('Usage: catalog:preview <file> [--search <text>]');
  // npm runs scripts in the project's root, and names the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', ...positionals);

  const table = await readSpreadsheet({
    name: path.basename(filePath),
    byteCount: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  });
  const mapping = table.detectedMapping;
  if (!hasRequiredColumns(mapping))
    throw new Error(`${t('importExport.import.missingColumns')} (${table.headers.join(', ')})`);
  if (table.unreadSheetNames.length > 0)
    console.warn(
      t('importExport.import.unreadSheets', { names: table.unreadSheetNames.join(', ') }),
    );

  const plan = planImport(table, mapping, {
    products: [],
    getCost: () => null,
    createId: randomUUID,
    unitLabels: getUnitLabels(t),
  });
  const products =
    values.search === undefined ? plan.products : searchProducts(plan.products, values.search);
  const preview = {
    products: products.map(describeProduct),
    skippedRows: plan.skippedRows.map((skipped) => ({
      row: skipped.row,
      reason: getSkipMessage(t, skipped),
    })),
  };
  console.log(JSON.stringify(preview, null, 2));
}

previewCatalog().catch((error: Error) => {
  console.error(error instanceof AppError ? getErrorMessage(t, error) : error.message);
  process.exitCode = 1;
});
