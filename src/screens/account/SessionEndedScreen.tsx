import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { useActiveEnrolment } from '@/hooks/account/useEnrolments';
import { useMemberOutbox, useSignOut } from '@/hooks/account/useSignOut';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

import { NoAccessScreen } from './NoAccessScreen';
import { SignInAgainButton } from './SignInAgainButton';
import { SwitchUserButton } from './SwitchUserButton';

/** For an active member whose token was refused: their sessions were closed, or their password changed. */
export function SessionEndedScreen() {
  const { t } = useTranslation();
  const member = useActiveEnrolment();
  const profile = useStoreProfile();
  const { queuedCount } = useMemberOutbox(member);
  const signOut = useSignOut(member);

  return (
    <NoAccessScreen
      icon="account-lock-outline"
      title={t('account.ended.title')}
      message={t(member.role === 'owner' ? 'account.ended.owner' : 'account.ended.staff', {
        name: member.displayName,
        store: profile.name,
      })}
      footer={
        <>
          <SignInAgainButton member={member} variant="primary" />
          <SwitchUserButton />
          <Button variant="plain" label={t('account.signOut.action')} onPress={signOut.run} />
        </>
      }
    >
      {queuedCount > 0 && (
        <Notice
          icon="cloud-upload-outline"
          title={t('account.deactivated.remaining', { count: queuedCount })}
          message={t('account.ended.saved')}
        />
      )}
    </NoAccessScreen>
  );
}
