import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { useExpiringGoods } from '@/hooks/inventory/useExpiringGoods';
import { useTranslation } from '@/i18n/useTranslation';

export function InventoryShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const expiringCount = useExpiringGoods().length;
  return (
    <Row align="stretch">
      <Button
        fill
        size="compact"
        variant="secondary"
        icon="delete-variant"
        label={t('inventory.waste.title')}
        onPress={() => navigation.navigate('Waste')}
      />
      {expiringCount > 0 && (
        <Button
          fill
          size="compact"
          variant="secondary"
          icon="calendar-alert-outline"
          label={`${t('inventory.expiry.title')} · ${expiringCount}`}
          onPress={() => navigation.navigate('ExpiringGoods')}
        />
      )}
    </Row>
  );
}
