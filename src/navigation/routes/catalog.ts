import type { RouteTable } from '../routeTable';

export interface CatalogParams {
  Catalog: undefined;
  ProductEditor: { productId?: string; barcode?: string } | undefined;
  QuickPrices: undefined;
  CatalogImport: undefined;
  DataExport: undefined;
}

export const catalogRoutes: RouteTable<CatalogParams> = {};
