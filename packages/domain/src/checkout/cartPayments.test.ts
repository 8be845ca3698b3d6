import { randomUUID } from 'node:crypto';

import {
  buildCashPayment,
  buildExactPayment,
  buildUnlistedLine,
  createEmptyCart,
  getLikelyTenders,
  getPaymentProgress,
} from '..';

const buildCart = (unitPriceCents) => ({
  ...createEmptyCart(randomUUID()),
  lines: [
    buildUnlistedLine({ id: randomUUID(), name: 'Bolsa', presentationLabel: '', unitPriceCents }),
  ],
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
