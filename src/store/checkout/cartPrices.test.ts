import { randomUUID } from 'node:crypto';

import {
  addCartPayment,
  buildExactPayment,
  calculateCartTotal,
  findNextOffer,
  getListPriceId,
  setLineAmount,
} from '@marchante/domain';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { addPromotion, removePromotion } from '@dev/memory/promotions';
import { MemoryServer } from '@test/MemoryServer';
import { getOrOpenShiftId } from '@test/phoneActions';
import { TestPhone } from '@test/TestPhone';
import { waitUntil } from '@test/waitUntil';

import { createCartStore } from './cartStore';
import { createCheckoutStore } from './checkoutStore';

const TWO_KILOS_FOR_50 = { type: 'bundle', quantityMilli: 2000, priceCents: 5000 };
let store, phone, candy;

const getState = () => phone.workspace.getSingleton(createCartStore).getState();
const getCheckout = () => phone.workspace.getSingleton(createCheckoutStore).getState();
const getTotal = () => calculateCartTotal(getState().cart);
const getPresentationId = (product) => Object.keys(product.presentations)[0];

function scanCandy(count) {
  for (let index = 0; index < count; index++) getCheckout().scanBarcode('7501');
}

async function changeCandyPrice(priceCents) {
  const presentations = { [getPresentationId(candy)]: { priceCents } };
  store.applyItem('product.update', candy.id, { details: {}, presentations, cost: null });
  await phone.sync();
}

/** Pays the rest by card and uploads the sale. Returns the reasons of its review flags. */
async function finishSale() {
  const { payments } = getState().cart;
  const paidCents = payments.reduce((sum, payment) => sum + payment.amountCents, 0);
  const payment = buildExactPayment('card', getTotal() - paidCents);
  await getState().commitSale(await getOrOpenShiftId(phone), [...payments, payment]);
  await phone.sync();
  expect(store.getDocuments('sales')).toHaveLength(1);
  return store.getFlagReasons();
}

beforeEach(async () => {
  store = new MemoryStore();
  candy = store.addProduct({ name: 'Mazapán', priceCents: 1000, barcodes: ['7501'] });
  phone = await new TestPhone(new MemoryServer(store)).signIn(store.addMember('cashier'));
  await waitUntil(() => getState().isLoaded);
});

afterEach(() => phone.close());

describe('a price that changes between two scans', () => {
  async function scanAroundChange() {
    scanCandy(1);
    await changeCandyPrice(1200);
    scanCandy(1);
  }

  test('gives one line at the new price', async () => {
    await scanAroundChange();
    expect(getState().cart.lines).toMatchObject([{ quantityMilli: 2000, unitPriceCents: 1200 }]);
  });

  test('is told to the cashier', async () => {
    await scanAroundChange();
    expect(getState().notice).toEqual({ type: 'priceChanged', name: 'Mazapán' });
  });

  test('raises no flag', async () => {
    await scanAroundChange();
    expect(await finishSale()).toEqual([]);
  });

  test('gives one line also after a first payment', async () => {
    scanCandy(1);
    getState().updateCart((cart) => addCartPayment(cart, buildExactPayment('card', 500), 1000));
    await changeCandyPrice(1200);
    scanCandy(1);

    expect(getState().cart.lines).toHaveLength(1);
  });
});

describe('with 3 for 25.00', () => {
  let promotion;
  beforeEach(async () => {
    promotion = addPromotion(store, { product: candy });
    await phone.sync();
  });

  test('four scans cost 35.00', () => {
    scanCandy(4);
    expect(getTotal()).toBe(3500);
  });

  test("a cashier's sale raises no flag", async () => {
    scanCandy(4);
    expect(await finishSale()).toEqual([]);
  });

  test('four scans offer two more for 15.00', () => {
    scanCandy(4);
    expect(findNextOffer(getState().cart)).toEqual({ name: 'Mazapán', count: 2, extraCents: 1500 });
  });

  test("a customer's list price is used in its place", async () => {
    const priceListId = store.applyItem('priceList.create', randomUUID(), { name: 'Fondas' });
    store.setDocument('listPrices', getListPriceId(priceListId, candy.id), {
      pricesCents: { [getPresentationId(candy)]: 900 },
    });
    const customerId = store.addCustomer({ priceListId });
    await phone.sync();
    scanCandy(3);
    getState().setCustomer(customerId);

    expect(getTotal()).toBe(2700);
  });

  test('the cart follows its removal', async () => {
    scanCandy(3);
    removePromotion(store, promotion.id);
    await phone.sync();
    getState().refreshPrices();

    expect(getTotal()).toBe(3000);
  });

  test('a cart with a payment keeps it after its removal', async () => {
    scanCandy(3);
    getState().updateCart((cart) => addCartPayment(cart, buildExactPayment('card', 500), 2500));
    removePromotion(store, promotion.id);
    await phone.sync();
    getState().refreshPrices();

    expect(getTotal()).toBe(2500);
  });

  test('the cart keeps it through a restart', async () => {
    scanCandy(3);
    await phone.restart();
    await waitUntil(() => getState().isLoaded);

    expect(getTotal()).toBe(2500);
  });
});

describe.each([
  ['2 kg for 50.00', TWO_KILOS_FOR_50, 6400, 2500],
  ['10% off', { type: 'percentage', basisPoints: 1000 }, 2000, 794],
  ['24.00 from 2 kg', { type: 'tier', minQuantityMilli: 2000, unitPriceCents: 2400 }, 6000, 2500],
  ['take 2 pay 1', { type: 'multiBuy', takeCount: 2, payCount: 1 }, 2800, 2000],
])('a sale by amount at 28.00 a kg with %s', (_name, rule, amountCents, expectedMilli) => {
  beforeEach(async () => {
    const limes = store.addProduct({ baseUnit: 'kg', priceCents: 2800 });
    addPromotion(store, { product: limes, rule });
    await phone.sync();
    getCheckout().addProduct(limes);
    getCheckout().saveLine(setLineAmount(getCheckout().sheet.line, amountCents));
  });

  test('costs that amount and buys more', () => {
    expect([getTotal(), getState().cart.lines[0].quantityMilli]).toEqual([
      amountCents,
      expectedMilli,
    ]);
  });

  test('raises no flag', async () => {
    expect(await finishSale()).toEqual([]);
  });
});

test('two top-ups stay two lines, each with its commission', async () => {
  const topUp = store.addProduct({ priceCents: 200, isBillPayment: true });
  await phone.sync();
  for (const principalCents of [5000, 2000]) {
    getCheckout().addProduct(topUp);
    getCheckout().saveLine({ ...getCheckout().sheet.line, principalCents });
  }

  expect(getTotal()).toBe(7400);
});
