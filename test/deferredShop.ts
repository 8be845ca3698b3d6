// A shop with a credit customer, for the tests of deferred invoices and credit notes.
import { addLayaway } from '@dev/memory/layaways';
import { MemoryStore } from '@dev/memory/MemoryStore';

export function createDeferredShop(store = new MemoryStore()) {
  const shiftId = store.openShift();
  const customerId = store.addCustomer({ creditLimitCents: 1_000_000 });
  const buildLines = (products) =>
    products.map((product) => ({ product: store.addProduct(product) }));
  const getLastMovement = () =>
    store
      .getDocuments('creditMovements')
      .reduce((last, movement) => (movement.createdAtMs >= last.createdAtMs ? movement : last));
  return {
    store,
    shiftId,
    customerId,
    /** Sells one of each of `products`. */
    addCreditSale: (products, fields = {}) =>
      store.addSale({
        shiftId,
        customerId,
        method: 'credit',
        lines: buildLines(products),
        ...fields,
      }),
    addLayaway: (products, downPayment) =>
      addLayaway(store, {
        shiftId,
        customerId,
        lines: buildLines(products),
        payments: [downPayment],
      }),
    /** Returns the payment's id. */
    addPayment(amountCents, method = 'cash') {
      store.applyItem('customerPayment.create', customerId, { shiftId, method, amountCents });
      return getLastMovement().id;
    },
    getLedger: () => ({
      balanceCents: store.requireDocument('balances', customerId).balanceCents,
      movements: store.getDocuments('creditMovements'),
    }),
  };
}
