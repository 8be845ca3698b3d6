import { z } from 'zod';

import { inviteCodeSchema } from './inviteCode';
import { staffRoleSchema } from './memberAccess';
import { memberChangesSchema } from './memberChanges';
import { memberStatusSchema } from './memberStatus';
import { idSchema, memberIdSchema, nameSchema } from '../core/fieldSchemas';
import type { CallableTable } from '../definitions/callable';

const OWNER_ACCESS = { permission: 'manageStore' } as const;

/** One transaction writes them. */
export const MAX_FLAG_UPDATE_COUNT = 200;

export const newMemberSchema = z.object({ displayName: nameSchema, role: staffRoleSchema });

export const teamCallables = {
  inviteMember: {
    access: OWNER_ACCESS,
    input: newMemberSchema,
    output: z.object({ inviteId: z.string() }),
  },
  /** Issues a code that signs an existing member in, and revokes their earlier codes. */
  reinviteMember: {
    access: OWNER_ACCESS,
    input: z.object({ memberId: memberIdSchema }),
    output: z.object({ inviteId: z.string() }),
  },
  revokeInvite: {
    access: OWNER_ACCESS,
    input: z.object({ inviteId: idSchema }),
    output: z.object({}),
  },
  redeemInvite: {
    access: 'anyone',
    input: z.object({
      code: inviteCodeSchema,
      /** A random id. Repeating it repeats a redemption whose response was lost. */
      attemptId: idSchema,
      /** When given, a code for another store or member is refused and stays unused. */
      expectedStoreId: idSchema.nullable(),
      expectedMemberId: memberIdSchema.nullable(),
      /** The members with queued items on the phone. A deactivated member's code serves only to upload those. */
      queuedAuthorIds: z.array(memberIdSchema).max(100).default([]),
    }),
    output: z.object({ customToken: z.string() }),
  },
  updateMember: {
    access: OWNER_ACCESS,
    input: memberChangesSchema.extend({ memberId: memberIdSchema }),
    output: z.object({}),
  },
  setMemberStatus: {
    access: OWNER_ACCESS,
    input: z.object({ memberId: memberIdSchema, status: memberStatusSchema }),
    output: z.object({}),
  },
  /** Signs a member out of every phone, such as a lost one. */
  revokeMemberSessions: {
    access: OWNER_ACCESS,
    input: z.object({ memberId: memberIdSchema }),
    output: z.object({}),
  },
  /** Applies a rejected item in its author's name, with the owner's permissions. */
  applyRejectedItem: {
    access: OWNER_ACCESS,
    input: z.object({ originalId: idSchema }),
    output: z.object({}),
  },
  updateReviewFlag: {
    access: OWNER_ACCESS,
    input: z.object({
      /** One flag, or several. */
      flagId: z.union([idSchema, z.array(idSchema).max(MAX_FLAG_UPDATE_COUNT)]),
      isResolved: z.boolean(),
    }),
    output: z.object({}),
  },
} satisfies CallableTable;
