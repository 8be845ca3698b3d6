import { z } from 'zod';

import { planSchema } from '../access/plans';
import { emailSchema } from '../core/fieldSchemas';
import { priceSchema } from '../core/units';
import type { CallableTable } from '../definitions/callable';

/** The final redirect URL of Mercado Pago's pages. The scheme is the one in app.config.js. */
export const APP_RETURN_URL = 'marchante://mercado-pago';

const access = { permission: 'manageStore' } as const;
const subscriptionIdSchema = z.string().regex(/^[\w-]{1,64}$/);
const activePlanSchema = z.object({ plan: planSchema });

export const planPurchaseSchema = z.object({
  plan: planSchema.exclude(['free']),
  /** Mercado Pago's checkout accepts only the account with this e-mail. */
  payerEmail: emailSchema,
});

export const billingCallables = {
  getPlanPrices: {
    access: {},
    input: z.object({}),
    output: z.object({ basic: priceSchema, pro: priceSchema }),
  },
  startPlanPurchase: {
    access,
    input: planPurchaseSchema,
    /** `checkout` is null when the current subscription was changed and nothing is due now. */
    output: activePlanSchema.extend({
      checkout: z.object({ subscriptionId: subscriptionIdSchema, url: z.url() }).nullable(),
    }),
  },
  verifyPlanPurchase: {
    access,
    input: z.object({ subscriptionId: subscriptionIdSchema }),
    output: activePlanSchema,
  },
  restorePlan: { access, input: z.object({}), output: activePlanSchema },
  cancelSubscription: { access, input: z.object({}), output: activePlanSchema },
} satisfies CallableTable;
