import { randomUUID } from 'node:crypto';

import {
  buildOrderLine,
  buildReceiptCosts,
  buildReturnLines,
  getBalance,
  getPresentations,
  getVoidShiftId,
  GRANTABLE_PERMISSIONS,
  HOUR_MS,
  MINUTE_MS,
} from '@marchante/domain';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildPayment, buildProductPayload } from '@dev/memory/payloads';
import { createRandom } from '@dev/seed/random';

import { Ledger, multiplyByMilli } from './Ledger';
import { MemoryServer } from '../MemoryServer';
import { getOrOpenShiftId, submitSale } from '../phoneActions';
import { calculateAverage, describeDelivery } from '../simulation/costModel';
import { TestPhone } from '../TestPhone';

export const DATES = ['04', '05', '06', '07', '08', '09', '10'].map((day) => `2030-03-${day}`);

const STARTING_STOCK_MILLI = 300_000;
const OPENING_CASH_CENTS = 500_000;

/**
 * A week in one shop on three phones: the owner's, a counter phone that two cashiers share, and the stock
 * clerk's. Each phone is offline for one half of each day. Every action also goes into the Ledger.
 */
export class WeekSimulation {
  store = new MemoryStore();
  server = new MemoryServer(this.store);
  ledger = new Ledger();
  nowMs = Date.parse(`${DATES[0]}T07:00:00-06:00`);
  productIds = [];
  /** By cost version, because a phone that is offline sells at the cost that it last saw. */
  costsByVersion = {};
  costsByProduct = {};
  /** By cost version: the deliveries, which are averaged over the stock that the server has when they arrive. */
  deliveriesByVersion = {};
  /** The payments that the owner took and has not voided. */
  ownerPayments = [];
  offlineSaleCount = 0;
  saleCount = 0;

  constructor(shop) {
    this.shop = shop;
    this.random = createRandom(shop.seed);
    this.server.getTimeMs = () => this.nowMs;
    this.server.onOutcome = (_itemId, _outcome, writes) => this.recordAverageCost(writes);
  }

  async run() {
    await this.setUpShop();
    for (const [dayIndex, date] of DATES.entries()) {
      // The evening runs past 18:00, when the UTC day changes.
      for (const [halfIndex, startTime] of ['08:00', '17:00'].entries()) {
        this.nowMs = Date.parse(`${date}T${startTime}:00-06:00`);
        await this.counterPhone.sessionStore.getState().activateMember(this.cashierIds[halfIndex]);
        for (const [phoneIndex, phone] of this.phones.entries()) {
          phone.setConnected((dayIndex + halfIndex + phoneIndex) % 2 === 0);
          await phone.restart();
        }
        await this.runShift(this.counterPhone, date);
        await this.runStockWork();
        await this.runShift(this.ownerPhone, date);
      }
    }
    await this.syncAllPhones();
    await this.runForcedClose(DATES.at(-1));
    await this.syncAllPhones();
  }

  /** Two rounds, so that each phone also receives what the later ones upload. */
  private async syncAllPhones() {
    for (const phone of [...this.phones, ...this.phones]) {
      phone.setConnected(true);
      await phone.sync();
    }
  }

  private async setUpShop() {
    const { store, server } = this;
    this.cashierIds = [1, 2].map(() =>
      store.addMember('cashier', { permissions: GRANTABLE_PERMISSIONS.cashier }),
    );
    this.customerIds = [1, 2].map(() => store.addCustomer({ creditLimitCents: 90_000_000 }));
    this.ownerPhone = await new TestPhone(server).signIn();
    for (const product of this.shop.products) {
      const payload = buildProductPayload({ ...product, stockMilli: STARTING_STOCK_MILLI });
      const { entityId } = await this.submit(
        this.ownerPhone,
        'product.create',
        randomUUID(),
        payload,
      );
      this.productIds.push(entityId);
      this.costsByVersion[payload.cost.versionId] = product.costCents;
      this.costsByProduct[entityId] = product.costCents;
      this.ledger.moveStock(entityId, STARTING_STOCK_MILLI);
    }
    await this.ownerPhone.sync();
    this.counterPhone = new TestPhone(server);
    for (const cashierId of this.cashierIds) await this.counterPhone.signIn(cashierId);
    this.clerkPhone = await new TestPhone(server).signIn(store.addMember('stock'));
    this.phones = [this.ownerPhone, this.counterPhone, this.clerkPhone];
  }

  private submit(phone, type, entityId, payload) {
    this.nowMs += MINUTE_MS;
    return phone.workspace.submit(type, entityId, payload);
  }

  private pickProduct(phone) {
    return phone.workspace.documents.getDocument(
      'products',
      this.random.pickValue(this.productIds),
    );
  }

  private async runShift(phone, date) {
    const { random, ledger, shop } = this;
    const shiftId = await getOrOpenShiftId(phone, OPENING_CASH_CENTS);
    ledger.moveCash(shiftId, OPENING_CASH_CENTS);

    for (let saleIndex = 0; saleIndex < shop.salesPerShift; saleIndex++) {
      const sale = await this.sell(phone, date, shiftId);
      if (random.getInteger(shop.returnOdds) === 0)
        await this.returnFirstLine(phone, sale, shiftId);
      else if (phone === this.ownerPhone && random.getInteger(10) === 0)
        await this.voidSale(sale, shiftId);
    }
    if (phone === this.ownerPhone && random.getInteger(4) === 0) await this.voidPayment(shiftId);
    await this.takePayment(phone, shiftId);
    if (phone === this.ownerPhone && random.getInteger(4) === 0) await this.voidPayment(shiftId);
    await this.submit(phone, 'cashMovement.create', randomUUID(), {
      shiftId,
      direction: 'out',
      amountCents: 12_000,
      reason: 'Repartidor',
    });
    ledger.moveCash(shiftId, -12_000);

    const countedCashCents = ledger.closeShift(shiftId, random.pickValue([0, 0, -1000, 250]));
    await this.submit(phone, 'shiftClose.create', shiftId, { countedCashCents });
    await phone.sync();
    this.nowMs += HOUR_MS;
  }

  private pickLine(phone) {
    const { random } = this;
    const product = this.pickProduct(phone);
    const presentationIndex = random.getInteger(5) === 0 ? getPresentations(product).length - 1 : 0;
    const { kind, priceCents, factorMilli } = getPresentations(product)[presentationIndex];
    const quantityMilli =
      kind === 'kilo' ? 50 + random.getInteger(2000) : 1000 * (1 + random.getInteger(2));
    const grossCents = multiplyByMilli(priceCents, quantityMilli);
    const discountCents =
      random.getInteger(this.shop.discountOdds) === 0 ? Math.floor(grossCents / 7) : 0;
    const baseMilli = multiplyByMilli(quantityMilli, factorMilli);
    const costCents = multiplyByMilli(this.costsByVersion[product.costVersionId], baseMilli);
    return {
      product,
      productId: product.id,
      presentationIndex,
      quantityMilli,
      discountCents,
      baseMilli,
      costCents,
      totalCents: grossCents - discountCents,
    };
  }

  private async sell(phone, date, shiftId) {
    const { random } = this;
    const lines = Array.from({ length: 1 + random.getInteger(3) }, () => this.pickLine(phone));
    const totalCents = lines.reduce((sum, line) => sum + line.totalCents, 0);
    const partCents = Math.floor(totalCents / 3);
    const payments = random.pickValue([
      [buildPayment('cash', totalCents, totalCents + 5000)],
      [buildPayment('cash', totalCents)],
      [buildPayment('card', totalCents)],
      [buildPayment('credit', totalCents)],
      [buildPayment('cash', partCents), buildPayment('transfer', totalCents - partCents)],
    ]);
    const customerId = random.pickValue(this.customerIds);

    this.nowMs += 3 * MINUTE_MS;
    const id = await submitSale(phone, { lines, payments, customerId });
    const sale = { id, date, memberId: phone.workspace.member.id, customerId, lines, payments };
    this.ledger.recordSale(sale, { sign: 1, shiftId });
    this.saleCount++;
    if (!phone.isConnected) this.offlineSaleCount++;
    return sale;
  }

  private async returnFirstLine(phone, sale, shiftId) {
    if (sale.payments.length > 1) return;
    const [line] = sale.lines;
    const [{ method }] = sale.payments;
    const lines = buildReturnLines(phone.workspace.documents.getDocument('sales', sale.id), {
      0: line.quantityMilli,
    });
    await this.submit(phone, 'saleReturn.create', randomUUID(), {
      saleId: sale.id,
      shiftId,
      lines,
      refunds: { [method]: line.totalCents },
    });
    this.ledger.recordSale(
      { ...sale, lines: [line], payments: [{ method, amountCents: line.totalCents }] },
      { sign: -1, shiftId },
    );
  }

  private async voidSale(sale, shiftId) {
    const { documents } = this.ownerPhone.workspace;
    await this.submit(this.ownerPhone, 'saleVoid.create', sale.id, {
      shiftId: getVoidShiftId(documents.getDocument('sales', sale.id), shiftId, documents),
    });
    this.ledger.recordSale(sale, { sign: -1, shiftId });
  }

  private async takePayment(phone, shiftId) {
    const customerId = this.random.pickValue(this.customerIds);
    // A phone refuses a payment over the balance that it has heard of.
    const amountCents = Math.min(
      Math.floor((this.ledger.balanceByCustomer[customerId] ?? 0) / 4),
      getBalance(customerId, phone.workspace.documents),
    );
    if (amountCents <= 0) return;
    const payment = await this.submit(phone, 'customerPayment.create', customerId, {
      shiftId,
      method: 'cash',
      amountCents,
    });
    this.ledger.recordPayment({ customerId, amountCents }, { sign: 1, shiftId });
    if (phone === this.ownerPhone)
      this.ownerPayments.push({ id: payment.id, customerId, amountCents });
  }

  /** The owner voids their latest payment, which is of this shift or of a closed one. */
  private async voidPayment(shiftId) {
    const payment = this.ownerPayments.pop();
    if (!payment) return;
    await this.submit(this.ownerPhone, 'customerPaymentVoid.create', payment.id, { shiftId });
    this.ledger.recordPayment(payment, { sign: -1, shiftId });
  }

  /**
   * The counter phone sells and loses its connection, and the owner closes its shift. Still offline, it sells
   * again and queues its own close.
   */
  private async runForcedClose(date) {
    const { counterPhone, ownerPhone, ledger } = this;
    const shiftId = await getOrOpenShiftId(counterPhone, OPENING_CASH_CENTS);
    ledger.moveCash(shiftId, OPENING_CASH_CENTS);
    await this.sell(counterPhone, date, shiftId);
    await counterPhone.sync();
    counterPhone.setConnected(false);

    await ownerPhone.sync();
    const countedCashCents = ledger.closeShift(shiftId, -500);
    await this.submit(ownerPhone, 'forcedClose.create', shiftId, { countedCashCents });
    await ownerPhone.sync();

    await this.sell(counterPhone, date, shiftId);
    ledger.lateCountsByShift[shiftId] = ledger.drawerByShift[shiftId];
    await this.submit(counterPhone, 'shiftClose.create', shiftId, {
      countedCashCents: ledger.drawerByShift[shiftId],
    });
  }

  private recordAverageCost(writes) {
    const findDocument = (name) => writes.find(({ collection }) => collection === name)?.document;
    const version = findDocument('costVersions');
    const delivery = this.deliveriesByVersion[version?.id];
    if (!delivery) return;
    const { productId } = version;
    const stock = findDocument('stock') ?? this.store.getDocument('stock', productId);
    const stockCount = stock.quantityMilli / 1000 - delivery.receivedCount;
    this.costsByProduct[productId] = calculateAverage(this.costsByProduct[productId], {
      ...delivery,
      stockCount,
    });
    this.costsByVersion[version.id] = this.costsByProduct[productId];
  }

  /** Receives a delivery at a new cost, writes off some waste, and counts a shelf that is one unit short. */
  private async runStockWork() {
    const { clerkPhone: phone, ledger } = this;
    const [received, wasted, counted] = [1, 2, 3].map(() => this.pickProduct(phone));

    const line = {
      ...buildOrderLine(
        { product: received, presentation: getPresentations(received)[0], quantityMilli: 60_000 },
        phone.workspace.documents,
      ),
      unitCostCents:
        phone.workspace.documents.getDocument('costVersions', received.costVersionId).costCents +
        70,
    };
    const costs = buildReceiptCosts([line], phone.workspace.documents, randomUUID);
    this.deliveriesByVersion[costs[received.id].versionId] = describeDelivery(line);
    await this.submit(phone, 'goodsReceipt.create', randomUUID(), {
      supplierId: null,
      lines: [line],
      costs,
      payment: null,
    });
    ledger.moveStock(received.id, 60_000);

    await this.submit(phone, 'stockAdjustment.create', randomUUID(), {
      productId: wasted.id,
      deltaMilli: -2000,
      reason: 'waste',
      note: '',
    });
    ledger.moveStock(wasted.id, -2000);

    const quantityMilli = Math.max(ledger.stockByProduct[counted.id] - 1000, 0);
    this.nowMs += MINUTE_MS;
    await this.submit(phone, 'count.create', randomUUID(), {
      countId: randomUUID(),
      zoneId: null,
      lines: [{ productId: counted.id, quantityMilli, countedAtMs: this.nowMs }],
    });
    ledger.stockByProduct[counted.id] = quantityMilli;
    await phone.sync();
  }
}
