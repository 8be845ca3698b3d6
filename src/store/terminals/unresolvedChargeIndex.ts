import { getOwedRefund, isChargeUnattached, type StoreDocument } from '@marchante/domain';

import { createDerivedIndex } from '../derivedIndex';
import type { Workspace } from '../Workspace';

type Charge = StoreDocument<'payments'>;

const isUnresolved = (charge: Charge | undefined): charge is Charge =>
  charge !== undefined &&
  (charge.orderState !== 'closed' || isChargeUnattached(charge) || getOwedRefund(charge) > 0);

/**
 * The charges that can still be approved, that no sale has used or that are owed a refund, oldest first. An update reads
 * only the changed ones.
 */
export function createUnresolvedChargeIndex(workspace: Workspace) {
  const { documents } = workspace;
  const selectUnresolved = (candidates: readonly (Charge | undefined)[]) =>
    candidates.filter(isUnresolved).sort((first, second) => first.createdAtMs - second.createdAtMs);
  let charges = selectUnresolved(documents.getDocuments('payments'));

  function readCandidates(changedIds: readonly string[] | undefined) {
    if (!changedIds) return documents.getDocuments('payments');
    const ids = new Set([...charges.map(({ id }) => id), ...changedIds]);
    return [...ids].map((id) => documents.getDocument('payments', id));
  }

  return createDerivedIndex(workspace, {
    collections: ['payments'],
    onChange(_collection, changedIds) {
      charges = selectUnresolved(readCandidates(changedIds));
    },
    computeValue: () => charges,
  });
}
