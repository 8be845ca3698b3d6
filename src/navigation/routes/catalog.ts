import { LABEL_ACCESS, type Trade } from '@marchante/domain';

import type { LabelSource } from '@/hooks/labels/useLabelSelection';
import { CatalogScreen } from '@/screens/catalog/CatalogScreen';
import { ProductEditorScreen } from '@/screens/catalog/ProductEditorScreen';
import { QuickPricesScreen } from '@/screens/catalog/QuickPricesScreen';
import { StarterProductsScreen } from '@/screens/catalog/starter/StarterProductsScreen';
import { TradeScreen } from '@/screens/catalog/starter/TradeScreen';
import { LabelsScreen } from '@/screens/labels/LabelsScreen';

import type { RouteTable } from '../routeTable';

export interface CatalogParams {
  Catalog: undefined;
  /** A variant opens its model. `showsVariant` also shows that variant at the top. */
  ProductEditor: { productId?: string; showsVariant?: boolean; barcode?: string } | undefined;
  QuickPrices: undefined;
  Labels: LabelSource;
  Trade: undefined;
  StarterProducts: { trades: Trade[] };
}

export const catalogRoutes: RouteTable<CatalogParams> = {
  Catalog: { component: CatalogScreen, permission: 'editCatalog' },
  ProductEditor: { component: ProductEditorScreen, permission: 'editCatalog' },
  QuickPrices: { component: QuickPricesScreen, permission: 'editCatalog' },
  Labels: { component: LabelsScreen, ...LABEL_ACCESS },
  Trade: { component: TradeScreen, permission: 'editCatalog' },
  StarterProducts: { component: StarterProductsScreen, permission: 'editCatalog' },
};
