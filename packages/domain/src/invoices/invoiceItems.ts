import { z } from 'zod';

import { buildNamedConcepts, calculateInvoiceTotals, isWithholdingApplicable } from './concepts';
import { getSaleInvoicingError, sumNetTotals } from './invoiceableSales';
import { getInvoicedSales } from './invoicedSales';
import { getFormerIssuerRfc } from './invoiceIssues';
import { getInvoicePeriod, getPeriodicities, periodRequestSchema } from './periods';
import { applyTaxRates, createTaxRateLookup, hasUnratedLines } from './unsetTaxRates';
import type { AccessRule } from '../access/accessRule';
import type { Permission } from '../access/permissions';
import { getItemBusinessDate } from '../account/storeTime';
import type { ErrorCode } from '../core/errorCodes';
import { idSchema } from '../core/fieldSchemas';
import { defineItemType } from '../definitions/itemType';
import { createDocument, updateDocument } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { calculateNetTotal } from '../sales/refunds';
import { PROFILE_ID } from '../shapes/account';
import {
  MAX_NAMED_INVOICE_SALE_COUNT,
  unlistedTaxRatesSchema,
  type Invoice,
  type InvoiceContent,
} from '../shapes/invoices';
import type { ItemHeader } from '../shapes/item';
import { paymentFormSchema } from '../shapes/satCatalogs';
import { customerTaxDetailsSchema } from '../shapes/taxDetails';

export const NAMED_INVOICE_ACCESS: AccessRule = {
  permission: 'issueInvoices',
  feature: 'invoicing',
};
export const OWNER_INVOICE_ACCESS: AccessRule = { permission: 'manageStore', feature: 'invoicing' };

export const namedInvoiceDetailsSchema = z.object({
  customerId: idSchema.nullable(),
  receiver: customerTaxDetailsSchema,
  paymentForm: paymentFormSchema,
  itemizesIeps: z.boolean(),
  withholdsIsr: z.boolean(),
  unlistedTaxRates: unlistedTaxRatesSchema,
});
export type NamedInvoiceDetails = z.output<typeof namedInvoiceDetailsSchema>;

const globalRatesSchema = z.object({ unlistedTaxRates: unlistedTaxRatesSchema.optional() });

export const getIssuer = (documents: DocumentReader) =>
  documents.getDocument('profile', PROFILE_ID)?.issuer ?? null;

function authorHasPermission(item: ItemHeader, permission: Permission, documents: DocumentReader) {
  return documents.getDocument('members', item.authorId)?.permissions.includes(permission) ?? false;
}

export function canAuthorRead(
  item: ItemHeader,
  owned: { memberId: string },
  documents: DocumentReader,
) {
  return owned.memberId === item.authorId || authorHasPermission(item, 'viewAllShifts', documents);
}

export function buildDraftInvoice(memberId: string, content: InvoiceContent): Invoice {
  return {
    memberId,
    content,
    saleIds: [],
    status: 'draft',
    revision: 1,
    amounts: null,
    number: null,
    stamp: null,
    error: null,
    cancellation: null,
    uncreditedReturnIds: [],
    relatedIds: [],
    deferral: null,
    debtorIds: [],
    nextPartId: null,
    replacedInvoiceId: null,
    replacementInvoiceId: null,
  };
}

function buildNamedFields(
  details: NamedInvoiceDetails,
  saleIds: string[],
  documents: DocumentReader,
) {
  const withholdsIsr =
    details.withholdsIsr && isWithholdingApplicable(getIssuer(documents), details.receiver.rfc);
  const content = { ...details, kind: 'named', withholdsIsr } as const;
  const sales = applyTaxRates(
    getInvoicedSales(saleIds, documents).filter((sale) => calculateNetTotal(sale) > 0),
    createTaxRateLookup(content.unlistedTaxRates, documents),
  );
  // The request is kept, and fails when the server seals it, so that the owner can supply the rates.
  if (hasUnratedLines(sales)) return { content, saleIds, amounts: null };
  const amounts = {
    saleCount: sales.length,
    salesTotalCents: sumNetTotals(sales),
    totalCents: calculateInvoiceTotals(buildNamedConcepts(sales, content, documents)).totalCents,
  };
  return { content, saleIds, amounts };
}

export function getNewInvoiceRejection(item: ItemHeader, documents: DocumentReader) {
  if (documents.getDocument('invoices', item.entityId)) return 'duplicate_id';
  return getIssuer(documents) ? undefined : 'issuer_missing';
}

function getReplacementRejection(
  item: ItemHeader,
  replacedInvoiceId: string,
  documents: DocumentReader,
): ErrorCode | undefined {
  const replaced = documents.getDocument('invoices', replacedInvoiceId);
  if (!authorHasPermission(item, 'manageStore', documents)) return 'permission_denied';
  const isReplaceable =
    replaced?.status === 'stamped' &&
    replaced.content.kind === 'named' &&
    !replaced.replacementInvoiceId &&
    !getFormerIssuerRfc(replaced, getIssuer(documents));
  if (!isReplaceable) return 'invoice_status_changed';
  return replaced.relatedIds.length > 0 ? 'invoice_has_related_documents' : undefined;
}

export function getFailedInvoiceRejection(
  item: ItemHeader,
  documents: DocumentReader,
  kinds?: InvoiceContent['kind'][],
): ErrorCode | undefined {
  const invoice = documents.getDocument('invoices', item.entityId);
  if (!invoice || (kinds && !kinds.includes(invoice.content.kind))) return 'not_found';
  if (!canAuthorRead(item, invoice, documents)) return 'permission_denied';
  return invoice.status === 'failed' ? undefined : 'invoice_status_changed';
}

export const getRedraftFields = (invoice: Invoice) =>
  ({ status: 'draft', error: null, revision: invoice.revision + 1 }) as const;

/** Writes the draft and reserves its sales. The server stamps it afterwards. */
export const invoiceCreate = defineItemType({
  payloadSchema: z.object({
    details: namedInvoiceDetailsSchema,
    saleIds: z
      .array(idSchema)
      .min(1)
      .max(MAX_NAMED_INVOICE_SALE_COUNT)
      .refine((saleIds) => new Set(saleIds).size === saleIds.length),
    replacedInvoiceId: idSchema.nullable(),
  }),
  access: NAMED_INVOICE_ACCESS,

  getRejection(item, documents) {
    const { saleIds, replacedInvoiceId } = item.payload;
    const sales = getInvoicedSales(saleIds, documents);
    if (sales.length < saleIds.length) return 'not_found';
    // Every seller reads every layaway.
    if (!sales.every((sale) => sale.isLayaway || canAuthorRead(item, sale, documents)))
      return 'permission_denied';
    return (
      getNewInvoiceRejection(item, documents) ??
      (replacedInvoiceId
        ? getReplacementRejection(item, replacedInvoiceId, documents)
        : undefined) ??
      getSaleInvoicingError(sales, replacedInvoiceId)
    );
  },

  getChanges(item, documents) {
    const { details, saleIds, replacedInvoiceId } = item.payload;
    const invoiceId = item.entityId;
    const fields = buildNamedFields(details, saleIds, documents);
    return [
      createDocument('invoices', invoiceId, {
        ...buildDraftInvoice(item.authorId, fields.content),
        ...fields,
        replacedInvoiceId,
      }),
      ...saleIds.map((id) =>
        updateDocument(documents.getDocument('sales', id) ? 'sales' : 'layaways', id, () => ({
          invoiceId,
        })),
      ),
      ...(replacedInvoiceId
        ? [
            updateDocument('invoices', replacedInvoiceId, () => ({
              replacementInvoiceId: invoiceId,
            })),
          ]
        : []),
    ];
  },
});

/** Corrects a failed named invoice, which the server then seals anew. */
export const invoiceUpdate = defineItemType({
  payloadSchema: namedInvoiceDetailsSchema,
  access: NAMED_INVOICE_ACCESS,
  getRejection: (item, documents) => getFailedInvoiceRejection(item, documents, ['named']),
  getChanges: ({ entityId, payload }, documents) => [
    updateDocument('invoices', entityId, (invoice) => ({
      ...buildNamedFields(payload, invoice.saleIds, documents),
      ...getRedraftFields(invoice),
    })),
  ],
});

/** Discards a failed invoice of any kind. The server then releases what it held. */
export const invoiceDelete = defineItemType({
  payloadSchema: z.object({}),
  access: { permission: 'issueInvoices' },
  getRejection: (item, documents) => getFailedInvoiceRejection(item, documents),
  getChanges: ({ entityId }) => [
    updateDocument('invoices', entityId, () => ({ status: 'discarded' as const, error: null })),
  ],
});

/** Writes only the draft. The period's sales exceed one transaction, so the server reserves them in batches. */
export const globalInvoiceCreate = defineItemType({
  payloadSchema: periodRequestSchema.extend(globalRatesSchema.shape),
  access: OWNER_INVOICE_ACCESS,

  getRejection(item, documents) {
    const { periodicity, endDate } = getInvoicePeriod(item.payload);
    const isValidPeriod =
      endDate <= getItemBusinessDate(item, documents) &&
      getPeriodicities(getIssuer(documents)?.taxRegime).includes(periodicity);
    return (
      getNewInvoiceRejection(item, documents) ??
      (isValidPeriod ? undefined : 'invalid_invoice_period')
    );
  },

  getChanges({ entityId, authorId, payload }) {
    const draft = buildDraftInvoice(authorId, {
      kind: 'global',
      period: getInvoicePeriod(payload),
      partNumber: 1,
      unlistedTaxRates: payload.unlistedTaxRates ?? [],
    });
    return [createDocument('invoices', entityId, draft)];
  },
});

/** Tries a failed global invoice again. Without `unlistedTaxRates`, it keeps its own. */
export const globalInvoiceUpdate = defineItemType({
  payloadSchema: globalRatesSchema,
  access: OWNER_INVOICE_ACCESS,
  getRejection: (item, documents) => getFailedInvoiceRejection(item, documents, ['global']),
  getChanges: ({ entityId, payload }) => [
    updateDocument('invoices', entityId, (invoice) => ({
      content: { ...invoice.content, ...payload },
      ...getRedraftFields(invoice),
    })),
  ],
});
