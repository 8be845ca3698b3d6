import type { Migration } from '../migration';

interface ReceiptV1 {
  memberId: string;
  receivedAtMs: number;
  /** What a drawer paid on delivery. */
  paidCents: number | null;
}

function upgradeReceipt(orderId: string, { paidCents, ...receipt }: ReceiptV1) {
  const payment = {
    id: orderId,
    memberId: receipt.memberId,
    paidAtMs: receipt.receivedAtMs,
    amountCents: paidCents,
    source: 'drawer',
    shiftId: null,
  };
  return { isOnCredit: false, payments: paidCents ? [payment] : [], reversal: null, ...receipt };
}

export const purchasingMigration: Migration = {
  items: { 'goodsReceipt.create': (receipt: object) => ({ ...receipt, replacesCosts: true }) },
  documents: {
    purchaseOrders: (order: { id: string; receipt: ReceiptV1 | null }) => ({
      ...order,
      receipt: order.receipt && upgradeReceipt(order.id, order.receipt),
    }),
  },
};
