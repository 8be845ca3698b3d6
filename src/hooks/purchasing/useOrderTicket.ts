import {
  calculateOrderLineTotal,
  calculateOrderTotal,
  formatMoney,
  formatQuantityWithUnit,
  getCurrentOrderLines,
  getOrderLineUnit,
  isMeasuredLine,
  type OrderLine,
  type StoreDocument,
  type Ticket,
  type TicketRow,
} from '@marchante/domain';

import { useTranslation } from '@/i18n/useTranslation';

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

/** `2 × Refresco (Caja, 24 pzas)` or `5.500 kg Aguacate`. */
export function useOrderLineFormat(): (line: OrderLine) => string {
  const formatPresentation = usePresentationFormat();
  return (line) => {
    const quantity = formatQuantityWithUnit(line.quantityMilli, getOrderLineUnit(line));
    if (isMeasuredLine(line)) return `${quantity} ${line.name}`;
    if (line.presentationKind === 'piece') return `${quantity} × ${line.name}`;
    return `${quantity} × ${line.name} (${formatPresentation(line)})`;
  };
}

/** The order as it is shown and sent. After it is received, the ticket lists what arrived and its payments. */
export function useOrderTicket(
  order: StoreDocument<'purchaseOrders'>,
  { omitsCosts = false } = {},
): Ticket {
  const { t } = useTranslation();
  const { formatDate, formatDay, getDate } = useFormat();
  const formatLine = useOrderLineFormat();
  const storeName = useStoreProfile().name;
  const supplier = useDocument('suppliers', order.supplierId);
  const lines = getCurrentOrderLines(order);
  const { receipt } = order;
  const hasCosts =
    usePermission('viewCost') && !omitsCosts && lines.some((line) => line.unitCostCents !== null);

  function buildLineRow(line: OrderLine): TicketRow {
    const expiry =
      line.expiryDate && t('purchasing.lines.expires', { date: formatDate(line.expiryDate) });
    return {
      label: [formatLine(line), expiry].filter(Boolean).join('\n'),
      value:
        hasCosts && line.unitCostCents !== null
          ? formatMoney(calculateOrderLineTotal(line))
          : undefined,
    };
  }

  function getTotalRows(): TicketRow[] {
    const rows: TicketRow[] = [
      { label: t('common.total'), value: formatMoney(calculateOrderTotal(lines)), isTotal: true },
    ];
    if (lines.some((line) => line.unitCostCents === null))
      rows.push({ label: t('purchasing.order.missingCosts') });
    for (const { source, paidAtMs, amountCents } of receipt?.payments ?? [])
      rows.push({
        label: `${t(`purchasing.order.paidFrom.${source}`)} · ${formatDay(getDate(paidAtMs))}`,
        value: formatMoney(amountCents),
      });
    if (receipt?.reversal?.refundCents)
      rows.push({
        label: t('purchasing.order.refunded'),
        value: formatMoney(receipt.reversal.refundCents),
      });
    return rows;
  }

  const sections: TicketRow[][] = [
    supplier ? [{ label: t('purchasing.supplier'), value: supplier.name }] : [],
    lines.map(buildLineRow),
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
