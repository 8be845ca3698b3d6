import { createCountEvaluator, DAY_MS, WHOLE_STORE_KEY } from '@marchante/domain';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { MemoryServer } from '@test/MemoryServer';
import { submitSale } from '@test/phoneActions';
import { TestPhone } from '@test/TestPhone';
import { waitUntil } from '@test/waitUntil';

import { createCountDraftStore } from './countDraftStore';

let store, product, cashierId, cashierPhone, ownerPhone, draftStore;

beforeEach(async () => {
  store = new MemoryStore({ plan: 'basic' });
  const server = new MemoryServer(store);
  // Every reading is later than the previous one, so that consecutive actions have distinct times.
  let timeMs = Date.now();
  server.getTimeMs = () => (timeMs += 10);
  product = store.addProduct({ stockMilli: 12_000 }, { createdAtMs: timeMs - DAY_MS });
  cashierId = store.addMember('cashier', { permissions: ['sell', 'manageInventory'] });
  cashierPhone = await new TestPhone(server).signIn(cashierId);
  ownerPhone = await new TestPhone(server).signIn();
  draftStore = cashierPhone.workspace.getSingleton(createCountDraftStore);
  await waitUntil(() => draftStore.getState().isLoaded);
});

afterEach(() => Promise.all([cashierPhone.close(), ownerPhone.close()]));

async function sellOne(phone) {
  await submitSale(phone, { lines: [{ product }] });
  await phone.sync();
  await cashierPhone.sync();
}

const countTen = () => draftStore.getState().setQuantity(WHOLE_STORE_KEY, product.id, 10_000);

function getDisplayedVariance() {
  const evaluateLines = createCountEvaluator(null, cashierPhone.workspace.documents);
  return evaluateLines(draftStore.getState().linesByZone[WHOLE_STORE_KEY])[0].outcome.varianceMilli;
}

describe('a cashier who manages inventory', () => {
  test('reads only their own movements', async () => {
    await sellOne(ownerPhone);
    await sellOne(cashierPhone);

    const movements = await cashierPhone.workspace.readDocuments({
      collection: 'stockMovements',
      filters: [['productIds', 'array-contains', product.id]],
    });

    expect(movements.map(({ memberId }) => memberId)).toEqual([cashierId]);
  });

  test("sees no variance from anyone's sale during their count", async () => {
    await countTen();

    await sellOne(ownerPhone);
    await sellOne(cashierPhone);

    expect(getDisplayedVariance()).toBe(-2000);
  });

  test('applies the variance that they saw', async () => {
    await countTen();
    await sellOne(ownerPhone);

    await draftStore.getState().applyCount(WHOLE_STORE_KEY);
    await cashierPhone.sync();

    expect(store.getDocument('stock', product.id).quantityMilli).toBe(9000);
  });
});
