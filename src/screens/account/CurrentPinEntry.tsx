import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import type { Enrolment } from '@/hooks/account/useEnrolments';
import { usePinCheck } from '@/hooks/account/usePinCheck';
import { useTranslation } from '@/i18n/useTranslation';

import { PinEntry } from './PinEntry';
import { SignInAgainSheet } from './SignInAgainSheet';
import { MemberAvatar } from '../team/MemberAvatar';

interface CurrentPinEntryProps {
  member: Enrolment;
  title: string;
  onVerified(): Promise<void> | void;
}

/** Asks for a member's PIN, and offers to replace a forgotten one. */
export function CurrentPinEntry({ member, title, onVerified }: CurrentPinEntryProps) {
  const { t } = useTranslation();
  const pinCheck = usePinCheck(member.id, onVerified);
  const [isRecovering, setIsRecovering] = useState(false);
  return (
    <>
      <PinEntry {...pinCheck} figure={<MemberAvatar member={member} size={56} />} title={title} />
      <Button
        variant="plain"
        label={t('account.pin.forgot')}
        onPress={() => setIsRecovering(true)}
      />
      {isRecovering && (
        <SignInAgainSheet requiresNewPin member={member} onClose={() => setIsRecovering(false)} />
      )}
    </>
  );
}
