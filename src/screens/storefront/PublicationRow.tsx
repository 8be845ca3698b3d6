import { formatMoney, getDefaultPresentation, type StoreDocument } from '@marchante/domain';

import { SwitchRow } from '@/components/molecules/SwitchRow';
import { useStockQuantity } from '@/hooks/inventory/useStockQuantity';
import { useSetPublished } from '@/hooks/storefront/usePublication';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

export function PublicationRow({ product }: { product: StoreDocument<'products'> }) {
  const { t } = useTranslation();
  const setPublished = useAction(useSetPublished());
  const quantityMilli = useStockQuantity(product.id);
  const facts = [
    !product.isOpenPrice && formatMoney(getDefaultPresentation(product).priceCents),
    product.tracksStock && quantityMilli !== undefined && quantityMilli <= 0
      ? t('storefront.products.soldOut')
      : product.category,
  ];
  return (
    <SwitchRow
      label={product.name}
      description={facts.filter(Boolean).join(' · ')}
      value={product.isPublished}
      onChange={(isPublished) => setPublished.run([product.id], isPublished)}
    />
  );
}
