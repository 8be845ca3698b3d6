import type { Permission } from './permissions';
import { hasFeature, type Feature, type Plan } from './plans';
import type { AccessDenial } from '../core/errorCodes';

/** What a route, callable or outbox item type requires. An empty rule admits every active member. */
export interface AccessRule {
  permission?: Permission;
  feature?: Feature;
}

export function getAccessDenial(
  rule: AccessRule,
  member: { active: boolean; permissions: readonly Permission[] },
  plan: Plan,
): AccessDenial | undefined {
  if (!member.active) return 'member_inactive';
  if (rule.permission && !member.permissions.includes(rule.permission)) return 'permission_denied';
  if (rule.feature && !hasFeature(plan, rule.feature)) return 'plan_required';
  return undefined;
}
