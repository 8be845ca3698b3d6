import {
  formatInvoiceNumber,
  getInvoicingState,
  getLocalDateTime,
  getStoreTimezone,
  groupBy,
  INVOICING_STATES,
  paymentMethodSchema,
  sumIncomeAmounts,
  taxRateSchema,
  type DocumentReader,
  type IncomeAmounts,
  type IncomeEntry,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

import type { MonthRecords } from './monthRecords';
import { buildTableSheet, createDateCell, createMoneyCell, type Column, type Sheet } from './xlsx';

export interface SheetContext {
  t: TFunction;
  documents: DocumentReader;
}

export const createTimeCell = (timestampMs: number, documents: DocumentReader) =>
  createDateCell(getLocalDateTime({ timestampMs, timezone: getStoreTimezone(documents) }));

/** The three ways to group income, each with its values in display order. */
export function listIncomeDimensions(t: TFunction) {
  const rates = [...taxRateSchema.options, null];
  return {
    taxRate: {
      getOrder: ({ taxRate }: IncomeEntry) => rates.indexOf(taxRate),
      getLabel: ({ taxRate }: IncomeEntry) =>
        taxRate ? t(`catalog.taxRates.${taxRate}`) : t('accounting.unknown.rate'),
    },
    method: {
      getOrder: ({ method }: IncomeEntry) => paymentMethodSchema.options.indexOf(method),
      getLabel: ({ method }: IncomeEntry) => t(`common.paymentMethods.${method}`),
    },
    invoicing: {
      getOrder: ({ invoicing }: IncomeEntry) => INVOICING_STATES.indexOf(invoicing),
      getLabel: ({ invoicing }: IncomeEntry) => t(`accounting.invoicing.${invoicing}`),
    },
  };
}

type Dimension = ReturnType<typeof listIncomeDimensions>['taxRate'];

/** One group for each combination of `dimensions` that occurs. `sample` is any of its entries. */
export function groupIncome(entries: readonly IncomeEntry[], dimensions: readonly Dimension[]) {
  const groups = groupBy(entries, (entry) =>
    dimensions.map(({ getOrder }) => String(getOrder(entry)).padStart(2, '0')).join(),
  );
  return [...groups]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([, group]) => ({ sample: group[0] as IncomeEntry, ...sumIncomeAmounts(group) }));
}

/** Where all of the income lacks a rate, the tax cells say so instead of showing 0. */
export function buildAmountColumns(t: TFunction): Column<IncomeAmounts>[] {
  const headers = t('accounting.columns', { returnObjects: true });
  const unsetLabel = t('accounting.unknown.rate');
  const createTaxCell = ({ unratedCents, totalCents }: IncomeAmounts, cents: number) =>
    unratedCents > 0 && unratedCents === totalCents ? unsetLabel : createMoneyCell(cents);
  return [
    [headers.net, 14, (amounts) => createTaxCell(amounts, amounts.netCents)],
    [headers.ieps, 12, (amounts) => createTaxCell(amounts, amounts.iepsCents)],
    [headers.iva, 12, (amounts) => createTaxCell(amounts, amounts.ivaCents)],
    [headers.unrated, 19, ({ unratedCents }) => createMoneyCell(unratedCents)],
    [headers.total, 14, ({ totalCents }) => createMoneyCell(totalCents)],
  ];
}

export function buildTaxSheet({ incomeEntries }: MonthRecords, { t }: SheetContext): Sheet {
  const headers = t('accounting.columns', { returnObjects: true });
  const { taxRate, method, invoicing } = listIncomeDimensions(t);
  const groups = groupIncome(incomeEntries, [taxRate, method, invoicing]);
  return buildTableSheet(t('accounting.sheets.taxes.name'), groups, [
    [headers.taxRate, 14, ({ sample }) => taxRate.getLabel(sample)],
    [headers.method, 22, ({ sample }) => method.getLabel(sample)],
    [headers.invoicing, 24, ({ sample }) => invoicing.getLabel(sample)],
    ...buildAmountColumns(t),
  ]);
}

/** One row for each sale, and for each cancelled layaway of which the shop kept money. */
export function buildSalesSheet({ receipts }: MonthRecords, { t, documents }: SheetContext): Sheet {
  const headers = t('accounting.columns', { returnObjects: true });
  const methodLabels = t('common.paymentMethods', { returnObjects: true });
  const invoicingLabels = t('accounting.invoicing', { returnObjects: true });
  const statusLabels = {
    ...t('importExport.export.saleStatuses', { returnObjects: true }),
    keptLayaway: t('accounting.keptLayaway'),
  };
  const rows = receipts.map((receipt) => ({ ...receipt, ...sumIncomeAmounts(receipt.entries) }));
  const getCustomerName = (id: string | null) =>
    (id && documents.getDocument('customers', id)?.name) ?? null;
  const formatMethods = (entries: IncomeEntry[]) =>
    [...new Set(entries.map(({ method }) => methodLabels[method]))].join(' + ');

  return buildTableSheet(t('accounting.sheets.sales.name'), rows, [
    [headers.date, 17, ({ timestampMs }) => createTimeCell(timestampMs, documents)],
    [headers.receiptNumber, 12, ({ receiptNumber }) => receiptNumber],
    [headers.status, 19, ({ status }) => statusLabels[status]],
    [headers.customer, 26, ({ customerId }) => getCustomerName(customerId)],
    [headers.method, 26, ({ entries }) => formatMethods(entries)],
    ...buildAmountColumns(t),
    [headers.invoicing, 24, ({ invoice }) => invoicingLabels[getInvoicingState(invoice)]],
    [
      headers.invoiceNumber,
      12,
      ({ invoice }) => (invoice?.number ? formatInvoiceNumber(invoice.number) : null),
    ],
    [headers.uuid, 38, ({ invoice }) => invoice?.stamp?.uuid ?? null],
  ]);
}
