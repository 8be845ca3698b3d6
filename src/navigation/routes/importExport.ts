import { CatalogImportScreen } from '@/screens/importExport/CatalogImportScreen';
import { DataExportScreen } from '@/screens/importExport/DataExportScreen';

import type { RouteTable } from '../routeTable';

export interface ImportExportParams {
  CatalogImport: undefined;
  DataExport: undefined;
}

export const importExportRoutes: RouteTable<ImportExportParams> = {
  CatalogImport: { component: CatalogImportScreen, permission: 'editCatalog' },
  DataExport: { component: DataExportScreen, permission: 'manageStore' },
};
