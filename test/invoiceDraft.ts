// A store whose invoices only the test advances, by calling the functions' handlers.
import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { createCertificationControl } from '@dev/providers/certification/control';
import { addInvoice, createIssuerRfc, setTestIssuer, TEST_ISSUER } from '@dev/sat/testInvoices';
import { createTestSeal, encodeSealFiles } from '@dev/sat/testSeal';

import {
  callAsOwner,
  firestore,
  functions,
  getReference,
  ports,
  publishTestStore,
  readServerDocument,
} from './inProcessFunctions';

export const certification = createCertificationControl(ports.providers);

export const addProductSale = (store, product = {}) =>
  store.addSale({ shiftId: store.openShift(), lines: [{ product: store.addProduct(product) }] });

export const addGlobalInvoice = (store, { businessDate }, fields = {}) =>
  store.applyItem('globalInvoice.create', randomUUID(), {
    periodicity: 'daily',
    date: businessDate,
    ...fields,
  });

export const saveTestIssuer = (store, rfc) =>
  callAsOwner(store, 'saveIssuer', {
    details: { ...TEST_ISSUER, rfc },
    seal: encodeSealFiles(createTestSeal(rfc)),
  });

export function getInvoiceHandle(store, rfc, invoiceId) {
  const reference = getReference(store, 'invoices', invoiceId);
  const leaseReference = getReference(store, 'invoiceLeases', invoiceId);
  const readInvoice = async () => (await reference.get()).data();
  return {
    store,
    rfc,
    invoiceId,
    reference,
    readInvoice,
    /** Delivers the event of a change of status. */
    deliverEvent: async () =>
      functions.processInvoice.run({
        params: { storeId: store.storeId, invoiceId },
        data: { before: new Map(), after: await reference.get() },
      }),
    callFunction: (name, input = {}) => callAsOwner(store, name, { invoiceId, ...input }),
    setBehavior: (behavior) => certification.setBehavior(rfc, behavior),
    /** Takes `[operation, effect]` pairs. */
    setFaults: (...faults) =>
      certification.setFaults(
        rfc,
        faults.map(([operation, effect]) => ({ operation, effect })),
      ),
    readStampedUuids: async () => (await certification.getStamps(rfc)).map(({ uuid }) => uuid),
    countRequests: async (operation) =>
      (await certification.getOperations(rfc)).filter((name) => name === operation).length,
    readSale: ({ id }) => readServerDocument(store, 'sales', id),
    /** Moves the lease's times into the past. The clock stays, because the provider checks a document's date. */
    advanceTime: (durationMs) =>
      firestore.runTransaction(async (transaction) => {
        const lease = (await transaction.get(leaseReference)).data();
        if (!lease) return;
        const { startedAtMs, sentAtMs } = lease.progress;
        transaction.update(leaseReference, {
          expiresAtMs: lease.expiresAtMs - durationMs,
          'progress.startedAtMs': startedAtMs - durationMs,
          'progress.sentAtMs': sentAtMs && sentAtMs - durationMs,
        });
      }),
  };
}

/** A new store's draft, with the event of its creation still undelivered. `addDraft` returns its id. */
export async function createDraft(
  addDraft = (store) => addInvoice(store, [addProductSale(store)]),
) {
  const store = new MemoryStore();
  const rfc = createIssuerRfc();
  setTestIssuer(store, { rfc });
  const invoiceId = addDraft(store);
  await publishTestStore(store);
  await saveTestIssuer(store, rfc);
  return getInvoiceHandle(store, rfc, invoiceId);
}
