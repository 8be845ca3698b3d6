import {
  calculateOrderTotal,
  calculateShortfall,
  findMatchingOrderLine,
  getCorrectionId,
  hasChangedFields,
  type OrderLine,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Notice } from '@/components/molecules/Notice';
import { Screen } from '@/components/templates/Screen';
import { useWorkspace } from '@/hooks/appContext';
import { useOrderActions } from '@/hooks/purchasing/useOrderActions';
import { useOrderLines, type OrderLinesEditor } from '@/hooks/purchasing/useOrderLines';
import { proposeDeliveryPrices } from '@/hooks/purchasing/usePriceReview';
import { usePermission } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDocument } from '@/hooks/useDocuments';
import { useDraftStorage } from '@/hooks/useFormDraft';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { OrderLinesList } from './OrderLinesList';
import { OrderTotalButton } from './OrderTotalButton';
import { PaymentSourceField, usePayingDrawerId, usePaymentSourceCheck } from './PaymentSourceField';
import { RECEIPT_DRAFT_TYPE, type ReceiptDraft } from './receiptDraft';
import { BackorderSwitch } from './Shortfall';
import { SupplierSelect } from './SupplierSelect';
import { FormDraftLoader } from '../shared/FormDraftLoader';

export function GoodsReceiptScreen() {
  const { t } = useTranslation();
  const { purchaseOrderId, reversedOrderId, supplierId } = useScreenParams<'GoodsReceipt'>() ?? {};
  const draftName = `goodsReceipt.${purchaseOrderId ?? reversedOrderId ?? supplierId ?? 'new'}`;
  return (
    <FormDraftLoader
      name={draftName}
      type={RECEIPT_DRAFT_TYPE}
      title={t('purchasing.order.receive')}
    >
      {(draft) => <GoodsReceiptForm draftName={draftName} draft={draft} />}
    </FormDraftLoader>
  );
}

function GoodsReceiptForm({
  draftName,
  draft,
}: {
  draftName: string;
  draft: ReceiptDraft | undefined;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { returnToScreen } = useScreenExit();
  const { documents, services } = useWorkspace();
  const { receiveGoods } = useOrderActions();
  const checkSource = usePaymentSourceCheck();
  const drawerId = usePayingDrawerId();
  const canViewCost = usePermission('viewCost');
  const canEditCatalog = usePermission('editCatalog');
  const params = useScreenParams<'GoodsReceipt'>() ?? {};
  const { purchaseOrderId: orderId, reversedOrderId, paymentSource = 'other' } = params;
  const order = useDocument('purchaseOrders', orderId ?? reversedOrderId);
  const orderedLines = order?.lines ?? [];
  const [initialLines] = useState(order?.receipt?.lines ?? orderedLines);
  const [initial] = useState<ReceiptDraft>(
    () =>
      draft ?? {
        purchaseOrderId:
          orderId ??
          (reversedOrderId ? getCorrectionId(reversedOrderId) : services.device.createId()),
        supplierId: order?.supplierId ?? params.supplierId ?? null,
        lines: initialLines,
        source: paymentSource === 'drawer' && !drawerId ? 'other' : paymentSource,
        keepsShortfall: false,
      },
  );
  const { purchaseOrderId } = initial;
  const [supplierId, setSupplierId] = useState(initial.supplierId);
  const [source, setSource] = useState(initial.source);
  const [keepsShortfall, setKeepsShortfall] = useState(initial.keepsShortfall);
  const editor = useOrderLines(() => initial.lines);
  const { lines } = editor;
  const isEdited = hasChangedFields({ lines: initialLines }, { lines });
  const { removeDraft } = useDraftStorage(
    draftName,
    isEdited ? { purchaseOrderId, supplierId, lines, source, keepsShortfall } : null,
  );
  const { allowLeaving } = useDiscardGuard(isEdited, removeDraft);

  const totalCents = calculateOrderTotal(lines);
  const hasTotal = canViewCost && totalCents > 0;
  const shortfall = calculateShortfall(orderedLines, lines);

  const receive = useAction(async () => {
    const payer = await checkSource(hasTotal ? source : 'other', totalCents);
    if (!payer) return;
    await receiveGoods({
      orderId: purchaseOrderId,
      reversedOrderId,
      supplierId,
      lines,
      payingShiftId: payer.shiftId,
      isOnCredit: hasTotal && source === 'credit',
      backorderLines: keepsShortfall && shortfall.length > 0 ? shortfall : undefined,
    });
    removeDraft();
    services.device.vibrate('success');
    allowLeaving();
    returnToScreen('PurchaseOrder', { purchaseOrderId });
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
