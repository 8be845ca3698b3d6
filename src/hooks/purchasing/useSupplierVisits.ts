import {
  listSupplierDebts,
  listTomorrowVisits,
  planSupplierVisits,
  type StoreDocument,
} from '@marchante/domain';
import { useMemo } from 'react';

import { readSuggestionSources } from '@/store/purchasing/suggestionSources';

import { useWorkspace } from '../appContext';
import { useDocumentReader } from '../inventory/useDocumentReader';
import { useDocuments } from '../useDocuments';

const VISIT_COLLECTIONS = [
  'suppliers',
  'purchaseOrders',
  'products',
  'stock',
  'stockMovements',
  'costVersions',
] as const;

export function useTomorrowVisits() {
  const workspace = useWorkspace();
  const documents = useDocumentReader(VISIT_COLLECTIONS);
  return useMemo(() => {
    const suppliers = workspace.documents.getDocuments('suppliers');
    return listTomorrowVisits({ ...readSuggestionSources(workspace), suppliers }, documents);
  }, [workspace, documents]);
}

export function useSupplierVisit(supplier: StoreDocument<'suppliers'> | undefined) {
  const workspace = useWorkspace();
  const documents = useDocumentReader(VISIT_COLLECTIONS);
  return useMemo(
    () =>
      supplier && planSupplierVisits([supplier], readSuggestionSources(workspace), documents)[0],
    [supplier, workspace, documents],
  );
}

export function useSupplierDebts() {
  const orders = useDocuments('purchaseOrders');
  return useMemo(() => listSupplierDebts(orders), [orders]);
}
