import { isChargeUnattached, type StoreDocument } from '@marchante/domain';
import { createStore } from 'zustand/vanilla';

import type { Workspace } from '../Workspace';

type Charge = StoreDocument<'payments'>;

const isUnresolved = (charge: Charge | undefined): charge is Charge =>
  charge !== undefined && (charge.orderState !== 'closed' || isChargeUnattached(charge));

/** The charges that can still be approved or that no sale has used, oldest first. An update reads only the changed ones. */
export function createUnresolvedCharges(workspace: Workspace) {
  const { documents } = workspace;
  const selectCharges = (candidates: readonly (Charge | undefined)[]) => ({
    charges: candidates
      .filter(isUnresolved)
      .sort((first, second) => first.createdAtMs - second.createdAtMs),
  });
  const store = createStore(() => selectCharges(documents.getDocuments('payments')));

  workspace.addCleanup(
    documents.subscribe('payments', (changedIds) => {
      if (!changedIds) return store.setState(selectCharges(documents.getDocuments('payments')));
      const ids = new Set([...store.getState().charges.map(({ id }) => id), ...changedIds]);
      store.setState(selectCharges([...ids].map((id) => documents.getDocument('payments', id))));
    }),
  );
  return store;
}
