import { randomUUID } from 'node:crypto';

import { AppError, getOriginalId, GRANTABLE_PERMISSIONS } from '@marchante/domain';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { createRandom } from '@dev/seed/random';

import { ACTIONS } from './actions';
import { CostLedger } from './costModel';
import { FAULTS } from './faults';
import { calculateLayawayCredit } from './layawayModel';
import { calculateCreditorBalance, splitExchange } from './paymentModel';
import { calculateBalance, calculateStock, findCountedQuantity, getStockDelta } from './stockModel';
import { MemoryServer } from '../MemoryServer';
import { TestPhone } from '../TestPhone';

const STARTING_STOCK_MILLI = 500_000;
const OPENING_BALANCE_CENTS = 500_000;
const STEP_DURATION_MS = 20_000;
const DELIVERIES = [
  'delivered',
  'delivered',
  'lostRequest',
  'lostAcknowledgement',
  'lateRequest',
  'duplicateTrigger',
];

/** Refusals that a user can get on the phone. Any other error fails the simulation. */
const EXPECTED_ERROR_CODES = [
  'storage_failed',
  'permission_denied',
  'order_already_received',
  'paid_order_already_received',
];

/** Three phones, one of them shared, that run the real outbox and sync engine against the real `applyUpload`, under random faults. */
export class SyncSimulation {
  store = new MemoryStore();
  server = new MemoryServer(this.store);
  nowMs = Date.now() + 60_000;
  phones = [];
  saleIds = [];
  orderIds = Array.from({ length: 4 }, () => randomUUID());
  eventNames = new Set();
  /** By member id, the permissions that they start with. */
  staffPermissions = new Map();
  /** By shift id: the cash that was handed in, less what was handed out. */
  drawerCents = new Map();
  private lateUploadIds = [];
  /** Every item that was ever queued, by id. */
  private itemsById = new Map();
  /** The applied items, in the server's order. */
  private appliedItems = [];
  /** By `<productId>/<version>`: that stock document and how many items had been applied with it. */
  private stockVersions = new Map();
  private isNetworkReliable = false;

  static async start(seed) {
    const simulation = new SyncSimulation(seed);
    const { store, server } = simulation;
    const [cashierId, clerkId] = ['cashier', 'stock'].map((role) => simulation.addStaff(role));
    for (const memberIds of [[store.ownerId], [cashierId, store.ownerId], [clerkId]]) {
      const phone = new TestPhone(server);
      for (const memberId of memberIds) await phone.signIn(memberId);
      phone.setConnected(false);
      phone.deliverUpload = (uploadId, upload) => simulation.deliverUpload(uploadId, upload);
      simulation.phones.push(phone);
    }
    return simulation;
  }

  constructor(seed) {
    this.random = createRandom(seed);
    const box = { kind: 'box', factorMilli: 24_000, priceCents: 20_000 };
    this.products = [1, 2, 3].map(() =>
      this.store.addProduct({
        stockMilli: STARTING_STOCK_MILLI,
        costCents: 400,
        otherPresentations: [box],
      }),
    );
    this.costs = new CostLedger(this.products, 400);
    this.customerId = this.store.addCustomer({
      balanceCents: OPENING_BALANCE_CENTS,
      creditLimitCents: 90_000_000,
    });
    this.creditorId = this.store.addCustomer({ balanceCents: -OPENING_BALANCE_CENTS });
    this.layawayCustomerId = this.store.addCustomer();
    this.server.getTimeMs = () => this.nowMs;
    this.server.onOutcome = (itemId, { rejection }, writes) =>
      this.recordOutcome(itemId, rejection, writes);
    this.store.getDocuments('stock').forEach((stock) => this.recordStockVersion(stock));
  }

  async runRandomStep() {
    const { random } = this;
    this.nowMs += STEP_DURATION_MS;
    const phone = random.pickValue(this.phones);
    const step = random.pickValue([
      ...Array(6).fill(() => random.pickValue(ACTIONS)(this, phone)),
      ...Array(3).fill(() => this.syncOnce(phone)),
      ...Array(2).fill(() => random.pickValue(FAULTS)(this, phone)),
      () => this.processLateUpload(),
      () => this.retryRejected(phone),
    ]);

    const crashes = random.getInteger(6) === 0;
    if (crashes) this.failWritesAfter(phone, random.getInteger(random.pickValue([3, 40])));
    await step().catch((error) =>
      EXPECTED_ERROR_CODES.includes(error.code) ? undefined : Promise.reject(error),
    );
    if (crashes) {
      await phone.close();
      phone.storage.beforeWrite = phone.backupStorage.beforeWrite = () => {};
      await phone.restart();
    }
    await phone.workspace.waitUntilCacheLoaded();
    for (const item of phone.workspace.getPendingItems()) this.itemsById.set(item.id, item);
  }

  /** Delivers everything over a reliable network. */
  async settle() {
    this.isNetworkReliable = true;
    while (this.lateUploadIds.length > 0) await this.processLateUpload();
    for (const phone of this.phones) phone.storage.quota = Infinity;
    // The first round may only refresh tokens, and the last downloads the other phones' changes.
    for (let round = 0; round < 4; round++)
      for (const phone of this.phones) await this.syncOnce(phone);
  }

  recordCash(shiftId, deltaCents) {
    this.drawerCents.set(shiftId, (this.drawerCents.get(shiftId) ?? 0) + deltaCents);
  }

  close() {
    return Promise.all(this.phones.map((phone) => phone.close()));
  }

  /** A phone must show the stock version that it holds, plus each queued item that the version lacks. */
  findDisplayErrors() {
    return this.phones.flatMap(({ workspace }, phoneIndex) =>
      this.products.flatMap(({ id: productId }) => {
        const displayed = workspace.documents.getDocument('stock', productId);
        const { stock, appliedCount } = this.stockVersions.get(`${productId}/${displayed.version}`);
        const includedItems = this.appliedItems.slice(0, appliedCount);
        const queuedItems = workspace
          .getPendingItems()
          .filter((item) => !item.isRejected && !includedItems.some(({ id }) => id === item.id))
          .flatMap(splitExchange);
        if (!queuedItems.every((item) => this.hasPredictableEffect(item, productId, workspace)))
          return [];

        const knownItems = [...this.itemsById.values()].filter((item) => item.entity === 'sale');
        const deltas = queuedItems
          .filter((item) => item.createdAtMs > (stock.countedAtMs ?? 0))
          .map((item) => getStockDelta(item, productId, knownItems));
        const expectedMilli = deltas.reduce((sum, delta) => sum + delta, stock.quantityMilli);
        return displayed.quantityMilli === expectedMilli
          ? []
          : [
              {
                phoneIndex,
                nowMs: this.nowMs,
                expectedMilli,
                displayedMilli: displayed.quantityMilli,
              },
            ];
      }),
    );
  }

  getAppliedActions() {
    // The entityId of an edit, a deletion, a payment or a payout is its subject, so its first id tells two of them apart.
    return this.appliedItems
      .filter((item) => item.entity !== 'shift')
      .map((item) =>
        item.op !== 'create' ||
        ['customerPayment', 'storeCreditPayout', 'layawayPayment'].includes(item.entity)
          ? { ...item, entityId: getOriginalId(item) }
          : item,
      );
  }

  /** Without the parts of exchanges, which the server can reject. */
  getAppliedEntityIds(entity) {
    return this.appliedItems
      .filter((item) => item.entity === entity && !item.isExchangePart)
      .map((item) => item.entityId);
  }

  getReaders() {
    return [this.store, ...this.phones.map((phone) => phone.workspace.documents)];
  }

  readStock(reader) {
    return this.products.map(({ id }) => reader.getDocument('stock', id).quantityMilli);
  }

  calculateExpectedStock() {
    return this.products.map(({ id }) =>
      calculateStock(this.appliedItems, id, STARTING_STOCK_MILLI),
    );
  }

  calculateExpectedBalance() {
    return calculateBalance(this.appliedItems, OPENING_BALANCE_CENTS);
  }

  calculateExpectedLayawayCredit() {
    return calculateLayawayCredit(this.appliedItems);
  }

  calculateExpectedCreditorBalance() {
    return calculateCreditorBalance(this.appliedItems, -OPENING_BALANCE_CENTS);
  }

  /**
   * A queued count, receipt reversal or layaway cancellation, and a queued void of a sale with returns, depend on which other items the phone has
   * downloaded, and a reversal needs its sale in the cache. An item that the server rejected may or may not still
   * show. The final state checks them all.
   */
  private hasPredictableEffect(item, productId, { documents }) {
    const hasReturns = (saleId) =>
      [...this.itemsById.values()]
        .flatMap(splitExchange)
        .some(({ payload }) => payload.saleId === saleId);
    const isRejected = this.server.outcomes.get(`${item.authorId}_${item.id}`)?.rejection;
    const saleId = item.entity === 'saleVoid' ? item.entityId : item.payload.saleId;
    return (
      !isRejected &&
      (!saleId || documents.getDocument('sales', saleId)) &&
      !findCountedQuantity(item, productId) &&
      !['receiptReversal', 'layawayCancellation'].includes(item.entity) &&
      !(item.entity === 'saleVoid' && hasReturns(item.entityId))
    );
  }

  private addStaff(role) {
    const permissions = GRANTABLE_PERMISSIONS[role];
    const memberId = this.store.addMember(role, { permissions });
    this.staffPermissions.set(memberId, permissions);
    return memberId;
  }

  private async syncOnce(phone) {
    phone.receivesSnapshots = this.random.getInteger(2) === 0;
    phone.setConnected(true);
    await phone.sync();
    phone.setConnected(false);
    // A refreshed token replaces the workspace after the sync has ended.
    await new Promise((resolve) => setTimeout(resolve));
  }

  private async deliverUpload(uploadId, upload) {
    const delivery = this.isNetworkReliable ? 'delivered' : this.random.pickValue(DELIVERIES);
    if (delivery !== 'delivered') this.eventNames.add(delivery);
    if (delivery !== 'lostRequest')
      this.server.uploads.set(uploadId, { ...upload, receivedAtMs: this.nowMs });

    if (delivery === 'lateRequest') this.lateUploadIds.push(uploadId);
    if (delivery === 'delivered' || delivery === 'lostAcknowledgement')
      await this.server.processUpload(uploadId);
    if (delivery === 'duplicateTrigger')
      await Promise.all([this.server.processUpload(uploadId), this.server.processUpload(uploadId)]);
    if (delivery.startsWith('lost') || delivery === 'lateRequest') throw new AppError('timeout');
  }

  private async processLateUpload() {
    const [uploadId] = this.lateUploadIds.splice(
      this.random.getInteger(this.lateUploadIds.length),
      1,
    );
    if (uploadId) await this.server.processUpload(uploadId);
  }

  private async retryRejected({ workspace }) {
    if (workspace.syncStatus.getState().rejectedCount > 0) this.eventNames.add('retry');
    await workspace.requeueRejectedItems();
  }

  /** Simulates for storage that the process is killed after `writeCount` more writes. */
  private failWritesAfter(phone, writeCount) {
    let remainingCount = writeCount;
    phone.storage.beforeWrite = phone.backupStorage.beforeWrite = () => {
      if (remainingCount-- > 0) return;
      this.eventNames.add('crash');
      throw new Error('The process was killed');
    };
  }

  private recordOutcome(itemId, rejection, writes) {
    const item = this.itemsById.get(itemId);
    const costVersions = writes
      .filter(({ collection }) => collection === 'costVersions')
      .map(({ document }) => document);
    if (rejection) {
      this.eventNames.add('rejection');
      this.costs.recordRejectedItem(item, costVersions);
    } else {
      if (item.entity === 'exchange') this.eventNames.add('exchange');
      this.appliedItems.push(...splitExchange(item));
      this.costs.recordAppliedItem(item, costVersions, (productId) =>
        calculateStock(this.appliedItems, productId, STARTING_STOCK_MILLI),
      );
    }
    for (const { collection, document } of writes)
      if (collection === 'stock') this.recordStockVersion(document);
  }

  private recordStockVersion(stock) {
    this.stockVersions.set(`${stock.id}/${stock.version}`, {
      stock,
      appliedCount: this.appliedItems.length,
    });
  }
}
