import type { Milli, StoreDocument } from '@marchante/domain';

import { QuantitySheet } from '@/components/organisms/KeypadSheet';
import { useStockActions } from '@/hooks/inventory/useStockActions';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { ReservedStockNotice } from '../layaways/ReservedStockNotice';

interface ProductCountSheetProps {
  product: StoreDocument<'products'>;
  onClose(): void;
}

/** Sets a product's stock to the typed quantity, on every plan. */
export function ProductCountSheet({ product, onClose }: ProductCountSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { countProduct } = useStockActions(product.id);

  const saveCount = useAction(async (quantityMilli: Milli) => {
    await countProduct(quantityMilli);
    onClose();
    showToast({ message: t('inventory.review.applied') });
  });

  return (
    <QuantitySheet
      allowsZero
      unit={product.baseUnit}
      title={product.name}
      subtitle={t('inventory.product.countHint')}
      confirmLabel={t('inventory.review.apply')}
      isLoading={saveCount.isRunning}
      onConfirm={saveCount.run}
      onClose={onClose}
    >
      <ReservedStockNotice product={product} />
    </QuantitySheet>
  );
}
