import { zodResolver } from '@hookform/resolvers/zod';
import { credentialsSchema } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Screen } from '@/components/templates/Screen';
import { useAuthentication } from '@/hooks/account/useAuthentication';
import { useAction } from '@/hooks/useAction';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { EmailField } from './CredentialFields';
import { SubmitButton } from './SubmitButton';

const passwordResetSchema = credentialsSchema.pick({ email: true });

export function PasswordResetScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sendPasswordReset } = useAuthentication();
  const [recipient, setRecipient] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetSchema),
    mode: 'onTouched',
    defaultValues: useScreenParams<'PasswordReset'>(),
  });
  const sendLink = useAction(async ({ email }: { email: string }) => {
    await sendPasswordReset(email);
    setRecipient(email);
  }, 'inline');
  const submit = handleSubmit(sendLink.run);

  if (recipient) {
    return (
      <Screen
        title={t('account.reset.title')}
        footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          icon="email-check-outline"
          tone="success"
          title={t('account.reset.sentTitle')}
          message={t('account.reset.sent', { email: recipient })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('account.reset.title')}
      footer={<SubmitButton label={t('account.reset.submit')} action={sendLink} onPress={submit} />}
    >
      <Text color="secondary">{t('account.reset.hint')}</Text>
      <EmailField control={control} name="email" onSubmit={submit} />
    </Screen>
  );
}
