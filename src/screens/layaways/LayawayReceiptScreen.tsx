import { calculateLayawayBalance, formatMoney } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Column } from '@/components/atoms/Stack';
import { MainFigure } from '@/components/molecules/MainFigure';
import { TicketCard } from '@/components/organisms/TicketCard';
import { Screen } from '@/components/templates/Screen';
import { useLayawayTicket } from '@/hooks/layaways/useLayawayTicket';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/tokens';

import { LayawayLoader, type LayawayProps } from './LayawayLoader';
import { LayawayTicketActions } from './LayawayTicketActions';

function LayawayReceipt({ layaway }: LayawayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { changeCents } = useScreenParams<'LayawayReceipt'>();
  const ticket = useLayawayTicket(layaway);
  const isOnline = useIsOnline();

  function getFigure() {
    if (changeCents > 0) return { label: t('payment.receipt.giveChange'), cents: changeCents };
    if (layaway.status === 'open')
      return { label: t('layaways.balance'), cents: calculateLayawayBalance(layaway) };
    return { label: t('common.total'), cents: layaway.totalCents };
  }

  const { label, cents } = getFigure();
  const outcome = t(`layaways.receipt.outcomes.${layaway.status}`);
  return (
    <Screen
      footer={
        <>
          <LayawayTicketActions layaway={layaway} />
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <Column align="center" gap="sm" style={styles.summary}>
        <IconTile isRound icon="check" tone="success" size={56} />
        <MainFigure label={label} value={formatMoney(cents)} />
        <Badge
          tone={isOnline ? 'success' : 'warning'}
          icon={isOnline ? 'check' : 'cloud-off-outline'}
          label={isOnline ? outcome : t('layaways.receipt.offline', { outcome })}
        />
      </Column>
      <TicketCard ticket={ticket} />
    </Screen>
  );
}

/** Follows a down payment, an instalment or a delivery. */
export function LayawayReceiptScreen() {
  const { layawayId } = useScreenParams<'LayawayReceipt'>();
  return <LayawayLoader layawayId={layawayId} component={LayawayReceipt} />;
}

const styles = StyleSheet.create({
  summary: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
