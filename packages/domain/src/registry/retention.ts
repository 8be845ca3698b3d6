import { COLLECTIONS } from '../documents/collections';
import type { CollectionName, DocumentReader, StoreDocument } from '../documents/types';
import { isChargeUnattached } from '../terminals/chargeAttachment';

/** The time from which a phone counts a document's age. Infinity keeps the document however old it is. */
type RetentionRule<Name extends CollectionName> = (
  document: StoreDocument<Name>,
  documents: DocumentReader,
) => number;

/** Without a rule, a `history` document ages from its creation and any other is always kept. */
const RETENTION_RULES: { [Name in CollectionName]?: RetentionRule<Name> } = {
  payments: (charge) => (isChargeUnattached(charge) ? Infinity : charge.createdAtMs),
  rejectedItems: ({ settlement }) => settlement?.settledAtMs ?? Infinity,
};

/** Whether a phone drops this collection's old documents, which then load online. */
export const isPrunedCollection = (collection: CollectionName) =>
  COLLECTIONS[collection].cache === 'history' || collection in RETENTION_RULES;

/** `collection` is one for which `isPrunedCollection` is true. */
export function getLastUseMs<Name extends CollectionName>(
  collection: Name,
  document: StoreDocument<Name>,
  documents: DocumentReader,
): number {
  const rule: RetentionRule<Name> | undefined = RETENTION_RULES[collection];
  return rule && !document.isDeleted ? rule(document, documents) : document.createdAtMs;
}
