import {
  formatMoney,
  getDefaultPresentation,
  listVariantOptions,
  type ProductChoice,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

import { Badge } from '@/components/atoms/Badge';
import { ListRow } from '@/components/molecules/ListRow';
import { useTotalStock } from '@/hooks/catalog/useTotalStock';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { ProductPicture } from './ProductPicture';

const MAX_LISTED_COLOR_COUNT = 2;

/** `22 a 26 · Negro, Blanco`. */
function formatOptions(t: TFunction, { products }: ProductChoice): string {
  const { sizes, colors } = listVariantOptions(products);
  const sizeText =
    sizes.length > 2
      ? t('catalog.list.sizeRange', { first: sizes[0], last: sizes.at(-1) })
      : sizes.join(', ');
  const colorText =
    colors.length > MAX_LISTED_COLOR_COUNT
      ? t('catalog.list.colorCount', { count: colors.length })
      : colors.join(', ');
  return [sizeText, colorText].filter(Boolean).join(' · ');
}

function formatPrice(t: TFunction, { product, products }: ProductChoice): string {
  if (product.isOpenPrice) return t('catalog.list.openPrice');
  const prices = new Set(products.map((variant) => getDefaultPresentation(variant).priceCents));
  const price = formatMoney(Math.min(...prices));
  return prices.size > 1 ? t('catalog.list.fromPrice', { price }) : price;
}

/** A model as one row, with the sizes, colours, price and stock of the choice's variants. */
export function ModelRow({ choice, onPress }: { choice: ProductChoice; onPress(): void }) {
  const { t } = useTranslation();
  const { formatStock } = useFormat();
  const stockMilli = useTotalStock(choice.products);
  const { tracksStock, baseUnit } = choice.product;
  const isSoldOut = tracksStock && stockMilli === 0;
  return (
    <ListRow
      title={choice.name}
      subtitle={formatOptions(t, choice)}
      leading={<ProductPicture product={choice.product} />}
      value={formatPrice(t, choice)}
      detail={tracksStock && stockMilli ? formatStock(stockMilli, baseUnit) : undefined}
      trailing={isSoldOut && <Badge tone="danger" label={t('catalog.stock.out')} />}
      onPress={onPress}
    />
  );
}
