import {
  customerStateSchema,
  DAY_MS,
  idSchema,
  productEditRecordSchema,
  splitIntoChunks,
  timestampSchema,
  type ImportKind,
} from '@marchante/domain';
import { z } from 'zod';

import type { Workspace } from '../Workspace';

export const IMPORT_UNDO_DAY_COUNT = 7;
/** Keeps each stored value far below the 2 MB that Android can read. */
const PART_RECORD_COUNT = 250;

const importRecordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('productCreation'), productId: idSchema }),
  productEditRecordSchema.extend({ type: z.literal('productEdit') }),
  z.object({
    type: z.literal('count'),
    productId: idSchema,
    varianceMilli: z.int(),
    countedAtMs: timestampSchema,
  }),
  z.object({ type: z.literal('promotion'), addedId: idSchema, replacedId: idSchema.optional() }),
  z.object({ type: z.literal('supplier'), supplierId: idSchema }),
  z.object({
    type: z.literal('customer'),
    customerId: idSchema,
    before: customerStateSchema.optional(),
    after: customerStateSchema,
  }),
]);
/** One thing that an import does, with what its undo needs. */
export type ImportRecord = z.infer<typeof importRecordSchema>;

const partSchema = z.object({ records: z.array(importRecordSchema) });

const lastImportSchema = z.object({
  fileName: z.string(),
  importedAtMs: timestampSchema,
  partCount: z.int().min(0),
  isFinished: z.boolean(),
});
/** The active member's latest import of one kind on this phone. Its records are in `partCount` further drafts. */
export type LastImport = z.infer<typeof lastImportSchema>;

const getDraftName = (kind: ImportKind) => `lastImport.${kind}`;
const getPartName = (kind: ImportKind, partIndex: number) => `${getDraftName(kind)}.${partIndex}`;

export async function clearLastImport({ drafts }: Workspace, kind: ImportKind): Promise<void> {
  const { partCount = 0 } = (await drafts.read(getDraftName(kind), lastImportSchema)) ?? {};
  await drafts.write(getDraftName(kind), null);
  for (let partIndex = 0; partIndex < partCount; partIndex++)
    await drafts.write(getPartName(kind, partIndex), null);
}

/** Undefined when there is none that can still be undone. An expired one is deleted. */
export async function readLastImport(workspace: Workspace, kind: ImportKind) {
  const lastImport = await workspace.drafts.read(getDraftName(kind), lastImportSchema);
  if (!lastImport) return undefined;
  const ageMs = workspace.clock.getTimeMs() - lastImport.importedAtMs;
  if (ageMs <= IMPORT_UNDO_DAY_COUNT * DAY_MS) return lastImport;
  await clearLastImport(workspace, kind);
  return undefined;
}

/** Oldest first. */
export async function readImportRecords(workspace: Workspace, kind: ImportKind) {
  const { partCount = 0 } = (await readLastImport(workspace, kind)) ?? {};
  const records: ImportRecord[] = [];
  for (let partIndex = 0; partIndex < partCount; partIndex++) {
    const part = await workspace.drafts.read(getPartName(kind, partIndex), partSchema);
    records.push(...(part?.records ?? []));
  }
  return records;
}

/**
 * Stores `records` and then runs `save`, so that an interrupted import can be undone too. Repeating an interrupted
 * import adds to its records.
 */
export async function recordImport(
  workspace: Workspace,
  { kind, fileName, records }: { kind: ImportKind; fileName: string; records: ImportRecord[] },
  save: () => Promise<void>,
): Promise<void> {
  const { drafts, clock } = workspace;
  const previous = await readLastImport(workspace, kind);
  const isResumed = previous?.fileName === fileName && !previous.isFinished;
  if (!isResumed) await clearLastImport(workspace, kind);

  let partCount = isResumed ? previous.partCount : 0;
  for (const part of splitIntoChunks(records, PART_RECORD_COUNT))
    await drafts.write(getPartName(kind, partCount++), { records: part });
  const lastImport = { fileName, partCount, importedAtMs: clock.getTimeMs() };
  await drafts.write(getDraftName(kind), { ...lastImport, isFinished: false });
  await save();
  await drafts.write(getDraftName(kind), { ...lastImport, isFinished: true });
}
