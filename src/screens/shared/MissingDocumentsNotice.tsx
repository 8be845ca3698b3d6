import { getErrorCode } from '@marchante/domain';

import { Notice } from '@/components/molecules/Notice';
import type { QueryProgress } from '@/hooks/useDocumentQuery';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useTranslation } from '@/i18n/useTranslation';

interface MissingDocumentsNoticeProps {
  progress: QueryProgress;
  /** Says what is missing. */
  title: string;
}

/** Warns that a query's download failed, so that its partial result is not taken as whole. */
export function MissingDocumentsNotice({ progress, title }: MissingDocumentsNoticeProps) {
  const { t } = useTranslation();
  if (!progress.error) return null;
  return (
    <Notice
      tone="warning"
      icon={getErrorCode(progress.error) === 'offline' ? 'cloud-off-outline' : undefined}
      title={title}
      message={getErrorMessage(t, progress.error)}
      action={{ label: t('common.retry'), onPress: progress.retry }}
    />
  );
}
