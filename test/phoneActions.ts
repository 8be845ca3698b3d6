import { randomUUID } from 'node:crypto';

import { buildSalePayload } from '../dev/memory/payloads';
import { createOpenShiftIndex } from '../src/store/shifts/openShiftIndex';

export async function getOrOpenShiftId({ workspace }, openingCashCents = 0) {
  const shift = workspace.readIndex(createOpenShiftIndex);
  return (
    shift?.id ??
    (await workspace.submit('shift.create', randomUUID(), { openingCashCents })).entityId
  );
}

/** Sells on `phone`, opening a shift when there is none. Returns the sale id. */
export async function submitSale(phone, sale, saleId = randomUUID()) {
  const shiftId = await getOrOpenShiftId(phone);
  const receiptNumber = phone.workspace.getNextReceiptNumber();
  await phone.workspace.submit(
    'sale.create',
    saleId,
    buildSalePayload({ shiftId, receiptNumber, ...sale }),
  );
  return saleId;
}

export const getDisplayedStock = (phone, product) =>
  phone.workspace.documents.getDocument('stock', product.id)?.quantityMilli ?? 0;

export const getSyncStatus = (phone) => phone.workspace.syncStatus.getState();

/** Puts the server's current documents in an offline phone's cache, without uploading its queue. */
export const cacheServerDocuments = ({ workspace, server }, collection) =>
  workspace.engine.cacheDocuments(collection, server.store.getDocuments(collection));
