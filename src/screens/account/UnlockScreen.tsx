import { Screen } from '@/components/templates/Screen';
import { useEnrolments } from '@/hooks/account/useEnrolments';
import { useSession } from '@/hooks/appContext';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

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
