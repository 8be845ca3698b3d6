import { getBlockingFeature } from './memberAccess';
import { applyMemberChanges, getMemberChanges } from './memberChanges';
import { DEFAULT_PERMISSIONS } from '../access/permissions';

const CASHIER = { displayName: 'Beto', role: 'cashier', permissions: ['sell', 'moveCash'] };

const toForm = ({ displayName, ...access }) => ({ displayName, access });

/** Saves `edit` from a form that opened on CASHIER, after another phone has saved `concurrentEdit`. */
function saveAfter(concurrentEdit, edit) {
  const current = { ...CASHIER, ...concurrentEdit };
  const changes = getMemberChanges(toForm(CASHIER), toForm({ ...CASHIER, ...edit }));
  return { ...current, ...applyMemberChanges(current, changes) };
}

describe('a save of a member', () => {
  test('that changes the name keeps a revoked permission revoked', () => {
    expect(saveAfter({ permissions: ['sell'] }, { displayName: 'Alberto' })).toMatchObject({
      displayName: 'Alberto',
      permissions: ['sell'],
    });
  });

  test('that grants one permission keeps another revoked', () => {
    const saved = saveAfter(
      { permissions: ['sell'] },
      { permissions: ['sell', 'moveCash', 'editCatalog'] },
    );

    expect(saved.permissions).toEqual(['sell', 'editCatalog']);
  });

  test('that changes a permission keeps a new name', () => {
    expect(saveAfter({ displayName: 'Alberto' }, { permissions: ['sell'] }).displayName).toBe(
      'Alberto',
    );
  });

  test('that revokes a prerequisite also revokes what another phone granted on top of it', () => {
    const saved = saveAfter({ permissions: ['sell', 'applyDiscounts'] }, { permissions: [] });

    expect(saved.permissions).toEqual([]);
  });

  test('is refused when it needs a prerequisite that another phone revoked', () => {
    expect(() =>
      saveAfter({ permissions: [] }, { permissions: ['sell', 'moveCash', 'applyDiscounts'] }),
    ).toThrow('member_changed');
  });

  test('that changes the role replaces the permissions', () => {
    const access = { role: 'stock', permissions: ['manageInventory'] };

    expect(saveAfter({ permissions: ['sell', 'editCatalog'] }, access)).toMatchObject(access);
  });

  test("cannot revoke the owner's permission", () => {
    expect(() =>
      applyMemberChanges({ ...CASHIER, role: 'owner' }, { revokedPermissions: ['sell'] }),
    ).toThrow('owner_not_editable');
  });
});

test.each([
  [DEFAULT_PERMISSIONS.stock, 'free', 'inventory'],
  [DEFAULT_PERMISSIONS.stock, 'basic', undefined],
  [[...DEFAULT_PERMISSIONS.stock, 'sell'], 'free', undefined],
  [DEFAULT_PERMISSIONS.cashier, 'free', undefined],
  [['manageInventory'], 'free', 'inventory'],
  [[], 'free', undefined],
])('the feature that blocks %j on the %s plan is %s', (permissions, plan, expectedFeature) => {
  expect(getBlockingFeature(permissions, plan)).toBe(expectedFeature);
});
