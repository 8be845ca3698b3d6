import { ONE_UNIT, type Milli, type StoreDocument, isMeasuredKind } from '@marchante/domain';
import { useState } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { createCountDraftStore } from '@/store/inventory/countDraftStore';

import { useWorkspace } from '../appContext';
import { useScanFeedback } from './useScanFeedback';

type Product = StoreDocument<'products'>;

/** The ways to count a product in one zone. */
export function useCountEntry(zoneKey: string) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { refuseInput, reportFailure, createScanHandler } = useScanFeedback();
  const [keypadProduct, setKeypadProduct] = useState<Product>();
  /** The product last scanned or searched for. */
  const [foundProductId, setFoundProductId] = useState<string>();
  const draft = workspace.getSingleton(createCountDraftStore).getState();

  const addQuantity = (product: Product, deltaMilli: number) =>
    reportFailure(draft.addQuantity(zoneKey, product.id, deltaMilli));

  /** Adds `factorMilli`, or asks for the quantity when it is undefined. */
  function countFoundProduct(product: Product, factorMilli?: Milli): void {
    if (!product.tracksStock) return refuseInput(t('inventory.untracked', { name: product.name }));
    setFoundProductId(product.id);
    if (factorMilli === undefined) setKeypadProduct(product);
    else addQuantity(product, factorMilli);
  }

  return {
    keypadProduct,
    foundProductId,
    addQuantity,
    countFoundProduct,
    openKeypad: setKeypadProduct,
    closeKeypad: () => setKeypadProduct(undefined),
    stepQuantity: (product: Product, step: 1 | -1) => addQuantity(product, step * ONE_UNIT),
    setQuantity: (product: Product, quantityMilli: number) =>
      reportFailure(draft.setQuantity(zoneKey, product.id, quantityMilli)),
    removeLine: (product: Product) => reportFailure(draft.removeLines(zoneKey, [product.id])),
    discardCount: () => reportFailure(draft.discardCount(zoneKey)),
    scanBarcode: createScanHandler(({ product, presentation: { kind, factorMilli } }) =>
      countFoundProduct(product, isMeasuredKind(kind) ? undefined : factorMilli),
    ),
  };
}

export type CountEntry = ReturnType<typeof useCountEntry>;
