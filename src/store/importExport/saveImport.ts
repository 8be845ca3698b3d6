import {
  getCustomerState,
  isCustomerChanged,
  recordProductEdit,
  type PlannedCustomer,
  type PlannedProduct,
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
import { recordImport, type ImportRecord } from './lastImport';
import type { ImportPlan } from './planStoreImport';
import type { Workspace } from '../Workspace';

interface ImportWork {
  steps: ImportStep[];
  records: ImportRecord[];
}

/** Creates the suppliers that the store lacks, and restores the archived ones. */
function prepareSuppliers(workspace: Workspace, products: PlannedProduct[]): ImportWork {
  const getSupplier = (id: string) => workspace.documents.getDocument('suppliers', id);
  const suppliers = [...new Set(products.flatMap(({ supplier }) => supplier ?? []))].filter(
    ({ id }) => getSupplier(id)?.isArchived ?? true,
  );
  return {
    records: suppliers.map(({ id }) => ({ type: 'supplier', supplierId: id })),
    steps: suppliers.map(({ id, name }) => ({
      recordCount: 1,
      submit: () =>
        getSupplier(id)
          ? workspace.submit('supplier.update', id, { isArchived: false })
          : workspace.submit('supplier.create', id, {
              name,
              phoneNumber: null,
              email: null,
              note: '',
            }),
    })),
  };
}

function prepareProducts(workspace: Workspace, products: PlannedProduct[]): ImportWork {
  const changes = products.flatMap(({ change }) => change ?? []);
  return {
    steps: buildProductSteps(workspace, changes),
    records: products.flatMap((planned): ImportRecord[] => {
      if (!planned.current) return [{ type: 'productCreation', productId: planned.productId }];
      const edit = recordProductEdit(planned);
      return edit ? [{ type: 'productEdit', ...edit }] : [];
    }),
  };
}

function prepareWholesalePrices(workspace: Workspace, products: PlannedProduct[]): ImportWork {
  const prices = products.flatMap(({ wholesale }) => wholesale ?? []);
  return {
    steps: buildPromotionSteps(
      workspace,
      prices.map(({ id, terms, replaced }) => ({
        addition: { id, terms },
        removedId: replaced?.id,
      })),
    ),
    records: prices.map(({ id, replaced }) => ({
      type: 'promotion',
      addedId: id,
      replacedId: replaced?.id,
    })),
  };
}

function prepareCounts(workspace: Workspace, products: PlannedProduct[]): ImportWork {
  const countedAtMs = workspace.clock.getTimeMs();
  const counts = products.flatMap(({ productId, count }) =>
    count ? [{ productId, ...count }] : [],
  );
  return {
    steps: buildCountSteps(
      workspace,
      counts.map(({ productId, countedMilli }) => ({
        productId,
        quantityMilli: countedMilli,
        countedAtMs,
      })),
    ),
    // A first count has no previous quantity to restore.
    records: counts.flatMap(({ productId, currentMilli, countedMilli }): ImportRecord[] =>
      currentMilli === null
        ? []
        : [{ type: 'count', productId, varianceMilli: countedMilli - currentMilli, countedAtMs }],
    ),
  };
}

async function submitCustomer(workspace: Workspace, planned: PlannedCustomer): Promise<void> {
  const { customerId, after } = planned;
  const { name, phoneNumber, taxDetails } = after;
  const details = { name, phoneNumber, taxDetails };
  if (!planned.before) await workspace.submit('customer.create', customerId, details);
  const before = planned.before ?? { ...getCustomerState(undefined), ...details };
  await submitCustomerChanges(workspace, customerId, { before, after });
}

function prepareCustomers(workspace: Workspace, customers: PlannedCustomer[]): ImportWork {
  const changedCustomers = customers.filter(isCustomerChanged);
  return {
    steps: changedCustomers.map((planned) => ({
      recordCount: 1,
      submit: () => submitCustomer(workspace, planned),
    })),
    records: changedCustomers.map(({ customerId, before, after }) => ({
      type: 'customer',
      customerId,
      before,
      after,
    })),
  };
}

/** Saves `plan`, and keeps what `undoImport` needs. After a failure, a new plan holds what is still missing. */
export function saveImport(
  workspace: Workspace,
  { plan, fileName }: { plan: ImportPlan; fileName: string },
  onProgress?: ProgressListener,
): Promise<void> {
  const parts =
    'customers' in plan
      ? [prepareCustomers(workspace, plan.customers)]
      : [prepareSuppliers, prepareProducts, prepareWholesalePrices, prepareCounts].map((prepare) =>
          prepare(workspace, plan.products),
        );
  const kind = 'customers' in plan ? 'customers' : 'products';
  const records = parts.flatMap((part) => part.records);
  const steps = parts.flatMap((part) => part.steps);
  return recordImport(workspace, { kind, fileName, records }, () => runSteps(steps, onProgress));
}
