const addTo = (totals, key, amount) => (totals[key] = (totals[key] ?? 0) + amount);

/** Rounds `value × milli ÷ 1000` to a whole number, halves up. */
export const multiplyByMilli = (value, milli) => Math.floor((value * milli + 500) / 1000);

/** The books as a shopkeeper would keep them on paper, in the order that things happen. It uses no app code. */
export class Ledger {
  stockByProduct = {};
  balanceByCustomer = {};
  drawerByShift = {};
  revenueByDate = {};
  profitByDate = {};
  revenueByMember = {};
  revenueByMethod = {};
  closesByShift = {};
  lateCountsByShift = {};

  moveStock(productId, deltaMilli) {
    addTo(this.stockByProduct, productId, deltaMilli);
  }

  moveCash(shiftId, deltaCents) {
    addTo(this.drawerByShift, shiftId, deltaCents);
  }

  moveBalance(customerId, deltaCents) {
    addTo(this.balanceByCustomer, customerId, deltaCents);
  }

  /** `sign` is 1 for a sale and -1 for its reversal, which is paid from the drawer of `shiftId`. */
  recordSale({ date, memberId, customerId, lines, payments }, { sign, shiftId }) {
    for (const { productId, baseMilli, totalCents, costCents } of lines) {
      this.moveStock(productId, -sign * baseMilli);
      addTo(this.revenueByDate, date, sign * totalCents);
      addTo(this.profitByDate, date, sign * (totalCents - costCents));
      addTo(this.revenueByMember, memberId, sign * totalCents);
    }
    for (const { method, amountCents } of payments) {
      addTo(this.revenueByMethod, method, sign * amountCents);
      if (method === 'cash') this.moveCash(shiftId, sign * amountCents);
      if (method === 'credit') this.moveBalance(customerId, sign * amountCents);
    }
  }

  /** `sign` is 1 for a customer's cash payment and -1 for its void. */
  recordPayment({ customerId, amountCents }, { sign, shiftId }) {
    this.moveBalance(customerId, -sign * amountCents);
    this.moveCash(shiftId, sign * amountCents);
  }

  /** Returns the counted cash. */
  closeShift(shiftId, differenceCents) {
    const expectedCashCents = this.drawerByShift[shiftId];
    this.closesByShift[shiftId] = { expectedCashCents, differenceCents };
    return expectedCashCents + differenceCents;
  }
}
