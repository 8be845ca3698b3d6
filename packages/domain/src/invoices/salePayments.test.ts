import { addApprovedCharge } from '@dev/memory/charges';
import { MemoryStore } from '@dev/memory/MemoryStore';

import { getMainPaymentForm } from './salePayments';
import { buildChargePayment } from '../terminals/chargeAttachment';

test.each([
  [{ cardType: 'credit' }, '04'],
  [{ cardType: 'debit' }, '28'],
  [{}, '28'],
])('a sale paid by a Point charge with %j has payment form %s', (chargeFields, expectedForm) => {
  const store = new MemoryStore();
  const { chargeId } = addApprovedCharge(store, chargeFields);
  const sale = store.addSale({
    shiftId: store.openShift(),
    lines: [{ product: store.addProduct({ priceCents: 10_000 }) }],
    payments: [buildChargePayment(store.requireDocument('payments', chargeId))],
  });

  expect(getMainPaymentForm([sale], store)).toBe(expectedForm);
});
