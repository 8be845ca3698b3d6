import { createBarcodeIndex, type BarcodeMatch } from '@/store/catalog/barcodeIndex';

import { useWorkspace } from '../appContext';

export type { BarcodeMatch };

export function useBarcodeLookup(): (text: string) => BarcodeMatch | undefined {
  return useWorkspace().getSingleton(createBarcodeIndex).findByBarcode;
}
