import {
  buildRemovalEdits,
  groupBy,
  MAX_LIST_PRICE_EDIT_COUNT,
  sortByName,
  splitIntoChunks,
  type ListPriceEdit,
  type StoreDocument,
} from '@marchante/domain';
import { useMemo } from 'react';

import { useWorkspace } from '../appContext';
import { useDocuments } from '../useDocuments';

/** Every price list with what uses it, in order of name. */
export function usePriceListSummaries() {
  const priceLists = useDocuments('priceLists');
  const listPrices = useDocuments('listPrices');
  const customers = useDocuments('customers');
  return useMemo(() => {
    const pricesByList = groupBy(listPrices, (listPrice) => listPrice.priceListId);
    const customersByList = groupBy(
      customers.filter((customer) => !customer.isArchived),
      (customer) => customer.priceListId,
    );
    return sortByName(priceLists).map(({ id, name }) => ({
      id,
      name,
      productCount: pricesByList.get(id)?.length ?? 0,
      customerCount: customersByList.get(id)?.length ?? 0,
    }));
  }, [priceLists, listPrices, customers]);
}

/** One list's prices, by product id. */
export function useListPrices(priceListId: string): Map<string, StoreDocument<'listPrices'>> {
  const listPrices = useDocuments('listPrices');
  return useMemo(
    () =>
      new Map(
        listPrices
          .filter((listPrice) => listPrice.priceListId === priceListId)
          .map((listPrice) => [listPrice.productId, listPrice]),
      ),
    [listPrices, priceListId],
  );
}

export function usePriceListActions() {
  const workspace = useWorkspace();

  async function editListPrices(priceListId: string, edits: ListPriceEdit[]): Promise<void> {
    for (const batch of splitIntoChunks(edits, MAX_LIST_PRICE_EDIT_COUNT))
      await workspace.submit('listPrices.update', priceListId, { edits: batch });
  }

  return {
    editListPrices,

    /** Resolves with the new list's id. */
    async createPriceList(name: string): Promise<string> {
      const priceListId = workspace.services.device.createId();
      await workspace.submit('priceList.create', priceListId, { name });
      return priceListId;
    },

    renamePriceList: (priceListId: string, name: string) =>
      workspace.submit('priceList.update', priceListId, { name }),

    /** Removes the list's prices first, because every phone would otherwise keep loading them. */
    async deletePriceList(priceListId: string): Promise<void> {
      const listPrices = workspace.documents
        .getDocuments('listPrices')
        .filter((listPrice) => listPrice.priceListId === priceListId);
      await editListPrices(priceListId, buildRemovalEdits(listPrices));
      await workspace.submit('priceList.delete', priceListId, {});
    },
  };
}
