import { endSubscription, readLiveSubscriptions } from './checkSubscription';
import { platformAccessToken } from '../mercadoPago/settings';

/** The `secrets` option of a function that reads or changes subscriptions. */
export const billingSecrets = [platformAccessToken];

/** Stops every future charge of a store. It calls Mercado Pago only when there is one to stop. */
export async function cancelStoreSubscription(storeId: string): Promise<void> {
  for (const { id, providerStatus } of await readLiveSubscriptions(storeId))
    if (providerStatus !== 'cancelled') await endSubscription({ storeId, id });
}
