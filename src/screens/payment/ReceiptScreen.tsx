import {
  getCashToGive,
  formatMoney,
  hasReturnableLines,
  type StoreDocument,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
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
import { useWorkspace } from '@/hooks/appContext';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useFocusedKeepAwake } from '@/hooks/checkout/useFocusedKeepAwake';
import { useSaleTicket } from '@/hooks/payment/useSaleTicket';
import { usePermission } from '@/hooks/useAccess';
import { useDocument } from '@/hooks/useDocuments';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/tokens';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

import { CreditNoteOffer, ExchangeCreditNoteOffer } from '../invoices/CreditNoteOffer';
import { VoidedNotices } from '../sales/VoidedNotices';
import { VoidSaleButton } from '../sales/VoidSaleButton';
import { SaleActions } from '../shared/SaleActions';
import { TerminalRefundNotice } from '../terminals/TerminalRefundNotice';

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
      layout="readOnly"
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

interface ReceiptProps {
  sale: StoreDocument<'sales'>;
}

function Receipt({ sale }: ReceiptProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ticket = useSaleTicket(sale, { omitsVoidedRow: true });
  const isShortScreen = useIsShortScreen();
  const mayReturn = usePermission('processReturns');
  const mayVoid = usePermission('voidSales');
  const isVoided = sale.status === 'voided';
  return (
    <>
      <Column align="center" gap="sm" style={isShortScreen ? styles.shortSummary : styles.summary}>
        <IconTile
          isRound
          icon={isVoided ? 'cancel' : 'check'}
          tone={isVoided ? 'danger' : 'success'}
          size={isShortScreen ? 48 : 64}
        />
        {!isVoided && <LiveSaleSummary sale={sale} />}
      </Column>
      {isVoided && <VoidedNotices sale={sale} />}
      {(isVoided || sale.refundedCents > 0) && <TerminalRefundNotice sale={sale} />}
      {!isVoided && sale.refundedCents > 0 && <CreditNoteOffer sale={sale} />}
      {sale.exchangeReturnId && <ExchangeCreditNoteOffer saleReturnId={sale.exchangeReturnId} />}
      <TicketCard ticket={ticket} />
      {mayReturn && hasReturnableLines(sale) && (
        <Button
          variant="secondary"
          icon="keyboard-return"
          label={t('sales.return.action')}
          onPress={() => navigation.navigate('SaleReturn', { saleId: sale.id })}
        />
      )}
      {mayVoid && !isVoided && <VoidSaleButton sale={sale} />}
    </>
  );
}

function LiveSaleSummary({ sale }: ReceiptProps) {
  const { t } = useTranslation();
  const { documents } = useWorkspace();
  const isWaitingForSignal = !useIsOnline() && sale.version === 0;
  // After a return, the change was handed over long ago.
  const changeCents = sale.refundedCents > 0 ? 0 : getCashToGive(sale, documents);
  return (
    <>
      <MainFigure
        label={t(changeCents > 0 ? 'payment.receipt.giveChange' : 'payment.receipt.completed')}
        value={formatMoney(changeCents > 0 ? changeCents : sale.totalCents)}
      />
      {isWaitingForSignal ? (
        <Badge tone="warning" icon="cloud-off-outline" label={t('payment.receipt.savedOffline')} />
      ) : (
        <Badge tone="success" icon="check" label={t('payment.receipt.saved')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: SPACING.xxl, paddingBottom: SPACING.sm },
  shortSummary: { paddingTop: SPACING.lg },
});
