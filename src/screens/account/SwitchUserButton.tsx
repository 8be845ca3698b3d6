import { Button } from '@/components/atoms/Button';
import { useEnrolments } from '@/hooks/account/useEnrolments';
import { useSession } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

/** Lets the others use a shared phone whose active member has no access. */
export function SwitchUserButton() {
  const { t } = useTranslation();
  const lockPhone = useAction(useSession((state) => state.lockPhone));
  if (useEnrolments().length === 1) return null;
  return (
    <Button variant="secondary" label={t('account.lock.switchUser')} onPress={lockPhone.run} />
  );
}
