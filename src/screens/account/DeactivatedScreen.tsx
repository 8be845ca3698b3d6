import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { useActiveEnrolment, type Enrolment } from '@/hooks/account/useEnrolments';
import { useMemberOutbox, useSignOut } from '@/hooks/account/useSignOut';
import { useWorkspace } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { NoAccessScreen } from './NoAccessScreen';
import { SignInAgainButton } from './SignInAgainButton';
import { SwitchUserButton } from './SwitchUserButton';

/** All that a deactivated member sees, while their queued items upload. */
export function DeactivatedScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const member = useActiveEnrolment();
  const profile = useStoreProfile();
  const { status, queuedCount } = useMemberOutbox(member);
  const signOut = useSignOut(member);
  const sync = useAction(() => workspace.syncNow());

  return (
    <NoAccessScreen
      icon="account-off-outline"
      title={t('account.deactivated.title')}
      message={t('account.deactivated.message', { name: member.displayName, store: profile.name })}
      footer={
        <>
          <SwitchUserButton />
          <Button
            label={t('account.signOut.action')}
            disabled={status === 'pending'}
            onPress={signOut.run}
          />
        </>
      }
    >
      <OutboxNotice member={member} />
      {queuedCount > 0 &&
        (member.isSessionEnded ? (
          <SignInAgainButton member={member} variant="secondary" />
        ) : (
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common.retry')}
            isLoading={sync.isRunning}
            onPress={sync.run}
          />
        ))}
    </NoAccessScreen>
  );
}

function OutboxNotice({ member }: { member: Enrolment }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, queuedCount, rejectedCount } = useMemberOutbox(member);
  const title = t('account.deactivated.remaining', { count: queuedCount });

  switch (status) {
    case 'empty':
      return <Notice tone="success" message={t('account.deactivated.uploaded')} />;
    case 'rejected':
      return <Notice message={t('account.deactivated.rejected', { count: rejectedCount })} />;
    case 'undeliverable':
      return (
        <Notice
          tone="danger"
          title={title}
          message={t(
            member.isSessionEnded
              ? 'account.deactivated.needsCode'
              : 'account.deactivated.undeliverable',
          )}
        />
      );
    case 'pending':
      return (
        <Notice
          icon={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'}
          title={title}
          message={t(isOnline ? 'account.deactivated.uploading' : 'account.deactivated.offline')}
        />
      );
  }
}
