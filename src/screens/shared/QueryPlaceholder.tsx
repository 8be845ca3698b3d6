import type { ReactNode } from 'react';

import { ErrorState } from '@/components/molecules/ErrorState';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import type { QueryProgress } from '@/hooks/useDocumentQuery';

interface QueryPlaceholderProps {
  progress: QueryProgress;
  children: ReactNode;
}

/** Shows the error or loading state in place of `children` until the query is complete. */
export function QueryPlaceholder({ progress, children }: QueryPlaceholderProps) {
  if (progress.error) return <ErrorState error={progress.error} onRetry={progress.retry} />;
  return progress.isComplete ? children : <SkeletonRows />;
}
