import type { PaidPlan } from './billing';
import type { BaseUnit } from './product';
import type { ErrorCode } from '../core/errorCodes';
import type { Milli } from '../core/units';

export type NotificationEvent =
  | {
      type: 'lowStock';
      productId: string;
      productName: string;
      baseUnit: BaseUnit;
      quantityMilli: Milli;
    }
  | { type: 'itemRejected'; itemType: string; rejection: ErrorCode }
  /** Tells the owner of another member's rejected item. */
  | { type: 'memberItemRejected'; itemType: string; memberName: string }
  | { type: 'planPaymentRefused'; plan: PaidPlan }
  | { type: 'orderReceived'; purchaseOrderId: string; supplierName: string | null };

export interface Notification {
  /** The recipient. */
  memberId: string;
  event: NotificationEvent;
}

export interface NotificationDocuments {
  notifications: Notification;
}
