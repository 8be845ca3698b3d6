import { useQueryClient } from '@tanstack/react-query';

import { useCallable } from '../useCallable';
import { LIST_PAGE_SIZE, useDocumentQuery } from '../useDocumentQuery';

export function useReviewFlags(isResolved: boolean) {
  return useDocumentQuery(
    { collection: 'reviewFlags', filters: [['isResolved', '==', isResolved]] },
    { pageSize: LIST_PAGE_SIZE },
  );
}

export function useReviewFlagUpdate() {
  const queryClient = useQueryClient();
  const updateReviewFlag = useCallable('updateReviewFlag');
  return async (flagId: string, isResolved: boolean) => {
    await updateReviewFlag.mutateAsync({ flagId, isResolved });
    await queryClient.invalidateQueries({ queryKey: ['documents', 'reviewFlags'] });
  };
}
