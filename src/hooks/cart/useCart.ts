import { useStore } from 'zustand';

import { createCartStore, type SaleDraftState } from '@/store/cart/cartStore';

import { useWorkspace } from '../appContext';

export const useSaleDraftStore = () => useWorkspace().getSingleton(createCartStore);

/** Renders again only when the selection changes. */
export function useCart<Selection>(select: (state: SaleDraftState) => Selection): Selection {
  return useStore(useSaleDraftStore(), select);
}
