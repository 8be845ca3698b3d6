import { getHeldMoney, type Cart, type CentsByMethod } from '@marchante/domain';

import { listCarts, readMemberCarts } from '@/store/checkout/cartDraft';
import { createCartStore } from '@/store/checkout/cartStore';

import { useCart } from './useCart';
import { useWorkspace } from '../appContext';

const sumHeldMoney = (carts: readonly Cart[]) =>
  getHeldMoney(carts.flatMap(({ payments }) => payments));

/** The cash taken for the current and the held carts, which no shift counts until their sales are saved. */
export function useUnfinishedCash(): number {
  return useCart((state) => sumHeldMoney(listCarts(state)).cash ?? 0);
}

/** Returns a reader of the money that any member of this phone has taken for unfinished sales. */
export function useUnfinishedMoneyReader(): (memberId: string) => Promise<CentsByMethod> {
  const workspace = useWorkspace();
  return async (memberId) => {
    const cartState =
      memberId === workspace.member.id && workspace.getSingleton(createCartStore).getState();
    const isInMemory = cartState && cartState.isLoaded;
    return sumHeldMoney(
      isInMemory ? listCarts(cartState) : await readMemberCarts(workspace, memberId),
    );
  };
}
