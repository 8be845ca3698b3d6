import type { AccountDocuments } from '../account/documents';
import type { BillingDocuments } from '../billing/documents';
import type { CatalogDocuments } from '../catalog/documents';
import type { CustomerDocuments } from '../customers/documents';
import type { InventoryDocuments } from '../inventory/documents';
import type { InvoiceDocuments } from '../invoices/documents';
import type { NotificationDocuments } from '../notifications/documents';
import type { PurchasingDocuments } from '../purchasing/documents';
import type { SaleDocuments } from '../sales/documents';
import type { ShiftDocuments } from '../shifts/documents';
import type { TerminalDocuments } from '../terminals/documents';

/** The fields of each collection's documents, without the metadata. */
export type DocumentFields = AccountDocuments &
  BillingDocuments &
  CatalogDocuments &
  CustomerDocuments &
  InventoryDocuments &
  InvoiceDocuments &
  NotificationDocuments &
  PurchasingDocuments &
  SaleDocuments &
  ShiftDocuments &
  TerminalDocuments;

export type CollectionName = keyof DocumentFields;

export interface DocumentMetadata {
  id: string;
  /** Rises with each server write. 0 while the document exists only in a phone's outbox. */
  version: number;
  /** When the user's action happened, which can be long before the server heard of it. */
  createdAtMs: number;
  /** A tombstone. Readers treat the document as absent. */
  isDeleted?: true;
  /** The highest outbox sequence applied to this document, by `getSequenceKey`. */
  appliedSequences?: Record<string, number>;
}

type StoreDocuments = { [Name in CollectionName]: DocumentFields[Name] & DocumentMetadata };

export type StoreDocument<Name extends CollectionName = CollectionName> = StoreDocuments[Name];

export interface DocumentKey {
  collection: CollectionName;
  id: string;
}

/** Synchronous reads: of the phone's documents in the app, and of a transaction's on the server. */
export interface DocumentReader {
  getDocument<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): StoreDocument<Name> | undefined;
  getDocumentsCreatedAfter<Name extends CollectionName>(
    collection: Name,
    timestampMs: number,
  ): StoreDocument<Name>[];
}

export const getDocumentPath = ({ collection, id }: DocumentKey) => `${collection}/${id}`;

export type DocumentWrite = {
  [Name in CollectionName]: { collection: Name; document: StoreDocument<Name> };
}[CollectionName];
