import { getMemberStatus, UPLOAD_PERIOD_DAY_COUNT, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native-paper';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { useWorkspace } from '@/hooks/appContext';
import { useInviteRefresh } from '@/hooks/team/useTeam';
import { useAction } from '@/hooks/useAction';
import { useCallable } from '@/hooks/useCallable';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

/** The status change that is offered in each status, besides reactivation. */
const STATUS_CHANGES = {
  active: { name: 'deactivate', nextStatus: 'uploadOnly', isDestructive: true },
  uploadOnly: { name: 'endUploads', nextStatus: 'blocked', isDestructive: true },
  blocked: { name: 'allowUploads', nextStatus: 'uploadOnly', isDestructive: false },
} as const;

export function MemberActions({ member }: { member: StoreDocument<'members'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation, showToast } = useFeedback();
  const reinviteMember = useCallable('reinviteMember');
  const setMemberStatus = useCallable('setMemberStatus');
  const revokeMemberSessions = useCallable('revokeMemberSessions');
  const refreshInvites = useInviteRefresh();
  const status = getMemberStatus(member, useWorkspace().clock.getTimeMs());
  const { name, nextStatus, isDestructive } = STATUS_CHANGES[status];

  const reinvite = useAction(async () => {
    const { inviteId } = await reinviteMember.mutateAsync({ memberId: member.id });
    await refreshInvites();
    navigation.navigate('Invite', { inviteId });
  });
  const revokeSessions = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('team.revokeSessions.title', { name: member.displayName }),
      message: t('team.revokeSessions.message'),
      confirmLabel: t('team.revokeSessions.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeMemberSessions.mutateAsync({ memberId: member.id });
    showToast({ message: t('team.revokeSessions.done') });
  });
  const changeStatus = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t(`team.statusChanges.${name}.title`, { name: member.displayName }),
      message: t(`team.statusChanges.${name}.message`, { days: UPLOAD_PERIOD_DAY_COUNT }),
      confirmLabel: t(`team.statusChanges.${name}.action`),
      isDestructive,
    });
    if (isConfirmed) await setMemberStatus.mutateAsync({ memberId: member.id, status: nextStatus });
  });

  return (
    <Section title={t('team.sections.access')}>
      <RowGroup>
        {status !== 'blocked' && (
          <ListRow
            title={t('team.reinvite')}
            subtitle={t(member.active ? 'team.reinviteHint' : 'team.reinviteInactiveHint')}
            leading={<IconTile icon="qrcode" size={36} />}
            trailing={reinvite.isRunning && <ActivityIndicator size={20} />}
            hasChevron={!reinvite.isRunning}
            onPress={reinvite.run}
          />
        )}
        {member.active && (
          <ListRow
            title={t('team.revokeSessions.action')}
            subtitle={t('team.revokeSessions.hint')}
            leading={<IconTile icon="cellphone-remove" tone="warning" size={36} />}
            trailing={revokeMemberSessions.isPending && <ActivityIndicator size={20} />}
            onPress={revokeSessions.run}
          />
        )}
      </RowGroup>
      <Button
        variant={isDestructive ? 'danger' : 'secondary'}
        label={t(`team.statusChanges.${name}.action`)}
        isLoading={setMemberStatus.isPending}
        onPress={changeStatus.run}
      />
    </Section>
  );
}
