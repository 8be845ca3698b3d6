import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { useExpiredMember, type Enrolment } from '@/hooks/account/useEnrolments';

import { SignInAgainSheet } from './SignInAgainSheet';

/** Recovers from an enrolled member's expired or revoked token. */
export function SignInAgainButton() {
  const { t } = useTranslation();
  const { enrolment } = useExpiredMember();
  // Held in state, so that the sheet keeps its member while the sync status changes.
  const [sheetMember, setSheetMember] = useState<Enrolment>();
  return (
    <>
      {enrolment && (
        <Button
          variant="secondary"
          icon="login"
          label={t('account.signInAgain.title')}
          onPress={() => setSheetMember(enrolment)}
        />
      )}
      {sheetMember && (
        <SignInAgainSheet member={sheetMember} onClose={() => setSheetMember(undefined)} />
      )}
    </>
  );
}
