import { createInvoicedShop } from '@test/deferredInvoice';
import { getReference } from '@test/inProcessFunctions';

async function stampCashSale(product = { priceCents: 11_600, taxRate: 'iva16' }) {
  const shop = await createInvoicedShop(
    ({ addCreditSale }) => addCreditSale([product], { method: 'cash' }).id,
  );
  await shop.deliverAllEvents();
  return shop;
}

test("a credit note is stamped with its invoice's UUID", async () => {
  const shop = await stampCashSale();
  const creditNote = await shop.submitCreditNote();

  await creditNote.deliverEvent();

  expect(await creditNote.callFunction('getStampedCfdi')).toMatchObject({
    creditedUuid: (await shop.invoice.readInvoice()).stamp.uuid,
    totals: { totalCents: 11_600 },
  });
});

test("it states the rate that the invoice declared, whatever the product's is now", async () => {
  const shop = await createInvoicedShop(
    ({ addCreditSale }) =>
      addCreditSale([{ priceCents: 11_600, taxRate: null }], { method: 'cash' }).id,
  );
  const productReference = getReference(
    shop.store,
    'products',
    shop.store.getDocuments('products')[0].id,
  );
  await productReference.update({ taxRate: 'iva16' });
  await shop.deliverAllEvents();
  await productReference.update({ taxRate: 'iva0' });
  const creditNote = await shop.submitCreditNote();

  await creditNote.deliverEvent();

  expect((await creditNote.callFunction('getStampedCfdi')).totals.transfers).toMatchObject([
    { rateBasisPoints: 1600, amountCents: 1600 },
  ]);
});

test('cancelling it leaves its return uncredited once, however often the event arrives', async () => {
  const shop = await stampCashSale();
  const creditNote = await shop.submitCreditNote();
  await creditNote.deliverEvent();

  await creditNote.callFunction('cancelInvoice', { reason: '02' });
  await shop.deliverAllEvents();

  expect(await shop.invoice.readInvoice()).toMatchObject({
    relatedIds: [],
    uncreditedReturnIds: [(await creditNote.readInvoice()).content.saleReturnId],
  });
});

test('a refused credit note is stamped on a retry', async () => {
  const shop = await stampCashSale();
  const creditNote = await shop.submitCreditNote();
  await creditNote.setBehavior('refuse');
  await creditNote.deliverEvent();
  await creditNote.setBehavior('approve');

  await shop.submitItem('relatedInvoice.update', creditNote.invoiceId, {});
  await creditNote.deliverEvent();

  expect(await creditNote.readInvoice()).toMatchObject({ status: 'stamped', revision: 2 });
});
