import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { useAction } from '@/hooks/useAction';
import { useIsCopyIncomplete, useIsLoadingDocuments, useIsOnline } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { IncompleteCopyNotice } from './IncompleteCopyNotice';

interface ExportFooterProps {
  label: string;
  /** Whether the phone holds every document of the export. */
  isCached: boolean;
  /** Shown offline when `isCached` is false. */
  offlineMessage: string;
  onShare(): Promise<unknown>;
}

/** An export's share button, which is disabled while the file would be incomplete. */
export function ExportFooter({ label, isCached, offlineMessage, onShare }: ExportFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLoading = useIsLoadingDocuments();
  const isCopyIncomplete = useIsCopyIncomplete();
  const share = useAction(onShare);
  const needsConnection = !isCached && !isOnline;

  return (
    <>
      <IncompleteCopyNotice />
      {needsConnection && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={t('common.requiresConnection')}
          message={offlineMessage}
        />
      )}
      <Button
        icon="share-variant-outline"
        label={label}
        isLoading={share.isRunning || isLoading}
        disabled={needsConnection || isCopyIncomplete}
        onPress={() => void share.run()}
      />
    </>
  );
}
