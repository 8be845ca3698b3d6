import {
  formatMoney,
  listCentsByMethod,
  sumAllMethods,
  type Customer,
  type Sale,
  type SaleReturn,
  type TicketRow,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

/** The value of an exchange's returned goods, and what became of the part that did not pay the sale. */
export function buildExchangeRows(t: TFunction, saleReturn: SaleReturn | undefined): TicketRow[] {
  if (!saleReturn) return [];
  const { exchange, ...refunds } = saleReturn.refunds;
  return [
    {
      label: t('payment.ticket.exchanged', { receiptNumber: saleReturn.receiptNumber }),
      value: formatMoney(sumAllMethods(saleReturn.refunds)),
    },
    ...listCentsByMethod(refunds).map(({ method, amountCents }) => ({
      label:
        method === 'credit'
          ? t('sales.return.debtCancelled')
          : t('shifts.refundBy', { method: t(`common.paymentMethods.${method}`) }),
      value: formatMoney(amountCents),
    })),
  ];
}

/** The customer and, when the sale changed their balance, what it came to. */
export function buildCustomerRows(
  t: TFunction,
  sale: Sale,
  customer: Customer | undefined,
): TicketRow[] {
  const rows = customer ? [{ label: t('payment.ticket.customer'), value: customer.name }] : [];
  const { balanceAfterCents } = sale;
  if (balanceAfterCents === undefined || sale.status === 'voided') return rows;
  const label = t(
    balanceAfterCents < 0 ? 'customers.statement.inFavor' : 'customers.statement.owes',
  );
  return [...rows, { label, value: formatMoney(Math.abs(balanceAfterCents)) }];
}
