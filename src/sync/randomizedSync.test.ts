import {
  calculateExpectedCash,
  getBaseUnitCost,
  getStoreCredit,
  HOUR_MS,
  sumCents,
  sumExpenses,
} from '@marchante/domain';

import { getSyncStatus } from '@test/phoneActions';
import { calculateExpectedExpenses } from '@test/simulation/expenseActions';
import { SyncSimulation } from '@test/simulation/SyncSimulation';

const STEP_COUNT = 180;
const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

const eventNames = new Set();

async function runSimulation(seed, afterStep) {
  const simulation = await SyncSimulation.start(seed);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    await simulation.runRandomStep();
    afterStep(simulation);
  }
  await simulation.settle();
  simulation.eventNames.forEach((name) => eventNames.add(name));
  simulation.getAppliedActions().forEach(({ entity }) => eventNames.add(entity));
  return simulation;
}

describe.each(SEEDS)('three phones with faults, seed %i', (seed) => {
  let simulation;
  const displayErrors = [];

  beforeAll(async () => {
    simulation = await runSimulation(seed, (current) =>
      displayErrors.push(...current.findDisplayErrors()),
    );
  });
  afterAll(() => simulation.close());

  test('displayed stock is correct after every step', () => {
    expect(displayErrors).toEqual([]);
  });

  test('every sale that a phone confirmed is on the server once', () => {
    expect(simulation.getAppliedEntityIds('sale').sort()).toEqual([...simulation.saleIds].sort());
  });

  test('nothing stays queued', () => {
    expect(simulation.phones.map((phone) => getSyncStatus(phone).queuedCount)).toEqual([0, 0, 0]);
  });

  test('each shift expects the cash that passed through its drawer', () => {
    const shifts = simulation.store.getDocuments('shifts');
    expect(shifts.map(calculateExpectedCash)).toEqual(
      shifts.map(({ id }) => simulation.drawerCents.get(id) ?? 0),
    );
  });

  test('each sale has the average cost that its phone named, also after a rejected receipt', () => {
    const getCost = (saleId) =>
      sumCents(simulation.store.getDocument('saleCosts', saleId).lineCostsCents);
    expect(simulation.saleIds.map(getCost)).toEqual(
      simulation.saleIds.map((saleId) => simulation.costs.saleCostsCents.get(saleId)),
    );
  });

  test('each product ends with the average cost that its deliveries and reversals imply', () => {
    const { store, products, costs } = simulation;
    expect(
      products.map(({ id }) => getBaseUnitCost(store.getDocument('products', id), store)),
    ).toEqual(products.map(({ id }) => costs.getCost(id)));
  });

  test('no sale is dated before the simulation or after its end', () => {
    const timesMs = simulation.store.getDocuments('sales').map((sale) => sale.createdAtMs);
    expect(timesMs.filter((timeMs) => Math.abs(timeMs - simulation.nowMs) > 2 * HOUR_MS)).toEqual(
      [],
    );
  });

  test('no promotion that a phone knew is flagged', () => {
    const reasons = simulation.store.getFlagReasons();
    expect(reasons).not.toContain('promotion_mismatch');
  });

  test('every phone ends with the promotions of the server', () => {
    const [expected, ...actual] = simulation.getReaders().map((reader) =>
      reader
        .getDocuments('promotions')
        .map(({ id, removedAtMs }) => [id, removedAtMs])
        .sort(),
    );
    expect(actual).toEqual([expected, expected, expected]);
  });

  test('each delivered layaway is one sale in the reports', () => {
    const { store } = simulation;
    const countApplied = (entity) =>
      simulation.getAppliedActions().filter((item) => item.entity === entity).length;
    const saleCounts = store.getDocuments('salesSummaries').map((summary) => summary.saleCount);
    expect(sumCents(saleCounts)).toBe(
      countApplied('sale') - countApplied('saleVoid') + countApplied('layawayDelivery'),
    );
  });

  test('what two phones overpaid for a layaway is store credit everywhere', () => {
    const credits = simulation
      .getReaders()
      .map((reader) => getStoreCredit(simulation.layawayCustomerId, reader));
    expect(credits).toEqual(Array(4).fill(simulation.calculateExpectedLayawayCredit()));
  });

  test('the server ends with the expenses that the applied actions imply', () => {
    const expenses = simulation.store.getDocuments('expenses');
    expect(Object.fromEntries(expenses.map(({ id, amountCents }) => [id, amountCents]))).toEqual(
      calculateExpectedExpenses(simulation.appliedItems),
    );
  });

  test("the owner's phones end with the expenses of the server, and the others with none", () => {
    const totalCents = sumExpenses(simulation.store.getDocuments('expenses'));
    const workspaces = simulation.phones.map((phone) => phone.workspace);
    expect(
      workspaces.map(({ documents }) => sumExpenses(documents.getDocuments('expenses'))),
    ).toEqual(workspaces.map(({ member }) => (member.role === 'owner' ? totalCents : 0)));
  });

  test('receipt numbers are unique', () => {
    const receiptNumbers = simulation.store.getDocuments('sales').map((sale) => sale.receiptNumber);
    expect(new Set(receiptNumbers).size).toBe(receiptNumbers.length);
  });

  test('no action is applied twice', () => {
    const actionKeys = simulation
      .getAppliedActions()
      .map(({ entity, entityId }) => `${entity}/${entityId}`);
    expect(new Set(actionKeys).size).toBe(actionKeys.length);
  });

  test('the server and every phone end with the stock that the applied actions imply', () => {
    const expectedStock = simulation.calculateExpectedStock();
    expect(simulation.getReaders().map((reader) => simulation.readStock(reader))).toEqual(
      Array(4).fill(expectedStock),
    );
  });

  test('the server and every phone end with the balance that the applied actions imply', () => {
    const balances = simulation
      .getReaders()
      .map((reader) => reader.getDocument('balances', simulation.customerId).balanceCents);
    expect(balances).toEqual(Array(4).fill(simulation.calculateExpectedBalance()));
  });

  test('the server and every phone end with the store credit that the applied actions imply', () => {
    const balances = simulation
      .getReaders()
      .map((reader) => reader.getDocument('balances', simulation.creditorId).balanceCents);
    expect(balances).toEqual(Array(4).fill(simulation.calculateExpectedCreditorBalance()));
  });
});

test('the simulation exercises every action and fault', () => {
  expect([...eventNames].sort()).toEqual(
    [
      'sale',
      'saleVoid',
      'saleReturn',
      'exchange',
      'layaway',
      'layawayPayment',
      'layawayDelivery',
      'layawayCancellation',
      'customerPayment',
      'storeCreditPayout',
      'cashMovementVoid',
      'stockAdjustment',
      'count',
      'productCount',
      'cashMovement',
      'promotionBatch',
      'promotedSale',
      'goodsReceipt',
      'receiptReversal',
      'supplierPayment',
      'waste',
      'expense',
    ]
      .concat([
        'clockJump',
        'crash',
        'memberSwitch',
        'permissionChange',
        'storageQuota',
        'duplicateTrigger',
        'lateRequest',
        'lostAcknowledgement',
        'lostRequest',
        'rejection',
        'retry',
      ])
      .sort(),
  );
});
