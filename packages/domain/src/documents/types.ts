import type { AccountDocuments } from '../shapes/account';
import type { BillingDocuments } from '../shapes/billing';
import type { CatalogDocuments } from '../shapes/catalog';
import type { CustomerDocuments } from '../shapes/customers';
import type { ExpenseDocuments } from '../shapes/expenses';
import type { InventoryDocuments } from '../shapes/inventory';
import type { InvoiceDocuments } from '../shapes/invoices';
import type { LayawayDocuments } from '../shapes/layaways';
import type { NotificationDocuments } from '../shapes/notifications';
import type { PhotoDocuments } from '../shapes/photos';
import type { PricingDocuments } from '../shapes/promotion';
import type { PurchasingDocuments } from '../shapes/purchasing';
import type { RejectedItemDocuments } from '../shapes/rejectedItems';
import type { SaleDocuments } from '../shapes/sales';
import type { ShiftDocuments } from '../shapes/shifts';
import type { TerminalDocuments } from '../shapes/terminals';

/** The fields of each collection's documents, without the metadata. */
export type DocumentFields = AccountDocuments &
  BillingDocuments &
  CatalogDocuments &
  CustomerDocuments &
  ExpenseDocuments &
  InventoryDocuments &
  InvoiceDocuments &
  LayawayDocuments &
  NotificationDocuments &
  PricingDocuments &
  PhotoDocuments &
  PurchasingDocuments &
  RejectedItemDocuments &
  SaleDocuments &
  ShiftDocuments &
  TerminalDocuments;

export type CollectionName = keyof DocumentFields;

export interface DocumentMetadata {
  id: string;
  /** Rises with each server write. 0 while the document exists only in a phone's outbox. */
  version: number;
  /** The format of the stored fields. Absent in format 1. */
  schemaVersion?: number;
  /** When the user's action happened, which can be long before the server received it. */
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
