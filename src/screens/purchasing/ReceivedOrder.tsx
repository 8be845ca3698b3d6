import {
  calculateOrderDebt,
  calculateOrderTotal,
  formatMoney,
  getCorrectionId,
  REVERSAL_ACCESS,
  type GoodsReceipt,
  type StoreDocument,
} from '@marchante/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { ListRow } from '@/components/molecules/ListRow';
import { MainFigure } from '@/components/molecules/MainFigure';
import { RowGroup } from '@/components/molecules/RowGroup';
import { TicketCard } from '@/components/organisms/TicketCard';
import { Screen } from '@/components/templates/Screen';
import { useDocumentReader } from '@/hooks/inventory/useDocumentReader';
import { useOrderTicket } from '@/hooks/purchasing/useOrderTicket';
import { proposeDeliveryPrices } from '@/hooks/purchasing/usePriceReview';
import { usePermission } from '@/hooks/useAccess';
import { useDocument } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

import { OrderStatusNotice } from './OrderStatusNotice';
import type { PaymentSource } from './PaymentSourceField';
import { getProposalsTitle } from './prices/proposalsTitle';
import { ReceiptReversalSheet } from './ReceiptReversalSheet';
import { ShortfallCard } from './Shortfall';
import { SupplierPaymentSheet } from './SupplierPaymentSheet';
import { LabelsLink } from '../labels/LabelsLink';

const PRICE_COLLECTIONS = ['products', 'costVersions'] as const;

interface ReceivedOrderProps {
  order: StoreDocument<'purchaseOrders'>;
  receipt: GoodsReceipt;
}

/** A delivery, with its debt, its shortfall and its reversal. */
export function ReceivedOrder({ order, receipt }: ReceivedOrderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ticket = useOrderTicket(order);
  const canReverse = usePermission(REVERSAL_ACCESS.permission);
  const debtCents = usePermission('viewCost') ? calculateOrderDebt(order) : 0;
  const [sheet, setSheet] = useState<'payment' | 'reversal'>();
  const closeSheet = () => setSheet(undefined);

  function renderFooter() {
    if (receipt.reversal) return <CorrectionButton order={order} receipt={receipt} />;
    if (debtCents > 0)
      return <Button label={t('purchasing.payment.action')} onPress={() => setSheet('payment')} />;
    return <Button label={t('common.done')} onPress={() => navigation.goBack()} />;
  }

  return (
    <Screen title={t('purchasing.order.title')} footer={renderFooter()}>
      <OrderStatusNotice order={order} />
      {debtCents > 0 && (
        <Card>
          <MainFigure label={t('purchasing.debts.remaining')} value={formatMoney(debtCents)} />
          {receipt.payments.length > 0 && (
            <ProgressBar
              color="success"
              label={t('purchasing.debts.paidShare')}
              ratio={1 - debtCents / calculateOrderTotal(receipt.lines)}
            />
          )}
        </Card>
      )}
      {!receipt.reversal && <PriceReviewRow order={order} receipt={receipt} />}
      {!receipt.reversal && (
        <LabelsLink title={t('labels.forDelivery')} source={{ purchaseOrderId: order.id }} />
      )}
      <ShortfallCard order={order} />
      <TicketCard ticket={ticket} />
      {canReverse && !receipt.reversal && (
        <Button
          variant="danger"
          icon="cancel"
          label={t('purchasing.reversal.action')}
          onPress={() => setSheet('reversal')}
        />
      )}
      {sheet === 'payment' && <SupplierPaymentSheet order={order} onClose={closeSheet} />}
      {sheet === 'reversal' && (
        <ReceiptReversalSheet order={order} receipt={receipt} onClose={closeSheet} />
      )}
    </Screen>
  );
}

/** Stays until the prices follow, so that the owner finds the rises of a clerk's receipt. */
function PriceReviewRow({ order, receipt }: ReceivedOrderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const proposals = proposeDeliveryPrices(receipt.lines, useDocumentReader(PRICE_COLLECTIONS));
  if (!usePermission('editCatalog') || proposals.length === 0) return null;
  return (
    <RowGroup>
      <ListRow
        hasChevron
        title={getProposalsTitle(t, proposals)}
        subtitle={t('prices.review.action')}
        leading={<IconTile icon="trending-up" tone="danger" />}
        onPress={() =>
          navigation.navigate('PriceReview', { type: 'delivery', purchaseOrderId: order.id })
        }
      />
    </RowGroup>
  );
}

/** Cash that the reversal left out of the drawer must not leave it again. */
function getCorrectionSource({ isOnCredit, reversal }: GoodsReceipt): PaymentSource {
  if (isOnCredit) return 'credit';
  return reversal?.refundCents ? 'drawer' : 'other';
}

function CorrectionButton({ order, receipt }: ReceivedOrderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const correction = useDocument('purchaseOrders', getCorrectionId(order.id));
  if (correction)
    return (
      <Button
        label={t('purchasing.reversal.openCorrection')}
        onPress={() =>
          navigation.dispatch(
            StackActions.replace('PurchaseOrder', { purchaseOrderId: correction.id }),
          )
        }
      />
    );
  return (
    <Button
      label={t('purchasing.reversal.correct')}
      onPress={() =>
        navigation.navigate('GoodsReceipt', {
          reversedOrderId: order.id,
          paymentSource: getCorrectionSource(receipt),
        })
      }
    />
  );
}
