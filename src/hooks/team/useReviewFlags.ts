import { useQueryClient } from '@tanstack/react-query';

import { useCallable } from '../useCallable';
import { useOnlineDocuments } from '../useOnlineDocuments';

export function useReviewFlags(isResolved: boolean) {
  return useOnlineDocuments({
    collection: 'reviewFlags',
    filters: [['isResolved', '==', isResolved]],
    orderBy: ['createdAtMs', 'desc'],
  });
}

export function useReviewFlagUpdate() {
  const queryClient = useQueryClient();
  const updateReviewFlag = useCallable('updateReviewFlag');
  return async (flagId: string, isResolved: boolean) => {
    await updateReviewFlag.mutateAsync({ flagId, isResolved });
    await queryClient.invalidateQueries({ queryKey: ['documents', 'reviewFlags'] });
  };
}
