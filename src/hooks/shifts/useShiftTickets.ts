import {
  formatMoney,
  formatSignedMoney,
  isProfitKnown,
  listCentsByMethod,
  type ShiftActivity,
  type StoreDocument,
  type Ticket,
  type TicketRow,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

import { useTranslation } from '@/i18n/useTranslation';

import {
  buildCloseChangeRows,
  buildDayCashRows,
  buildOtherPaymentRows,
  buildShiftCashRows,
  buildShiftFactRows,
  describeActivity,
  describeDifference,
} from './shiftRows';
import { useShiftActivity } from './useShiftActivity';
import { useShiftSummary, type VisibleShiftSummary } from './useShiftSummary';
import { buildNonIncomeRows } from '../pricing/nonIncomeRows';
import { useStoreProfile } from '../useDocuments';
import { useFormat } from '../useFormat';
import { useMemberNames } from '../useMemberNames';

function buildSalesRows(t: TFunction, summary: VisibleShiftSummary): TicketRow[] {
  const { totals, netSalesCents, profitCents, uncostedCents } = summary;
  const hasProfit = isProfitKnown(netSalesCents, uncostedCents);
  return [
    {
      label: t('shifts.salesCount', { count: totals.saleCount }),
      value: formatMoney(netSalesCents),
      isTotal: true,
    },
    ...(profitCents === null
      ? []
      : [
          {
            label: t('shifts.profit'),
            value: hasProfit ? formatMoney(profitCents) : t('common.noCosts'),
          },
        ]),
    ...(uncostedCents === 0
      ? []
      : [{ label: t('reports.uncosted.label'), value: formatMoney(uncostedCents) }]),
    ...listCentsByMethod(totals.sales).map(({ method, amountCents }) => ({
      label: t(`common.paymentMethods.${method}`),
      value: formatMoney(amountCents),
    })),
    ...buildOtherPaymentRows(t, totals),
  ];
}

function buildNonIncomeSection(t: TFunction, { totals }: VisibleShiftSummary): TicketRow[] {
  const rows = buildNonIncomeRows(t, totals);
  return rows.length > 0 ? [{ label: t('pricing.nonIncome.title'), isTotal: true }, ...rows] : [];
}

export function useShiftTicket(shift: StoreDocument<'shifts'>): Ticket {
  const { t } = useTranslation();
  const { formatDateAndTime } = useFormat();
  const getMemberName = useMemberNames();
  const summary = useShiftSummary([shift]);
  const { activity, isComplete } = useShiftActivity(shift);
  const { close, lateClose } = shift;
  const formatters = { getMemberName, formatTimestamp: formatDateAndTime };

  function buildActivityRows(title: string, entries: ShiftActivity[]): TicketRow[] {
    const rows = entries.map((entry) => ({
      label: describeActivity(t, entry, { shift, ...formatters }),
      value: formatSignedMoney(entry.amountCents),
    }));
    return rows.length > 0 ? [{ label: title, isTotal: true }, ...rows] : [];
  }

  const sections: TicketRow[][] = [
    buildShiftFactRows(t, shift, formatters),
    buildSalesRows(t, summary),
    buildNonIncomeSection(t, summary),
    buildShiftCashRows(t, shift),
    close
      ? [
          { label: t('shifts.cash.counted'), value: formatMoney(close.countedCashCents) },
          { label: describeDifference(t, close.differenceCents), isTotal: true },
        ]
      : [],
    buildCloseChangeRows(t, shift, formatters),
    buildActivityRows(
      t('shifts.activity.title'),
      activity.filter((entry) => !entry.isLate),
    ),
    buildActivityRows(
      t('shifts.activity.lateTitle'),
      activity.filter((entry) => entry.isLate),
    ),
    isComplete ? [] : [{ label: t('shifts.activity.loadFailed') }],
    lateClose
      ? [{ label: t('shifts.forced.lateCount'), value: formatMoney(lateClose.countedCashCents) }]
      : [],
  ];
  return {
    title: useStoreProfile().name,
    subtitle: t(close ? 'shifts.close' : 'shifts.openShift'),
    sections: sections.filter((rows) => rows.length > 0),
  };
}

export function useDayTicket(
  businessDate: string,
  shifts: readonly StoreDocument<'shifts'>[],
): Ticket {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const getMemberName = useMemberNames();
  const summary = useShiftSummary(shifts);
  return {
    title: useStoreProfile().name,
    subtitle: `${t('shifts.day.title')} · ${formatDate(businessDate)}`,
    sections: [
      buildSalesRows(t, summary),
      buildNonIncomeSection(t, summary),
      buildDayCashRows(t, summary.totals),
      shifts.map(({ memberId, createdAtMs, close }) => ({
        label: `${getMemberName(memberId)} · ${formatTime(createdAtMs)}`,
        value: close ? describeDifference(t, close.differenceCents) : t('shifts.isOpen'),
      })),
    ].filter((rows) => rows.length > 0),
  };
}
