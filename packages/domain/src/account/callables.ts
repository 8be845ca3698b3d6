import { z } from 'zod';

import { newStoreSchema } from './signUp';
import { idSchema, memberIdSchema } from '../core/fieldSchemas';
import type { CallableTable } from '../definitions/callable';

export const accountCallables = {
  getServerTime: {
    access: 'anyone',
    input: z.object({}),
    output: z.object({ timestampMs: z.int() }),
  },
  createStore: {
    access: 'signedIn',
    input: newStoreSchema,
    output: z.object({ storeId: z.string() }),
  },
  registerPhone: {
    access: 'uploader',
    input: z.object({ phoneId: idSchema }),
    output: z.object({
      letter: z.string(),
      /** For a deactivated member, who cannot read the profile. */
      store: z.object({ name: z.string(), timezone: z.string(), ownerId: z.string() }),
    }),
  },
  /** Returns the reason why a phone's token was refused. Both ids are random, and only the store's phones hold them. */
  getAccountStatus: {
    access: 'anyone',
    input: z.object({ storeId: idSchema, memberId: memberIdSchema }),
    output: z.object({ status: z.enum(['active', 'deactivated', 'storeDeleted']) }),
  },
  /** Copies the caller's member document into their claims. */
  repairClaims: { access: 'signedIn', input: z.object({}), output: z.object({}) },
  /** For staff. `memberId` must be the caller's. */
  deleteAccount: {
    access: {},
    input: z.object({ memberId: memberIdSchema }),
    output: z.object({}),
  },
  /** Also deletes every member's account. `storeId` must be the caller's, and their sign-in recent. */
  deleteStore: {
    access: { permission: 'manageStore' },
    input: z.object({ storeId: idSchema }),
    output: z.object({}),
  },
} satisfies CallableTable;
