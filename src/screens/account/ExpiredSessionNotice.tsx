import { Notice } from '@/components/molecules/Notice';
import { useExpiredMember } from '@/hooks/account/useEnrolments';
import { useWorkspace } from '@/hooks/appContext';
import { useDocument } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

import { SignInAgainButton } from './SignInAgainButton';

/** Says whose session blocks the sync, and how that member signs in again. */
export function ExpiredSessionNotice() {
  const { t } = useTranslation();
  const { member: activeMember } = useWorkspace();
  const { memberId, enrolment } = useExpiredMember();
  const name = useDocument('members', memberId)?.displayName ?? t('account.expired.someone');
  const otherMemberMessage = t(enrolment ? 'account.expired.other' : 'account.expired.signedOut', {
    name,
  });
  return (
    <>
      <Notice
        tone="danger"
        message={memberId === activeMember.id ? t('errors.session_expired') : otherMemberMessage}
      />
      <SignInAgainButton member={enrolment} variant="secondary" />
    </>
  );
}
