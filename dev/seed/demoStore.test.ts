import { buildDemoStore } from './demoStore';

const store = buildDemoStore(Date.parse('2027-01-10T15:00:00Z'));

test('the demo shop has two weeks of sales', () => {
  expect(new Set(store.getDocuments('sales').map((sale) => sale.businessDate)).size).toBe(14);
});

test('the demo shop has nothing flagged for review', () => {
  expect(store.getDocuments('reviewFlags')).toEqual([]);
});
