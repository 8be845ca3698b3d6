import { buildProduceStand } from './demoProduceStand';
import { buildShoeShop } from './demoShoeShop';
import { buildDemoStore } from './demoStore';

describe.each([
  ['grocery', buildDemoStore],
  ['produce stand', buildProduceStand],
  ['shoe shop', buildShoeShop],
])('the demo %s', (_name, buildStore) => {
  const store = buildStore(Date.parse('2027-01-10T15:00:00Z'));

  test('has two weeks of sales', () => {
    expect(new Set(store.getDocuments('sales').map((sale) => sale.businessDate)).size).toBe(14);
  });

  test('has nothing flagged for review', () => {
    expect(store.getDocuments('reviewFlags')).toEqual([]);
  });
});
