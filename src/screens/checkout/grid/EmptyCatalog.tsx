import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { usePermission } from '@/hooks/useAccess';
import { useIsLoadingDocuments } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

interface EmptyCatalogProps {
  /** Absent while the camera is open. */
  onOpenCamera?(): void;
}

/** Takes the grid's place in a store without products. */
export function EmptyCatalog({ onOpenCamera }: EmptyCatalogProps) {
  const { t } = useTranslation();
  const isLoading = useIsLoadingDocuments();
  const canEditCatalog = usePermission('editCatalog');
  if (isLoading) return <SkeletonRows rowCount={3} />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {canEditCatalog ? (
        <FirstProductPrompt onOpenCamera={onOpenCamera} />
      ) : (
        <EmptyState
          icon="storefront-outline"
          title={t('checkout.grid.emptyTitle')}
          message={t('checkout.grid.emptyMessage')}
        />
      )}
    </ScrollView>
  );
}

function FirstProductPrompt({ onOpenCamera }: EmptyCatalogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="storefront-outline"
      title={t('checkout.firstProduct.title')}
      message={t('checkout.firstProduct.message')}
    >
      <Button
        size="regular"
        icon="basket-outline"
        label={t('starter.open')}
        onPress={() => navigation.navigate('Trade')}
      />
      {onOpenCamera && (
        <Button
          variant="secondary"
          icon="barcode-scan"
          label={t('checkout.firstProduct.scan')}
          onPress={onOpenCamera}
        />
      )}
      <Button
        variant="secondary"
        icon="file-import-outline"
        label={t('checkout.firstProduct.import')}
        onPress={() => navigation.navigate('CatalogImport')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
