import { zodResolver } from '@hookform/resolvers/zod';
import {
  getMemberChanges,
  memberFormSchema,
  type MemberForm,
  type StoreDocument,
} from '@marchante/domain';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Notice } from '@/components/molecules/Notice';
import { Screen } from '@/components/templates/Screen';
import { useAction } from '@/hooks/useAction';
import { useCallable } from '@/hooks/useCallable';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDocument } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { ConnectionNotice } from './ConnectionNotice';
import { InactiveMember } from './InactiveMember';
import { LockedAccessNotice } from './LockedAccessNotice';
import { MemberAccessFields } from './MemberAccessFields';
import { MemberActions } from './MemberActions';
import { MemberNameField } from './MemberNameField';

export function MemberScreen() {
  const { t } = useTranslation();
  const member = useDocument('members', useScreenParams<'Member'>().memberId);
  if (!member) {
    return (
      <Screen title={t('navigation.routes.Team')}>
        <EmptyState icon="account-question-outline" title={t('errors.not_found')} />
      </Screen>
    );
  }
  return member.active ? <MemberEditor member={member} /> : <InactiveMember member={member} />;
}

function MemberEditor({ member }: { member: StoreDocument<'members'> }) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { showToast } = useFeedback();
  const updateMember = useCallable('updateMember');
  const { id: memberId, displayName, role, permissions } = member;
  // A later download must not turn the fields that the user left alone into changes.
  const [initial] = useState<MemberForm>({
    displayName,
    access: role === 'owner' ? null : { role, permissions },
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(memberFormSchema),
    mode: 'onTouched',
    defaultValues: initial,
  });
  const accessField = useController({ control, name: 'access' }).field;
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  const save = useAction(async (edited: MemberForm) => {
    await updateMember.mutateAsync({ memberId, ...getMemberChanges(initial, edited) });
    showToast({ message: t('settings.saved') });
    allowLeaving();
    closeScreen();
  });

  return (
    <Screen
      title={displayName}
      footer={
        <>
          {accessField.value && <LockedAccessNotice permissions={accessField.value.permissions} />}
          <Button
            label={t('common.save')}
            disabled={!formState.isDirty}
            isLoading={save.isRunning}
            onPress={handleSubmit(save.run)}
          />
        </>
      }
    >
      <ConnectionNotice />
      <MemberNameField control={control} name="displayName" memberId={memberId} />
      {accessField.value ? (
        <>
          <MemberAccessFields value={accessField.value} onChange={accessField.onChange} />
          <MemberActions member={member} />
        </>
      ) : (
        <Notice message={t('team.roleDescriptions.owner')} />
      )}
    </Screen>
  );
}
