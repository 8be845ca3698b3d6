import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import { useActiveEnrolment, useEnrolments } from '@/hooks/account/useEnrolments';
import { usePermission } from '@/hooks/useAccess';
import { useTranslation } from '@/i18n/useTranslation';

import { LegalSection } from './LegalSection';
import { PreferenceSection } from './PreferenceSection';
import { SignOutRow } from './SignOutRow';
import { StoreSection } from './StoreSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageStore = usePermission('manageStore');
  const member = useActiveEnrolment();
  const otherMembers = useEnrolments().filter(({ id }) => id !== member.id);

  return (
    <Screen title={t('navigation.routes.Settings')}>
      <PreferenceSection />
      {canManageStore && <StoreSection />}
      {canManageStore && otherMembers.length > 0 && (
        <Section title={t('settings.sections.otherMembers')}>
          <RowGroup>
            {otherMembers.map((otherMember) => (
              <SignOutRow
                key={otherMember.id}
                member={otherMember}
                title={t('settings.signOutMember', { name: otherMember.displayName })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('settings.sections.account')}>
        <RowGroup>
          <ListRow
            hasChevron
            title={t(member.pinStatus === 'set' ? 'settings.changePin' : 'settings.createPin')}
            subtitle={t('settings.pinHint')}
            leading={<IconTile icon="dialpad" tone="info" size={36} />}
            onPress={() => navigation.navigate('Pin')}
          />
          <SignOutRow member={member} title={t('account.signOut.action')} />
          <ListRow
            hasChevron
            title={t(
              canManageStore ? 'settings.deletion.store.title' : 'settings.deletion.account.title',
            )}
            leading={<IconTile icon="trash-can-outline" tone="danger" size={36} />}
            onPress={() =>
              navigation.navigate(canManageStore ? 'StoreDeletion' : 'AccountDeletion')
            }
          />
        </RowGroup>
      </Section>
      <LegalSection />
    </Screen>
  );
}
