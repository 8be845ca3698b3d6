import { hasMainColumns, type ImportAnswers, type ImportKind } from '@marchante/domain';
import { useEffect, useMemo, useState } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import {
  buildImportSource,
  hasImportChoices,
  storeImportChoices,
  type ImportSource,
} from '@/store/importExport/importChoices';
import { ImportPlanner } from '@/store/importExport/ImportPlanner';
import { readLastImport, type LastImport } from '@/store/importExport/lastImport';
import type { ImportPlan } from '@/store/importExport/planStoreImport';
import { saveImport } from '@/store/importExport/saveImport';
import { undoImport } from '@/store/importExport/undoImport';

import { useWorkspace } from '../appContext';
import { useAction } from '../useAction';
import { useFeedback } from '../useFeedback';

export { hasImportChoices };
export type { ImportPlan, ImportSource, LastImport };

/** Long enough for the screen to draw before parsing or planning blocks the thread. */
const PAINT_DELAY_MS = 50;

/** `planning` precedes the review, and `replanning` precedes saving when the store has changed since. */
export type ProgressStepName = 'planning' | 'replanning' | 'saving' | 'undoing';

export type ImportState =
  | { step: 'start' | 'reading' }
  | { step: 'columns'; source: ImportSource }
  /** With `planningRatio`, `plan` is still that of the previous answers. */
  | { step: 'review'; source: ImportSource; plan: ImportPlan; planningRatio?: number }
  | { step: ProgressStepName; progressRatio: number }
  | { step: 'done'; plan: ImportPlan };

/** The import that can be undone. It is read again whenever `step` changes. */
function useLastImport(kind: ImportKind, step: ImportState['step']) {
  const workspace = useWorkspace();
  const [lastImport, setLastImport] = useState<LastImport>();
  useEffect(() => {
    if (step !== 'start') return;
    // A phone that cannot delete an expired record has nothing to undo either.
    readLastImport(workspace, kind).then(setLastImport, () => setLastImport(undefined));
    return () => setLastImport(undefined);
  }, [workspace, kind, step]);
  return lastImport;
}

export function useImport(kind: ImportKind) {
  const { t } = useTranslation();
  const { askConfirmation, showToast } = useFeedback();
  const workspace = useWorkspace();
  const { files, device } = workspace.services;
  const [state, setState] = useState<ImportState>({ step: 'start' });
  const lastImport = useLastImport(kind, state.step);
  const planner = useMemo(() => new ImportPlanner(workspace, t), [workspace, t]);
  useEffect(() => () => planner.cancelPlanning(), [planner]);

  async function paintState(nextState: ImportState): Promise<void> {
    setState(nextState);
    await device.sleep(PAINT_DELAY_MS);
  }

  const showProgress = (step: ProgressStepName) => (progressRatio: number) =>
    setState({ step, progressRatio });

  async function showReview(source: ImportSource): Promise<void> {
    const plan = await planner.planImport(source, showProgress('planning'));
    if (plan) setState({ step: 'review', source, plan });
  }

  const pickFile = useAction(async () => {
    const file = await files.pickFile();
    if (!file) return;
    await paintState({ step: 'reading' });
    try {
      // The parsers are large, so they stay off the start-up path.
      const { readSpreadsheet } = await import('@/store/importExport/readSpreadsheet');
      const table = await readSpreadsheet(file, kind);
      // Suppliers are not among the collections that load before the first screen.
      await workspace.waitUntilCacheLoaded();
      const source = await buildImportSource(workspace, file.name, table);
      if (hasImportChoices(source)) showToast({ message: t('common.draftRestored') });
      if (hasMainColumns(source.mapping, kind)) await showReview(source);
      else setState({ step: 'columns', source });
    } catch (error) {
      setState({ step: 'start' });
      throw error;
    }
  }, 'inline');

  const applyColumns = useAction(async (source: ImportSource) => {
    storeImportChoices(workspace, kind, source);
    await paintState({ step: 'reading' });
    await showReview(source);
  });

  /** The answer shows as chosen at once, and its plan follows. */
  async function changeAnswers(answers: Partial<ImportAnswers>): Promise<void> {
    if (state.step !== 'review') return;
    const source = { ...state.source, answers: { ...state.source.answers, ...answers } };
    storeImportChoices(workspace, kind, source);
    await paintState({ ...state, source });
    const updateReview = (changes: { plan?: ImportPlan; planningRatio: number | undefined }) =>
      setState((latest) =>
        latest.step === 'review' && latest.source === source ? { ...latest, ...changes } : latest,
      );
    const plan = await planner.planImport(source, (planningRatio) =>
      updateReview({ planningRatio }),
    );
    if (plan) updateReview({ plan, planningRatio: undefined });
  }

  const discardChoices = () => storeImportChoices(workspace, kind, null);

  const save = useAction(async (source: ImportSource) => {
    await paintState({ step: 'saving', progressRatio: 0 });
    try {
      const plan = await planner.planImport(source, showProgress('replanning'));
      if (!plan) return setState({ step: 'start' });
      await saveImport(workspace, { plan, fileName: source.fileName }, showProgress('saving'));
      discardChoices();
      setState({ step: 'done', plan });
    } catch (error) {
      // The new review holds only what is still missing.
      await showReview(source);
      throw error;
    }
  });

  const undo = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('importExport.import.undo.question'),
      message: t(`importExport.import.${kind}.undoMessage`),
      confirmLabel: t('importExport.import.undo.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await paintState({ step: 'undoing', progressRatio: 0 });
    try {
      await workspace.waitUntilCacheLoaded();
      await undoImport(workspace, kind, showProgress('undoing'));
      showToast({ message: t('importExport.import.undo.done') });
    } finally {
      setState({ step: 'start' });
    }
  });

  return {
    state,
    lastImport,
    pickFile,
    editColumns: (source: ImportSource) => setState({ step: 'columns', source }),
    applyColumns: applyColumns.run,
    changeAnswers,
    discardChoices,
    saveSource: save.run,
    undoLastImport: undo.run,
  };
}
