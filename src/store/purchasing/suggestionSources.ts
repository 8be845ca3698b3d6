import type { SuggestionSources } from '@marchante/domain';

import type { Workspace } from '../Workspace';

/** What a suggestion reads, as the phone holds it now. */
export const readSuggestionSources = (workspace: Workspace): SuggestionSources => ({
  products: workspace.documents.getDocuments('products'),
  orders: workspace.documents.getDocuments('purchaseOrders'),
  nowMs: workspace.clock.getTimeMs(),
  historyStartMs: workspace.getHistoryStartMs('stockMovements'),
});
