import {
  formatMoneyInput,
  getLocalDateTime,
  groupBy,
  isProfitKnown,
  paymentMethodSchema,
  sumAllMethods,
  summarizeShifts,
  sumNonIncome,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

import { formatCsv, type CsvColumn } from './csv';
import type { StoreQuery } from '../queries/storeQuery';
import type { Workspace } from '../Workspace';

export function buildAllShiftsQuery(workspace: Workspace): StoreQuery<'shifts'> {
  return { collection: 'shifts', oldestMs: workspace.getProfile().createdAtMs };
}

/** Every close since the store was created. */
export async function exportCloses(workspace: Workspace, t: TFunction): Promise<string> {
  const shiftsQuery = buildAllShiftsQuery(workspace);
  const shifts = await workspace.readDocuments(shiftsQuery);
  const costs = await workspace.readDocuments({ ...shiftsQuery, collection: 'shiftCosts' });
  const costsByShiftId = groupBy(costs, (cost) => cost.id);
  const { documents } = workspace;
  const { timezone } = workspace.getProfile();
  const formatTime = (timestampMs: number) =>
    getLocalDateTime({ timestampMs, timezone }).slice(0, 16).replace('T', ' ');
  const closes = shifts
    .flatMap((shift) => (shift.close ? [{ ...shift, ...shift.close }] : []))
    .sort((first, second) => first.closedAtMs - second.closedAtMs);

  type Close = (typeof closes)[number];
  const createMoneyColumn = (
    header: string,
    getCents: (close: Close) => number,
  ): CsvColumn<Close> => [header, (close) => formatMoneyInput(getCents(close))];
  const summarizeClose = (close: Close) =>
    summarizeShifts([close], costsByShiftId.get(close.id) ?? [], documents);

  function formatProfit(close: Close): string | undefined {
    const { netSalesCents, uncostedCents, profitCents } = summarizeClose(close);
    return isProfitKnown(netSalesCents, uncostedCents) ? formatMoneyInput(profitCents) : undefined;
  }

  const headers = t('importExport.export.closeColumns', { returnObjects: true });
  return formatCsv(closes, [
    [headers.openedAt, ({ createdAtMs }) => formatTime(createdAtMs)],
    [headers.closedAt, ({ closedAtMs }) => formatTime(closedAtMs)],
    [headers.member, ({ memberId }) => documents.getDocument('members', memberId)?.displayName],
    [headers.saleCount, ({ totals }) => String(totals.saleCount)],
    createMoneyColumn(
      headers.sales,
      ({ totals }) => sumAllMethods(totals.sales) - sumNonIncome(totals.nonIncome),
    ),
    ...paymentMethodSchema.options.map((method) =>
      createMoneyColumn(
        t(`common.paymentMethods.${method}`),
        ({ totals }) => totals.sales[method] ?? 0,
      ),
    ),
    createMoneyColumn(headers.refunds, ({ totals }) => sumAllMethods(totals.refunds)),
    [headers.profit, formatProfit],
    createMoneyColumn(headers.customerPayments, ({ totals }) =>
      sumAllMethods(totals.customerPayments),
    ),
    createMoneyColumn(headers.openingCash, (close) => close.openingCashCents),
    createMoneyColumn(headers.cashIn, ({ totals }) => totals.cashInCents),
    createMoneyColumn(headers.cashOut, ({ totals }) => totals.cashOutCents),
    createMoneyColumn(headers.expectedCash, (close) => close.expectedCashCents),
    createMoneyColumn(headers.countedCash, (close) => close.countedCashCents),
    createMoneyColumn(headers.difference, (close) => close.differenceCents),
    ...(['deposit', 'principal', 'rounding'] as const).map((part) =>
      createMoneyColumn(
        t(`pricing.nonIncome.${part}`),
        ({ totals }) => totals.nonIncome?.[part] ?? 0,
      ),
    ),
    createMoneyColumn(
      t('pricing.nonIncome.debtRounding'),
      ({ totals }) => totals.debtRoundingCents ?? 0,
    ),
    createMoneyColumn(
      t('shifts.cash.depositRefunds'),
      ({ totals }) => totals.depositRefundCents ?? 0,
    ),
    createMoneyColumn(t('shifts.cash.payouts'), ({ totals }) =>
      sumAllMethods(totals.payouts ?? {}),
    ),
    ...(['layawayPayments', 'layawayRefunds'] as const).map((field) =>
      createMoneyColumn(t(`shifts.cash.${field}`), ({ totals }) =>
        sumAllMethods(totals[field] ?? {}),
      ),
    ),
    createMoneyColumn(t('reports.uncosted.label'), (close) => summarizeClose(close).uncostedCents),
  ]);
}
