export const addTo = (totals, key, amount) => (totals[key] = (totals[key] ?? 0) + amount);

export const sumBy = (entries, getAmount) =>
  entries.reduce((sum, entry) => sum + getAmount(entry), 0);

/** Rounds `value × milli ÷ 1000` to a whole number, halves up. */
export const multiplyByMilli = (value, milli) => Math.floor((value * milli + 500) / 1000);

export const getCollectedCents = ({ amountCents, roundingCents = 0 }) =>
  amountCents + roundingCents;

const ACCOUNT_METHODS = ['credit', 'store_credit'];

/** The expected accounts, updated in the order of events. It uses no app code. */
export class Ledger {
  stockByProduct = {};
  balanceByCustomer = {};
  drawerByShift = {};
  salesByShift = {};
  revenueByMethod = {};
  nonIncome = {};
  closesByShift = {};
  lateCountsByShift = {};
  expensesByCategory = {};
  /** Each has `keptLines`, which are the lines that were not returned. */
  sales = [];
  /** What the shop kept of cancelled layaways. It is income, but no sale. */
  forfeitsCents = [];
  /** Like `countShortages`, each has `productId`, `costVersionId` and `baseMilli`. */
  wastedGoods = [];
  countShortages = [];
  /** By order id: `totalCents` and `debtCents`. */
  purchases = {};
  /** By cost version, because a phone that is offline sells at the cost that it last saw. */
  costsByVersion = {};
  /** By product, the first cost of one that started without any. */
  firstCosts = {};

  moveStock(productId, deltaMilli) {
    addTo(this.stockByProduct, productId, deltaMilli);
  }

  moveCash(shiftId, deltaCents) {
    addTo(this.drawerByShift, shiftId, deltaCents);
  }

  moveBalance(customerId, deltaCents) {
    addTo(this.balanceByCustomer, customerId, deltaCents);
  }

  /** `sign` is -1 when the goods leave, and 1 when they come back. */
  moveGoods(lines, sign) {
    for (const { product, baseMilli } of lines)
      if (product.tracksStock) this.moveStock(product.id, sign * baseMilli);
  }

  /** `sign` is 1 when the customer pays, and -1 for a refund. */
  moveMoney({ customerId, payments }, { sign, shiftId }) {
    for (const payment of payments) {
      const cents = sign * getCollectedCents(payment);
      if (payment.method === 'cash') this.moveCash(shiftId, cents);
      if (ACCOUNT_METHODS.includes(payment.method)) this.moveBalance(customerId, cents);
    }
  }

  private addRevenue({ lines, payments }, { sign, shiftId }) {
    for (const line of lines) {
      addTo(this.salesByShift, shiftId, sign * line.totalCents);
      addTo(this.nonIncome, 'deposit', sign * (line.depositCents ?? 0));
      addTo(this.nonIncome, 'principal', sign * (line.principalCents ?? 0));
    }
    for (const payment of payments) {
      addTo(this.revenueByMethod, payment.method, sign * getCollectedCents(payment));
      addTo(this.nonIncome, 'rounding', sign * (payment.roundingCents ?? 0));
    }
  }

  /** For a delivered layaway, whose goods and money have moved already. Returns the entry. */
  recordIncome(sale, shiftId) {
    const entry = { ...sale, keptLines: sale.lines };
    this.sales.push(entry);
    this.addRevenue(sale, { sign: 1, shiftId });
    return entry;
  }

  /** Returns the entry. */
  recordSale(sale, shiftId) {
    this.moveGoods(sale.lines, -1);
    this.moveMoney(sale, { sign: 1, shiftId });
    return this.recordIncome(sale, shiftId);
  }

  /** A return or a void of whole `lines`, refunded by `payments` in the shift of `shiftId`. */
  recordReversal(sale, { lines, payments, isWaste, shiftId }) {
    sale.keptLines = sale.keptLines.filter((line) => !lines.includes(line));
    if (isWaste) this.wastedGoods.push(...lines);
    else this.moveGoods(lines, 1);
    this.moveMoney({ customerId: sale.customerId, payments }, { sign: -1, shiftId });
    this.addRevenue({ lines, payments }, { sign: -1, shiftId });
  }

  /** `sign` is 1 for a customer's cash payment and -1 for its void. */
  recordPayment({ customerId, amountCents }, { sign, shiftId }) {
    this.moveBalance(customerId, -sign * amountCents);
    this.moveCash(shiftId, sign * amountCents);
  }

  /** Returns the counted cash. */
  closeShift(shiftId, differenceCents) {
    const expectedCashCents = this.drawerByShift[shiftId];
    const salesCents = this.salesByShift[shiftId];
    this.closesByShift[shiftId] = { salesCents, expectedCashCents, differenceCents };
    return expectedCashCents + differenceCents;
  }
}
