import { formatPhoneNumber } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { Screen } from '@/components/templates/Screen';
import { useServices } from '@/hooks/appContext';
import { usePublicationCounts } from '@/hooks/storefront/usePublication';
import { useStorefront } from '@/hooks/storefront/useStorefront';
import { useAction } from '@/hooks/useAction';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { LinkCard } from './LinkCard';
import { OrderPhoneSheet } from './OrderPhoneSheet';

export function StorefrontSettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useServices();
  const { name } = useStoreProfile();
  const isOnline = useIsOnline();
  const { url, phoneNumber, updateStorefront } = useStorefront();
  const { publishedCount, totalCount } = usePublicationCounts();
  const [phoneSheetPurpose, setPhoneSheetPurpose] = useState<'publish' | 'edit'>();
  const openProducts = () => navigation.navigate('StorefrontProducts');

  const share = useAction(() =>
    sharing.shareText(t('storefront.settings.shareText', { name, url })),
  );
  const setEnabled = useAction(async (isEnabled: boolean) => {
    if (isEnabled && !phoneNumber) setPhoneSheetPurpose('publish');
    else await updateStorefront({ isEnabled });
  });

  const footer = url ? (
    <Button
      icon="share-variant-outline"
      label={t('storefront.settings.share')}
      onPress={share.run}
    />
  ) : (
    <Button
      label={t(isOnline ? 'storefront.settings.publish' : 'common.requiresConnection')}
      disabled={!isOnline}
      isLoading={setEnabled.isRunning}
      onPress={() => setEnabled.run(true)}
    />
  );

  return (
    <Screen title={t('navigation.routes.StorefrontSettings')} footer={footer}>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={t('storefront.settings.offline')}
        />
      )}
      {url && publishedCount === 0 ? (
        <Notice
          message={t('storefront.settings.noProducts')}
          action={{ label: t('common.choose'), onPress: openProducts }}
        />
      ) : null}
      {url ? (
        <LinkCard url={url} />
      ) : (
        <EmptyState
          icon="storefront-outline"
          title={t('storefront.settings.introTitle')}
          message={t('storefront.settings.introMessage')}
        />
      )}
      <RowGroup>
        <SwitchRow
          label={t('storefront.settings.isPublished')}
          description={t(url ? 'storefront.settings.published' : 'storefront.settings.unpublished')}
          value={Boolean(url)}
          disabled={!isOnline || setEnabled.isRunning}
          onChange={setEnabled.run}
        />
        <ListRow
          hasChevron
          title={t('storefront.settings.products')}
          subtitle={t('storefront.settings.productCount', { publishedCount, totalCount })}
          leading={<IconTile icon="tag-outline" />}
          onPress={openProducts}
        />
        <ListRow
          hasChevron
          title={t('storefront.settings.phoneNumber')}
          subtitle={
            phoneNumber
              ? formatPhoneNumber(phoneNumber)
              : t('storefront.settings.phoneNumberMissing')
          }
          leading={<IconTile icon="whatsapp" tone="success" />}
          onPress={() => setPhoneSheetPurpose('edit')}
        />
      </RowGroup>
      {url ? (
        <Text variant="caption" color="secondary">
          {t('storefront.settings.delayHint')}
        </Text>
      ) : null}
      {phoneSheetPurpose && (
        <OrderPhoneSheet
          publishesOnSave={phoneSheetPurpose === 'publish'}
          onClose={() => setPhoneSheetPurpose(undefined)}
        />
      )}
    </Screen>
  );
}
