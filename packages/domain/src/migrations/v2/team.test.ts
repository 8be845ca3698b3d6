import { upgradeDocument } from '../upgrade';

const releasedMember = { role: 'cashier', permissions: ['sell'], claimsVersion: 3 };

test('a released member keeps every session', () => {
  expect(upgradeDocument('members', releasedMember).minClaimsVersion).toBe(1);
});

test('sessions that were closed on a released member stay closed', () => {
  const member = upgradeDocument('members', { ...releasedMember, minClaimsVersion: 3 });

  expect(member.minClaimsVersion).toBe(3);
});
