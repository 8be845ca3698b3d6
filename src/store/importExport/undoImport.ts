import {
  buildProductUpdates,
  getBalance,
  getCustomerState,
  pickRevertibleFields,
  revertProductEdit,
  toMilli,
  type ImportKind,
} from '@marchante/domain';

import {
  buildCountSteps,
  buildProductSteps,
  buildPromotionSteps,
  runSteps,
  submitCustomerChanges,
  type ImportStep,
  type ProgressListener,
} from './importSteps';
import { clearLastImport, readImportRecords, type ImportRecord } from './lastImport';
import type { Workspace } from '../Workspace';

type RecordOf<Type> = Extract<ImportRecord, { type: Type }>;

const filterByType = <Type extends ImportRecord['type']>(records: ImportRecord[], type: Type) =>
  records.filter((record): record is RecordOf<Type> => record.type === type);

/** A resumed import records a product again when its first attempt did not reach it, so the last record counts. */
const keepLastByKey = <Value>(values: Value[], getKey: (value: Value) => string) => [
  ...new Map(values.map((value) => [getKey(value), value])).values(),
];

const getProductId = ({ productId }: { productId: string }) => productId;

/** Sales can already name a created product, so it is archived and not deleted. */
function archiveProducts(workspace: Workspace, records: ImportRecord[]): ImportStep[] {
  const creations = keepLastByKey(filterByType(records, 'productCreation'), getProductId);
  const changes = creations.flatMap(({ productId }) => {
    const product = workspace.documents.getDocument('products', productId);
    return product ? buildProductUpdates(product, { isArchived: true, isImportUndone: true }) : [];
  });
  return buildProductSteps(workspace, changes);
}

function revertProductEdits(workspace: Workspace, records: ImportRecord[]): ImportStep[] {
  const edits = keepLastByKey(filterByType(records, 'productEdit'), getProductId);
  const changes = edits.flatMap((edit) => {
    const product = workspace.documents.getDocument('products', edit.productId);
    return product ? revertProductEdit(edit, product, workspace.services.device.createId) : [];
  });
  return buildProductSteps(workspace, changes);
}

function revertPromotions(workspace: Workspace, records: ImportRecord[]): ImportStep[] {
  const getPromotion = (id = '') => workspace.documents.getDocument('promotions', id);
  const swaps = keepLastByKey(filterByType(records, 'promotion'), ({ addedId }) => addedId)
    .filter(({ addedId }) => getPromotion(addedId)?.removedAtMs === null)
    .map(({ addedId, replacedId }) => {
      const replaced = getPromotion(replacedId);
      return { removedId: addedId, addition: replaced && { id: replaced.id, terms: replaced } };
    });
  return buildPromotionSteps(workspace, swaps);
}

/** Reverts each variance, which keeps the sales since. A product that was counted again stays as it is. */
function revertCounts(workspace: Workspace, records: ImportRecord[]): ImportStep[] {
  const lines = filterByType(records, 'count').flatMap(
    ({ productId, varianceMilli, countedAtMs }) => {
      const stock = workspace.documents.getDocument('stock', productId);
      if (stock?.countedAtMs !== countedAtMs) return [];
      return {
        productId,
        // A count cannot be negative.
        quantityMilli: toMilli(Math.max(stock.quantityMilli - varianceMilli, 0)),
        countedAtMs: Math.max(workspace.clock.getTimeMs(), countedAtMs + 1),
      };
    },
  );
  return buildCountSteps(workspace, keepLastByKey(lines, getProductId));
}

/** A supplier that has had an order since stays. */
function archiveSuppliers(workspace: Workspace, records: ImportRecord[]): ImportStep[] {
  const { documents } = workspace;
  const usedIds = new Set(
    documents.getDocuments('purchaseOrders').map((order) => order.supplierId),
  );
  return [...new Set(filterByType(records, 'supplier').map(({ supplierId }) => supplierId))]
    .filter(
      (id) => documents.getDocument('suppliers', id)?.isArchived === false && !usedIds.has(id),
    )
    .map((id) => ({
      recordCount: 1,
      submit: () => workspace.submit('supplier.update', id, { isArchived: true }),
    }));
}

/** A created customer loses the imported debt, and is archived unless they have bought on credit or paid since. */
async function revertCustomer(workspace: Workspace, record: RecordOf<'customer'>): Promise<void> {
  const { customerId, after } = record;
  const customer = workspace.documents.getDocument('customers', customerId);
  if (!customer) return;
  const { creditLimitCents, openingBalanceCents } = getCustomerState(undefined);
  const before = record.before ?? {
    ...after,
    creditLimitCents,
    openingBalanceCents,
    isArchived: true,
  };
  const current = getCustomerState(customer);
  const reverted = { ...current, ...pickRevertibleFields(current, { before, after }) };
  const balanceCents =
    getBalance(customerId, workspace.documents) +
    reverted.openingBalanceCents -
    current.openingBalanceCents;
  // Reverting a debt that was partly paid would turn the payment into store credit.
  if (balanceCents < 0) reverted.openingBalanceCents = current.openingBalanceCents;
  if (balanceCents !== 0) reverted.isArchived = current.isArchived;
  await submitCustomerChanges(workspace, customerId, { before: current, after: reverted });
}

const revertCustomers = (workspace: Workspace, records: ImportRecord[]): ImportStep[] =>
  filterByType(records, 'customer')
    .reverse()
    .map((record) => ({ recordCount: 1, submit: () => revertCustomer(workspace, record) }));

/** The created products are archived first, which frees their codes for a product that is restored. */
const STEP_BUILDERS = [
  archiveProducts,
  revertProductEdits,
  revertPromotions,
  revertCounts,
  archiveSuppliers,
  revertCustomers,
];

/**
 * Reverts the values that are unchanged since the last import, so it keeps later edits and can be repeated after a
 * failure.
 */
export async function undoImport(
  workspace: Workspace,
  kind: ImportKind,
  onProgress?: ProgressListener,
): Promise<void> {
  const records = await readImportRecords(workspace, kind);
  const steps = STEP_BUILDERS.flatMap((buildSteps) => buildSteps(workspace, records));
  await runSteps(steps, onProgress);
  await clearLastImport(workspace, kind);
}
