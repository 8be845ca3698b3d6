import { formatMoney, getPresentations, type StoreDocument } from '@marchante/domain';
import { memo } from 'react';

import { ListRow } from '@/components/molecules/ListRow';
import { useTranslation } from '@/i18n/useTranslation';

import { ProductPicture } from '../shared/ProductPicture';
import { StockLabel } from '../shared/StockLabel';

interface ProductRowProps {
  product: StoreDocument<'products'>;
  onPress(product: StoreDocument<'products'>): void;
}

export const ProductRow = memo(function ProductRow({ product, onPress }: ProductRowProps) {
  const { t } = useTranslation();
  const presentations = getPresentations(product);
  return (
    <ListRow
      title={product.name}
      subtitle={presentations.map(({ label }) => label).join(' · ')}
      leading={<ProductPicture product={product} />}
      value={
        product.isOpenPrice ? t('catalog.list.openPrice') : formatMoney(presentations[0].priceCents)
      }
      trailing={<StockLabel product={product} />}
      onPress={() => onPress(product)}
    />
  );
});
