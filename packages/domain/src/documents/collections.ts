import type { CollectionName, StoreDocument } from './types';
import type { Permission } from '../access/permissions';
import { isChargeUnattached } from '../terminals/chargeAttachment';

/** A phone keeps history documents for at most this many days after their creation. */
export const HISTORY_DAY_COUNT = 35;

interface CollectionPolicy<Name extends CollectionName> {
  /**
   * `startup` loads before the first screen, `deferred` right after it, and `history` is deferred and
   * limited to HISTORY_DAY_COUNT days. `none` is read online only.
   */
  cache: 'startup' | 'deferred' | 'history' | 'none';
  /** Who reads every document: all active members, holders of one permission, or no client. */
  reader: 'member' | 'server' | Permission;
  /** Other members read the documents whose `memberId` is theirs. */
  allowsOwnDocuments?: true;
  /** Exempts a history document from pruning, however old it is. */
  isRetained?(document: StoreDocument<Name>): boolean;
}

type CollectionPolicies = { [Name in CollectionName]: CollectionPolicy<Name> };

/** The collections under `stores/{storeId}`. The rules tests hold firestore.rules to this table. */
export const COLLECTIONS = {
  profile: { cache: 'startup', reader: 'member' },
  members: { cache: 'startup', reader: 'member' },
  products: { cache: 'startup', reader: 'member' },
  stock: { cache: 'startup', reader: 'member' },
  customers: { cache: 'startup', reader: 'member' },
  balances: { cache: 'startup', reader: 'member' },
  priceLists: { cache: 'startup', reader: 'member' },
  listPrices: { cache: 'startup', reader: 'member' },
  shifts: { cache: 'startup', reader: 'viewAllShifts', allowsOwnDocuments: true },
  costVersions: { cache: 'deferred', reader: 'viewCost' },
  shiftCosts: { cache: 'deferred', reader: 'viewProfit' },
  floorPlans: { cache: 'deferred', reader: 'member' },
  suppliers: { cache: 'deferred', reader: 'managePurchasing' },
  purchaseOrders: { cache: 'deferred', reader: 'managePurchasing' },
  invoices: { cache: 'deferred', reader: 'viewAllShifts', allowsOwnDocuments: true },
  sales: { cache: 'history', reader: 'viewAllShifts', allowsOwnDocuments: true },
  saleReturns: { cache: 'history', reader: 'viewAllShifts', allowsOwnDocuments: true },
  cashMovements: { cache: 'history', reader: 'viewAllShifts', allowsOwnDocuments: true },
  payments: {
    cache: 'history',
    reader: 'viewAllShifts',
    allowsOwnDocuments: true,
    isRetained: isChargeUnattached,
  },
  saleCosts: { cache: 'history', reader: 'viewProfit' },
  salesSummaries: { cache: 'history', reader: 'viewProfit' },
  creditMovements: { cache: 'history', reader: 'takeCustomerPayments' },
  stockMovements: { cache: 'history', reader: 'manageInventory' },
  countSessions: { cache: 'history', reader: 'manageInventory' },
  invites: { cache: 'none', reader: 'manageStore' },
  reviewFlags: { cache: 'none', reader: 'manageStore' },
  subscriptions: { cache: 'none', reader: 'manageStore' },
  notifications: { cache: 'none', reader: 'server', allowsOwnDocuments: true },
  phones: { cache: 'none', reader: 'server' },
} as const satisfies CollectionPolicies;

const getPolicy = <Name extends CollectionName>(collection: Name): CollectionPolicy<Name> =>
  (COLLECTIONS as CollectionPolicies)[collection];

export const isDocumentRetained = <Name extends CollectionName>(
  collection: Name,
  document: StoreDocument<Name>,
): boolean => getPolicy(collection).isRetained?.(document) ?? false;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export type ReadScope = 'all' | 'own' | 'none';

export function getReadScope(
  collection: CollectionName,
  permissions: readonly Permission[],
): ReadScope {
  const { reader, allowsOwnDocuments } = getPolicy(collection);
  if (reader === 'member' || (reader !== 'server' && permissions.includes(reader))) return 'all';
  return allowsOwnDocuments ? 'own' : 'none';
}
