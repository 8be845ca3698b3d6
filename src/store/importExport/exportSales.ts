import {
  calculateUnreturnedValue,
  formatMoneyInput,
  formatQuantityInput,
  getBusinessDayStartMs,
  getCollectedAmount,
  getLocalDateTime,
  getUnrefundedLineTotal,
  isIncomeLine,
  sumDiscounts,
  sumRounding,
  type SaleLine,
  type StoreDocument,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

import { getSaleLineName } from '@/i18n/saleLineName';

import { formatCsv } from './csv';
import type { StoreQuery } from '../queries/storeQuery';
import type { Workspace } from '../Workspace';

type Sale = StoreDocument<'sales'>;

/** `month` is `YYYY-MM`. */
export function buildMonthSalesQuery({ documents }: Workspace, month: string): StoreQuery<'sales'> {
  return {
    collection: 'sales',
    filters: [
      ['businessDate', '>=', `${month}-01`],
      ['businessDate', '<=', `${month}-31`],
    ],
    orderBy: ['businessDate', 'asc'],
    oldestMs: getBusinessDayStartMs(`${month}-01`, documents),
  };
}

/** One row per sale line. The sale's own amounts stand on its first row only, so that columns can be summed. */
export async function exportSales(
  workspace: Workspace,
  t: TFunction,
  month: string,
): Promise<string> {
  const { documents } = workspace;
  const { timezone } = workspace.getProfile();
  const sales = await workspace.readDocuments(buildMonthSalesQuery(workspace, month));
  sales.sort((first, second) => first.createdAtMs - second.createdAtMs);
  const records = sales.flatMap((sale) => {
    const time = getLocalDateTime({ timestampMs: sale.createdAtMs, timezone }).slice(11, 16);
    return sale.lines.map((line, index) => ({ sale, line, time, isFirstRow: index === 0 }));
  });

  const formatPayments = ({ payments }: Sale) =>
    payments
      .map(
        (payment) =>
          `${t(`common.paymentMethods.${payment.method}`)} ${formatMoneyInput(getCollectedAmount(payment))}`,
      )
      .join(' + ');
  const getIncomeCents = (sale: Sale, line: SaleLine) =>
    sale.status === 'completed' && isIncomeLine(line) ? getUnrefundedLineTotal(line) : 0;

  const headers = t('importExport.export.saleColumns', { returnObjects: true });
  return formatCsv(records, [
    [headers.receiptNumber, ({ sale }) => sale.receiptNumber],
    [headers.date, ({ sale }) => sale.businessDate],
    [headers.time, ({ time }) => time],
    [headers.status, ({ sale }) => t(`importExport.export.saleStatuses.${sale.status}`)],
    [headers.member, ({ sale }) => documents.getDocument('members', sale.memberId)?.displayName],
    [
      headers.customer,
      ({ sale }) => sale.customerId && documents.getDocument('customers', sale.customerId)?.name,
    ],
    [headers.product, ({ line }) => getSaleLineName(t, line)],
    [headers.presentation, ({ line }) => line.presentationLabel],
    [headers.quantity, ({ line }) => formatQuantityInput(line.quantityMilli)],
    [headers.unitPrice, ({ line }) => formatMoneyInput(line.unitPriceCents)],
    [headers.discount, ({ line }) => formatMoneyInput(sumDiscounts([line]))],
    [headers.lineTotal, ({ line }) => formatMoneyInput(line.totalCents)],
    [
      headers.taxRate,
      ({ line }) =>
        isIncomeLine(line) ? line.taxRate && t(`catalog.taxRates.${line.taxRate}`) : null,
    ],
    [headers.returnedQuantity, ({ line }) => formatQuantityInput(line.returnedMilli)],
    [
      headers.saleTotal,
      ({ sale, isFirstRow }) => (isFirstRow ? formatMoneyInput(sale.totalCents) : null),
    ],
    [
      headers.netTotal,
      ({ sale, isFirstRow }) =>
        isFirstRow ? formatMoneyInput(calculateUnreturnedValue(sale)) : null,
    ],
    [headers.payments, ({ sale, isFirstRow }) => (isFirstRow ? formatPayments(sale) : null)],
    [headers.promotion, ({ line }) => formatMoneyInput(sumDiscounts([line], 'promotion'))],
    [headers.income, ({ sale, line }) => formatMoneyInput(getIncomeCents(sale, line))],
    [
      headers.rounding,
      ({ sale, isFirstRow }) => (isFirstRow ? formatMoneyInput(sumRounding(sale.payments)) : null),
    ],
  ]);
}
