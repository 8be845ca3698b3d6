import { zodResolver } from '@hookform/resolvers/zod';
import { credentialsSchema } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { Screen } from '@/components/templates/Screen';
import { useAccountDeletion } from '@/hooks/settings/useAccountDeletion';
import { useAction } from '@/hooks/useAction';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { DeletionConsequences } from './DeletionConsequences';
import { PasswordField } from '../account/CredentialFields';
import { SubmitButton } from '../account/SubmitButton';

const passwordSchema = credentialsSchema.pick({ password: true });

export function StoreDeletionScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useStoreProfile();
  const { askConfirmation, showToast } = useFeedback();
  const { verifyPassword, deleteStore } = useAccountDeletion();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordSchema),
    mode: 'onTouched',
    defaultValues: { password: '' },
  });

  const deletion = useAction(async ({ password }: { password: string }) => {
    await verifyPassword(password);
    const isConfirmed = await askConfirmation({
      title: t('settings.deletion.store.question', { store: profile.name }),
      message: t('settings.deletion.irreversible'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteStore();
    showToast({ message: t('settings.deletion.store.done') });
  }, 'inline');

  return (
    <Screen
      title={t('settings.deletion.store.title')}
      footer={
        <SubmitButton
          variant="danger"
          label={t('settings.deletion.submit')}
          action={deletion}
          onPress={handleSubmit(deletion.run)}
        />
      }
    >
      <Notice tone="warning" message={t('settings.deletion.irreversible')} />
      <DeletionConsequences
        consequences={t('settings.deletion.store.consequences', { returnObjects: true })}
      />
      <Button
        variant="secondary"
        icon="file-export-outline"
        label={t('settings.deletion.store.export')}
        onPress={() => navigation.navigate('DataExport')}
      />
      <PasswordField control={control} name="password" />
    </Screen>
  );
}
