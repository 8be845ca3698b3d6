import {
  calculateLayawayBalance,
  countDaysUntilDue,
  formatMoney,
  listCentsByMethod,
  type Layaway,
  type LayawayInstalment,
  type TicketRow,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

import type { Tone } from '@/theme/tokens';

/** From this many days before its due date, a layaway shows as a warning. */
const DUE_SOON_DAY_COUNT = 10;

export function describeLayawayStatus(
  t: TFunction,
  layaway: Layaway,
  today: string,
): { label: string; tone: Tone } {
  if (layaway.status === 'delivered')
    return { label: t('layaways.status.delivered'), tone: 'success' };
  if (layaway.status === 'cancelled')
    return { label: t('layaways.status.cancelled'), tone: 'neutral' };
  if (calculateLayawayBalance(layaway) === 0)
    return { label: t('layaways.status.paid'), tone: 'info' };
  const dayCount = countDaysUntilDue(layaway, today);
  if (dayCount < 0)
    return { label: t('layaways.status.overdue', { count: -dayCount }), tone: 'danger' };
  return {
    label:
      dayCount === 0
        ? t('layaways.status.dueToday')
        : t('layaways.status.due', { count: dayCount }),
    tone: dayCount <= DUE_SOON_DAY_COUNT ? 'warning' : 'neutral',
  };
}

/** `Anticipo · Efectivo` or `Abono · Tarjeta`. */
export function describeInstalment(
  t: TFunction,
  { instalments }: Layaway,
  { itemId, method }: LayawayInstalment,
): string {
  const isDownPayment = itemId === instalments[0]?.itemId;
  const kind = t(isDownPayment ? 'layaways.downPayment' : 'layaways.instalment');
  return `${kind} · ${t(`common.paymentMethods.${method}`)}`;
}

/** Where the money of a cancelled layaway goes. */
export function buildCancellationRows(
  t: TFunction,
  {
    refunds,
    keptCents,
    excessCents = 0,
  }: Pick<NonNullable<Layaway['cancellation']>, 'refunds' | 'keptCents'> & { excessCents?: number },
): TicketRow[] {
  const amounts = [
    ...listCentsByMethod(refunds).map(({ method, amountCents }) => ({
      label:
        method === 'credit'
          ? t('sales.return.debtCancelled')
          : t('shifts.refundBy', { method: t(`common.paymentMethods.${method}`) }),
      cents: amountCents,
    })),
    { label: t('layaways.excess'), cents: excessCents },
    { label: t('layaways.cancellation.kept'), cents: keptCents },
  ];
  return amounts
    .filter(({ cents }) => cents > 0)
    .map(({ label, cents }) => ({ label, value: formatMoney(cents) }));
}
