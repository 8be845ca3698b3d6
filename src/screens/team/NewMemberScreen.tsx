import { zodResolver } from '@hookform/resolvers/zod';
import {
  DEFAULT_PERMISSIONS,
  newMemberSchema,
  staffRoleSchema,
  type CallableInput,
  type StaffRole,
} from '@marchante/domain';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { SelectionMark } from '@/components/atoms/SelectionMark';
import { Touchable } from '@/components/atoms/Touchable';
import { Field } from '@/components/molecules/Field';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Screen } from '@/components/templates/Screen';
import { useSeatAction } from '@/hooks/team/useSeatAction';
import { useInviteRefresh } from '@/hooks/team/useTeam';
import { useCallable } from '@/hooks/useCallable';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useTranslation } from '@/i18n/useTranslation';

import { ConnectionNotice } from './ConnectionNotice';
import { LockedAccessNotice } from './LockedAccessNotice';
import { MemberNameField } from './MemberNameField';

const ROLE_TILES = {
  cashier: { icon: 'cash-register', tone: 'success' },
  stock: { icon: 'package-variant-closed', tone: 'info' },
} as const;

export function NewMemberScreen() {
  const { t } = useTranslation();
  const { replaceScreen } = useScreenExit();
  const inviteMember = useCallable('inviteMember');
  const refreshInvites = useInviteRefresh();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newMemberSchema),
    mode: 'onTouched',
    defaultValues: { displayName: '', role: 'cashier' as StaffRole },
  });
  const roleField = useController({ control, name: 'role' }).field;
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  const invite = useSeatAction(async (newMember: CallableInput<'inviteMember'>) => {
    const { inviteId } = await inviteMember.mutateAsync(newMember);
    await refreshInvites();
    allowLeaving();
    replaceScreen('Invite', { inviteId });
  });

  return (
    <Screen
      title={t('team.add')}
      footer={
        <>
          <LockedAccessNotice permissions={DEFAULT_PERMISSIONS[roleField.value]} />
          <Button
            label={t('team.invite.create')}
            isLoading={invite.isRunning}
            onPress={handleSubmit(invite.run)}
          />
        </>
      }
    >
      <ConnectionNotice />
      <MemberNameField control={control} name="displayName" />
      <Field label={t('team.role')} hint={t('team.roleHint')}>
        <RowGroup>
          {staffRoleSchema.options.map((role) => (
            <RoleOption
              key={role}
              role={role}
              isSelected={role === roleField.value}
              onPress={() => roleField.onChange(role)}
            />
          ))}
        </RowGroup>
      </Field>
    </Screen>
  );
}

function RoleOption({
  role,
  isSelected,
  onPress,
}: {
  role: StaffRole;
  isSelected: boolean;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const label = t(`common.roles.${role}`);
  return (
    <Touchable role="radio" aria-label={label} aria-checked={isSelected} onPress={onPress}>
      <ListRow
        title={label}
        subtitle={t(`team.roleDescriptions.${role}`)}
        leading={<IconTile {...ROLE_TILES[role]} />}
        trailing={<SelectionMark type="radio" isSelected={isSelected} />}
      />
    </Touchable>
  );
}
