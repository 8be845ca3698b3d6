import { zodResolver } from '@hookform/resolvers/zod';
import { credentialsSchema, type Credentials } from '@marchante/domain';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { Sheet } from '@/components/organisms/Sheet';
import { useAuthentication } from '@/hooks/account/useAuthentication';
import type { Enrolment } from '@/hooks/account/useEnrolments';
import { useInviteCodeForm } from '@/hooks/account/useInviteCodeForm';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { PasswordField } from './CredentialFields';
import { InviteCodeFields } from './InviteCodeFields';
import { SubmitButton } from './SubmitButton';

interface SignInAgainSheetProps {
  member: Enrolment;
  /** For a forgotten PIN. */
  requiresNewPin?: boolean;
  onClose(): void;
}

/** Authenticates an enrolled member again, by password or by a new code. The outbox is untouched. */
export function SignInAgainSheet(props: SignInAgainSheetProps) {
  const { t } = useTranslation();
  const { member, onClose } = props;
  return (
    <Sheet
      isProtected
      title={t('account.signInAgain.title')}
      subtitle={member.email ?? member.displayName}
      onClose={onClose}
    >
      {member.email ? <PasswordForm {...props} email={member.email} /> : <CodeForm {...props} />}
    </Sheet>
  );
}

function PasswordForm({
  email,
  requiresNewPin,
  onClose,
}: SignInAgainSheetProps & { email: string }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const authentication = useAuthentication({ requiresNewPin });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(credentialsSchema),
    mode: 'onTouched',
    defaultValues: { email, password: '' },
  });
  const signIn = useAction(async (credentials: Credentials) => {
    await authentication.signIn(credentials);
    onClose();
  }, 'inline');
  const sendLink = useAction(async () => {
    await authentication.sendPasswordReset(email);
    showToast({ message: t('account.reset.sent', { email }) });
  });
  const submit = handleSubmit(signIn.run);

  return (
    <>
      <Text color="secondary">{t('account.signInAgain.passwordHint')}</Text>
      <PasswordField control={control} name="password" onSubmit={submit} />
      <SubmitButton label={t('account.signIn.submit')} action={signIn} onPress={submit} />
      <Button
        variant="plain"
        label={t('account.signIn.forgotPassword')}
        isLoading={sendLink.isRunning}
        onPress={sendLink.run}
      />
    </>
  );
}

function CodeForm({ member, requiresNewPin, onClose }: SignInAgainSheetProps) {
  const { t } = useTranslation();
  const { redeemInvite } = useAuthentication({ requiresNewPin, expectedMemberId: member.id });
  const form = useInviteCodeForm(async (code) => {
    await redeemInvite(code);
    onClose();
  });
  return (
    <>
      <Text color="secondary">
        {t('account.signInAgain.codeHint', { name: member.displayName })}
      </Text>
      <InviteCodeFields form={form} />
      <SubmitButton
        label={t('account.signIn.submit')}
        action={form.redemption}
        onPress={form.submit}
      />
    </>
  );
}
