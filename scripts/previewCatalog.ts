// Usage: npm run --silent catalog:preview -- <file> [--search <text>]
// Prints what importing the file into an empty store creates with the review's default answers, using the app's
// own import and search code.
import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  AppError,
  DEFAULT_IMPORT_ANSWERS,
  getDefaultPresentation,
  isQuestionKind,
  planProductImport,
  ProductSearchIndex,
  SEARCH_RESULT_LIMIT,
  type PlannedProduct,
} from '@marchante/domain';

import { i18n } from '@/i18n';
import { getErrorMessage } from '@/i18n/errorMessages';
import {
  describeAssumption,
  groupAssumptions,
  type AssumptionGroup,
} from '@/i18n/importAssumptions';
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

function describeProduct({ details, change, wholesale, supplier }: PlannedProduct) {
  return {
    name: details.name,
    barcodes: details.barcodes,
    baseUnit: details.baseUnit,
    priceCents: details.isOpenPrice ? null : getDefaultPresentation(details).priceCents,
    stockMilli: details.tracksStock && change?.op === 'create' ? change.startingStockMilli : null,
    wholesale: wholesale && {
      priceCents: wholesale.terms.rule.unitPriceCents,
      minQuantityMilli: wholesale.terms.rule.minQuantityMilli,
    },
    supplier: supplier?.name,
  };
}

function describeGroup({ kind, assumptions }: AssumptionGroup) {
  const count = assumptions.length;
  return {
    kind,
    title: t(`importExport.assumptions.${kind}.title`, { count, total: count }),
    answer: isQuestionKind(kind) ? DEFAULT_IMPORT_ANSWERS[kind] : null,
    cases: assumptions.map((assumption) => ({
      row: assumption.row,
      name: assumption.name,
      detail: describeAssumption(t, assumption),
    })),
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

  const file = {
    name: path.basename(filePath),
    byteCount: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  };
  const table = await readSpreadsheet(file, 'products');
  const mapping = table.detectedMapping;
  if (mapping.name === undefined)
    throw new Error(
      `${t('importExport.import.products.missingColumns')} (${table.headers.join(', ')})`,
    );

  const plan = await planProductImport(
    { table, mapping, answers: DEFAULT_IMPORT_ANSWERS },
    {
      products: [],
      promotions: [],
      suppliers: [],
      lockedFields: [],
      canCountStock: false,
      suggestsTaxRates: false,
      getCost: () => null,
      getStock: () => null,
      createId: randomUUID,
      unitLabels: getUnitLabels(t),
    },
  );
  const products =
    values.search === undefined ? plan.products : searchProducts(plan.products, values.search);
  const preview = {
    products: products.map(describeProduct),
    skippedRows: plan.skippedRows.map((skipped) => ({
      row: skipped.row,
      reason: t(`importExport.skipReasons.${skipped.reason}`),
    })),
    assumptions: groupAssumptions(plan.assumptions).map(describeGroup),
  };
  console.log(JSON.stringify(preview, null, 2));
}

previewCatalog().catch((error: Error) => {
  console.error(error instanceof AppError ? getErrorMessage(t, error) : error.message);
  process.exitCode = 1;
});
