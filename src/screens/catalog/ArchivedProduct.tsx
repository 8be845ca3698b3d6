import type { StoreDocument } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Notice } from '@/components/molecules/Notice';
import { Screen } from '@/components/templates/Screen';
import { useProductRestore } from '@/hooks/catalog/useProductRestore';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useTranslation } from '@/i18n/useTranslation';

export function ArchivedProduct({ product }: { product: StoreDocument<'products'> }) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { showToast } = useFeedback();
  const { name, productCount, restoreProduct } = useProductRestore(product);
  const restore = useAction(async () => {
    await restoreProduct();
    showToast({ message: t('catalog.archived.restored', { name }) });
    closeScreen();
  }, 'inline');

  return (
    <Screen
      title={t('catalog.archived.title')}
      footer={
        <Button
          icon="archive-arrow-up-outline"
          label={t('catalog.archived.restore')}
          isLoading={restore.isRunning}
          onPress={restore.run}
        />
      }
    >
      <EmptyState
        icon="archive-outline"
        tone="neutral"
        title={name}
        message={t('catalog.archived.message')}
      />
      {productCount > 1 && (
        <Notice message={t('catalog.archived.modelMessage', { count: productCount })} />
      )}
      {restore.errorMessage && <Notice tone="danger" message={restore.errorMessage} />}
    </Screen>
  );
}
