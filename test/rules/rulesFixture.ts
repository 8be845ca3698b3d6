import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  COLLECTION_NAMES,
  DAY_MS,
  DEFAULT_PERMISSIONS,
  GRANTABLE_PERMISSIONS,
  permissionSchema,
} from '@marchante/domain';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

import { getTestPorts } from '@dev/ports';

export const STORE_PATH = 'stores/store';
const SERVER_COLLECTIONS = [
  'outcomes',
  'itemFailures',
  'credentials',
  'invoiceFiles',
  'invoiceLeases',
  'invoiceFolios',
  'publicCatalog',
];
export const ALL_COLLECTIONS = [...COLLECTION_NAMES, ...SERVER_COLLECTIONS];

const SHARED = [
  'profile',
  'members',
  'products',
  'photos',
  'stock',
  'customers',
  'balances',
  'priceLists',
  'listPrices',
  'promotions',
  'floorPlans',
];
const BY_AUTHOR = [
  'shifts',
  'sales',
  'saleReturns',
  'cashMovements',
  'payments',
  'invoices',
  'rejectedItems',
  'notifications',
];

const createMember = (role, fields = {}) => ({
  role,
  permissions: DEFAULT_PERMISSIONS[role],
  active: true,
  claimsVersion: 1,
  uploadDeadlineMs: null,
  ...fields,
});

const MEMBERS = {
  owner: createMember('owner'),
  cashier: createMember('cashier'),
  countingCashier: createMember('cashier', { permissions: ['sell', 'manageInventory'] }),
  trustedCashier: createMember('cashier', { permissions: GRANTABLE_PERMISSIONS.cashier }),
  clerk: createMember('stock'),
  deactivated: createMember('cashier', { active: false, uploadDeadlineMs: Date.now() + DAY_MS }),
  expired: createMember('cashier', { active: false, uploadDeadlineMs: Date.now() - DAY_MS }),
  staleToken: createMember('stock', { claimsVersion: 2 }),
  closedSession: createMember('cashier', { claimsVersion: 2, minClaimsVersion: 2 }),
  // The token of an owner who signed up before the other permissions existed.
  earlyOwner: createMember('owner', { permissions: ['sell', 'unknownPermission'] }),
  ...Object.fromEntries(
    permissionSchema.options.map((permission) => [
      permission,
      createMember('stock', { permissions: [permission] }),
    ]),
  ),
};

/** `readsAll` can be listed whole, and `readsOwn` only with a filter on the caller's `memberId`. */
export const CALLERS = [
  {
    name: 'owner',
    readsAll: COLLECTION_NAMES.filter((name) => !['notifications', 'phones'].includes(name)),
    readsOwn: ['notifications'],
    uploads: true,
  },
  {
    name: 'cashier',
    readsAll: [...SHARED, 'creditMovements', 'layaways'],
    readsOwn: BY_AUTHOR,
    uploads: true,
  },
  {
    name: 'countingCashier',
    readsAll: [...SHARED, 'countSessions', 'layaways'],
    readsOwn: [...BY_AUTHOR, 'stockMovements'],
    uploads: true,
  },
  {
    name: 'clerk',
    readsAll: [
      ...SHARED,
      'costVersions',
      'stockMovements',
      'countSessions',
      'suppliers',
      'purchaseOrders',
    ],
    readsOwn: BY_AUTHOR,
    uploads: true,
  },
  { name: 'deactivated', readsAll: [], readsOwn: [], uploads: true },
  { name: 'expired', readsAll: [], readsOwn: [], uploads: false },
  { name: 'staleToken', readsAll: [], readsOwn: [], uploads: true },
  { name: 'closedSession', readsAll: [], readsOwn: [], uploads: false },
  { name: 'otherOwner', readsAll: [], readsOwn: [], uploads: false },
  { name: 'withoutStore', readsAll: [], readsOwn: [], uploads: false },
  { name: 'signedOut', readsAll: [], readsOwn: [], uploads: false },
];

let environment;

export function connectAs(name) {
  if (name === 'signedOut') return environment.unauthenticatedContext().firestore();
  if (name === 'withoutStore') return environment.authenticatedContext(name).firestore();
  const { role, permissions } = MEMBERS[name] ?? MEMBERS.owner;
  return environment
    .authenticatedContext(name, {
      storeId: name === 'otherOwner' ? 'other' : 'store',
      role,
      permissions,
      claimsVersion: 1,
    })
    .firestore();
}

export const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

export async function filterAllowed(names, sendRequest) {
  const results = await Promise.all(names.map((name) => isAllowed(sendRequest(name))));
  return names.filter((_, index) => results[index]).sort();
}

/** Test files run in parallel, so each needs its own `projectId`. */
export async function setUpRules(projectId) {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId,
    firestore: {
      host: '127.0.0.1',
      port: getTestPorts().firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore();
    await Promise.all([
      setDoc(doc(database, STORE_PATH), { ownerId: 'owner' }),
      setDoc(doc(database, 'stores/other/members/otherOwner'), MEMBERS.owner),
      setDoc(doc(database, STORE_PATH, 'profile/current'), { plan: 'free' }),
      setDoc(doc(database, STORE_PATH, 'uploads/by-cashier'), {
        authorId: 'cashier',
        itemsJson: '[]',
      }),
      ...Object.entries(MEMBERS).map(([id, member]) =>
        setDoc(doc(database, STORE_PATH, 'members', id), member),
      ),
      ...ALL_COLLECTIONS.map((name) =>
        setDoc(doc(database, STORE_PATH, name, 'existing'), { memberId: 'somebody' }),
      ),
    ]);
  });
}

export const tearDownRules = () => environment.cleanup();
