import { z } from 'zod';

import { memberAccessSchema, revokePermission, type MemberAccess } from './memberAccess';
import { permissionSchema } from '../access/permissions';
import { AppError } from '../core/errors';
import { nameSchema } from '../core/fieldSchemas';
import type { Member } from '../shapes/account';

/** What the member editor holds. The owner's `access` is null. */
export const memberFormSchema = z.object({
  displayName: nameSchema,
  access: memberAccessSchema.nullable(),
});
export type MemberForm = z.infer<typeof memberFormSchema>;

const permissionListSchema = z.array(permissionSchema).max(permissionSchema.options.length);

/** An absent field stays as it is, so a save never undoes another phone's. */
export const memberChangesSchema = z.object({
  displayName: nameSchema.optional(),
  /** Replaces the role and every permission. */
  access: memberAccessSchema.nullish(),
  grantedPermissions: permissionListSchema.optional(),
  revokedPermissions: permissionListSchema.optional(),
});
export type MemberChanges = z.infer<typeof memberChangesSchema>;

function getAccessChanges(initial: MemberAccess, edited: MemberAccess): MemberChanges {
  if (edited.role !== initial.role) return { access: edited };
  return {
    grantedPermissions: edited.permissions.filter((name) => !initial.permissions.includes(name)),
    revokedPermissions: initial.permissions.filter((name) => !edited.permissions.includes(name)),
  };
}

export function getMemberChanges(initial: MemberForm, edited: MemberForm): MemberChanges {
  return {
    ...(edited.displayName !== initial.displayName && { displayName: edited.displayName }),
    ...(initial.access && edited.access && getAccessChanges(initial.access, edited.access)),
  };
}

/**
 * Returns the fields to write. Throws `member_changed` when a granted permission no longer fits, because
 * another save has changed the role or revoked its prerequisite.
 */
export function applyMemberChanges(member: Member, changes: MemberChanges): Partial<Member> {
  const { displayName = member.displayName, access } = changes;
  const { grantedPermissions = [], revokedPermissions = [] } = changes;
  if (!access && grantedPermissions.length + revokedPermissions.length === 0)
    return { displayName };
  if (member.role === 'owner') throw new AppError('owner_not_editable');

  const { role, permissions } = access ?? member;
  const keptPermissions = revokedPermissions.reduce(revokePermission, permissions);
  const nextAccess = memberAccessSchema.safeParse({
    role,
    permissions: [...new Set([...keptPermissions, ...grantedPermissions])],
  });
  if (!nextAccess.success) throw new AppError('member_changed');
  return { displayName, ...nextAccess.data };
}
