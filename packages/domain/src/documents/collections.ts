import type { CollectionName } from './types';
import type { Permission } from '../access/permissions';

/** A phone keeps a pruned document for at most this many days after its last use. */
export const HISTORY_DAY_COUNT = 35;

/** The same for the documents that reports read: two months of 31 days, and a margin for a clock change. */
const REPORT_HISTORY_DAY_COUNT = 63;

const REPORT_COLLECTIONS: readonly CollectionName[] = [
  'salesSummaries',
  'expenses',
  'shifts',
  'shiftCosts',
];

export const getHistoryDayCount = (collection: CollectionName) =>
  REPORT_COLLECTIONS.includes(collection) ? REPORT_HISTORY_DAY_COUNT : HISTORY_DAY_COUNT;

interface CollectionPolicy {
  /**
   * `startup` loads before the first screen, `deferred` right after it, and `history` is deferred and
   * downloaded only for `getHistoryDayCount` days. `none` is read online only.
   */
  cache: 'startup' | 'deferred' | 'history' | 'none';
  /** Who reads every document: all active members, holders of one permission, or no client. */
  reader: 'member' | 'server' | Permission;
  /** Other members read the documents whose `memberId` is theirs. */
  allowsOwnDocuments?: true;
  /** Without this permission too, a `reader` reads only the documents whose `memberId` is theirs. */
  readsOwnWithout?: Permission;
  /** Added after format 1, so an upgraded phone's copy counts as complete before its first download of it. */
  isOptional?: true;
}

/** The collections under `stores/{storeId}`. The rules tests check firestore.rules against this table. */
export const COLLECTIONS = {
  profile: { cache: 'startup', reader: 'member' },
  members: { cache: 'startup', reader: 'member' },
  products: { cache: 'startup', reader: 'member' },
  stock: { cache: 'startup', reader: 'member' },
  customers: { cache: 'startup', reader: 'member' },
  balances: { cache: 'startup', reader: 'member' },
  priceLists: { cache: 'startup', reader: 'member' },
  listPrices: { cache: 'startup', reader: 'member' },
  promotions: { cache: 'startup', reader: 'member', isOptional: true },
  shifts: { cache: 'startup', reader: 'viewAllShifts', allowsOwnDocuments: true },
  costVersions: { cache: 'deferred', reader: 'viewCost' },
  shiftCosts: { cache: 'deferred', reader: 'viewProfit' },
  floorPlans: { cache: 'deferred', reader: 'member' },
  layaways: { cache: 'deferred', reader: 'sell', isOptional: true },
  suppliers: { cache: 'deferred', reader: 'managePurchasing' },
  purchaseOrders: { cache: 'deferred', reader: 'managePurchasing' },
  invoices: { cache: 'deferred', reader: 'viewAllShifts', allowsOwnDocuments: true },
  rejectedItems: {
    cache: 'deferred',
    reader: 'manageStore',
    allowsOwnDocuments: true,
    isOptional: true,
  },
  reviewFlags: { cache: 'deferred', reader: 'manageStore', isOptional: true },
  sales: { cache: 'history', reader: 'viewAllShifts', allowsOwnDocuments: true },
  saleReturns: { cache: 'history', reader: 'viewAllShifts', allowsOwnDocuments: true },
  cashMovements: { cache: 'history', reader: 'viewAllShifts', allowsOwnDocuments: true },
  payments: { cache: 'history', reader: 'viewAllShifts', allowsOwnDocuments: true },
  saleCosts: { cache: 'history', reader: 'viewProfit' },
  salesSummaries: { cache: 'history', reader: 'viewProfit' },
  expenses: { cache: 'history', reader: 'viewProfit', isOptional: true },
  creditMovements: { cache: 'history', reader: 'takeCustomerPayments' },
  // Movements show every shift's sales, so they need a permission that no cashier can hold.
  stockMovements: { cache: 'history', reader: 'manageInventory', readsOwnWithout: 'viewCost' },
  countSessions: { cache: 'history', reader: 'manageInventory' },
  photos: { cache: 'none', reader: 'member' },
  invites: { cache: 'none', reader: 'manageStore' },
  subscriptions: { cache: 'none', reader: 'manageStore' },
  notifications: { cache: 'none', reader: 'server', allowsOwnDocuments: true },
  phones: { cache: 'none', reader: 'server' },
} as const satisfies Record<CollectionName, CollectionPolicy>;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function isOptionalCollection(collection: CollectionName): boolean {
  const { isOptional }: CollectionPolicy = COLLECTIONS[collection];
  return Boolean(isOptional);
}

export type ReadScope = 'all' | 'own' | 'none';

export function getReadScope(
  collection: CollectionName,
  permissions: readonly Permission[],
): ReadScope {
  const { reader, allowsOwnDocuments, readsOwnWithout }: CollectionPolicy = COLLECTIONS[collection];
  const isReader = reader === 'member' || (reader !== 'server' && permissions.includes(reader));
  if (!isReader) return allowsOwnDocuments ? 'own' : 'none';
  return readsOwnWithout && !permissions.includes(readsOwnWithout) ? 'own' : 'all';
}
