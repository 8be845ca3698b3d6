import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';

import {
  addCartEntry,
  assignCartCustomer,
  calculateCartTotal,
  createEmptyCart,
  getCartBaseQuantity,
  getSaleLineInputs,
  removeCartEntry,
  repriceCart,
} from './cart';
import {
  buildProductLine,
  buildUnlistedLine,
  setLineAmount,
  setLinePresentation,
  setLineQuantity,
} from './cartEntry';
import { addCartPayment, buildExactPayment } from './cartPayments';
import { describeSaleLine } from './lineDescription';
import { getProductChoices } from './productChoices';
import { getListPriceId } from '../customers/unitPrice';
import { getPresentations } from '../shapes/product';
import { MAX_SALE_LINE_COUNT } from '../shapes/saleLine';

const BOX = { kind: 'box', label: 'Caja de 24', factorMilli: 24_000, priceCents: 9600 };
const HALF_KILO = { kind: 'halfKilo', factorMilli: 500, priceCents: 1600 };

let store;
beforeEach(() => {
  store = new MemoryStore();
});

const buildLine = (product, presentationIndex = 0) =>
  buildProductLine(randomUUID(), product, getPresentations(product)[presentationIndex]);
const buildPricedLine = (unitPriceCents, fields = {}) => ({
  ...buildUnlistedLine({ id: randomUUID(), name: 'Bolsa', presentationLabel: '', unitPriceCents }),
  ...fields,
});
const buildCart = (...lines) => lines.reduce(addCartEntry, createEmptyCart(randomUUID()));

function addCustomerWithPrice(product, priceCents) {
  const priceListId = randomUUID();
  store.setDocument('priceLists', priceListId, { name: 'Mayoreo' });
  store.setDocument('listPrices', getListPriceId(priceListId, product.id), {
    priceListId,
    productId: product.id,
    pricesCents: { [getPresentations(product)[0].id]: priceCents },
  });
  return store.addCustomer({ priceListId });
}

describe('lines', () => {
  test('rounds 0.350 kg at 22.90 to 8.02', () => {
    const line = buildLine(store.addProduct({ baseUnit: 'kg', priceCents: 2290 }));

    expect(calculateCartTotal(buildCart(setLineQuantity(line, 350)))).toBe(802);
  });

  test('sells 20 pesos at 130.00 a kg as 0.154 kg for 20.00, at a cost of 13.86', () => {
    const ham = store.addProduct({ baseUnit: 'kg', priceCents: 13_000, costCents: 9000 });
    const cart = buildCart(setLineAmount(buildLine(ham), 2000));

    store.applyItem('sale.create', cart.saleId, {
      receiptNumber: 'Z-0001',
      shiftId: store.openShift(),
      customerId: null,
      lines: getSaleLineInputs(cart),
      discount: null,
      payments: [buildExactPayment('cash', 2000)],
    });

    expect(store.getDocument('sales', cart.saleId).lines).toMatchObject([
      { quantityMilli: 154, totalCents: 2000 },
    ]);
    expect(store.getDocument('saleCosts', cart.saleId).lineCostsCents).toEqual([1386]);
  });

  test('refuses an amount that buys less than a gram', () => {
    const line = buildLine(store.addProduct({ baseUnit: 'kg', priceCents: 13_000 }));

    expect(setLineAmount(line, 1)).toBeUndefined();
  });

  test('counts a repeated product on one line, which becomes the newest', () => {
    const [soda, milk] = ['Refresco', 'Leche'].map((name) => store.addProduct({ name }));

    const cart = buildCart(buildLine(soda), buildLine(milk), buildLine(soda));

    expect(cart.lines.map(describeSaleLine)).toEqual(['1 × Leche', '2 × Refresco']);
  });

  test('keeps each weighing on its own line', () => {
    const tomato = store.addProduct({ baseUnit: 'kg' });

    expect(buildCart(buildLine(tomato), buildLine(tomato)).lines).toHaveLength(2);
  });

  test('sums the base units of a product over its presentations', () => {
    const water = store.addProduct({ otherPresentations: [BOX] });

    const cart = buildCart(buildLine(water), buildLine(water, 1));

    expect(getCartBaseQuantity(cart, water.id)).toBe(25_000);
  });

  test('refuses a line past the limit of a sale', () => {
    const cart = buildCart(
      ...Array.from({ length: MAX_SALE_LINE_COUNT }, () => buildPricedLine(1)),
    );

    expect(() => addCartEntry(cart, buildPricedLine(1))).toThrow('cart_full');
  });

  test.each([
    ['kilo to half kilo', 0, 1500, 1, 3000],
    ['half kilo to kilo', 1, 3000, 0, 1500],
  ])('keeps the weight from %s', (_, fromIndex, quantityMilli, toIndex, expectedMilli) => {
    const tomato = store.addProduct({ baseUnit: 'kg', otherPresentations: [HALF_KILO] });
    const line = setLineQuantity(buildLine(tomato, fromIndex), quantityMilli);

    const changedLine = setLinePresentation(line, getPresentations(tomato)[toIndex]);

    expect(changedLine.quantityMilli).toBe(expectedMilli);
  });
});

describe('prices', () => {
  test("assigning a customer applies their list's price", () => {
    const soda = store.addProduct({ priceCents: 1900 });

    const cart = assignCartCustomer(
      buildCart(buildLine(soda)),
      addCustomerWithPrice(soda, 1700),
      store,
    );

    expect(calculateCartTotal(cart)).toBe(1700);
  });

  test('removing the customer restores the shelf price', () => {
    const soda = store.addProduct({ priceCents: 1900 });
    const customerId = addCustomerWithPrice(soda, 1700);
    const cart = assignCartCustomer(buildCart(buildLine(soda)), customerId, store);

    expect(calculateCartTotal(assignCartCustomer(cart, null, store))).toBe(1900);
  });

  test('a line sold by amount keeps its weight at a list price', () => {
    const ham = store.addProduct({ baseUnit: 'kg', priceCents: 13_000 });
    const cart = buildCart(setLineAmount(buildLine(ham), 2000));

    const repricedCart = assignCartCustomer(cart, addCustomerWithPrice(ham, 10_000), store);

    expect(calculateCartTotal(repricedCart)).toBe(1540);
  });

  test('a typed price survives repricing', () => {
    const line = { ...buildLine(store.addProduct({ isOpenPrice: true })), unitPriceCents: 3500 };

    expect(calculateCartTotal(repriceCart(buildCart(line), store))).toBe(3500);
  });

  test('changing the customer drops only the credit payments', () => {
    const payments = [buildExactPayment('credit', 100), buildExactPayment('card', 100)];
    const cart = payments.reduce(addCartPayment, buildCart(buildPricedLine(500)));

    expect(assignCartCustomer(cart, store.addCustomer(), store).payments).toEqual([payments[1]]);
  });
});

describe('discounts', () => {
  test("applies the sale's discount after the line's", () => {
    const line = buildPricedLine(10_000, { discount: { type: 'amount', amountCents: 2000 } });
    const cart = { ...buildCart(line), discount: { type: 'percent', basisPoints: 1000 } };

    expect(calculateCartTotal(cart)).toBe(7200);
  });

  test("removing the last line removes the sale's discount", () => {
    const line = buildPricedLine(1000);
    const cart = { ...buildCart(line), discount: { type: 'percent', basisPoints: 1000 } };

    expect(removeCartEntry(cart, line.id).discount).toBeNull();
  });
});

describe('product choices', () => {
  const groupId = randomUUID();
  const addVariant = (size) =>
    store.addProduct({
      name: `Tenis ${size}`,
      variant: { groupId, groupName: 'Tenis', size, color: '' },
    });

  test("collapses a model's variants into one choice", () => {
    expect(getProductChoices([addVariant('25'), addVariant('26')])).toMatchObject([
      { name: 'Tenis', variantGroupId: groupId },
    ]);
  });

  test('keeps the only listed variant as a product', () => {
    expect(getProductChoices([addVariant('25')])).toMatchObject([
      { name: 'Tenis 25', variantGroupId: null },
    ]);
  });
});
