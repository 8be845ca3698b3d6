import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { IconButton } from '@/components/atoms/IconButton';
import { FormTextField, type FormBinding } from '@/components/molecules/FormTextField';
import { useTranslation } from '@/i18n/useTranslation';

type FieldProps<Values extends FieldValues, Output> = FormBinding<Values, Output> & {
  /** Runs on the keyboard's action key. */
  onSubmit?(): void;
};

export function EmailField<Values extends FieldValues, Output>({
  onSubmit,
  ...binding
}: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...binding}
      label={t('account.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      onSubmitEditing={() => onSubmit?.()}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  onSubmit,
  ...binding
}: FieldProps<Values, Output> & { isNew?: boolean }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...binding}
      label={t('account.password')}
      hint={isNew ? t('account.passwordHint') : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      onSubmitEditing={() => onSubmit?.()}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
