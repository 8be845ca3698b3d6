import { createEmptyCart, type Cart } from '@marchante/domain';
import { createStore } from 'zustand/vanilla';

import type { Workspace } from '../Workspace';

export interface CartState {
  cart: Cart;
  /** Starts a new sale with an empty cart. */
  clearCart(): void;
  setCustomer(customerId: string | null): void;
}

export function createCartStore(workspace: Workspace) {
  const { createId } = workspace.services.device;
  return createStore<CartState>((set) => ({
    cart: createEmptyCart(createId()),
    clearCart: () => set({ cart: createEmptyCart(createId()) }),
    setCustomer: (customerId) => set(({ cart }) => ({ cart: { ...cart, customerId } })),
  }));
}
