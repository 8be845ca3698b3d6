import { randomUUID } from 'node:crypto';

import { calculateNetResult, getPeriod } from '@marchante/domain';

import {
  buildCountPayload,
  buildPurchaseLine,
  buildReceiptPayload,
} from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildReturnPayload } from '@dev/memory/reversals';

export const TODAY = '2026-03-11';
export const YESTERDAY = '2026-03-10';

/** The item options of a local time, `HH:mm`. */
export const getTimeOptions = (localTime, businessDate = TODAY) => ({
  createdAtMs: Date.parse(`${businessDate}T${localTime}:00-06:00`),
});

/** A shop with a shift open since 08:00, and 20 of milk that costs 20.00 and sells at 30.00. */
export class ResultShop {
  constructor(storeOptions) {
    this.store = new MemoryStore(storeOptions);
    this.shiftId = this.store.openShift(50_000, getTimeOptions('08:00'));
    this.milk = this.addProduct({ priceCents: 3000, costCents: 2000 });
  }

  addProduct(product) {
    return this.store.addProduct(
      { stockMilli: 20_000, ...product },
      getTimeOptions('07:00', '2026-03-01'),
    );
  }

  addSale(line = {}, options = getTimeOptions('10:00')) {
    const product = this.store.getDocument('products', (line.product ?? this.milk).id);
    return this.store.addSale({ shiftId: this.shiftId, lines: [{ ...line, product }] }, options);
  }

  /** Returns one unit of the sale's first line as waste. */
  returnAsWaste(sale, options = getTimeOptions('11:00')) {
    const payload = buildReturnPayload(sale);
    const lines = payload.lines.map((line) => ({ ...line, isWaste: true }));
    this.store.applyItem('saleReturn.create', randomUUID(), { ...payload, lines }, options);
  }

  setCost(product, costCents) {
    const cost = { versionId: randomUUID(), costCents };
    this.store.applyItem('product.update', product.id, { details: {}, presentations: {}, cost });
  }

  receiveGoods(line, options = getTimeOptions('12:00')) {
    const lines = [buildPurchaseLine(this.store, { product: this.milk, ...line })];
    const payload = buildReceiptPayload(this.store, lines);
    this.store.applyItem('goodsReceipt.create', randomUUID(), payload, options);
  }

  adjustStock(reason, deltaMilli, product = this.milk) {
    const payload = { productId: product.id, deltaMilli, reason, note: '' };
    this.store.applyItem('stockAdjustment.create', randomUUID(), payload, getTimeOptions('12:00'));
  }

  /** Counts at 15:00. */
  countStock(quantityMilli, product = this.milk) {
    const options = getTimeOptions('15:00');
    const payload = buildCountPayload({ product, quantityMilli, countedAtMs: options.createdAtMs });
    this.store.applyItem('productCount.create', randomUUID(), payload, options);
  }

  addCashOut(fields) {
    const movement = { shiftId: this.shiftId, direction: 'out', reason: 'Motivo', ...fields };
    return this.store.applyItem(
      'cashMovement.create',
      randomUUID(),
      movement,
      getTimeOptions('13:00'),
    );
  }

  addExpense(fields) {
    const expense = { businessDate: TODAY, category: 'rent', note: '', ...fields };
    return this.store.applyItem('expense.create', randomUUID(), expense, getTimeOptions('13:00'));
  }

  closeShift(countedCashCents, options = getTimeOptions('20:00')) {
    this.store.applyItem('shiftClose.create', this.shiftId, { countedCashCents }, options);
  }

  getSummaries() {
    return this.store.getDocuments('salesSummaries');
  }

  getResult(businessDate = TODAY, unit = 'day') {
    const { store } = this;
    const sources = {
      summaries: this.getSummaries(),
      expenses: store.getDocuments('expenses'),
      shifts: store.getDocuments('shifts'),
    };
    return calculateNetResult(sources, getPeriod(unit, businessDate), store);
  }
}
