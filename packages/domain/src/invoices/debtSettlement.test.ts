import { addReturn, addVoid } from '@dev/memory/reversals';
import { createDeferredShop } from '@test/deferredShop';

import { settleDebts } from './debtSettlement';
import { getMainPaymentForm } from './salePayments';

let shop, olderSale, newerSale;

beforeEach(() => {
  shop = createDeferredShop();
  olderSale = shop.addCreditSale([{ priceCents: 6000 }, { priceCents: 4000 }]);
  newerSale = shop.addCreditSale([{ priceCents: 10_000 }]);
});

const listSettlements = (options?) =>
  settleDebts(shop.getLedger(), options).map(({ saleId, amountCents }) => [saleId, amountCents]);

test('a payment settles the oldest sale first', () => {
  shop.addPayment(15_000);

  expect(listSettlements()).toEqual([
    [olderSale.id, 10_000],
    [newerSale.id, 5000],
  ]);
});

test('a debt from before the known movements is the oldest', () => {
  shop.addPayment(15_000);
  const { balanceCents, movements } = shop.getLedger();

  expect(settleDebts({ balanceCents: balanceCents + 12_000, movements })).toMatchObject([
    { saleId: olderSale.id, amountCents: 3000 },
  ]);
});

test("a void lowers its own sale's debt, not the oldest", () => {
  addVoid(shop.store, newerSale.id);

  expect(listSettlements()).toEqual([]);
});

test('a return leaves less of its sale to pay', () => {
  addReturn(shop.store, olderSale.id);
  shop.addPayment(5000);

  expect(listSettlements()).toEqual([
    [olderSale.id, 4000],
    [newerSale.id, 1000],
  ]);
});

test('a voided payment settles nothing', () => {
  const paymentId = shop.addPayment(5000);
  shop.store.applyItem('customerPaymentVoid.create', paymentId, { shiftId: shop.shiftId });

  expect(listSettlements()).toEqual([]);
});

test('a declared payment stays on its sale while an older one is unpaid', () => {
  const paymentId = shop.addPayment(5000);
  const declaredSettlements = [{ paymentId, saleId: newerSale.id, amountCents: 3000 }];

  expect(listSettlements({ declaredSettlements })).toEqual([[olderSale.id, 2000]]);
});

test('withheld tax does not take from the payment of the next sale', () => {
  shop.addPayment(9875);
  shop.addPayment(10_000);

  expect(listSettlements({ withheldCents: { [olderSale.id]: 125 } })).toEqual([
    [olderSale.id, 9875],
    [newerSale.id, 10_000],
  ]);
});

test('a paid credit sale has the form of the payments that settled it', () => {
  shop.addPayment(10_000, 'cash');
  shop.addPayment(10_000, 'transfer');

  expect(getMainPaymentForm([newerSale], shop.store)).toBe('03');
});
