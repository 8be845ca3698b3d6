// A published shop with one draft, whose items and triggers only the test delivers.
import { randomUUID } from 'node:crypto';

import { buildReturnPayload } from '@dev/memory/reversals';
import { addInvoice } from '@dev/sat/testInvoices';

import { createDeferredShop } from './deferredShop';
import { firestore, functions, getReference } from './inProcessFunctions';
import { createDraft, getInvoiceHandle } from './invoiceDraft';

const { applyItem } = require('../functions/src/sync/applyItem');
const { createFirestoreItemDatabase } = require('../functions/src/sync/firestoreItemDatabase');

const MAX_ROUND_COUNT = 10;

/** `addSaleId` returns the id of the sale or layaway to invoice. */
export async function createInvoicedShop(addSaleId) {
  let shop, saleId;
  const invoice = await createDraft((store) => {
    shop = createDeferredShop(store);
    saleId = addSaleId(shop);
    return addInvoice(store, [{ id: saleId }]);
  });
  const { store, shiftId, customerId } = shop;
  const { storeId } = store;
  const readCollection = async (name) =>
    (await firestore.collection(`stores/${storeId}/${name}`).get()).docs;
  const getHandle = (id) => getInvoiceHandle(store, invoice.rfc, id);

  /** Applies an item on the server, and returns its id. */
  async function submitItem(type, entityId, payload) {
    const item = store.buildItem(type, entityId, payload);
    const outcome = await applyItem(createFirestoreItemDatabase(storeId), item, Date.now());
    if (outcome.rejection) throw new Error(`${type} was rejected: ${outcome.rejection}`);
    return item.id;
  }

  /** Delivers every document's event to the triggers that draft complements. Movements come out of order, newest first. */
  async function deliverComplementEvents() {
    const params = { storeId };
    const movements = await readCollection('creditMovements');
    movements.sort((first, second) => second.get('createdAtMs') - first.get('createdAtMs'));
    for (const data of movements) await functions.processCreditMovement.run({ params, data });
    for (const after of await readCollection('layaways'))
      await functions.processInvoicedLayaway.run({ params, data: { after } });
    for (const after of await readCollection('invoices'))
      await functions.processDeferredInvoice.run({ params, data: { after } });
  }

  const readVersions = async () =>
    (await readCollection('invoices')).map((snapshot) => snapshot.get('version')).join();

  /** Delivers events until no invoice changes. */
  async function deliverAllEvents() {
    for (let round = 0; round < MAX_ROUND_COUNT; round++) {
      const versions = await readVersions();
      for (const { id } of await readCollection('invoices')) await getHandle(id).deliverEvent();
      await deliverComplementEvents();
      if (versions === (await readVersions())) return;
    }
    throw new Error(`The invoices still change after ${MAX_ROUND_COUNT} rounds`);
  }

  const listRelated = async () => (await invoice.readInvoice()).relatedIds.map(getHandle);

  return {
    ...shop,
    invoice,
    saleId,
    submitItem,
    deliverComplementEvents,
    deliverAllEvents,
    listRelated,
    readRelated: async () =>
      Promise.all((await listRelated()).map((handle) => handle.readInvoice())),
    submitPayment: (amountCents, method = 'cash') =>
      submitItem('customerPayment.create', customerId, { shiftId, method, amountCents }),
    /** Returns one unit of the first line, and requests its credit note. Resolves with the note's handle. */
    async submitCreditNote() {
      const [saleReturnId, creditNoteId] = [randomUUID(), randomUUID()];
      const sale = (await getReference(store, 'sales', saleId).get()).data();
      await submitItem('saleReturn.create', saleReturnId, buildReturnPayload(sale));
      await submitItem('creditNote.create', creditNoteId, {
        invoiceId: invoice.invoiceId,
        saleReturnId,
      });
      return getHandle(creditNoteId);
    },
  };
}
