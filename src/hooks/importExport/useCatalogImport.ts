import {
  hasRequiredColumns,
  type ColumnMapping,
  type ImportPlan,
  type ImportTable,
} from '@marchante/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { submitProductChanges } from '@/store/catalog/submitProductChanges';
import { planStoreImport } from '@/store/importExport/planStoreImport';

import { useWorkspace } from '../appContext';
import { useAction } from '../useAction';

/** Long enough for the screen to draw its loading state before parsing holds the thread. */
const PAINT_DELAY_MS = 50;

export interface ImportSource {
  fileName: string;
  table: ImportTable;
  mapping: ColumnMapping;
}

export type ImportState =
  | { step: 'start' | 'reading' }
  | { step: 'columns'; source: ImportSource }
  | { step: 'preview'; source: ImportSource; plan: ImportPlan }
  | { step: 'saving'; savedCount: number; totalCount: number }
  | { step: 'done'; plan: ImportPlan };

export function useCatalogImport() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { files, device } = workspace.services;
  const [state, setState] = useState<ImportState>({ step: 'start' });

  async function showReading(): Promise<void> {
    setState({ step: 'reading' });
    await device.sleep(PAINT_DELAY_MS);
  }

  const showPreview = (source: ImportSource) =>
    setState({ step: 'preview', source, plan: planStoreImport(workspace, source, t) });

  const pickFile = useAction(async () => {
    const file = await files.pickFile();
    if (!file) return;
    await showReading();
    try {
      // The parsers are large, so they stay off the start-up path.
      const { readSpreadsheet } = await import('@/store/importExport/readSpreadsheet');
      const table = await readSpreadsheet(file);
      const source = { fileName: file.name, table, mapping: table.detectedMapping };
      if (hasRequiredColumns(source.mapping)) showPreview(source);
      else setState({ step: 'columns', source });
    } catch (error) {
      setState({ step: 'start' });
      throw error;
    }
  }, 'inline');

  const applyColumns = useAction(async (source: ImportSource) => {
    await showReading();
    showPreview(source);
  });

  const save = useAction(async (source: ImportSource) => {
    await showReading();
    // Planned again, because another phone can have added products since the preview.
    const plan = planStoreImport(workspace, source, t);
    const changes = plan.products.flatMap(({ change }) => change ?? []);
    const showProgress = (savedCount: number) =>
      setState({ step: 'saving', savedCount, totalCount: changes.length });
    showProgress(0);
    try {
      await submitProductChanges(workspace, changes, showProgress);
      setState({ step: 'done', plan });
    } catch (error) {
      // The new preview holds only what is still missing.
      showPreview(source);
      throw error;
    }
  });

  return {
    state,
    pickFile,
    editColumns: (source: ImportSource) => setState({ step: 'columns', source }),
    applyColumns: applyColumns.run,
    saveProducts: save.run,
  };
}
