import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useTeam } from '@/hooks/team/useTeam';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { ConnectionNotice } from './ConnectionNotice';
import type { MemberSummary } from './MemberAvatar';
import { MemberRow } from './MemberRow';

export function TeamScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { formatDateAndTime } = useFormat();
  const team = useTeam();
  const { activeMembers, inactiveMembers, pendingInvites } = team;
  const isOwnerAlone =
    activeMembers.length === 1 && inactiveMembers.length + pendingInvites.length === 0;

  const addMember = () =>
    team.canAddMember
      ? navigation.navigate('NewMember')
      : navigation.navigate('Plan', { needsMoreMembers: true });

  return (
    <Screen
      title={t('navigation.routes.Team')}
      footer={
        <Button
          icon={team.canAddMember ? 'account-plus-outline' : 'lock-outline'}
          label={t('team.add')}
          onPress={addMember}
        />
      }
    >
      <ConnectionNotice />
      {isOnline && team.invitesError && (
        <Notice
          tone="danger"
          message={t('team.invitesFailed')}
          action={{ label: t('common.retry'), onPress: team.refetchInvites }}
        />
      )}
      {/* The count includes the invites, so it is unknown without them. */}
      {!team.invitesError && <SeatCard seatCount={team.seatCount} seatLimit={team.seatLimit} />}
      {activeMembers.length === 0 && <SkeletonRows rowCount={3} />}
      <MemberSection title={t('team.sections.active')} members={activeMembers} />
      {pendingInvites.length > 0 && (
        <Section title={t('team.sections.invites')}>
          <RowGroup>
            {pendingInvites.map((invite) => (
              <ListRow
                key={invite.id}
                hasChevron
                title={invite.displayName}
                subtitle={t('team.invite.expires', { time: formatDateAndTime(invite.expiresAtMs) })}
                leading={<IconTile icon="qrcode" tone="warning" isRound />}
                onPress={() => navigation.navigate('Invite', { inviteId: invite.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <MemberSection title={t('team.sections.inactive')} members={inactiveMembers} />
      {isOwnerAlone && (
        <EmptyState
          icon="account-group-outline"
          title={t('team.empty.title')}
          message={t('team.empty.message')}
        />
      )}
    </Screen>
  );
}

function SeatCard({ seatCount, seatLimit }: { seatCount: number; seatLimit: number | null }) {
  const { t } = useTranslation();
  const { plan } = useStoreProfile();
  const label =
    seatLimit === null
      ? t('team.seats.unlimited')
      : t('team.seats.used', { used: seatCount, count: seatLimit });
  return (
    <Card>
      <Row>
        <Text variant="button" fill>
          {label}
        </Text>
        <Badge tone="accent" label={t('team.seats.plan', { plan: t(`common.plans.${plan}`) })} />
      </Row>
      {seatLimit !== null && (
        <>
          <ProgressBar ratio={seatCount / seatLimit} label={label} />
          <Text variant="caption" color="secondary">
            {t('team.seats.hint')}
          </Text>
        </>
      )}
    </Card>
  );
}

function MemberSection({
  title,
  members,
}: {
  title: string;
  members: (MemberSummary & { id: string })[];
}) {
  const navigation = useNavigation();
  if (members.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            onPress={() => navigation.navigate('Member', { memberId: member.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
