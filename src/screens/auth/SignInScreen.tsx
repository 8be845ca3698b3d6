import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@marchante/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/atoms/Button';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Notice } from '@/components/molecules/Notice';
import { Screen } from '@/components/templates/Screen';
import { useServices, useSession } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';

const credentialsSchema = z.object({ email: emailSchema, password: z.string().min(1, 'required') });

export function SignInScreen() {
  const { t } = useTranslation();
  const { auth, device } = useServices();
  const enrolMember = useSession((state) => state.enrolMember);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(credentialsSchema),
    mode: 'onTouched',
    defaultValues: { email: '', password: '' },
  });

  const signIn = useAction(async (credentials: z.output<typeof credentialsSchema>) => {
    const connectionId = device.createId();
    await auth.signIn(connectionId, credentials);
    await enrolMember(connectionId);
  }, 'inline');

  return (
    <Screen
      title={t('account.signIn.title')}
      footer={
        <Button
          label={t('account.signIn.submit')}
          isLoading={signIn.isRunning}
          onPress={handleSubmit(signIn.run)}
        />
      }
    >
      <FormTextField
        control={control}
        name="email"
        label={t('account.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
      />
      <FormTextField
        control={control}
        name="password"
        label={t('account.password')}
        secureTextEntry
        autoComplete="current-password"
      />
      {signIn.errorMessage ? <Notice tone="danger" message={signIn.errorMessage} /> : null}
    </Screen>
  );
}
