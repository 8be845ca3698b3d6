import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';

import {
  assertCreditAvailable,
  buildCashPayment,
  buildExactPayment,
  buildUnlistedLine,
  createEmptyCart,
  getLikelyTenders,
  getPaymentProgress,
} from '..';

const buildCart = (unitPriceCents, fields = {}) => ({
  ...createEmptyCart(randomUUID()),
  lines: [
    buildUnlistedLine({ id: randomUUID(), name: 'Bolsa', presentationLabel: '', unitPriceCents }),
  ],
  ...fields,
});
const buildCharge = (amountCents) => ({
  ...buildExactPayment('terminal_point', amountCents),
  chargeId: randomUUID(),
});

test.each([
  [1900, [2000, 5000]],
  [2250, [5000, 10_000]],
  [18_500, [20_000, 50_000]],
  [20_000, [50_000, 100_000]],
  [74_900, [80_000, 100_000]],
  [123_400, [130_000, 150_000]],
])('suggests the likely bills for %i centavos', (dueCents, expected) => {
  expect(getLikelyTenders(dueCents)).toEqual(expected);
});

test('change is not part of the amount paid', () => {
  expect(buildCashPayment(74_900, 100_000)).toMatchObject({
    amountCents: 74_900,
    tenderedCents: 100_000,
  });
});

test('a charge that is reported twice counts once', () => {
  const charge = buildCharge(4000);

  expect(getPaymentProgress(buildCart(10_000), [charge, charge]).remainingCents).toBe(6000);
});

test('a charge larger than the total is left out', () => {
  expect(getPaymentProgress(buildCart(10_000), [buildCharge(12_000)]).payments).toEqual([]);
});

describe('with a limit of 1,000 and a balance of 900', () => {
  const store = new MemoryStore();
  const customerId = store.addCustomer({ creditLimitCents: 100_000, balanceCents: 90_000 });
  const checkCredit = (...payments) =>
    assertCreditAvailable(buildCart(20_000, { customerId, payments }), store);

  test('100 in cash and 100 on credit pass', () => {
    expect(() =>
      checkCredit(buildExactPayment('cash', 10_000), buildExactPayment('credit', 10_000)),
    ).not.toThrow();
  });

  test('200 on credit is refused with the available amount', () => {
    expect(() => checkCredit(buildExactPayment('credit', 20_000))).toThrow(
      'credit_limit_exceeded {"amount":"$100.00"}',
    );
  });
});
