import {
  calculateOrderLineTotal,
  calculateOrderTotal,
  formatMoney,
  formatQuantityWithUnit,
  getCurrentOrderLines,
  getOrderLineUnit,
  isMeasuredLine,
  getOrderShortfall,
  type OrderLine,
  type StoreDocument,
  type Ticket,
  type TicketRow,
} from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../useAccess';
import { useDocument, useStoreProfile } from '../useDocuments';
import { useFormat } from '../useFormat';

/** Names a line's presentation for a supplier, who may not know its size: `Caja, 24 pzas`. */
export function usePresentationFormat(): (line: OrderLine) => string {
  const { formatStock } = useFormat();
  return ({ presentationKind, presentationLabel, factorMilli, baseUnit }) =>
    (presentationKind === 'box' || presentationKind === 'other') && !/\d/.test(presentationLabel)
      ? `${presentationLabel}, ${formatStock(factorMilli, baseUnit)}`
      : presentationLabel;
}

/** The order as it is shown and sent. After it is received, the ticket lists what arrived. */
export function useOrderTicket(order: StoreDocument<'purchaseOrders'>): Ticket {
  const { t } = useTranslation();
  const { formatDate, getDate } = useFormat();
  const formatPresentation = usePresentationFormat();
  const storeName = useStoreProfile().name;
  const supplier = useDocument('suppliers', order.supplierId);
  const lines = getCurrentOrderLines(order);
  const { receipt } = order;
  const hasCosts = usePermission('viewCost') && lines.some((line) => line.unitCostCents !== null);

  function formatLine(line: OrderLine): string {
    const quantity = formatQuantityWithUnit(line.quantityMilli, getOrderLineUnit(line));
    if (isMeasuredLine(line)) return `${quantity} ${line.name}`;
    if (line.presentationKind === 'piece') return `${quantity} × ${line.name}`;
    return `${quantity} × ${line.name} (${formatPresentation(line)})`;
  }

  function getTotalRows(): TicketRow[] {
    const rows: TicketRow[] = [
      { label: t('common.total'), value: formatMoney(calculateOrderTotal(lines)), isTotal: true },
    ];
    if (lines.some((line) => line.unitCostCents === null))
      rows.push({ label: t('purchasing.order.missingCosts') });
    for (const { amountCents } of receipt?.payments ?? [])
      rows.push({ label: t('purchasing.order.paidFromDrawer'), value: formatMoney(amountCents) });
    return rows;
  }

  const sections: TicketRow[][] = [
    supplier ? [{ label: t('purchasing.supplier'), value: supplier.name }] : [],
    lines.map((line) => ({
      label: formatLine(line),
      value:
        hasCosts && line.unitCostCents !== null
          ? formatMoney(calculateOrderLineTotal(line))
          : undefined,
    })),
    getOrderShortfall(order).map((line) => ({
      label: formatLine(line),
      value: t('purchasing.order.notDelivered'),
    })),
    hasCosts ? getTotalRows() : [],
  ];
  return {
    title: receipt
      ? t('purchasing.order.receiptTitle')
      : t('purchasing.order.ticketTitle', { storeName }),
    subtitle: formatDate(getDate(receipt?.receivedAtMs ?? order.createdAtMs)),
    sections: sections.filter((rows) => rows.length > 0),
    footer: receipt ? undefined : order.note,
  };
}
