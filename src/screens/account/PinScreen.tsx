import { useState } from 'react';

import { Screen } from '@/components/templates/Screen';
import { useActiveEnrolment } from '@/hooks/account/useEnrolments';
import { useSession } from '@/hooks/appContext';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { CurrentPinEntry } from './CurrentPinEntry';
import { NewPinEntry } from './NewPinEntry';

/** Sets or changes the active member's PIN. */
export function PinScreen() {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { showToast } = useFeedback();
  const member = useActiveEnrolment();
  const lockPhone = useSession((state) => state.lockPhone);
  const locksAfterSaving = useScreenParams<'Pin'>()?.locksAfterSaving;
  const [isVerified, setIsVerified] = useState(member.pinStatus !== 'set');

  function leaveScreen(): void {
    showToast({ message: t('account.pin.saved') });
    closeScreen();
  }

  return (
    <Screen title={t('account.pin.title')}>
      {isVerified ? (
        <NewPinEntry
          hint={t(locksAfterSaving ? 'account.pin.sharingHint' : 'account.pin.hint')}
          onSaved={locksAfterSaving ? lockPhone : leaveScreen}
        />
      ) : (
        <CurrentPinEntry
          member={member}
          title={t('account.pin.current')}
          onVerified={() => setIsVerified(true)}
        />
      )}
    </Screen>
  );
}
