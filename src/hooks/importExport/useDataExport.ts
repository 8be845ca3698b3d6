import { useTranslation } from '@/i18n/useTranslation';
import { buildAllShiftsQuery, exportCloses } from '@/store/importExport/exportCloses';
import { exportCustomers } from '@/store/importExport/exportCustomers';
import { buildAllLayawaysQuery, exportLayaways } from '@/store/importExport/exportLayaways';
import { exportProducts } from '@/store/importExport/exportProducts';
import { buildMonthSalesQuery, exportSales } from '@/store/importExport/exportSales';

import { useWorkspace } from '../appContext';
import { useFormat } from '../useFormat';

const EXPORTERS = {
  products: exportProducts,
  sales: exportSales,
  customers: exportCustomers,
  layaways: exportLayaways,
  closes: exportCloses,
};

export type ExportKind = keyof typeof EXPORTERS;

/** `month` is `YYYY-MM`, and selects the sales. */
export function useDataExport(month: string) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { getToday } = useFormat();
  const isCachedByKind: Record<ExportKind, boolean> = {
    products: true,
    customers: true,
    sales: workspace.queries.isCached(buildMonthSalesQuery(workspace, month)),
    layaways: workspace.queries.isCached(buildAllLayawaysQuery(workspace)),
    closes: workspace.queries.isCached(buildAllShiftsQuery(workspace)),
  };
  return {
    isCachedByKind,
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
