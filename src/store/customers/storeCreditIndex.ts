import { getBalance } from '@marchante/domain';

import { createDerivedIndex } from '../derivedIndex';
import type { Workspace } from '../Workspace';

/** Whether any customer has store credit. An update reads only the changed balances. */
export function createStoreCreditIndex(workspace: Workspace) {
  const { documents } = workspace;
  const customerIds = new Set<string>();

  function updateCustomers(changedIds: readonly string[] | undefined): void {
    if (!changedIds) customerIds.clear();
    for (const id of changedIds ??
      documents.getDocuments('balances').map((balance) => balance.id)) {
      if (getBalance(id, documents) < 0) customerIds.add(id);
      else customerIds.delete(id);
    }
  }

  updateCustomers(undefined);
  return createDerivedIndex(workspace, {
    collections: ['balances'],
    onChange: (_collection, changedIds) => updateCustomers(changedIds),
    computeValue: () => customerIds.size > 0,
  });
}
