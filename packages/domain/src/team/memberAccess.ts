import { z } from 'zod';

import {
  GRANTABLE_PERMISSIONS,
  permissionSchema,
  roleSchema,
  type Permission,
} from '../access/permissions';
import { hasFeature, type Feature, type Plan } from '../access/plans';

export const staffRoleSchema = roleSchema.exclude(['owner']);
export type StaffRole = z.infer<typeof staffRoleSchema>;

/** The permission that each of these cannot be held without. Purchase orders show costs. */
const PREREQUISITES: Partial<Record<Permission, Permission>> = {
  moveCash: 'sell',
  applyDiscounts: 'sell',
  processReturns: 'sell',
  managePurchasing: 'viewCost',
};

function hasPrerequisite(permissions: readonly Permission[], permission: Permission): boolean {
  const prerequisite = PREREQUISITES[permission];
  return !prerequisite || permissions.includes(prerequisite);
}

export const memberAccessSchema = z
  .object({
    role: staffRoleSchema,
    permissions: z.array(permissionSchema).max(permissionSchema.options.length),
  })
  .refine(({ role, permissions }) =>
    permissions.every(
      (permission) =>
        GRANTABLE_PERMISSIONS[role].includes(permission) &&
        hasPrerequisite(permissions, permission),
    ),
  );
export type MemberAccess = z.infer<typeof memberAccessSchema>;

/** Adds `permission` and its prerequisite. */
export function grantPermission(permissions: Permission[], permission: Permission): Permission[] {
  return [...new Set([...permissions, PREREQUISITES[permission] ?? permission, permission])];
}

/** Removes `permission` and those that require it. */
export function revokePermission(permissions: Permission[], permission: Permission): Permission[] {
  return permissions.filter((held) => held !== permission && PREREQUISITES[held] !== permission);
}

/** The plan feature without which each of these opens no screen. */
const PERMISSION_FEATURES: Partial<Record<Permission, Feature>> = {
  manageInventory: 'inventory',
  managePurchasing: 'suppliers',
  viewCost: 'inventory',
  issueInvoices: 'invoicing',
};

/** When `plan` locks everything that `permissions` allow, returns a feature that it lacks. */
export function getBlockingFeature(
  permissions: readonly Permission[],
  plan: Plan,
): Feature | undefined {
  const features = permissions.map((permission) => PERMISSION_FEATURES[permission]);
  return features.every((feature) => feature && !hasFeature(plan, feature))
    ? features[0]
    : undefined;
}
