import { gunzipSync, gzipSync } from 'node:zlib';

import type { Cfdi, CfdiStamp, FilledTaxRates, Invoice } from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { SealedXml } from './cfdi/cfdiXml';
import type { InvoiceLocation } from './invoiceDocument';
import { getStoreReference } from '../shared/documents';

/** A global invoice of format 1 can exceed Firestore's 1 MiB per document even when compressed. */
const PART_BYTE_COUNT = 900_000;

/** The server-only part of an invoice. `xml` is the sealed document, and then the stamped one. */
export interface InvoiceFile extends SealedXml {
  /** The invoice revision that was sealed. */
  revision: number;
  /** Absent in format 1. */
  sealedAtMs?: number;
  cfdi: Cfdi;
  /** Absent in format 1 and in a related document. */
  filledTaxRates?: FilledTaxRates;
  stamp: CfdiStamp | null;
}

/** The document to seal, and what follows from it. A transaction reads before it writes, hence `writeChanges`. */
export interface SealableContent extends Pick<InvoiceFile, 'cfdi' | 'filledTaxRates'> {
  fields: Partial<Invoice>;
  writeChanges?(): void;
}

const getFileReference = ({ storeId, id }: InvoiceLocation) =>
  getStoreReference(storeId).collection('invoiceFiles').doc(id);

const getPartReference = (location: InvoiceLocation, index: number) =>
  getFileReference(location).collection('parts').doc(String(index));

const getReceiptReference = (location: InvoiceLocation) =>
  getFileReference(location).collection('receipts').doc('cancellation');

/** Stores SAT's signed acknowledgement (`Acuse`) of the latest cancellation request. */
export function writeCancellationReceipt(
  transaction: Transaction,
  location: InvoiceLocation,
  xml: string,
): void {
  transaction.set(getReceiptReference(location), { xml });
}

export const readCancellationReceipt = async (
  location: InvoiceLocation,
): Promise<string | undefined> => (await getReceiptReference(location).get()).get('xml');

export function writeInvoiceFile(
  transaction: Transaction,
  location: InvoiceLocation,
  file: InvoiceFile,
): void {
  const bytes = gzipSync(JSON.stringify(file));
  const partCount = Math.ceil(bytes.length / PART_BYTE_COUNT);
  transaction.set(getFileReference(location), { partCount });
  for (let index = 0; index < partCount; index++) {
    transaction.set(getPartReference(location, index), {
      bytes: bytes.subarray(index * PART_BYTE_COUNT, (index + 1) * PART_BYTE_COUNT),
    });
  }
}

export async function readInvoiceFile(
  transaction: Transaction,
  location: InvoiceLocation,
): Promise<InvoiceFile | undefined> {
  const header = await transaction.get(getFileReference(location));
  if (!header.exists) return undefined;
  const parts = await transaction.getAll(
    ...Array.from({ length: header.get('partCount') }, (_, index) =>
      getPartReference(location, index),
    ),
  );
  return JSON.parse(gunzipSync(Buffer.concat(parts.map((part) => part.get('bytes')))).toString());
}
