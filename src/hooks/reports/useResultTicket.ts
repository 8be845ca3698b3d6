import {
  formatMoney,
  formatSignedMoney,
  isNetResultKnown,
  type NetResult,
  type Period,
  type Ticket,
} from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { useStoreProfile } from '../useDocuments';
import { useFormat } from '../useFormat';

/** The lines of "Te quedó" in order. Amounts are negative when they are subtracted. */
export const listResultLines = (result: NetResult) =>
  [
    { name: 'sales', amountCents: result.salesCents },
    { name: 'cost', amountCents: 0 - result.costCents },
    { name: 'expenses', amountCents: 0 - result.expenseCents },
    { name: 'losses', amountCents: 0 - result.lossCents },
  ] as const;

export type ResultLine = ReturnType<typeof listResultLines>[number];

export const formatResultLine = ({ name, amountCents }: ResultLine) =>
  name === 'sales' || amountCents === 0 ? formatMoney(amountCents) : formatSignedMoney(amountCents);

export function useResultTicket({ startDate, endDate }: Period, result: NetResult): Ticket {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { netCents, uncostedCents } = result;
  const lineRows = listResultLines(result).map((line) => ({
    label: t(`reports.lines.${line.name}`),
    value: formatResultLine(line),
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
