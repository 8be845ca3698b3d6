import { productBatchCreate, productCreate, productUpdate } from './productItems';

export * from './documents';
export * from './pricing';
export * from './product';
export * from './productChanges';
export * from './productForm';
export * from './productFormChanges';
export * from './productFormValues';
export * from './productItems';
export * from './productLists';
export * from './ProductSearchIndex';
export * from './variants';
export * from '../transfer';

export const catalogItemTypes = {
  'product.create': productCreate,
  'product.update': productUpdate,
  'productBatch.create': productBatchCreate,
};

export type CatalogErrorCode =
  | 'invalid_presentation_count'
  | 'barcode_in_use'
  | 'file_too_large'
  | 'file_too_many_rows'
  | 'file_empty'
  | 'file_unreadable'
  | 'file_unsupported_encoding'
  | 'file_several_tables'
  | 'file_unclosed_quote';
