import { createSessionStore } from '@/store/account/sessionStore';
import {
  cacheServerDocuments,
  getDisplayedStock,
  getSyncStatus,
  submitSale,
} from '@test/phoneActions';
import { editProduct, openOfflinePhone, product, sellPieces, store } from '@test/syncFixture';

const SALE_COUNT = 120;

let phone, finishLoading;

/** Launches offline, and holds the load that follows the first screen until `finishLoading`. */
async function launchToFirstScreen() {
  await phone.close();
  const loading = new Promise((resolve) => (finishLoading = resolve));
  phone.services.device.sleep = () => loading;
  phone.sessionStore = createSessionStore(phone.services);
  await phone.sessionStore.getState().restoreSession();
}

beforeEach(async () => {
  phone = await openOfflinePhone();
  for (let index = 0; index < SALE_COUNT; index++) await sellPieces(phone);
});

describe('the first screen after a launch with a long queue', () => {
  test('shows a queued edit of the catalog', async () => {
    await editProduct(phone, { details: { name: 'Agua natural' } });
    await launchToFirstScreen();

    expect(phone.workspace.documents.getDocument('products', product.id).name).toBe('Agua natural');
  });

  test("shows a queued credit sale in the customer's balance", async () => {
    const customerId = store.addCustomer({ creditLimitCents: 10_000 });
    await cacheServerDocuments(phone, 'customers');
    await submitSale(phone, { lines: [{ product }], method: 'credit', customerId });
    await launchToFirstScreen();

    expect(phone.workspace.documents.getDocument('balances', customerId).balanceCents).toBe(600);
  });

  test('says that its figures are not ready', async () => {
    await launchToFirstScreen();

    expect(getSyncStatus(phone).isQueueApplied).toBe(false);
  });

  test('takes a sale, which is counted once when the queue is applied', async () => {
    await launchToFirstScreen();
    await sellPieces(phone);
    finishLoading();
    await phone.sync();

    expect(getDisplayedStock(phone, product)).toBe(48_000 - (SALE_COUNT + 1) * 1000);
  });

  test('holds any other action until the queue is applied', async () => {
    await launchToFirstScreen();
    const edit = editProduct(phone, {}).then(() => getSyncStatus(phone).isQueueApplied);
    setTimeout(finishLoading);

    expect(await edit).toBe(true);
  });
});

describe('a long queue with a malformed sale', () => {
  beforeEach(async () => {
    const { values } = phone.storage;
    const storageKey = [...values.keys()].findLast((key) => key.includes('/outbox/'));
    const item = JSON.parse(values.get(storageKey));
    item.payload.lines[0].quantityMilli = -1000;
    values.set(storageKey, JSON.stringify(item));
    await phone.restart();
  });

  test('reports it', () => {
    expect(getSyncStatus(phone).unreadableCount).toBe(1);
  });

  test('shows the stock without it', () => {
    expect(getDisplayedStock(phone, product)).toBe(48_000 - (SALE_COUNT - 1) * 1000);
  });
});
