import { useEffect, useEffectEvent, useState } from 'react';
import type { z } from 'zod';

import { useTranslation } from '@/i18n/useTranslation';
import type { Workspace } from '@/store/Workspace';

import { useWorkspace } from './appContext';
import { useFeedback } from './useFeedback';

/** How a long form keeps its input over a restart. */
export interface FormDraftType<Draft> {
  schema: z.ZodType<Draft>;
  /** Whether the form's item was saved. The app can stop between that and the removal of the draft. */
  isRecorded(draft: Draft, documents: Workspace['documents']): boolean;
}

async function readFormDraft<Draft>(
  workspace: Workspace,
  name: string,
  type: FormDraftType<Draft>,
) {
  const draft = await workspace.drafts.read(name, type.schema);
  await workspace.waitUntilCacheLoaded();
  return draft && !type.isRecorded(draft, workspace.documents) ? draft : undefined;
}

/** The input that the form `name` had when the app stopped. A toast announces it. */
export function useRestoredDraft<Draft>(name: string, type: FormDraftType<Draft>) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showToast } = useFeedback();
  const [result, setResult] = useState<{ name: string; draft: Draft | undefined }>();

  const restoreDraft = useEffectEvent((draft: Draft | undefined) => {
    setResult({ name, draft });
    if (draft) showToast({ message: t('common.draftRestored') });
  });

  useEffect(() => {
    let isCurrent = true;
    // `Drafts.read` has already reported an unreadable draft.
    void readFormDraft(workspace, name, type)
      .catch(() => undefined)
      .then((draft) => isCurrent && restoreDraft(draft));
    return () => {
      isCurrent = false;
    };
  }, [workspace, name, type]);

  return { isLoading: result?.name !== name, draft: result?.draft };
}

/**
 * Stores `draft` whenever it changes, and removes it when it is null. Call `removeDraft` after a save or a discard.
 * Without `name`, it stores nothing.
 */
export function useDraftStorage(name: string | undefined, draft: object | null) {
  const { drafts } = useWorkspace();
  // The form still holds its input after a failed write, and its save reports a full storage.
  function writeDraft(value: object | null): void {
    if (name) drafts.write(name, value).catch(() => undefined);
  }
  const writeCurrentDraft = useEffectEvent(() => writeDraft(draft));
  const draftJson = JSON.stringify(draft);
  useEffect(() => writeCurrentDraft(), [draftJson]);
  return { removeDraft: () => writeDraft(null) };
}
