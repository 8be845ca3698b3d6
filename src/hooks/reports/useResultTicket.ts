import {
  formatMoney,
  formatSignedMoney,
  isNetResultKnown,
  type NetResult,
  type Period,
  type Ticket,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

import { useTranslation } from '@/i18n/useTranslation';

import { useStoreProfile } from '../useDocuments';
import { useFormat } from '../useFormat';

/**
 * The lines of "Te quedó" in order. Amounts are negative when they are subtracted. When no sale
 * has a cost, the sales line includes them all and the cost is null.
 */
export function listResultLines(result: NetResult) {
  const isKnown = isNetResultKnown(result);
  return [
    { name: 'sales', amountCents: result.salesCents + (isKnown ? 0 : result.uncostedCents) },
    { name: 'cost', amountCents: isKnown ? 0 - result.costCents : null },
    { name: 'expenses', amountCents: 0 - result.expenseCents },
    { name: 'losses', amountCents: 0 - result.lossCents },
  ] as const;
}

export type ResultLine = ReturnType<typeof listResultLines>[number];

export function formatResultLine(t: TFunction, { name, amountCents }: ResultLine): string {
  if (amountCents === null) return t('common.noCosts');
  return name === 'sales' || amountCents === 0
    ? formatMoney(amountCents)
    : formatSignedMoney(amountCents);
}

export function useResultTicket({ startDate, endDate }: Period, result: NetResult): Ticket {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { netCents, uncostedCents } = result;
  const lineRows = listResultLines(result).map((line) => ({
    label: t(`reports.lines.${line.name}`),
    value: formatResultLine(t, line),
  }));
  const net = isNetResultKnown(result) ? formatMoney(netCents) : t('common.noCosts');
  const uncostedRow = { label: t('reports.uncosted.label'), value: formatMoney(uncostedCents) };
  return {
    title: useStoreProfile().name,
    subtitle: [...new Set([startDate, endDate])].map((date) => formatDate(date)).join(' – '),
    sections: [
      [...lineRows, { label: t('reports.kept'), value: net, isTotal: true }],
      ...(uncostedCents === 0 ? [] : [[uncostedRow]]),
    ],
  };
}
