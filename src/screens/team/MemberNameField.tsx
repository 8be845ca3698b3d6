import type { FieldValues } from 'react-hook-form';

import { FormNameField } from '@/components/molecules/FormNameField';
import type { FormBinding } from '@/components/molecules/FormTextField';
import { useDocuments } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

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
