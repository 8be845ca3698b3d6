import type { StoreDocument } from '@marchante/domain';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';
import { ErrorState } from '@/components/molecules/ErrorState';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useSale } from '@/hooks/sales/useSale';

export interface SaleProps {
  sale: StoreDocument<'sales'>;
}

/** Shows `component` once the sale is available, and the loading, error or missing state until then. */
export function SaleLoader({
  saleId,
  component: Component,
}: {
  saleId: string;
  component: ComponentType<SaleProps>;
}) {
  const { t } = useTranslation();
  const { sale, isLoading, error, refetch } = useSale(saleId);
  if (sale) return <Component sale={sale} />;

  function renderState() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (isLoading) return <SkeletonRows />;
    return (
      <EmptyState
        icon="receipt-text-outline"
        title={t('sales.detail.missingTitle')}
        message={t('sales.detail.missingMessage')}
      />
    );
  }

  return <Screen title={t('sales.detail.unnamedTitle')}>{renderState()}</Screen>;
}
