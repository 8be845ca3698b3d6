import { splitIntoBatches, type ProductChange } from '@marchante/domain';

import type { Workspace } from '../Workspace';

/**
 * Saves `changes` in as few outbox items as they fit. `onProgress` receives the count saved so far; when a
 * batch fails, the earlier ones stay saved.
 */
export async function submitProductChanges(
  workspace: Workspace,
  changes: readonly ProductChange[],
  onProgress?: (savedCount: number) => void,
): Promise<void> {
  const [change] = changes;
  if (change && changes.length === 1) {
    await workspace.submit(`product.${change.op}`, change.productId, change);
    return;
  }

  const { device } = workspace.services;
  let savedCount = 0;
  for (const batch of splitIntoBatches(changes)) {
    await workspace.submit('productBatch.create', device.createId(), { changes: batch });
    savedCount += batch.length;
    onProgress?.(savedCount);
  }
}
