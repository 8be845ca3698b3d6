import {
  calculateNetSales,
  calculateOrderDebt,
  calculateOrderTotal,
  type CashCount,
  type CashMovement,
  type GoodsReceipt,
  type OrderLine,
  type Shift,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

import { createTimeCell, type SheetContext } from './incomeSheets';
import type { MonthRecords } from './monthRecords';
import { buildTableSheet, createDateCell, createMoneyCell, type Cell, type Sheet } from './xlsx';

export const countUncostedLines = (lines: readonly OrderLine[]) =>
  lines.filter((line) => line.unitCostCents === null).length;

/** The total of the lines that have a cost. When none has, it says so. */
export const createPurchaseCell = (t: TFunction, lines: readonly OrderLine[]): Cell =>
  lines.length > 0 && countUncostedLines(lines) === lines.length
    ? t('accounting.unknown.cost')
    : createMoneyCell(calculateOrderTotal(lines));

/** Negative when the cash left the drawer. */
export const getSignedAmount = ({ direction, amountCents }: CashMovement) =>
  direction === 'in' ? amountCents : -amountCents;

const getMemberName = (memberId: string, { documents }: SheetContext) =>
  documents.getDocument('members', memberId)?.displayName ?? null;

export function buildExpenseSheet({ expenses }: MonthRecords, { t }: SheetContext): Sheet {
  const headers = t('accounting.columns', { returnObjects: true });
  return buildTableSheet(t('accounting.sheets.expenses.name'), expenses, [
    [headers.date, 12, ({ businessDate }) => createDateCell(businessDate)],
    [headers.category, 24, ({ category }) => t(`expenses.categories.${category}`)],
    [headers.note, 36, ({ note }) => note],
    [headers.source, 16, ({ shiftId }) => t(`expenses.sources.${shiftId ? 'drawer' : 'other'}`)],
    [headers.amount, 14, ({ amountCents }) => createMoneyCell(amountCents)],
  ]);
}

export function buildPurchaseSheet(
  { deliveries }: MonthRecords,
  { t, documents }: SheetContext,
): Sheet {
  const headers = t('accounting.columns', { returnObjects: true });
  const getSupplierName = (id: string | null) =>
    (id && documents.getDocument('suppliers', id)?.name) ?? null;
  const describeSource = ({ isOnCredit, payments }: GoodsReceipt) =>
    isOnCredit ? t('accounting.onCredit') : t(`expenses.sources.${payments[0]?.source ?? 'other'}`);

  return buildTableSheet(t('accounting.sheets.purchases.name'), deliveries, [
    [headers.date, 17, ({ receipt }) => createTimeCell(receipt.receivedAtMs, documents)],
    [headers.supplier, 30, ({ supplierId }) => getSupplierName(supplierId)],
    [headers.lineCount, 12, ({ receipt }) => receipt.lines.length],
    [headers.uncostedCount, 22, ({ receipt }) => countUncostedLines(receipt.lines)],
    [headers.total, 14, ({ receipt }) => createPurchaseCell(t, receipt.lines)],
    [headers.source, 16, ({ receipt }) => describeSource(receipt)],
    [headers.debt, 14, (order) => createMoneyCell(calculateOrderDebt(order))],
  ]);
}

/** One row for each shift that was opened in the month. */
export function buildCloseSheet({ shifts }: MonthRecords, context: SheetContext): Sheet {
  const { t, documents } = context;
  const headers = t('importExport.export.closeColumns', { returnObjects: true });
  const labels = t('accounting.unknown', { returnObjects: true });
  const createCloseCell = ({ close }: Shift, field: keyof CashCount) =>
    close ? createMoneyCell(close[field]) : labels.close;
  /** For a figure that depends on the opening cash. */
  const requireOpening = ({ isOpeningMissing }: Shift, cell: Cell) =>
    isOpeningMissing ? labels.opening : cell;

  return buildTableSheet(t('accounting.sheets.closes.name'), shifts, [
    [headers.openedAt, 17, ({ createdAtMs }) => createTimeCell(createdAtMs, documents)],
    [
      headers.closedAt,
      17,
      ({ close }) => (close ? createTimeCell(close.closedAtMs, documents) : labels.close),
    ],
    [headers.member, 20, ({ memberId }) => getMemberName(memberId, context)],
    [headers.saleCount, 19, ({ totals }) => totals.saleCount],
    [headers.sales, 14, ({ totals }) => createMoneyCell(calculateNetSales(totals))],
    [
      headers.openingCash,
      16,
      (shift) => requireOpening(shift, createMoneyCell(shift.openingCashCents)),
    ],
    [
      headers.expectedCash,
      19,
      (shift) => requireOpening(shift, createCloseCell(shift, 'expectedCashCents')),
    ],
    [headers.countedCash, 19, (shift) => createCloseCell(shift, 'countedCashCents')],
    [
      headers.difference,
      14,
      (shift) => requireOpening(shift, createCloseCell(shift, 'differenceCents')),
    ],
  ]);
}

export function buildCashSheet({ cashMovements }: MonthRecords, context: SheetContext): Sheet {
  const { t, documents } = context;
  const headers = t('accounting.columns', { returnObjects: true });
  return buildTableSheet(t('accounting.sheets.cash.name'), cashMovements, [
    [headers.date, 17, ({ createdAtMs }) => createTimeCell(createdAtMs, documents)],
    [headers.member, 20, ({ memberId }) => getMemberName(memberId, context)],
    [headers.kind, 24, ({ kind, direction }) => t(`accounting.cashKinds.${kind ?? direction}`)],
    [headers.note, 36, ({ reason }) => reason],
    [headers.amount, 14, (movement) => createMoneyCell(getSignedAmount(movement))],
  ]);
}
