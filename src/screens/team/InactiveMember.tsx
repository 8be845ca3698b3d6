import { getMemberStatus, type StoreDocument } from '@marchante/domain';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Screen } from '@/components/templates/Screen';
import { useWorkspace } from '@/hooks/appContext';
import { useSeatAction } from '@/hooks/team/useSeatAction';
import { useCallable } from '@/hooks/useCallable';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { ConnectionNotice } from './ConnectionNotice';
import { LockedAccessNotice } from './LockedAccessNotice';
import { MemberActions } from './MemberActions';
import { MemberRow } from './MemberRow';

export function InactiveMember({ member }: { member: StoreDocument<'members'> }) {
  const { t } = useTranslation();
  const { formatDate, getDate } = useFormat();
  const status = getMemberStatus(member, useWorkspace().clock.getTimeMs());
  const setMemberStatus = useCallable('setMemberStatus');
  const reactivate = useSeatAction(() =>
    setMemberStatus.mutateAsync({ memberId: member.id, status: 'active' }),
  );
  return (
    <Screen
      title={member.displayName}
      footer={
        <>
          <LockedAccessNotice permissions={member.permissions} />
          <Button
            label={t('team.reactivate')}
            isLoading={reactivate.isRunning}
            onPress={reactivate.run}
          />
        </>
      }
    >
      <ConnectionNotice />
      <RowGroup>
        <MemberRow member={member} trailing={<Badge label={t('team.inactive')} />} />
      </RowGroup>
      {status === 'uploadOnly' ? (
        <Notice
          icon="cloud-upload-outline"
          message={t('team.uploadPeriod', {
            date: formatDate(getDate(member.uploadDeadlineMs ?? 0)),
          })}
        />
      ) : (
        <Notice tone="warning" icon="cloud-lock-outline" message={t('team.uploadPeriodEnded')} />
      )}
      <MemberActions member={member} />
    </Screen>
  );
}
