import {
  DEFAULT_PERMISSIONS,
  GRANTABLE_PERMISSIONS,
  grantPermission,
  revokePermission,
  staffRoleSchema,
  type MemberAccess,
  type Permission,
} from '@marchante/domain';

import { Field } from '@/components/molecules/Field';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { useTranslation } from '@/i18n/useTranslation';

const PERMISSION_GROUPS = [
  { name: 'counter', permissions: ['sell', 'moveCash', 'applyDiscounts', 'processReturns'] },
  { name: 'customers', permissions: ['takeCustomerPayments', 'editCustomers', 'issueInvoices'] },
  {
    name: 'goods',
    permissions: ['editCatalog', 'manageInventory', 'managePurchasing', 'viewCost'],
  },
] as const;

interface MemberAccessFieldsProps {
  value: MemberAccess;
  onChange(access: MemberAccess): void;
}

/** A role and the permissions that it can hold. Choosing another role resets them to its defaults. */
export function MemberAccessFields({
  value: { role, permissions },
  onChange,
}: MemberAccessFieldsProps) {
  const { t } = useTranslation();

  function setPermission(permission: Permission, isGranted: boolean): void {
    const update = isGranted ? grantPermission : revokePermission;
    onChange({ role, permissions: update(permissions, permission) });
  }

  return (
    <>
      <Field label={t('team.role')} hint={t(`team.roleDescriptions.${role}`)}>
        <SegmentedControl
          choices={staffRoleSchema.options.map((value) => ({
            value,
            label: t(`common.roles.${value}`),
          }))}
          value={role}
          onChange={(nextRole) => {
            if (nextRole !== role)
              onChange({ role: nextRole, permissions: DEFAULT_PERMISSIONS[nextRole] });
          }}
        />
      </Field>
      {PERMISSION_GROUPS.map((group) => (
        <Section key={group.name} title={t(`team.permissionGroups.${group.name}`)}>
          <RowGroup>
            {group.permissions
              .filter((permission) => GRANTABLE_PERMISSIONS[role].includes(permission))
              .map((permission) => (
                <SwitchRow
                  key={permission}
                  label={t(`team.permissions.${permission}`)}
                  value={permissions.includes(permission)}
                  onChange={(isGranted) => setPermission(permission, isGranted)}
                />
              ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
