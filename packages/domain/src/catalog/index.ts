import { barcodeBatchCreate } from './labels';
import { productBatchCreate, productCreate, productUpdate } from './productItems';

export * from './categories';
export * from './colorPhotos';
export * from './labels';
export * from './pictograms';
export * from './presentationPrices';
export * from './pricing';
export * from './productChanges';
export * from './productForm';
export * from './productFormChanges';
export * from './productFormValues';
export * from './productItems';
export * from './productLists';
export * from './search/ProductSearchIndex';
export * from './taxRateSuggestion';
export * from './starterProducts';
export * from './variants';

export const catalogItemTypes = {
  'product.create': productCreate,
  'product.update': productUpdate,
  'productBatch.create': productBatchCreate,
  'barcodeBatch.create': barcodeBatchCreate,
};
