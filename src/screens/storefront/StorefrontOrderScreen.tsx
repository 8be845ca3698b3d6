import { parseOrder } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useCart } from '@/hooks/checkout/useCart';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useIsLoadingDocuments } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { OrderReview } from './OrderReview';

/** What the link in a shopper's WhatsApp message opens. */
export function StorefrontOrderScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { slug, orderText } = useScreenParams<'StorefrontOrder'>();
  const { name, storefront } = useStoreProfile();
  const isLoadingDocuments = useIsLoadingDocuments();
  const isCartLoaded = useCart((state) => state.isLoaded);
  const orderLines = useMemo(() => parseOrder(orderText), [orderText]);

  if (isLoadingDocuments || !isCartLoaded)
    return (
      <Screen title={t('storefront.order.title')}>
        <SkeletonRows />
      </Screen>
    );

  const isOwnStore = slug === storefront?.slug;
  if (isOwnStore && orderLines) return <OrderReview orderLines={orderLines} />;

  const problem = isOwnStore ? 'invalid' : 'otherStore';
  return (
    <Screen title={t('storefront.order.title')}>
      <EmptyState
        tone="warning"
        icon={isOwnStore ? 'link-variant-off' : 'storefront-outline'}
        title={t(`storefront.order.${problem}Title`)}
        message={t(`storefront.order.${problem}Message`, { name })}
      >
        <Button variant="secondary" label={t('common.close')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
