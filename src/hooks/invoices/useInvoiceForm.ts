import { zodResolver } from '@hookform/resolvers/zod';
import {
  applyTaxRates,
  BLANK_TAX_DETAILS,
  createTaxRateLookup,
  hasUnpaidSales,
  hasUnratedLines,
  buildNamedConcepts,
  calculateInvoiceTotals,
  findKnownReceiver,
  findLastIsrWithholding,
  getMainPaymentForm,
  getSaleInvoicingError,
  isWithholdingApplicable,
  namedInvoiceDetailsSchema,
  rfcSchema,
  type NamedInvoiceDetails,
  type StoreDocument,
  type UnlistedTaxRate,
} from '@marchante/domain';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Workspace } from '@/store/Workspace';

import type { InvoiceFormDraft } from './invoiceFormDraft';
import { useEarlierInvoices } from './useEarlierInvoices';
import { useWorkspace } from '../appContext';
import { useStoreProfile } from '../useDocuments';
import { useDraftStorage } from '../useFormDraft';

/** An error shows once typing pauses, rather than from the first character. */
const ERROR_DELAY_MS = 900;

export interface InvoiceFormSource {
  sales: StoreDocument<'sales'>[];
  /** A failed invoice to correct, or a stamped one to replace. */
  baseInvoice: StoreDocument<'invoices'> | undefined;
  unlistedTaxRates: UnlistedTaxRate[];
  draftName: string;
  draft: InvoiceFormDraft | undefined;
}

function getMode(baseInvoice: InvoiceFormSource['baseInvoice']): 'create' | 'correct' | 'replace' {
  if (!baseInvoice) return 'create';
  return baseInvoice.stamp ? 'replace' : 'correct';
}

function buildDefaultDetails(
  { sales, baseInvoice, unlistedTaxRates }: InvoiceFormSource,
  { documents }: Workspace,
): NamedInvoiceDetails {
  if (baseInvoice?.content.kind === 'named') return { ...baseInvoice.content, unlistedTaxRates };
  const [customerId, ...otherIds] = new Set(sales.flatMap((sale) => sale.customerId ?? []));
  const customer =
    customerId && otherIds.length === 0
      ? documents.getDocument('customers', customerId)
      : undefined;
  return {
    customerId: customer?.id ?? null,
    receiver: customer?.taxDetails ?? BLANK_TAX_DETAILS,
    paymentForm: getMainPaymentForm(sales, documents),
    itemizesIeps: false,
    withholdsIsr: findLastIsrWithholding(documents.getDocuments('invoices')) ?? true,
    unlistedTaxRates,
  };
}

/** The named invoice form, with its live totals. They are undefined while a rate is unset. */
export function useInvoiceForm(source: InvoiceFormSource) {
  const { sales, baseInvoice, unlistedTaxRates, draftName, draft } = source;
  const workspace = useWorkspace();
  const { documents } = workspace;
  const { issuer } = useStoreProfile();
  const [defaultValues] = useState(() => ({
    ...buildDefaultDetails(source, workspace),
    ...draft?.values,
  }));
  // Fixed at the start: a correction must not become a replacement when another phone stamps `baseInvoice`.
  const [mode] = useState(getMode(baseInvoice));
  const [newInvoiceId] = useState(() => workspace.services.device.createId());
  const invoiceId = baseInvoice && mode === 'correct' ? baseInvoice.id : newInvoiceId;
  const form = useForm({
    resolver: zodResolver(namedInvoiceDetailsSchema),
    mode: 'all',
    delayError: ERROR_DELAY_MS,
    defaultValues,
  });
  const { control, clearErrors, getValues, setValue } = form;
  const [receiver, customerId, paymentForm, itemizesIeps, requestsWithholding] = useWatch({
    control,
    name: ['receiver', 'customerId', 'paymentForm', 'itemizesIeps', 'withholdsIsr'],
  });
  const values = {
    receiver,
    customerId,
    paymentForm,
    itemizesIeps,
    withholdsIsr: requestsWithholding,
  };
  const hasUnsavedInput = form.formState.isDirty || draft !== undefined;
  const { removeDraft } = useDraftStorage(
    draftName,
    hasUnsavedInput ? { invoiceId, values } : null,
  );
  const rfc = rfcSchema.safeParse(receiver.rfc).data;
  const canWithhold = rfc !== undefined && isWithholdingApplicable(issuer, rfc);
  const withholdsIsr = canWithhold && requestsWithholding;

  const knownReceiver = useEarlierInvoices(
    ['content.receiver.rfc', '==', rfc ?? ''],
    (invoices) =>
      rfc ? findKnownReceiver(rfc, documents.getDocuments('customers'), invoices) : undefined,
    rfc !== undefined,
  );
  useEffect(() => {
    if (knownReceiver && !getValues('receiver.legalName'))
      setValue('receiver', knownReceiver, { shouldDirty: true, shouldValidate: true });
  }, [knownReceiver, getValues, setValue]);

  const lastWithholding = useEarlierInvoices(
    ['content.kind', '==', 'named'],
    findLastIsrWithholding,
    canWithhold && mode === 'create' && !draft,
  );
  useEffect(() => {
    const isUnedited =
      mode === 'create' && !draft && getValues('withholdsIsr') === defaultValues.withholdsIsr;
    if (lastWithholding !== undefined && isUnedited) setValue('withholdsIsr', lastWithholding);
  }, [lastWithholding, mode, draft, defaultValues, getValues, setValue]);

  const totals = useMemo(() => {
    const ratedSales = applyTaxRates(sales, createTaxRateLookup(unlistedTaxRates, documents));
    if (hasUnratedLines(ratedSales)) return undefined;
    const options = { itemizesIeps, withholdsIsr };
    return calculateInvoiceTotals(buildNamedConcepts(ratedSales, options, documents));
  }, [sales, unlistedTaxRates, itemizesIeps, withholdsIsr, documents]);

  const isDeferred = useMemo(() => hasUnpaidSales(sales, documents), [sales, documents]);

  /** The fields follow the customer. Details typed before choosing anyone stay for a customer who has none. */
  function selectCustomer(selectedId: string | null): void {
    if (selectedId === customerId) return;
    const customer = selectedId ? documents.getDocument('customers', selectedId) : undefined;
    setValue('customerId', selectedId, { shouldDirty: true });
    if (!customer?.taxDetails && customerId === null) return;
    setValue('receiver', customer?.taxDetails ?? BLANK_TAX_DETAILS, { shouldDirty: true });
    clearErrors('receiver');
  }

  /** Queues the request and returns the invoice's id. */
  async function submitInvoice(details: NamedInvoiceDetails): Promise<string> {
    if (mode === 'correct') await workspace.submit('invoice.update', invoiceId, details);
    else
      await workspace.submit('invoice.create', invoiceId, {
        details,
        saleIds: sales.map((sale) => sale.id),
        replacedInvoiceId: baseInvoice?.id ?? null,
      });
    removeDraft();
    return invoiceId;
  }

  // Between submitting and leaving the screen, the sales already belong to the new invoice.
  const isSubmitted = sales.some((sale) => sale.invoiceId === newInvoiceId);
  return {
    form,
    mode,
    customerId,
    totals,
    canWithhold,
    isDeferred,
    hasIeps: sales.some((sale) => sale.lines.some((line) => line.iepsBasisPoints > 0)),
    hasInvalidRfc: receiver.rfc.trim() !== '' && rfc === undefined,
    saleError: isSubmitted ? undefined : getSaleInvoicingError(sales, baseInvoice?.id ?? null),
    hasUnsavedInput,
    removeDraft,
    selectCustomer,
    submitInvoice,
  };
}
