import { Screen } from '@/components/templates/Screen';
import { useWorkspace } from '@/hooks/appContext';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

import { NewPinEntry } from './NewPinEntry';

/** The step between joining and the first screen of the store. */
export function RequiredPinScreen() {
  const { t } = useTranslation();
  const { member } = useWorkspace();
  const profile = useStoreProfile();
  return (
    <Screen title={t('account.pin.greeting', { name: member.displayName })}>
      <NewPinEntry hint={t('account.pin.joinHint', { store: profile.name })} />
    </Screen>
  );
}
