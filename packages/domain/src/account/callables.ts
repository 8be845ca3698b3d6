import { z } from 'zod';

import { storeProfileDetailsSchema } from './storeProfile';
import type { CallableTable } from '../callables/callable';
import { idSchema, nameSchema } from '../core/fieldSchemas';

export const accountCallables = {
  getServerTime: {
    access: 'anyone',
    input: z.object({}),
    output: z.object({ timestampMs: z.int() }),
  },
  createStore: {
    access: 'signedIn',
    input: storeProfileDetailsSchema
      .pick({ name: true, rfc: true, timezone: true })
      .extend({ ownerName: nameSchema }),
    output: z.object({ storeId: z.string() }),
  },
  registerPhone: {
    access: {},
    input: z.object({ phoneId: idSchema }),
    output: z.object({ letter: z.string() }),
  },
} satisfies CallableTable;
