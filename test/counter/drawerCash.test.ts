import { CART_ACTIONS, clearAllCarts } from './cartActions';
import { CounterSimulation } from './CounterSimulation';
import { DRAWER_ACTIONS } from './drawerActions';
import { LAYAWAY_ACTIONS } from './layawayActions';
import { getSyncStatus } from '../phoneActions';

const STEP_COUNT = 200;
const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);

/** An action takes the simulation, does what a screen would, and reports the cash that it moved to `recordCash`. */
const ACTIONS = [
  ...CART_ACTIONS,
  ...DRAWER_ACTIONS,
  ...LAYAWAY_ACTIONS,
  (simulation) => simulation.restartPhone(),
  (simulation) => simulation.syncPhone(),
];

const eventNames = new Set();

describe.each(SEEDS)('a random day at the counter, seed %i', (seed) => {
  let simulation;
  const mismatches = [];

  beforeAll(async () => {
    simulation = await CounterSimulation.start(seed);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      const action = simulation.random.pickValue(ACTIONS);
      await simulation.runStep(action);
      const differenceCents =
        simulation.drawerCents - simulation.calculateAccountedCash(simulation.workspace.documents);
      if (differenceCents !== 0)
        mismatches.push({ stepIndex, action: action.name, differenceCents });
    }
    clearAllCarts(simulation);
    await simulation.syncPhone();
    simulation.eventNames.forEach((name) => eventNames.add(name));
  });
  afterAll(() => simulation.phone.close());

  test('after every step, the cash handed over is in a shift or in an unfinished sale', () => {
    expect(mismatches[0]).toBeUndefined();
  });

  test("cash in less cash out equals the server's expected cash", () => {
    expect(simulation.calculateAccountedCash(simulation.store)).toBe(simulation.drawerCents);
  });

  test('the server applies every item', () => {
    expect(getSyncStatus(simulation.phone)).toMatchObject({ queuedCount: 0, rejectedCount: 0 });
  });

  test('the server flags nothing', () => {
    expect(simulation.store.getDocuments('reviewFlags')).toEqual([]);
  });
});

test('the days exercise every way that cash moves', () => {
  expect([...eventNames]).toEqual(
    expect.arrayContaining([
      ...['tender', 'change', 'splitChange', 'rounding', 'removedPayment', 'clearedCart'],
      ...['card', 'voucher', 'credit', 'store_credit', 'exchange', 'exchangeRefund'],
      ...['refund', 'void', 'customerPayment', 'payout', 'cashIn', 'depositRefund'],
      ...['downPayment', 'instalment', 'layawayDelivery', 'layawayRefund'],
      ...['cashMovementVoid', 'close', 'crash'],
    ]),
  );
});
