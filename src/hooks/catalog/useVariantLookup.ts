import { createVariantIndex } from '@/store/catalog/productIndex';

import { useIndex } from '../useIndex';

export const useVariantLookup = () => useIndex(createVariantIndex);
