import { addReturn } from '@dev/memory/reversals';
import { addCreditSale, addSale, setUpStore, store } from '@test/reversalFixture';
import fc from 'fast-check';

import { getDefaultExchangeMethod, getDefaultRefundMethod } from './refunds';
import { sumCents } from '../core/units';
import { sumAllMethods } from '../payment/paymentTotals';

beforeEach(() => setUpStore());

describe('default refund method', () => {
  test('is credit while the customer owes money', () => {
    expect(getDefaultRefundMethod(addCreditSale(), 30_000)).toBe('credit');
  });

  test('is cash once the customer has paid the debt', () => {
    expect(getDefaultRefundMethod(addCreditSale(), 0)).toBe('cash');
  });

  test('of a card sale is the card, and cash in an exchange', () => {
    const sale = addSale({ method: 'card' });

    expect([getDefaultRefundMethod(sale, 0), getDefaultExchangeMethod(sale, 0)]).toEqual([
      'card',
      'cash',
    ]);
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
