import {
  formatMoneyInput,
  getLocalDateTime,
  paymentMethodSchema,
  sumAllMethods,
  summarizeShifts,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

import { formatCsv, type CsvColumn } from './csv';
import type { Workspace } from '../Workspace';

export function exportCloses(workspace: Workspace, t: TFunction): string {
  const { documents } = workspace;
  const { timezone } = workspace.getProfile();
  const formatTime = (timestampMs: number) =>
    getLocalDateTime({ timestampMs, timezone }).slice(0, 16).replace('T', ' ');
  const closes = documents
    .getDocuments('shifts')
    .flatMap((shift) => (shift.close ? [{ ...shift, ...shift.close }] : []))
    .sort((first, second) => first.closedAtMs - second.closedAtMs);

  type Close = (typeof closes)[number];
  const createMoneyColumn = (
    header: string,
    getCents: (close: Close) => number,
  ): CsvColumn<Close> => [header, (close) => formatMoneyInput(getCents(close))];
  function getProfitCents(close: Close): number {
    const shiftCost = documents.getDocument('shiftCosts', close.id);
    return summarizeShifts([close], shiftCost ? [shiftCost] : []).profitCents;
  }

  const headers = t('importExport.export.closeColumns', { returnObjects: true });
  return formatCsv(closes, [
    [headers.openedAt, ({ createdAtMs }) => formatTime(createdAtMs)],
    [headers.closedAt, ({ closedAtMs }) => formatTime(closedAtMs)],
    [headers.member, ({ memberId }) => documents.getDocument('members', memberId)?.displayName],
    [headers.saleCount, ({ totals }) => String(totals.saleCount)],
    createMoneyColumn(headers.sales, ({ totals }) => sumAllMethods(totals.sales)),
    ...paymentMethodSchema.options.map((method) =>
      createMoneyColumn(
        t(`common.paymentMethods.${method}`),
        ({ totals }) => totals.sales[method] ?? 0,
      ),
    ),
    createMoneyColumn(headers.refunds, ({ totals }) => sumAllMethods(totals.refunds)),
    createMoneyColumn(headers.profit, getProfitCents),
    createMoneyColumn(headers.customerPayments, ({ totals }) =>
      sumAllMethods(totals.customerPayments),
    ),
    createMoneyColumn(headers.openingCash, (close) => close.openingCashCents),
    createMoneyColumn(headers.cashIn, ({ totals }) => totals.cashInCents),
    createMoneyColumn(headers.cashOut, ({ totals }) => totals.cashOutCents),
    createMoneyColumn(headers.expectedCash, (close) => close.expectedCashCents),
    createMoneyColumn(headers.countedCash, (close) => close.countedCashCents),
    createMoneyColumn(headers.difference, (close) => close.differenceCents),
  ]);
}
