import type { BaseUnit } from '../catalog/product';
import type { Milli } from '../core/units';
import type { ErrorCode } from '../errors';

export type NotificationEvent =
  | {
      type: 'lowStock';
      productId: string;
      productName: string;
      baseUnit: BaseUnit;
      quantityMilli: Milli;
    }
  | { type: 'itemRejected'; itemType: string; rejection: ErrorCode }
  | { type: 'orderReceived'; purchaseOrderId: string; supplierName: string | null };

export interface Notification {
  /** The recipient. */
  memberId: string;
  event: NotificationEvent;
}

export interface NotificationDocuments {
  notifications: Notification;
}
