import type { BillingBackend, BillingService } from './types';
import type { BrowserService } from '../browser/types';

/** Buys a plan through Mercado Pago's hosted subscription checkout. */
export function createMercadoPagoBilling(
  backend: BillingBackend,
  browser: BrowserService,
): BillingService {
  return {
    getPlans: () => backend.callFunction('getPlanPrices', {}),

    async purchase(planId, payerEmail) {
      const { plan, checkout } = await backend.callFunction('startPlanPurchase', {
        plan: planId,
        payerEmail,
      });
      if (!checkout) return plan;
      // How the page was closed proves nothing, so the server asks the provider in every case.
      await browser.openSession(checkout.url);
      const { subscriptionId } = checkout;
      return (await backend.callFunction('verifyPlanPurchase', { subscriptionId })).plan;
    },

    restore: async () => (await backend.callFunction('restorePlan', {})).plan,
    cancel: async () => (await backend.callFunction('cancelSubscription', {})).plan,
  };
}
