import type { StoreDocument } from '@marchante/domain';

import { useTranslation } from '@/i18n/useTranslation';

import { useFeedback } from '../useFeedback';
import { useFloorPlanActions } from './useFloorPlan';
import { useScanFeedback } from './useScanFeedback';

type Product = StoreDocument<'products'>;

/** Adds products to a zone and removes them. Each change offers Undo. */
export function useZoneAssignment(zoneId: string) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { setZoneAssignment } = useFloorPlanActions();
  const { refuseInput, reportFailure, createScanHandler } = useScanFeedback();

  function changeAssignment(products: Product[], isAssigned: boolean): void {
    const productIds = products.map((product) => product.id);
    const message = t(isAssigned ? 'inventory.zone.added' : 'inventory.zone.removed', {
      count: products.length,
      name: products[0]?.name,
    });
    const undo = () => reportFailure(setZoneAssignment(zoneId, productIds, !isAssigned));
    reportFailure(
      setZoneAssignment(zoneId, productIds, isAssigned).then(() =>
        showToast({ message, action: { label: t('common.undo'), onPress: undo } }),
      ),
    );
  }

  function addProducts(products: Product[]): void {
    const newProducts = products.filter((product) => !product.zoneIds.includes(zoneId));
    if (newProducts.length > 0) changeAssignment(newProducts, true);
    else showToast({ message: t('inventory.zone.alreadyAdded', { count: products.length }) });
  }

  function addProduct(product: Product): void {
    if (product.tracksStock) addProducts([product]);
    else refuseInput(t('inventory.untracked', { name: product.name }));
  }

  return {
    addProducts,
    addProduct,
    addBarcode: createScanHandler(({ product }) => addProduct(product)),
    removeProduct: (product: Product) => changeAssignment([product], false),
  };
}
