import { MemoryStore } from '@dev/memory/MemoryStore';
import fc from 'fast-check';

import { getBalance } from './creditChanges';
import { buildLedger, getCarriedBalance } from './ledger';
import { sumCents } from '../core/units';

const actionsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom('charge', 'payment', 'opening', 'void', 'paymentVoid'),
    customerIndex: fc.nat(1),
    amountCents: fc.integer({ min: 1, max: 200_000 }),
  }),
  { maxLength: 25 },
);

function applyActions(actions) {
  const store = new MemoryStore();
  const product = store.addProduct({ isOpenPrice: true });
  const customerIds = [store.addCustomer(), store.addCustomer()];
  const shiftId = store.openShift();
  actions.forEach(({ type, customerIndex, amountCents }, index) => {
    const customerId = customerIds[customerIndex];
    const options = { createdAtMs: index };
    const lastSale = store.getDocuments('sales').at(-1);
    if (type === 'charge') {
      const lines = [{ product, unitPriceCents: amountCents }];
      store.addSale({ shiftId, customerId, method: 'credit', lines }, options);
    } else if (type === 'payment') {
      const payment = { shiftId, method: 'cash', amountCents };
      store.applyItem('customerPayment.create', customerId, payment, options);
    } else if (type === 'opening') {
      const previousCents = store.getDocument('customers', customerId).openingBalanceCents ?? 0;
      store.applyItem('openingBalance.update', customerId, { previousCents, amountCents }, options);
    } else if (type === 'paymentVoid') {
      const payment = store
        .getDocuments('creditMovements')
        .findLast((movement) => movement.type === 'payment');
      if (payment) store.tryItem('customerPaymentVoid.create', payment.id, { shiftId }, options);
    } else if (lastSale) {
      store.tryItem('saleVoid.create', lastSale.id, { shiftId }, options);
    }
  });
  return customerIds.map((id) => ({
    balanceCents: getBalance(id, store),
    movements: store.getDocuments('creditMovements').filter(({ customerId }) => customerId === id),
  }));
}

const sumMovements = (movements) => sumCents(movements.map((movement) => movement.deltaCents));

test('a balance always equals the sum of its movements', () => {
  fc.assert(
    fc.property(actionsArbitrary, (actions) => {
      for (const { balanceCents, movements } of applyActions(actions))
        expect(balanceCents).toBe(sumMovements(movements));
    }),
    { seed: 5, numRuns: 60 },
  );
});

test('the running balance is correct without the older movements', () => {
  fc.assert(
    fc.property(actionsArbitrary, fc.nat(5), (actions, omittedCount) => {
      const [{ balanceCents, movements }] = applyActions(actions);
      const expectedBalances = movements
        .map((_, index) => sumMovements(movements.slice(0, index + 1)))
        .slice(omittedCount)
        .reverse();

      const entries = buildLedger(movements.slice(omittedCount), balanceCents);

      expect(entries.map((entry) => entry.balanceCents)).toEqual(expectedBalances);
    }),
    { seed: 5, numRuns: 40 },
  );
});

test('the carried balance is the balance before the oldest entry', () => {
  const entries = buildLedger([{ createdAtMs: 1, deltaCents: -20_000 }], 70_000);

  expect(getCarriedBalance(entries, 70_000)).toBe(90_000);
});
