import { productCreate, productUpdate } from './productItems';

export * from './documents';
export * from './product';
export * from './productItems';

export const catalogItemTypes = {
  'product.create': productCreate,
  'product.update': productUpdate,
};

export type CatalogErrorCode = 'invalid_presentation_count';
