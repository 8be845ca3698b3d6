import { calculateOrderTotal, hasChangedFields } from '@marchante/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { Screen } from '@/components/templates/Screen';
import { useServices } from '@/hooks/appContext';
import { useOrderActions } from '@/hooks/purchasing/useOrderActions';
import { useOrderLines } from '@/hooks/purchasing/useOrderLines';
import { useOpenShift } from '@/hooks/shifts/useOpenShift';
import { usePermission } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDocument } from '@/hooks/useDocuments';
import { useScreenParams } from '@/hooks/useScreenParams';

import { OrderLinesList } from './OrderLinesList';
import { OrderTotalButton } from './OrderTotalButton';
import { SupplierSelect } from './SupplierSelect';

export function GoodsReceiptScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useServices();
  const { receiveGoods } = useOrderActions();
  const shift = useOpenShift();
  const canMoveCash = usePermission('moveCash');
  const canViewCost = usePermission('viewCost');
  const orderId = useScreenParams<'GoodsReceipt'>()?.purchaseOrderId;
  const [order] = useState(useDocument('purchaseOrders', orderId));
  const orderedLines = order?.lines ?? [];
  const [supplierId, setSupplierId] = useState(order?.supplierId ?? null);
  const [isPaymentSelected, setIsPaymentSelected] = useState(false);
  const editor = useOrderLines(() => orderedLines);
  const { lines } = editor;
  const { allowLeaving } = useDiscardGuard(hasChangedFields({ lines: orderedLines }, { lines }));

  const canPay = canMoveCash && canViewCost && calculateOrderTotal(lines) > 0;
  const payingShiftId = canPay && isPaymentSelected ? shift?.id : undefined;

  const receive = useAction(async () => {
    const { entityId } = await receiveGoods({ orderId, supplierId, lines, payingShiftId });
    device.vibrate('success');
    allowLeaving();
    navigation.dispatch(StackActions.popTo('PurchaseOrder', { purchaseOrderId: entityId }));
  });

  return (
    <Screen
      title={t('purchasing.order.receive')}
      layout="fill"
      footer={
        <OrderTotalButton
          label={t('purchasing.receipt.confirm')}
          lines={lines}
          isLoading={receive.isRunning}
          onPress={receive.run}
        />
      }
    >
      <OrderLinesList editor={editor} orderedLines={orderedLines}>
        {order && <Notice message={t('purchasing.receipt.hint')} />}
        {!order?.supplierId && <SupplierSelect supplierId={supplierId} onChange={setSupplierId} />}
        {canPay && (
          <RowGroup>
            <SwitchRow
              label={t('purchasing.receipt.payFromDrawer')}
              description={t(shift ? 'purchasing.receipt.payHint' : 'purchasing.receipt.noShift')}
              value={payingShiftId !== undefined}
              disabled={!shift}
              onChange={setIsPaymentSelected}
            />
          </RowGroup>
        )}
      </OrderLinesList>
    </Screen>
  );
}
