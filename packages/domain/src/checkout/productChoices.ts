import { getModelId } from '../catalog/variants';
import { groupBy } from '../core/arrays';
import type { StoreDocument } from '../documents/types';

/** One tile or search result: a product, or a model whose variant is still to be picked. */
export interface ProductChoice {
  name: string;
  /** For a model, the first of `products`. */
  product: StoreDocument<'products'>;
  /** The product alone, or the model's listed variants. A search lists those that match it best. */
  products: StoreDocument<'products'>[];
  variantGroupId: string | null;
}

/** Collapses the variants of each model into one choice. A model's only listed variant stays a product. */
export function getProductChoices(products: readonly StoreDocument<'products'>[]): ProductChoice[] {
  const groups = groupBy(products, getModelId);
  return [...groups.values()].flatMap((group) => {
    const [product] = group;
    if (!product) return [];
    const variant = group.length > 1 ? product.variant : null;
    return {
      name: variant?.groupName ?? product.name,
      product,
      products: group,
      variantGroupId: variant?.groupId ?? null,
    };
  });
}
