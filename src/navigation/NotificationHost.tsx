import { hasFeature, type Plan, type PushMessage } from '@marchante/domain';
import { StackActions, useNavigation } from '@react-navigation/native';

import { useSessionStage } from '@/hooks/account/useSessionStage';
import {
  useNotificationDisplay,
  useNotificationPress,
} from '@/hooks/notifications/useNotifications';
import { useStoreProfile } from '@/hooks/useDocuments';

import type { RouteName } from './routes';
import { useMemberRoutes } from './useMemberRoutes';

function getDestination(message: PushMessage, plan: Plan): { name: RouteName; params?: object } {
  const hasInventory = hasFeature(plan, 'inventory');
  switch (message.type) {
    case 'lowStock':
      return hasInventory
        ? { name: 'ProductStock', params: { productId: message.productId } }
        : { name: 'Catalog' };
    case 'orderReceived':
      return { name: 'PurchaseOrder', params: { purchaseOrderId: message.purchaseOrderId } };
    case 'itemRejected':
      return { name: 'PendingUploads' };
    case 'memberItemRejected':
      return { name: 'RejectedItems' };
    case 'planPaymentRefused':
      return { name: 'Plan' };
    case 'summary': {
      const lists = {
        lowStock: hasInventory ? 'Inventory' : 'Catalog',
        orderReceived: 'PurchaseOrders',
        itemRejected: 'PendingUploads',
        memberItemRejected: 'RejectedItems',
        planPaymentRefused: 'Plan',
      } as const;
      return { name: lists[message.eventType] };
    }
  }
}

function NotificationNavigator() {
  const navigation = useNavigation();
  const { plan } = useStoreProfile();
  const { tabRoutes, stackRoutes } = useMemberRoutes();

  useNotificationPress((message) => {
    const { name, params } = getDestination(message, plan);
    if (tabRoutes.some(([routeName]) => routeName === name))
      navigation.dispatch(StackActions.popTo('Tabs', { screen: name }));
    else if (stackRoutes.some(([routeName]) => routeName === name))
      navigation.dispatch(StackActions.push(name, params));
  });
  return null;
}

/** Shows notifications and opens the screen of a pressed one. On a locked phone the press waits for the PIN. */
export function NotificationHost() {
  const stage = useSessionStage();
  useNotificationDisplay();
  return stage === 'active' ? <NotificationNavigator /> : null;
}
