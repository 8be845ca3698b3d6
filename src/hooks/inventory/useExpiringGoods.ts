import { listExpiringGoods } from '@marchante/domain';
import { useMemo } from 'react';

import { useDocumentReader } from './useDocumentReader';
import { useDocuments } from '../useDocuments';
import { useFormat } from '../useFormat';

const STOCK_COLLECTIONS = ['stock'] as const;

export function useExpiringGoods() {
  const products = useDocuments('products');
  const documents = useDocumentReader(STOCK_COLLECTIONS);
  const today = useFormat().getToday();
  return useMemo(
    () => listExpiringGoods({ products, today }, documents),
    [products, today, documents],
  );
}
