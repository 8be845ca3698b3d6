import { createPromotionLookup, getBusinessDate } from '@marchante/domain';

import { createDerivedIndex } from '../derivedIndex';
import type { Workspace } from '../Workspace';

/** Its value finds a presentation's promotions for the store's current day. */
export function createPromotionIndex(workspace: Workspace) {
  const { documents, clock } = workspace;
  const getToday = () =>
    getBusinessDate({ timestampMs: clock.getTimeMs(), timezone: workspace.getProfile().timezone });
  return createDerivedIndex(workspace, {
    collections: ['promotions'],
    computeValue: () => createPromotionLookup(documents.getDocuments('promotions'), getToday),
  });
}
