import type { StoreDocument } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { Sheet } from '@/components/organisms/Sheet';
import { useProductRestore } from '@/hooks/catalog/useProductRestore';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { usePermission } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

import { formatProductPrice } from './formatUnitPrice';

interface ArchivedProductSheetProps {
  barcode: string;
  product: StoreDocument<'products'>;
}

/** Offers to restore the archived product that was scanned. Without `editCatalog`, it is sold as an unlisted one. */
export function ArchivedProductSheet({ barcode, product }: ArchivedProductSheetProps) {
  const { t } = useTranslation();
  const { addByBarcode, openSheet, closeSheet } = useCheckoutActions();
  const { restoreProduct } = useProductRestore(product);
  const canRestore = usePermission('editCatalog');
  const restore = useAction(async () => {
    await restoreProduct();
    closeSheet();
    addByBarcode(barcode);
  }, 'inline');

  return (
    <Sheet title={product.name} subtitle={formatProductPrice(t, product)} onClose={closeSheet}>
      <Notice
        tone="warning"
        icon="archive-outline"
        title={t('checkout.archived.title')}
        message={t(canRestore ? 'checkout.archived.message' : 'checkout.archived.staffMessage')}
      />
      {restore.errorMessage ? <Notice tone="danger" message={restore.errorMessage} /> : null}
      {canRestore && (
        <Button
          icon="archive-arrow-up-outline"
          label={t('checkout.archived.restore')}
          isLoading={restore.isRunning}
          onPress={restore.run}
        />
      )}
      <Button
        variant={canRestore ? 'secondary' : 'primary'}
        label={t(canRestore ? 'checkout.archived.createOther' : 'checkout.sellUnlisted')}
        onPress={() =>
          openSheet({ type: 'newProduct', barcode, name: canRestore ? '' : product.name })
        }
      />
    </Sheet>
  );
}
