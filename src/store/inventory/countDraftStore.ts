import {
  AppError,
  appendAddition,
  countDraftLineSchema,
  getReadScope,
  isCountExpired,
  MAX_COUNT_LINE_COUNT,
  MAX_QUANTITY_MILLI,
  splitIntoChunks,
  toMilli,
  WHOLE_STORE_KEY,
  type CountDraftLine,
  type CountedQuantity,
} from '@marchante/domain';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Workspace } from '../Workspace';

const DRAFT_NAME = 'count';

/** Keeps the stored draft well under the 2 MB that Android can read from one row. */
const MAX_DRAFT_LINE_COUNT = 5000;

const draftSchema = z.object({
  activeZoneKey: z.string().nullable(),
  /** By zone id, or by WHOLE_STORE_KEY. */
  linesByZone: z.record(z.string(), z.array(countDraftLineSchema)),
});
type CountDraft = z.infer<typeof draftSchema>;

/** Each action shows its change at once, and rejects with an AppError when it cannot be stored. */
export interface CountDraftState extends CountDraft {
  isLoaded: boolean;
  selectZone(zoneKey: string | null): Promise<void>;
  setQuantity(zoneKey: string, productId: string, quantityMilli: number): Promise<void>;
  addQuantity(zoneKey: string, productId: string, deltaMilli: number): Promise<void>;
  removeLines(zoneKey: string, productIds: readonly string[]): Promise<void>;
  discardCount(zoneKey: string): Promise<void>;
  /** Submits the zone's lines, removing them from the draft as their items are saved. */
  applyCount(zoneKey: string): Promise<void>;
}

export const getCountZoneId = (zoneKey: string) => (zoneKey === WHOLE_STORE_KEY ? null : zoneKey);

/** A product counted in a zone belongs to it, so that later counts wait for that zone too. */
async function assignCountedProducts(
  workspace: Workspace,
  zoneId: string,
  lines: readonly CountedQuantity[],
): Promise<void> {
  const productIds = lines
    .map((line) => line.productId)
    .filter((id) => !workspace.documents.getDocument('products', id)?.zoneIds.includes(zoneId));
  if (productIds.length > 0)
    await workspace.submit('zoneAssignment.update', zoneId, { productIds, isAssigned: true });
}

/** The member's counts in progress on this phone, one for each zone. */
export function createCountDraftStore(workspace: Workspace) {
  const { clock, drafts } = workspace;
  const { device } = workspace.services;
  const readsAllMovements = getReadScope('stockMovements', workspace.member.permissions) === 'all';
  const getStockMilli = (productId: string) =>
    workspace.documents.getDocument('stock', productId)?.quantityMilli ?? 0;

  const store = createStore<CountDraftState>((set, get) => {
    const getLines = (zoneKey: string) => get().linesByZone[zoneKey] ?? [];

    function saveDraft(changes: Partial<CountDraft>): Promise<void> {
      set(changes);
      const { activeZoneKey, linesByZone } = get();
      return drafts.write(DRAFT_NAME, { activeZoneKey, linesByZone });
    }

    const saveLines = (zoneKey: string, lines: CountDraftLine[]) =>
      saveDraft({ linesByZone: { ...get().linesByZone, [zoneKey]: lines } });

    async function saveLine(zoneKey: string, line: CountDraftLine): Promise<void> {
      if (line.quantityMilli > MAX_QUANTITY_MILLI) throw new AppError('count_quantity_too_large');
      const otherLines = getLines(zoneKey).filter(({ productId }) => productId !== line.productId);
      const isNewLine = otherLines.length === getLines(zoneKey).length;
      if (isNewLine && Object.values(get().linesByZone).flat().length >= MAX_DRAFT_LINE_COUNT)
        throw new AppError('count_too_long');
      await saveLines(zoneKey, [...otherLines, line]);
    }

    return {
      isLoaded: false,
      activeZoneKey: null,
      linesByZone: {},

      selectZone: (activeZoneKey) => saveDraft({ activeZoneKey }),

      setQuantity: (zoneKey, productId, quantityMilli) =>
        saveLine(zoneKey, {
          productId,
          quantityMilli: toMilli(quantityMilli),
          countedAtMs: clock.createTimestamp().createdAtMs,
          systemStockMilli: readsAllMovements ? undefined : getStockMilli(productId),
        }),

      async addQuantity(zoneKey, productId, deltaMilli) {
        const line = getLines(zoneKey).find((candidate) => candidate.productId === productId);
        // Subtracting from an uncounted product must not count it as 0.
        if (!line && deltaMilli < 0) return undefined;
        const quantityMilli = toMilli(Math.max((line?.quantityMilli ?? 0) + deltaMilli, 0));
        if (!line || deltaMilli <= 0) return get().setQuantity(zoneKey, productId, quantityMilli);

        const addition = {
          quantityMilli: toMilli(deltaMilli),
          addedAtMs: clock.createTimestamp().createdAtMs,
        };
        const additions = appendAddition(line, addition);
        return saveLine(zoneKey, { ...line, quantityMilli, additions });
      },

      removeLines(zoneKey, productIds) {
        const removedIds = new Set(productIds);
        return saveLines(
          zoneKey,
          getLines(zoneKey).filter((line) => !removedIds.has(line.productId)),
        );
      },

      discardCount: (zoneKey) => saveLines(zoneKey, []),

      async applyCount(zoneKey) {
        const countId = device.createId();
        const zoneId = getCountZoneId(zoneKey);
        const nowMs = clock.getTimeMs();
        const currentLines = getLines(zoneKey).filter((line) => !isCountExpired(line, nowMs));
        // After a crash between these writes the lines are submitted again, and then change nothing.
        for (const lines of splitIntoChunks(currentLines, MAX_COUNT_LINE_COUNT)) {
          if (zoneId) await assignCountedProducts(workspace, zoneId, lines);
          await workspace.submit('count.create', device.createId(), { countId, zoneId, lines });
          // A line that was edited during the write is another object, and stays.
          const submittedLines = new Set(lines);
          await saveLines(
            zoneKey,
            getLines(zoneKey).filter((line) => !submittedLines.has(line)),
          );
        }
        // Expired lines stay in the draft, because only the phone's date may be wrong.
        if (getLines(zoneKey).some((line) => isCountExpired(line, nowMs)))
          throw new AppError('count_expired');
        if (getLines(zoneKey).length === 0) await get().selectZone(null);
      },
    };
  });

  drafts.read(DRAFT_NAME, draftSchema).then(
    (draft) => store.setState({ ...draft, isLoaded: true }),
    () => store.setState({ isLoaded: true }),
  );
  return store;
}
