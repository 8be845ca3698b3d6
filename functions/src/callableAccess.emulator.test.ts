import { CALLABLES } from '@marchante/domain';
import {
  collectResults,
  createAccessStores,
  expandGroups,
  getExpectedAccess,
  MEMBERS,
  OWNER,
  SELLERS,
} from '@test/accessTable';
import { publishTestStore } from '@test/emulatorPhone';

// Loaded after emulatorPhone, which points the Admin SDK at the emulators.
const functions = require('./index');
const { firestore } = require('./shared/firebase');

const PUBLIC_CALLABLES = ['getServerTime', 'getAccountStatus', 'redeemInvite'];
const SIGNED_IN_CALLABLES = ['createStore', 'repairClaims'];
const MEMBER_CALLABLES = expandGroups([
  [MEMBERS, 'free', ['registerPhone', 'deleteAccount', 'getPlanPrices']],
  [
    OWNER,
    'free',
    [
      'inviteMember',
      'reinviteMember',
      'revokeInvite',
      'updateMember',
      'setMemberStatus',
      'revokeMemberSessions',
      'updateReviewFlag',
      'applyRejectedItem',
      'deleteStore',
    ],
  ],
  [OWNER, 'free', ['startPlanPurchase', 'verifyPlanPurchase', 'restorePlan', 'cancelSubscription']],
  [OWNER, 'free', ['savePhoto', 'deleteUnusedPhoto']],
  [OWNER, 'free', ['updateStorefront', 'refreshStorefront']],
  [
    OWNER,
    'free',
    ['startTerminalConnection', 'listTerminals', 'selectTerminal', 'disconnectTerminalAccount'],
  ],
  [
    SELLERS,
    'free',
    [
      'createTerminalCharge',
      'refreshTerminalCharge',
      'cancelTerminalCharge',
      'reportTerminalResult',
      'refundTerminalCharge',
    ],
  ],
  [
    OWNER,
    'free',
    [
      'refreshInvoice',
      'cancelInvoice',
      'keepInvoice',
      'getInvoiceXml',
      'getStampedCfdi',
      'getCancellationReceipt',
      'getInvoiceKind',
    ],
  ],
  [OWNER, 'pro', ['saveIssuer', 'previewGlobalInvoice']],
]);

const accessStores = createAccessStores();

/** The access check precedes validation, so a null input is `invalid_input` only when access is allowed. */
async function getAccess(name, auth) {
  const { details } = await functions[name].run({ data: null, auth }).catch((error) => error);
  return details.code === 'invalid_input' ? 'allowed' : details.code;
}

beforeAll(() => Promise.all(accessStores.map(({ store }) => publishTestStore(store))));
afterAll(() => firestore.terminate());

test('the table covers every callable', () => {
  const names = [
    ...PUBLIC_CALLABLES,
    ...SIGNED_IN_CALLABLES,
    ...MEMBER_CALLABLES.map(([name]) => name),
  ];
  expect(names.sort()).toEqual(Object.keys(CALLABLES).sort());
});

test.each(PUBLIC_CALLABLES)('%s needs no sign-in', async (name) => {
  expect(await getAccess(name, undefined)).toBe('allowed');
});

test.each(SIGNED_IN_CALLABLES)('%s needs a sign-in but no store', async (name) => {
  expect([
    await getAccess(name, undefined),
    await getAccess(name, { uid: 'newcomer', token: {} }),
  ]).toEqual(['session_expired', 'allowed']);
});

describe.each(MEMBER_CALLABLES)('%s', (name, roles, minimumPlan) => {
  test(`is for ${roles.join(', ')} from the ${minimumPlan} plan up`, async () => {
    const results = await collectResults(accessStores, ({ store, memberId }) =>
      getAccess(name, { uid: memberId, token: { storeId: store.storeId } }),
    );

    expect(results).toEqual(
      await collectResults(accessStores, (context) =>
        getExpectedAccess(context, roles, minimumPlan),
      ),
    );
  });

  test('refuses a caller who is signed out', async () => {
    expect(await getAccess(name, undefined)).toBe('session_expired');
  });

  test("refuses another store's owner", async () => {
    const [{ store: otherStore }, , { store }] = accessStores;

    expect(
      await getAccess(name, { uid: otherStore.ownerId, token: { storeId: store.storeId } }),
    ).toBe('permission_denied');
  });
});
