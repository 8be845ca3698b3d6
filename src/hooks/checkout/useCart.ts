import { useStore } from 'zustand';

import { createCartStore, type CartState } from '@/store/checkout/cartStore';

import { useWorkspace } from '../appContext';

export const useMemberCartStore = () => useWorkspace().getSingleton(createCartStore);

/** Renders again only when the selection changes. */
export function useCart<Selection>(select: (state: CartState) => Selection): Selection {
  return useStore(useMemberCartStore(), select);
}
