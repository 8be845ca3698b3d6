import { upgradeDocument } from '../upgrade';

test('a subscription of format 1 was charged at once', () => {
  expect(upgradeDocument('subscriptions', { id: 'first', paidUntilMs: 1 }).startsAtMs).toBeNull();
});
