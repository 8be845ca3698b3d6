import { randomBytes, randomUUID } from 'node:crypto';

import {
  getInvoicePeriod,
  MAX_GLOBAL_INVOICE_SALE_COUNT,
  splitIntoChunks,
} from '@marchante/domain';
import { admin } from '@test/emulatorPhone';

import { findUninvoicedSales } from './globalInvoiceSales';
import { getInvoiceLocation } from './invoiceDocument';
import { readInvoiceFile, writeInvoiceFile } from './invoiceFile';

// The test's Admin SDK is already connected to the emulators.
jest.mock('../shared/firebase', () => require('@test/emulatorPhone').admin);

const { firestore } = admin;

test('stores a file that exceeds the size of one document when compressed', async () => {
  const location = getInvoiceLocation(randomUUID(), randomUUID());
  const xml = randomBytes(1_500_000).toString('base64');

  await firestore.runTransaction(async (transaction) =>
    writeInvoiceFile(transaction, location, { xml }),
  );

  const file = await firestore.runTransaction((transaction) =>
    readInvoiceFile(transaction, location),
  );
  expect(file.xml === xml).toBe(true);
});

test('refuses a period with one sale more than a global invoice holds', async () => {
  const storeId = randomUUID();
  const sale = { invoiceId: null, status: 'completed', businessDate: '2026-12-15' };
  const references = Array.from({ length: MAX_GLOBAL_INVOICE_SALE_COUNT + 1 }, () =>
    firestore.collection(`stores/${storeId}/sales`).doc(),
  );
  for (const chunk of splitIntoChunks(references, 500)) {
    const batch = firestore.batch();
    chunk.forEach((reference) => batch.set(reference, sale));
    await batch.commit();
  }
  const period = getInvoicePeriod({ periodicity: 'monthly', date: sale.businessDate });

  await expect(findUninvoicedSales(storeId, period)).rejects.toThrow('too_many_sales');
});
