import type { PushMessage } from '@marchante/domain';
import type { TFunction } from 'i18next';

import { translateErrorCode } from './errorMessages';
import { formatStock } from './formatStock';
import { getItemTypeLabel } from './itemTypeLabels';

export function getMessageText(
  t: TFunction,
  message: PushMessage,
): { title: string; body: string } {
  switch (message.type) {
    case 'lowStock':
      return {
        title: t('notifications.lowStock.title', { name: message.productName }),
        body:
          message.quantityMilli > 0
            ? t('notifications.lowStock.remaining', {
                stock: formatStock(t, message.quantityMilli, message.baseUnit),
              })
            : t('notifications.lowStock.soldOut'),
      };
    case 'itemRejected':
      return {
        title: t('notifications.itemRejected', { item: getItemTypeLabel(t, message.itemType) }),
        body: translateErrorCode(t, message.rejection),
      };
    case 'memberItemRejected':
      return {
        title: t('notifications.memberItemRejected.title', { name: message.memberName }),
        body: t('notifications.memberItemRejected.body', {
          item: getItemTypeLabel(t, message.itemType),
        }),
      };
    case 'orderReceived':
      return {
        title: t('notifications.orderReceived.title'),
        body: message.supplierName
          ? t('notifications.orderReceived.fromSupplier', { name: message.supplierName })
          : t('notifications.orderReceived.withoutSupplier'),
      };
    case 'planPaymentRefused':
      return {
        title: t('notifications.planPaymentRefused.title', {
          plan: t(`common.plans.${message.plan}`),
        }),
        body: t('notifications.planPaymentRefused.body'),
      };
    case 'summary':
      return {
        title: t(`notifications.summaries.${message.eventType}`, { total: message.count }),
        body: t('notifications.summaries.body'),
      };
  }
}
