import { zodResolver } from '@hookform/resolvers/zod';
import {
  credentialsSchema,
  getDefaultTimezone,
  newCredentialsSchema,
  newStoreSchema,
} from '@marchante/domain';
import { useForm } from 'react-hook-form';

import { FormTextField } from '@/components/molecules/FormTextField';
import { Notice } from '@/components/molecules/Notice';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import { useAuthentication } from '@/hooks/account/useAuthentication';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { EmailField, PasswordField } from './CredentialFields';
import { LegalNotice } from './LegalNotice';
import { StoreFields } from './StoreFields';
import { SubmitButton } from './SubmitButton';

const signUpSchema = newStoreSchema.extend(newCredentialsSchema.shape);
const finishSignUpSchema = newStoreSchema.extend(credentialsSchema.shape);

export function SignUpScreen() {
  const { t } = useTranslation();
  const unfinishedEmail = useScreenParams<'SignUp'>()?.unfinishedEmail;
  const { signUp, finishSignUp } = useAuthentication();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(unfinishedEmail ? finishSignUpSchema : signUpSchema),
    mode: 'onTouched',
    defaultValues: {
      name: '',
      rfc: '',
      timezone: getDefaultTimezone(Intl.DateTimeFormat().resolvedOptions().timeZone),
      ownerName: '',
      email: unfinishedEmail ?? '',
      password: '',
    },
  });
  useDiscardGuard(formState.isDirty);
  const createStore = useAction(unfinishedEmail ? finishSignUp : signUp, 'inline');
  const submit = handleSubmit(createStore.run);

  return (
    <Screen
      title={t('account.signUp.title')}
      footer={
        <SubmitButton label={t('account.signUp.submit')} action={createStore} onPress={submit} />
      }
    >
      {unfinishedEmail ? (
        <Notice message={t('account.signUp.unfinished')} />
      ) : (
        <Notice tone="success" message={t('account.signUp.free')} />
      )}
      <Section title={t('account.signUp.storeSection')} />
      <StoreFields control={control} />
      <Section title={t('account.signUp.accountSection')} />
      <FormTextField
        control={control}
        name="ownerName"
        label={t('account.signUp.ownerName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <EmailField control={control} name="email" />
      <PasswordField control={control} name="password" isNew={!unfinishedEmail} onSubmit={submit} />
      <LegalNotice />
    </Screen>
  );
}
