import { Linking } from 'react-native';

import { Notice } from '@/components/molecules/Notice';
import {
  useAreNotificationsBlocked,
  useNotificationSwitch,
} from '@/hooks/notifications/useNotifications';
import { useTranslation } from '@/i18n/useTranslation';

/** Explains why nothing appears although the switch is on. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const { isOn } = useNotificationSwitch();
  const isBlocked = useAreNotificationsBlocked();
  if (!isOn || !isBlocked) return null;
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      message={t('notifications.blocked')}
      action={{ label: t('notifications.allow'), onPress: () => void Linking.openSettings() }}
    />
  );
}
