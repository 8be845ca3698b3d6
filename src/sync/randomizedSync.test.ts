import { SyncSimulation } from '@test/simulation/SyncSimulation';

const STEP_COUNT = 150;
const SEEDS = Array.from({ length: 15 }, (_, index) => index + 1);

async function runSimulation(seed, afterStep = () => {}) {
  const simulation = await SyncSimulation.start(seed);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    await simulation.runRandomStep();
    afterStep(simulation);
  }
  await simulation.settle();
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

  test('displayed stock is right after every step', () => {
    expect(displayErrors).toEqual([]);
  });

  test('every sale that a phone confirmed is on the server once', () => {
    expect(simulation.getAppliedEntityIds('sale').sort()).toEqual([...simulation.saleIds].sort());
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
});

test('the simulation exercises every action and fault', async () => {
  const eventNames = new Set();
  for (const seed of SEEDS.slice(0, 8)) {
    const simulation = await runSimulation(seed);
    simulation.eventNames.forEach((name) => eventNames.add(name));
    simulation.getAppliedActions().forEach(({ entity }) => eventNames.add(entity));
    await simulation.close();
  }

  expect([...eventNames].sort()).toEqual(
    [
      'sale',
      'saleVoid',
      'saleReturn',
      'customerPayment',
      'stockAdjustment',
      'count',
      'goodsReceipt',
    ]
      .concat([
        'crash',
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
