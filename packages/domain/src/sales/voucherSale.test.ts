import { randomUUID } from 'node:crypto';

import { buildPayment, buildSalePayload } from '@dev/memory/payloads';
import { buildReturnPayload } from '@dev/memory/reversals';
import { createPricingShop } from '@test/pricingShop';

import { getRefundMethods } from './refunds';
import { getMainPaymentForm } from '../invoices/salePayments';

let shop, lines;
const sellSplit = () =>
  shop.addSale({ lines, payments: [buildPayment('voucher', 6000), buildPayment('cash', 2700)] });

beforeEach(() => {
  shop = createPricingShop();
  lines = [{ product: shop.store.addProduct({ priceCents: 8700 }) }];
});

test('vouchers have their own line in the close', () => {
  sellSplit();
  expect(shop.getShiftSummary().totals.sales).toEqual({ voucher: 6000, cash: 2700 });
});

test('vouchers are not expected cash', () => {
  sellSplit();
  expect(shop.getExpectedCash()).toBe(2700);
});

test('the server rejects change for vouchers', () => {
  const payments = [buildPayment('voucher', 8700, 10_000)];
  const payload = buildSalePayload({ shiftId: shop.shiftId, lines, payments });

  expect(shop.store.tryItem('sale.create', randomUUID(), payload)).toBe('invalid_item');
});

test('a return in cash pays the voucher part back in vouchers', () => {
  const saleReturn = shop.returnEverything(sellSplit(), { firstMethod: 'cash' });
  expect(saleReturn.refunds).toEqual({ voucher: 6000, cash: 2700 });
});

test('the server rejects a cash refund of vouchers', () => {
  const payload = { ...buildReturnPayload(sellSplit()), refunds: { cash: 8700 } };
  expect(shop.store.tryItem('saleReturn.create', randomUUID(), payload)).toBe('refund_mismatch');
});

test('a sale paid in vouchers alone offers no cash refund', () => {
  const sale = shop.addSale({ lines, method: 'voucher' });
  expect(getRefundMethods(sale)).toEqual(['voucher', 'store_credit']);
});

test('a sale paid mostly in vouchers is invoiced with form 08', () => {
  expect(getMainPaymentForm([sellSplit()], shop.store)).toBe('08');
});
