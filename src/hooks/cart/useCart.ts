import { useStore } from 'zustand';

import { createCartStore, type CartState } from '@/store/cart/cartStore';

import { useWorkspace } from '../appContext';

export const useCartStore = () => useWorkspace().getSingleton(createCartStore);

/** Renders again only when the selection changes. */
export function useCart<Selection>(select: (state: CartState) => Selection): Selection {
  return useStore(useCartStore(), select);
}
