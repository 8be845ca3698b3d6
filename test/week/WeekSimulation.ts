import { randomUUID } from 'node:crypto';

import { GRANTABLE_PERMISSIONS, HOUR_MS, MINUTE_MS } from '@marchante/domain';

import { addSupplier } from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildProductPayload } from '@dev/memory/payloads';
import { addPromotion } from '@dev/memory/promotions';
import { addInvoice, markStamped, setTestIssuer } from '@dev/sat/testInvoices';
import { createRandom } from '@dev/seed/random';

import {
  payExpenseElsewhere,
  paySupplier,
  takeCashOut,
  takePayment,
  voidPayment,
} from './drawerActions';
import { advanceLayaways } from './layawayActions';
import { Ledger } from './Ledger';
import {
  exchangeGoods,
  returnFirstLine,
  sellAtRandom,
  sellWithPricing,
  spendStoreCredit,
  voidSale,
} from './saleActions';
import { SPECIAL_PRODUCTS } from './shops';
import { countShelf, receiveGoods, recordAverageCost, wasteGoods } from './stockActions';
import { MemoryServer } from '../MemoryServer';
import { getOrOpenShiftId } from '../phoneActions';
import { TestPhone } from '../TestPhone';

export const DATES = ['04', '05', '06', '07', '08', '09', '10'].map((day) => `2030-03-${day}`);

const STARTING_STOCK_MILLI = 300_000;
const OPENING_CASH_CENTS = 500_000;
/** The day on which the product that started without a cost is delivered. */
const LATE_COST_DATE = DATES[3];

/**
 * A week in one shop on three phones: the owner's, a counter phone that two cashiers share, and the stock
 * clerk's. Each phone is offline for one half of each day. Every action also goes into the Ledger.
 */
export class WeekSimulation {
  store = new MemoryStore();
  server = new MemoryServer(this.store);
  ledger = new Ledger();
  nowMs = Date.parse(`${DATES[0]}T07:00:00-06:00`);
  /** The shop's own products, which get deliveries. */
  productIds = [];
  /** By the keys of SPECIAL_PRODUCTS. */
  specialIds = {};
  /** The current average cost. */
  costsByProduct = {};
  /** By cost version: the deliveries, which are averaged when they arrive. */
  deliveriesByVersion = {};
  /** The payments that the owner took and has not voided. */
  ownerPayments = [];
  layaways = [];
  saleCounts = { online: 0, offline: 0 };

  constructor(shop) {
    this.shop = shop;
    this.random = createRandom(shop.seed);
    this.server.getTimeMs = () => this.nowMs;
    this.server.onOutcome = (_itemId, _outcome, writes) => recordAverageCost(this, writes);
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
        await this.runStockWork(date);
        await this.runShift(this.ownerPhone, date);
      }
    }
    await this.syncAllPhones();
    await this.runForcedClose(DATES.at(-1));
    await this.syncAllPhones();
    this.invoiceSales();
    await this.syncAllPhones();
  }

  submit(phone, type, entityId, payload) {
    this.nowMs += 2 * MINUTE_MS;
    return phone.workspace.submit(type, entityId, payload);
  }

  /** As `phone` knows it. */
  readProduct(phone, productId) {
    return phone.workspace.documents.getDocument('products', productId);
  }

  /** Two rounds, so that each phone also receives what the later ones upload. */
  private async syncAllPhones() {
    for (const phone of [...this.phones, ...this.phones]) {
      phone.setConnected(true);
      await phone.sync();
    }
  }

  private async createProduct(product) {
    const id = randomUUID();
    const stockMilli = product.tracksStock === false ? null : STARTING_STOCK_MILLI;
    const payload = buildProductPayload({ ...product, stockMilli });
    await this.submit(this.ownerPhone, 'product.create', id, payload);
    if (payload.cost) this.ledger.costsByVersion[payload.cost.versionId] = product.costCents;
    this.costsByProduct[id] = product.costCents;
    if (stockMilli) this.ledger.moveStock(id, stockMilli);
    return id;
  }

  private async setUpShop() {
    const { store, server, specialIds } = this;
    this.cashierIds = [1, 2].map(() =>
      store.addMember('cashier', { permissions: GRANTABLE_PERMISSIONS.cashier }),
    );
    this.debtorIds = [1, 2].map(() => store.addCustomer({ creditLimitCents: 90_000_000 }));
    this.creditorId = store.addCustomer();
    this.supplierId = addSupplier(store);
    this.ownerPhone = await new TestPhone(server).signIn();
    for (const product of this.shop.products)
      this.productIds.push(await this.createProduct(product));
    for (const [name, product] of Object.entries(SPECIAL_PRODUCTS))
      specialIds[name] = await this.createProduct(product);
    // What an ordinary sale picks from.
    this.shelfIds = [
      ...this.productIds,
      specialIds.counted,
      specialIds.uncosted,
      specialIds.lateCost,
    ];
    await this.ownerPhone.sync();
    const promoted = store.getDocument('products', specialIds.promoted);
    this.promotion = addPromotion(store, { product: promoted }, { createdAtMs: this.nowMs });
    this.counterPhone = new TestPhone(server);
    for (const cashierId of this.cashierIds) await this.counterPhone.signIn(cashierId);
    this.clerkPhone = await new TestPhone(server).signIn(store.addMember('stock'));
    this.phones = [this.ownerPhone, this.counterPhone, this.clerkPhone];
  }

  private async openShift(phone, date) {
    const id = await getOrOpenShiftId(phone, OPENING_CASH_CENTS);
    this.ledger.moveCash(id, OPENING_CASH_CENTS);
    return { phone, date, id };
  }

  private async runShift(phone, date) {
    const { random, ledger, shop } = this;
    const shift = await this.openShift(phone, date);
    const isOwner = phone === this.ownerPhone;

    for (let saleIndex = 0; saleIndex < shop.salesPerShift; saleIndex++) {
      const sale = await sellAtRandom(this, shift);
      if (random.getInteger(shop.returnOdds) === 0) await returnFirstLine(this, shift, sale);
      else if (isOwner && random.getInteger(10) === 0) await voidSale(this, shift, sale);
    }
    const pricedSale = await sellWithPricing(this, shift);
    if (isOwner && random.getInteger(4) === 0) await voidSale(this, shift, pricedSale);
    await spendStoreCredit(this, shift);
    await exchangeGoods(this, shift);
    if (isOwner && random.getInteger(4) === 0) await voidPayment(this, shift);
    await takePayment(this, shift);
    await takeCashOut(this, shift);
    if (isOwner) await this.runOwnerWork(shift);

    const countedCashCents = ledger.closeShift(shift.id, random.pickValue([0, 0, -1000, 250]));
    await this.submit(phone, 'shiftClose.create', shift.id, { countedCashCents });
    await phone.sync();
    this.nowMs += HOUR_MS;
  }

  private async runOwnerWork(shift) {
    if (this.random.getInteger(4) === 0) await voidPayment(this, shift);
    await advanceLayaways(this, shift);
    await payExpenseElsewhere(this, shift);
    await paySupplier(this, shift);
    // That sale's shift has closed, and every other time it was yesterday's.
    if (this.lastOwnerSale) await returnFirstLine(this, shift, this.lastOwnerSale);
    this.lastOwnerSale = await sellAtRandom(this, shift);
  }

  private async runStockWork(date) {
    await receiveGoods(this, this.random.pickValue(this.productIds));
    if (date === LATE_COST_DATE) await receiveGoods(this, this.specialIds.lateCost);
    await wasteGoods(this);
    await countShelf(this);
    await this.clerkPhone.sync();
  }

  /**
   * The counter phone sells and loses its connection, and the owner closes its shift. Still offline, it sells
   * again and queues its own close.
   */
  private async runForcedClose(date) {
    const { counterPhone, ownerPhone, ledger } = this;
    const shift = await this.openShift(counterPhone, date);
    await sellAtRandom(this, shift);
    await counterPhone.sync();
    counterPhone.setConnected(false);

    await ownerPhone.sync();
    const countedCashCents = ledger.closeShift(shift.id, -500);
    await this.submit(ownerPhone, 'forcedClose.create', shift.id, { countedCashCents });
    await ownerPhone.sync();

    await sellAtRandom(this, shift);
    ledger.lateCountsByShift[shift.id] = ledger.drawerByShift[shift.id];
    await this.submit(counterPhone, 'shiftClose.create', shift.id, {
      countedCashCents: ledger.drawerByShift[shift.id],
    });
  }

  /** Stamps an invoice for each of the first ten card sales that have a rate on every line. */
  private invoiceSales() {
    setTestIssuer(this.store);
    const sales = this.ledger.sales.filter(
      ({ keptLines, payments }) =>
        payments[0].method === 'card' &&
        keptLines.length > 0 &&
        keptLines.every(({ product }) => product.taxRate),
    );
    for (const [index, sale] of sales.slice(0, 10).entries()) {
      const invoiceId = addInvoice(this.store, [sale], {}, { createdAtMs: this.nowMs });
      markStamped(this.store, invoiceId, index + 1);
      sale.isInvoiced = true;
    }
  }
}
