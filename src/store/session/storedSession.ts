import { permissionSchema, planSchema, roleSchema, type StoreDocument } from '@marchante/domain';
import { z } from 'zod';

import { STORAGE_PREFIX } from '@/sync/storage';

export const SESSION_KEY = `${STORAGE_PREFIX}session`;

/** A member who is signed in on this phone. */
export const enrolmentSchema = z.object({
  id: z.string(),
  connectionId: z.string(),
  email: z.string().nullable(),
  displayName: z.string(),
  role: roleSchema,
  permissions: z.array(permissionSchema),
  active: z.boolean(),
  claimsVersion: z.int(),
});
export type Enrolment = z.infer<typeof enrolmentSchema>;

/** Everything needed to open the app with no connection. It holds no token. */
export const storedSessionSchema = z.object({
  storeId: z.string(),
  phoneLetter: z.string(),
  /** The profile at enrolment, used while the cache lacks the current one. */
  fallbackProfile: z.custom<StoreDocument<'profile'>>(
    (value) => z.object({ plan: planSchema }).safeParse(value).success,
  ),
  enrolments: z.array(enrolmentSchema),
  activeMemberId: z.string(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;
