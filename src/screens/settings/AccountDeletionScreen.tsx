import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import { Screen } from '@/components/templates/Screen';
import { useAccountDeletion } from '@/hooks/settings/useAccountDeletion';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { DeletionConsequences } from './DeletionConsequences';
import { SubmitButton } from '../account/SubmitButton';

/** For staff. An owner's account is deleted with their store. */
export function AccountDeletionScreen() {
  const { t } = useTranslation();
  const { askConfirmation, showToast } = useFeedback();
  const { deleteStaffAccount } = useAccountDeletion();

  const deletion = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('settings.deletion.account.question'),
      message: t('settings.deletion.irreversible'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteStaffAccount();
    showToast({ message: t('settings.deletion.account.done') });
  }, 'inline');

  return (
    <Screen
      title={t('settings.deletion.account.title')}
      footer={
        <SubmitButton
          variant="danger"
          label={t('settings.deletion.submit')}
          action={deletion}
          onPress={deletion.run}
        />
      }
    >
      <Notice tone="warning" message={t('settings.deletion.irreversible')} />
      <DeletionConsequences
        consequences={t('settings.deletion.account.consequences', { returnObjects: true })}
      />
      <Text color="secondary">{t('settings.deletion.account.retained')}</Text>
    </Screen>
  );
}
