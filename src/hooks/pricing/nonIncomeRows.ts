import { formatMoney, listNonIncome, type ShiftTotals, type TicketRow } from '@marchante/domain';
import type { TFunction } from 'i18next';

export type NonIncomeTotals = Pick<ShiftTotals, 'nonIncome' | 'debtRoundingCents'>;

/** Why the money collected differs from the sales and settled debts of a close or a report. */
export function buildNonIncomeRows(
  t: TFunction,
  { nonIncome, debtRoundingCents }: NonIncomeTotals,
): TicketRow[] {
  const parts = [
    ...listNonIncome(nonIncome),
    ...(debtRoundingCents
      ? [{ part: 'debtRounding', amountCents: debtRoundingCents } as const]
      : []),
  ];
  return parts.map(({ part, amountCents }) => ({
    label: t(`pricing.nonIncome.${part}`),
    value: formatMoney(amountCents),
  }));
}
