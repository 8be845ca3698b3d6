import type { DocumentReader } from '@marchante/domain';

import { createDerivedIndex } from '../derivedIndex';
import type { Workspace } from '../Workspace';

/** Its value reads the workspace's documents, and is a new object after each change of a product or a cost. */
export function createCostReaderIndex(workspace: Workspace) {
  const { documents } = workspace;
  return createDerivedIndex(workspace, {
    collections: ['products', 'costVersions'],
    computeValue: (): DocumentReader => ({
      getDocument: (collection, id) => documents.getDocument(collection, id),
      getDocumentsCreatedAfter: (collection, timestampMs) =>
        documents.getDocumentsCreatedAfter(collection, timestampMs),
    }),
  });
}
