import { DataExportScreen } from '@/screens/importExport/DataExportScreen';
import { CatalogImportScreen, CustomerImportScreen } from '@/screens/importExport/ImportScreen';

import type { RouteTable } from '../routeTable';

export interface ImportExportParams {
  CatalogImport: undefined;
  CustomerImport: undefined;
  DataExport: undefined;
}

export const importExportRoutes: RouteTable<ImportExportParams> = {
  CatalogImport: { component: CatalogImportScreen, permission: 'editCatalog' },
  CustomerImport: { component: CustomerImportScreen, permission: 'editCustomers' },
  DataExport: { component: DataExportScreen, permission: 'manageStore' },
};
