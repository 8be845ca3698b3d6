import { calculateLayawayBalance, formatMoney } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { ListRow } from '@/components/molecules/ListRow';
import { describeLayawayStatus } from '@/hooks/layaways/layawayText';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';

import type { LayawayProps } from './LayawayLoader';
import { ProductPicture } from '../shared/ProductPicture';

/** Its figure is the balance, or the total once there is none. */
export function LayawayRow({ layaway }: LayawayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getToday } = useFormat();
  const { id: layawayId, receiptNumber, lines, totalCents } = layaway;
  const customer = useDocument('customers', layaway.customerId);
  const product = useDocument('products', lines[0]?.productId);
  const goods = t('layaways.list.goods', { name: lines[0]?.name, count: lines.length - 1 });
  return (
    <ListRow
      title={customer?.name ?? t('layaways.name', { receiptNumber })}
      subtitle={`${receiptNumber} · ${lines.length > 1 ? goods : lines[0]?.name}`}
      leading={<ProductPicture product={product} />}
      value={formatMoney(calculateLayawayBalance(layaway) || totalCents)}
      trailing={<Badge {...describeLayawayStatus(t, layaway, getToday())} />}
      onPress={() => navigation.navigate('LayawayDetail', { layawayId })}
    />
  );
}
