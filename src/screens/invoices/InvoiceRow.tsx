import {
  formatInvoiceNumber,
  formatMoney,
  isRelatedContent,
  type StoreDocument,
} from '@marchante/domain';
import { StackActions, useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/molecules/ListRow';
import { useInvoiceText } from '@/hooks/invoices/useInvoiceText';
import { useFormat } from '@/hooks/useFormat';

import { InvoiceStatusBadge } from './InvoiceStatusBadge';

export function InvoiceRow({ invoice }: { invoice: StoreDocument<'invoices'> }) {
  const navigation = useNavigation();
  const { formatDay, getDate } = useFormat();
  const { formatPeriod, getReceiverName, getTitle } = useInvoiceText();
  const { content, number, amounts } = invoice;
  const dateText =
    content.kind === 'global'
      ? formatPeriod(content.period)
      : formatDay(getDate(invoice.createdAtMs));
  const numberText = isRelatedContent(content)
    ? getTitle(invoice)
    : number && formatInvoiceNumber(number);
  const sign = content.kind === 'creditNote' ? -1 : 1;

  return (
    <ListRow
      title={getReceiverName(invoice)}
      subtitle={numberText ? `${numberText} · ${dateText}` : dateText}
      value={amounts ? formatMoney(sign * amounts.totalCents) : undefined}
      trailing={<InvoiceStatusBadge invoice={invoice} />}
      onPress={() =>
        navigation.dispatch(StackActions.push('InvoiceDetail', { invoiceId: invoice.id }))
      }
    />
  );
}
