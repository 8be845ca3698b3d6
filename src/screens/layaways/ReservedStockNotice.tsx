import { sumMilli, type StoreDocument } from '@marchante/domain';

import { Notice } from '@/components/molecules/Notice';
import { useOpenLayaways } from '@/hooks/layaways/useLayawayList';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

/** What open layaways hold of a product. It is in the shop but not in its stock, so a count must leave it out. */
export function ReservedStockNotice({ product }: { product: StoreDocument<'products'> }) {
  const { t } = useTranslation();
  const { formatStock } = useFormat();
  const reservedMilli = sumMilli(
    useOpenLayaways()
      .flatMap((layaway) => layaway.lines)
      .filter((line) => line.productId === product.id && line.tracksStock)
      .map((line) => line.baseQuantityMilli),
  );
  if (reservedMilli === 0) return null;
  const quantity = formatStock(reservedMilli, product.baseUnit);
  return <Notice icon="tag-heart-outline" message={t('layaways.reserved', { quantity })} />;
}
