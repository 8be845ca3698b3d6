import { formatInvoiceNumber, formatMoney, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/molecules/ListRow';
import { useInvoiceText } from '@/hooks/invoices/useInvoiceText';
import { useFormat } from '@/hooks/useFormat';

import { InvoiceStatusBadge } from './InvoiceStatusBadge';

export function InvoiceRow({ invoice }: { invoice: StoreDocument<'invoices'> }) {
  const navigation = useNavigation();
  const { formatDay, getDate } = useFormat();
  const { formatPeriod, getReceiverName } = useInvoiceText();
  const { content, number, amounts } = invoice;
  const dateText =
    content.kind === 'global'
      ? formatPeriod(content.period)
      : formatDay(getDate(invoice.createdAtMs));

  return (
    <ListRow
      title={getReceiverName(invoice)}
      subtitle={number ? `${formatInvoiceNumber(number)} · ${dateText}` : dateText}
      value={amounts ? formatMoney(amounts.totalCents) : undefined}
      trailing={<InvoiceStatusBadge invoice={invoice} />}
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
}
