import { getOrderTimeMs, type StoreDocument } from '@marchante/domain';

import { Notice } from '@/components/molecules/Notice';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { getOrderState, ORDER_APPEARANCES } from './orderAppearance';

export function OrderStatusNotice({ order }: { order: StoreDocument<'purchaseOrders'> }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const reversal = order.receipt?.reversal;
  const author = useDocument('members', (reversal ?? order.receipt)?.memberId);
  const state = getOrderState(order);
  const time = [
    formatDayAndTime(reversal?.reversedAtMs ?? getOrderTimeMs(order)),
    author?.displayName,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Notice
      {...ORDER_APPEARANCES[state]}
      title={t(`purchasing.statuses.${state}`)}
      message={t(`purchasing.order.${state}Notice`, { time })}
    />
  );
}
