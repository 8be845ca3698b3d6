import {
  getBaseUnitCost,
  planImport,
  type ColumnMapping,
  type ImportPlan,
  type ImportTable,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

import type { Workspace } from '../Workspace';

export const getUnitLabels = (t: TFunction) => ({
  piece: t('catalog.kinds.piece'),
  kg: t('catalog.kinds.kilo'),
  m: t('catalog.kinds.meter'),
  l: t('catalog.kinds.liter'),
});

/** Plans an import against the catalog as it is now. Costs are ignored for a member who may not see them. */
export function planStoreImport(
  workspace: Workspace,
  { table, mapping }: { table: ImportTable; mapping: ColumnMapping },
  t: TFunction,
): ImportPlan {
  const canViewCost = workspace.member.permissions.includes('viewCost');
  return planImport(table, canViewCost ? mapping : { ...mapping, cost: undefined }, {
    products: workspace.documents.getDocuments('products'),
    getCost: (product) => getBaseUnitCost(product, workspace.documents) ?? null,
    createId: workspace.services.device.createId,
    unitLabels: getUnitLabels(t),
  });
}
