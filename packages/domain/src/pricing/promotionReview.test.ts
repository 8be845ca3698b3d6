import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildPayment } from '@dev/memory/payloads';
import { addPromotion, removePromotion } from '@dev/memory/promotions';
import { addReturn } from '@dev/memory/reversals';

import { DAY_MS } from '../core/time';
import { getListPriceId } from '../customers/unitPrice';

const TUESDAY_NOON_MS = Date.parse('2026-03-10T12:00:00-06:00');
const TUESDAYS = { weekdays: [2] };
let store, product, cashierId, shiftId;

function sellThree(promotion, { daysAfterTuesday = 0, line = {}, ...sale } = {}) {
  const lines = [{ product, quantityMilli: 3000, promotions: [promotion], ...line }];
  const createdAtMs = TUESDAY_NOON_MS + daysAfterTuesday * DAY_MS;
  return store.addSale({ shiftId, lines, ...sale }, { authorId: cashierId, createdAtMs });
}

beforeEach(() => {
  store = new MemoryStore();
  product = store.addProduct({
    priceCents: 1000,
    category: 'Dulces',
    otherPresentations: [{ kind: 'box', factorMilli: 12_000, priceCents: 11_000 }],
  });
  cashierId = store.addMember('cashier');
  shiftId = store.openShift(0, { authorId: cashierId });
});

describe('a cashier with no discount permission is not flagged for', () => {
  afterEach(() => expect(store.getFlagReasons()).toEqual([]));

  test('a promotion of the product', () => {
    expect(sellThree(addPromotion(store, { product })).totalCents).toBe(2500);
  });

  test('a promotion of its category, in another spelling', () => {
    const target = { type: 'category', category: 'DULCES' };
    expect(sellThree(addPromotion(store, { product, target })).totalCents).toBe(2500);
  });

  test('a promotion that the owner removed while the phone was offline', () => {
    const promotion = addPromotion(store, { product });
    removePromotion(store, promotion.id, { createdAtMs: TUESDAY_NOON_MS });
    expect(sellThree(promotion, { daysAfterTuesday: 10 }).totalCents).toBe(2500);
  });

  test('a cart that was filled before midnight', () => {
    const promotion = addPromotion(store, { product, ...TUESDAYS });
    expect(sellThree(promotion, { daysAfterTuesday: 1 }).totalCents).toBe(2500);
  });

  test('a cart that was held with a payment', () => {
    const promotion = addPromotion(store, { product, ...TUESDAYS });
    const payments = [buildPayment('cash', 1000), buildPayment('card', 1500)];
    expect(sellThree(promotion, { daysAfterTuesday: 3, payments }).totalCents).toBe(2500);
  });
});

describe('the sale is applied and flagged when it claims', () => {
  test.each([
    [
      'a promotion that does not exist',
      () => [{ ...addPromotion(store, { product }), id: shiftId }],
    ],
    [
      'a better rule',
      () => {
        const { id, rule } = addPromotion(store, { product });
        return [{ id, rule: { ...rule, priceCents: 100 } }];
      },
    ],
    ["another product's promotion", () => [addPromotion(store, { product: store.addProduct() })]],
    [
      "the pieces' promotion for boxes",
      () => [addPromotion(store, { product }), { line: { presentationIndex: 1 } }],
    ],
    [
      "Tuesday's promotion on Friday",
      () => [addPromotion(store, { product, ...TUESDAYS }), { daysAfterTuesday: 3 }],
    ],
    [
      'a promotion that was removed 36 days before',
      () => {
        const promotion = addPromotion(store, { product });
        removePromotion(store, promotion.id, { createdAtMs: TUESDAY_NOON_MS });
        return [promotion, { daysAfterTuesday: 36 }];
      },
    ],
    [
      'a promotion on top of a list price',
      () => {
        store.setDocument('priceLists', shiftId, { name: 'Mayoreo' });
        store.setDocument('listPrices', getListPriceId(shiftId, product.id), {
          pricesCents: { [Object.keys(product.presentations)[0]]: 900 },
        });
        const customerId = store.addCustomer({ priceListId: shiftId });
        return [addPromotion(store, { product }), { customerId, line: { unitPriceCents: 900 } }];
      },
    ],
  ])('%s', (_name, prepareClaim) => {
    sellThree(...prepareClaim());
    expect(store.getFlagReasons()).toEqual(['promotion_mismatch']);
  });
});

describe('a return', () => {
  test('of one of 3 for 25.00 pays back 8.33', () => {
    const sale = sellThree(addPromotion(store, { product }));
    expect(addReturn(store, sale.id).refunds).toEqual({ cash: 833 });
  });

  test('after the promotion has ended pays back what was paid', () => {
    product = store.addProduct({ priceCents: 100_000 });
    const rule = { type: 'percentage', basisPoints: 4000 };
    const promotion = addPromotion(store, { product, rule });
    const sale = sellThree(promotion);
    removePromotion(store, promotion.id);

    expect(addReturn(store, sale.id).refunds).toEqual({ cash: 60_000 });
  });
});
