import { calculateChange, formatMoney, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Column } from '@/components/atoms/Stack';
import { EmptyState } from '@/components/molecules/EmptyState';
import { MainFigure } from '@/components/molecules/MainFigure';
import { HardwareScannerField } from '@/components/organisms/HardwareScannerField';
import { TicketCard } from '@/components/organisms/TicketCard';
import { Screen } from '@/components/templates/Screen';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useFocusedKeepAwake } from '@/hooks/checkout/useFocusedKeepAwake';
import { useSaleTicket } from '@/hooks/payment/useSaleTicket';
import { useDocument } from '@/hooks/useDocuments';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { SPACING } from '@/theme/tokens';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

import { SaleActions } from '../shared/SaleActions';

export function ReceiptScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scanBarcode } = useCheckoutActions();
  const sale = useDocument('sales', useScreenParams<'Receipt'>().saleId);
  useFocusedKeepAwake();

  function startSaleWithScan(text: string): void {
    navigation.goBack();
    scanBarcode(text);
  }

  return (
    <Screen
      footer={
        <>
          {sale && <SaleActions sale={sale} />}
          <Button label={t('payment.receipt.newSale')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      {sale ? (
        <Receipt sale={sale} />
      ) : (
        <EmptyState
          icon="cloud-alert-outline"
          tone="warning"
          title={t('payment.receipt.missingTitle')}
          message={t('payment.receipt.missingMessage')}
        />
      )}
      <HardwareScannerField onScan={startSaleWithScan} />
    </Screen>
  );
}

function Receipt({ sale }: { sale: StoreDocument<'sales'> }) {
  const { t } = useTranslation();
  const ticket = useSaleTicket(sale);
  const isShortScreen = useIsShortScreen();
  const isWaitingForSignal = !useIsOnline() && sale.version === 0;
  const changeCents = calculateChange(sale.payments);
  return (
    <>
      <Column align="center" gap="sm" style={isShortScreen ? styles.shortSummary : styles.summary}>
        <IconTile icon="check" tone="success" size={isShortScreen ? 48 : 64} isRound />
        <MainFigure
          label={t(changeCents > 0 ? 'payment.receipt.giveChange' : 'payment.receipt.completed')}
          value={formatMoney(changeCents > 0 ? changeCents : sale.totalCents)}
        />
        {isWaitingForSignal ? (
          <Badge
            tone="warning"
            icon="cloud-off-outline"
            label={t('payment.receipt.savedOffline')}
          />
        ) : (
          <Badge tone="success" icon="check" label={t('payment.receipt.saved')} />
        )}
      </Column>
      <TicketCard ticket={ticket} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: SPACING.xxl, paddingBottom: SPACING.sm },
  shortSummary: { paddingTop: SPACING.lg },
});
