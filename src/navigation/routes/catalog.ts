import { CatalogScreen } from '@/screens/catalog/CatalogScreen';
import { ProductEditorScreen } from '@/screens/catalog/ProductEditorScreen';
import { QuickPricesScreen } from '@/screens/catalog/QuickPricesScreen';
import { CatalogImportScreen } from '@/screens/transfer/CatalogImportScreen';
import { DataExportScreen } from '@/screens/transfer/DataExportScreen';

import type { RouteTable } from '../routeTable';

export interface CatalogParams {
  Catalog: undefined;
  ProductEditor: { productId?: string; barcode?: string } | undefined;
  QuickPrices: undefined;
  CatalogImport: undefined;
  DataExport: undefined;
}

export const catalogRoutes: RouteTable<CatalogParams> = {
  Catalog: { component: CatalogScreen, permission: 'editCatalog' },
  ProductEditor: { component: ProductEditorScreen, permission: 'editCatalog' },
  QuickPrices: { component: QuickPricesScreen, permission: 'editCatalog' },
  CatalogImport: { component: CatalogImportScreen, permission: 'editCatalog' },
  DataExport: { component: DataExportScreen, permission: 'manageStore' },
};
