import { addInvoice, TEST_RECEIVER } from '@dev/sat/testInvoices';
import {
  firestore,
  functions,
  getReference,
  muteFailureLogs,
  readServerDocument,
} from '@test/inProcessFunctions';
import { addProductSale, certification, createDraft } from '@test/invoiceDraft';

import { readInvoiceFile, writeInvoiceFile } from './invoiceFile';

const runSchedule = () => functions.reconcileInvoices.run();

beforeEach(muteFailureLogs);

/** Seals the draft without stamping it, and replaces `fields` in its file. */
async function editSealedFile(draft, fields) {
  await draft.setFaults(['add', 'fail']);
  await expect(draft.deliverEvent()).rejects.toThrow('provider_unavailable');
  const location = { storeId: draft.store.storeId, id: draft.invoiceId };
  await firestore.runTransaction(async (transaction) => {
    const file = await readInvoiceFile(transaction, location);
    writeInvoiceFile(transaction, location, { ...file, ...fields });
  });
}

test('the issuer is registered before the first stamp', async () => {
  const draft = await createDraft();

  await draft.deliverEvent();

  expect(await certification.getOperations(draft.rfc)).toEqual(['add', 'stamp']);
});

describe('an error of our own', () => {
  const expectedFields = { status: 'failed', error: { code: 'invoice_internal_error' } };

  test('in the settings fails the invoice', async () => {
    const draft = await createDraft();
    jest.replaceProperty(process, 'env', { ...process.env, FINKOK_URL: '' });

    await draft.deliverEvent();

    expect(await draft.readInvoice()).toMatchObject(expectedFields);
  });

  test('in the stored seal fails the invoice', async () => {
    const draft = await createDraft();
    await getReference(draft.store, 'credentials', 'seal').update({ encryptedKeyPem: 'corrupt' });

    await draft.deliverEvent();

    expect(await draft.readInvoice()).toMatchObject(expectedFields);
  });

  test('after a request without a response is shown, and keeps the draft', async () => {
    const draft = await createDraft();
    await draft.setFaults(['stamp', 'lose']);
    await expect(draft.deliverEvent()).rejects.toThrow('provider_unavailable');
    jest.replaceProperty(process, 'env', { ...process.env, FINKOK_URL: '' });

    await expect(draft.deliverEvent()).rejects.toThrow('FINKOK_URL');

    expect(await draft.readInvoice()).toMatchObject({ ...expectedFields, status: 'draft' });
  });
});

describe("an error in the issuer's account", () => {
  const error = { providerMessage: '701: El RFC emisor está suspendido.' };

  test('is shown while the draft waits', async () => {
    const draft = await createDraft();
    await draft.setBehavior('suspend');

    await expect(draft.deliverEvent()).rejects.toThrow('provider_unavailable');

    expect(await draft.readInvoice()).toMatchObject({ status: 'draft', error });
  });

  test('fails the invoice once its date has expired', async () => {
    const draft = await createDraft();
    await editSealedFile(draft, { sealedAtMs: 0 });
    await draft.setBehavior('suspend');

    await draft.deliverEvent();

    expect(await draft.readInvoice()).toMatchObject({ status: 'failed', error });
  });
});

describe('an unset IVA rate', () => {
  let sale;
  const createUnratedDraft = () =>
    createDraft((store) => {
      sale = addProductSale(store, { priceCents: 11_600, taxRate: null });
      return addInvoice(store, [sale]);
    });

  test('fails the invoice before it is sealed', async () => {
    const draft = await createUnratedDraft();

    await draft.deliverEvent();

    expect(await draft.readInvoice()).toMatchObject({
      status: 'failed',
      number: null,
      error: { code: 'tax_rate_missing' },
    });
  });

  test('is replaced by the rate that the product got after the sale', async () => {
    const draft = await createUnratedDraft();
    await getReference(draft.store, 'products', sale.lines[0].productId).update({
      taxRate: 'iva16',
    });

    await draft.deliverEvent();

    const [{ stampedXml }] = await certification.getStamps(draft.rfc);
    expect(stampedXml).toContain('TasaOCuota="0.160000" Importe="16.00"');
  });

  test('that format 1 sealed as 0% is never sent', async () => {
    const draft = await createDraft();
    await editSealedFile(draft, { sealedAtMs: undefined });

    await draft.deliverEvent();

    expect((await draft.readInvoice()).error).toEqual({ code: 'invoice_outdated' });
    expect(await draft.countRequests('stamp')).toBe(0);
  });
});

test.each([
  ['approve', TEST_RECEIVER],
  ['refuse', { ...TEST_RECEIVER, legalName: 'EL NOMBRE ANTERIOR' }],
])("the customer's details change only with a stamp: %s", async (behavior, expected) => {
  let customerId;
  const draft = await createDraft((store) => {
    customerId = store.addCustomer({
      taxDetails: { ...TEST_RECEIVER, legalName: 'EL NOMBRE ANTERIOR' },
    });
    return addInvoice(store, [addProductSale(store)], { customerId });
  });
  await draft.setBehavior(behavior);

  await draft.deliverEvent();

  expect((await readServerDocument(draft.store, 'customers', customerId)).taxDetails).toEqual(
    expected,
  );
});

test('sealing clears the returns that the document already leaves out', async () => {
  const draft = await createDraft((store) => {
    const sales = [addProductSale(store), addProductSale(store)];
    const invoiceId = addInvoice(store, sales);
    store.applyItem('saleVoid.create', sales[0].id, { shiftId: sales[0].shiftId });
    return invoiceId;
  });

  await draft.deliverEvent();

  expect(await draft.readInvoice()).toMatchObject({
    uncreditedReturnIds: [],
    amounts: { saleCount: 1 },
  });
});

describe('reconcileInvoices', () => {
  test('stamps a draft whose trigger has exhausted its retries', async () => {
    const draft = await createDraft();

    await runSchedule();

    expect((await draft.readInvoice()).status).toBe('stamped');
  });

  test.each([
    [true, { status: 'cancelled', error: null }],
    [false, { status: 'stamped', error: { code: 'cancellation_rejected' } }],
  ])("finds the receiver's answer %s to a cancellation", async (isAccepted, expectedFields) => {
    const draft = await createDraft();
    await draft.setBehavior('pending');
    await draft.deliverEvent();
    await draft.callFunction('cancelInvoice', { reason: '02' });
    await runSchedule();
    await certification.answerCancellation((await draft.readInvoice()).stamp.uuid, isAccepted);

    await runSchedule();

    expect(await draft.readInvoice()).toMatchObject(expectedFields);
  });

  test("stamps another store's draft while one store's requests fail", async () => {
    const [failing, healthy] = [await createDraft(), await createDraft()];
    await failing.setBehavior('fail');

    await runSchedule();

    expect([await failing.readInvoice(), await healthy.readInvoice()]).toMatchObject([
      { status: 'draft', error: { code: 'provider_unavailable' } },
      { status: 'stamped' },
    ]);
  });
});
