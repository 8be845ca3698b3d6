import type { StoreDocument } from '@marchante/domain';
import type { ComponentType } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { DocumentLoader } from '../shared/DocumentLoader';

export interface LayawayProps {
  layaway: StoreDocument<'layaways'>;
}

interface LayawayLoaderProps {
  layawayId: string;
  component: ComponentType<LayawayProps>;
}

export function LayawayLoader({ layawayId, component: Content }: LayawayLoaderProps) {
  const { t } = useTranslation();
  return (
    <DocumentLoader
      collection="layaways"
      id={layawayId}
      title={t('common.paymentMethods.layaway')}
      missingState={{
        icon: 'tag-off-outline',
        title: t('layaways.detail.missingTitle'),
        message: t('layaways.detail.missingMessage'),
      }}
    >
      {(layaway) => <Content layaway={layaway} />}
    </DocumentLoader>
  );
}
