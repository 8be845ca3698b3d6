import {
  barcodeSchema,
  buildNewProductDetails,
  buildUnlistedLine,
  normalizeBarcode,
  ZERO_MILLI,
  type NewProductForm,
} from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { useCheckoutActions } from './useCheckout';
import { useWorkspace } from '../appContext';
import { useAction } from '../useAction';

/** Sells something that the catalog lacks, as a new product or as an open-price line. */
export function useNewProduct(barcode: string | null) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { addProduct, addPricedLine } = useCheckoutActions();
  const { createId } = workspace.services.device;
  const label = t('checkout.newProduct.pieceLabel');

  async function createProduct(form: NewProductForm): Promise<void> {
    // A scanner also reads QR codes, whose text can be too long for a barcode.
    const validBarcode = barcodeSchema.safeParse(barcode).data ?? null;
    const { entityId } = await workspace.submit('product.create', createId(), {
      details: buildNewProductDetails(form, { id: createId(), label }, validBarcode),
      cost: null,
      startingStockMilli: ZERO_MILLI,
    });
    const product = workspace.documents.getDocument('products', entityId);
    if (product) addProduct(product);
  }

  return useAction(async (form: NewProductForm, savesToCatalog: boolean) => {
    if (savesToCatalog) return createProduct(form);
    const line = { id: createId(), name: form.name, unitPriceCents: form.price };
    const unlistedBarcode = barcode ? normalizeBarcode(barcode) : undefined;
    return addPricedLine(buildUnlistedLine({ ...line, presentationLabel: label, unlistedBarcode }));
  }, 'inline');
}
