import { useTranslation } from 'react-i18next';

import { exportCloses } from '@/store/importExport/exportCloses';
import { exportCustomers } from '@/store/importExport/exportCustomers';
import { exportProducts } from '@/store/importExport/exportProducts';
import { exportSales, isMonthCached } from '@/store/importExport/exportSales';

import { useWorkspace } from '../appContext';
import { useFormat } from '../useFormat';

const EXPORTERS = {
  products: exportProducts,
  sales: exportSales,
  customers: exportCustomers,
  closes: exportCloses,
};

export type ExportKind = keyof typeof EXPORTERS;

/** `month` is `YYYY-MM`, and selects the sales. */
export function useDataExport(month: string) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { getToday } = useFormat();
  return {
    isMonthCached: isMonthCached(workspace, month),
    async shareExport(kind: ExportKind): Promise<void> {
      const baseName = t(`importExport.export.kinds.${kind}.fileName`);
      await workspace.services.sharing.shareFile({
        fileName: `${baseName}-${kind === 'sales' ? month : getToday()}.csv`,
        mimeType: 'text/csv',
        content: await EXPORTERS[kind](workspace, t, month),
      });
    },
  };
}
