import {
  calculateOrderDebt,
  calculateOrderTotal,
  formatMoney,
  getCurrentOrderLines,
  getOrderShortfall,
  getOrderTimeMs,
  type StoreDocument,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/atoms/Badge';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { usePermission } from '@/hooks/useAccess';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { getOrderState, ORDER_APPEARANCES } from './orderAppearance';

/** An owed delivery shows its debt in place of its total. */
export function OrderRow({ order }: { order: StoreDocument<'purchaseOrders'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, getDate } = useFormat();
  const canViewCost = usePermission('viewCost');
  const supplier = useDocument('suppliers', order.supplierId);
  const lines = getCurrentOrderLines(order);
  const state = getOrderState(order);
  const appearance = ORDER_APPEARANCES[state];
  const debtCents = calculateOrderDebt(order);
  const subtitleParts = [
    formatDay(getDate(getOrderTimeMs(order))),
    t('inventory.productCount', { count: lines.length }),
    getOrderShortfall(order).length > 0 && t('purchasing.shortfall.incomplete'),
  ];
  return (
    <ListRow
      title={supplier?.name ?? t('purchasing.noSupplier')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      leading={<IconTile {...appearance} />}
      value={canViewCost ? formatMoney(debtCents || calculateOrderTotal(lines)) : undefined}
      trailing={
        debtCents > 0 ? (
          <Badge tone="danger" label={t('purchasing.debts.badge')} />
        ) : (
          <Badge tone={appearance.tone} label={t(`purchasing.statuses.${state}`)} />
        )
      }
      onPress={() => navigation.navigate('PurchaseOrder', { purchaseOrderId: order.id })}
    />
  );
}
