import { randomUUID } from 'node:crypto';

import { AppError, getApprovalWrites } from '@marchante/domain';

import { decideOnce } from './decideOnce';
import { PermanentItemError, type ItemDatabase } from './itemDatabase';

/** Throws the AppError of the rule that still rejects the item. Approving an applied item again changes nothing. */
export async function approveRejectedItem(
  database: ItemDatabase,
  originalId: string,
  approvedAtMs: number,
): Promise<void> {
  const approval = { originalId, itemId: randomUUID(), approvedAtMs };
  const { rejection } = await decideOnce(database, `approval_${approval.itemId}`, (documents) =>
    getApprovalWrites(approval, documents),
  ).catch((error: unknown) => {
    console.error(`Applying rejected item ${originalId} failed`, error);
    throw new AppError(error instanceof PermanentItemError ? 'invalid_item' : 'item_failed');
  });
  if (rejection) throw new AppError(rejection);
}
