import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { createCertificationControl } from '@dev/providers/certification/control';
import {
  buildInvoiceDetails,
  createIssuerRfc,
  TEST_ISSUER,
  TEST_RECEIVER,
} from '@dev/sat/testInvoices';
import { createTestSeal, encodeSealFiles } from '@dev/sat/testSeal';
import { DEFAULT_PERMISSIONS } from '@marchante/domain';
import {
  admin,
  createEmulatorPhone,
  ports,
  publishTestStore,
  readServerDocument,
} from '@test/emulatorPhone';
import { waitUntil } from '@test/waitUntil';

const certification = createCertificationControl(ports.providers);

let store, shiftId, product, sale, rfc, phone;

const addSale = (options = {}) => store.addSale({ shiftId, lines: [{ product }], ...options });
const callFunction = (name, input) => phone.backend.callFunction(name, input);
const readInvoice = (invoiceId) => readServerDocument(store, 'invoices', invoiceId);
const readHolderId = async ({ id }) => (await readServerDocument(store, 'sales', id)).invoiceId;

const saveIssuer = (files, details = {}) =>
  callFunction('saveIssuer', {
    details: { ...TEST_ISSUER, rfc, ...details },
    seal: files && encodeSealFiles(files),
  });

async function openStore() {
  await publishTestStore(store);
  phone = await createEmulatorPhone().signIn(store.ownerId);
  await saveIssuer(createTestSeal(rfc));
  await phone.sync();
}

async function submitItem(type, entityId, payload, author = phone) {
  await author.workspace.submit(type, entityId, payload);
  await author.sync();
  return entityId;
}

const requestInvoice = ({ sales = [sale], replacedInvoiceId = null, author } = {}) =>
  submitItem(
    'invoice.create',
    randomUUID(),
    { details: buildInvoiceDetails(), saleIds: sales.map(({ id }) => id), replacedInvoiceId },
    author,
  );

const requestGlobalInvoice = () =>
  submitItem('globalInvoice.create', randomUUID(), {
    periodicity: 'daily',
    date: sale.businessDate,
  });

/** Resolves with the server's invoice once `isMatch` is true for it, and the phone has downloaded it. */
async function waitForInvoice(invoiceId, isMatch) {
  const matchingInvoice = await waitUntil(async () => {
    const invoice = await readInvoice(invoiceId);
    return invoice && isMatch(invoice) && invoice;
  });
  await phone.sync();
  return matchingInvoice;
}

const waitForStatus = (invoiceId, status) =>
  waitForInvoice(invoiceId, (invoice) => invoice.status === status);
const stampInvoice = async (options) => waitForStatus(await requestInvoice(options), 'stamped');
const waitForHolder = (heldSale, invoiceId) =>
  waitUntil(async () => (await readHolderId(heldSale)) === invoiceId);

async function failInvoice(options) {
  await certification.setBehavior(rfc, 'refuse');
  const invoice = await waitForStatus(await requestInvoice(options), 'failed');
  await certification.setBehavior(rfc, 'approve');
  return invoice;
}

beforeEach(() => {
  store = new MemoryStore();
  shiftId = store.openShift();
  product = store.addProduct({ priceCents: 11_600, taxRate: 'iva16', satProductKey: '50202306' });
  sale = addSale();
  rfc = createIssuerRfc();
});

describe('the issuer', () => {
  test('is stored with an encrypted key and no password', async () => {
    await openStore();

    const stored = (
      await admin.firestore.doc(`stores/${store.storeId}/credentials/seal`).get()
    ).data();
    expect(Object.keys(stored).sort()).toEqual(['certificatePem', 'encryptedKeyPem']);
    expect(Buffer.from(stored.encryptedKeyPem, 'base64').toString()).not.toContain('PRIVATE KEY');
  });

  test('cannot change its RFC and keep the seal', async () => {
    await openStore();

    await expect(saveIssuer(null, { rfc: 'GOMA750101AB1' })).rejects.toMatchObject({
      code: 'seal_rfc_mismatch',
      parameters: { rfc },
    });
  });
});

describe('stamping', () => {
  test("stores the provider's XML under consecutive folios", async () => {
    const secondSale = addSale();
    await openStore();

    const invoices = [await stampInvoice(), await stampInvoice({ sales: [secondSale] })];

    const [record] = await certification.getStamps(rfc);
    expect(invoices.map(({ number }) => number.folio)).toEqual([1, 2]);
    expect(invoices[0].stamp.uuid).toBe(record.uuid);
    expect(record.stampedXml).toContain('ClaveProdServ="50202306"');
    expect(await callFunction('getInvoiceXml', { invoiceId: invoices[0].id })).toEqual({
      xml: record.stampedXml,
    });
  });

  test('lets one of two racing phones invoice a sale', async () => {
    await openStore();
    const phones = [phone, await createEmulatorPhone().signIn(store.ownerId)];
    phones.forEach((author) => author.setConnected(false));
    const invoiceIds = await Promise.all(phones.map((author) => requestInvoice({ author })));

    phones.forEach((author) => author.setConnected(true));
    await Promise.all(phones.map((author) => author.sync()));
    await waitForStatus(await readHolderId(sale), 'stamped');

    expect((await Promise.all(invoiceIds.map(readInvoice))).filter(Boolean)).toHaveLength(1);
    expect(await certification.getStamps(rfc)).toHaveLength(1);
  });

  test.each(['stall', 'fail'])(
    'stamps once when concurrent retries follow a %s',
    async (behavior) => {
      await openStore();
      await certification.setBehavior(rfc, behavior);
      const invoiceId = await requestInvoice();
      await waitForInvoice(invoiceId, ({ error }) => error?.code === 'provider_unavailable');

      await certification.setBehavior(rfc, 'approve');
      await Promise.all([1, 2].map(() => callFunction('refreshInvoice', { invoiceId })));

      const { stamp } = await waitForStatus(invoiceId, 'stamped');
      expect((await certification.getStamps(rfc)).map(({ uuid }) => uuid)).toEqual([stamp.uuid]);
    },
  );

  test("keeps the provider's refusal verbatim", async () => {
    await openStore();

    expect((await failInvoice()).error).toEqual({
      providerMessage:
        'CFDI40145: El nombre del receptor no corresponde al RFC registrado en el SAT.',
    });
  });

  test('stamps a corrected invoice under the same folio', async () => {
    await openStore();
    const { id, number } = await failInvoice();

    const receiver = { ...TEST_RECEIVER, legalName: 'FONDA LA CORREGIDA' };
    await submitItem('invoice.update', id, buildInvoiceDetails({ receiver }));

    expect((await waitForStatus(id, 'stamped')).number).toEqual(number);
    expect((await certification.getStamps(rfc))[0].stampedXml).toContain('FONDA LA CORREGIDA');
  });

  test('releases the sales of a discarded invoice', async () => {
    await openStore();

    await submitItem('invoice.delete', (await failInvoice()).id, {});

    await expect(waitForHolder(sale, null)).resolves.toBe(true);
  });

  test("refuses a cashier the XML of another member's invoice", async () => {
    const permissions = [...DEFAULT_PERMISSIONS.cashier, 'issueInvoices'];
    const cashierId = store.addMember('cashier', { permissions });
    await openStore();
    const { id } = await stampInvoice();
    const { backend } = await createEmulatorPhone().signIn(cashierId);

    await expect(backend.callFunction('getInvoiceXml', { invoiceId: id })).rejects.toThrow(
      'permission_denied',
    );
  });
});

describe('cancellation', () => {
  async function requestCancellation(behavior) {
    await openStore();
    const invoice = await stampInvoice();
    await certification.setBehavior(rfc, behavior);
    await callFunction('cancelInvoice', { invoiceId: invoice.id, reason: '02' });
    return invoice;
  }

  test('releases the sales', async () => {
    await waitForStatus((await requestCancellation('approve')).id, 'cancelled');

    await expect(waitForHolder(sale, null)).resolves.toBe(true);
  });

  test.each([
    [true, { status: 'cancelled', error: null }],
    [false, { status: 'stamped', error: { code: 'cancellation_rejected' } }],
  ])('stays pending until the receiver answers %s', async (isAccepted, expectedFields) => {
    const { id, stamp } = await requestCancellation('pending');
    await waitForInvoice(id, ({ cancellation }) => cancellation?.isSubmitted);
    expect(await readHolderId(sale)).toBe(id);

    await certification.answerCancellation(stamp.uuid, isAccepted);
    await callFunction('refreshInvoice', { invoiceId: id });

    expect(await readInvoice(id)).toMatchObject(expectedFields);
  });

  test('leaves the invoice valid when the provider refuses', async () => {
    const { id } = await requestCancellation('refuse');

    expect(await waitForInvoice(id, ({ error }) => error)).toMatchObject({
      status: 'stamped',
      error: { providerMessage: '208: La fecha límite para cancelar ya pasó.' },
    });
  });

  test('with reason 01 follows the stamp of the replacement', async () => {
    await openStore();
    const replaced = await stampInvoice();

    const replacement = await stampInvoice({ replacedInvoiceId: replaced.id });

    expect((await waitForStatus(replaced.id, 'cancelled')).cancellation.reason).toBe('01');
    expect(await readHolderId(sale)).toBe(replacement.id);
  });

  test('returns the sales to the original when its replacement is discarded', async () => {
    await openStore();
    const replaced = await stampInvoice();
    const replacement = await failInvoice({ replacedInvoiceId: replaced.id });

    await submitItem('invoice.delete', replacement.id, {});

    await waitForHolder(sale, replaced.id);
    expect(await readInvoice(replaced.id)).toMatchObject({
      status: 'stamped',
      replacementInvoiceId: null,
    });
  });
});

describe('the global invoice', () => {
  test('leaves out invoiced, voided and unpaid sales', async () => {
    const paidSale = addSale();
    store.applyItem('saleVoid.create', addSale().id, { shiftId });
    addSale({ method: 'credit', customerId: store.addCustomer({ creditLimitCents: 50_000 }) });
    await openStore();
    await stampInvoice();

    const { id } = await waitForStatus(await requestGlobalInvoice(), 'stamped');

    const { concepts } = await callFunction('getStampedCfdi', { invoiceId: id });
    expect(concepts.map(({ receiptNumber }) => receiptNumber)).toEqual([paidSale.receiptNumber]);
  });

  test('reserves and releases more sales than one transaction holds', async () => {
    for (let index = 1; index < 450; index++) addSale();
    await openStore();
    const countHeldSales = async (invoiceId) => {
      const sales = admin.firestore.collection(`stores/${store.storeId}/sales`);
      return (await sales.where('invoiceId', '==', invoiceId).count().get()).data().count;
    };

    const { id, amounts } = await waitForStatus(await requestGlobalInvoice(), 'stamped');
    expect(amounts.totalCents).toBe(450 * 11_600);
    expect(await countHeldSales(id)).toBe(450);

    await callFunction('cancelInvoice', { invoiceId: id, reason: '04' });
    await waitUntil(async () => (await countHeldSales(id)) === 0);
  });

  test('fails when the period has nothing left to invoice', async () => {
    await openStore();
    await stampInvoice();

    const { error } = await waitForStatus(await requestGlobalInvoice(), 'failed');

    expect(error.code).toBe('nothing_to_invoice');
  });
});

test("a customer's payment of a deferred invoice gets its complement with no request", async () => {
  const customerId = store.addCustomer({ creditLimitCents: 50_000 });
  const creditSale = addSale({ method: 'credit', customerId });
  await openStore();
  const { id } = await stampInvoice({ sales: [creditSale] });

  await submitItem('customerPayment.create', customerId, {
    shiftId,
    method: 'cash',
    amountCents: 500,
  });

  const { relatedIds } = await waitForInvoice(id, (invoice) => invoice.relatedIds.length > 0);
  expect((await waitForStatus(relatedIds[0], 'stamped')).amounts.totalCents).toBe(500);
});
