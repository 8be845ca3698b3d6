import { useStore } from 'zustand';

import { createPriceChangeStore, reverseReplacements } from '@/store/catalog/priceChangeStore';

import { useWorkspace } from '../appContext';

export { reverseReplacements };
export type { UnfinishedPriceChange } from '@/store/catalog/priceChangeStore';

export const usePriceChange = () => useStore(useWorkspace().getSingleton(createPriceChangeStore));
