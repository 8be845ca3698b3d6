import {
  calculateChange,
  formatMoney,
  sumDiscounts,
  sumManualDiscounts,
  sumReturnRefunds,
  sumRounding,
  type Sale,
  type StoreDocument,
  type Ticket,
  type TicketRow,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

import { useTranslation } from '@/i18n/useTranslation';

import { buildCustomerRows, buildExchangeRows } from './accountTicketRows';
import { buildSaleLineRows } from '../pricing/saleLineRows';
import { useDocument, useStoreProfile } from '../useDocuments';
import { useFormat } from '../useFormat';

/** Returns no row for an amount of 0. */
export const buildAmountRows = (label: string, cents: number): TicketRow[] =>
  cents === 0 ? [] : [{ label, value: formatMoney(cents) }];

function buildTotalRows(t: TFunction, sale: Sale): TicketRow[] {
  const discountCents = sumManualDiscounts(sale.lines);
  const savingCents = sumDiscounts(sale.lines, 'promotion');
  return [
    ...buildAmountRows(
      t('payment.ticket.subtotal'),
      discountCents ? sale.subtotalCents - savingCents : 0,
    ),
    ...buildAmountRows(t('payment.ticket.discount'), -discountCents),
    { label: t('common.total'), value: formatMoney(sale.totalCents), isTotal: true },
    ...buildAmountRows(t('pricing.ticket.rounding'), sumRounding(sale.payments)),
    ...(sale.isLayaway ? [{ label: t('layaways.receipt.saleOrigin') }] : []),
    ...sale.payments.map(({ method, reference, tenderedCents }) => ({
      label: [t(`common.paymentMethods.${method}`), reference].filter(Boolean).join(' · '),
      value: formatMoney(tenderedCents),
    })),
    ...buildAmountRows(t('payment.change'), calculateChange(sale.payments)),
    ...buildAmountRows(t('pricing.ticket.saved'), savingCents),
    ...buildAmountRows(t('payment.ticket.refunded'), -sumReturnRefunds(sale)),
  ];
}

/** The sale's receipt, to show, share or print. `omitsVoidedRow` is for a screen that has its own notice of a void. */
export function useSaleTicket(
  sale: StoreDocument<'sales'>,
  { omitsVoidedRow = false } = {},
): Ticket {
  const { t } = useTranslation();
  const { formatDateAndTime } = useFormat();
  const { name, rfc, receiptFooter } = useStoreProfile();
  const customer = useDocument('customers', sale.customerId);
  const exchangedReturn = useDocument('saleReturns', sale.exchangeReturnId);

  const hasVoidedRow = sale.status === 'voided' && !omitsVoidedRow;
  const sections: TicketRow[][] = [
    hasVoidedRow ? [{ label: t('payment.ticket.voided'), isTotal: true }] : [],
    sale.lines.flatMap((line) => buildSaleLineRows(t, line)),
    buildTotalRows(t, sale),
    buildExchangeRows(t, exchangedReturn),
    buildCustomerRows(t, sale, customer),
  ];
  return {
    title: name,
    subtitle: `${sale.receiptNumber} · ${formatDateAndTime(sale.createdAtMs)}`,
    sections: sections.filter((rows) => rows.length > 0),
    footer: [rfc && `RFC ${rfc}`, receiptFooter].filter(Boolean).join('\n'),
  };
}
