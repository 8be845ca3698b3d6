import {
  barcodeSchema,
  BASE_PRESENTATION_KINDS,
  buildNewCost,
  buildNewProductDetails,
  buildNewProductLine,
  type NewProductForm,
} from '@marchante/domain';

import { useTranslation } from '@/i18n/useTranslation';

import { useCheckoutActions } from './useCheckout';
import { useWorkspace } from '../appContext';
import { useAction } from '../useAction';

/** Sells something that the catalog lacks, as a new product or as an open-price line. */
export function useNewProduct(barcode: string | null) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { addProduct, addPricedLine } = useCheckoutActions();
  const { createId } = workspace.services.device;

  async function createProduct(form: NewProductForm, label: string): Promise<void> {
    // A scanner also reads QR codes, whose text can be too long for a barcode.
    const validBarcode = barcodeSchema.safeParse(barcode).data ?? null;
    const { entityId } = await workspace.submit('product.create', createId(), {
      details: buildNewProductDetails(form, { id: createId(), label }, validBarcode),
      cost: buildNewCost(form.cost, createId),
      startingStockMilli: null,
    });
    const product = workspace.documents.getDocument('products', entityId);
    if (product) addProduct(product);
  }

  return useAction(async (form: NewProductForm, savesToCatalog: boolean) => {
    const label = t(`catalog.kinds.${BASE_PRESENTATION_KINDS[form.baseUnit]}`);
    if (savesToCatalog) return createProduct(form, label);
    return addPricedLine(buildNewProductLine(form, { id: createId(), label }, barcode));
  }, 'inline');
}
