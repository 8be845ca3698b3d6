// The expected figures are the ones that release v1 showed for its own fixtures.
import {
  buildSalesReport,
  calculateCartTotal,
  calculateExpectedCash,
  getPeriod,
  WHOLE_STORE_KEY,
} from '@marchante/domain';

import { readMemberCarts } from '@/store/checkout/cartDraft';
import { readCartProgress } from '@/store/checkout/cartPayment';
import { createCartStore } from '@/store/checkout/cartStore';
import { createCountDraftStore } from '@/store/inventory/countDraftStore';
import { createPreferencesStore } from '@/store/preferencesStore';

import {
  createReleasedServer,
  openReleasedPhone,
  RELEASED_BUSINESS_DATE,
  RELEASED_CASHIER_ID,
  RELEASED_OWNER_ID,
} from './releasedShop';
import { getSyncStatus } from '../phoneActions';
import { TestPhone } from '../TestPhone';
import { waitUntil } from '../waitUntil';

let server, phone;

const getNamedValues = (reader, collection, getValue) =>
  Object.fromEntries(
    reader.getDocuments(collection).map((document) => [document.name, getValue(document.id)]),
  );

async function loadDraft(createDraftStore) {
  const draftStore = phone.workspace.getSingleton(createDraftStore);
  await waitUntil(() => draftStore.getState().isLoaded);
  return draftStore.getState();
}

async function uploadQueue() {
  phone.setConnected(true);
  await phone.sync();
}

beforeEach(async () => {
  server = createReleasedServer();
  phone = await openReleasedPhone(server);
});

afterEach(() => phone.close());

describe('opening with no connection', () => {
  test('reads every item and cache shard', () => {
    expect(getSyncStatus(phone)).toMatchObject({
      queuedCount: 45,
      rejectedCount: 1,
      unreadableCount: 0,
      hasDownloaded: true,
    });
  });

  test('continues the receipt numbers', () => {
    expect(phone.workspace.getNextReceiptNumber()).toBe('A-0016');
  });

  test('accepts the stored PIN', async () => {
    const { verifyPin } = phone.sessionStore.getState();
    await expect(verifyPin(RELEASED_CASHIER_ID, '2222')).resolves.toBeUndefined();
  });

  test('restores the held carts', async () => {
    const { heldCarts } = await loadDraft(createCartStore);
    expect(heldCarts.map(({ cart }) => calculateCartTotal(cart))).toEqual([12_000, 7200]);
  });

  test("restores the held carts' payments", async () => {
    const { heldCarts } = await loadDraft(createCartStore);
    expect(heldCarts.map(({ cart }) => cart.payments)).toMatchObject([
      [{ method: 'cash', amountCents: 6000 }],
      [{ method: 'card', amountCents: 2000, reference: '1234' }],
    ]);
  });

  test('restores the exchange in progress, with its refund', async () => {
    const { cart } = await loadDraft(createCartStore);
    const saleReturn = phone.workspace.documents
      .getDocuments('saleReturns')
      .find(({ exchangeSaleId }) => exchangeSaleId === cart.saleId);
    expect(calculateCartTotal(cart) - saleReturn.refunds.cash).toBe(600);
  });

  test('leaves 6.00 to pay of that exchange', async () => {
    await loadDraft(createCartStore);
    expect(readCartProgress(phone.workspace).remainingCents).toBe(600);
  });

  test("counts that exchange's refund once after a restart", async () => {
    await loadDraft(createCartStore);
    await phone.restart();
    await loadDraft(createCartStore);
    expect(readCartProgress(phone.workspace).remainingCents).toBe(600);
  });

  test("finds the money in a member's carts before that member has opened them", async () => {
    const carts = await readMemberCarts(phone.workspace, RELEASED_OWNER_ID);
    expect(carts.map(({ payments }) => payments[0].amountCents)).toEqual([15_000, 6000, 2000]);
  });

  test("restores the other member's cart", async () => {
    await phone.sessionStore.getState().activateMember(RELEASED_CASHIER_ID);
    expect(calculateCartTotal((await loadDraft(createCartStore)).cart)).toBe(900);
  });

  test('restores the count in progress', async () => {
    expect((await loadDraft(createCountDraftStore)).linesByZone[WHOLE_STORE_KEY]).toMatchObject([
      { quantityMilli: 60_000, additions: [{ quantityMilli: 12_000 }] },
    ]);
  });

  test('restores the preferences', async () => {
    const preferences = createPreferencesStore(phone.services);
    await preferences.getState().loadPreferences();
    expect(preferences.getState().theme).toBe('dark');
  });

  test('keeps notifications off for the members of a phone that had them off', async () => {
    const preferences = createPreferencesStore(phone.services);
    await preferences.getState().loadPreferences();
    const { enrolments } = phone.sessionStore.getState().session;
    expect(preferences.getState().mutedMemberIds).toEqual(enrolments.map(({ id }) => id));
  });
});

test('the server applies every queued item', async () => {
  await uploadQueue();
  expect(getSyncStatus(phone)).toMatchObject({ queuedCount: 0, rejectedCount: 1 });
});

test('the upload adds no review flag', async () => {
  await uploadQueue();
  expect(server.store.getDocuments('reviewFlags')).toHaveLength(1);
});

describe.each([
  ['the offline phone', async () => phone.workspace.documents],
  ['the server after the upload', () => uploadQueue().then(() => server.store)],
  ['the phone after the upload', () => uploadQueue().then(() => phone.workspace.documents)],
  [
    'a new phone after the upload',
    async () => {
      await uploadQueue();
      await phone.close();
      phone = await new TestPhone(server).signIn();
      return phone.workspace.documents;
    },
  ],
])('%s', (_name, getReader) => {
  let reader;
  beforeEach(async () => {
    reader = await getReader();
  });

  test('has the released stock', () => {
    const getStock = (id) => reader.getDocument('stock', id)?.quantityMilli;
    expect(getNamedValues(reader, 'products', getStock)).toEqual({
      'Agua 500 ml': 61_000,
      Bolillo: 75_000,
      'Frijol bayo': 12_500,
      Jitomate: 15_583,
      'Leche entera 1 L': 22_000,
      'Tenis escolar 24 Blanco': 5000,
      'Tenis escolar 25 Blanco': 5000,
    });
  });

  test('has the released balances', () => {
    const getBalance = (id) => reader.getDocument('balances', id).balanceCents;
    expect(getNamedValues(reader, 'customers', getBalance)).toEqual({
      'Fonda del Mercado': 23_000,
      'Taquería El Faro': 7000,
    });
  });

  test('has the released expected cash, difference and cost of each shift', () => {
    const figures = [...reader.getDocuments('shifts')]
      .sort((first, second) => first.createdAtMs - second.createdAtMs)
      .map((shift) => [
        calculateExpectedCash(shift),
        shift.close?.differenceCents,
        reader.getDocument('shiftCosts', shift.id).costCents,
      ]);
    expect(figures).toEqual([
      [50_300, -1000, 7600],
      [46_000, 0, 34_801],
      [23_450, 0, 1350],
      [25_000, undefined, -9000],
    ]);
  });

  test("has the released day's report", () => {
    const period = getPeriod('day', RELEASED_BUSINESS_DATE);
    expect(buildSalesReport(reader.getDocuments('salesSummaries'), period)).toMatchObject({
      saleCount: 13,
      revenueCents: 53_350,
      profitCents: 18_599,
    });
  });
});
