import { productCreate, productUpdate } from './productItems';

export * from './documents';
export * from './product';
export * from './productItems';
export * from './productLists';
export * from './ProductSearchIndex';
export * from './variants';

export const catalogItemTypes = {
  'product.create': productCreate,
  'product.update': productUpdate,
};

export type CatalogErrorCode = 'invalid_presentation_count';
