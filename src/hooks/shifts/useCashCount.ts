import { sumDenominations } from '@marchante/domain';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import { useWorkspace } from '../appContext';

const DRAFT_NAME = 'cashCount';

export const COUNT_MODES = ['byTotal', 'byDenomination'] as const;

const cashCountSchema = z.object({
  shiftId: z.string(),
  mode: z.enum(COUNT_MODES),
  totalText: z.string(),
  /** By denomination id. */
  counts: z.record(z.string(), z.number()),
});
type CashCount = z.infer<typeof cashCountSchema>;

const hasCountedCash = ({ totalText, counts }: CashCount) =>
  totalText !== '' || sumDenominations(counts) > 0;

/** The count that closes a shift. It is saved as a draft, so that it survives a restart. */
export function useCashCount(shiftId: string) {
  const { drafts } = useWorkspace();
  const [restoredCount, setRestoredCount] = useState<CashCount>();
  const [editedCount, setEditedCount] = useState<CashCount>();
  const emptyCount: CashCount = { shiftId, mode: 'byTotal', totalText: '', counts: {} };
  const count = editedCount ?? restoredCount ?? emptyCount;

  useEffect(() => {
    drafts.read(DRAFT_NAME, cashCountSchema).then(
      (draft) => setRestoredCount(draft?.shiftId === shiftId ? draft : undefined),
      () => undefined,
    );
  }, [drafts, shiftId]);

  // The count is still on screen after a failed write, and the close reports its own failure.
  const saveDraft = (draft: CashCount | null) =>
    void drafts.write(DRAFT_NAME, draft).catch(() => undefined);

  return {
    count,
    isDirty: hasCountedCash(count),
    /** The screen opened with an unfinished count. */
    wasRestored: restoredCount !== undefined,
    updateCount(fields: Partial<CashCount>): void {
      const updatedCount = { ...count, ...fields };
      setEditedCount(updatedCount);
      saveDraft(hasCountedCash(updatedCount) ? updatedCount : null);
    },
    discardCount: () => saveDraft(null),
  };
}
