import {
  ITEM_TYPES,
  MAX_BATCH_PROMOTION_COUNT,
  MAX_COUNT_LINE_COUNT,
  pickChangedFields,
  splitIntoBatches,
  splitIntoChunks,
  type CountedQuantity,
  type CustomerState,
  type ItemPayload,
  type ProductChange,
} from '@marchante/domain';

import type { Workspace } from '../Workspace';

/** A part of an import or of its undo, which saves `recordCount` products, prices, counts or customers. */
export interface ImportStep {
  recordCount: number;
  submit(): Promise<unknown>;
}

/** Receives the share of the work that is saved, from 0 to 1. */
export type ProgressListener = (ratio: number) => void;

/** When a step fails, the earlier ones stay saved. */
export async function runSteps(steps: ImportStep[], onProgress?: ProgressListener): Promise<void> {
  const totalCount = steps.reduce((count, step) => count + step.recordCount, 0);
  let savedCount = 0;
  for (const step of steps) {
    await step.submit();
    savedCount += step.recordCount;
    onProgress?.(savedCount / totalCount);
  }
}

export function buildProductSteps(workspace: Workspace, changes: ProductChange[]): ImportStep[] {
  const { createId } = workspace.services.device;
  return [...splitIntoBatches(changes)].map((batch) => ({
    recordCount: batch.length,
    submit: () => workspace.submit('productBatch.create', createId(), { changes: batch }),
  }));
}

/** An addition, a removal, or both. */
export interface PromotionSwap {
  addition: ItemPayload<'promotionBatch.create'>['additions'][number] | undefined;
  removedId: string | undefined;
}

export function buildPromotionSteps(workspace: Workspace, swaps: PromotionSwap[]): ImportStep[] {
  const { createId } = workspace.services.device;
  return splitIntoChunks(swaps, MAX_BATCH_PROMOTION_COUNT).map((batch) => ({
    recordCount: batch.length,
    submit: () =>
      workspace.submit('promotionBatch.create', createId(), {
        additions: batch.flatMap(({ addition }) => addition ?? []),
        removedIds: batch.flatMap(({ removedId }) => removedId ?? []),
      }),
  }));
}

/** A plan without whole counts can still count one product at a time. */
export function buildCountSteps(workspace: Workspace, lines: CountedQuantity[]): ImportStep[] {
  const { createId } = workspace.services.device;
  const countId = createId();
  const [itemType, lineCount] = workspace.getAccessDenial(ITEM_TYPES['count.create'].access)
    ? (['productCount.create', 1] as const)
    : (['count.create', MAX_COUNT_LINE_COUNT] as const);
  return splitIntoChunks(lines, lineCount).map((batch) => ({
    recordCount: batch.length,
    submit: () => workspace.submit(itemType, createId(), { countId, zoneId: null, lines: batch }),
  }));
}

/** Takes an existing customer from `before` to `after`. Archiving goes last, because it needs a settled balance. */
export async function submitCustomerChanges(
  workspace: Workspace,
  customerId: string,
  { before, after }: { before: CustomerState; after: CustomerState },
): Promise<void> {
  const { creditLimitCents, openingBalanceCents, ...details } = pickChangedFields(before, after);
  if (creditLimitCents !== undefined)
    await workspace.submit('creditLimit.update', customerId, { creditLimitCents });
  if (openingBalanceCents !== undefined)
    await workspace.submit('openingBalance.update', customerId, {
      previousCents: before.openingBalanceCents,
      amountCents: openingBalanceCents,
    });
  if (Object.keys(details).length > 0)
    await workspace.submit('customer.update', customerId, details);
}
