import {
  AppError,
  buildMailUrl,
  buildWhatsAppUrl,
  formatTicketText,
  type StoreDocument,
} from '@marchante/domain';

import { useWorkspace } from '../appContext';
import { useDocument } from '../useDocuments';
import { useOrderTicket } from './useOrderTicket';
import { useSupplierActions } from './useSupplierActions';

export type OrderChannel = 'whatsApp' | 'email' | 'shareSheet';

/**
 * Returns a function that hands the order's text to another app and then marks the order as sent.
 * The supplier remembers `omitsCosts`.
 */
export function useOrderSending(order: StoreDocument<'purchaseOrders'>, omitsCosts: boolean) {
  const workspace = useWorkspace();
  const supplier = useDocument('suppliers', order.supplierId);
  const ticket = useOrderTicket(order, { omitsCosts });
  const { setOmitsCosts } = useSupplierActions();
  const { sharing } = workspace.services;

  /** Resolves with false when the user dismisses the share sheet. */
  async function openChannel(channel: OrderChannel): Promise<boolean> {
    const text = formatTicketText(ticket);
    if (channel === 'shareSheet') return sharing.shareText(text);
    const url =
      channel === 'whatsApp'
        ? buildWhatsAppUrl(supplier?.phoneNumber ?? null, text)
        : buildMailUrl(supplier?.email ?? null, ticket.title, text);
    try {
      await sharing.openUrl(url);
      return true;
    } catch (cause) {
      throw new AppError('order_link_failed', { cause });
    }
  }

  return async (channel: OrderChannel) => {
    if (!(await openChannel(channel))) return;
    await workspace.submit('orderDispatch.create', order.id, {});
    if (supplier && omitsCosts !== Boolean(supplier.omitsCosts))
      await setOmitsCosts(supplier.id, omitsCosts);
  };
}
