import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { QrCode } from '@/components/atoms/QrCode';
import { Text } from '@/components/atoms/Text';
import { useTranslation } from '@/i18n/useTranslation';

const QR_CODE_SIZE = 156;

export function LinkCard({ url }: { url: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <QrCode value={url} size={QR_CODE_SIZE} label={t('storefront.settings.qrCode')} />
      <Text variant="captionStrong" color="primary" align="center" selectable>
        {url.replace(/^https?:\/\//, '')}
      </Text>
      <Button
        variant="secondary"
        icon="eye-outline"
        label={t('storefront.preview.title')}
        onPress={() => navigation.navigate('StorefrontPreview')}
      />
    </Card>
  );
}
