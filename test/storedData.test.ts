// The fixture is a phone's storage and the server's documents as format version 1 wrote them. It never
// changes: when these tests fail, the code needs a migration.
import {
  buildSalesReport,
  calculateCartTotal,
  getPeriod,
  HOUR_MS,
  WHOLE_STORE_KEY,
} from '@marchante/domain';

import { MemoryStore } from '@dev/memory/MemoryStore';

import fixture from './fixtures/phoneStorageV1.json';
import { MemoryServer } from './MemoryServer';
import { getSyncStatus } from './phoneActions';
import { TestPhone } from './TestPhone';
import { waitUntil } from './waitUntil';
import { createCartStore } from '../src/store/cart/cartStore';
import { createCountDraftStore } from '../src/store/inventory/countDraftStore';
import { createPreferencesStore } from '../src/store/preferencesStore';

const EXPECTED_STOCK = { 'Agua 500 ml': 35_000, Jitomate: 9000, Bolillo: 80_000 };

let store, phone;

const getStockByName = (reader) =>
  Object.fromEntries(
    reader
      .getDocuments('products')
      .map(({ id, name }) => [name, reader.getDocument('stock', id).quantityMilli]),
  );

async function loadDraft(createDraftStore) {
  const draftStore = phone.workspace.getSingleton(createDraftStore);
  await waitUntil(() => draftStore.getState().isLoaded);
  return draftStore.getState();
}

beforeEach(async () => {
  const { storeId, enrolments } = fixture.storage['v1/session'];
  store = Object.assign(new MemoryStore(), {
    storeId,
    ownerId: enrolments[0].id,
    collections: new Map(),
  });
  for (const [collection, documents] of Object.entries(fixture.serverDocuments))
    store.commitWrites(documents.map((document) => ({ collection, document })));

  const server = new MemoryServer(store);
  server.getTimeMs = () => fixture.savedAtMs + HOUR_MS;
  phone = new TestPhone(server);
  phone.storage.values = new Map(
    Object.entries(fixture.storage).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await phone.services.auth.signInWithToken(enrolments[0].connectionId, store.ownerId);
  phone.setConnected(false);
  await phone.restart();
});

afterEach(() => phone.close());

describe('opening with no connection', () => {
  test('reads every queued item and cache shard', () => {
    expect(getSyncStatus(phone)).toMatchObject({
      queuedCount: 10,
      unreadableCount: 0,
      hasDownloaded: true,
    });
  });

  test('shows stock with the queued items applied', () => {
    expect(getStockByName(phone.workspace.documents)).toEqual(EXPECTED_STOCK);
  });

  test('continues the receipt numbers', () => {
    expect(phone.workspace.getNextReceiptNumber()).toBe('A-0004');
  });

  test('restores the current and the held cart', async () => {
    const { cart, heldCarts } = await loadDraft(createCartStore);
    expect([cart, heldCarts[0].cart].map(calculateCartTotal)).toEqual([600, 3000]);
  });

  test('restores the count in progress', async () => {
    expect((await loadDraft(createCountDraftStore)).linesByZone[WHOLE_STORE_KEY]).toMatchObject([
      { quantityMilli: 35_000 },
    ]);
  });

  test('restores the preferences', async () => {
    const preferences = createPreferencesStore(phone.storage);
    await preferences.getState().loadPreferences();
    expect(preferences.getState().theme).toBe('dark');
  });
});

describe('uploading', () => {
  beforeEach(() => {
    phone.setConnected(true);
    return phone.sync();
  });

  test('applies every item', () => {
    expect(getSyncStatus(phone)).toMatchObject({ queuedCount: 0, rejectedCount: 0 });
  });

  test('records the sales', () => {
    expect(store.getDocuments('sales').map((sale) => sale.totalCents)).toEqual([
      1200, 12_000, 2000,
    ]);
  });

  test("adds the queued sales and return to the stored whole-day summary's report", () => {
    const report = buildSalesReport(
      phone.workspace.documents.getDocuments('salesSummaries'),
      getPeriod('day', '2027-01-09'),
    );
    expect(report).toMatchObject({ saleCount: 3, revenueCents: 15_200 - 600 });
  });

  test('updates stock', () => {
    expect(getStockByName(store)).toEqual(EXPECTED_STOCK);
  });

  test("updates the customer's balance", () => {
    expect(store.getDocuments('balances')).toMatchObject([{ balanceCents: 17_000 }]);
  });

  test('closes the shift', () => {
    expect(store.getDocuments('shifts')).toMatchObject([
      { close: { expectedCashCents: 64_600, differenceCents: -1000 } },
    ]);
  });
});
