import { useTranslation } from '@/i18n/useTranslation';
import { exportWorkbook } from '@/store/accounting/exportWorkbook';
import { isMonthCached } from '@/store/accounting/monthRecords';
import { XLSX_MIME_TYPE } from '@/store/accounting/xlsx';

import { useWorkspace } from '../appContext';

/** `month` is `YYYY-MM`. */
export function useWorkbookExport(month: string) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  return {
    isCached: isMonthCached(workspace, month),
    async shareWorkbook(): Promise<void> {
      await workspace.services.sharing.shareFile({
        fileName: `${t('accounting.fileName')}-${month}.xlsx`,
        mimeType: XLSX_MIME_TYPE,
        content: await exportWorkbook(workspace, t, month),
      });
    },
  };
}
