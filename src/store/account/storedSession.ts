import { permissionSchema, planSchema, roleSchema, type StoreDocument } from '@marchante/domain';
import { z } from 'zod';

import { STORAGE_PREFIX } from '@/sync/storage';

export const SESSION_KEY = `${STORAGE_PREFIX}session`;

/** The fields of an enrolment that come from the member document. */
const enrolledMemberSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  role: roleSchema,
  permissions: z.array(permissionSchema),
  active: z.boolean(),
  claimsVersion: z.int(),
});

/** A member who is signed in on this phone. */
export const enrolmentSchema = enrolledMemberSchema.extend({
  connectionId: z.string(),
  email: z.string().nullable(),
  /** With `required`, the member must choose a PIN before using the app. */
  pinStatus: z.enum(['none', 'required', 'set']).default('none'),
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
  /** A locked phone keeps syncing, and shows only the PIN screens. */
  isLocked: z.boolean().default(false),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

export const findEnrolment = (session: StoredSession | undefined, memberId: string) =>
  session?.enrolments.find((enrolment) => enrolment.id === memberId);

export function getActiveEnrolment(session: StoredSession): Enrolment {
  const enrolment = findEnrolment(session, session.activeMemberId);
  if (!enrolment) throw new Error(`activeMemberId ${session.activeMemberId} has no enrolment`);
  return enrolment;
}

export function upsertEnrolment(session: StoredSession, enrolment: Enrolment): StoredSession {
  const otherEnrolments = session.enrolments.filter(({ id }) => id !== enrolment.id);
  return { ...session, enrolments: [...otherEnrolments, enrolment] };
}

/** Returns `session` itself unless `member` is enrolled and newer than their enrolment. */
export function mergeMember(
  session: StoredSession,
  member: StoreDocument<'members'> | undefined,
): StoredSession {
  const enrolment = member && findEnrolment(session, member.id);
  if (!enrolment || member.claimsVersion <= enrolment.claimsVersion) return session;
  return upsertEnrolment(session, { ...enrolment, ...enrolledMemberSchema.parse(member) });
}

/** Returns undefined when nobody remains. When the active member leaves, the phone locks. */
export function removeEnrolment(
  session: StoredSession,
  memberId: string,
): StoredSession | undefined {
  const enrolments = session.enrolments.filter(({ id }) => id !== memberId);
  const [nextMember] = enrolments;
  if (!nextMember) return undefined;
  if (memberId !== session.activeMemberId) return { ...session, enrolments };
  return { ...session, enrolments, activeMemberId: nextMember.id, isLocked: true };
}

/** Anyone may be holding a shared phone at launch. A member with no PIN yet has only just signed in. */
export function lockIfShared(session: StoredSession): StoredSession {
  const isShared = session.enrolments.length > 1;
  return isShared && getActiveEnrolment(session).pinStatus === 'set'
    ? { ...session, isLocked: true }
    : session;
}
