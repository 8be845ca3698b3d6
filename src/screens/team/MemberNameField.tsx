import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormNameField } from '@/components/molecules/FormNameField';
import type { FormBinding } from '@/components/molecules/FormTextField';
import { useDocuments } from '@/hooks/useDocuments';

/** `memberId` is undefined for a new member. */
export function MemberNameField<Values extends FieldValues, Output>({
  memberId,
  ...binding
}: FormBinding<Values, Output> & { memberId?: string }) {
  const { t } = useTranslation();
  const otherMembers = useDocuments('members').filter(
    ({ id, active }) => id !== memberId && active,
  );
  return (
    <FormNameField
      {...binding}
      label={t('team.name')}
      autoCapitalize="words"
      otherNames={otherMembers.map(({ displayName }) => displayName)}
      repeatedMessage={t('common.repeatedName.member')}
    />
  );
}
