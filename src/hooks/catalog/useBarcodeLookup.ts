import { createBarcodeIndex, type BarcodeMatch } from '@/store/catalog/barcodeIndex';

import { useIndex } from '../useIndex';

export type { BarcodeMatch };

export const useBarcodeLookup = () => useIndex(createBarcodeIndex);
