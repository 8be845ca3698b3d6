import {
  buildCustomerAccounts,
  getBusinessDate,
  getOverdueCutoffMs,
  getOwedRefund,
  hasFeature,
  isChargeUnattached,
  listExpiringGoods,
  listOverdueAccounts,
  listOverdueLayaways,
  listProductsSoldAtLoss,
  listSupplierDebts,
  listTomorrowVisits,
  needsAttention,
  sortNewestFirst,
  type CollectionName,
  type DocumentReader,
} from '@marchante/domain';

import { createDerivedIndex } from '../derivedIndex';
import { readSuggestionSources } from '../purchasing/suggestionSources';
import { createReviewCountIndex } from '../team/reviewCountIndex';
import { createUnresolvedChargeIndex } from '../terminals/unresolvedChargeIndex';
import type { Workspace } from '../Workspace';

/** What `readAttention` reads. */
export const ATTENTION_COLLECTIONS: readonly CollectionName[] = [
  'profile',
  'products',
  'stock',
  'costVersions',
  'suppliers',
  'purchaseOrders',
  'customers',
  'balances',
  'creditMovements',
  'layaways',
  'payments',
  'invoices',
  'reviewFlags',
  'rejectedItems',
];

/** The results that need the whole catalog. No sale invalidates them. */
function createCatalogAttentionIndex(workspace: Workspace) {
  const { documents } = workspace;
  return createDerivedIndex(workspace, {
    collections: ['products', 'costVersions'],
    computeValue() {
      const products = documents.getDocuments('products');
      return {
        lossProducts: listProductsSoldAtLoss(products, documents),
        datedProducts: products.filter((product) => product.lots?.length),
      };
    },
  });
}

/** Empty when the phone's history is too short to hold every recent payment. */
export function readOverdueAccounts(workspace: Workspace, reader: DocumentReader) {
  const { documents, clock } = workspace;
  const nowMs = clock.getTimeMs();
  if (workspace.getHistoryStartMs('creditMovements') > getOverdueCutoffMs(nowMs)) return [];
  const accounts = buildCustomerAccounts(
    documents.getDocuments('customers'),
    documents.getDocuments('balances'),
  );
  return listOverdueAccounts({ accounts, nowMs }, reader);
}

/** What waits for the owner, from the phone's documents. It omits what the plan gives no screen for. */
export function readAttention(workspace: Workspace) {
  const { documents, clock } = workspace;
  const { plan, timezone } = workspace.getProfile();
  const today = getBusinessDate({ timestampMs: clock.getTimeMs(), timezone });
  const { lossProducts, datedProducts } = workspace.readIndex(createCatalogAttentionIndex);
  const sources = readSuggestionSources(workspace);
  const suppliers = documents.getDocuments('suppliers');
  const charges = workspace.readIndex(createUnresolvedChargeIndex);
  const hasSuppliers = hasFeature(plan, 'suppliers');
  return {
    visits: hasSuppliers ? listTomorrowVisits({ ...sources, suppliers }, documents) : [],
    supplierDebts: hasSuppliers ? listSupplierDebts(sources.orders) : [],
    lossProducts,
    expiringGoods: hasFeature(plan, 'inventory')
      ? listExpiringGoods({ products: datedProducts, today }, documents)
      : [],
    overdueAccounts: readOverdueAccounts(workspace, documents),
    overdueLayaways: listOverdueLayaways(documents.getDocuments('layaways'), today),
    owedRefunds: charges.filter((charge) => getOwedRefund(charge) > 0),
    hasUnattachedCharge: charges.some(isChargeUnattached),
    invoices: sortNewestFirst(documents.getDocuments('invoices').filter(needsAttention)),
    ...workspace.readIndex(createReviewCountIndex),
  };
}

export type Attention = ReturnType<typeof readAttention>;
