import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/templates/Screen';
import { useSession } from '@/hooks/appContext';
import { useEnrolments } from '@/hooks/auth/useEnrolments';
import { useScreenParams } from '@/hooks/useScreenParams';

import { CurrentPinEntry } from './CurrentPinEntry';

export function UnlockScreen() {
  const { t } = useTranslation();
  const { memberId } = useScreenParams<'Unlock'>();
  const member = useEnrolments().find(({ id }) => id === memberId);
  const activateMember = useSession((state) => state.activateMember);
  if (!member) return null;
  return (
    <Screen title={member.displayName}>
      <CurrentPinEntry
        member={member}
        title={t('account.pin.enter')}
        onVerified={() => activateMember(memberId)}
      />
    </Screen>
  );
}
