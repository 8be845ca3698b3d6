import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Column } from '@/components/atoms/Stack';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Notice } from '@/components/molecules/Notice';
import { Screen } from '@/components/templates/Screen';
import { useEnrolments } from '@/hooks/account/useEnrolments';
import { useMemberOutbox, useSignOut } from '@/hooks/account/useSignOut';
import { useSwitchUser } from '@/hooks/account/useSwitchUser';
import { useWorkspace } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useIsOnline, useSyncStatus } from '@/hooks/useSyncStatus';

import { SignInAgainButton } from './SignInAgainButton';

/** All that a deactivated member sees, while their queued items upload. */
export function DeactivatedScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { member } = workspace;
  const profile = useStoreProfile();
  const isShared = useEnrolments().length > 1;
  const isSessionExpired = useSyncStatus((status) => status.uploadError === 'session_expired');
  const { status } = useMemberOutbox(member);
  const switchUser = useSwitchUser();
  const signOut = useSignOut(member);
  const sync = useAction(() => workspace.syncNow());

  return (
    <Screen
      footer={
        <>
          {isShared && (
            <Button variant="secondary" label={t('account.lock.switchUser')} onPress={switchUser} />
          )}
          <Button
            label={t('account.signOut.action')}
            disabled={status === 'pending'}
            onPress={signOut.run}
          />
        </>
      }
    >
      <Column justify="center" style={styles.content}>
        <EmptyState
          icon="account-off-outline"
          tone="warning"
          title={t('account.deactivated.title')}
          message={t('account.deactivated.message', {
            name: member.displayName,
            store: profile.name,
          })}
        />
        <OutboxNotice />
        {isSessionExpired && <SignInAgainButton />}
        {status !== 'empty' && (
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common.retry')}
            isLoading={sync.isRunning}
            onPress={sync.run}
          />
        )}
      </Column>
    </Screen>
  );
}

function OutboxNotice() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, itemCount: count } = useMemberOutbox(useWorkspace().member);
  if (status === 'empty')
    return <Notice tone="success" message={t('account.deactivated.uploaded')} />;
  if (status === 'undeliverable')
    return (
      <Notice
        tone="danger"
        title={t('account.deactivated.remaining', { count })}
        message={t('account.deactivated.undeliverable')}
      />
    );
  return (
    <Notice
      icon={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'}
      title={t('account.deactivated.remaining', { count })}
      message={t(isOnline ? 'account.deactivated.uploading' : 'account.deactivated.offline')}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
