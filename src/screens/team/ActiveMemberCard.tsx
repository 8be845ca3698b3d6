import { Button } from '@/components/atoms/Button';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useSwitchUser } from '@/hooks/account/useSwitchUser';
import { useWorkspace } from '@/hooks/appContext';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

import { MemberAvatar } from './MemberAvatar';

export function ActiveMemberCard() {
  const { t } = useTranslation();
  const { member } = useWorkspace();
  const profile = useStoreProfile();
  const switchUser = useSwitchUser();
  return (
    <RowGroup>
      <ListRow
        title={profile.name}
        subtitle={`${member.displayName} · ${t(`common.roles.${member.role}`)}`}
        leading={<MemberAvatar member={member} />}
      />
      <Button
        variant="plain"
        icon="account-switch-outline"
        label={t('account.lock.switchUser')}
        onPress={switchUser}
      />
    </RowGroup>
  );
}
