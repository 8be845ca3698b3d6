import { randomUUID } from 'node:crypto';

import {
  buildExactPayment,
  calculateCartTotal,
  getListPriceId,
  getPresentations,
  PROFILE_ID,
} from '@marchante/domain';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { MemoryServer } from '@test/MemoryServer';
import { TestPhone } from '@test/TestPhone';
import { waitUntil } from '@test/waitUntil';

import { createCartStore } from './cartStore';
import { createCheckoutStore } from './checkoutStore';
import { createSessionStore } from '../account/sessionStore';

const SODA_BARCODE = '7501055300075';

let store, phone, soda, shiftId;

const getCartState = () => phone.workspace.getSingleton(createCartStore).getState();
const getCheckoutState = () => phone.workspace.getSingleton(createCheckoutStore).getState();
const waitUntilCartLoaded = () => waitUntil(() => getCartState().isLoaded);
const scanSoda = () => getCheckoutState().scanBarcode(SODA_BARCODE);
const commitSale = () => getCartState().commitSale(shiftId, [buildExactPayment('cash', 1900)]);

/** Opens the cart before the sales history has loaded, as the first screen does. */
async function restartPhone() {
  await phone.close();
  phone.storage.beforeWrite = () => {};
  phone.sessionStore = createSessionStore(phone.services);
  await phone.sessionStore.getState().restoreSession();
  await waitUntilCartLoaded();
}

/** Fails the writes of the cart after its `successCount` next ones, as a crash at that point would. */
function failCartWrites(successCount) {
  let writeCount = 0;
  phone.storage.beforeWrite = (key) => {
    if (key.endsWith('/drafts/carts') && ++writeCount > successCount) throw new Error('crash');
  };
}

async function openPhone() {
  phone = await new TestPhone(new MemoryServer(store)).signIn();
  shiftId = phone.services.device.createId();
  await phone.workspace.submit('shift.create', shiftId, { openingCashCents: 0 });
  await waitUntilCartLoaded();
}

beforeEach(() => {
  store = new MemoryStore();
  soda = store.addProduct({ name: 'Refresco', priceCents: 1900, barcodes: [SODA_BARCODE] });
});
afterEach(() => phone.close());

describe('restart', () => {
  beforeEach(openPhone);

  test('keeps the cart', async () => {
    scanSoda();
    const { cart } = getCartState();

    await restartPhone();

    expect(getCartState().cart).toEqual(cart);
  });

  test('keeps the held carts', async () => {
    scanSoda();
    getCartState().holdCart();

    await restartPhone();

    expect(getCartState().heldCarts).toMatchObject([{ cart: { lines: [{ name: 'Refresco' }] } }]);
  });

  test('drops a cart whose sale is queued', async () => {
    phone.setConnected(false);
    scanSoda();
    failCartWrites(1);
    await commitSale();

    await restartPhone();

    expect(getCartState().cart.lines).toEqual([]);
  });

  test('drops a cart whose sale is uploaded', async () => {
    scanSoda();
    failCartWrites(1);
    await commitSale();
    await phone.sync();
    phone.setConnected(false);

    await restartPhone();

    expect(phone.workspace.syncStatus.getState().queuedCount).toBe(0);
    expect(getCartState().cart.lines).toEqual([]);
  });

  test('keeps a cart whose commit stopped before the sale was saved', async () => {
    scanSoda();
    let writeCount = 0;
    phone.storage.beforeWrite = () => {
      if (++writeCount > 1) throw new Error('crash');
    };
    await expect(commitSale()).rejects.toThrow('storage_failed');

    await restartPhone();

    expect(getCartState().cart.lines).toHaveLength(1);
  });
});

describe('held carts', () => {
  beforeEach(openPhone);

  test('resuming one holds the sale in progress', () => {
    scanSoda();
    const firstCart = getCartState().cart;
    getCartState().holdCart();
    scanSoda();
    const secondCart = getCartState().cart;

    getCartState().resumeCart(firstCart);

    expect(getCartState()).toMatchObject({ cart: firstCart, heldCarts: [{ cart: secondCart }] });
  });

  test('a resumed cart takes the current price', async () => {
    scanSoda();
    getCartState().holdCart();
    await phone.workspace.submit('product.update', soda.id, {
      details: {},
      presentations: { [getPresentations(soda)[0].id]: { priceCents: 2100 } },
      cost: null,
    });

    getCartState().resumeCart(getCartState().heldCarts[0].cart);

    expect(calculateCartTotal(getCartState().cart)).toBe(2100);
  });
});

test("a scan takes the price on the list of the cart's customer", async () => {
  const priceListId = randomUUID();
  store.setDocument('priceLists', priceListId, { name: 'Mayoreo' });
  store.setDocument('listPrices', getListPriceId(priceListId, soda.id), {
    pricesCents: { [getPresentations(soda)[0].id]: 1700 },
  });
  const customerId = store.addCustomer({ priceListId });
  await openPhone();

  getCartState().setCustomer(customerId);
  scanSoda();

  expect(calculateCartTotal(getCartState().cart)).toBe(1700);
});

describe('scans', () => {
  async function scanOnce(barcode) {
    await openPhone();
    getCheckoutState().scanBarcode(barcode);
    return getCartState().cart.lines;
  }
  const addTomato = () =>
    store.addProduct({ name: 'Jitomate', baseUnit: 'kg', priceCents: 3000, scaleCode: 123 });

  test.each([
    ['042100005264', '0042100005264'],
    ['0042100005264', '042100005264'],
  ])('a product saved as %s is found by %s', async (savedBarcode, scannedBarcode) => {
    store.addProduct({ name: 'Pilas', barcodes: [savedBarcode] });

    expect(await scanOnce(scannedBarcode)).toMatchObject([{ name: 'Pilas' }]);
  });

  test('a weight label adds its weight', async () => {
    addTomato();

    expect(await scanOnce('2000123007502')).toMatchObject([{ quantityMilli: 750 }]);
  });

  test('a price label adds its printed price and derives the weight', async () => {
    addTomato();
    store.setDocument('profile', PROFILE_ID, {
      scaleLabelLayout: { prefixLength: 2, valueLength: 5, valueType: 'price' },
    });

    expect(await scanOnce('2000123022505')).toMatchObject([
      { fixedAmountCents: 2250, quantityMilli: 750 },
    ]);
  });

  test('a catalog barcode comes before a scale label', async () => {
    addTomato();
    store.addProduct({ name: 'Charola', barcodes: ['2000123007502'] });

    expect(await scanOnce('2000123007502')).toMatchObject([{ name: 'Charola' }]);
  });
});
