import { formatMoney, getPresentations, type ListPrice, type Product } from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { Text } from '@/components/atoms/Text';
import { ListRow } from '@/components/molecules/ListRow';

import { ProductPicture } from '../../shared/ProductPicture';

interface ListPriceRowProps {
  product: Product;
  listPrice: ListPrice | undefined;
  onPress(): void;
}

/** Shows the first presentation that the list prices, or else the default one. */
export function ListPriceRow({ product, listPrice, onPress }: ListPriceRowProps) {
  const { t } = useTranslation();
  const presentations = getPresentations(product);
  const pricesCents = listPrice?.pricesCents ?? {};
  const presentation = presentations.find(({ id }) => id in pricesCents) ?? presentations[0];
  const listPriceCents = pricesCents[presentation.id];
  const regularPrice = formatMoney(presentation.priceCents);
  const isListed = listPriceCents !== undefined;
  return (
    <ListRow
      title={product.name}
      subtitle={
        isListed
          ? `${presentation.label} · ${t('customers.priceLists.regularPrice', { amount: regularPrice })}`
          : presentation.label
      }
      leading={<ProductPicture product={product} />}
      value={isListed ? formatMoney(listPriceCents) : undefined}
      trailing={
        isListed ? (
          <Badge tone="accent" label={t('customers.priceLists.listed')} />
        ) : (
          <Text color="secondary">{regularPrice}</Text>
        )
      }
      onPress={onPress}
    />
  );
}
