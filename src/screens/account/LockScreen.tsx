import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Screen } from '@/components/templates/Screen';
import { useEnrolments, type Enrolment } from '@/hooks/account/useEnrolments';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/tokens';

import { MemberRow } from '../team/MemberRow';

export function LockScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useStoreProfile();
  const enrolments = useEnrolments();
  return (
    <Screen
      footer={
        <Button
          variant="secondary"
          size="large"
          icon="account-plus-outline"
          label={t('account.lock.addMember')}
          onPress={() => navigation.navigate('Join')}
        />
      }
    >
      <Column gap="xl" justify="center" style={styles.content}>
        <Column align="center">
          <IconTile icon="storefront-outline" size={64} isRound />
          <Column gap="xs">
            <Text variant="figure" role="heading" align="center">
              {t('account.lock.title')}
            </Text>
            <Text color="secondary" align="center">
              {profile.name}
            </Text>
          </Column>
        </Column>
        <RowGroup>
          {enrolments.map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              trailing={<AccessBadge member={member} />}
              onPress={() => navigation.navigate('Unlock', { memberId: member.id })}
            />
          ))}
        </RowGroup>
      </Column>
    </Screen>
  );
}

function AccessBadge({ member }: { member: Enrolment }) {
  const { t } = useTranslation();
  if (!member.active) return <Badge label={t('team.inactive')} />;
  return member.isSessionEnded && <Badge tone="warning" label={t('account.ended.badge')} />;
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingTop: SPACING.xl } });
