import type { StoreDocument } from '@marchante/domain';
import type { ComponentType } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { DocumentLoader } from '../shared/DocumentLoader';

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
  return (
    <DocumentLoader
      collection="sales"
      id={saleId}
      title={t('sales.detail.unnamedTitle')}
      missingState={{
        icon: 'receipt-text-outline',
        title: t('sales.detail.missingTitle'),
        message: t('sales.detail.missingMessage'),
      }}
    >
      {(sale) => <Component sale={sale} />}
    </DocumentLoader>
  );
}
