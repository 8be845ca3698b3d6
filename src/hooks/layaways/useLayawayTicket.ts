import {
  buildWhatsAppUrl,
  calculateLayawayBalance,
  countDaysUntilDue,
  formatMoney,
  formatTicketText,
  getCollectedAmount,
  sumCents,
  sumManualDiscounts,
  sumRounding,
  type Layaway,
  type StoreDocument,
  type Ticket,
  type TicketRow,
} from '@marchante/domain';

import { useTranslation } from '@/i18n/useTranslation';

import { buildCancellationRows, describeInstalment } from './layawayText';
import { useServices } from '../appContext';
import { buildAmountRows } from '../payment/useSaleTicket';
import { buildSaleLineRows, describeStoredLine } from '../pricing/saleLineRows';
import { useAction } from '../useAction';
import { useDocument, useStoreProfile } from '../useDocuments';
import { useFormat } from '../useFormat';

/** The layaway's receipt as it now stands: the goods, every instalment and what is left. */
export function useLayawayTicket(layaway: StoreDocument<'layaways'>): Ticket {
  const { t } = useTranslation();
  const { formatDate, formatDateAndTime, getDate } = useFormat();
  const { name, rfc, receiptFooter } = useStoreProfile();
  const customer = useDocument('customers', layaway.customerId);
  const { receiptNumber, lines, instalments, status, close, cancellation } = layaway;

  const totalRows = [
    ...buildAmountRows(t('payment.ticket.discount'), -sumManualDiscounts(lines)),
    { label: t('common.total'), value: formatMoney(layaway.totalCents), isTotal: true },
    ...buildAmountRows(t('pricing.ticket.rounding'), sumRounding(instalments)),
  ];
  const instalmentRows = [
    ...instalments.map((instalment) => ({
      label: `${formatDate(getDate(instalment.paidAtMs), t('common.dayPattern'))} · ${describeInstalment(t, layaway, instalment)}`,
      value: formatMoney(getCollectedAmount(instalment) + (instalment.excessCents ?? 0)),
    })),
    ...buildAmountRows(
      t('layaways.excess'),
      sumCents(instalments.map(({ excessCents = 0 }) => -excessCents)),
    ),
  ];
  const statusRows: TicketRow[] =
    close && status !== 'open'
      ? [
          {
            label: t(`layaways.status.${status}`),
            value: formatDate(close.businessDate),
            isTotal: true,
          },
          ...(cancellation ? buildCancellationRows(t, cancellation) : []),
        ]
      : [
          {
            label: t('layaways.balance'),
            value: formatMoney(calculateLayawayBalance(layaway)),
            isTotal: true,
          },
          { label: t('layaways.dueDate'), value: formatDate(layaway.dueDate) },
        ];
  const customerRows = customer
    ? [{ label: t('payment.ticket.customer'), value: customer.name }]
    : [];

  return {
    title: name,
    subtitle: `${t('layaways.name', { receiptNumber })} · ${formatDateAndTime(layaway.createdAtMs)}`,
    sections: [
      [...lines.flatMap((line) => buildSaleLineRows(t, line)), ...totalRows],
      instalmentRows,
      [...statusRows, ...customerRows],
    ],
    footer: [rfc && `RFC ${rfc}`, receiptFooter].filter(Boolean).join('\n'),
  };
}

function getReminderKind(layaway: Layaway, today: string) {
  if (calculateLayawayBalance(layaway) === 0) return 'paid';
  return countDaysUntilDue(layaway, today) < 0 ? 'overdue' : 'due';
}

/** Opens the customer's WhatsApp chat with the receipt or a reminder. */
export function useLayawayMessages(layaway: StoreDocument<'layaways'>) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { formatDate, getToday } = useFormat();
  const profile = useStoreProfile();
  const customer = useDocument('customers', layaway.customerId);
  const ticket = useLayawayTicket(layaway);
  const { run: sendText } = useAction((text: string) =>
    sharing.openUrl(buildWhatsAppUrl(customer?.phoneNumber ?? null, text)),
  );

  const buildReminder = () =>
    t(`layaways.reminder.${getReminderKind(layaway, getToday())}`, {
      name: customer?.name ?? '',
      store: profile.name,
      receiptNumber: layaway.receiptNumber,
      goods: layaway.lines.map((line) => describeStoredLine(t, line)).join(', '),
      amount: formatMoney(calculateLayawayBalance(layaway)),
      date: formatDate(layaway.dueDate, 'PPP'),
    });

  return {
    sendReceipt: () => sendText(formatTicketText(ticket)),
    sendReminder: () => sendText(buildReminder()),
  };
}
