import {
  getBaseUnitCost,
  getKnownQuantity,
  hasFeature,
  ITEM_TYPES,
  planCustomerImport,
  planProductImport,
  type AccessRule,
  type CustomerImportPlan,
  type ImportField,
  type ImportInput,
  type PlanningOptions,
  type ProductImportPlan,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

import type { Workspace } from '../Workspace';

export type ImportPlan = ProductImportPlan | CustomerImportPlan;

/** The fields that need more than the import's own permission. */
const FIELD_ACCESS_RULES: [ImportField, AccessRule][] = [
  ['cost', { permission: 'viewCost' }],
  ['supplier', ITEM_TYPES['supplier.create'].access],
  ['wholesalePrice', ITEM_TYPES['promotionBatch.create'].access],
  ['debt', ITEM_TYPES['openingBalance.update'].access],
  ['creditLimit', ITEM_TYPES['creditLimit.update'].access],
];

const listLockedFields = (workspace: Workspace) =>
  FIELD_ACCESS_RULES.filter(([, rule]) => workspace.getAccessDenial(rule)).map(([field]) => field);

export const getUnitLabels = (t: TFunction) => ({
  piece: t('catalog.kinds.piece'),
  kg: t('catalog.kinds.kilo'),
  m: t('catalog.kinds.meter'),
  l: t('catalog.kinds.liter'),
});

/** Plans an import against the store as it is now. */
export function planStoreImport(
  workspace: Workspace,
  input: ImportInput,
  t: TFunction,
  options?: PlanningOptions,
): Promise<ImportPlan> {
  const { documents } = workspace;
  const lockedFields = listLockedFields(workspace);
  if (input.table.kind === 'customers')
    return planCustomerImport(
      input,
      {
        lockedFields,
        customers: documents.getDocuments('customers'),
        getBalance: ({ id }) => documents.getDocument('balances', id)?.balanceCents,
      },
      options,
    );

  return planProductImport(
    input,
    {
      lockedFields,
      products: documents.getDocuments('products'),
      promotions: documents.getDocuments('promotions'),
      suppliers: documents.getDocuments('suppliers'),
      canCountStock: !workspace.getAccessDenial(ITEM_TYPES['productCount.create'].access),
      suggestsTaxRates: hasFeature(workspace.getProfile().plan, 'invoicing'),
      getCost: (product) => getBaseUnitCost(product, documents) ?? null,
      getStock: ({ id }) => getKnownQuantity(documents.getDocument('stock', id)) ?? null,
      createId: workspace.services.device.createId,
      unitLabels: getUnitLabels(t),
    },
    options,
  );
}
