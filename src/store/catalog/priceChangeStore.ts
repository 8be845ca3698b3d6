import {
  buildPriceUpdates,
  idSchema,
  priceSchema,
  splitIntoChunks,
  type DocumentReader,
} from '@marchante/domain';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { submitProductChanges } from './submitProductChanges';
import type { Workspace } from '../Workspace';

const DRAFT_NAME = 'priceChange';
/** Keeps each stored value far below the 2 MB that Android can read. */
const PART_REPLACEMENT_COUNT = 2000;

const replacementSchema = z.object({
  productId: idSchema,
  presentationId: idSchema,
  previousCents: priceSchema,
  priceCents: priceSchema,
});
export type PriceReplacement = z.infer<typeof replacementSchema>;

const headerSchema = z.object({ partCount: z.int().min(0) });
const partSchema = z.object({ replacements: z.array(replacementSchema) });

const getPartName = (partIndex: number) => `${DRAFT_NAME}.${partIndex}`;

export const reverseReplacements = (replacements: readonly PriceReplacement[]) =>
  replacements.map((replacement) => ({
    ...replacement,
    previousCents: replacement.priceCents,
    priceCents: replacement.previousCents,
  }));

/** The replacements whose presentation still has `previousCents`. */
const filterPending = (replacements: readonly PriceReplacement[], documents: DocumentReader) =>
  replacements.filter(
    ({ productId, presentationId, previousCents }) =>
      documents.getDocument('products', productId)?.presentations[presentationId]?.priceCents ===
      previousCents,
  );

/** A change of prices that a crash or a failed write stopped between two batches. */
export interface UnfinishedPriceChange {
  replacements: readonly PriceReplacement[];
  savedCount: number;
  pendingCount: number;
}

export interface PriceChangeState {
  isLoaded: boolean;
  unfinishedChange: UnfinishedPriceChange | undefined;
  /** Skips the prices that no longer have their `previousCents`, and resolves with the count of the others. */
  replacePrices(replacements: readonly PriceReplacement[]): Promise<number>;
}

/** Saves many prices at once. They take several outbox items, so a draft lists them until the last is stored. */
export function createPriceChangeStore(workspace: Workspace) {
  const { documents, drafts } = workspace;

  const readPartCount = async () => (await drafts.read(DRAFT_NAME, headerSchema))?.partCount ?? 0;

  async function readDraft(): Promise<PriceReplacement[]> {
    const partNames = Array.from({ length: await readPartCount() }, (_, index) =>
      getPartName(index),
    );
    const parts = await Promise.all(partNames.map((name) => drafts.read(name, partSchema)));
    return parts.flatMap((part) => part?.replacements ?? []);
  }

  async function writeDraft(replacements: readonly PriceReplacement[]): Promise<void> {
    const parts = splitIntoChunks(replacements, PART_REPLACEMENT_COUNT);
    for (const [partIndex, part] of parts.entries())
      await drafts.write(getPartName(partIndex), { replacements: part });
    await drafts.write(DRAFT_NAME, { partCount: parts.length });
  }

  async function removeDraft(): Promise<void> {
    const partCount = await readPartCount();
    await drafts.write(DRAFT_NAME, null);
    for (let partIndex = 0; partIndex < partCount; partIndex++)
      await drafts.write(getPartName(partIndex), null);
  }

  /** Reports `replacements` when only some of them are saved, and otherwise removes their draft. */
  async function recordOutcome(replacements: readonly PriceReplacement[]): Promise<void> {
    const pendingCount = filterPending(replacements, documents).length;
    const savedCount = filterPending(reverseReplacements(replacements), documents).length;
    const isUnfinished = savedCount > 0 && pendingCount > 0;
    store.setState({
      unfinishedChange: isUnfinished ? { replacements, savedCount, pendingCount } : undefined,
    });
    // After a failed removal, the next launch tries again.
    if (!isUnfinished && replacements.length > 0) await removeDraft().catch(() => undefined);
  }

  const store = createStore<PriceChangeState>(() => ({
    isLoaded: false,
    unfinishedChange: undefined,

    async replacePrices(replacements) {
      await writeDraft(replacements);
      const pending = filterPending(replacements, documents);
      try {
        await submitProductChanges(workspace, buildPriceUpdates(pending, documents));
      } finally {
        await recordOutcome(replacements);
      }
      return pending.length;
    },
  }));

  // `Drafts.read` has already reported an unreadable draft.
  void readDraft()
    .then(recordOutcome, () => undefined)
    .then(() => store.setState({ isLoaded: true }));
  return store;
}
