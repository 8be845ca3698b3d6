import type { PurchaseOrder, PurchaseOrderStatus } from '@marchante/domain';

import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/tokens';

type OrderState = PurchaseOrderStatus | 'edited' | 'backorder';

export function getOrderState({ status, sentAtMs, isBackorder }: PurchaseOrder): OrderState {
  if (status === 'draft' && sentAtMs !== null) return 'edited';
  return status === 'sent' && isBackorder ? 'backorder' : status;
}

export const ORDER_APPEARANCES: Record<OrderState, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'file-document-edit-outline', tone: 'warning' },
  edited: { icon: 'file-document-edit-outline', tone: 'warning' },
  sent: { icon: 'truck-fast-outline', tone: 'info' },
  backorder: { icon: 'truck-alert-outline', tone: 'info' },
  received: { icon: 'package-variant-closed-check', tone: 'success' },
  reversed: { icon: 'cancel', tone: 'neutral' },
};
