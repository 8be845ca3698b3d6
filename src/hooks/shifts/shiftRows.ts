import {
  calculateExpectedCash,
  explainCloseChange,
  formatMoney,
  formatSignedMoney,
  getExpectedCashParts,
  listCentsByMethod,
  ZERO_CENTS,
  type Shift,
  type ShiftActivity,
  type ShiftTotals,
  type StoreDocument,
  type TicketRow,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

// The screens and the shared ticket show the same rows.

/** `Faltan $10.00`, `Sobran $5.00` or `Caja exacta`. */
export function describeDifference(t: TFunction, differenceCents: number): string {
  if (differenceCents === 0) return t('shifts.difference.exact');
  const amount = formatMoney(Math.abs(differenceCents));
  return t(differenceCents < 0 ? 'shifts.difference.short' : 'shifts.difference.over', { amount });
}

interface RowFormatters {
  getMemberName(memberId: string): string;
  formatTimestamp(timestampMs: number): string;
}

/** `Cancelación · A-0012`, and then who and when if the author is not `shift`'s member. */
export function describeActivity(
  t: TFunction,
  { type, description, memberId, createdAtMs }: ShiftActivity,
  { shift, getMemberName, formatTimestamp }: RowFormatters & { shift: Shift },
): string {
  const authorship =
    memberId === shift.memberId ? [] : [getMemberName(memberId), formatTimestamp(createdAtMs)];
  return [t(`shifts.activity.${type}`), description, ...authorship].filter(Boolean).join(' · ');
}

/** From the expected cash that the closing phone showed to the close's. Empty when they are equal. */
export function buildCloseChangeRows(
  t: TFunction,
  shift: Shift,
  formatters: RowFormatters,
): TicketRow[] {
  const change = explainCloseChange(shift);
  if (!change) return [];
  const { displayedCashCents, activity, otherCashCents } = change;
  return [
    { label: t('shifts.closeChange.displayed'), value: formatMoney(displayedCashCents) },
    ...activity.map((entry) => ({
      label: describeActivity(t, entry, { shift, ...formatters }),
      value: formatSignedMoney(entry.cashCents),
    })),
    ...(otherCashCents === 0
      ? []
      : [{ label: t('shifts.closeChange.other'), value: formatSignedMoney(otherCashCents) }]),
    {
      label: t('shifts.cash.expected'),
      value: formatMoney(calculateExpectedCash(shift)),
      isTotal: true,
    },
  ];
}

/** Who worked the shift and when, and who closed it in their place. */
export function buildShiftFactRows(
  t: TFunction,
  { memberId, createdAtMs, close }: StoreDocument<'shifts'>,
  { getMemberName, formatTimestamp }: RowFormatters,
): TicketRow[] {
  const rows = [
    { label: t('shifts.member'), value: getMemberName(memberId) },
    { label: t('shifts.openedAt'), value: formatTimestamp(createdAtMs) },
  ];
  if (close) rows.push({ label: t('shifts.closedAt'), value: formatTimestamp(close.closedAtMs) });
  if (close?.forcedByMemberId)
    rows.push({ label: t('shifts.forced.closedBy'), value: getMemberName(close.forcedByMemberId) });
  return rows;
}

/** Refunds, customer payments, layaway money and payouts by method, which follow the sales by method. */
export function buildOtherPaymentRows(t: TFunction, totals: ShiftTotals): TicketRow[] {
  return [
    ...listCentsByMethod(totals.refunds).map(({ method, amountCents }) => ({
      label: t('shifts.refundBy', { method: t(`common.paymentMethods.${method}`) }),
      value: formatSignedMoney(-amountCents),
    })),
    ...listCentsByMethod(totals.customerPayments).map(({ method, amountCents }) => ({
      label: t('shifts.customerPaymentBy', { method: t(`common.paymentMethods.${method}`) }),
      value: formatSignedMoney(amountCents),
    })),
    ...listCentsByMethod(totals.layawayPayments ?? {}).map(({ method, amountCents }) => ({
      label: t('shifts.layawayPaymentBy', { method: t(`common.paymentMethods.${method}`) }),
      value: formatSignedMoney(amountCents),
    })),
    ...listCentsByMethod(totals.layawayRefunds ?? {}).map(({ method, amountCents }) => ({
      label: t('shifts.layawayRefundBy', { method: t(`common.paymentMethods.${method}`) }),
      value: formatSignedMoney(-amountCents),
    })),
    ...listCentsByMethod(totals.payouts ?? {}).map(({ method, amountCents }) => ({
      label: t('shifts.payoutBy', { method: t(`common.paymentMethods.${method}`) }),
      value: formatSignedMoney(-amountCents),
    })),
  ];
}

function buildCashFlowRows(t: TFunction, totals: ShiftTotals): TicketRow[] {
  const { opening, ...flows } = getExpectedCashParts({ openingCashCents: ZERO_CENTS, totals });
  return (Object.keys(flows) as (keyof typeof flows)[])
    .filter((part) => part === 'sales' || flows[part] !== 0)
    .map((part) => ({ label: t(`shifts.cash.${part}`), value: formatSignedMoney(flows[part]) }));
}

/** From the starting cash to the expected cash. */
export function buildShiftCashRows(t: TFunction, shift: Shift): TicketRow[] {
  return [
    {
      label: t('shifts.cash.opening'),
      value: shift.isOpeningMissing
        ? t('shifts.cash.missingOpening')
        : formatMoney(shift.openingCashCents),
    },
    ...buildCashFlowRows(t, shift.totals),
    {
      label: t('shifts.cash.expected'),
      value: formatMoney(calculateExpectedCash(shift)),
      isTotal: true,
    },
  ];
}

/** Omits the starting cash, since one shift often starts with the cash of the one before. */
export function buildDayCashRows(t: TFunction, totals: ShiftTotals): TicketRow[] {
  const netCashCents = calculateExpectedCash({ openingCashCents: ZERO_CENTS, totals });
  return [
    ...buildCashFlowRows(t, totals),
    { label: t('shifts.cash.net'), value: formatMoney(netCashCents), isTotal: true },
  ];
}
