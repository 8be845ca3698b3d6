import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { Screen } from '@/components/templates/Screen';
import { useProfileForm } from '@/hooks/settings/useProfileForm';
import { useTranslation } from '@/i18n/useTranslation';

import { StoreFields } from '../account/StoreFields';

export function StoreDetailsScreen() {
  const { t } = useTranslation();
  const { control, save, isSaving } = useProfileForm();
  return (
    <Screen
      title={t('settings.links.StoreDetails.title')}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={save} />}
    >
      <StoreFields control={control} />
      <Text variant="caption" color="secondary">
        {t('settings.timezoneHint')}
      </Text>
    </Screen>
  );
}
