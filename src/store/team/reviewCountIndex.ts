import { createDerivedIndex } from '../derivedIndex';
import type { Workspace } from '../Workspace';

export interface ReviewCounts {
  openFlagCount: number;
  rejectedItemCount: number;
}

/** What waits for the owner's decision, also offline. Both counts are 0 for any other member. */
export function createReviewCountIndex(workspace: Workspace) {
  const { documents, member } = workspace;
  // Other members cache their own rejected items, which only the owner settles.
  const isOwner = member.permissions.includes('manageStore');
  return createDerivedIndex<ReviewCounts>(workspace, {
    collections: ['reviewFlags', 'rejectedItems'],
    computeValue: () => ({
      openFlagCount: documents.getDocuments('reviewFlags').filter((flag) => !flag.isResolved)
        .length,
      rejectedItemCount: isOwner
        ? documents.getDocuments('rejectedItems').filter((item) => !item.isSettled).length
        : 0,
    }),
  });
}
