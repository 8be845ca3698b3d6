import {
  addBusinessDays,
  canHaveLabel,
  DAY_MS,
  getDeliveryLabelCounts,
  listLabelBarcodes,
  type LabelCounts,
  type StoreDocument,
} from '@marchante/domain';
import { useMemo, useState } from 'react';

import { useWorkspace } from '../appContext';
import { useSortedProducts } from '../catalog/useSortedProducts';
import { useFormat } from '../useFormat';

type Product = StoreDocument<'products'>;

const RECENT_DAY_COUNT = 7;

/** The products that start selected: those of a delivery, or the given ones. */
export type LabelSource = { purchaseOrderId: string } | { productIds: string[] } | undefined;

/** The catalog's products that are likely to need a label, by name. */
export function useLabelGroups() {
  const { clock } = useWorkspace();
  const { getDate, getToday } = useFormat();
  const sortedProducts = useSortedProducts();
  return useMemo(() => {
    const products = sortedProducts.filter(canHaveLabel);
    // Finding a business date is slow, so older changes are dropped by their time first.
    const oldestMs = clock.getTimeMs() - (RECENT_DAY_COUNT + 1) * DAY_MS;
    const listChangedSince = (businessDate: string) =>
      products.filter(
        ({ priceChangedAtMs = 0 }) =>
          priceChangedAtMs > oldestMs && getDate(priceChangedAtMs) >= businessDate,
      );
    return {
      changedToday: listChangedSince(getToday()),
      changedRecently: listChangedSince(addBusinessDays(getToday(), 1 - RECENT_DAY_COUNT)),
      uncoded: products.filter((product) => listLabelBarcodes(product).length === 0),
    };
  }, [sortedProducts, clock, getDate, getToday]);
}

export function useLabelSelection(source: LabelSource) {
  const { documents } = useWorkspace();
  const sortedProducts = useSortedProducts();
  const [counts, setCounts] = useState<LabelCounts>(() => {
    if (!source) return new Map();
    if ('productIds' in source) return new Map(source.productIds.map((id) => [id, 1]));
    const order = documents.getDocument('purchaseOrders', source.purchaseOrderId);
    return getDeliveryLabelCounts(order?.receipt?.lines ?? [], documents);
  });
  const products = useMemo(
    () => sortedProducts.filter((product) => counts.has(product.id) && canHaveLabel(product)),
    [sortedProducts, counts],
  );

  /** A count of 0 removes the product. */
  function updateCounts(targets: readonly Product[], getCount: (count: number) => number): void {
    setCounts((current) => {
      const next = new Map(current);
      for (const { id } of targets) {
        const count = getCount(current.get(id) ?? 0);
        if (count > 0) next.set(id, count);
        else next.delete(id);
      }
      return next;
    });
  }

  const labelCount = products.reduce((sum, { id }) => sum + (counts.get(id) ?? 0), 0);
  return { counts, products, labelCount, updateCounts };
}

export type LabelSelection = ReturnType<typeof useLabelSelection>;
