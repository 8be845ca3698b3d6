import { getOfferId } from './orderLink';
import type { Cents } from '../core/units';
import type { StoreDocument } from '../documents/types';
import { getPresentations, type Presentation, type ProductDetails } from '../shapes/product';

export interface PublicPresentation extends Pick<Presentation, 'label' | 'kind' | 'factorMilli'> {
  offerId: string;
  /** Null for an open price. */
  priceCents: Cents | null;
}

/** All that the storefront knows about a product: no cost, barcode or stock figure. */
export interface PublicProduct extends Pick<
  ProductDetails,
  'name' | 'category' | 'variant' | 'pictogram' | 'photoId'
> {
  id: string;
  presentations: PublicPresentation[];
  hasDeposit: boolean;
  tracksStock: boolean;
  /** Also true while the stock is unknown. */
  hasStock: boolean;
}

export const isPublicProduct = (product: StoreDocument<'products'>) =>
  product.isPublished && !product.isArchived && !product.isDeleted;

function toPublicProduct(product: StoreDocument<'products'>, hasStock: boolean): PublicProduct {
  const { id, name, category, variant, pictogram, photoId, tracksStock } = product;
  const presentations = getPresentations(product).map((presentation) => ({
    offerId: getOfferId(id, presentation),
    label: presentation.label,
    kind: presentation.kind,
    factorMilli: presentation.factorMilli,
    priceCents: product.isOpenPrice || product.isBillPayment ? null : presentation.priceCents,
  }));
  const hasDeposit = Boolean(product.depositCents);
  return {
    id,
    name,
    category,
    variant,
    pictogram,
    photoId,
    presentations,
    hasDeposit,
    tracksStock,
    hasStock,
  };
}

export interface CatalogChanges {
  /** Tombstones included. */
  products: readonly StoreDocument<'products'>[];
  /** Includes the stock of each product that enters the public catalog. */
  stock: readonly StoreDocument<'stock'>[];
}

/** Returns the public products by id after `changes`. Applying the same changes again has no effect. */
export function applyCatalogChanges(
  current: ReadonlyMap<string, PublicProduct>,
  changes: CatalogChanges,
): Map<string, PublicProduct> {
  const products = new Map(current);
  for (const product of changes.products) {
    const hasStock = current.get(product.id)?.hasStock ?? true;
    if (isPublicProduct(product)) products.set(product.id, toPublicProduct(product, hasStock));
    else products.delete(product.id);
  }
  for (const { id, quantityMilli, isUnknown } of changes.stock) {
    const product = products.get(id);
    const hasStock = isUnknown ?? quantityMilli > 0;
    if (product && product.hasStock !== hasStock) products.set(id, { ...product, hasStock });
  }
  return products;
}
