import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { useExpiredEnrolment, type Enrolment } from '@/hooks/auth/useEnrolments';

import { SignInAgainSheet } from './SignInAgainSheet';

/** Recovers from an expired or revoked token. */
export function SignInAgainButton() {
  const { t } = useTranslation();
  const expiredMember = useExpiredEnrolment();
  // Held in state, so that the sheet keeps its member while the sync status changes.
  const [sheetMember, setSheetMember] = useState<Enrolment>();
  return (
    <>
      <Button
        variant="secondary"
        icon="login"
        label={t('account.signInAgain.title')}
        onPress={() => setSheetMember(expiredMember)}
      />
      {sheetMember && (
        <SignInAgainSheet member={sheetMember} onClose={() => setSheetMember(undefined)} />
      )}
    </>
  );
}
