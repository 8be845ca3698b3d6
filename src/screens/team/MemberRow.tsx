import type { ReactNode } from 'react';

import { ListRow } from '@/components/molecules/ListRow';
import { useTranslation } from '@/i18n/useTranslation';

import { MemberAvatar, type MemberSummary } from './MemberAvatar';

interface MemberRowProps {
  member: MemberSummary;
  trailing?: ReactNode;
  onPress?(): void;
}

export function MemberRow({ member, trailing, onPress }: MemberRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={member.displayName}
      subtitle={t(`common.roles.${member.role}`)}
      leading={<MemberAvatar member={member} />}
      trailing={trailing}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
