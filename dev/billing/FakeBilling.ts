import { createMercadoPagoBilling } from '@/services/billing/mercadoPagoBilling';
import type { BillingBackend, BillingService } from '@/services/billing/types';
import { AppError, type ErrorCode, type PaidPlan } from '@marchante/domain';

/**
 * Completes each checkout on the fake Mercado Pago server without showing its page. The purchase then
 * goes through the functions' receipt check, as a real one does.
 */
export class FakeBilling {
  /** Bought in place of the requested plan. */
  plan: PaidPlan | undefined;
  /** Fails `purchase`, `restore` and `cancel` before they reach the server. */
  error: ErrorCode | undefined;
  delayMs = 0;

  constructor(private readonly completeCheckout: (checkoutUrl: string) => Promise<void>) {}

  readonly createService = (backend: BillingBackend): BillingService => {
    const billing = createMercadoPagoBilling(backend, { openSession: this.completeCheckout });
    return {
      getPlans: billing.getPlans,
      purchase: (planId, payerEmail) =>
        this.runRequest(() => billing.purchase(this.plan ?? planId, payerEmail)),
      restore: () => this.runRequest(billing.restore),
      cancel: () => this.runRequest(billing.cancel),
    };
  };

  private async runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.error) throw new AppError(this.error);
    return request();
  }
}

/** Pays at the fake server's checkout, which responds according to its mode. `host` is the server's machine. */
export async function payFakeCheckout(checkoutUrl: string, host = '127.0.0.1'): Promise<void> {
  await fetch(checkoutUrl.replace('127.0.0.1', host), { method: 'POST' });
}
