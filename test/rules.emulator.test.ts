import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  COLLECTION_NAMES,
  DAY_MS,
  DEFAULT_PERMISSIONS,
  getReadScope,
  GRANTABLE_PERMISSIONS,
  MAX_UPLOAD_BYTE_COUNT,
  permissionSchema,
} from '@marchante/domain';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';

import { getTestPorts } from '@dev/ports';

const STORE_PATH = 'stores/store';
const SERVER_COLLECTIONS = [
  'outcomes',
  'itemFailures',
  'credentials',
  'invoiceFiles',
  'invoiceLeases',
  'invoiceFolios',
  'publicCatalog',
];
const TOP_LEVEL_COLLECTIONS = [
  'storeOwners',
  'storeDeletions',
  'storefronts',
  'inviteCodes',
  'rateLimits',
];
const ALL_COLLECTIONS = [...COLLECTION_NAMES, ...SERVER_COLLECTIONS];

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
const CALLERS = [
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

function connectAs(name) {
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

const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

async function filterAllowed(names, sendRequest) {
  const results = await Promise.all(names.map((name) => isAllowed(sendRequest(name))));
  return names.filter((_, index) => results[index]).sort();
}

const listAll = (database, name) => getDocs(collection(database, STORE_PATH, name));
const createUpload = (database, id, fields) =>
  setDoc(doc(database, STORE_PATH, 'uploads', id), { itemsJson: '[]', ...fields });

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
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
});

afterAll(() => environment.cleanup());

describe.each(CALLERS)('$name', ({ name, readsAll, readsOwn, uploads }) => {
  test('lists only the expected collections', async () => {
    const database = connectAs(name);
    expect(await filterAllowed(ALL_COLLECTIONS, (path) => listAll(database, path))).toEqual(
      [...readsAll].sort(),
    );
  });

  test("gets another member's document only in those collections", async () => {
    const database = connectAs(name);
    expect(
      await filterAllowed(ALL_COLLECTIONS, (path) =>
        getDoc(doc(database, STORE_PATH, path, 'existing')),
      ),
    ).toEqual([...readsAll].sort());
  });

  test('lists its own documents only in the expected collections', async () => {
    const database = connectAs(name);
    const listOwn = (path) =>
      getDocs(query(collection(database, STORE_PATH, path), where('memberId', '==', name)));
    expect(await filterAllowed(ALL_COLLECTIONS, listOwn)).toEqual(
      [...readsAll, ...readsOwn].sort(),
    );
  });

  test.each([
    [
      'creates',
      (database, path) =>
        setDoc(doc(database, STORE_PATH, path, 'new'), { memberId: name, authorId: name }),
    ],
    [
      'updates',
      (database, path) =>
        updateDoc(doc(database, STORE_PATH, path, 'existing'), { memberId: name }),
    ],
    ['deletes', (database, path) => deleteDoc(doc(database, STORE_PATH, path, 'existing'))],
  ])('%s nothing', async (_, write) => {
    const database = connectAs(name);
    expect(await filterAllowed(ALL_COLLECTIONS, (path) => write(database, path))).toEqual([]);
  });

  test(`${uploads ? 'creates' : 'cannot create'} an upload of its own`, async () => {
    expect(await isAllowed(createUpload(connectAs(name), `new-${name}`, { authorId: name }))).toBe(
      uploads,
    );
  });
});

test('an owner writes no top-level collection', async () => {
  const database = connectAs('owner');
  const createOwn = (name) => setDoc(doc(database, name, 'owner'), { storeId: 'store' });
  expect(await filterAllowed(TOP_LEVEL_COLLECTIONS, createOwn)).toEqual([]);
});

test('a cashier with every grantable permission lists no cost, expense or profit', async () => {
  const database = connectAs('trustedCashier');
  const names = ['costVersions', 'saleCosts', 'shiftCosts', 'salesSummaries', 'expenses'];
  const listOwn = (name) =>
    getDocs(
      query(collection(database, STORE_PATH, name), where('memberId', '==', 'trustedCashier')),
    );
  expect(await filterAllowed(names, listOwn)).toEqual([]);
});

test.each(permissionSchema.options)(
  'the rules agree with COLLECTIONS for %s',
  async (permission) => {
    const database = connectAs(permission);
    const expectedNames = COLLECTION_NAMES.filter(
      (name) => getReadScope(name, [permission]) === 'all',
    );
    expect(await filterAllowed(COLLECTION_NAMES, (name) => listAll(database, name))).toEqual(
      expectedNames.sort(),
    );
  },
);

test('an owner reads everything, also with a token that lacks a permission', async () => {
  const listReadable = (name) => {
    const database = connectAs(name);
    return filterAllowed(COLLECTION_NAMES, (path) => listAll(database, path));
  };

  expect(await listReadable('earlyOwner')).toEqual(await listReadable('owner'));
});

test.each([
  [
    'the owner cannot write the plan',
    'owner',
    (database) => updateDoc(doc(database, STORE_PATH, 'profile/current'), { plan: 'pro' }),
  ],
  [
    'the owner cannot write the store document',
    'owner',
    (database) => updateDoc(doc(database, STORE_PATH), { plan: 'pro' }),
  ],
  [
    'the owner cannot write a role',
    'owner',
    (database) => updateDoc(doc(database, STORE_PATH, 'members/cashier'), { role: 'owner' }),
  ],
  [
    'a cashier cannot write their own role',
    'cashier',
    (database) => updateDoc(doc(database, STORE_PATH, 'members/cashier'), { role: 'owner' }),
  ],
  ['nobody lists the stores', 'owner', (database) => getDocs(collection(database, 'stores'))],
  [
    'nobody reads a top-level collection',
    'owner',
    (database) => getDoc(doc(database, 'storeOwners/owner')),
  ],
  [
    'an upload cannot name another author',
    'cashier',
    (database) => createUpload(database, 'forged', { authorId: 'owner' }),
  ],
  [
    'an upload cannot carry its own result',
    'cashier',
    (database) => createUpload(database, 'decided', { authorId: 'cashier', result: {} }),
  ],
  [
    'an upload cannot pass the byte limit',
    'cashier',
    (database) =>
      createUpload(database, 'large', {
        authorId: 'cashier',
        itemsJson: 'ñ'.repeat(MAX_UPLOAD_BYTE_COUNT / 2 + 1),
      }),
  ],
  [
    'an upload cannot be overwritten',
    'cashier',
    (database) => createUpload(database, 'by-cashier', { authorId: 'cashier' }),
  ],
  [
    'an upload cannot be deleted',
    'cashier',
    (database) => deleteDoc(doc(database, STORE_PATH, 'uploads/by-cashier')),
  ],
  [
    "another member's upload cannot be read",
    'clerk',
    (database) => getDoc(doc(database, STORE_PATH, 'uploads/by-cashier')),
  ],
])('%s', async (_, caller, sendRequest) => {
  expect(await isAllowed(sendRequest(connectAs(caller)))).toBe(false);
});

test.each([
  ['an author reads their upload', 'cashier', 'uploads/by-cashier'],
  ['a deactivated member reads their member document', 'deactivated', 'members/deactivated'],
  ['a stale token reads its member document', 'staleToken', 'members/staleToken'],
])('%s', async (_, caller, path) => {
  expect(await isAllowed(getDoc(doc(connectAs(caller), STORE_PATH, path)))).toBe(true);
});

test('an upload of exactly the byte limit is accepted', async () => {
  const fields = { authorId: 'cashier', itemsJson: 'x'.repeat(MAX_UPLOAD_BYTE_COUNT) };
  expect(await isAllowed(createUpload(connectAs('cashier'), 'full', fields))).toBe(true);
});
