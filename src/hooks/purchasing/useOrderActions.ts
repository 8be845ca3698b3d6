import {
  buildReceiptCosts,
  calculateOrderTotal,
  hasChangedFields,
  pickChangedFields,
  type Cents,
  type GoodsReceipt,
  type OrderDetails,
  type OrderLine,
  type StoreDocument,
} from '@marchante/domain';

import { useTranslation } from '@/i18n/useTranslation';

import { useWorkspace } from '../appContext';
import { usePermission } from '../useAccess';

interface ReceiptInput {
  /** A new id for goods that arrive with no order. */
  orderId: string;
  /** The reversed order that this receipt corrects. */
  reversedOrderId: string | undefined;
  supplierId: string | null;
  lines: OrderLine[];
  /** The shift whose drawer pays the total. */
  payingShiftId: string | null;
  isOnCredit: boolean;
  backorderLines: OrderLine[] | undefined;
}

type Order = StoreDocument<'purchaseOrders'>;

const MAX_PAYMENT_REASON_LENGTH = 120;

export function useOrderActions() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const canViewCost = usePermission('viewCost');
  const { documents } = workspace;
  const { createId } = workspace.services.device;

  /** A cash movement's text, such as `Pago a proveedor: Lácteos del Norte`. */
  function formatCashReason(action: string, supplierId: string | null): string {
    const supplier = supplierId ? documents.getDocument('suppliers', supplierId) : undefined;
    return [action, supplier?.name].filter(Boolean).join(': ').slice(0, MAX_PAYMENT_REASON_LENGTH);
  }
  const getPaymentReason = (supplierId: string | null) =>
    formatCashReason(t('purchasing.receipt.paymentReason'), supplierId);

  return {
    /** Creates an order, or updates the fields that differ from `initial`. */
    async saveOrder(orderId: string, details: OrderDetails, initial?: Order) {
      if (!initial) await workspace.submit('purchaseOrder.create', orderId, details);
      else if (hasChangedFields<OrderDetails>(initial, details))
        await workspace.submit(
          'purchaseOrder.update',
          orderId,
          pickChangedFields<OrderDetails>(initial, details),
        );
    },

    deleteOrder: (orderId: string) => workspace.submit('purchaseOrder.delete', orderId, {}),

    async receiveGoods({ orderId, payingShiftId, ...receipt }: ReceiptInput) {
      const { supplierId, lines } = receipt;
      return workspace.submit('goodsReceipt.create', orderId, {
        ...receipt,
        costs: canViewCost ? buildReceiptCosts(lines, documents, createId) : {},
        payment: payingShiftId
          ? {
              shiftId: payingShiftId,
              amountCents: calculateOrderTotal(lines),
              reason: getPaymentReason(supplierId),
              movementId: createId(),
            }
          : null,
      });
    },

    /** `shiftId` is null when the money comes from elsewhere. */
    payDebt: (order: Order, payment: { amountCents: Cents; shiftId: string | null }) =>
      workspace.submit('supplierPayment.create', createId(), {
        ...payment,
        orderId: order.id,
        reason: getPaymentReason(order.supplierId),
      }),

    reverseReceipt: (
      order: Order,
      receipt: GoodsReceipt,
      refund: { amountCents: Cents; shiftId: string } | null,
    ) =>
      workspace.submit('receiptReversal.create', order.id, {
        receipt,
        refund: refund && {
          ...refund,
          reason: formatCashReason(t('purchasing.reversal.cashReason'), order.supplierId),
        },
      }),
  };
}
