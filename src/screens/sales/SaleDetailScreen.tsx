import { hasReturnableLines } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Notice } from '@/components/molecules/Notice';
import { ValueRow } from '@/components/molecules/ValueRow';
import { TicketCard } from '@/components/organisms/TicketCard';
import { Screen } from '@/components/templates/Screen';
import { useSaleTicket } from '@/hooks/payment/useSaleTicket';
import { usePermission } from '@/hooks/useAccess';
import { useMemberNames } from '@/hooks/useMemberNames';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { SaleLoader, type SaleProps } from './SaleLoader';
import { SaleReturnList } from './SaleReturnList';
import { VoidedNotices } from './VoidedNotices';
import { VoidSaleButton } from './VoidSaleButton';
import { CreditNoteOffer } from '../invoices/CreditNoteOffer';
import { SaleActions } from '../shared/SaleActions';
import { TerminalRefundNotice } from '../terminals/TerminalRefundNotice';

function SaleDetail({ sale }: SaleProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ticket = useSaleTicket(sale, { omitsVoidedRow: true });
  const getMemberName = useMemberNames();
  const mayReturn = usePermission('processReturns');
  const mayVoid = usePermission('voidSales');
  const isVoided = sale.status === 'voided';

  return (
    <Screen
      title={t('sales.detail.title', { receiptNumber: sale.receiptNumber })}
      footer={
        mayReturn &&
        hasReturnableLines(sale) && (
          <Button
            label={t('sales.return.action')}
            onPress={() => navigation.navigate('SaleReturn', { saleId: sale.id })}
          />
        )
      }
    >
      {isVoided && <VoidedNotices sale={sale} />}
      {sale.isLate && <Notice icon="clock-alert-outline" message={t('sales.detail.late')} />}
      <TerminalRefundNotice sale={sale} />
      {!isVoided && sale.refundedCents > 0 && <CreditNoteOffer sale={sale} />}
      <TicketCard ticket={ticket} />
      <SaleActions sale={sale} />
      <SaleReturnList sale={sale} />
      <Card>
        <ValueRow label={t('sales.detail.seller')} value={getMemberName(sale.memberId)} />
      </Card>
      {mayVoid && !isVoided && <VoidSaleButton sale={sale} />}
    </Screen>
  );
}

export function SaleDetailScreen() {
  return <SaleLoader saleId={useScreenParams<'SaleDetail'>().saleId} component={SaleDetail} />;
}
