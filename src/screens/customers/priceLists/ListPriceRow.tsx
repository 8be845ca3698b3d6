import {
  calculateUnitLoss,
  formatMoney,
  getPresentations,
  type ListPrice,
  type StoreDocument,
} from '@marchante/domain';

import { Badge } from '@/components/atoms/Badge';
import { Text } from '@/components/atoms/Text';
import { ListRow } from '@/components/molecules/ListRow';
import { usePricingCost } from '@/hooks/catalog/usePricingCost';
import { useTranslation } from '@/i18n/useTranslation';

import { ProductPicture } from '../../shared/ProductPicture';

interface ListPriceRowProps {
  product: StoreDocument<'products'>;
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
  const costCents = usePricingCost(product.id);
  const isLoss = presentations.some(({ id, factorMilli }) => {
    const priceCents = pricesCents[id];
    return (
      priceCents !== undefined &&
      costCents !== undefined &&
      calculateUnitLoss({ priceCents, factorMilli }, costCents) > 0
    );
  });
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
          <Badge
            tone={isLoss ? 'danger' : 'accent'}
            label={t(isLoss ? 'prices.belowCost.badge' : 'customers.priceLists.listed')}
          />
        ) : (
          <Text color="secondary">{regularPrice}</Text>
        )
      }
      onPress={onPress}
    />
  );
}
