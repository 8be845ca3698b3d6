import { groupBy } from '../core/arrays';
import type { NotificationEvent } from '../shapes/notifications';

/** More events of one type than this arrive as one summary. */
const MAX_SEPARATE_MESSAGE_COUNT = 3;

export type PushMessage =
  NotificationEvent | { type: 'summary'; eventType: NotificationEvent['type']; count: number };

/** A message replaces an earlier one with the same key. */
export function getMessageKey(message: PushMessage): string {
  switch (message.type) {
    case 'lowStock':
      return `lowStock/${message.productId}`;
    case 'orderReceived':
      return `orderReceived/${message.purchaseOrderId}`;
    case 'itemRejected':
    case 'memberItemRejected':
    case 'planPaymentRefused':
      return message.type;
    case 'summary':
      return message.eventType;
  }
}

/** Turns events that arrive together, oldest first, into a bounded number of messages. */
export function buildPushMessages(events: readonly NotificationEvent[]): PushMessage[] {
  return [...groupBy(events, (event) => event.type)].flatMap(
    ([eventType, group]): PushMessage[] => {
      // Rejections share one key, so a second one already needs the summary.
      const isRejection = eventType === 'itemRejected' || eventType === 'memberItemRejected';
      const distinctEvents = isRejection
        ? group
        : [...new Map(group.map((event) => [getMessageKey(event), event])).values()];
      return distinctEvents.length > (isRejection ? 1 : MAX_SEPARATE_MESSAGE_COUNT)
        ? [{ type: 'summary', eventType, count: distinctEvents.length }]
        : distinctEvents;
    },
  );
}
