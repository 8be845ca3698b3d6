import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import type { Enrolment } from '@/hooks/account/useEnrolments';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

export function SignOutRow({ member, title }: { member: Enrolment; title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useFeedback();
  const signOut = useSignOut(member);

  async function explainRefusal(): Promise<void> {
    const opensPendingUploads = await askConfirmation({
      title: t('account.signOut.blockedTitle'),
      message: t('account.signOut.blocked', { count: signOut.blockingItemCount }),
      confirmLabel: t('account.signOut.viewPending'),
      cancelLabel: t('common.close'),
    });
    if (opensPendingUploads) navigation.navigate('PendingUploads');
  }

  return (
    <ListRow
      title={title}
      subtitle={member.email ?? t(`common.roles.${member.role}`)}
      leading={<IconTile icon="logout" tone="neutral" size={36} />}
      onPress={signOut.blockingItemCount > 0 ? explainRefusal : signOut.run}
    />
  );
}
