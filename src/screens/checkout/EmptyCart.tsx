import { calculateChange, formatMoney } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { useCart } from '@/hooks/checkout/useCart';
import { usePermission } from '@/hooks/useAccess';
import { useDocument, useDocuments } from '@/hooks/useDocuments';
import { useIsLoadingDocuments } from '@/hooks/useSyncStatus';
import { SPACING } from '@/theme/tokens';

interface EmptyCartProps {
  onOpenCamera?(): void;
}

export function EmptyCart({ onOpenCamera }: EmptyCartProps) {
  const { t } = useTranslation();
  const hasProducts = useDocuments('products').length > 0;
  const isLoading = useIsLoadingDocuments();
  const canEditCatalog = usePermission('editCatalog');
  if (!hasProducts && isLoading) return <SkeletonRows rowCount={3} />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <LastSaleRow />
      {!hasProducts && canEditCatalog ? (
        <FirstProductPrompt onOpenCamera={onOpenCamera} />
      ) : (
        <EmptyState icon="barcode-scan" title={t('checkout.empty.title')} />
      )}
    </ScrollView>
  );
}

function FirstProductPrompt({ onOpenCamera }: EmptyCartProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="storefront-outline"
      title={t('checkout.firstProduct.title')}
      message={t('checkout.firstProduct.message')}
    >
      {onOpenCamera && (
        <Button
          size="regular"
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

/** Keeps the change and the receipt within reach after the receipt was dismissed. */
function LastSaleRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastSaleId = useCart((state) => state.lastSaleId);
  const sale = useDocument('sales', lastSaleId);
  if (!sale) return null;
  const changeCents = calculateChange(sale.payments);
  return (
    <RowGroup>
      <ListRow
        hasChevron
        leading={<IconTile icon="receipt-text-outline" tone="success" />}
        title={t('checkout.lastSale')}
        subtitle={sale.receiptNumber}
        value={formatMoney(sale.totalCents)}
        detail={changeCents > 0 ? `${t('payment.change')} ${formatMoney(changeCents)}` : undefined}
        onPress={() => navigation.navigate('Receipt', { saleId: sale.id })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.sm } });
