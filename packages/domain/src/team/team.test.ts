import {
  countSeats,
  generateInviteCode,
  getInviteStatus,
  getMemberOutboxStatus,
  getMemberStatus,
  getPinDelayMs,
  grantPermission,
  hasFreeSeat,
  inviteCodeSchema,
  memberAccessSchema,
  revokePermission,
} from '.';
import { getDefaultTimezone } from '../account/signUp';

describe('invite codes', () => {
  test.each([
    'K7MP29XQ',
    'k7mp-29xq',
    ' k7 mp 29 xq\n',
    'K7MP – 29XQ',
    'Hola, Toño. Para entrar a MINI-MART, abre la app. Tu código: K7MP-29XQ',
  ])('reads %j', (text) => {
    expect(inviteCodeSchema.parse(text)).toBe('K7MP29XQ');
  });

  test.each(['', 'K7MP29X', 'K7MP29XQ2', 'https://example.com', '../../ab'])(
    'refuses %j',
    (text) => {
      expect(inviteCodeSchema.safeParse(text).error.issues[0].message).toBe('invalid_invite_code');
    },
  );

  test('generates a code that the schema accepts', () => {
    const code = generateInviteCode((length) => length - 1);

    expect(inviteCodeSchema.parse(code)).toBe(code);
  });

  test.each([
    [999, null, 'pending'],
    [1000, null, 'expired'],
    [999, 'beto', 'used'],
  ])(
    'at %i ms, an invite that expires at 1000 ms and was used by %s is %s',
    (nowMs, usedBy, expected) => {
      expect(getInviteStatus({ expiresAtMs: 1000, usedBy }, nowMs)).toBe(expected);
    },
  );
});

describe('seats', () => {
  const owner = { id: 'lupita', role: 'owner', active: true };
  const cashier = { id: 'beto', role: 'cashier', active: true };
  const invite = { memberId: 'rosa', expiresAtMs: 2000, usedBy: null };

  test.each([
    ['the owner', [owner], [], 0],
    ['an active cashier', [cashier], [], 1],
    ['a deactivated cashier', [{ ...cashier, active: false }], [], 0],
    ['a pending invite', [], [invite], 1],
    ['an expired invite', [], [{ ...invite, expiresAtMs: 500 }], 0],
    ['a cashier with a new code', [cashier], [{ ...invite, memberId: 'beto' }], 1],
  ])('counts %s', (_name, members, invites, expected) => {
    expect(countSeats({ members, invites }, 1000)).toBe(expected);
  });

  test.each([
    ['free', 0, true],
    ['free', 1, false],
    ['basic', 4, true],
    ['basic', 5, false],
    ['pro', 500, true],
  ])('the %s plan with %i seats taken has a free one: %s', (plan, seatCount, expected) => {
    expect(hasFreeSeat(plan, seatCount)).toBe(expected);
  });
});

describe('member access', () => {
  test.each([
    ['cashier', ['viewCost']],
    ['cashier', ['viewProfit']],
    ['cashier', ['viewAllShifts']],
    ['stock', ['manageStore']],
    ['stock', ['managePurchasing']],
    ['owner', []],
  ])('refuses the role %s with %j', (role, permissions) => {
    expect(memberAccessSchema.safeParse({ role, permissions }).success).toBe(false);
  });

  test('granting purchasing grants costs', () => {
    expect(grantPermission([], 'managePurchasing')).toEqual(['viewCost', 'managePurchasing']);
  });

  test('revoking costs revokes purchasing', () => {
    expect(
      revokePermission(['manageInventory', 'managePurchasing', 'viewCost'], 'viewCost'),
    ).toEqual(['manageInventory']);
  });

  test.each([
    [true, null, 'active'],
    [false, 1001, 'uploadOnly'],
    [false, 1000, 'blocked'],
    [false, null, 'blocked'],
  ])('at 1000 ms, active %s with the deadline %s is %s', (active, uploadDeadlineMs, expected) => {
    expect(getMemberStatus({ active, uploadDeadlineMs }, 1000)).toBe(expected);
  });
});

describe('the PIN delay', () => {
  test.each([
    [4, 0],
    [5, 30_000],
    [6, 60_000],
    [14, 900_000],
  ])('after %i failures is %i ms', (failureCount, expected) => {
    expect(getPinDelayMs({ failureCount, lastFailureAtMs: 0 }, 0)).toBe(expected);
  });

  test('does not grow when the clock is reset to the past', () => {
    expect(getPinDelayMs({ failureCount: 5, lastFailureAtMs: 1e12 }, 0)).toBe(0);
  });
});

test.each([
  [true, [], 'empty'],
  [true, [{ isRejected: false, lastError: 'offline' }], 'pending'],
  [true, [{ isRejected: true, lastError: 'not_found' }], 'rejected'],
  [
    true,
    [
      { isRejected: true, lastError: 'not_found' },
      { isRejected: false, lastError: null },
    ],
    'pending',
  ],
  [true, [{ isRejected: false, lastError: 'session_expired' }], 'undeliverable'],
  [false, [{ isRejected: false, lastError: null }], 'pending'],
  [false, [{ isRejected: false, lastError: 'permission_denied' }], 'undeliverable'],
  [false, [{ isRejected: true, lastError: 'member_inactive' }], 'rejected'],
])('the outbox of a member with active %s and items %j is %s', (active, items, expected) => {
  expect(getMemberOutboxStatus({ active }, items)).toBe(expected);
});

test('the items of an ended session are undeliverable before any upload has failed', () => {
  const items = [{ isRejected: false, lastError: null }];

  expect(getMemberOutboxStatus({ active: true, isSessionEnded: true }, items)).toBe(
    'undeliverable',
  );
});

test.each([
  ['America/Tijuana', 'America/Tijuana'],
  ['America/Hermosillo', 'America/Mazatlan'],
  ['America/Monterrey', 'America/Mexico_City'],
  ['UTC', 'America/Mexico_City'],
])('a phone in %s proposes %s', (phoneTimezone, expected) => {
  expect(getDefaultTimezone(phoneTimezone)).toBe(expected);
});
