import type { PurchaseOrderStatus } from '@marchante/domain';

import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/tokens';

export const ORDER_APPEARANCES: Record<PurchaseOrderStatus, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'file-document-edit-outline', tone: 'warning' },
  sent: { icon: 'truck-fast-outline', tone: 'info' },
  received: { icon: 'package-variant-closed-check', tone: 'success' },
  reversed: { icon: 'cancel', tone: 'neutral' },
};
