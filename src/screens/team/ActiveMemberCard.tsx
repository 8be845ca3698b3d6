import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useWorkspace } from '@/hooks/appContext';
import { useProfile } from '@/hooks/useDocuments';

export function ActiveMemberCard() {
  const { member } = useWorkspace();
  const profile = useProfile();
  return (
    <RowGroup>
      <ListRow
        title={profile.name}
        subtitle={member.displayName}
        leading={<IconTile icon="storefront-outline" />}
      />
    </RowGroup>
  );
}
