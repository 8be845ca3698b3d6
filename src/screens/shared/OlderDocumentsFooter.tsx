import { Button } from '@/components/atoms/Button';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import type { QueryProgress } from '@/hooks/useDocumentQuery';
import { useTranslation } from '@/i18n/useTranslation';

import { MissingDocumentsNotice } from './MissingDocumentsNotice';

/** Ends a list whose older rows only the server keeps. Renders nothing once the list is complete. */
export function OlderDocumentsFooter({ list, label }: { list: QueryProgress; label?: string }) {
  const { t } = useTranslation();
  if (list.isComplete) return null;
  if (list.isLoading) return <SkeletonRows rowCount={2} />;
  if (list.error)
    return <MissingDocumentsNotice progress={list} title={t('common.older.missing')} />;
  return <Button variant="plain" label={label ?? t('common.older.load')} onPress={list.loadMore} />;
}
