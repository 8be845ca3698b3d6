import {
  buildReceiptCosts,
  calculateOrderTotal,
  hasChangedFields,
  pickChangedFields,
  type OrderDetails,
  type OrderLine,
  type StoreDocument,
} from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../appContext';
import { usePermission } from '../useAccess';

interface ReceiptInput {
  /** Undefined for goods that arrive with no order. */
  orderId: string | undefined;
  supplierId: string | null;
  lines: OrderLine[];
  /** The shift whose drawer pays the total. */
  payingShiftId: string | undefined;
}

const MAX_PAYMENT_REASON_LENGTH = 120;

export function useOrderActions() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const canViewCost = usePermission('viewCost');
  const { documents } = workspace;
  const { createId } = workspace.services.device;

  function getPaymentReason(supplierId: string | null): string {
    const supplier = supplierId ? documents.getDocument('suppliers', supplierId) : undefined;
    return [t('purchasing.receipt.paymentReason'), supplier?.name]
      .filter(Boolean)
      .join(': ')
      .slice(0, MAX_PAYMENT_REASON_LENGTH);
  }

  return {
    /** Creates an order, or updates the fields that differ from `initial`. Returns its id. */
    async saveOrder(details: OrderDetails, initial?: StoreDocument<'purchaseOrders'>) {
      const orderId = initial?.id ?? createId();
      if (!initial) await workspace.submit('purchaseOrder.create', orderId, details);
      else if (hasChangedFields<OrderDetails>(initial, details))
        await workspace.submit(
          'purchaseOrder.update',
          orderId,
          pickChangedFields<OrderDetails>(initial, details),
        );
      return orderId;
    },

    deleteOrder: (orderId: string) => workspace.submit('purchaseOrder.delete', orderId, {}),

    async receiveGoods({ orderId, supplierId, lines, payingShiftId }: ReceiptInput) {
      return workspace.submit('goodsReceipt.create', orderId ?? createId(), {
        supplierId,
        lines,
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
  };
}
