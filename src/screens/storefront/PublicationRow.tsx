import { formatMoney, getDefaultPresentation, type StoreDocument } from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/molecules/SwitchRow';
import { useSetPublished } from '@/hooks/storefront/usePublication';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';

export function PublicationRow({ product }: { product: StoreDocument<'products'> }) {
  const { t } = useTranslation();
  const setPublished = useAction(useSetPublished());
  const quantityMilli = useDocument('stock', product.id)?.quantityMilli ?? 0;
  const facts = [
    !product.isOpenPrice && formatMoney(getDefaultPresentation(product).priceCents),
    product.tracksStock && quantityMilli <= 0 ? t('storefront.products.soldOut') : product.category,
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
