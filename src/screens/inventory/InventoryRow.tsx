import { calculateStockValue, formatMoney, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/molecules/ListRow';
import { useStockFormat } from '@/hooks/inventory/useStockFormat';
import { useStockQuantity } from '@/hooks/inventory/useStockQuantity';
import { useDocument } from '@/hooks/useDocuments';

import { StockLevelBadge } from './StockLevelBadge';
import { ProductPicture } from '../shared/ProductPicture';

export function InventoryRow({ product }: { product: StoreDocument<'products'> }) {
  const navigation = useNavigation();
  const { formatStockWithEquivalent } = useStockFormat();
  const quantityMilli = useStockQuantity(product.id);
  const cost = useDocument('costVersions', product.costVersionId);
  return (
    <ListRow
      title={product.name}
      subtitle={
        quantityMilli === undefined ? undefined : formatStockWithEquivalent(product, quantityMilli)
      }
      leading={<ProductPicture product={product} />}
      detail={
        cost && quantityMilli && quantityMilli > 0
          ? formatMoney(calculateStockValue(quantityMilli, cost.costCents))
          : undefined
      }
      trailing={<StockLevelBadge product={product} quantityMilli={quantityMilli} />}
      onPress={() => navigation.navigate('ProductStock', { productId: product.id })}
    />
  );
}
