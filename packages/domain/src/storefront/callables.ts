import { z } from 'zod';

import { phoneNumberSchema } from '../core/fieldSchemas';
import type { CallableTable } from '../definitions/callable';

export const storefrontContactSchema = z.object({ phoneNumber: phoneNumberSchema });

export const storefrontCallables = {
  updateStorefront: {
    access: { permission: 'manageStore' },
    input: storefrontContactSchema.extend({ isEnabled: z.boolean() }).partial(),
    output: z.object({ slug: z.string() }),
  },
  /** Brings the public catalog up to date at once, for the owner's preview. */
  refreshStorefront: {
    access: { permission: 'manageStore' },
    input: z.object({}),
    output: z.object({ refreshedAtMs: z.int() }),
  },
} satisfies CallableTable;
