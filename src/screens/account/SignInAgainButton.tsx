import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import type { Enrolment } from '@/hooks/account/useEnrolments';
import { useTranslation } from '@/i18n/useTranslation';

import { SignInAgainSheet } from './SignInAgainSheet';

interface SignInAgainButtonProps {
  /** Undefined hides the button, and leaves an open sheet. */
  member: Enrolment | undefined;
  variant: 'primary' | 'secondary';
}

/** Recovers from an enrolled member's expired or revoked token. */
export function SignInAgainButton({ member, variant }: SignInAgainButtonProps) {
  const { t } = useTranslation();
  // Held in state, so that the sheet keeps its member while the sync status changes.
  const [sheetMember, setSheetMember] = useState<Enrolment>();
  return (
    <>
      {member && (
        <Button
          variant={variant}
          icon="login"
          label={t('account.signInAgain.title')}
          onPress={() => setSheetMember(member)}
        />
      )}
      {sheetMember && (
        <SignInAgainSheet member={sheetMember} onClose={() => setSheetMember(undefined)} />
      )}
    </>
  );
}
