import { MemoryStore } from '@dev/memory/MemoryStore';
import fc from 'fast-check';

import { priceCart, sumDiscounts } from './priceCart';

const buildLine = (unitPriceCents, fields = {}) => ({
  unitPriceCents,
  quantityMilli: 1000,
  fixedAmountCents: null,
  discount: null,
  ...fields,
});
const buildAmountDiscount = (amountCents) => ({ type: 'amount', amountCents });
const TEN_PERCENT = { type: 'percent', basisPoints: 1000 };

test('each discount of a line has its source', () => {
  const line = buildLine(10_000, { discount: buildAmountDiscount(2000) });

  expect(priceCart({ lines: [line], discount: TEN_PERCENT }).lines[0].discounts).toEqual([
    { source: 'line', amountCents: 2000 },
    { source: 'sale', amountCents: 800 },
  ]);
});

test("the sale's discount is spread in proportion to the lines", () => {
  const { lines } = priceCart({
    lines: [buildLine(3000), buildLine(1000)],
    discount: buildAmountDiscount(400),
  });

  expect(lines.map((line) => line.totalCents)).toEqual([2700, 900]);
});

test('a discount above its line makes the line free', () => {
  const line = buildLine(1000, { discount: buildAmountDiscount(1001) });

  expect(priceCart({ lines: [line], discount: null }).totalCents).toBe(0);
});

test('a line sold by amount costs that amount', () => {
  const line = buildLine(13_000, { quantityMilli: 154, fixedAmountCents: 2000 });

  expect(priceCart({ lines: [line], discount: null }).totalCents).toBe(2000);
});

test('line totals are never negative, and the discounts explain the total', () => {
  const discount = fc.oneof(
    fc.constant(null),
    fc.record({ type: fc.constant('percent'), basisPoints: fc.integer({ min: 1, max: 10_000 }) }),
    fc.integer({ min: 1, max: 50_000 }).map(buildAmountDiscount),
  );
  const line = fc
    .record({
      discount,
      unitPriceCents: fc.nat(30_000),
      quantityMilli: fc.integer({ min: 1, max: 9000 }),
    })
    .map((fields) => buildLine(0, fields));

  fc.assert(
    fc.property(fc.record({ lines: fc.array(line, { minLength: 1 }), discount }), (cart) => {
      const { lines, subtotalCents, totalCents } = priceCart(cart);

      expect(Math.min(...lines.map((priced) => priced.totalCents))).toBeGreaterThanOrEqual(0);
      expect(subtotalCents - sumDiscounts(lines)).toBe(totalCents);
    }),
    { seed: 1 },
  );
});

describe('a sale with a discount on the whole sale', () => {
  function addSale(role) {
    const store = new MemoryStore();
    const authorId = store.addMember(role);
    const lines = [{ product: store.addProduct({ priceCents: 5000 }) }];
    const shiftId = store.openShift(0, { authorId });
    return { store, sale: store.addSale({ shiftId, lines, discount: TEN_PERCENT }, { authorId }) };
  }

  test('is stored with the source', () => {
    expect(addSale('owner').sale).toMatchObject({
      totalCents: 4500,
      lines: [{ subtotalCents: 5000, discounts: [{ source: 'sale', amountCents: 500 }] }],
    });
  });

  test('is flagged when its author may not give discounts', () => {
    expect(addSale('cashier').store.getDocuments('reviewFlags')).toMatchObject([
      { reasons: ['discount_not_permitted'] },
    ]);
  });
});
