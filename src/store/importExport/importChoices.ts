import {
  DEFAULT_IMPORT_ANSWERS,
  hasChangedFields,
  IMPORT_QUESTIONS,
  type ImportAnswers,
  type ImportInput,
  type ImportKind,
  type ImportTable,
} from '@marchante/domain';
import { z } from 'zod';

import type { Workspace } from '../Workspace';

export interface ImportSource extends ImportInput {
  fileName: string;
}

const answersSchema = z.object(
  Object.fromEntries(
    Object.entries(IMPORT_QUESTIONS).map(([kind, answers]) => [kind, z.enum(answers)]),
  ),
);

/** The file itself is too large for a draft, so its name and headers identify it. */
const importChoicesSchema = z.object({
  fileName: z.string(),
  headers: z.array(z.string()),
  mapping: z.record(z.string(), z.int()),
  answers: answersSchema.transform((answers) => answers as ImportAnswers),
});

const getDraftName = (kind: ImportKind) => `importChoices.${kind}`;

/** Whether the member has changed a detected column or a default answer. */
export const hasImportChoices = ({ table, mapping, answers }: ImportSource) =>
  hasChangedFields(
    { mapping: table.detectedMapping, answers: DEFAULT_IMPORT_ANSWERS },
    { mapping, answers },
  );

/** With the columns and answers of an unfinished review of the same file, or else with the defaults. */
export async function buildImportSource(
  { drafts }: Workspace,
  fileName: string,
  table: ImportTable,
): Promise<ImportSource> {
  const choices = await drafts.read(getDraftName(table.kind), importChoicesSchema);
  return choices && !hasChangedFields(choices, { fileName, headers: table.headers })
    ? { fileName, table, mapping: choices.mapping, answers: choices.answers }
    : { fileName, table, mapping: table.detectedMapping, answers: DEFAULT_IMPORT_ANSWERS };
}

/** Null removes the choices. The review still holds them after a failed write, so it reports none. */
export function storeImportChoices(
  { drafts }: Workspace,
  kind: ImportKind,
  source: ImportSource | null,
): void {
  const choices = source && {
    fileName: source.fileName,
    headers: source.table.headers,
    mapping: source.mapping,
    answers: source.answers,
  };
  drafts.write(getDraftName(kind), choices).catch(() => undefined);
}
