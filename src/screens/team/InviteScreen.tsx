import { getInviteStatus } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ErrorState } from '@/components/molecules/ErrorState';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useWorkspace } from '@/hooks/appContext';
import { useInvites } from '@/hooks/team/useTeam';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { PendingInvite } from './PendingInvite';

export function InviteScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useWorkspace();
  const { inviteId } = useScreenParams<'Invite'>();
  const { documents, isLoading, error, retry } = useInvites();
  const invite = documents.find(({ id }) => id === inviteId);

  if (invite && getInviteStatus(invite, clock.getTimeMs()) === 'pending')
    return <PendingInvite invite={invite} />;

  function renderOutcome() {
    if (isLoading) return <SkeletonRows rowCount={3} />;
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!invite?.usedBy)
      return (
        <EmptyState icon="timer-off-outline" tone="warning" title={t('team.invite.unusable')} />
      );
    return (
      <EmptyState
        icon="account-check-outline"
        tone="success"
        title={t('team.invite.joined', { name: invite.displayName })}
        message={t('team.invite.joinedHint')}
      />
    );
  }

  return (
    <Screen
      title={t('team.invite.title')}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      {renderOutcome()}
    </Screen>
  );
}
