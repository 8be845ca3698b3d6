import {
  DEFAULT_IMPORT_ANSWERS,
  hasMainColumns,
  type ImportAnswers,
  type ImportInput,
  type ImportKind,
} from '@marchante/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readLastImport, type LastImport } from '@/store/importExport/lastImport';
import { planStoreImport, type ImportPlan } from '@/store/importExport/planStoreImport';
import { saveImport } from '@/store/importExport/saveImport';
import { undoImport } from '@/store/importExport/undoImport';

import { useWorkspace } from '../appContext';
import { useAction } from '../useAction';
import { useFeedback } from '../useFeedback';

export type { ImportPlan, LastImport };

/** Long enough for the screen to draw before parsing or planning holds the thread. */
const PAINT_DELAY_MS = 50;

export interface ImportSource extends ImportInput {
  fileName: string;
}

export type ImportState =
  | { step: 'start' | 'reading' }
  | { step: 'columns'; source: ImportSource }
  | { step: 'review'; source: ImportSource; plan: ImportPlan }
  | { step: 'saving' | 'undoing'; progressRatio: number }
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

  async function paintState(nextState: ImportState): Promise<void> {
    setState(nextState);
    await device.sleep(PAINT_DELAY_MS);
  }

  const showReview = (source: ImportSource) =>
    setState({ step: 'review', source, plan: planStoreImport(workspace, source, t) });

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
      const mapping = table.detectedMapping;
      const source = { fileName: file.name, table, mapping, answers: DEFAULT_IMPORT_ANSWERS };
      if (hasMainColumns(mapping, kind)) showReview(source);
      else setState({ step: 'columns', source });
    } catch (error) {
      setState({ step: 'start' });
      throw error;
    }
  }, 'inline');

  const applyColumns = useAction(async (source: ImportSource) => {
    await paintState({ step: 'reading' });
    showReview(source);
  });

  /** The answer shows as chosen at once, and its plan follows. */
  async function changeAnswers(answers: Partial<ImportAnswers>): Promise<void> {
    if (state.step !== 'review') return;
    const source = { ...state.source, answers: { ...state.source.answers, ...answers } };
    await paintState({ ...state, source });
    const plan = planStoreImport(workspace, source, t);
    setState((latest) =>
      latest.step === 'review' && latest.source === source ? { ...latest, plan } : latest,
    );
  }

  const save = useAction(async (source: ImportSource) => {
    await paintState({ step: 'saving', progressRatio: 0 });
    try {
      // Planned again, because another phone can have changed the store since the review.
      const plan = planStoreImport(workspace, source, t);
      await saveImport(workspace, { plan, fileName: source.fileName }, (progressRatio) =>
        setState({ step: 'saving', progressRatio }),
      );
      setState({ step: 'done', plan });
    } catch (error) {
      // The new review holds only what is still missing.
      showReview(source);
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
      await undoImport(workspace, kind, (progressRatio) =>
        setState({ step: 'undoing', progressRatio }),
      );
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
    saveSource: save.run,
    undoLastImport: undo.run,
  };
}
