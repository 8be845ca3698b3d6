import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/atoms/Badge';
import { useQueuedRowCount } from '@/hooks/sync/usePendingUploads';
import { useIsCopyIncomplete, useIsOnline, useSyncStatus } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

/** The sync status for a screen's header. It opens Pending uploads. */
export function SyncBadge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const queuedCount = useQueuedRowCount();
  const failedCount = useSyncStatus((status) => status.rejectedCount + status.unreadableCount);
  const isDownloading = useIsCopyIncomplete();
  const needsAttention = useSyncStatus(
    (status) =>
      Boolean(status.uploadError ?? status.downloadError) || status.clockStatus !== 'right',
  );
  const onPress = () => navigation.navigate('PendingUploads');

  if (failedCount > 0)
    return (
      <Badge
        tone="danger"
        icon="cloud-alert-outline"
        label={t('sync.badge.failed', { count: failedCount })}
        onPress={onPress}
      />
    );
  if (!isOnline) {
    const label =
      queuedCount > 0
        ? t('sync.badge.offlineQueued', { count: queuedCount })
        : t('sync.badge.offline');
    return <Badge tone="warning" icon="cloud-off-outline" label={label} onPress={onPress} />;
  }
  if (needsAttention)
    return (
      <Badge
        tone="warning"
        icon="cloud-alert-outline"
        label={t('sync.badge.attention')}
        onPress={onPress}
      />
    );
  if (queuedCount > 0)
    return (
      <Badge
        tone="info"
        icon="cloud-upload-outline"
        label={t('sync.badge.uploading', { count: queuedCount })}
        onPress={onPress}
      />
    );
  if (isDownloading)
    return (
      <Badge
        tone="info"
        icon="cloud-download-outline"
        label={t('sync.badge.downloading')}
        onPress={onPress}
      />
    );
  return (
    <Badge
      tone="success"
      icon="cloud-check-outline"
      label={t('sync.badge.synced')}
      onPress={onPress}
    />
  );
}
