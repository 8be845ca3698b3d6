import { CatalogScreen } from '@/screens/catalog/CatalogScreen';
import { ProductEditorScreen } from '@/screens/catalog/ProductEditorScreen';
import { QuickPricesScreen } from '@/screens/catalog/QuickPricesScreen';

import type { RouteTable } from '../routeTable';

export interface CatalogParams {
  Catalog: undefined;
  /** A variant opens its model. `showsVariant` also shows that variant at the top. */
  ProductEditor: { productId?: string; showsVariant?: boolean; barcode?: string } | undefined;
  QuickPrices: undefined;
}

export const catalogRoutes: RouteTable<CatalogParams> = {
  Catalog: { component: CatalogScreen, permission: 'editCatalog' },
  ProductEditor: { component: ProductEditorScreen, permission: 'editCatalog' },
  QuickPrices: { component: QuickPricesScreen, permission: 'editCatalog' },
};
