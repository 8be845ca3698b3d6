import { getProductChoices, type ProductChoice, type StoreDocument } from '@marchante/domain';
import { useMemo } from 'react';

import { useProductList, type ProductFilter } from './useProductList';
import { useMatchChoices } from './useProductSearch';
import { useVariantLookup } from './useVariantLookup';

const NO_PRODUCTS: StoreDocument<'products'>[] = [];

/** The rows of the Productos tab: one for each product or model. */
export function useCatalogRows(query: string, filter: ProductFilter): ProductChoice[] {
  const products = useProductList(query, filter);
  const findVariants = useVariantLookup();
  const isSearchingOffered = query.trim() !== '' && filter !== 'archived';
  const matchChoices = useMatchChoices(isSearchingOffered ? products : NO_PRODUCTS);

  return useMemo(() => {
    if (isSearchingOffered) return matchChoices;
    const choices = getProductChoices(products);
    if (filter !== 'archived') return choices;
    // The archived variants of a model that is still sold are restored one by one.
    return choices.flatMap((choice) =>
      choice.variantGroupId && findVariants(choice.variantGroupId).length > 0
        ? choice.products.flatMap((product) => getProductChoices([product]))
        : choice,
    );
  }, [isSearchingOffered, matchChoices, products, filter, findVariants]);
}
