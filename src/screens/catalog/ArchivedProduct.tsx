import type { StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Notice } from '@/components/molecules/Notice';
import { Screen } from '@/components/templates/Screen';
import { useProductActions } from '@/hooks/catalog/useProductActions';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';

export function ArchivedProduct({ product }: { product: StoreDocument<'products'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { restoreProducts } = useProductActions();
  const restore = useAction(async () => {
    await restoreProducts([product]);
    showToast({ message: t('catalog.archived.restored', { name: product.name }) });
    navigation.goBack();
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
        title={product.name}
        message={t('catalog.archived.message')}
      />
      {restore.errorMessage && <Notice tone="danger" message={restore.errorMessage} />}
    </Screen>
  );
}
