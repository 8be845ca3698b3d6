import { AppError } from '@marchante/domain';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/molecules/ErrorState';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { useWorkspace } from '@/hooks/appContext';
import { useIsLoadingDocuments, useSyncStatus } from '@/hooks/useSyncStatus';

/** Shows `children`, the empty state, only when the lack of data is not due to loading or a failed download. */
export function ListPlaceholder({ children }: { children: ReactElement }) {
  const workspace = useWorkspace();
  const isLoading = useIsLoadingDocuments();
  const errorCode = useSyncStatus((status) =>
    status.hasDownloaded ? null : (status.downloadError ?? 'offline'),
  );
  if (isLoading) return <SkeletonRows />;
  if (!errorCode) return children;
  return <ErrorState error={new AppError(errorCode)} onRetry={() => void workspace.syncNow()} />;
}
