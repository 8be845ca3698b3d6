import {
  formatMoney,
  sumReturnRefunds,
  type PaymentMethod,
  type StoreDocument,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/atoms/Badge';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/tokens';

const MAX_DESCRIPTION_LENGTH = 26;

const METHOD_TILES: Record<PaymentMethod, { icon: IconName; tone: Tone }> = {
  cash: { icon: 'cash', tone: 'accent' },
  card: { icon: 'credit-card-outline', tone: 'info' },
  transfer: { icon: 'bank-transfer', tone: 'success' },
  terminal_point: { icon: 'contactless-payment', tone: 'info' },
  terminal_clip: { icon: 'contactless-payment', tone: 'info' },
  voucher: { icon: 'ticket-outline', tone: 'warning' },
  credit: { icon: 'notebook-outline', tone: 'warning' },
  store_credit: { icon: 'wallet-outline', tone: 'success' },
  exchange: { icon: 'swap-horizontal', tone: 'accent' },
  layaway: { icon: 'tag-heart-outline', tone: 'accent' },
};
const VOIDED_TILE = { icon: 'cancel', tone: 'neutral' } as const;

/** `Leche entera 1 L +2`: the first product and the number of other lines. */
function describeProducts(sale: StoreDocument<'sales'>): string {
  const lines = sale.lines.filter(({ kind }) => kind !== 'deposit' && kind !== 'commission');
  const name = lines[0]?.name ?? '';
  const shortName =
    name.length > MAX_DESCRIPTION_LENGTH ? `${name.slice(0, MAX_DESCRIPTION_LENGTH)}…` : name;
  return lines.length > 1 ? `${shortName} +${lines.length - 1}` : shortName;
}

export function SaleRow({ sale, showsDay }: { sale: StoreDocument<'sales'>; showsDay?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime, formatTime } = useFormat();
  const customer = useDocument('customers', sale.customerId);
  const isVoided = sale.status === 'voided';
  const methods = [...new Set(sale.payments.map((payment) => payment.method))];
  const { receiptNumber, createdAtMs } = sale;
  const description = customer?.name ?? describeProducts(sale);

  function renderStatus() {
    if (isVoided) return <Badge tone="danger" label={t('sales.history.voided')} />;
    if (sale.refundedCents > 0)
      return (
        <Badge
          tone="warning"
          label={t('sales.history.returned', { amount: formatMoney(sumReturnRefunds(sale)) })}
        />
      );
    return null;
  }

  const status = renderStatus();
  return (
    <ListRow
      leading={<IconTile {...(isVoided ? VOIDED_TILE : METHOD_TILES[methods[0] ?? 'cash'])} />}
      title={showsDay ? receiptNumber : `${receiptNumber} · ${formatTime(createdAtMs)}`}
      subtitle={showsDay ? `${formatDayAndTime(createdAtMs)}\n${description}` : description}
      value={formatMoney(sale.totalCents)}
      detail={
        status
          ? undefined
          : methods.map((method) => t(`common.paymentMethods.${method}`)).join('\n')
      }
      trailing={status}
      onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
    />
  );
}
