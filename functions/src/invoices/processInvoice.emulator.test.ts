import { MemoryStore } from '@dev/memory/MemoryStore';
import { createCertificationControl } from '@dev/providers/certification/control';
import { addInvoice, createIssuerRfc, setTestIssuer, TEST_ISSUER } from '@dev/sat/testInvoices';
import { createTestSeal, encodeSealFiles } from '@dev/sat/testSeal';
import {
  callAsOwner,
  firestore,
  functions,
  getReference,
  muteFailureLogs,
  ports,
  publishTestStore,
  readServerDocument,
} from '@test/inProcessFunctions';

const certification = createCertificationControl(ports.providers);

const runSchedule = () => functions.reconcileInvoices.run();

/** A new store's draft, with the event of its creation still undelivered. */
async function createDraft(behavior = 'approve') {
  const store = new MemoryStore();
  const rfc = createIssuerRfc();
  setTestIssuer(store, { rfc });
  const lines = [{ product: store.addProduct() }];
  const invoiceId = addInvoice(store, [store.addSale({ shiftId: store.openShift(), lines })]);
  const reference = getReference(store, 'invoices', invoiceId);
  const before = await reference.get();
  await publishTestStore(store);
  const event = {
    params: { storeId: store.storeId, invoiceId },
    data: { before, after: await reference.get() },
  };
  await callAsOwner(store, 'saveIssuer', {
    details: { ...TEST_ISSUER, rfc },
    seal: encodeSealFiles(createTestSeal(rfc)),
  });
  await certification.setBehavior(rfc, behavior);
  return {
    deliverEvent: () => functions.processInvoice.run(event),
    setBehavior: (nextBehavior) => certification.setBehavior(rfc, nextBehavior),
    cancelInvoice: () => callAsOwner(store, 'cancelInvoice', { invoiceId, reason: '02' }),
    readInvoice: () => readServerDocument(store, 'invoices', invoiceId),
    readStampedUuids: async () => (await certification.getStamps(rfc)).map(({ uuid }) => uuid),
  };
}

describe('processInvoice', () => {
  test('stamps on the delivery that follows a provider failure', async () => {
    const draft = await createDraft('fail');
    await expect(draft.deliverEvent()).rejects.toThrow('provider_unavailable');
    await draft.setBehavior('approve');

    await draft.deliverEvent();

    expect(await draft.readInvoice()).toMatchObject({ status: 'stamped', error: null });
  });

  test('recovers a stamp that the failed delivery could not save', async () => {
    const draft = await createDraft();
    const runTransaction = firestore.runTransaction.bind(firestore);
    const outage = jest.spyOn(firestore, 'runTransaction').mockImplementation(async (update) => {
      if ((await draft.readStampedUuids()).length > 0) throw new Error('Firestore is unavailable');
      return runTransaction(update);
    });
    await expect(draft.deliverEvent()).rejects.toThrow('Firestore is unavailable');
    outage.mockRestore();

    await draft.deliverEvent();

    expect(await draft.readStampedUuids()).toEqual([(await draft.readInvoice()).stamp.uuid]);
  });

  test('changes nothing on a duplicate delivery', async () => {
    const draft = await createDraft();
    await draft.deliverEvent();
    const invoiceBefore = await draft.readInvoice();

    await draft.deliverEvent();

    expect(await draft.readInvoice()).toEqual(invoiceBefore);
  });
});

describe('reconcileInvoices', () => {
  test('stamps a draft whose trigger has run out of retries', async () => {
    const draft = await createDraft();

    await runSchedule();

    expect((await draft.readInvoice()).status).toBe('stamped');
  });

  test.each([
    [true, { status: 'cancelled', error: null }],
    [false, { status: 'stamped', error: { code: 'cancellation_rejected' } }],
  ])("finds the receiver's answer %s to a cancellation", async (isAccepted, expectedFields) => {
    const draft = await createDraft('pending');
    await draft.deliverEvent();
    await draft.cancelInvoice();
    await runSchedule();
    await certification.answerCancellation((await draft.readInvoice()).stamp.uuid, isAccepted);

    await runSchedule();

    expect(await draft.readInvoice()).toMatchObject(expectedFields);
  });

  test("stamps another store's draft while one store's requests fail", async () => {
    muteFailureLogs();
    const [failing, healthy] = [await createDraft('fail'), await createDraft()];

    await runSchedule();

    expect([await failing.readInvoice(), await healthy.readInvoice()]).toMatchObject([
      { status: 'draft', error: { code: 'provider_unavailable' } },
      { status: 'stamped' },
    ]);
  });
});
