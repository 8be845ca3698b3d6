import { MemoryStore } from '@dev/memory/MemoryStore';

const PLANS = ['free', 'basic', 'pro'];

export const OWNER = ['owner'];
export const SELLERS = ['owner', 'cashier'];
export const STOCK_KEEPERS = ['owner', 'stock'];
export const MEMBERS = ['owner', 'cashier', 'stock'];

/** One store per plan, each with a member of every role at its default permissions, and a deactivated one. */
export function createAccessStores() {
  return PLANS.map((plan) => {
    const store = new MemoryStore({ plan });
    const memberIds = {
      owner: store.ownerId,
      cashier: store.addMember('cashier'),
      stock: store.addMember('stock'),
      deactivated: store.addMember('cashier', { active: false }),
    };
    return { plan, store, memberIds };
  });
}

/** Returns `{ '<plan> <caller>': result }` for every plan and caller. */
export async function collectResults(accessStores, getResult) {
  const entries = accessStores.flatMap(({ plan, store, memberIds }) =>
    Object.entries(memberIds).map(async ([caller, memberId]) => [
      `${plan} ${caller}`,
      await getResult({ plan, store, caller, memberId }),
    ]),
  );
  return Object.fromEntries(await Promise.all(entries));
}

export function getExpectedAccess({ plan, caller }, roles, minimumPlan) {
  if (caller === 'deactivated') return 'member_inactive';
  if (!roles.includes(caller)) return 'permission_denied';
  return PLANS.indexOf(plan) < PLANS.indexOf(minimumPlan) ? 'plan_required' : 'allowed';
}

/** Turns `[roles, minimumPlan, names]` groups into one row per name. */
export const expandGroups = (groups) =>
  groups.flatMap(([roles, minimumPlan, names]) => names.map((name) => [name, roles, minimumPlan]));
