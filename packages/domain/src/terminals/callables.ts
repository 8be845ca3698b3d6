import { z } from 'zod';

import { idSchema } from '../core/fieldSchemas';
import { positiveAmountSchema } from '../core/units';
import type { CallableTable } from '../definitions/callable';

const MAX_KNOWN_CHARGE_COUNT = 100;

const ownerAccess = { permission: 'manageStore' } as const;
const sellerAccess = { permission: 'sell' } as const;
const emptySchema = z.object({});
const chargeSchema = z.object({ chargeId: idSchema });

export const terminalCallables = {
  startTerminalConnection: {
    access: ownerAccess,
    input: emptySchema,
    output: z.object({ authorizationUrl: z.url() }),
  },
  listTerminals: {
    access: ownerAccess,
    input: emptySchema,
    output: z.object({ terminalIds: z.array(z.string()) }),
  },
  selectTerminal: {
    access: ownerAccess,
    input: z.object({ terminalId: z.string().min(1).max(100) }),
    output: z.object({ needsRestart: z.boolean() }),
  },
  disconnectTerminalAccount: { access: ownerAccess, input: emptySchema, output: emptySchema },
  createTerminalCharge: {
    access: sellerAccess,
    input: chargeSchema.extend({
      cartSaleId: idSchema,
      amountCents: positiveAmountSchema,
      /** The cart's approved charges that `amountCents` already allows for, as in a split payment. */
      knownChargeIds: z.array(idSchema).max(MAX_KNOWN_CHARGE_COUNT).default([]),
    }),
    /** The id differs from the input's when an earlier charge of the cart is still to be used. */
    output: chargeSchema,
  },
  refreshTerminalCharge: { access: sellerAccess, input: chargeSchema, output: chargeSchema },
  cancelTerminalCharge: {
    access: sellerAccess,
    input: chargeSchema.extend({ reason: z.enum(['cancelled', 'timeout']) }),
    output: chargeSchema,
  },
  reportTerminalResult: {
    access: sellerAccess,
    input: chargeSchema.extend({ isPaid: z.boolean() }),
    output: chargeSchema,
  },
  refundTerminalCharge: {
    access: sellerAccess,
    /** The charge's refunded total after this refund, so that a repeated call refunds nothing more. */
    input: chargeSchema.extend({ refundedCents: positiveAmountSchema }),
    output: chargeSchema,
  },
} satisfies CallableTable;
