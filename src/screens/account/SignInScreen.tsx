import { zodResolver } from '@hookform/resolvers/zod';
import { credentialsSchema, getErrorCode, type Credentials } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { Column, Row } from '@/components/atoms/Stack';
import { Screen } from '@/components/templates/Screen';
import { useAuthentication } from '@/hooks/account/useAuthentication';
import { useSession } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

import { BrandHeader } from './BrandHeader';
import { EmailField, PasswordField } from './CredentialFields';
import { LanguageButton } from './LanguageButton';
import { SubmitButton } from './SubmitButton';

/** The first signed-out screen. On a locked phone it adds a member who has an e-mail. */
export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSession = useSession((state) => Boolean(state.session));
  const authentication = useAuthentication({ requiresNewPin: hasSession });
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    mode: 'onTouched',
    defaultValues: { email: '', password: '' },
  });

  const signIn = useAction(async (credentials: Credentials) => {
    try {
      await authentication.signIn(credentials);
    } catch (error) {
      if (hasSession || getErrorCode(error) !== 'store_missing') throw error;
      navigation.navigate('SignUp', { unfinishedEmail: credentials.email });
    }
  }, 'inline');
  const submit = handleSubmit(signIn.run);

  return (
    <Screen
      title={hasSession ? t('account.signIn.withEmail') : undefined}
      footer={<SubmitButton label={t('account.signIn.submit')} action={signIn} onPress={submit} />}
    >
      {!hasSession && <BrandHeader />}
      <EmailField control={control} name="email" onSubmit={() => setFocus('password')} />
      <Column gap="none">
        <PasswordField control={control} name="password" onSubmit={submit} />
        <Row wrap gap="none" justify="space-between">
          <Button
            variant="plain"
            label={t('account.signIn.forgotPassword')}
            onPress={() => navigation.navigate('PasswordReset', { email: getValues('email') })}
          />
          <LanguageButton />
        </Row>
      </Column>
      {!hasSession && (
        <Column gap="sm">
          <Button
            variant="secondary"
            icon="storefront-plus-outline"
            label={t('account.signIn.createStore')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            variant="secondary"
            icon="qrcode-scan"
            label={t('account.signIn.join')}
            onPress={() => navigation.navigate('Join')}
          />
        </Column>
      )}
    </Screen>
  );
}
