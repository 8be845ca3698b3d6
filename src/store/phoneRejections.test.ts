import { randomUUID } from 'node:crypto';

import { buildExactPayment, buildOrderLine, getPresentations } from '@marchante/domain';

import { getOrOpenShiftId, getSyncStatus, submitSale } from '@test/phoneActions';
import { editProduct, openOfflinePhone, product, store } from '@test/syncFixture';

describe('with a credit limit of 1,000 and a balance of 900', () => {
  let phone, customerId;

  beforeEach(async () => {
    customerId = store.addCustomer({ creditLimitCents: 100_000, balanceCents: 90_000 });
    phone = await openOfflinePhone();
  });

  const sellFor180 = (payments) =>
    submitSale(phone, { customerId, payments, lines: [{ product, quantityMilli: 30_000 }] });
  const pay = async (amountCents) =>
    phone.workspace.submit('customerPayment.create', customerId, {
      shiftId: await getOrOpenShiftId(phone),
      method: 'cash',
      amountCents,
    });

  test('a sale of 80 in cash and 100 on credit is queued', async () => {
    const saleId = await sellFor180([
      buildExactPayment('cash', 8000),
      buildExactPayment('credit', 10_000),
    ]);

    expect(phone.workspace.documents.getDocument('sales', saleId)).toBeDefined();
  });

  test('a sale of 180 on credit is refused with the available amount', async () => {
    await expect(sellFor180([buildExactPayment('credit', 18_000)])).rejects.toThrow(
      'credit_limit_exceeded {"amount":"$100.00"}',
    );
  });

  test('a payment of 901 is refused with the balance', async () => {
    await expect(pay(90_100)).rejects.toThrow('payment_exceeds_balance {"balance":"$900.00"}');
  });

  test('of two simultaneous payments of 900, only the first is queued', async () => {
    await getOrOpenShiftId(phone);

    const results = await Promise.allSettled([pay(90_000), pay(90_000)]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });
});

test('a paid receipt of a received order is refused, and no payment is queued', async () => {
  const phone = await openOfflinePhone();
  const shiftId = await getOrOpenShiftId(phone);
  const orderId = randomUUID();
  const [presentation] = getPresentations(product);
  const lines = [buildOrderLine({ product, presentation, quantityMilli: 1000 }, store)];
  const receive = (payment) =>
    phone.workspace.submit('goodsReceipt.create', orderId, {
      supplierId: null,
      lines,
      costs: {},
      payment,
    });
  await receive(null);

  await expect(
    receive({ shiftId, amountCents: 400, reason: 'Pago', movementId: randomUUID() }),
  ).rejects.toThrow('paid_order_already_received');
  expect(getSyncStatus(phone).queuedCount).toBe(2);
});

describe.each([
  ['barcode', { barcodes: ['111'] }, '"111"'],
  ['scale code', { scaleCode: 7 }, '7'],
])('an archived product whose %s another product has taken', (_, codes, expectedCode) => {
  let phone;

  beforeEach(async () => {
    store.setDocument('products', product.id, { ...codes, isArchived: true });
    store.setDocument('products', store.addProduct({ name: 'Jugo' }).id, codes);
    phone = await openOfflinePhone();
  });

  test('is not restored', async () => {
    await expect(editProduct(phone, { details: { isArchived: false } })).rejects.toThrow(
      `barcode_in_use {"barcode":${expectedCode},"name":"Jugo"}`,
    );
  });

  test('is restored by an edit that also removes the code', async () => {
    await editProduct(phone, { details: { isArchived: false, barcodes: [], scaleCode: null } });

    expect(phone.workspace.documents.getDocument('products', product.id).isArchived).toBe(false);
  });
});
