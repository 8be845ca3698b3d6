import { COLLECTIONS } from '../documents/collections';
import type { CollectionName, DocumentReader, StoreDocument } from '../documents/types';
import { hasBalance, isInvoicePending } from '../invoices/invoiceIssues';
import { hasUnrecordedPurchase } from '../purchasing/purchaseHistory';
import { calculateOrderDebt } from '../purchasing/supplierDebts';
import { isChargeUnattached } from '../terminals/chargeAttachment';
import { getOwedRefund } from '../terminals/chargeRefund';

/** The time from which a phone counts a document's age. Infinity keeps the document however old it is. */
type RetentionRule<Name extends CollectionName> = (
  document: StoreDocument<Name>,
  documents: DocumentReader,
) => number;

const getShiftUseMs: RetentionRule<'shifts'> = ({ close }) => close?.closedAtMs ?? Infinity;

/** A shift without this document has no cost, so it must never be pruned before its shift. */
const getShiftCostUseMs: RetentionRule<'shiftCosts'> = ({ id, createdAtMs }, documents) => {
  const shift = documents.getDocument('shifts', id);
  return shift ? getLastUseMs('shifts', shift, documents) : createdAtMs;
};

const getOrderUseMs: RetentionRule<'purchaseOrders'> = (order, documents) => {
  const { receipt } = order;
  if (!receipt || calculateOrderDebt(order) > 0 || hasUnrecordedPurchase(order, documents))
    return Infinity;
  return Math.max(receipt.receivedAtMs, ...receipt.payments.map((payment) => payment.paidAtMs));
};

const getInvoiceUseMs: RetentionRule<'invoices'> = (invoice) =>
  isInvoicePending(invoice) || hasBalance(invoice)
    ? Infinity
    : (invoice.stamp?.stampedAtMs ?? invoice.createdAtMs);

const getLayawayUseMs: RetentionRule<'layaways'> = ({ close, instalments }) =>
  Math.max(close?.closedAtMs ?? Infinity, ...instalments.map(({ paidAtMs }) => paidAtMs));

/** A cost that is only queued replaces none, because the server can still reject it. */
const getCostVersionUseMs: RetentionRule<'costVersions'> = (cost, documents) => {
  const product = documents.getDocument('products', cost.productId);
  if (product?.backfillCostVersionId === cost.id) return Infinity;
  const currentId = product?.costVersionId;
  const current = currentId ? documents.getDocument('costVersions', currentId) : undefined;
  const isReplaced = current !== undefined && current.id !== cost.id && current.version > 0;
  return isReplaced ? cost.createdAtMs : Infinity;
};

/** Without a rule, a `history` document ages from its creation and any other is always kept. */
const RETENTION_RULES: { [Name in CollectionName]?: RetentionRule<Name> } = {
  shifts: getShiftUseMs,
  shiftCosts: getShiftCostUseMs,
  purchaseOrders: getOrderUseMs,
  invoices: getInvoiceUseMs,
  layaways: getLayawayUseMs,
  costVersions: getCostVersionUseMs,
  promotions: ({ removedAtMs }) => removedAtMs ?? Infinity,
  payments: (charge) =>
    isChargeUnattached(charge) || getOwedRefund(charge) > 0 ? Infinity : charge.createdAtMs,
  reviewFlags: ({ isResolved, createdAtMs }) => (isResolved ? createdAtMs : Infinity),
  rejectedItems: ({ settlement }) => settlement?.settledAtMs ?? Infinity,
};

/** Whether a phone drops this collection's old documents, which then load online. */
export const isPrunedCollection = (collection: CollectionName) =>
  COLLECTIONS[collection].cache === 'history' || collection in RETENTION_RULES;

/**
 * `collection` is one for which `isPrunedCollection` is true. The result is never before the document's
 * creation, so a phone holds everything that was created since its history starts.
 */
export function getLastUseMs<Name extends CollectionName>(
  collection: Name,
  document: StoreDocument<Name>,
  documents: DocumentReader,
): number {
  const rule: RetentionRule<Name> | undefined = RETENTION_RULES[collection];
  const { isDeleted, createdAtMs } = document;
  return rule && !isDeleted ? Math.max(rule(document, documents), createdAtMs) : createdAtMs;
}
