import { randomUUID } from 'node:crypto';

import { buildPayment, buildSalePayload } from '@dev/memory/payloads';
import { addReturn, addVoid } from '@dev/memory/reversals';
import { buildRoundedCash, createPricingShop } from '@test/pricingShop';
import fc from 'fast-check';

import { getReturnableQuantity, hasReturnableLines } from './refunds';
import { listNonIncome } from '../payment/nonIncome';
import { sumAllMethods, sumPayments } from '../payment/paymentTotals';

const PROMOTIONS = [
  { type: 'bundle', quantityMilli: 3000, priceCents: 2500 },
  { type: 'multiBuy', takeCount: 3, payCount: 2 },
  { type: 'percentage', basisPoints: 1250 },
].map((rule) => ({ id: randomUUID(), rule }));
const percent = fc.integer({ min: 0, max: 100 });

const scenarios = fc.record({
  lines: fc.array(
    fc.record({
      priceCents: fc.integer({ min: 1, max: 5000 }),
      depositCents: fc.constantFrom(null, 350),
      options: fc.record({
        quantityMilli: fc.oneof(fc.integer({ min: 1, max: 4000 }), fc.constantFrom(2000, 3000)),
        promotions: fc.subarray(PROMOTIONS),
        broughtCount: fc.nat(2),
        principalCents: fc.constantFrom(undefined, undefined, 5033),
        discountCents: fc.constantFrom(0, 99),
      }),
    }),
    { minLength: 1, maxLength: 4 },
  ),
  discount: fc.constantFrom(null, { type: 'percent', basisPoints: 700 }),
  rounding: fc.record({
    stepCents: fc.constantFrom(1, 50, 100),
    direction: fc.constantFrom('down', 'nearest'),
  }),
  split: fc.record({ method: fc.constantFrom('card', 'voucher', 'cash'), percent }),
  returns: fc.array(
    fc.record({
      percents: fc.array(percent, { minLength: 12 }),
      firstMethod: fc.constantFrom(undefined, 'cash'),
    }),
    { maxLength: 3 },
  ),
  endsWithVoid: fc.boolean(),
});

function addSplitSale(shop, { lines: lineFields, discount, rounding, split }) {
  const lines = lineFields.map(({ options, ...product }) => ({
    product: shop.store.addProduct(product),
    ...options,
  }));
  const totalCents = sumPayments(buildSalePayload({ lines, discount }).payments);
  const partCents = Math.floor((totalCents * split.percent) / 100);
  const payments = [
    buildPayment(split.method, partCents),
    buildRoundedCash(totalCents - partCents, rounding),
  ].filter((payment) => payment.amountCents > 0);
  return shop.addSale({ lines, discount, payments });
}

/** Sells, makes the partial returns, and then returns or voids the rest. */
function runScenario(scenario) {
  const shop = createPricingShop();
  const { id, payments } = addSplitSale(shop, scenario);
  const getSale = () => shop.store.requireDocument('sales', id);
  for (const { percents, firstMethod } of scenario.returns) {
    const quantitiesMilli = getSale().lines.map((line, index) =>
      Math.floor((getReturnableQuantity(line) * percents[index]) / 100),
    );
    if (quantitiesMilli.some(Boolean)) addReturn(shop.store, id, { quantitiesMilli, firstMethod });
  }
  if (scenario.endsWithVoid) addVoid(shop.store, id);
  else if (hasReturnableLines(getSale())) shop.returnEverything(getSale());
  return { shop, payments, refunds: getSale().refunds };
}

const assertForAnySale = (check) =>
  fc.assert(
    fc.property(scenarios, (scenario) => check(runScenario(scenario))),
    { seed: 1, numRuns: 150 },
  );

test('returning everything pays back exactly what was paid', () => {
  assertForAnySale(({ payments, refunds }) => {
    const paidCents = payments.reduce(
      (sum, { amountCents, roundingCents = 0 }) => sum + amountCents + roundingCents,
      0,
    );
    expect(sumAllMethods(refunds)).toBe(paidCents);
  });
});

test('returning everything leaves no sales, deposit, principal or rounding', () => {
  assertForAnySale(({ shop }) => {
    const { netSalesCents, totals } = shop.getShiftSummary();
    const { revenueCents, nonIncome } = shop.getReport();
    expect([netSalesCents, revenueCents]).toEqual([0, 0]);
    expect([totals.nonIncome, nonIncome].flatMap(listNonIncome)).toEqual([]);
  });
});
