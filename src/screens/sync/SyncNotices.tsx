import { Column } from '@/components/atoms/Stack';
import { Notice } from '@/components/molecules/Notice';
import { usePendingPhotoCount } from '@/hooks/catalog/usePhotos';
import { useIsOnline, useSyncStatus } from '@/hooks/useSyncStatus';
import { translateErrorCode } from '@/i18n/errorMessages';
import { useTranslation } from '@/i18n/useTranslation';

import { ImpossibleDateNotice } from './ImpossibleDateNotice';
import { ExpiredSessionNotice } from '../account/ExpiredSessionNotice';
import { IncompleteCopyNotice } from '../shared/IncompleteCopyNotice';

interface SyncNoticesProps {
  hiddenRowCount: number;
  needsRegistration: boolean;
}

/** Says what blocks the sync, and what to do about it. */
export function SyncNotices({ hiddenRowCount, needsRegistration }: SyncNoticesProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { uploadError, downloadError, unreadableCount, clockStatus } = useSyncStatus(
    (status) => status,
  );
  const photoCount = usePendingPhotoCount();
  const error = isOnline && (uploadError ?? downloadError);

  return (
    <Column gap="sm">
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={t('sync.badge.offline')}
          message={t('sync.offlineMessage')}
        />
      )}
      {error && error !== 'session_expired' ? (
        <Notice tone="danger" message={translateErrorCode(t, error)} />
      ) : null}
      {error === 'session_expired' && <ExpiredSessionNotice />}
      {needsRegistration && (
        <Notice
          tone="warning"
          icon="cellphone-key"
          title={t('sync.unregistered.title')}
          message={t('sync.unregistered.message')}
        />
      )}
      {unreadableCount > 0 && (
        <Notice tone="danger" message={t('sync.unreadable', { count: unreadableCount })} />
      )}
      <IncompleteCopyNotice />
      <ImpossibleDateNotice />
      {clockStatus === 'corrected' && (
        <Notice tone="warning" icon="clock-alert-outline" message={t('sync.wrongClock')} />
      )}
      {photoCount > 0 && (
        <Notice icon="image-outline" message={t('pictures.pending', { count: photoCount })} />
      )}
      {hiddenRowCount > 0 && (
        <Notice
          icon="account-multiple-outline"
          message={t('sync.otherMembers', { count: hiddenRowCount })}
        />
      )}
    </Column>
  );
}
