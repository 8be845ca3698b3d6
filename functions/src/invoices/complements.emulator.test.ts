import { buildPayment } from '@dev/memory/payloads';
import { createInvoicedShop } from '@test/deferredInvoice';
import { readServerDocument } from '@test/inProcessFunctions';

const PRODUCTS = [
  { priceCents: 25_550, taxRate: 'iva16' },
  { priceCents: 14_450, taxRate: 'iva0' },
];

async function stampCreditSale() {
  const shop = await createInvoicedShop(({ addCreditSale }) => addCreditSale(PRODUCTS).id);
  await shop.deliverAllEvents();
  return shop;
}

/** Each live complement's status, number, previous balance, amount and form. */
const readComplements = async (shop) =>
  (await shop.readRelated())
    .filter(({ content }) => content.kind === 'complement')
    .map(({ status, content, amounts }) => [
      status,
      content.installmentNumber,
      content.previousBalanceCents,
      amounts.totalCents,
      content.paymentForm,
    ]);

async function cancelFirstComplement(shop) {
  const [complement] = await shop.listRelated();
  await complement.callFunction('cancelInvoice', { reason: '02' });
  await shop.deliverAllEvents();
}

test('an unpaid credit sale is stamped as PPD', async () => {
  const { invoice } = await stampCreditSale();

  expect((await invoice.callFunction('getInvoiceXml')).xml).toContain('MetodoPago="PPD"');
});

test('a credit sale that is paid before sealing is stamped as PUE', async () => {
  const shop = await createInvoicedShop(({ addCreditSale }) => addCreditSale(PRODUCTS).id);
  await shop.submitPayment(40_000);
  await shop.deliverAllEvents();

  expect((await shop.invoice.callFunction('getInvoiceXml')).xml).toContain('MetodoPago="PUE"');
});

test('two payments that arrive together get their complements in order', async () => {
  const shop = await stampCreditSale();
  await shop.submitPayment(15_000);
  await shop.submitPayment(25_000, 'transfer');

  await shop.deliverAllEvents();

  expect(await readComplements(shop)).toEqual([
    ['stamped', 1, 40_000, 15_000, '01'],
    ['stamped', 2, 25_000, 25_000, '03'],
  ]);
});

test('duplicate and concurrent events draft one complement', async () => {
  const shop = await stampCreditSale();
  await shop.submitPayment(15_000);

  await Promise.all([shop.deliverComplementEvents(), shop.deliverComplementEvents()]);

  expect(await readComplements(shop)).toEqual([['draft', 1, 40_000, 15_000, '01']]);
});

test('a credit note lowers the next balance, and gets no complement', async () => {
  const shop = await stampCreditSale();
  await shop.submitCreditNote();
  await shop.submitPayment(10_000);

  await shop.deliverAllEvents();

  expect(await readComplements(shop)).toEqual([['stamped', 1, 14_450, 10_000, '01']]);
});

test("a layaway's down payment and instalment each get a complement, across its delivery", async () => {
  const shop = await createInvoicedShop(({ addLayaway }) =>
    addLayaway(PRODUCTS, buildPayment('cash', 10_000)),
  );
  const { saleId, shiftId } = shop;
  await shop.deliverAllEvents();
  await shop.submitItem('layawayPayment.create', saleId, {
    shiftId,
    payment: buildPayment('card', 30_000),
  });
  await shop.submitItem('layawayDelivery.create', saleId, { shiftId });

  await shop.deliverAllEvents();

  expect(await readComplements(shop)).toEqual([
    ['stamped', 1, 40_000, 10_000, '01'],
    ['stamped', 2, 30_000, 30_000, '28'],
  ]);
});

test("cancelling a layaway's invoice releases the layaway", async () => {
  const shop = await createInvoicedShop(({ addLayaway }) =>
    addLayaway(PRODUCTS, buildPayment('cash', 10_000)),
  );
  await shop.deliverAllEvents();
  await cancelFirstComplement(shop);

  await shop.invoice.callFunction('cancelInvoice', { reason: '03' });
  await shop.deliverAllEvents();

  expect((await readServerDocument(shop.store, 'layaways', shop.saleId)).invoiceId).toBeNull();
});

describe('after a complement', () => {
  let shop, paymentId;

  beforeEach(async () => {
    shop = await stampCreditSale();
    paymentId = await shop.submitPayment(15_000);
    await shop.deliverAllEvents();
  });

  async function correctPayment() {
    await shop.submitItem('customerPaymentVoid.create', paymentId, { shiftId: shop.shiftId });
    await shop.submitPayment(5000);
    await shop.deliverAllEvents();
  }

  test('the invoice cannot be cancelled', async () => {
    await expect(
      shop.invoice.callFunction('cancelInvoice', { reason: '02' }),
    ).rejects.toMatchObject({
      details: { code: 'invoice_has_related_documents' },
    });
  });

  test('cancelling it drafts no other', async () => {
    await cancelFirstComplement(shop);

    expect(await shop.invoice.readInvoice()).toMatchObject({
      relatedIds: [],
      deferral: { isPaused: true, paidCents: 0, balanceCents: 40_000 },
    });
  });

  test('resuming after its cancellation stamps its payment again', async () => {
    await cancelFirstComplement(shop);

    await shop.submitItem('invoiceDeferral.update', shop.invoice.invoiceId, {});
    await shop.deliverAllEvents();

    expect(await readComplements(shop)).toEqual([['stamped', 1, 40_000, 15_000, '01']]);
  });

  test('voiding its payment marks it, and later payments wait', async () => {
    await correctPayment();

    expect(await shop.readRelated()).toMatchObject([{ content: { isPaymentVoided: true } }]);
  });

  test('cancelling it for a voided payment lets the corrected payment follow', async () => {
    await correctPayment();

    await cancelFirstComplement(shop);

    expect(await readComplements(shop)).toEqual([['stamped', 1, 40_000, 5000, '01']]);
  });
});
