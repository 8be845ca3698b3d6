import { z } from 'zod';

export const roleSchema = z.enum(['owner', 'cashier', 'stock']);
export type Role = z.infer<typeof roleSchema>;

export const permissionSchema = z.enum([
  'sell',
  'moveCash',
  'applyDiscounts',
  'processReturns',
  'takeCustomerPayments',
  'editCustomers',
  'issueInvoices',
  'editCatalog',
  'manageInventory',
  'managePurchasing',
  'viewCost',
  'viewProfit',
  'viewAllShifts',
  'voidSales',
  'manageStore',
]);
export type Permission = z.infer<typeof permissionSchema>;

export const DEFAULT_PERMISSIONS: Record<Role, Permission[]> = {
  owner: permissionSchema.options,
  cashier: ['sell', 'moveCash', 'takeCustomerPayments'],
  stock: ['manageInventory', 'managePurchasing', 'viewCost'],
};

const COUNTER_PERMISSIONS: Permission[] = [
  ...DEFAULT_PERMISSIONS.cashier,
  'applyDiscounts',
  'processReturns',
  'editCustomers',
  'issueInvoices',
  'editCatalog',
];

/** The most that each role can hold. A cashier never gets cost, profit or other members' shifts. */
export const GRANTABLE_PERMISSIONS: Record<Role, Permission[]> = {
  owner: DEFAULT_PERMISSIONS.owner,
  cashier: [...COUNTER_PERMISSIONS, 'manageInventory'],
  stock: [...DEFAULT_PERMISSIONS.stock, ...COUNTER_PERMISSIONS],
};

export const canRoleHold = (role: Role, permission: Permission) =>
  GRANTABLE_PERMISSIONS[role].includes(permission);

/** An owner holds every permission, also one added later. A name from another version of the app is ignored. */
export function resolvePermissions(member: { role: Role; permissions: readonly string[] }) {
  if (member.role === 'owner') return DEFAULT_PERMISSIONS.owner;
  return member.permissions.flatMap((name) => permissionSchema.safeParse(name).data ?? []);
}

/** The custom claims of a member's ID token. Only the rules read its permissions. */
export const claimsSchema = z.object({
  storeId: z.string(),
  role: roleSchema,
  permissions: z.array(z.string()),
  claimsVersion: z.int(),
});
export type Claims = z.infer<typeof claimsSchema>;
