import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Screen } from '@/components/templates/Screen';
import { useAuthentication } from '@/hooks/account/useAuthentication';
import { useInviteCodeForm } from '@/hooks/account/useInviteCodeForm';
import { useSession } from '@/hooks/appContext';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/tokens';

import { InviteCodeFields } from './InviteCodeFields';
import { LegalNotice } from './LegalNotice';
import { SubmitButton } from './SubmitButton';

export function JoinScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSession = useSession((state) => Boolean(state.session));
  const form = useInviteCodeForm(useAuthentication({ requiresNewPin: true }).redeemInvite);
  return (
    <Screen
      title={t('account.join.title')}
      footer={
        <SubmitButton
          label={t('account.join.submit')}
          action={form.redemption}
          onPress={form.submit}
        />
      }
    >
      <Column align="center" style={styles.intro}>
        <IconTile icon="account-key-outline" size={64} isRound />
        <Text color="secondary" align="center">
          {t('account.join.hint')}
        </Text>
      </Column>
      <InviteCodeFields form={form} />
      {hasSession && (
        <Button
          variant="plain"
          label={t('account.signIn.withEmail')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <LegalNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { paddingBottom: SPACING.sm } });
