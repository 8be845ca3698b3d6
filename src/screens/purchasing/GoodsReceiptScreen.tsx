import {
  calculateOrderTotal,
  calculateShortfall,
  findMatchingOrderLine,
  hasChangedFields,
  type OrderLine,
} from '@marchante/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules/Notice';
import { Screen } from '@/components/templates/Screen';
import { useWorkspace } from '@/hooks/appContext';
import { useOrderActions } from '@/hooks/purchasing/useOrderActions';
import { useOrderLines, type OrderLinesEditor } from '@/hooks/purchasing/useOrderLines';
import { proposeDeliveryPrices } from '@/hooks/purchasing/usePriceReview';
import { useDrawerCheck } from '@/hooks/shifts/useDrawerCheck';
import { usePermission } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDocument } from '@/hooks/useDocuments';
import { useScreenParams } from '@/hooks/useScreenParams';

import { OrderLinesList } from './OrderLinesList';
import { OrderTotalButton } from './OrderTotalButton';
import { PaymentSourceField, usePayingDrawerId, type PaymentSource } from './PaymentSourceField';
import { BackorderSwitch } from './Shortfall';
import { SupplierSelect } from './SupplierSelect';

export function GoodsReceiptScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documents, services } = useWorkspace();
  const { receiveGoods } = useOrderActions();
  const checkDrawer = useDrawerCheck();
  const drawerId = usePayingDrawerId();
  const canViewCost = usePermission('viewCost');
  const canEditCatalog = usePermission('editCatalog');
  const params = useScreenParams<'GoodsReceipt'>() ?? {};
  const { purchaseOrderId: orderId, reversedOrderId } = params;
  const [order] = useState(useDocument('purchaseOrders', orderId ?? reversedOrderId));
  const orderedLines = order?.lines ?? [];
  const initialLines = order?.receipt?.lines ?? orderedLines;
  const [supplierId, setSupplierId] = useState(order?.supplierId ?? params.supplierId ?? null);
  const [source, setSource] = useState<PaymentSource>(params.paymentSource ?? 'other');
  const [keepsShortfall, setKeepsShortfall] = useState(false);
  const editor = useOrderLines(() => initialLines);
  const { lines } = editor;
  const { allowLeaving } = useDiscardGuard(hasChangedFields({ lines: initialLines }, { lines }));

  const totalCents = calculateOrderTotal(lines);
  const hasTotal = canViewCost && totalCents > 0;
  const shortfall = calculateShortfall(orderedLines, lines);

  const receive = useAction(async () => {
    const payingShiftId = hasTotal && source === 'drawer' ? drawerId : undefined;
    if (payingShiftId && !(await checkDrawer(payingShiftId, totalCents))) return;
    const { entityId: purchaseOrderId } = await receiveGoods({
      orderId,
      reversedOrderId,
      supplierId,
      lines,
      payingShiftId,
      isOnCredit: hasTotal && source === 'credit',
      backorderLines: keepsShortfall && shortfall.length > 0 ? shortfall : undefined,
    });
    services.device.vibrate('success');
    allowLeaving();
    navigation.dispatch(StackActions.popTo('PurchaseOrder', { purchaseOrderId }));
    if (canEditCatalog && proposeDeliveryPrices(lines, documents).length > 0)
      navigation.navigate('PriceReview', { type: 'delivery', purchaseOrderId });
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
      <OrderLinesList
        editor={editor}
        orderedLines={orderedLines}
        footer={
          shortfall.length > 0 && lines.length > 0 ? (
            <BackorderSwitch
              lines={shortfall}
              value={keepsShortfall}
              onChange={setKeepsShortfall}
            />
          ) : null
        }
      >
        {order && <OrderNotice editor={editor} orderedLines={orderId ? orderedLines : []} />}
        {!(orderId && order?.supplierId) && (
          <SupplierSelect supplierId={supplierId} onChange={setSupplierId} />
        )}
        {hasTotal && <PaymentSourceField allowsCredit value={source} onChange={setSource} />}
      </OrderLinesList>
    </Screen>
  );
}

/** Points out the lines that still have the order's cost when the product's has changed since. */
function OrderNotice({
  editor,
  orderedLines,
}: {
  editor: OrderLinesEditor;
  orderedLines: OrderLine[];
}) {
  const { t } = useTranslation();
  const staleCosts = editor.lines.flatMap((line) => {
    const orderedLine = findMatchingOrderLine(orderedLines, { ...line, expiryDate: undefined });
    const isUnedited =
      orderedLine?.unitCostCents === line.unitCostCents && line.totalCostCents === undefined;
    const lastCents = isUnedited ? editor.findDifferentCost(line) : undefined;
    return lastCents === undefined ? [] : [{ line, lastCents }];
  });
  if (staleCosts.length === 0) return <Notice message={t('purchasing.receipt.hint')} />;

  function takeLastCosts(): void {
    for (const { line, lastCents } of staleCosts)
      editor.replaceLine(line, { ...line, unitCostCents: lastCents });
  }

  return (
    <Notice
      tone="warning"
      message={t('purchasing.receipt.staleCosts', { count: staleCosts.length })}
      action={{ label: t('purchasing.receipt.takeLastCosts'), onPress: takeLastCosts }}
    />
  );
}
