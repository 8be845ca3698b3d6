import { addReturn } from '@dev/memory/reversals';
import { addCreditSale, addSale, setUpStore, store } from '@test/reversalFixture';
import fc from 'fast-check';

import { allocateReturnRefund, getRefundMethods } from './refunds';
import { sumCents } from '../core/units';
import { sumAllMethods } from '../payment/paymentTotals';

beforeEach(() => setUpStore());

describe('the refund methods', () => {
  test("start with the sale's own", () => {
    expect(getRefundMethods(addSale({ method: 'card' }))).toEqual(['card', 'cash', 'store_credit']);
  });

  test('leave out credit, which is not a choice', () => {
    expect(getRefundMethods(addCreditSale())).toEqual(['cash', 'store_credit']);
  });
});

describe('the return of a credit sale of 300.00', () => {
  test.each([
    ['cash', 30_000, { credit: 30_000 }],
    ['cash', 90_000, { credit: 30_000 }],
    ['cash', 1000, { credit: 1000, cash: 29_000 }],
    ['cash', 0, { cash: 30_000 }],
    ['cash', -500, { cash: 30_000 }],
    ['store_credit', 1000, { credit: 1000, store_credit: 29_000 }],
  ])('by %s, with a balance of %d centavos, refunds %j', (method, balanceCents, refunds) => {
    expect(allocateReturnRefund(addCreditSale(), 30_000, { method, balanceCents })).toEqual(
      refunds,
    );
  });
});

test("the return of a cash sale leaves the customer's other debt", () => {
  expect(allocateReturnRefund(addSale(), 30_000, { method: 'cash', balanceCents: 5000 })).toEqual({
    cash: 30_000,
  });
});

describe('returning a discounted sale piece by piece', () => {
  const lineArbitrary = fc.record({
    baseUnit: fc.constantFrom('piece', 'kg'),
    priceCents: fc.integer({ min: 100, max: 99_999 }),
    costCents: fc.integer({ min: 0, max: 99_999 }),
    discountPercent: fc.integer({ min: 0, max: 90 }),
    partSizes: fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 6 }),
  });

  function sellAndReturnInParts(lineSpecs) {
    setUpStore();
    const lines = lineSpecs.map(({ discountPercent, partSizes, ...details }) => {
      const partsMilli = partSizes.map((size) => size * (details.baseUnit === 'kg' ? 137 : 1000));
      const quantityMilli = sumCents(partsMilli);
      const discountCents = Math.floor(
        (details.priceCents * quantityMilli * discountPercent) / 100_000,
      );
      return { product: store.addProduct(details), quantityMilli, discountCents, partsMilli };
    });
    const sale = addSale({ lines });
    const returns = lines.flatMap(({ partsMilli }, lineIndex) =>
      partsMilli.map((partMilli) =>
        addReturn(store, sale.id, { quantitiesMilli: { [lineIndex]: partMilli } }),
      ),
    );
    return { sale, returns };
  }

  const assertForAllSales = (check) =>
    fc.assert(
      fc.property(fc.array(lineArbitrary, { minLength: 1, maxLength: 3 }), (lineSpecs) => {
        check(sellAndReturnInParts(lineSpecs));
      }),
      { seed: 5, numRuns: 100 },
    );

  test('refunds exactly what was paid', () => {
    assertForAllSales(({ sale, returns }) => {
      expect(sumCents(returns.map(({ refunds }) => sumAllMethods(refunds)))).toBe(sale.totalCents);
    });
  });

  test('leaves no revenue or cost in the reports', () => {
    assertForAllSales(() => {
      expect(store.getDocuments('salesSummaries')).toMatchObject([
        { revenue: { cash: 0 }, costCents: 0 },
      ]);
    });
  });
});
