import { createScaleCodeIndex } from '@/store/catalog/productIndex';

import { useIndex } from '../useIndex';

export const useScaleCodeLookup = () => useIndex(createScaleCodeIndex);
