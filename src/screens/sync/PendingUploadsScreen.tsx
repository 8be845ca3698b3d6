import type { OutboxItem } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { usePendingPhotoCount } from '@/hooks/catalog/usePhotos';
import { usePendingUploads } from '@/hooks/sync/usePendingUploads';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useIsCopyIncomplete, useSyncStatus } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { PendingUploadRow } from './PendingUploadRow';
import { SyncNotices } from './SyncNotices';

export function PendingUploadsScreen() {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const { rows, hiddenRowCount, needsRegistration, canDiscard, discardItem, retryAll } =
    usePendingUploads();
  const isConnected = useSyncStatus((status) => status.isConnected);
  const hasDownloadError = useSyncStatus((status) => status.downloadError !== null);
  const isUpToDate = !useIsCopyIncomplete() && !hasDownloadError;
  const retry = useAction(retryAll);

  const discard = useAction(async (item: OutboxItem, name: string) => {
    const request = {
      title: t('sync.discard.title'),
      message: t('sync.discard.message', { name }),
      confirmLabel: t('sync.discard.action'),
      isDestructive: true,
    };
    if (await askConfirmation(request)) await discardItem(item);
  });

  const photoCount = usePendingPhotoCount();
  const hasItems = rows.length + hiddenRowCount + photoCount > 0;
  return (
    <Screen
      title={t('navigation.routes.PendingUploads')}
      layout="fill"
      footer={
        (hasItems || hasDownloadError) && (
          <Button
            icon="refresh"
            label={t(needsRegistration ? 'sync.unregistered.action' : 'sync.retryAll')}
            disabled={!isConnected}
            isLoading={retry.isRunning}
            onPress={retry.run}
          />
        )
      }
    >
      <CardList
        items={rows}
        getKey={(row) => row.item.id}
        renderRow={(row) => (
          <PendingUploadRow
            row={row}
            onDiscard={canDiscard ? (name) => discard.run(row.item, name) : undefined}
          />
        )}
        header={
          <SyncNotices hiddenRowCount={hiddenRowCount} needsRegistration={needsRegistration} />
        }
        empty={
          hasItems ? null : (
            <EmptyState
              icon="cloud-check-outline"
              tone="success"
              title={t(isUpToDate ? 'sync.empty.title' : 'sync.empty.noUploadsTitle')}
              message={t('sync.empty.message')}
            />
          )
        }
      />
    </Screen>
  );
}
