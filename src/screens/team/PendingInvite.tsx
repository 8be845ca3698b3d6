import { buildWhatsAppUrl, formatInviteCode, type StoreDocument } from '@marchante/domain';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { IconButton } from '@/components/atoms/IconButton';
import { QrCode } from '@/components/atoms/QrCode';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import { Screen } from '@/components/templates/Screen';
import { useServices } from '@/hooks/appContext';
import { useInviteRefresh } from '@/hooks/team/useTeam';
import { useAction } from '@/hooks/useAction';
import { useCallable } from '@/hooks/useCallable';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useTranslation } from '@/i18n/useTranslation';

const QR_TO_SCREEN_HEIGHT_RATIO = 0.24;

/** An unused invite's QR and code, to show, share or revoke. */
export function PendingInvite({ invite }: { invite: StoreDocument<'invites'> }) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { sharing } = useServices();
  const { askConfirmation } = useFeedback();
  const { formatDateAndTime } = useFormat();
  const profile = useStoreProfile();
  const revokeInvite = useCallable('revokeInvite');
  const refreshInvites = useInviteRefresh();
  const qrSize = Math.round(useWindowDimensions().height * QR_TO_SCREEN_HEIGHT_RATIO);

  const code = formatInviteCode(invite.code);
  const time = formatDateAndTime(invite.expiresAtMs);
  const message = t('team.invite.message', {
    name: invite.displayName,
    store: profile.name,
    time,
    code,
  });
  const sendByWhatsApp = useAction(() => sharing.openUrl(buildWhatsAppUrl(null, message)));
  const share = useAction(() => sharing.shareText(message));
  const revoke = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('team.invite.revokeTitle'),
      message: t('team.invite.revokeMessage', { name: invite.displayName }),
      confirmLabel: t('team.invite.revoke'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeInvite.mutateAsync({ inviteId: invite.id });
    closeScreen();
    await refreshInvites();
  });

  return (
    <Screen
      title={t('team.invite.title')}
      footer={
        <Row>
          <IconButton
            variant="secondary"
            size="large"
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={share.run}
          />
          <Button
            fill
            icon="whatsapp"
            label={t('team.invite.whatsApp')}
            onPress={sendByWhatsApp.run}
          />
        </Row>
      }
    >
      <Card style={styles.card}>
        <Text variant="bodyStrong" align="center">
          {`${invite.displayName} · ${t(`common.roles.${invite.role}`)}`}
        </Text>
        <QrCode value={code} size={qrSize} label={t('team.invite.qr')} />
        <Column gap="none" align="center">
          <Text
            variant="display"
            selectable
            align="center"
            maxFontSizeMultiplier={1}
            style={styles.code}
          >
            {code}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {t('team.invite.validity', { time })}
          </Text>
        </Column>
      </Card>
      <Notice message={t('team.invite.instructions')} />
      <Button
        variant="danger"
        label={t('team.invite.revoke')}
        isLoading={revokeInvite.isPending}
        onPress={revoke.run}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  code: { fontSize: 34, lineHeight: 42, letterSpacing: 1 },
});
