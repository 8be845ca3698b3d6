import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';

import {
  addCartEntry,
  calculateCartTotal,
  createEmptyCart,
  getSaleLineInputs,
  removeCartEntry,
  undoLastAddition,
} from './cart';
import { buildProductLine, repriceLine, setLineAmount } from './cartEntry';
import { buildExactPayment } from './cartPayments';
import { formatTileQuantity } from './tileQuantity';
import { clearTypedPrice, setTypedPrice } from './typedPrice';
import { getPresentations } from '../shapes/product';

let store, soda, tomato;
beforeEach(() => {
  store = new MemoryStore();
  const box = { kind: 'box', factorMilli: 24_000, priceCents: 40_000 };
  soda = store.addProduct({ priceCents: 1900, otherPresentations: [box] });
  tomato = store.addProduct({ priceCents: 3000, baseUnit: 'kg' });
});

const buildLine = (product, quantityMilli = 1000, presentationIndex = 0) => ({
  ...buildProductLine(randomUUID(), product, getPresentations(product)[presentationIndex]),
  quantityMilli,
});
const buildCart = (...lines) => lines.reduce(addCartEntry, createEmptyCart(randomUUID()));

describe('the customer', () => {
  const customerId = randomUUID();

  test('is removed with the last line', () => {
    const cart = { ...buildCart(buildLine(soda)), customerId };

    expect(removeCartEntry(cart, cart.lines[0].id).customerId).toBeNull();
  });

  test('stays after paying a part', () => {
    const payments = [buildExactPayment('credit', 1000)];
    const cart = { ...buildCart(buildLine(soda)), customerId, payments };

    expect(removeCartEntry(cart, cart.lines[0].id).customerId).toBe(customerId);
  });
});

describe('undoLastAddition', () => {
  test('takes one piece off the last line', () => {
    expect(undoLastAddition(buildCart(buildLine(soda, 3000))).lines).toMatchObject([
      { quantityMilli: 2000 },
    ]);
  });

  test('removes a weighed line whole', () => {
    const cart = buildCart(buildLine(soda), buildLine(tomato, 2500));

    expect(undoLastAddition(cart).lines).toMatchObject([{ productId: soda.id }]);
  });
});

describe('formatTileQuantity', () => {
  test("adds up a product's weighings", () => {
    const cart = buildCart(buildLine(tomato, 750), buildLine(tomato, 500));

    expect(formatTileQuantity(cart, [tomato])).toBe('1.250');
  });

  test('counts a box and a piece in pieces', () => {
    const cart = buildCart(buildLine(soda, 1000, 1), buildLine(soda));

    expect(formatTileQuantity(cart, [soda])).toBe('25');
  });
});

describe('a typed price', () => {
  function sellLine(line, authorId) {
    const cart = buildCart(line);
    const payload = {
      receiptNumber: 'A-0001',
      shiftId: store.openShift(0, { authorId }),
      customerId: null,
      lines: getSaleLineInputs(cart),
      discount: null,
      payments: [buildExactPayment('cash', calculateCartTotal(cart))],
    };
    store.applyItem('sale.create', cart.saleId, payload, { authorId });
    return {
      totalCents: store.getDocument('sales', cart.saleId).totalCents,
      reasons: store.getFlagReasons(),
    };
  }

  test('is charged without a flag for a member who may discount', () => {
    const line = setTypedPrice(buildLine(tomato, 1500), 2400);

    expect(sellLine(line, store.ownerId)).toEqual({ totalCents: 3600, reasons: [] });
  });

  test('sells by amount without a flag', () => {
    const line = setLineAmount(setTypedPrice(buildLine(tomato), 2400), 2000);

    expect(sellLine(line, store.ownerId)).toEqual({ totalCents: 2000, reasons: [] });
  });

  test('is flagged for a member who may not discount', () => {
    const line = setTypedPrice(buildLine(soda), 1500);

    expect(sellLine(line, store.addMember('cashier')).reasons).toEqual(['discount_not_permitted']);
  });

  test('does not follow the catalog', () => {
    const line = setTypedPrice(buildLine(soda), 1500);

    expect(repriceLine(line, null, store).unitPriceCents).toBe(1500);
  });

  test('is replaced by the catalog price once it is cleared', () => {
    const line = clearTypedPrice(setTypedPrice(buildLine(soda), 1500));

    expect(repriceLine(line, null, store).unitPriceCents).toBe(1900);
  });

  test("is not given to the product's next unit", () => {
    const cart = buildCart(setTypedPrice(buildLine(soda), 1500), buildLine(soda));

    expect(calculateCartTotal(cart)).toBe(3400);
  });
});
