import {
  planSchema,
  resolvePermissions,
  roleSchema,
  upgradeDocument,
  type StoreDocument,
} from '@marchante/domain';
import { z } from 'zod';

/** A member who is signed in on this phone. */
export const enrolmentSchema = z
  .object({
    id: z.string(),
    displayName: z.string(),
    role: roleSchema,
    permissions: z.array(z.string()),
    active: z.boolean(),
    claimsVersion: z.int(),
    connectionId: z.string(),
    email: z.string().nullable(),
    /** With `required`, the member must choose a PIN before using the app. */
    pinStatus: z.enum(['none', 'required', 'set']).default('none'),
    /** The server has refused this connection permanently. The member can only sign in again or sign out. */
    isSessionEnded: z.boolean().default(false),
  })
  .transform((enrolment) => ({ ...enrolment, permissions: resolvePermissions(enrolment) }));
export type Enrolment = z.infer<typeof enrolmentSchema>;

/** Everything needed to open the app with no connection. It holds no token. */
export const storedSessionSchema = z.object({
  storeId: z.string(),
  phoneLetter: z.string(),
  /** The profile at enrolment, used while the cache lacks the current one. */
  fallbackProfile: z
    .custom<StoreDocument<'profile'>>(
      (value) => z.object({ plan: planSchema }).safeParse(value).success,
    )
    .transform((profile) => upgradeDocument('profile', profile)),
  enrolments: z.array(enrolmentSchema),
  activeMemberId: z.string(),
  /** A locked phone keeps syncing, and shows only the PIN screens. */
  isLocked: z.boolean().default(false),
  isStoreDeleted: z.boolean().default(false),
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

/** Returns `session` itself when `connectionId` has been replaced or removed since. */
export function updateEnrolment(
  session: StoredSession,
  connectionId: string,
  fields: Partial<Enrolment>,
): StoredSession {
  const enrolment = session.enrolments.find((candidate) => candidate.connectionId === connectionId);
  return enrolment ? upsertEnrolment(session, { ...enrolment, ...fields }) : session;
}

/** Returns `session` itself unless `member` is enrolled and newer than their enrolment. */
export function mergeMember(
  session: StoredSession,
  member: StoreDocument<'members'> | undefined,
): StoredSession {
  const enrolment = member && findEnrolment(session, member.id);
  if (!enrolment || member.claimsVersion <= enrolment.claimsVersion) return session;
  const isSessionEnded =
    enrolment.isSessionEnded || enrolment.claimsVersion < member.minClaimsVersion;
  const { displayName, role, permissions, active, claimsVersion } = member;
  return upsertEnrolment(session, {
    ...enrolment,
    displayName,
    role,
    permissions,
    active,
    claimsVersion,
    isSessionEnded,
  });
}

/** Returns undefined when nobody remains. When the active member leaves, the phone locks. */
export function removeEnrolments(
  session: StoredSession,
  members: readonly { id: string }[],
): StoredSession | undefined {
  const memberIds = members.map(({ id }) => id);
  const enrolments = session.enrolments.filter(({ id }) => !memberIds.includes(id));
  const [nextMember] = enrolments;
  if (!nextMember) return undefined;
  if (!memberIds.includes(session.activeMemberId)) return { ...session, enrolments };
  return { ...session, enrolments, activeMemberId: nextMember.id, isLocked: true };
}

/** Anyone may be holding a shared phone at launch. A member with no PIN yet has only just signed in. */
export function lockIfShared(session: StoredSession): StoredSession {
  const isShared = session.enrolments.length > 1;
  return isShared && getActiveEnrolment(session).pinStatus === 'set'
    ? { ...session, isLocked: true }
    : session;
}
