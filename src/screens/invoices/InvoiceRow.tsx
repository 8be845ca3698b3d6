import { formatInvoiceNumber, formatMoney, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useInvoiceText } from '@/hooks/invoices/useInvoiceText';
import { useFormat } from '@/hooks/useFormat';

import { STATUS_APPEARANCES } from './invoiceAppearance';

export function InvoiceRow({ invoice }: { invoice: StoreDocument<'invoices'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, getDate } = useFormat();
  const { formatPeriod, getReceiverName } = useInvoiceText();
  const { content, number, amounts, status } = invoice;
  const { tone, icon } = STATUS_APPEARANCES[status];
  const dateText =
    content.kind === 'global'
      ? formatPeriod(content.period)
      : formatDay(getDate(invoice.createdAtMs));

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={getReceiverName(invoice)}
      subtitle={number ? `${formatInvoiceNumber(number)} · ${dateText}` : dateText}
      value={amounts ? formatMoney(amounts.totalCents) : undefined}
      trailing={<Badge tone={tone} label={t(`invoices.statuses.${status}`)} />}
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
}
