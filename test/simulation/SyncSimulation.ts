import { randomUUID } from 'node:crypto';

import { AppError, GRANTABLE_PERMISSIONS } from '@marchante/domain';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { createRandom } from '@dev/seed/random';

import { ACTIONS } from './actions';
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

/** Refusals that a user can meet on the phone. Any other error fails the simulation. */
const EXPECTED_ERROR_CODES = ['storage_failed', 'permission_denied', 'order_already_received'];

/** Three phones that run the real outbox and sync engine against the real `applyUpload`, under random faults. */
export class SyncSimulation {
  store = new MemoryStore();
  server = new MemoryServer(this.store);
  nowMs = Date.now() + 60_000;
  phones = [];
  saleIds = [];
  orderIds = Array.from({ length: 4 }, () => randomUUID());
  eventNames = new Set();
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
    const clerkId = store.addMember('stock', { permissions: GRANTABLE_PERMISSIONS.stock });
    for (const memberId of [store.ownerId, store.ownerId, clerkId]) {
      const phone = await new TestPhone(server).signIn(memberId);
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
      this.store.addProduct({ stockMilli: STARTING_STOCK_MILLI, otherPresentations: [box] }),
    );
    this.customerId = this.store.addCustomer({
      balanceCents: OPENING_BALANCE_CENTS,
      creditLimitCents: 90_000_000,
    });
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
      phone.storage.beforeWrite = () => {};
      await phone.restart();
    }
    for (const item of phone.workspace.getPendingItems()) this.itemsById.set(item.id, item);
  }

  /** Delivers everything over a reliable network. */
  async settle() {
    this.isNetworkReliable = true;
    while (this.lateUploadIds.length > 0) await this.processLateUpload();
    for (const phone of [...this.phones, ...this.phones]) await this.syncOnce(phone);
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
          .filter((item) => !item.isRejected && !includedItems.some(({ id }) => id === item.id));
        if (!queuedItems.every((item) => this.hasPredictableEffect(item, productId))) return [];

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
    // A customer payment's entityId is the customer, so its time tells two payments apart.
    return this.appliedItems
      .filter((item) => item.entity !== 'shift')
      .map((item) =>
        item.entity === 'customerPayment' ? { ...item, entityId: item.createdAtMs } : item,
      );
  }

  getAppliedEntityIds(entity) {
    return this.appliedItems.filter((item) => item.entity === entity).map((item) => item.entityId);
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

  /**
   * A queued count, and a queued void of a sale with returns, depend on which other items the phone has heard
   * of. An item that the server rejected may or may not still show. The final state checks all three.
   */
  private hasPredictableEffect(item, productId) {
    const hasReturns = (saleId) =>
      [...this.itemsById.values()].some(({ payload }) => payload.saleId === saleId);
    const isRejected = this.server.outcomes.get(`${item.authorId}_${item.id}`)?.rejection;
    return (
      !isRejected &&
      !findCountedQuantity(item, productId) &&
      !(item.entity === 'saleVoid' && hasReturns(item.entityId))
    );
  }

  private async syncOnce(phone) {
    phone.receivesSnapshots = this.random.getInteger(2) === 0;
    phone.setConnected(true);
    await phone.workspace.syncNow();
    phone.setConnected(false);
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

  /** As far as storage can tell, the process dies after `writeCount` more writes. */
  private failWritesAfter(phone, writeCount) {
    let remainingCount = writeCount;
    phone.storage.beforeWrite = () => {
      if (remainingCount-- > 0) return;
      this.eventNames.add('crash');
      throw new Error('The process was killed');
    };
  }

  private recordOutcome(itemId, rejection, writes) {
    if (rejection) this.eventNames.add('rejection');
    else this.appliedItems.push(this.itemsById.get(itemId));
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
