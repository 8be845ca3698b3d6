import { randomUUID } from 'node:crypto';

import { addReturn, addVoid } from '@dev/memory/reversals';
import { addCreditSale, addSale, product, setUpStore, store } from '@test/reversalFixture';

import { assignCartCustomer, createEmptyCart } from './cart';
import {
  buildCartExchange,
  getExchangeError,
  getSurplusMethods,
  settleExchange,
} from './cartExchange';
import { buildReturnLines } from '../sales/refunds';

const buildTwoUnits = () => ({ lines: [{ product, quantityMilli: 2000 }] });
const buildExchange = (sale) =>
  buildCartExchange(randomUUID(), sale, buildReturnLines(sale, [2000]));

beforeEach(() => setUpStore());

describe('goods of 200.00 that were bought on credit', () => {
  test.each([
    [1000, 15_000, [15_000, 0, 1000, 4000]],
    [20_000, 15_000, [0, 15_000, 5000, 0]],
    [20_000, 25_000, [0, 20_000, 0, 0]],
    [12_000, 15_000, [8000, 7000, 5000, 0]],
    [0, 15_000, [15_000, 0, 0, 5000]],
  ])(
    'with %d centavos owed and new goods of %d, settle as %j',
    (balanceCents, totalCents, parts) => {
      const sale = addCreditSale(buildTwoUnits());
      store.setDocument('balances', sale.customerId, { balanceCents });
      const [exchangedCents, carriedDebtCents, cancelledDebtCents, surplusCents] = parts;

      expect(settleExchange(buildExchange(sale), totalCents, store)).toEqual({
        exchangedCents,
        carriedDebtCents,
        cancelledDebtCents,
        surplusCents,
      });
    },
  );

  test('leave their surplus as store credit by default', () => {
    expect(getSurplusMethods(addCreditSale())).toEqual(['store_credit', 'cash']);
  });

  test('keep their customer in the cart', () => {
    const sale = addCreditSale(buildTwoUnits());
    const cart = {
      ...createEmptyCart(randomUUID()),
      customerId: sale.customerId,
      exchange: buildExchange(sale),
    };

    expect(assignCartCustomer(cart, null, store)).toBe(cart);
  });
});

test("a card sale's surplus is cash by default", () => {
  expect(getSurplusMethods(addSale({ method: 'card' }))).toEqual(['cash', 'store_credit']);
});

test.each([
  ['return_over_quantity', addReturn],
  ['sale_already_voided', addVoid],
])('an exchange that waited in a cart reports %s', (errorCode, reverseSale) => {
  const sale = addSale(buildTwoUnits());
  const exchange = buildExchange(sale);

  reverseSale(store, sale.id);

  expect(getExchangeError(exchange, store)).toBe(errorCode);
});
